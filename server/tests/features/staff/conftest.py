import pytest


@pytest.fixture
def principal(school):
    return school.add_user("principal", "عبدالرحمن السبيعي")
