import psycopg
import pytest

from tests.support.factory import NOW, TODAY, at_time
from tests.support.timetable import (
    LAST_MONDAY,
    NEXT_MONDAY,
    build_slot_address,
    list_lesson_keys,
    read_history,
    record_absence,
    save_slot,
)


@pytest.mark.parametrize("day", [LAST_MONDAY, TODAY])
def test_change_leaves_recorded_sheets_and_totals_unchanged(school, principal, new_teacher, day):
    record_absence(school, principal, day)
    expected = read_history(school, principal, day)

    save_slot(school, principal, new_teacher, replaces_lesson=True).raise_for_status()

    assert read_history(school, principal, day) == expected


def test_past_date_is_refused(school, principal):
    response = save_slot(school, principal, school.teacher, from_date=LAST_MONDAY)

    assert response.json()["code"] == "timetable_history_locked"


def test_started_lesson_changes_from_its_next_occurrence(school, principal, new_teacher):
    response = save_slot(school, principal, new_teacher, replaces_lesson=True)

    assert response.json()["is_deferred"] is True
    assert list_lesson_keys(new_teacher, TODAY) == []
    assert list_lesson_keys(new_teacher, NEXT_MONDAY) == [(3, 7, "علوم")]


def test_offline_edit_arrives_after_the_teacher_is_replaced(school, principal, new_teacher, clock):
    save_slot(school, principal, new_teacher, replaces_lesson=True)
    clock.now = at_time(13)

    response = school.mark_student(
        school.teacher, school.students[0], attendance="absent", edited_at=NOW
    )

    assert response.json()["entries"][0]["attendance"] == "absent"


def test_lesson_later_today_changes_at_once(school, principal, new_teacher, clock):
    clock.now = at_time(8)

    save_slot(school, principal, new_teacher, replaces_lesson=True)

    assert list_lesson_keys(school.teacher, TODAY) == []
    assert list_lesson_keys(new_teacher, TODAY) == [(3, 7, "علوم")]


def test_lesson_added_after_its_bell_can_be_corrected_today(school, principal, new_teacher):
    save_slot(school, principal, school.teacher, period_index=1)

    save_slot(school, principal, new_teacher, period_index=1, replaces_lesson=True)

    assert list_lesson_keys(new_teacher, TODAY) == [(1, 7, "علوم")]


def test_lesson_added_after_its_bell_is_kept_once_recorded(school, principal, new_teacher):
    save_slot(school, principal, school.teacher, period_index=1)
    school.teacher.post(f"/sheets/{school.get_sheet_id(period_index=1)}/submit")

    save_slot(school, principal, new_teacher, period_index=1, replaces_lesson=True)

    assert list_lesson_keys(new_teacher, TODAY) == []


def test_teacher_moved_during_a_lesson_has_one_class_today(school, principal):
    principal.post("/timetable/slot/clear", build_slot_address(school))

    save_slot(school, principal, school.teacher, class_id=school.other_class.id)

    assert list_lesson_keys(school.teacher, TODAY) == [(3, 7, "رياضيات")]
    assert list_lesson_keys(school.teacher, NEXT_MONDAY) == [(3, 8, "علوم")]


@pytest.mark.parametrize(
    "sql",
    [
        "DELETE FROM lesson",
        "UPDATE lesson SET subject = 'علوم'",
        "UPDATE lesson SET ends_on = '2027-01-03'",
        "UPDATE lesson SET ends_on = '2027-01-10'",
        "UPDATE lesson SET starts_on = '2027-01-12'",
        """INSERT INTO lesson (
            school_id, class_id, teacher_id, weekday, period_index, subject, starts_on
        )
        SELECT school_id, class_id, teacher_id, 0, 1, subject, '2027-01-10' FROM lesson""",
    ],
)
def test_database_refuses_to_rewrite_history(principal, sql):
    with pytest.raises(psycopg.Error, match="timetable_history_locked"):
        principal.run_sql(sql)
