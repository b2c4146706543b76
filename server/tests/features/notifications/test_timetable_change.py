from datetime import date

import psycopg
import pytest

from dawam.features.timetable_editor.changes import apply_timetable_changes
from dawam.features.timetable_editor.plan import WeeklyLesson
from tests.support.outbox import call_service, list_notifications

EXPECTED = [("timetable_changed", {"from_date": "2027-01-17"})]


def assign_lesson(school, leader, teacher, period_index=3):
    lesson = WeeklyLesson(school.school_class.id, 1, period_index, teacher.id, "رياضيات", None)
    call_service(leader, apply_timetable_changes, date(2027, 1, 17), [lesson])


def test_old_and_new_teachers_are_notified(school, principal):
    new_teacher, other_teacher = school.add_user("teacher"), school.add_user("teacher")

    assign_lesson(school, principal, new_teacher)

    assert list_notifications(school.teacher) == EXPECTED
    assert list_notifications(new_teacher) == EXPECTED
    assert list_notifications(other_teacher) == []


def test_unchanged_lesson_notifies_nobody(school, principal):
    assign_lesson(school, principal, school.teacher)

    assert list_notifications(school.teacher) == []


def test_consecutive_edits_notify_once(school, principal):
    assign_lesson(school, principal, school.teacher, period_index=4)
    assign_lesson(school, principal, school.teacher, period_index=5)

    assert list_notifications(school.teacher) == EXPECTED


def test_edit_after_the_teacher_has_read_notifies_again(school, principal):
    assign_lesson(school, principal, school.teacher, period_index=4)
    school.teacher.post("/notifications/read")

    assign_lesson(school, principal, school.teacher, period_index=5)

    assert list_notifications(school.teacher) == EXPECTED * 2


def test_teacher_cannot_announce_a_timetable_change(school):
    with pytest.raises(psycopg.Error, match="forbidden"):
        school.teacher.run_sql("SELECT app.notify_timetable_change('{}', '2027-01-17')")
