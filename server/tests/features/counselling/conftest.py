import pytest

from tests.support.counselling import add_case


@pytest.fixture
def student(school):
    return school.students[0]


@pytest.fixture
def counsellor(school):
    return school.add_user("counsellor", "عماد الشهري")


@pytest.fixture
def case_path(counsellor, student):
    return add_case(counsellor, student)
