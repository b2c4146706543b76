import pytest

from tests.support.grades import add_assessment


@pytest.fixture
def quiz_id(school):
    return add_assessment(school)
