from datetime import timedelta

import psycopg
import pytest

from tests.support.factory import TODAY
from tests.support.grades import SUBJECT, get_gradebook, list_scores, post_assessment, save_score
from tests.support.school import list_other_profiles


@pytest.fixture(autouse=True)
def stored_score(school, quiz_id):
    save_score(school.teacher, quiz_id, school.students[0], 7)


def assert_no_access(school, user, quiz_id):
    assert get_gradebook(school, user).status_code == 403
    assert post_assessment(school, user).status_code == 403
    assert save_score(user, quiz_id, school.students[0], 1).status_code == 404
    assert user.run_sql("SELECT school_id FROM assessment UNION SELECT school_id FROM score") == []


@pytest.mark.parametrize("profile", list_other_profiles("principal"))
def test_other_staff_have_no_access(school, quiz_id, profile):
    assert_no_access(school, school.add_user(profile), quiz_id)


def test_cover_teacher_has_no_access(school, quiz_id):
    cover_teacher = school.add_user("teacher")
    school.add_cover(cover_teacher)

    assert_no_access(school, cover_teacher, quiz_id)


def test_teacher_of_another_subject_has_no_access(school, quiz_id):
    colleague = school.add_user("teacher")
    school.add_lesson(colleague, subject="علوم", period_index=4)

    assert_no_access(school, colleague, quiz_id)


def test_access_ends_with_the_teach_assignment(factory, school, quiz_id):
    factory.update(school.lesson, ends_on=TODAY - timedelta(days=1))

    assert_no_access(school, school.teacher, quiz_id)


def test_co_teacher_shares_the_gradebook(school, quiz_id):
    colleague = school.add_user("teacher")
    school.add_lesson(colleague)

    save_score(colleague, quiz_id, school.students[1], 9)

    assert list_scores(school) == [7, 9, None]


def test_principal_reads_the_gradebook(school, principal):
    [assessment] = get_gradebook(school, principal).json()["assessments"]

    assert assessment["scores"] == {str(school.students[0].id): 7}


def test_principal_cannot_write(school, principal, quiz_id):
    assert post_assessment(school, principal).status_code == 403
    assert save_score(principal, quiz_id, school.students[0], 1).status_code == 403
    assert principal.delete(f"/assessments/{quiz_id}").status_code == 404
    assert principal.run_sql("UPDATE score SET value = 1 RETURNING value") == []


def test_principal_of_another_school_reads_nothing(school, other_school):
    gradebook = get_gradebook(school, other_school.add_user("principal")).json()

    assert (gradebook["students"], gradebook["assessments"]) == ([], [])


def test_score_cannot_be_deleted_unaudited(school):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        school.teacher.run_sql("DELETE FROM score")


def test_teacher_lists_only_own_courses(school):
    school.add_lesson(school.add_user("teacher"), school.other_class)

    [course] = school.teacher.get("/courses").json()

    assert (course["school_class"]["grade"], course["subject"]) == (7, SUBJECT)
    assert course["can_edit"]


def test_principal_lists_every_course_as_read_only(school, principal):
    school.add_lesson(school.add_user("teacher"), school.other_class)

    assert [course["can_edit"] for course in principal.get("/courses").json()] == [False, False]
