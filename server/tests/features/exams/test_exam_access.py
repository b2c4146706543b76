import psycopg
import pytest

from tests.support.exams import get_exam, post_exam, print_exam, put_questions, save_result
from tests.support.grades import add_assessment
from tests.support.school import list_other_profiles

LIST_ROWS = """
    SELECT id FROM exam UNION ALL SELECT exam_id FROM exam_seat
    UNION ALL SELECT exam_id FROM omr_result
"""


@pytest.fixture(autouse=True)
def stored_rows(school, exam):
    print_exam(school.teacher, exam)
    save_result(school.teacher, exam, school.students[0])


def get_write_statuses(school, user, exam):
    responses = [
        post_exam(user, add_assessment(school)),
        put_questions(user, exam, exam["questions"]),
        print_exam(user, exam),
        save_result(user, exam, school.students[1]),
        user.delete(f"/exams/{exam['id']}"),
    ]
    return {response.status_code for response in responses}


def assert_no_exam_access(school, user, exam):
    assert user.get("/exams").json()["items"] == []
    assert user.get(f"/exams/{exam['id']}").status_code == 404
    assert user.get(f"/exams/{exam['id']}/analysis").status_code == 404
    assert get_write_statuses(school, user, exam) == {404}
    assert user.run_sql(LIST_ROWS) == []


@pytest.mark.parametrize("profile", list_other_profiles("principal"))
def test_other_staff_have_no_exam_access(school, exam, profile):
    assert_no_exam_access(school, school.add_user(profile), exam)


def test_teacher_of_another_subject_has_no_exam_access(school, exam):
    science_teacher = school.add_user("teacher")
    school.add_lesson(science_teacher, subject="علوم", period_index=4)

    assert_no_exam_access(school, science_teacher, exam)


def test_principal_of_another_school_has_no_exam_access(school, other_school, exam):
    assert_no_exam_access(school, other_school.add_user("principal"), exam)


def test_principal_reads_results(principal, exam):
    detail = get_exam(principal, exam)

    assert (detail["can_edit"], detail["students"][0]["result"]["score"]) == (False, 7)


def test_principal_cannot_write(school, principal, exam):
    assert get_write_statuses(school, principal, exam) == {403}
    assert principal.run_sql("DELETE FROM omr_result RETURNING exam_id") == []


def test_teacher_cannot_renumber_seats(school):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        school.teacher.run_sql("UPDATE exam_seat SET seat_number = seat_number + 10")
