from datetime import timedelta
from uuid import uuid4

import psycopg
import pytest

from tests.support.exits import send_permit, use_permit
from tests.support.factory import TODAY
from tests.support.media import upload_file
from tests.support.school import PROFILES, list_other_profiles

ISSUERS = ["counsellor", "student_affairs", "student_affairs_deputy"]
SCANNERS = ["gate", "deputy", "staff_affairs_deputy", "student_affairs_deputy"]

INSERT_ISSUED_PERMIT = """
    INSERT INTO exit_permit (
        school_id, student_id, state, reason, valid_from, valid_until, decided_by, decided_at
    ) VALUES (
        app.get_school_id(), %s, 'issued', 'x', app.get_now(), app.get_now() + interval '1 hour',
        app.get_user_id(), app.get_now()
    )
"""


@pytest.fixture
def photo_path(approver, student):
    key = upload_file(approver, "portrait")
    approver.put(f"/students/{student.id}/photo", {"photo_key": key}).raise_for_status()
    return f"/media/{key}"


@pytest.mark.parametrize("profile", PROFILES)
def test_only_issuers_create_a_permit_for_any_student(school, student, profile):
    response = send_permit(school.add_user(profile), student)

    assert response.status_code == (201 if profile in ISSUERS else 403)


@pytest.mark.parametrize("profile", ISSUERS)
def test_issuer_inserts_a_permit_in_sql(school, student, profile):
    user = school.add_user(profile)

    user.run_sql(INSERT_ISSUED_PERMIT, student.id)

    assert len(user.run_sql("SELECT token FROM exit_token")) == 1


@pytest.mark.parametrize("profile", list_other_profiles(*ISSUERS))
def test_others_cannot_insert_a_permit_in_sql(school, student, profile):
    user = school.add_user(profile)
    school.add_lesson(user, weekday=2)

    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        user.run_sql(INSERT_ISSUED_PERMIT, student.id)


@pytest.mark.parametrize("profile", PROFILES)
def test_only_issuers_read_permits_and_tokens(school, permit, profile):
    user = school.add_user(profile)

    row_counts = {
        len(user.get("/exit-permits").json()["items"]),
        len(user.run_sql("SELECT reason FROM exit_permit")),
        len(user.run_sql("SELECT token FROM exit_token")),
    }

    assert row_counts == {1 if profile in ISSUERS else 0}


def test_other_schools_staff_cannot_read_or_change_a_request(other_school, exit_request):
    stranger = other_school.add_user("student_affairs_deputy")
    path = f"/exit-permits/{exit_request['id']}"

    responses = [
        stranger.get(path),
        stranger.post(f"{path}/approve"),
        stranger.post(f"{path}/revoke"),
    ]

    assert {response.status_code for response in responses} == {404}
    assert stranger.run_sql("SELECT id FROM exit_permit") == []


def test_requester_never_reads_the_token(school, approver, exit_request):
    approver.post(f"/exit-permits/{exit_request['id']}/approve")

    permit = school.teacher.get(f"/exit-permits/{exit_request['id']}").json()

    assert (permit["state"], permit["token"]) == ("issued", None)
    assert school.teacher.run_sql("SELECT token FROM exit_token") == []


def test_teacher_cannot_request_for_another_class(school):
    assert send_permit(school.teacher, school.other_student).status_code == 403


@pytest.mark.parametrize(("day_offset", "status_code"), [(0, 201), (-7, 403)])
def test_cover_teacher_requests_only_on_the_covers_day(school, student, day_offset, status_code):
    cover_teacher = school.add_user("teacher")
    school.add_cover(cover_teacher, TODAY + timedelta(days=day_offset))

    assert send_permit(cover_teacher, student).status_code == status_code


@pytest.mark.parametrize("profile", PROFILES)
def test_only_a_student_affairs_leader_approves(school, exit_request, profile):
    response = school.add_user(profile).post(f"/exit-permits/{exit_request['id']}/approve")

    assert response.status_code == (204 if profile == "student_affairs_deputy" else 403)


@pytest.mark.parametrize("profile", PROFILES)
def test_only_issuers_revoke(school, permit, profile):
    response = school.add_user(profile).post(f"/exit-permits/{permit['id']}/revoke")

    assert response.status_code == (204 if profile in ISSUERS else 403)


def test_state_cannot_be_updated_in_sql(approver, exit_request):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        approver.run_sql("UPDATE exit_permit SET state = 'issued'")


@pytest.mark.parametrize("profile", PROFILES)
def test_only_deputies_and_gate_staff_use_the_gate(school, permit, profile):
    user = school.add_user(profile)

    responses = [
        user.get("/gate/permits"),
        user.get(f"/exit/{permit['token']}"),
        use_permit(user, permit),
    ]

    assert {response.status_code for response in responses} == {200 if profile in SCANNERS else 403}


@pytest.mark.parametrize("profile", list_other_profiles(*SCANNERS))
def test_others_cannot_use_a_permit_in_sql(school, permit, profile):
    with pytest.raises(psycopg.DatabaseError, match="forbidden"):
        school.add_user(profile).run_sql(
            "SELECT app.use_exit_permit(%s, %s)", permit["id"], uuid4()
        )


def test_gate_functions_return_no_reason_or_token(gate, permit):
    row = gate.run_sql("SELECT app.get_gate_permit(%s), app.list_gate_permits()", permit["id"])

    assert permit["collector"] in str(row)
    assert permit["reason"] not in str(row)
    assert permit["token"] not in str(row)


def test_gate_reads_the_photo_on_the_permits_day(gate, photo_path, permit):
    assert gate.get(photo_path).status_code == 200


def test_gate_reads_no_photo_on_a_later_day(gate, photo_path, permit, clock):
    clock.now += timedelta(days=1)

    assert gate.get(photo_path).status_code == 404


def test_gate_reads_no_photo_for_a_pending_request(gate, photo_path, exit_request):
    assert gate.get(photo_path).status_code == 404


def test_permit_shows_the_photo_to_nobody_else(school, other_school, photo_path, permit):
    users = [school.add_user("teacher"), other_school.add_user("gate")]

    assert [user.get(photo_path).status_code for user in users] == [404, 404]
