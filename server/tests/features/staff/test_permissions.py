from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from tests.support.accounts import reset_password, update_staff
from tests.support.school import list_other_profiles

LEADERS = ["principal", "deputy", "staff_affairs_deputy", "student_affairs_deputy"]
MANAGERS = ["principal", "staff_affairs_deputy"]
ACTIONS = ["reset-password", "reset-mfa", "disable", "enable"]
NEW_TEACHER = {"full_name": "فهد المطيري", "role": "teacher"}


@pytest.fixture
def deputy(school):
    return school.add_user("staff_affairs_deputy")


@pytest.mark.parametrize("profile", LEADERS)
def test_leader_reads_staff(school, profile):
    assert len(school.add_user(profile).get("/staff").json()["items"]) == 2


@pytest.mark.parametrize("profile", list_other_profiles(*LEADERS))
def test_others_cannot_read_staff(school, profile):
    assert school.add_user(profile).get("/staff").status_code == 403


@pytest.mark.parametrize("profile", MANAGERS)
def test_manager_creates_teacher(school, profile):
    assert school.add_user(profile).post("/staff", NEW_TEACHER).status_code == 201


@pytest.mark.parametrize("profile", list_other_profiles(*MANAGERS))
def test_others_cannot_create_teacher(school, profile):
    assert school.add_user(profile).post("/staff", NEW_TEACHER).status_code == 403


@pytest.mark.parametrize("role", ["principal", "deputy", "counsellor"])
def test_deputy_cannot_create_other_roles(deputy, role):
    assert deputy.post("/staff", NEW_TEACHER | {"role": role}).status_code == 403


@pytest.mark.parametrize("role", ["principal", "deputy", "counsellor"])
def test_deputy_cannot_promote_teacher(school, deputy, role):
    assert update_staff(deputy, school.teacher, role=role).status_code == 403


@pytest.mark.parametrize(
    ("kind", "expected_status"), [("gate", 200), ("student_affairs", 403), ("staff_affairs", 403)]
)
def test_deputy_grants_no_affairs_assignment(school, deputy, kind, expected_status):
    response = update_staff(deputy, school.teacher, assignments=[{"kind": kind}])

    assert response.status_code == expected_status


@pytest.mark.parametrize("action", ACTIONS)
def test_deputy_manages_teacher(school, deputy, action):
    assert deputy.post(f"/staff/{school.teacher.id}/{action}").is_success


@pytest.mark.parametrize("action", ACTIONS)
@pytest.mark.parametrize("profile", ["principal", "deputy", "counsellor", "student_affairs"])
def test_deputy_cannot_manage_others(school, deputy, profile, action):
    assert deputy.post(f"/staff/{school.add_user(profile).id}/{action}").status_code == 403


def test_deputy_cannot_become_principal(deputy):
    assert update_staff(deputy, deputy, role="principal").status_code == 403


@pytest.mark.parametrize("profile", ["staff_affairs_deputy", "teacher"])
@pytest.mark.parametrize(
    "sql",
    [
        "UPDATE staff_member SET role = 'principal' WHERE id = app.get_user_id() RETURNING id",
        "UPDATE staff_member SET active = false WHERE role = 'principal' RETURNING id",
        "UPDATE staff_member SET role = 'teacher' WHERE role = 'principal' RETURNING id",
        """UPDATE staff_detail SET email = 'taken@school.example' FROM staff_member
        WHERE id = staff_id AND role = 'principal' RETURNING id""",
        "DELETE FROM assignment WHERE is_timetabled RETURNING id",
    ],
)
def test_sql_write_outside_own_authority_matches_no_row(school, profile, sql):
    school.add_user("principal")

    assert school.add_user(profile).run_sql(sql) == []


@pytest.mark.parametrize(
    "sql",
    [
        "SELECT app.reset_password(id, 'hash', 'code') FROM staff_member WHERE role = 'principal'",
        "SELECT app.reset_mfa(id) FROM staff_member WHERE role = 'principal'",
        "UPDATE staff_member SET role = 'principal' WHERE role = 'teacher'",
        "UPDATE staff_member SET has_been_counsellor = false",
        "UPDATE staff_detail SET mfa_enrolled = false",
        "SELECT * FROM account_code",
        """INSERT INTO assignment (school_id, staff_id, kind)
        VALUES (app.get_school_id(), app.get_user_id(), 'student_affairs')""",
    ],
)
def test_deputy_sql_escalation_is_refused(school, deputy, sql):
    school.add_user("principal")

    with pytest.raises(psycopg.Error, match=r"forbidden|permission denied|row-level security"):
        deputy.run_sql(sql)


def test_signed_in_caller_cannot_redeem_own_hash_in_sql(school, deputy):
    deputy.run_sql("SELECT app.reset_password(%s, 'hash', 'code')", school.teacher.id)

    rows = deputy.run_sql("SELECT app.redeem_code(email, 'hash', 'x') AS done FROM staff_detail")

    assert [row.done for row in rows] == [False, False]


def test_principal_cannot_reset_other_school(school, other_school):
    assert reset_password(school.add_user("principal"), other_school.teacher).status_code == 403


def test_principal_cannot_read_other_school(school, other_school):
    assert school.add_user("principal").get(f"/staff/{other_school.teacher.id}").status_code == 404


@pytest.mark.parametrize("action", ["reset-password", "reset-mfa", "disable"])
def test_principal_cannot_act_on_own_login(school, action):
    principal = school.add_user("principal")

    assert principal.post(f"/staff/{principal.id}/{action}").json()["code"] == "own_login_locked"


def test_last_principal_cannot_step_down(school):
    principal = school.add_user("principal")

    assert update_staff(principal, principal, role="teacher").json()["code"] == "last_principal"


def test_principal_steps_down_when_another_remains(school):
    principal, _successor = school.add_user("principal"), school.add_user("principal")

    assert update_staff(principal, principal, role="teacher").status_code == 200


def test_concurrent_step_downs_leave_a_principal(school):
    principals = [school.add_user("principal"), school.add_user("principal")]
    # The sleep keeps each transaction open until the other has made its change.
    sql = """WITH changed AS (
        UPDATE staff_member SET role = 'teacher' WHERE id = app.get_user_id() RETURNING id
    ) SELECT pg_sleep(0.3) FROM changed"""

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(principal.run_sql, sql) for principal in principals]

    assert any("last_principal" in str(future.exception()) for future in futures)
