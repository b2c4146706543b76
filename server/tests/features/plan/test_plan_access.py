from uuid import uuid4

import psycopg
import pytest

from tests.support.plan import PLAN_READERS, PLAN_WRITERS, PlanClient
from tests.support.school import list_other_profiles

COUNT_ROWS = """
    SELECT (SELECT count(*) FROM plan_goal) AS goal_count,
        (SELECT count(*) FROM indicator) AS indicator_count,
        (SELECT count(*) FROM indicator_value) AS value_count
"""


@pytest.fixture
def indicator_id(planner):
    return planner.add_indicator(value=40)


@pytest.mark.usefixtures("indicator_id")
@pytest.mark.parametrize("profile", PLAN_READERS)
def test_reader_gets_the_plan(school, profile):
    assert PlanClient(school, profile).get_plan()["progress_percent"] == 50


@pytest.mark.parametrize("profile", list_other_profiles(*PLAN_READERS))
def test_other_staff_cannot_read_the_plan(school, indicator_id, profile):
    user = school.add_user(profile)

    paths = ["/plan", "/indicators", f"/indicators/{indicator_id}"]
    assert {user.get(path).status_code for path in paths} == {403}
    assert user.run_sql(COUNT_ROWS) == [(0, 0, 0)]


def test_teacher_cannot_call_the_computing_function(school):
    with pytest.raises(psycopg.DatabaseError, match="forbidden"):
        school.teacher.run_sql(
            "SELECT app.count_indicator_weeks(%s, '{attendance_rate}')", school.year.id
        )


@pytest.mark.parametrize("profile", PLAN_WRITERS)
def test_writer_builds_a_plan(school, profile):
    client = PlanClient(school, profile)

    client.add_indicator(value=40)

    assert client.user.run_sql(COUNT_ROWS) == [(1, 1, 1)]


@pytest.mark.parametrize("profile", list_other_profiles(*PLAN_WRITERS))
def test_other_staff_cannot_write_the_plan(school, indicator_id, profile):
    client = PlanClient(school, profile)

    responses = [
        client.save_goal(uuid4()),
        client.save_indicator(indicator_id, uuid4()),
        client.save_value(indicator_id, 1),
        client.copy_goals(),
        client.user.delete(f"/indicators/{indicator_id}"),
    ]

    assert {response.status_code for response in responses} == {403}


@pytest.mark.usefixtures("indicator_id")
@pytest.mark.parametrize("table", ["plan_goal", "indicator", "indicator_value"])
def test_policies_stop_a_deputy_from_deleting(school, table):
    assert school.add_user("deputy").run_sql(f"DELETE FROM {table} RETURNING id") == []


def test_other_school_cannot_read_an_indicator(other_school, indicator_id):
    response = other_school.add_user("principal").get(f"/indicators/{indicator_id}")

    assert response.status_code == 404


def test_owner_must_be_of_the_same_school(other_school, planner):
    owner_id = other_school.teacher.id

    assert planner.save_indicator(uuid4(), planner.add_goal(), owner_id=owner_id).status_code == 422
