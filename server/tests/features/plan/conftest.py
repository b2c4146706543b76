import pytest

from tests.support.plan import PlanClient


@pytest.fixture
def planner(school):
    return PlanClient(school)
