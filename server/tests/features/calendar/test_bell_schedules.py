from uuid import uuid4

import pytest

from tests.support.timetable import LAST_MONDAY, read_history, record_absence

RAMADAN = {"starts_on": "2027-02-08", "ends_on": "2027-03-08"}
TIMES = [("09:00", "09:30"), ("09:30", "10:00"), ("10:10", "10:40")]
SETTINGS = {"name": "متوسطة النور", "timezone": "Asia/Riyadh", "weekdays": [0, 1, 2, 3, 4]}


def save_schedule(user, schedule_id=None, times=TIMES, **fields):
    periods = [{"start_time": start, "end_time": end} for start, end in times]
    body = {"name": "توقيت", "periods": periods} | fields
    return user.put(f"/bell-schedules/{schedule_id or uuid4()}", body)


def get_timetable(user, day):
    return user.get(f"/timetable?from={day}&to={day}").json()


@pytest.mark.parametrize(
    ("day", "expected"),
    [
        ("2027-02-01", "2027-02-01T05:30:00Z"),
        ("2027-02-08", "2027-02-08T07:10:00Z"),
        ("2027-03-08", "2027-03-08T07:10:00Z"),
        ("2027-03-15", "2027-03-15T05:30:00Z"),
    ],
)
def test_ramadan_schedule_sets_the_times_of_its_dates_only(school, principal, day, expected):
    save_schedule(principal, **RAMADAN)

    assert get_timetable(school.teacher, day)["lessons"][0]["starts_at"] == expected


def test_short_day_has_fewer_periods(school, principal):
    short_days = [{"weekday": 4, "period_count": 2}]

    save_schedule(principal, school.bell_schedule.id, short_days=short_days)

    [schedule] = school.teacher.get("/bell-schedules").json()
    assert (len(schedule["periods"]), schedule["short_days"]) == (3, short_days)
    assert len(get_timetable(principal, "2027-01-14")["days"][0]["periods"]) == 2


@pytest.mark.parametrize(
    "fields",
    [
        {"times": [("09:00", "09:45"), ("09:30", "10:15")]},
        {"times": [("09:00", "09:00")]},
        {"times": [("09:00Z", "09:45")]},
        {"ends_on": None},
        {"ends_on": "2027-02-01"},
        {"short_days": [{"weekday": weekday, "period_count": 2} for weekday in range(5)]},
    ],
)
def test_invalid_schedule_is_refused(principal, fields):
    assert save_schedule(principal, **RAMADAN | fields).status_code == 422


def test_dated_schedules_cannot_overlap(principal):
    save_schedule(principal, **RAMADAN)

    response = save_schedule(principal, starts_on="2027-03-08", ends_on="2027-03-20")

    assert response.json()["code"] == "bell_schedule_overlap"


def test_default_schedule_cannot_be_deleted(school, principal):
    response = principal.delete(f"/bell-schedules/{school.bell_schedule.id}")

    assert response.json()["code"] == "default_bell_schedule_required"


def test_teacher_cannot_edit_the_bells(school):
    assert save_schedule(school.teacher, school.bell_schedule.id).status_code == 403


def test_removing_a_period_keeps_its_recorded_sheets_and_totals(school, principal):
    record_absence(school, principal, LAST_MONDAY)
    expected = read_history(school, principal, LAST_MONDAY)

    save_schedule(principal, school.bell_schedule.id, TIMES[:2]).raise_for_status()

    assert read_history(school, principal, LAST_MONDAY) == expected


def test_removing_a_weekday_keeps_its_recorded_sheets_and_totals(school, principal):
    record_absence(school, principal, LAST_MONDAY)
    expected = read_history(school, principal, LAST_MONDAY)

    principal.put("/school/settings", SETTINGS | {"weekdays": [0, 2]}).raise_for_status()

    assert read_history(school, principal, LAST_MONDAY) == expected


def test_removing_a_period_keeps_its_recorded_absences_listed(school, principal):
    record_absence(school, principal, LAST_MONDAY)

    save_schedule(principal, school.bell_schedule.id, TIMES[:2])

    students = principal.get(f"/dashboard/attendance?date={LAST_MONDAY}").json()["students"]
    assert [student["full_name"] for student in students] == ["أحمد علي"]


def test_new_weekday_gets_the_full_day(principal):
    principal.put("/school/settings", SETTINGS | {"weekdays": [0, 1, 2, 3, 4, 6]})

    assert len(get_timetable(principal, "2027-01-16")["days"][0]["periods"]) == 7


def test_settings_reach_the_profile(school, principal):
    principal.put("/school/settings", SETTINGS | {"timezone": "Asia/Dubai"})

    summary = school.teacher.get("/me").json()["school"]
    assert (summary["name"], summary["timezone"]) == ("متوسطة النور", "Asia/Dubai")


def test_unknown_timezone_is_refused(principal):
    assert principal.put("/school/settings", SETTINGS | {"timezone": "+03"}).status_code == 422
