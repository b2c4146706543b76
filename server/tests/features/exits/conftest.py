import pytest

from tests.support.exits import send_permit


@pytest.fixture
def approver(school):
    return school.add_user("student_affairs_deputy")


@pytest.fixture
def gate(school):
    return school.add_user("gate")


@pytest.fixture
def permit(counsellor, student):
    return send_permit(counsellor, student).raise_for_status().json()


@pytest.fixture
def exit_request(school, student):
    return send_permit(school.teacher, student).raise_for_status().json()
