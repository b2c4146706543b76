from uuid import uuid4

import psycopg
import pytest

from tests.support.attendance import (
    NEXT_MONDAY,
    mark_lesson,
    read_entry,
    send_excuse,
    send_late_arrival,
)
from tests.support.factory import TODAY, at_time
from tests.support.school import list_other_profiles

ALLOWED_PROFILES = ["principal", "student_affairs_deputy", "student_affairs"]


@pytest.fixture(autouse=True)
def neighbouring_lessons(school):
    school.add_lesson(school.teacher, period_index=2)
    school.add_lesson(school.teacher, period_index=4)


def undo_arrival(user, response):
    user.delete(f"/late-arrivals/{response.json()['id']}").raise_for_status()


def test_arrival_marks_only_the_current_lesson(school, deputy, student):
    send_late_arrival(deputy, student)

    assert [read_entry(school, school.teacher, student, period_index=i) for i in (2, 3, 4)] == [
        ("present", None),
        ("late", "late_arrival"),
        ("present", None),
    ]


def test_arrival_during_recess_marks_the_next_lesson(deputy, student, clock):
    clock.now = at_time(9, 20)

    assert send_late_arrival(deputy, student).json()["period_index"] == 4


def test_earlier_arrival_time_marks_its_own_lesson(deputy, student):
    assert send_late_arrival(deputy, student, arrival_time="08:00").json()["period_index"] == 2


def test_future_arrival_time_is_refused(deputy, student):
    response = send_late_arrival(deputy, student, arrival_time="09:00")

    assert response.json()["code"] == "arrival_in_future"


def test_arrival_after_the_last_lesson_is_refused(deputy, student, clock):
    clock.now = at_time(13)

    assert send_late_arrival(deputy, student).json()["code"] == "no_lesson_remaining"


def test_arrival_does_not_record_the_lesson(deputy, student):
    send_late_arrival(deputy, student)

    assert deputy.run_sql("SELECT is_recorded, late_count FROM lesson_sheet") == [(False, 1)]


def test_teacher_cannot_overwrite_an_arrival(school, deputy, student):
    send_late_arrival(deputy, student)

    assert school.mark_student(school.teacher, student, attendance="present").status_code == 409


def test_arrival_keeps_the_teachers_participation_mark(school, deputy, student):
    mark_lesson(school, student, participation=1)

    send_late_arrival(deputy, student)

    assert deputy.run_sql("SELECT participation FROM sheet_entry WHERE source = 'admin'") == [(1,)]


def test_retry_returns_the_first_arrival(deputy, student, clock):
    arrival_id = uuid4()
    first_response = send_late_arrival(deputy, student, id=arrival_id)
    clock.now = at_time(13)

    assert send_late_arrival(deputy, student, id=arrival_id).json() == first_response.json()


def test_second_arrival_on_one_day_is_refused(deputy, student):
    send_late_arrival(deputy, student)

    assert send_late_arrival(deputy, student).json()["code"] == "already_late"


def test_undo_restores_the_teachers_absence(school, deputy, student):
    mark_lesson(school, student, attendance="absent")

    undo_arrival(deputy, send_late_arrival(deputy, student))

    assert read_entry(school, deputy, student) == ("absent", None)


def test_arrival_replaces_an_excuse_on_its_lesson(school, deputy, student):
    send_excuse(deputy, student, TODAY)

    send_late_arrival(deputy, student)

    assert read_entry(school, deputy, student) == ("late", "late_arrival")


def test_undo_brings_back_the_excuse(school, deputy, student):
    send_excuse(deputy, student, TODAY)

    undo_arrival(deputy, send_late_arrival(deputy, student))

    assert read_entry(school, deputy, student) == ("excused", "excuse")


def test_list_holds_the_days_arrivals_with_their_repeat_count(deputy, student, clock):
    send_late_arrival(deputy, student)
    clock.now = at_time(8, day=NEXT_MONDAY)
    send_late_arrival(deputy, student)

    items = deputy.get(f"/late-arrivals?date={NEXT_MONDAY}").json()["items"]

    assert [(item["student"]["full_name"], item["recent_count"]) for item in items] == [
        ("أحمد علي", 2)
    ]


def test_student_of_another_school_is_not_found(deputy, other_school):
    assert send_late_arrival(deputy, other_school.students[0]).status_code == 404


@pytest.mark.parametrize("profile", ALLOWED_PROFILES)
def test_administration_records_an_arrival(school, student, profile):
    assert send_late_arrival(school.add_user(profile), student).status_code == 201


@pytest.mark.parametrize("profile", list_other_profiles(*ALLOWED_PROFILES))
def test_other_staff_cannot_record_a_mark(school, student, profile):
    user = school.add_user(profile)

    assert send_late_arrival(user, student).status_code == 403
    assert send_excuse(user, student, TODAY).status_code == 403
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        user.run_sql(
            """INSERT INTO admin_mark
                (school_id, student_id, origin, starts_on, ends_on, recorded_by)
            VALUES (%s, %s, 'excuse', app.get_today(), app.get_today(), app.get_user_id())""",
            school.id,
            student.id,
        )
