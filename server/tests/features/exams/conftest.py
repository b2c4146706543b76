import pytest

from tests.support.exams import add_exam


@pytest.fixture
def exam(school):
    return add_exam(school)
