from datetime import timedelta
from uuid import uuid4

import pytest

from dawam.features.attendance.models import AdminMark
from tests.support.attendance import (
    LAST_MONDAY,
    NEXT_MONDAY,
    change_enrolment,
    mark_lesson,
    read_entry,
    send_excuse,
)
from tests.support.factory import NOW, TODAY, at_time

EXCUSED, UNMARKED = ("excused", "excuse"), ("present", None)


def get_excuse_path(user):
    return f"/excuses/{user.run_sql('SELECT id FROM admin_mark')[0].id}"


def list_entries(user):
    return user.run_sql("SELECT class_id, date, period_index FROM sheet_entry ORDER BY 2, 3")


@pytest.mark.parametrize(
    ("attendance", "expected"),
    [("absent", EXCUSED), ("present", UNMARKED), ("late", ("late", None))],
)
def test_past_excuse_converts_only_absences(school, deputy, student, attendance, expected):
    mark_lesson(school, student, LAST_MONDAY, attendance=attendance)

    send_excuse(deputy, student, LAST_MONDAY)

    assert read_entry(school, deputy, student, LAST_MONDAY) == expected


def test_past_excuse_leaves_an_unrecorded_lesson_alone(deputy, student):
    send_excuse(deputy, student, LAST_MONDAY)

    assert deputy.run_sql("SELECT FROM lesson_sheet") == []


def test_absence_that_arrives_after_the_excuse_is_converted(school, deputy, student, clock):
    clock.now = at_time(13)
    send_excuse(deputy, student, TODAY)

    mark_lesson(school, student, attendance="absent")

    assert read_entry(school, deputy, student) == EXCUSED
    assert deputy.run_sql("SELECT absent_count, excused_count FROM lesson_sheet") == [(0, 1)]


def test_future_excuse_is_on_an_unopened_sheet(school, deputy, student):
    send_excuse(deputy, student, NEXT_MONDAY)

    assert read_entry(school, school.teacher, student, NEXT_MONDAY) == EXCUSED


def test_excuse_follows_a_new_lesson(school, deputy, student):
    send_excuse(deputy, student, NEXT_MONDAY)

    school.add_lesson(school.teacher, period_index=5, starts_on=NEXT_MONDAY)

    assert read_entry(school, school.teacher, student, NEXT_MONDAY, 5) == EXCUSED


def test_excuse_leaves_a_removed_lesson(school, deputy, student, factory):
    send_excuse(deputy, student, NEXT_MONDAY)

    factory.update(school.lesson, ends_on=TODAY)

    assert list_entries(deputy) == []


def test_excuse_leaves_a_new_holiday(school, deputy, student):
    send_excuse(deputy, student, NEXT_MONDAY)

    school.add_holiday(NEXT_MONDAY)

    assert list_entries(deputy) == []


def test_excuse_follows_a_class_move(school, deputy, student):
    school.add_lesson(school.teacher, school.other_class, period_index=1)
    send_excuse(deputy, student, TODAY, NEXT_MONDAY)

    change_enrolment(deputy, student, school.other_class, TODAY + timedelta(days=1))

    assert list_entries(deputy) == [
        (school.school_class.id, TODAY, 3),
        (school.other_class.id, NEXT_MONDAY, 1),
    ]


def test_cancelling_restores_the_absence(school, deputy, student):
    mark_lesson(school, student, LAST_MONDAY, attendance="absent")
    query = "SELECT * FROM sheet_entry ORDER BY student_id"
    expected = deputy.run_sql(query)
    send_excuse(deputy, student, LAST_MONDAY, NEXT_MONDAY)

    deputy.delete(get_excuse_path(deputy))

    assert deputy.run_sql(query) == expected


def test_cancelling_after_the_roster_was_recorded_leaves_the_default(school, deputy, student):
    send_excuse(deputy, student, TODAY)
    mark_lesson(school, school.students[1], attendance="late")

    deputy.delete(get_excuse_path(deputy))

    assert read_entry(school, deputy, student) == UNMARKED
    assert deputy.run_sql("SELECT present_count, excused_count FROM lesson_sheet") == [(2, 0)]


def test_cancelling_keeps_a_later_correction(school, deputy, student):
    send_excuse(deputy, student, TODAY)
    school.mark_student(deputy, student, attendance="late")

    deputy.delete(get_excuse_path(deputy))

    assert read_entry(school, deputy, student) == ("late", "sheet")


def test_timetable_change_keeps_a_later_correction(school, deputy, student):
    send_excuse(deputy, student, TODAY)
    school.mark_student(deputy, student, attendance="present")

    school.add_lesson(school.teacher, period_index=5)

    assert read_entry(school, deputy, student) == ("present", "sheet")


@pytest.mark.parametrize(("old_end", "new_end"), [(NEXT_MONDAY, TODAY), (TODAY, NEXT_MONDAY)])
def test_entries_follow_a_changed_end_date(deputy, student, old_end, new_end):
    send_excuse(deputy, student, TODAY, old_end)

    deputy.patch(get_excuse_path(deputy), {"ends_on": new_end})

    assert list_entries(deputy)[-1].date == new_end


def test_retry_creates_one_excuse_per_student(school, deputy, student):
    fields = {"id": uuid4(), "student_ids": [item.id for item in school.students]}
    send_excuse(deputy, student, TODAY, **fields)

    response = send_excuse(deputy, student, TODAY, **fields)

    assert response.status_code == 204
    assert len(deputy.get("/excuses").json()["items"]) == 3


def test_overlap_names_the_student(deputy, student):
    send_excuse(deputy, student, TODAY, NEXT_MONDAY)

    error = send_excuse(deputy, student, NEXT_MONDAY).json()

    assert (error["code"], error["details"]) == ("excuse_overlap", {"full_name": "أحمد علي"})


@pytest.mark.parametrize("ends_on", [LAST_MONDAY, TODAY + timedelta(days=120)])
def test_reversed_or_overlong_range_is_refused(deputy, student, ends_on):
    assert send_excuse(deputy, student, TODAY, ends_on).status_code == 422


def test_finished_excuses_are_listed_apart(deputy, student):
    send_excuse(deputy, student, LAST_MONDAY)
    send_excuse(deputy, student, TODAY)

    items = deputy.get("/excuses?is_finished=true").json()["items"]

    assert [item["ends_on"] for item in items] == ["2027-01-04"]


def test_student_of_another_school_cannot_be_excused(deputy, other_school):
    assert send_excuse(deputy, other_school.students[0], TODAY).status_code == 422


def test_reason_is_hidden_from_teachers_and_other_deputies(school, deputy, student):
    send_excuse(deputy, student, TODAY)

    assert school.teacher.run_sql("SELECT reason FROM admin_mark") == []
    assert school.add_user("deputy").run_sql("SELECT reason FROM admin_mark") == []


def test_exit_mark_excuses_the_remaining_lessons(school, deputy, student, factory):
    school.add_lesson(school.teacher, period_index=4)
    mark = AdminMark(
        school_id=school.id,
        student_id=student.id,
        origin="exit",
        starts_on=TODAY,
        ends_on=TODAY,
        first_period_index=4,
        recorded_by=deputy.id,
        recorded_at=NOW,
    )

    factory.add(mark)

    assert [read_entry(school, deputy, student, period_index=index) for index in (3, 4)] == [
        UNMARKED,
        ("excused", "exit"),
    ]
