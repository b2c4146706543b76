from datetime import timedelta

import psycopg
import pytest

from tests.support.factory import TODAY
from tests.support.school import list_other_profiles

READERS = [
    "principal",
    "deputy",
    "staff_affairs_deputy",
    "student_affairs_deputy",
    "counsellor",
    "student_affairs",
]
WRITERS = ["principal", "student_affairs_deputy", "student_affairs"]


@pytest.fixture
def path(school):
    """The path of today's sheet, with its roster recorded."""
    school.teacher.post(f"/sheets/{school.sheet_id}/submit")
    return f"/sheets/{school.sheet_id}/entries"


@pytest.mark.parametrize("profile", READERS)
def test_administration_reads_any_sheet(school, path, profile):
    user = school.add_user(profile)

    assert user.get(path).status_code == 200
    assert len(user.run_sql("SELECT * FROM sheet_entry")) == 3


@pytest.mark.parametrize("profile", list_other_profiles(*READERS))
def test_other_staff_cannot_read_a_sheet(school, path, profile):
    user = school.add_user(profile)

    assert user.get(path).status_code == 403
    assert user.run_sql("SELECT * FROM sheet_entry") == []


@pytest.mark.parametrize("profile", WRITERS)
def test_student_affairs_writes_as_admin(school, profile):
    response = school.mark_student(school.add_user(profile), school.students[0], attendance="late")

    assert response.json()["entries"][0]["admin"] is not None


@pytest.mark.parametrize("profile", list_other_profiles(*WRITERS))
def test_other_staff_cannot_write_a_sheet(school, path, profile):
    user = school.add_user(profile)

    assert school.mark_student(user, school.students[0], attendance="late").status_code == 403
    assert user.run_sql("UPDATE sheet_entry SET behaviour = 1 RETURNING student_id") == []


def test_teacher_of_the_same_class_cannot_read_a_colleagues_sheet(school, path):
    colleague = school.add_user("teacher")
    school.add_lesson(colleague, period_index=4)

    assert colleague.get(path).status_code == 403


def test_principal_of_another_school_cannot_read_a_sheet(other_school, path):
    assert other_school.add_user("principal").get(path).status_code == 404


def test_co_teachers_share_one_sheet(school):
    co_teacher = school.add_user("teacher")
    school.add_lesson(co_teacher)
    school.mark_student(school.teacher, school.students[0], attendance="absent")

    response = school.mark_student(co_teacher, school.students[1], attendance="late")

    attendance = [entry["attendance"] for entry in response.json()["entries"]]
    assert attendance == ["absent", "late", "present"]


def test_cover_teacher_writes_the_covered_sheet(school):
    cover_teacher = school.add_user("teacher")
    school.add_cover(cover_teacher)

    response = school.mark_student(cover_teacher, school.students[0], attendance="absent")

    assert response.json()["entries"][0]["admin"] is None


def test_cover_teacher_cannot_read_the_same_lesson_on_another_date(school):
    cover_teacher = school.add_user("teacher")
    school.add_cover(cover_teacher)
    sheet_id = school.get_sheet_id(TODAY - timedelta(days=7))

    assert cover_teacher.get(f"/sheets/{sheet_id}/entries").status_code == 403


def test_cover_access_ends_after_seven_days(school, path, clock):
    cover_teacher = school.add_user("teacher")
    school.add_cover(cover_teacher)
    clock.now += timedelta(days=8)

    assert cover_teacher.get(path).status_code == 403
    assert cover_teacher.run_sql("SELECT * FROM student") == []


def test_database_refuses_an_entry_for_a_student_of_another_class(school, path):
    with pytest.raises(psycopg.Error, match="student_not_enrolled"):
        school.teacher.run_sql(
            """INSERT INTO sheet_entry (
                school_id, class_id, date, period_index, student_id, source, recorded_by
            ) VALUES (%s, %s, %s, 3, %s, 'teacher', %s)""",
            *(school.id, school.school_class.id, TODAY, school.other_student.id, school.teacher.id),
        )
