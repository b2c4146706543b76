import pytest


@pytest.fixture
def new_teacher(school):
    return school.add_user("teacher", "سعد الحربي")
