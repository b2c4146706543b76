from datetime import date, timedelta
from uuid import uuid4

import psycopg
import pytest

from tests.support.counselling import INCIDENT_FIELDS, add_case, add_incident, send_incident
from tests.support.notifications import deliver_pushes, register_device
from tests.support.outbox import list_notifications
from tests.support.school import list_other_profiles

AFFAIRS_PROFILES = ("counsellor", "student_affairs", "student_affairs_deputy")


def list_incidents(user, query=""):
    return user.get(f"/incidents?{query}").json()["items"]


def test_time_is_read_in_the_school_timezone(school, student):
    assert send_incident(school.teacher, student).json()["at"] == "2027-01-11T05:35:00Z"


def test_future_incident_is_refused(school, student):
    response = send_incident(school.teacher, student, time="09:00")

    assert response.json()["code"] == "incident_in_future"


def test_teacher_cannot_report_another_class(school):
    assert send_incident(school.teacher, school.other_student).status_code == 403


def test_cover_teacher_reports_for_the_covered_class(school, student):
    cover_teacher = school.add_user("teacher")
    school.add_cover(cover_teacher)

    assert send_incident(cover_teacher, student).status_code == 201


@pytest.fixture
def former_cover_teacher(school, student, clock):
    cover_teacher = school.add_user("teacher")
    school.add_cover(cover_teacher)
    add_incident(cover_teacher, student)
    clock.now += timedelta(days=8)
    return cover_teacher


def test_cover_teacher_cannot_report_after_seven_days(former_cover_teacher, student):
    assert send_incident(former_cover_teacher, student).status_code == 403


def test_report_stays_readable_after_the_cover_ends(former_cover_teacher):
    student = list_incidents(former_cover_teacher)[0]["student"]

    assert (student["full_name"], student["school_class"]["grade"]) == ("أحمد علي", 7)


@pytest.mark.parametrize("profile", AFFAIRS_PROFILES)
def test_student_affairs_reads_every_incident(school, student, profile):
    add_incident(school.teacher, student)

    assert len(list_incidents(school.add_user(profile))) == 1


@pytest.mark.parametrize("profile", list_other_profiles(*AFFAIRS_PROFILES))
def test_others_read_no_incident_of_a_colleague(school, student, profile):
    path = add_incident(school.teacher, student)
    user = school.add_user(profile)
    school.add_lesson(user, period_index=1)

    assert user.get(path).status_code == 404
    assert user.run_sql("SELECT id FROM incident") == []
    assert user.run_sql("SELECT app.get_reported_student(%s)", path.split("/")[-1]) == [(None,)]


def test_counsellor_of_another_school_reads_no_incident(school, student, other_school):
    add_incident(school.teacher, student)

    assert other_school.add_user("counsellor").run_sql("SELECT id FROM incident") == []


def test_reporter_learns_nothing_of_the_open_case(school, student, counsellor):
    add_case(counsellor, student)

    assert send_incident(school.teacher, student).json()["open_case_id"] is None


def test_repeat_count_is_per_student_category_and_year(school, student, counsellor):
    add_incident(counsellor, student, category="إزعاج", date=date(2026, 5, 3))
    add_incident(counsellor, student, category="إزعاج", time="07:10")
    add_incident(counsellor, student, category="bullying", time="07:20")
    add_incident(counsellor, school.students[1], category="إزعاج", time="07:30")

    assert send_incident(counsellor, student, category="ازعاج").json()["repeat_count"] == 2


def test_repeat_count_of_a_teacher_covers_own_reports(school, student, counsellor):
    add_incident(counsellor, student, time="07:10")

    assert send_incident(school.teacher, student).json()["repeat_count"] == 1


def test_referrals_are_listed_by_severity(school, student, counsellor):
    add_incident(school.teacher, student, severity=5, time="07:10", is_referred=True)
    add_incident(school.teacher, student, severity=2, time="08:10", is_referred=True)
    add_incident(school.teacher, student, severity=4)

    assert [item["severity"] for item in list_incidents(counsellor, "status=referred")] == [5, 2]


def test_retried_referral_notifies_once(school, student, counsellor):
    incident_id = uuid4()

    for _ in range(2):
        add_incident(school.teacher, student, id=incident_id, is_referred=True)

    assert len(list_notifications(counsellor)) == 1


def test_referral_push_holds_no_student_data(school, student, counsellor):
    register_device(counsellor)

    school.teacher.post(f"{add_incident(school.teacher, student)}/refer")

    (push,) = deliver_pushes(counsellor)
    assert (push.title, push.body) == ("إحالة جديدة", "افتح دوام للاطلاع عليها.")
    assert str(student.id) not in str(push)


def test_referral_reaches_student_affairs_without_a_counsellor(school, student):
    deputy = school.add_user("student_affairs_deputy")

    add_incident(school.teacher, student, is_referred=True)

    assert len(list_notifications(deputy)) == 1


def test_reporter_corrects_an_unhandled_incident(school, student):
    path = add_incident(school.teacher, student)

    school.teacher.put(path, INCIDENT_FIELDS | {"severity": 2})

    assert school.teacher.get(path).json()["severity"] == 2


def test_reporter_deletes_an_unhandled_incident(school, student):
    school.teacher.delete(add_incident(school.teacher, student))

    assert list_incidents(school.teacher) == []


def test_reporter_cannot_handle_an_incident(school, student):
    path = add_incident(school.teacher, student)

    assert school.teacher.post(f"{path}/handle", {"outcome": "تم"}).status_code == 403
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        school.teacher.run_sql("UPDATE incident SET handled_at = now(), handled_by = recorded_by")


@pytest.fixture
def handled_path(school, student, counsellor):
    path = add_incident(school.teacher, student, is_referred=True)
    counsellor.post(f"{path}/handle", {"outcome": "تعهد خطي"}).raise_for_status()
    return path


def test_reporter_reads_the_outcome(school, handled_path):
    incident = school.teacher.get(handled_path).json()

    assert (incident["status"], incident["outcome"]) == ("handled", "تعهد خطي")


def test_reporter_cannot_change_a_handled_incident(school, handled_path):
    assert school.teacher.put(handled_path, INCIDENT_FIELDS).json()["code"] == "incident_handled"
    assert school.teacher.run_sql("DELETE FROM incident RETURNING id") == []


def test_colleague_cannot_overwrite_an_outcome(school, handled_path):
    response = school.add_user("counsellor").post(f"{handled_path}/handle", {"outcome": "تنبيه"})

    assert response.json()["code"] == "incident_handled"
