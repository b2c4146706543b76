from datetime import timedelta

import psycopg
import pytest

from tests.support.factory import NOW, TODAY


@pytest.fixture
def deputy(school):
    return school.add_user("student_affairs_deputy", "مشاري الدوسري")


@pytest.fixture
def late_student(school, deputy):
    school.mark_student(deputy, school.students[0], attendance="late")
    return school.students[0]


def test_admin_entry_shows_its_source(school, late_student):
    entry = school.teacher.get(f"/sheets/{school.sheet_id}/entries").json()["entries"][0]

    assert entry["attendance"] == "late"
    assert (entry["admin"]["role"], entry["admin"]["full_name"]) == ("deputy", "مشاري الدوسري")


@pytest.mark.parametrize("fields", [{"attendance": "present"}, {"participation": 1}])
def test_teacher_edit_of_an_admin_entry_is_a_conflict(school, late_student, fields):
    response = school.mark_student(school.teacher, late_student, **fields)

    assert response.status_code == 409
    assert response.json()["details"] == {"student_ids": [str(late_student.id)]}


def test_conflicting_batch_writes_nothing(school, late_student):
    edits = [
        {"student_id": student.id, "attendance": "absent", "edited_at": NOW}
        for student in school.students
    ]

    school.teacher.put(f"/sheets/{school.sheet_id}/entries", {"edits": edits})

    assert school.teacher.run_sql("SELECT attendance FROM sheet_entry") == [("late",)]


def test_database_refuses_a_teacher_update_of_an_admin_entry(school, late_student):
    with pytest.raises(psycopg.Error, match="admin_entry_locked"):
        school.teacher.run_sql(
            "UPDATE sheet_entry SET source = 'teacher', recorded_by = %s", school.teacher.id
        )


def test_database_refuses_a_teacher_posing_as_admin(school):
    school.mark_student(school.teacher, school.students[0], attendance="absent")

    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        school.teacher.run_sql("UPDATE sheet_entry SET source = 'admin'")


def test_admin_edit_beats_a_later_teacher_edit(school, deputy):
    school.mark_student(school.teacher, school.students[0], attendance="absent")

    response = school.mark_student(
        deputy, school.students[0], attendance="late", edited_at=NOW - timedelta(minutes=1)
    )

    assert response.json()["entries"][0]["attendance"] == "late"


def test_recording_the_roster_keeps_admin_entries(school, late_student):
    response = school.teacher.post(f"/sheets/{school.sheet_id}/submit")

    assert response.json()["entries"][0]["attendance"] == "late"


def test_admin_may_record_on_a_future_sheet_without_recording_the_lesson(school, deputy):
    sheet_id = school.get_sheet_id(TODAY + timedelta(days=7))

    response = school.mark_student(deputy, school.students[0], sheet_id, attendance="excused")

    assert response.json()["entries"][0]["attendance"] == "excused"
    assert response.json()["is_recorded"] is False


def test_correction_is_audited(school, deputy):
    school.mark_student(school.teacher, school.students[0], attendance="absent")

    school.mark_student(deputy, school.students[0], attendance="excused")

    events = school.add_user("principal").run_sql(
        """SELECT actor_id, details->>'old_value' AS old, details->>'new_value' AS new
        FROM audit_event WHERE action = 'attendance_corrected'"""
    )
    assert events == [(deputy.id, "absent", "excused")]
