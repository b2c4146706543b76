import pytest


@pytest.fixture
def deputy(school):
    return school.add_user("student_affairs_deputy")
