from datetime import date, timedelta
from uuid import uuid4

import pytest

from dawam.features.calendar.models import Term
from tests.support.factory import TODAY
from tests.support.grades import (
    add_assessment,
    get_gradebook,
    list_scores,
    post_assessment,
    save_score,
)
from tests.support.school import YEAR_END

LAST_WEEK = TODAY - timedelta(weeks=1)


@pytest.fixture
def second_term(factory, school):
    """End `school.term` on 24 December, and start the current term on 3 January."""
    factory.update(school.term, ends_on=date(2026, 12, 24))
    dates = {"starts_on": date(2027, 1, 3), "ends_on": YEAR_END}
    return factory.add(
        Term(school_id=school.id, academic_year_id=school.year.id, name="الثاني", **dates)
    )


def list_titles(school, **params):
    gradebook = get_gradebook(school, school.teacher, **params).json()
    return [assessment["title"] for assessment in gradebook["assessments"]]


def list_students(school):
    students = get_gradebook(school, school.teacher).json()["students"]
    return [(student["full_name"], student["left_on"]) for student in students]


def end_enrolment(school, student):
    sql = "UPDATE enrolment SET ends_on = '2027-01-07' WHERE student_id = :id"
    school.factory.run_sql(sql, id=student.id)


@pytest.mark.usefixtures("second_term")
def test_gradebook_shows_the_current_term_oldest_first(school):
    add_assessment(school, title="today")
    add_assessment(school, title="last week", date=LAST_WEEK)
    add_assessment(school, title="first term", date=date(2026, 10, 1))

    assert list_titles(school) == ["last week", "today"]


@pytest.mark.usefixtures("second_term")
def test_dates_outside_every_term_stay_in_a_gradebook(school):
    add_assessment(school, title="before the year", date=date(2026, 8, 1))
    add_assessment(school, title="between terms", date=date(2026, 12, 28))

    assert list_titles(school, term_id=str(school.term.id)) == ["before the year", "between terms"]


def test_unknown_term_is_not_found(school):
    assert get_gradebook(school, school.teacher, term_id=str(uuid4())).status_code == 404


def test_student_who_left_keeps_their_score_and_is_listed_last(school):
    save_score(school.teacher, add_assessment(school, date=LAST_WEEK), school.students[0], 8)

    end_enrolment(school, school.students[0])

    assert list_scores(school) == [8, None, None]
    assert list_students(school)[-1] == ("أحمد علي", "2027-01-07")


def test_student_who_left_without_scores_is_not_listed(school):
    end_enrolment(school, school.students[0])

    assert list_students(school) == [("بدر فهد", None), ("تركي سعد", None)]


def test_student_gets_no_score_on_an_assessment_after_leaving(school, quiz_id):
    end_enrolment(school, school.students[0])

    response = save_score(school.teacher, quiz_id, school.students[0], 8)

    assert response.json()["code"] == "student_not_enrolled"


def test_retried_create_adds_one_assessment(school, quiz_id):
    add_assessment(school, id=quiz_id)

    assert list_titles(school) == ["الكسور"]


@pytest.mark.parametrize(
    "fields",
    [
        {"max_score": 0},
        {"max_score": None},
        {"due_on": TODAY},
        {"kind": "homework"},
        {"kind": "homework", "due_on": LAST_WEEK},
    ],
)
def test_invalid_assessment_is_refused(school, fields):
    assert post_assessment(school, school.teacher, **fields).status_code == 422


def test_quiz_cannot_become_homework(school, quiz_id):
    body = {"kind": "homework", "title": "الكسور", "date": TODAY, "due_on": TODAY}

    assert school.teacher.put(f"/assessments/{quiz_id}", body).status_code == 422


def test_retried_copy_adds_one_assessment_without_scores(school, quiz_id):
    school.add_lesson(school.teacher, school.other_class, period_index=4)
    save_score(school.teacher, quiz_id, school.students[0], 8)
    body = {"id": uuid4(), "class_ids": [school.other_class.id]}

    for _ in range(2):
        school.teacher.post(f"/assessments/{quiz_id}/copies", body).raise_for_status()

    gradebook = get_gradebook(school, school.teacher, class_id=str(school.other_class.id)).json()
    [copy] = gradebook["assessments"]
    assert (copy["title"], copy["max_score"], copy["scores"]) == ("الكسور", 10, {})


def test_copy_to_an_untaught_class_is_forbidden(school, quiz_id):
    body = {"id": uuid4(), "class_ids": [school.other_class.id]}

    assert school.teacher.post(f"/assessments/{quiz_id}/copies", body).status_code == 403
