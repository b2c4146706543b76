from datetime import date, timedelta

import psycopg
import pytest

from tests.support.factory import NOW, TODAY, at_time

TUESDAY, WEDNESDAY = date(2027, 1, 12), date(2027, 1, 13)


def mark_absent(school, **options):
    return school.mark_student(school.teacher, school.students[0], attendance="absent", **options)


def test_future_lesson_is_read_only_for_the_teacher(school, clock):
    clock.now = at_time(8, 29)

    assert mark_absent(school).json()["code"] == "lesson_not_started"


def test_teacher_may_edit_until_the_end_of_the_next_school_day(school, clock):
    clock.now = at_time(23, 59, TUESDAY)

    assert mark_absent(school).status_code == 200


def test_teacher_may_not_edit_after_the_next_school_day(school, clock):
    clock.now = at_time(0, 0, WEDNESDAY)

    assert mark_absent(school).json()["code"] == "edit_window_closed"


def test_holiday_extends_the_edit_window(school, clock):
    school.add_holiday(TUESDAY)
    clock.now = at_time(12, 0, WEDNESDAY)

    assert mark_absent(school).status_code == 200


def test_offline_edit_is_accepted_for_seven_days(school, clock):
    clock.now = NOW + timedelta(days=7)

    assert mark_absent(school, edited_at=NOW).status_code == 200


def test_offline_edit_is_refused_after_seven_days(school, clock):
    clock.now = NOW + timedelta(days=7, minutes=1)

    assert mark_absent(school, edited_at=NOW).json()["code"] == "edit_window_closed"


def test_database_refuses_a_teacher_update_of_an_old_sheet(school, clock):
    mark_absent(school)
    clock.now = NOW + timedelta(days=14)

    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        school.teacher.run_sql("UPDATE sheet_entry SET attendance = 'present'")


def test_administration_may_edit_after_the_window(school, clock):
    clock.now = NOW + timedelta(days=30)

    response = school.mark_student(
        school.add_user("principal"), school.students[0], attendance="absent"
    )

    assert response.status_code == 200


def test_holiday_refuses_entries(school):
    school.add_holiday(TODAY)

    assert mark_absent(school).json()["code"] == "no_lesson"
