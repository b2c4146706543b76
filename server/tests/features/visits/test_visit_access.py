import psycopg
import pytest

from tests.support.outbox import list_notifications
from tests.support.school import list_other_profiles
from tests.support.visits import complete_visit, schedule_visit

MANAGERS = ("principal", "staff_affairs_deputy")


@pytest.mark.parametrize("profile", MANAGERS)
def test_manager_schedules_and_completes_a_visit(school, profile):
    manager = school.add_user(profile)
    visit_id = schedule_visit(manager, school.teacher).json()["id"]

    complete_visit(manager, visit_id)

    assert manager.get(f"/visits/{visit_id}").json()["state"] == "done"


@pytest.mark.parametrize("profile", list_other_profiles(*MANAGERS))
def test_other_staff_are_refused_over_http(school, visit_id, profile):
    user = school.add_user(profile)

    responses = [
        schedule_visit(user, school.teacher),
        user.patch(f"/visits/{visit_id}", {"strengths": "x"}),
        user.post(f"/visits/{visit_id}/complete"),
        user.delete(f"/visits/{visit_id}"),
        user.get("/visits/coverage"),
        user.get("/visits/rubric"),
    ]

    assert {response.status_code for response in responses} == {403}


@pytest.mark.parametrize("profile", list_other_profiles(*MANAGERS))
def test_other_staff_cannot_reach_a_completed_visit_in_sql(school, principal, visit_id, profile):
    complete_visit(principal, visit_id)
    user = school.add_user(profile)

    user.run_sql("DELETE FROM visit")

    assert user.run_sql("SELECT id FROM visit") == []
    assert len(principal.run_sql("SELECT id FROM visit")) == 1


def test_teacher_cannot_read_a_scheduled_visit(school, visit_id):
    assert school.teacher.get(f"/visits/{visit_id}").status_code == 404
    assert school.teacher.run_sql("SELECT id FROM visit") == []
    assert list_notifications(school.teacher) == []


def test_teacher_reads_a_completed_visit(school, principal, visit_id):
    complete_visit(principal, visit_id)

    assert [visit["id"] for visit in school.teacher.get("/visits").json()["items"]] == [visit_id]


def test_teacher_cannot_change_their_completed_visit_in_sql(school, principal, visit_id):
    complete_visit(principal, visit_id)

    assert school.teacher.run_sql("UPDATE visit SET strengths = 'x' RETURNING id") == []
    assert school.teacher.run_sql("DELETE FROM visit RETURNING id") == []


def test_teacher_cannot_write_the_rubric_in_sql(school):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        school.teacher.run_sql("INSERT INTO visit_rubric VALUES (%s, '[]')", school.id)


def test_manager_cannot_read_a_scheduled_visit_to_their_own_lesson(school, principal):
    deputy = school.add_user("staff_affairs_deputy")
    school.add_lesson(deputy, school.other_class)

    assert schedule_visit(principal, deputy).status_code == 201
    assert deputy.run_sql("SELECT id FROM visit") == []


def test_other_school_cannot_read_a_visit(other_school, visit_id):
    assert other_school.add_user("principal").get(f"/visits/{visit_id}").status_code == 404
