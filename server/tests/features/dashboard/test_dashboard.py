from datetime import timedelta

import pytest

from tests.support.factory import TODAY
from tests.support.school import list_other_profiles

LEADERS = ["principal", "deputy", "staff_affairs_deputy", "student_affairs_deputy"]


def get_today(user):
    return user.get("/dashboard").json()["days"][-1]


def test_nothing_recorded_shows_no_percentage(principal):
    assert get_today(principal)["attendance_percent"] is None


def test_late_counts_as_attended_on_a_draft(school, principal):
    school.mark_student(school.teacher, school.students[0], attendance="absent")
    school.mark_student(school.teacher, school.students[1], attendance="late")

    assert get_today(principal)["attendance_percent"] == 66.7


def test_admin_entry_alone_records_no_lesson(school, principal):
    school.mark_student(principal, school.students[0], attendance="excused")

    assert get_today(principal)["attendance_percent"] is None


def test_sheet_is_due_once_its_period_starts(school, principal):
    school.add_lesson(school.teacher, period_index=1)
    school.add_lesson(school.teacher, period_index=4)
    school.teacher.post(f"/sheets/{school.sheet_id}/submit")

    today = get_today(principal)

    assert (today["submitted_count"], today["due_count"]) == (1, 2)


def test_co_taught_lesson_is_one_due_sheet(school, principal):
    school.add_lesson(school.add_user("teacher"))

    assert get_today(principal)["due_count"] == 1


def test_chart_has_the_school_days_of_the_last_14_days(school, principal):
    school.add_holiday(TODAY - timedelta(days=7), TODAY - timedelta(days=4))

    days = principal.get("/dashboard").json()["days"]

    assert [day["date"][5:] for day in days] == [
        "12-29",
        "12-30",
        "12-31",
        "01-03",
        "01-10",
        "01-11",
    ]


def test_students_present_earlier_lead_the_out_of_class_list(school, principal):
    all_day, since_period_3 = school.students[:2]
    school.add_lesson(school.teacher, period_index=1)
    first_sheet_id = school.get_sheet_id(period_index=1)
    school.mark_student(school.teacher, all_day, first_sheet_id, attendance="absent")
    for student in (all_day, since_period_3):
        school.mark_student(school.teacher, student, attendance="absent")

    students = principal.get("/dashboard").json()["out_of_class"]

    assert [(item["full_name"], item["was_present_earlier"]) for item in students] == [
        ("بدر فهد", True),
        ("أحمد علي", False),
    ]


def test_due_list_names_the_teacher_of_a_missing_sheet(principal):
    [lesson] = principal.get("/dashboard/sheets").json()

    assert (lesson["teacher"]["full_name"], lesson["sheet_state"]) == ("خالد العتيبي", None)


def test_attendance_list_names_the_absent_students(school, principal):
    school.mark_student(school.teacher, school.students[0], attendance="absent")

    [student] = principal.get("/dashboard/attendance").json()["students"]

    assert (student["full_name"], student["period_indexes"]) == ("أحمد علي", [3])


def test_other_schools_entries_are_not_counted(other_school, principal):
    other_school.teacher.post(f"/sheets/{other_school.sheet_id}/submit")

    assert get_today(principal)["present_count"] == 0


@pytest.mark.parametrize("profile", LEADERS)
def test_every_leader_gets_the_complete_figures(school, profile):
    school.teacher.post(f"/sheets/{school.sheet_id}/submit")

    assert get_today(school.add_user(profile))["present_count"] == 3


@pytest.mark.parametrize("profile", list_other_profiles(*LEADERS))
def test_other_staff_cannot_read_the_dashboard(school, profile):
    user = school.add_user(profile)

    responses = [user.get(f"/dashboard{path}") for path in ("", "/sheets", "/attendance")]

    assert [response.status_code for response in responses] == [403, 403, 403]
