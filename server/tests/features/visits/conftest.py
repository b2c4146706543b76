import pytest

from tests.support.visits import schedule_visit


@pytest.fixture
def visit_id(school, principal):
    """The principal's scheduled visit to the lesson that is under way."""
    return schedule_visit(principal, school.teacher).json()["id"]
