from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from tests.support.factory import TODAY
from tests.support.grades import add_assessment, list_scores, save_score
from tests.support.processes import wait_until

COUNT_LOCK_WAITS = """
    SELECT count(*) FROM pg_locks
    WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))
"""


def update_max_score(school, assessment_id, max_score):
    body = {"kind": "quiz", "title": "الكسور", "date": TODAY, "max_score": max_score}
    return school.teacher.put(f"/assessments/{assessment_id}", body)


def send_during_transaction(factory, sql, send_request):
    """Run `sql` as the owner, and commit once the request waits for its locks."""
    connection = factory.session.connection()
    connection.exec_driver_sql(sql)
    with ThreadPoolExecutor() as executor:
        future = executor.submit(send_request)
        try:
            wait_until(lambda: connection.exec_driver_sql(COUNT_LOCK_WAITS).scalar())
        finally:
            factory.session.commit()
        return future.result()


def list_audited_values(principal):
    events = principal.get("/audit-events?category=scores").json()["items"]
    return [(event["details"]["old_value"], event["details"]["new_value"]) for event in events]


def test_blank_zero_and_absent_are_different_scores(school, quiz_id):
    save_score(school.teacher, quiz_id, school.students[1], 0)
    save_score(school.teacher, quiz_id, school.students[2], "absent")

    assert list_scores(school) == [None, 0, "absent"]


@pytest.mark.parametrize("value", [7.5, 0.07, 8.35, 10])
def test_score_is_stored_exactly(school, quiz_id, value):
    save_score(school.teacher, quiz_id, school.students[0], value)

    assert list_scores(school)[0] == value


def test_null_clears_a_score(school, quiz_id):
    save_score(school.teacher, quiz_id, school.students[0], 7)

    save_score(school.teacher, quiz_id, school.students[0], None)

    assert list_scores(school) == [None, None, None]


@pytest.mark.parametrize("value", [-1, 7.555, "7", True])
def test_invalid_score_is_refused(school, quiz_id, value):
    response = save_score(school.teacher, quiz_id, school.students[0], value)

    assert response.json()["code"] == "invalid_request"


def test_one_score_above_the_maximum_refuses_the_whole_save(school, quiz_id):
    scores = {school.students[0].id: 9, school.students[1].id: 10.5}

    response = school.teacher.put("/scores", {"assessment_id": quiz_id, "scores": scores})

    assert response.json()["code"] == "score_above_max"
    assert list_scores(school) == [None, None, None]


@pytest.mark.parametrize(("value", "expected"), [(11, "score_above_max"), (-1, "not_negative")])
def test_database_refuses_a_score_out_of_range(school, quiz_id, value, expected):
    save_score(school.teacher, quiz_id, school.students[0], 5)

    with pytest.raises(psycopg.Error, match=expected):
        school.teacher.run_sql("UPDATE score SET value = %s", value)


def test_student_of_another_class_gets_no_score(school, quiz_id):
    response = save_score(school.teacher, quiz_id, school.other_student, 5)

    assert response.json()["code"] == "student_not_enrolled"


def test_homework_is_done_or_not_done(school):
    homework_id = add_assessment(school, kind="homework", max_score=None, due_on=TODAY)

    save_score(school.teacher, homework_id, school.students[0], True)
    save_score(school.teacher, homework_id, school.students[1], False)

    assert list(map(repr, list_scores(school))) == ["True", "False", "None"]


def test_homework_takes_no_number(school):
    homework_id = add_assessment(school, kind="homework", due_on=TODAY)

    assert save_score(school.teacher, homework_id, school.students[0], 1).status_code == 422


def test_max_score_may_drop_to_the_highest_score(school, quiz_id):
    save_score(school.teacher, quiz_id, school.students[0], 8)

    assert update_max_score(school, quiz_id, 8).json()["max_score"] == 8


def test_max_score_cannot_drop_below_a_score(school, quiz_id):
    save_score(school.teacher, quiz_id, school.students[0], 8)

    assert update_max_score(school, quiz_id, 7.5).json()["code"] == "max_score_below_score"


def test_score_is_checked_against_a_concurrently_lowered_maximum(factory, school, quiz_id):
    response = send_during_transaction(
        factory,
        f"UPDATE assessment SET max_score = 5 WHERE id = '{quiz_id}'",
        lambda: save_score(school.teacher, quiz_id, school.students[0], 8),
    )

    assert response.json()["code"] == "score_above_max"


def test_maximum_is_checked_against_a_concurrently_raised_score(factory, school, quiz_id):
    save_score(school.teacher, quiz_id, school.students[0], 1)

    response = send_during_transaction(
        factory,
        f"UPDATE score SET value = 8 WHERE assessment_id = '{quiz_id}'",
        lambda: update_max_score(school, quiz_id, 5),
    )

    assert response.json()["code"] == "max_score_below_score"


def test_each_change_after_the_first_entry_is_audited(school, principal, quiz_id):
    for value in (7.5, 7.5, "absent", None, 9):
        save_score(school.teacher, quiz_id, school.students[0], value)

    assert list_audited_values(principal) == [(None, 9), ("absent", None), (7.5, "absent")]


def test_deleting_an_assessment_audits_its_scores(school, principal, quiz_id):
    save_score(school.teacher, quiz_id, school.students[0], 6)

    school.teacher.delete(f"/assessments/{quiz_id}").raise_for_status()

    assert list_audited_values(principal) == [(6, None)]
