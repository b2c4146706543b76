import pytest

from tests.support.counselling import add_case


@pytest.fixture
def case_path(counsellor, student):
    return add_case(counsellor, student)
