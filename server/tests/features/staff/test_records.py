from datetime import timedelta
from uuid import uuid4

from dawam.features.staff.schemas import StaffCreate
from dawam.features.staff.service import create_staff_members
from tests.support.accounts import (
    add_password,
    add_second_factor,
    get_email,
    reset_password,
    sign_in,
    update_staff,
)
from tests.support.factory import TODAY, generate_email
from tests.support.outbox import add_smtp_relay, call_service, deliver_mail, list_notifications

NEW_TEACHER = {"full_name": "فهد المطيري", "role": "teacher"}


def get_account(leader, staff_id):
    return leader.get(f"/staff/{staff_id}").json()


def test_teacher_without_email_has_no_login(principal):
    saved = principal.post("/staff", NEW_TEACHER).json()

    assert saved["issued_code"] is None
    assert get_account(principal, saved["id"])["status"] == "no_login"


def test_adding_first_email_issues_invitation(principal):
    staff_id = principal.post("/staff", NEW_TEACHER).json()["id"]

    response = principal.put(f"/staff/{staff_id}", NEW_TEACHER | {"email": generate_email()})

    assert len(response.json()["issued_code"]["code"]) == 14


def test_renaming_keeps_unused_invitation(principal):
    body = NEW_TEACHER | {"email": generate_email()}
    staff_id = principal.post("/staff", body).json()["id"]

    response = principal.put(f"/staff/{staff_id}", body | {"full_name": "فهد سعد المطيري"})

    assert response.json()["issued_code"] is None


def test_retried_create_adds_one_member(principal):
    body = NEW_TEACHER | {"id": uuid4(), "email": generate_email()}
    principal.post("/staff", body)

    response = principal.post("/staff", body)

    assert response.json()["issued_code"] is not None
    assert len(principal.get("/staff").json()["items"]) == 3


def test_email_in_use_is_refused_whatever_its_case(school, principal):
    response = principal.post("/staff", NEW_TEACHER | {"email": get_email(school.teacher).upper()})

    assert response.json()["code"] == "email_in_use"


def test_bulk_create_invites_members_with_email(principal):
    members = [StaffCreate(**NEW_TEACHER), StaffCreate(**NEW_TEACHER, email=generate_email())]

    issued_codes = call_service(principal, create_staff_members, members)

    assert [issued.staff_id for issued in issued_codes] == [members[1].id]


def test_update_replaces_assignments_except_timetabled(school, principal):
    update_staff(principal, school.teacher, assignments=[{"kind": "gate"}])

    update_staff(principal, school.teacher, assignments=[{"kind": "plan"}])

    assert get_account(principal, school.teacher.id)["assignment_kinds"] == ["plan", "teach"]


def test_teach_assignment_opens_class(school, principal):
    teach = {"kind": "teach", "scope_class_id": school.other_class.id, "subject": "علوم"}

    update_staff(principal, school.teacher, assignments=[teach])

    assert len(school.teacher.run_sql("SELECT id FROM student")) == 4


def test_teach_assignment_refuses_other_school_class(school, other_school, principal):
    teach = {"kind": "teach", "scope_class_id": other_school.school_class.id, "subject": "علوم"}

    assert update_staff(principal, school.teacher, assignments=[teach]).status_code == 422


def test_reason_exempts_from_cover(school, principal):
    update_staff(principal, school.teacher, exempt_reason="رائد النشاط")

    assert get_account(principal, school.teacher.id)["cover_exempt"] is True


def test_promotion_to_leader_forces_enrolment(client, school, principal):
    update_staff(principal, add_password(school.teacher), role="deputy")

    assert sign_in(client, get_email(school.teacher)).json()["status"] == "mfa_enrolment_required"


def test_email_change_ends_sessions(school, principal):
    update_staff(principal, school.teacher, email=generate_email())

    assert school.teacher.get("/me").status_code == 401


def test_email_change_tells_old_address(factory, school, principal):
    add_smtp_relay(factory, school.id)
    old_email = get_email(school.teacher)

    update_staff(principal, school.teacher, email=generate_email())

    assert deliver_mail(factory, old_email)[0].subject == "تغيّر بريد حسابك في دوام"


def test_leader_email_cannot_be_removed(school, principal):
    response = update_staff(principal, school.add_user("deputy"), email=None)

    assert response.json()["code"] == "email_required"


def test_disabling_takes_effect_on_next_request(school, principal):
    principal.post(f"/staff/{school.teacher.id}/disable")

    assert school.teacher.get("/me").json()["code"] == "account_disabled"


def test_disabling_removes_push_tokens(factory, school, principal):
    factory.run_sql(
        """INSERT INTO device_token
        SELECT id, school_id, staff_id, id, 'ios' FROM auth_session WHERE staff_id = :id""",
        id=school.teacher.id,
    )

    principal.post(f"/staff/{school.teacher.id}/disable")

    assert factory.run_sql("SELECT FROM device_token WHERE school_id = :id", id=school.id) == []


def test_disabling_lists_lessons_and_covers(school, principal):
    colleague = school.add_user("teacher")
    school.add_lesson(colleague, school.other_class, period_index=5)
    school.add_cover(colleague, TODAY + timedelta(weeks=1))

    account = principal.post(f"/staff/{colleague.id}/disable").json()

    assert [lesson["period_index"] for lesson in account["lessons"]] == [5]
    assert [cover["date"] for cover in account["upcoming_covers"]] == ["2027-01-18"]


def test_enabling_restores_password_but_no_session(client, school, principal):
    principal.post(f"/staff/{add_password(school.teacher).id}/disable")

    principal.post(f"/staff/{school.teacher.id}/enable")

    assert school.teacher.get("/me").status_code == 401
    assert sign_in(client, get_email(school.teacher)).status_code == 200


def test_reset_revokes_password_and_sessions(client, school, principal):
    reset_password(principal, add_password(school.teacher))

    assert school.teacher.get("/me").status_code == 401
    assert sign_in(client, get_email(school.teacher)).json()["code"] == "invalid_credentials"


def test_reset_notifies_owner(school, principal):
    reset_password(principal, add_password(school.teacher))

    expected = [("password_reset", {"actor_name": "عبدالرحمن السبيعي"})]
    assert list_notifications(school.teacher) == expected


def test_disabled_account_gets_no_code(school, principal):
    principal.post(f"/staff/{school.teacher.id}/disable")

    assert reset_password(principal, school.teacher).json()["code"] == "no_active_login"


def test_mfa_reset_forces_enrolment(client, school, principal):
    deputy = add_second_factor(school.add_user("deputy"))

    principal.post(f"/staff/{deputy.id}/reset-mfa")

    assert sign_in(client, get_email(deputy)).json()["status"] == "mfa_enrolment_required"
