import pytest

from tests.support.plan import add_previous_year


@pytest.fixture
def previous_goal_id(school, planner):
    goal_id = planner.add_goal(year=add_previous_year(school))
    planner.add_indicator(goal_id, value=70, target=90, owner_id=school.teacher.id)
    return goal_id


@pytest.mark.usefixtures("previous_goal_id")
def test_copy_takes_indicators_without_their_values(planner):
    planner.copy_goals()

    [indicator] = planner.get_plan()["goals"][0]["indicators"]
    assert (indicator["target"], indicator["values"]) == (90, [])


@pytest.mark.usefixtures("previous_goal_id")
def test_second_copy_adds_nothing(planner):
    planner.copy_goals()
    expected = planner.get_plan()

    planner.copy_goals().raise_for_status()

    assert planner.get_plan() == expected


@pytest.mark.usefixtures("previous_goal_id")
def test_copied_goal_is_no_longer_copyable(planner):
    count_before = planner.get_plan()["copyable_goal_count"]

    planner.copy_goals()

    assert (count_before, planner.get_plan()["copyable_goal_count"]) == (1, 0)


@pytest.mark.usefixtures("previous_goal_id")
def test_copy_leaves_out_a_disabled_owner(school, planner):
    school.factory.update(school.teacher.member, active=False)

    planner.copy_goals()

    assert planner.get_plan()["goals"][0]["indicators"][0]["owner"] is None


def test_copy_outlasts_its_original(planner, previous_goal_id):
    planner.copy_goals()

    planner.user.delete(f"/plan/goals/{previous_goal_id}").raise_for_status()

    assert len(planner.get_plan()["goals"]) == 1
