from datetime import timedelta

import pytest

from tests.support.attendance import LAST_MONDAY, change_enrolment, mark_lesson
from tests.support.factory import TODAY
from tests.support.reports import SHEET_READERS, request_attendance
from tests.support.school import PROFILES

COUNT_NAMES = ("present_count", "absent_count", "late_count", "excused_count")


def sum_counts(rows):
    return [sum(row[name] for row in rows) for name in COUNT_NAMES]


def get_report(user, **fields):
    return request_attendance(user, **fields).json()["report"]


def get_absence(user):
    return user.get(f"/reports/absence?date={TODAY}")


@pytest.fixture
def marked_school(school, principal):
    """Two recorded lessons, and an admin entry on a lesson that is not recorded."""
    mark_lesson(school, school.students[0], LAST_MONDAY, attendance="absent")
    mark_lesson(school, school.students[0], attendance="absent")
    mark_lesson(school, school.students[1], attendance="late")
    school.add_lesson(school.teacher, period_index=1)
    sheet_id = school.get_sheet_id(period_index=1)
    school.mark_student(principal, school.students[2], sheet_id, attendance="excused")
    return school


def test_range_totals_equal_the_dashboard(marked_school, principal):
    dashboard_days = principal.get("/dashboard").json()["days"]

    report = get_report(principal)

    assert report["days"] == dashboard_days
    assert sum_counts([report["totals"]]) == sum_counts(dashboard_days) == [3, 2, 1, 0]


@pytest.mark.parametrize("breakdown", ["classes", "students"])
def test_breakdown_adds_up_to_the_totals(marked_school, principal, breakdown):
    assert sum_counts(get_report(principal)[breakdown]) == [3, 2, 1, 0]


def test_day_totals_equal_the_dashboard(marked_school, principal):
    dashboard = principal.get("/dashboard").json()

    report = get_absence(principal).json()

    assert report["totals"].items() <= dashboard["days"][-1].items()
    absent_students = [row for row in report["students"] if row["attendance"] == "absent"]
    assert len(absent_students) == dashboard["absent_student_count"] == 1


def test_absence_report_lists_unrecorded_classes(marked_school, principal):
    report = get_absence(principal).json()

    assert [row["grade"] for row in report["all_classes"]] == [7, 8]


def test_holiday_declared_afterwards_is_left_out(marked_school, principal):
    marked_school.add_holiday(LAST_MONDAY)

    assert sum_counts([get_report(principal)["totals"]]) == [1, 1, 1, 0]


def test_whole_days_of_absence_are_counted(marked_school, principal):
    students = get_report(principal)["students"]

    assert [row["unexcused_day_count"] for row in students] == [2, 0, 0]


def test_class_filter_leaves_other_classes_out(marked_school, principal):
    report = get_report(principal, class_id=marked_school.other_class.id)

    assert (report["students"], report["totals"]["attendance_percent"]) == ([], None)


def test_moved_student_keeps_their_absence_in_the_earlier_class(school, principal):
    mark_lesson(school, school.students[0], LAST_MONDAY, attendance="absent")
    change_enrolment(principal, school.students[0], school.other_class).raise_for_status()

    student = get_report(principal)["students"][0]

    assert (student["school_class"]["grade"], student["absent_count"]) == (7, 1)


@pytest.mark.parametrize("day_offset", [1, -366])
def test_reversed_or_overlong_range_is_refused(principal, day_offset):
    assert request_attendance(principal, TODAY + timedelta(day_offset)).status_code == 422


@pytest.mark.parametrize("send_request", [get_absence, request_attendance])
@pytest.mark.parametrize("profile", PROFILES)
def test_only_sheet_readers_are_allowed(school, profile, send_request):
    expected = 200 if profile in SHEET_READERS else 403

    assert send_request(school.add_user(profile)).status_code == expected


def test_other_school_sees_nothing(marked_school, other_school):
    outsider = other_school.add_user("principal")

    assert get_report(outsider, class_id=marked_school.school_class.id)["students"] == []
    assert get_absence(outsider).json()["students"] == []
