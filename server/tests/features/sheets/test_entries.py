from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.factory import NOW, TODAY, at_time

ONE_MINUTE = timedelta(minutes=1)


def list_attendance(response):
    return [entry["attendance"] for entry in response.json()["entries"]]


def test_unopened_sheet_lists_the_roster_as_present(school):
    response = school.teacher.get(f"/sheets/{school.sheet_id}/entries")

    assert [(entry["full_name"], entry["attendance"]) for entry in response.json()["entries"]] == [
        ("أحمد علي", "present"),
        ("بدر فهد", "present"),
        ("تركي سعد", "present"),
    ]


def test_opening_a_sheet_records_nothing(school):
    response = school.teacher.get(f"/sheets/{school.sheet_id}/entries")

    assert response.json()["is_recorded"] is False
    assert school.teacher.run_sql("SELECT * FROM sheet_entry") == []


def test_first_edit_records_the_rest_of_the_roster_as_present(school):
    school.mark_student(school.teacher, school.students[1], attendance="absent")

    counts = school.teacher.run_sql("SELECT present_count, absent_count FROM lesson_sheet")
    assert counts == [(2, 1)]


def test_default_entry_loses_to_an_earlier_explicit_mark(school):
    school.mark_student(school.teacher, school.students[0], attendance="late")

    response = school.mark_student(
        school.teacher, school.students[1], attendance="absent", edited_at=NOW - ONE_MINUTE
    )

    assert list_attendance(response) == ["late", "absent", "present"]


def test_earlier_edit_loses_to_a_later_one(school):
    school.mark_student(school.teacher, school.students[0], attendance="late")

    response = school.mark_student(
        school.teacher, school.students[0], attendance="absent", edited_at=NOW - ONE_MINUTE
    )

    assert list_attendance(response)[0] == "late"


def test_fields_are_merged_independently(school):
    school.mark_student(school.teacher, school.students[0], attendance="late")

    response = school.mark_student(
        school.teacher, school.students[0], participation=1, edited_at=NOW - ONE_MINUTE
    )

    entry = response.json()["entries"][0]
    assert (entry["attendance"], entry["participation"]) == ("late", 1)


def test_future_timestamp_is_clamped_to_server_time(school, clock):
    student = school.students[0]
    school.mark_student(school.teacher, student, attendance="absent", edited_at=at_time(23))
    clock.now += ONE_MINUTE

    response = school.mark_student(school.teacher, student, attendance="present")

    assert list_attendance(response)[0] == "present"


def test_replay_changes_nothing(school, clock):
    school.mark_student(school.teacher, school.students[0], attendance="absent", edited_at=NOW)
    expected = school.teacher.run_sql("SELECT * FROM sheet_entry ORDER BY student_id")
    clock.now += ONE_MINUTE

    school.mark_student(school.teacher, school.students[0], attendance="absent", edited_at=NOW)

    assert school.teacher.run_sql("SELECT * FROM sheet_entry ORDER BY student_id") == expected


def test_each_lesson_keeps_its_own_entries(school):
    school.add_lesson(school.teacher, period_index=2)
    earlier_sheet_id = school.get_sheet_id(period_index=2)
    school.mark_student(school.teacher, school.students[0], earlier_sheet_id, attendance="absent")

    school.mark_student(school.teacher, school.students[0], attendance="present")

    response = school.teacher.get(f"/sheets/{earlier_sheet_id}/entries")
    assert list_attendance(response)[0] == "absent"


def test_concurrent_saves_keep_the_counters_exact(school):
    students = [school.add_student(f"طالب {number}") for number in range(8)]

    with ThreadPoolExecutor(8) as pool:
        for student in students:
            pool.submit(school.mark_student, school.teacher, student, attendance="absent")

    counts = school.teacher.run_sql("SELECT present_count, absent_count FROM lesson_sheet")
    assert counts == [(3, 8)]


def test_student_of_another_class_is_refused_by_id(school):
    response = school.mark_student(school.teacher, school.other_student, attendance="absent")

    assert response.json()["code"] == "student_not_enrolled"
    assert response.json()["details"] == {"student_ids": [str(school.other_student.id)]}


def test_submit_records_the_roster_and_changes_the_state(school):
    response = school.teacher.post(f"/sheets/{school.sheet_id}/submit", {"submitted_at": NOW})

    assert (response.json()["state"], response.json()["is_recorded"]) == ("submitted", True)


def test_repeated_submit_keeps_the_first_time(school, clock):
    school.teacher.post(f"/sheets/{school.sheet_id}/submit")
    clock.now += ONE_MINUTE

    response = school.teacher.post(f"/sheets/{school.sheet_id}/submit")

    assert response.json()["submitted_at"] == "2027-01-11T05:40:00Z"


def test_teacher_may_edit_after_submitting(school):
    school.teacher.post(f"/sheets/{school.sheet_id}/submit")

    response = school.mark_student(school.teacher, school.students[0], attendance="late")

    assert (response.json()["state"], list_attendance(response)[0]) == ("submitted", "late")


def test_prefetch_lists_own_sheets_with_their_rosters(school):
    response = school.teacher.get(f"/sheets?from={TODAY}&to={TODAY + timedelta(days=7)}")

    assert [(sheet["date"], len(sheet["entries"])) for sheet in response.json()] == [
        ("2027-01-11", 3),
        ("2027-01-18", 3),
    ]


@pytest.mark.parametrize("sheet_id", ["1", "a_b_c", f"{'0' * 32}_9999-12-31_1"])
def test_malformed_sheet_id_is_not_found(school, sheet_id):
    assert school.teacher.get(f"/sheets/{sheet_id}/entries").status_code == 404
