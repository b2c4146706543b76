import psycopg
import pytest

from tests.support.accounts import add_password, add_second_factor, reset_password, update_staff
from tests.support.factory import generate_email
from tests.support.school import list_other_profiles


@pytest.fixture
def auditor(school):
    return school.add_user("principal", "عبدالرحمن السبيعي")


def list_events(user, **parameters):
    return user.get("/audit-events", params=parameters).json()["items"]


def list_actions(user, **parameters):
    return [event["action"] for event in list_events(user, **parameters)]


def test_role_change_names_actor_target_and_roles(school, auditor):
    update_staff(auditor, add_password(school.teacher), role="deputy")

    [event] = list_events(auditor)

    assert (event["actor_name"], event["target_name"]) == ("عبدالرحمن السبيعي", "خالد العتيبي")
    assert (event["details"]["old_value"], event["details"]["new_value"]) == ("teacher", "deputy")


@pytest.mark.parametrize(
    ("change", "expected_action"),
    [
        ({"assignments": [{"kind": "gate"}]}, "assignment_granted"),
        ({"exempt_reason": "رائد النشاط"}, "exemption_granted"),
        ({"email": generate_email()}, "email_changed"),
    ],
)
def test_change_is_recorded(school, auditor, change, expected_action):
    update_staff(auditor, school.teacher, **change)

    assert expected_action in list_actions(auditor)


def test_resets_and_disabling_are_listed_newest_first(school, auditor):
    deputy = add_second_factor(school.add_user("staff_affairs_deputy"))

    reset_password(auditor, deputy)
    auditor.post(f"/staff/{deputy.id}/reset-mfa")
    auditor.post(f"/staff/{deputy.id}/disable")

    assert list_actions(auditor) == ["account_disabled", "mfa_reset", "password_reset"]


def test_sql_write_is_recorded(school, auditor):
    school.add_user("gate")

    auditor.run_sql("DELETE FROM assignment WHERE kind = 'gate'")

    assert list_actions(auditor) == ["assignment_revoked"]


def test_timetabled_assignment_is_not_recorded(school, auditor):
    auditor.run_sql(
        """INSERT INTO lesson (school_id, class_id, teacher_id, weekday, period_index, subject,
            starts_on) VALUES (%s, %s, %s, 2, 1, 'علوم', '2027-02-01')""",
        school.id,
        school.other_class.id,
        school.teacher.id,
    )

    assert list_actions(auditor) == []


def test_category_selects_attendance_corrections(school, auditor):
    reset_password(auditor, school.add_user("teacher"))
    school.mark_student(school.teacher, school.students[0], attendance="absent")
    school.mark_student(auditor, school.students[0], attendance="late")

    events = list_events(auditor, category="attendance")

    assert [event["target_name"] for event in events] == ["أحمد علي"]


@pytest.mark.parametrize("profile", list_other_profiles("principal"))
def test_only_principal_reads_events(school, profile):
    assert school.add_user(profile).get("/audit-events").status_code == 403


def test_other_school_events_are_hidden(school, other_school, auditor):
    reset_password(auditor, school.teacher)

    assert list_events(other_school.add_user("principal")) == []


def test_principal_cannot_erase_events(auditor):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        auditor.run_sql("DELETE FROM audit_event")
