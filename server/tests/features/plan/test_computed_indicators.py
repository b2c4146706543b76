from datetime import timedelta
from uuid import uuid4

import pytest

from dawam.features.visits.models import Visit
from tests.support.covers import CoverDesk
from tests.support.factory import TODAY, at_time
from tests.support.plan import PlanClient, add_previous_year

LAST_MONDAY = TODAY - timedelta(days=7)


@pytest.fixture
def planner(school):
    """A teacher who can read no sheet, cover or visit."""
    return PlanClient(school, "plan")


def measure_source(planner, source, goal_id=None):
    return planner.get_indicator(planner.add_indicator(goal_id, source=source))


def add_visit(school, visitor, day, period_index, state):
    people = {"school_id": school.id, "visitor_id": visitor.id, "teacher_id": school.teacher.id}
    lesson = {"date": day, "period_index": period_index, "school_class": {}, "subject": "رياضيات"}
    school.factory.add(Visit(**people, **lesson, state=state, rubric=[]))


def submit_cached_sheet(school, planner):
    """Submit the sheet of four weeks ago and have its day cached. Return the sheet's id."""
    day, clock = TODAY - timedelta(weeks=4), school.factory.clock
    clock.now = at_time(8, 40, day)
    school.teacher.post(f"/sheets/{school.get_sheet_id(day)}/submit").raise_for_status()
    clock.now = at_time(8, 40)
    measure_source(planner, "attendance_rate")
    return school.get_sheet_id(day)


def test_attendance_rate_equals_the_dashboard(school, planner, principal):
    school.mark_student(school.teacher, school.students[0], attendance="absent")
    school.mark_student(school.teacher, school.students[1], attendance="late")
    dashboard_percent = principal.get("/dashboard").json()["days"][-1]["attendance_percent"]

    assert measure_source(planner, "attendance_rate")["actual"] == dashboard_percent == 66.7


def test_attendance_has_weekly_values_and_a_year_to_date(school, planner, clock):
    clock.now = at_time(8, 40, LAST_MONDAY)
    school.teacher.post(f"/sheets/{school.get_sheet_id(LAST_MONDAY)}/submit")
    clock.now = at_time(8, 40)
    school.mark_student(school.teacher, school.students[0], attendance="absent")

    indicator = measure_source(planner, "attendance_rate")

    points = [(point["measured_on"], point["value"]) for point in indicator["values"]]
    assert (points, indicator["actual"]) == ([("2027-01-03", 100), ("2027-01-10", 66.7)], 83.3)


def test_attendance_without_records_has_no_figure(planner):
    assert measure_source(planner, "attendance_rate")["progress_percent"] is None


def test_previous_year_counts_none_of_this_year(school, planner):
    school.mark_student(school.teacher, school.students[0], attendance="absent")
    goal_id = planner.add_goal(year=add_previous_year(school))

    assert measure_source(planner, "attendance_rate", goal_id)["actual"] is None


def test_other_school_is_not_counted(other_school, planner):
    other_school.mark_student(other_school.teacher, other_school.students[0], attendance="absent")

    assert measure_source(planner, "attendance_rate")["actual"] is None


def test_sheets_submitted_counts_every_due_sheet_of_the_year(school, planner):
    school.teacher.post(f"/sheets/{school.sheet_id}/submit")

    # One of 21 Mondays.
    assert measure_source(planner, "sheets_submitted")["actual"] == 4.8


def test_covers_filled_counts_open_covers_as_unfilled(school, planner):
    school.add_lesson(school.teacher, period_index=5)
    desk = CoverDesk(school)
    desk.assign(desk.add_teacher())

    assert measure_source(planner, "covers_filled")["actual"] == 50


def test_visits_done_is_a_running_total_of_completed_visits(school, planner, principal):
    for day, period_index, state in [
        (LAST_MONDAY, 3, "done"),
        (TODAY, 1, "done"),
        (TODAY, 3, "scheduled"),
    ]:
        add_visit(school, principal, day, period_index, state)

    indicator = measure_source(planner, "visits_done")

    assert ([point["value"] for point in indicator["values"]], indicator["actual"]) == ([1, 2], 2)


def test_no_visits_is_a_count_of_zero(planner):
    assert measure_source(planner, "visits_done")["progress_percent"] == 0


def test_correcting_a_cached_day_changes_the_rate(school, planner, principal):
    sheet_id = submit_cached_sheet(school, planner)

    school.mark_student(principal, school.students[0], sheet_id, attendance="absent")

    assert measure_source(planner, "attendance_rate")["actual"] == 66.7


def test_holiday_on_a_cached_day_changes_the_rate(school, planner, principal):
    submit_cached_sheet(school, planner)
    holiday = {"name": "إجازة", "starts_on": "2026-09-01", "ends_on": "2026-11-30"}

    principal.put(f"/holidays/{uuid4()}", holiday).raise_for_status()

    # One of the 8 Mondays that remain.
    assert measure_source(planner, "sheets_submitted")["actual"] == 12.5


def test_computed_indicator_takes_no_entered_value(planner):
    response = planner.save_value(planner.add_indicator(source="covers_filled"), 50)

    assert response.json()["code"] == "indicator_computed"


def test_rate_target_above_100_is_refused(planner):
    response = planner.save_indicator(
        uuid4(), planner.add_goal(), source="attendance_rate", target=101
    )

    assert response.status_code == 422
