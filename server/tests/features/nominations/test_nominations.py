from uuid import uuid4

import psycopg
import pytest

from tests.support.outbox import list_notifications
from tests.support.school import list_other_profiles

REVIEWERS = ("principal", "counsellor")
TEXTS = {"reason": "يحل المسائل بطرق مبتكرة", "evidence": "المركز الأول في المسابقة"}


def post_nomination(user, student, **fields):
    body = {"id": uuid4(), "student_id": student.id, **TEXTS}
    return user.post("/gifted-nominations", body | fields)


def list_nominations(user):
    return user.get("/gifted-nominations").json()["items"]


def list_notification_kinds(user):
    return [notification.kind for notification in list_notifications(user)]


@pytest.fixture
def path(school):
    """The path of a pending nomination by `school.teacher`."""
    return f"/gifted-nominations/{post_nomination(school.teacher, school.students[0]).json()['id']}"


def test_retried_submission_notifies_reviewers_once(school, principal):
    nomination_id = uuid4()

    for _ in range(2):
        post_nomination(school.teacher, school.students[0], id=nomination_id).raise_for_status()

    assert list_notification_kinds(principal) == ["nomination_submitted"]


@pytest.mark.parametrize("field", ["reason", "evidence"])
def test_reason_and_evidence_are_required(school, field):
    assert post_nomination(school.teacher, school.students[0], **{field: " "}).status_code == 422


def test_student_of_another_class_cannot_be_nominated(school):
    assert post_nomination(school.teacher, school.other_student).status_code == 403


def test_cover_teacher_cannot_nominate(school):
    cover_teacher = school.add_user("teacher")
    school.add_cover(cover_teacher)

    assert post_nomination(cover_teacher, school.students[0]).status_code == 403


@pytest.mark.usefixtures("path")
def test_second_pending_nomination_is_refused(school):
    response = post_nomination(school.teacher, school.students[0])

    assert response.json()["code"] == "nomination_pending"


@pytest.mark.parametrize("profile", REVIEWERS)
@pytest.mark.parametrize("state", ["accepted", "declined"])
def test_teacher_is_told_the_decision(school, path, profile, state):
    school.add_user(profile).post(f"{path}/review", {"state": state, "note": "شكرًا"})

    nomination = school.teacher.get(path).json()
    assert (nomination["state"], nomination["review_note"]) == (state, "شكرًا")
    assert list_notification_kinds(school.teacher) == [f"nomination_{state}"]


def test_retried_review_notifies_the_teacher_once(school, principal, path):
    for _ in range(2):
        principal.post(f"{path}/review", {"state": "accepted"}).raise_for_status()

    assert list_notification_kinds(school.teacher) == ["nomination_accepted"]


def test_decision_is_final(principal, path):
    principal.post(f"{path}/review", {"state": "accepted"})

    response = principal.post(f"{path}/review", {"state": "declined"})

    assert response.json()["code"] == "nomination_reviewed"


@pytest.mark.parametrize("profile", list_other_profiles(*REVIEWERS))
def test_other_staff_neither_read_nor_review(school, path, profile):
    user = school.add_user(profile)

    assert user.run_sql("SELECT id FROM gifted_nomination") == []
    assert user.post(f"{path}/review", {"state": "accepted"}).status_code == 403


def test_principal_of_another_school_cannot_review(school, other_school, path):
    other_school.add_user("principal").post(f"{path}/review", {"state": "accepted"})

    assert school.teacher.get(path).json()["state"] == "submitted"


def test_teacher_cannot_accept_own_nomination(school, path):
    assert school.teacher.post(f"{path}/review", {"state": "accepted"}).status_code == 403
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        school.teacher.run_sql("UPDATE gifted_nomination SET state = 'accepted'")


def test_teacher_edits_a_pending_nomination(school, path):
    school.teacher.put(path, TEXTS | {"reason": "سرعة التعلم"})

    assert school.teacher.get(path).json()["reason"] == "سرعة التعلم"


def test_teacher_withdraws_a_pending_nomination(school, path):
    school.teacher.delete(path)

    assert list_nominations(school.teacher) == []


def test_reviewed_nomination_cannot_be_withdrawn(school, principal, path):
    principal.post(f"{path}/review", {"state": "declined"})

    assert school.teacher.delete(path).json()["code"] == "nomination_reviewed"
    assert school.teacher.run_sql("DELETE FROM gifted_nomination RETURNING id") == []


def test_queue_lists_pending_nominations_first(school, principal, path):
    principal.post(f"{path}/review", {"state": "accepted"})
    post_nomination(school.teacher, school.students[1])

    assert [item["state"] for item in list_nominations(principal)] == ["submitted", "accepted"]


def test_teacher_keeps_the_name_of_a_nominee_who_left(factory, school, path):
    sql = "UPDATE enrolment SET ends_on = '2027-01-07' WHERE student_id = :id"
    factory.run_sql(sql, id=school.students[0].id)

    assert school.teacher.get(path).json()["student"]["full_name"] == "أحمد علي"
