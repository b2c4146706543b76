from datetime import timedelta
from uuid import uuid4

import pytest

from dawam.features.plan.models import IndicatorDirection
from dawam.features.plan.progress import calculate_progress
from tests.support.factory import TODAY, at_time
from tests.support.plan import add_previous_year


@pytest.mark.parametrize(
    ("direction", "target", "first_value", "actual", "expected"),
    [
        ("higher", 80, 0, 60, 75),
        ("higher", 80, 0, 120, 100),
        ("higher", 100, 0, 29, 29),
        ("higher", 95, 0, 94.9, 99),
        ("higher", 0, 0, 0, 100),
        ("lower", 10, 40, 20, 50),
        ("lower", 10, 40, 0, 100),
        ("lower", 0, 8, 0, 100),
        ("lower", 0, 8, 2, 75),
        ("lower", 0, 8, 9, 0),
        ("lower", 0, 0, 1, 0),
    ],
)
def test_progress_follows_the_direction(direction, target, first_value, actual, expected):
    progress = calculate_progress(IndicatorDirection(direction), target, actual, first_value)

    assert progress == expected


def test_plan_without_values_has_no_progress(planner):
    planner.add_indicator(direction="lower")

    assert planner.get_plan()["progress_percent"] is None


def test_actual_is_the_value_of_the_latest_date(planner):
    indicator_id = planner.add_indicator(value=60)

    planner.save_value(indicator_id, 20, TODAY - timedelta(days=30))

    assert planner.get_indicator(indicator_id)["actual"] == 60


def test_goal_averages_its_measured_indicators(planner):
    goal_id = planner.add_goal()
    for value in (40, 160, None):
        planner.add_indicator(goal_id, value)

    assert planner.get_plan()["goals"][0]["progress_percent"] == 75


def test_plan_weighs_its_goals_equally(planner):
    goal_id = planner.add_goal()
    planner.add_indicator(goal_id, 80)
    planner.add_indicator(goal_id, 80)
    planner.add_indicator(value=0)

    assert planner.get_plan()["progress_percent"] == 50


def test_saving_a_value_again_corrects_it(planner):
    indicator_id, value_id = planner.add_indicator(), uuid4()
    planner.save_value(indicator_id, 6, value_id=value_id)

    planner.save_value(indicator_id, 7.5, value_id=value_id)

    assert [point["value"] for point in planner.get_indicator(indicator_id)["values"]] == [7.5]


def test_second_value_on_one_date_is_refused(planner):
    response = planner.save_value(planner.add_indicator(value=1), 2)

    assert response.json()["code"] == "indicator_value_exists"


def test_future_value_is_refused(planner):
    response = planner.save_value(planner.add_indicator(), 2, TODAY + timedelta(days=1))

    assert response.json()["code"] == "indicator_value_in_future"


def test_deleting_a_goal_deletes_its_indicators(planner):
    goal_id = planner.add_goal()
    planner.add_indicator(goal_id, 5)

    planner.user.delete(f"/plan/goals/{goal_id}")

    assert planner.user.get("/indicators").json() == []


def test_between_years_the_default_is_the_year_that_ended(school, planner, clock):
    previous_year = add_previous_year(school)
    clock.now = at_time(9, day=previous_year.ends_on + timedelta(days=7))

    assert planner.get_plan()["year"]["name"] == "1447"
