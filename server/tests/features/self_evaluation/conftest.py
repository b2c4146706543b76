import pytest

from tests.support.plan import EvaluationClient, add_previous_year


@pytest.fixture
def evaluator(school):
    return EvaluationClient(school)


@pytest.fixture
def criterion(evaluator):
    """The first criterion of the default framework."""
    return evaluator.list_criteria()[0]


@pytest.fixture
def previous_year(school):
    return add_previous_year(school)
