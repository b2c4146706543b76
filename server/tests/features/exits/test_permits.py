from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.attendance import change_enrolment
from tests.support.exits import send_permit, use_permit
from tests.support.factory import TODAY, at_time
from tests.support.outbox import list_notifications


def read_permit(user, permit):
    return user.get(f"/exit-permits/{permit['id']}").json()


def change_permit(user, permit, action):
    return user.post(f"/exit-permits/{permit['id']}/{action}")


def list_kinds(user):
    return [notification.kind for notification in list_notifications(user)]


def test_token_has_128_bits(permit):
    assert len(bytes.fromhex(permit["token"])) == 16


def test_retry_returns_the_same_permit(counsellor, student, permit):
    assert send_permit(counsellor, student, id=permit["id"]).json() == permit


@pytest.mark.parametrize(("from_time", "until_time"), [("10:00", "09:00"), ("07:00", "08:40")])
def test_reversed_or_past_window_is_refused(counsellor, student, from_time, until_time):
    response = send_permit(counsellor, student, from_time=from_time, until_time=until_time)

    assert response.json()["code"] == "permit_window_invalid"


def test_overlapping_permit_is_refused(counsellor, student, permit):
    assert send_permit(counsellor, student).json()["code"] == "permit_overlap"


def test_withdrawn_student_gets_no_permit(counsellor, approver, student):
    change_enrolment(approver, student, None)

    assert send_permit(counsellor, student).json()["code"] == "student_not_enrolled"


def test_permit_expires_at_the_end_of_its_window(counsellor, permit, clock):
    clock.now = at_time(10)

    assert read_permit(counsellor, permit) == permit | {"state": "expired", "token": None}


def test_issuing_notifies_the_teacher_who_must_release_the_student(school, permit):
    assert list_kinds(school.teacher) == ["exit_permitted"]


def test_revoking_notifies_the_teacher(school, counsellor, permit):
    change_permit(counsellor, permit, "revoke")

    assert "exit_revoked" in list_kinds(school.teacher)


def test_used_permit_cannot_be_revoked(counsellor, gate, permit):
    use_permit(gate, permit)

    assert change_permit(counsellor, permit, "revoke").json()["code"] == "permit_changed"


def test_request_notifies_approvers_only(school, approver, counsellor, student):
    send_permit(school.teacher, student)

    assert (list_kinds(approver), list_kinds(counsellor)) == (["exit_requested"], [])


def test_approved_request_opens_the_gate(approver, gate, exit_request):
    change_permit(approver, exit_request, "approve")

    assert use_permit(gate, read_permit(approver, exit_request)).status_code == 200


def test_pending_request_does_not_open_the_gate(gate, exit_request):
    response = gate.post(f"/gate/permits/{exit_request['id']}/use", {"idempotency_key": uuid4()})

    assert response.json()["code"] == "permit_not_recognised"


@pytest.mark.parametrize(
    ("action", "kind"), [("approve", "exit_approved"), ("decline", "exit_declined")]
)
def test_repeated_decision_notifies_the_requester_once(
    school, approver, exit_request, action, kind
):
    for _ in range(2):
        change_permit(approver, exit_request, action).raise_for_status()

    assert list_kinds(school.teacher) == [kind]


def test_declined_request_cannot_be_approved(approver, exit_request):
    change_permit(approver, exit_request, "decline")

    assert change_permit(approver, exit_request, "approve").json()["code"] == "permit_changed"


def test_expired_request_cannot_be_approved(approver, exit_request, clock):
    clock.now = at_time(10)

    assert change_permit(approver, exit_request, "approve").json()["code"] == "permit_changed"


def test_teacher_withdraws_a_pending_request(school, exit_request):
    change_permit(school.teacher, exit_request, "revoke")

    assert read_permit(school.teacher, exit_request)["state"] == "revoked"


def test_teacher_cannot_revoke_an_approved_request(school, approver, exit_request):
    change_permit(approver, exit_request, "approve")

    assert change_permit(school.teacher, exit_request, "revoke").status_code == 403


def test_list_starts_with_requests(school, counsellor, permit):
    send_permit(school.teacher, school.students[1], from_time="09:00")

    states = [item["state"] for item in counsellor.get("/exit-permits").json()["items"]]

    assert states == ["requested", "issued"]


def test_permit_moves_to_the_past_list_at_the_schools_midnight(counsellor, permit, clock):
    clock.now = at_time(0, day=TODAY + timedelta(days=1))

    pages = [counsellor.get(f"/exit-permits?is_past={flag}").json() for flag in ("false", "true")]

    assert [len(page["items"]) for page in pages] == [0, 1]


def test_student_list_holds_only_that_students_permits(school, counsellor, student, permit):
    send_permit(counsellor, school.other_student)

    page = counsellor.get(f"/students/{student.id}/exit-permits").json()

    assert [item["id"] for item in page["items"]] == [permit["id"]]
