from datetime import timedelta

import pytest
from sqlalchemy import text

from tests.support.attendance import LAST_MONDAY, change_enrolment, mark_lesson, send_excuse
from tests.support.counselling import add_case, add_incident
from tests.support.factory import TODAY


def add_absent_days(school, student, day_count):
    for index in range(day_count):
        mark_lesson(school, student, LAST_MONDAY - timedelta(weeks=index), attendance="absent")


def list_alerts(user):
    alerts = user.get("/absence-alerts").json()["items"]
    return [(alert["day_count"], alert["threshold"]) for alert in alerts]


def record_follow_up(user, student, threshold):
    body = {"student_id": student.id, "threshold": threshold}
    user.post("/absence-follow-ups", body).raise_for_status()


@pytest.mark.parametrize(
    ("day_count", "expected"),
    [(2, []), (3, [(3, 3)]), (4, [(4, 3)]), (5, [(5, 5)]), (10, [(10, 10)])],
)
def test_alert_names_the_highest_threshold(school, student, counsellor, day_count, expected):
    add_absent_days(school, student, day_count)

    assert list_alerts(counsellor) == expected


def test_excuse_ends_an_alert(school, student, counsellor, principal):
    add_absent_days(school, student, 3)
    list_alerts(counsellor)

    send_excuse(principal, student, LAST_MONDAY)

    assert list_alerts(counsellor) == []


def test_recording_another_lesson_ends_an_alert(school, student, counsellor):
    school.add_lesson(school.teacher, period_index=1)
    add_absent_days(school, student, 3)
    list_alerts(counsellor)

    mark_lesson(school, school.students[1], LAST_MONDAY, 1, participation=1)

    assert list_alerts(counsellor) == []


def test_change_committed_after_a_refresh_is_not_lost(school, student, counsellor, factory):
    add_absent_days(school, student, 3)
    excuse = text("UPDATE sheet_entry SET attendance = 'excused' WHERE student_id = :id")
    factory.session.connection().execute(excuse, {"id": student.id})
    list_alerts(counsellor)

    factory.session.commit()

    assert list_alerts(counsellor) == []


def test_teacher_reads_no_stored_unexcused_day(school, student, counsellor):
    add_absent_days(school, student, 3)
    list_alerts(counsellor)

    assert school.teacher.run_sql("SELECT date FROM unexcused_day") == []


def test_withdrawal_ends_an_alert(school, student, counsellor, principal):
    add_absent_days(school, student, 3)

    change_enrolment(principal, student, None)

    assert list_alerts(counsellor) == []


def test_follow_up_ends_an_alert(school, student, counsellor):
    add_absent_days(school, student, 4)

    record_follow_up(counsellor, student, 3)

    assert list_alerts(counsellor) == []


def test_next_threshold_raises_a_new_alert(school, student, counsellor):
    add_absent_days(school, student, 4)
    record_follow_up(counsellor, student, 3)

    mark_lesson(school, student, attendance="absent")

    assert list_alerts(counsellor) == [(5, 5)]


def test_opening_a_case_from_an_alert_ends_it(school, student, counsellor):
    add_absent_days(school, student, 3)

    add_case(counsellor, student, absence_threshold=3)

    assert list_alerts(counsellor) == []


def test_overview_counts_beyond_its_previews(school, student, counsellor):
    for _ in range(4):
        add_incident(school.teacher, student, is_referred=True)

    overview = counsellor.get("/counselling-overview").json()

    assert (len(overview["referrals"]), overview["referral_count"]) == (3, 4)


def test_overview_holds_no_text_of_a_case(student, counsellor):
    add_case(counsellor, student, follow_up_on=TODAY)

    (case,) = counsellor.get("/counselling-overview").json()["due_cases"]

    assert set(case) == {"id", "student", "follow_up_on"}
