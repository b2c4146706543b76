from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.counselling import add_case, add_note, send_case, send_incident, send_note
from tests.support.factory import TODAY

TOMORROW = TODAY + timedelta(days=1)


def close_case(user, case_path):
    user.post(f"{case_path}/close", {"outcome": "تحسن مستواه"}).raise_for_status()


def list_note_values(user, case_path, name):
    return [note[name] for note in user.get(case_path).json()["notes"]]


def test_student_has_one_open_case(counsellor, student, case_path):
    assert send_case(counsellor, student).json()["code"] == "case_already_open"


def test_retried_opening_adds_nothing(counsellor, student):
    case_id = uuid4()
    add_case(counsellor, student, id=case_id)

    assert len(send_case(counsellor, student, id=case_id).json()["notes"]) == 1


def test_opening_from_a_referral_handles_it(school, counsellor, student):
    incident_id = send_incident(school.teacher, student, is_referred=True).json()["id"]

    add_case(counsellor, student, incident_id=incident_id)

    assert school.teacher.get(f"/incidents/{incident_id}").json()["status"] == "handled"


def test_referral_of_another_student_is_refused(school, counsellor, case_path):
    incident_id = send_incident(school.teacher, school.students[1]).json()["id"]

    assert send_note(counsellor, case_path, incident_id=incident_id).status_code == 422


def test_note_outlasts_its_deleted_incident(counsellor, student, case_path):
    incident_id = send_incident(counsellor, student).json()["id"]
    add_note(counsellor, case_path, incident_id=incident_id)

    counsellor.delete(f"/incidents/{incident_id}")

    assert list_note_values(counsellor, case_path, "incident_id") == [None, None]


def test_note_sets_the_next_follow_up(counsellor, case_path):
    add_note(counsellor, case_path, follow_up_on=TOMORROW)

    assert counsellor.get(case_path).json()["follow_up_on"] == "2027-01-12"


def test_retried_note_keeps_the_later_edits(counsellor, case_path):
    note_id = uuid4()
    send_note(counsellor, case_path, id=note_id)

    send_note(counsellor, case_path, id=note_id, is_confidential=True)

    assert list_note_values(counsellor, case_path, "is_confidential") == [True, False]


def test_future_note_is_refused(counsellor, case_path):
    assert send_note(counsellor, case_path, date=TOMORROW).json()["code"] == "note_in_future"


def test_blank_note_is_refused(counsellor, case_path):
    assert send_note(counsellor, case_path, text="  ").status_code == 422


def test_closed_case_takes_no_note(counsellor, case_path):
    close_case(counsellor, case_path)

    assert send_note(counsellor, case_path).json()["code"] == "case_closed"


def test_timeline_is_newest_first(counsellor, case_path, clock):
    close_case(counsellor, case_path)
    counsellor.post(f"{case_path}/reopen")
    clock.now += timedelta(minutes=1)
    add_note(counsellor, case_path)

    expected = ["follow_up", "reopening", "closing", "opening"]
    assert list_note_values(counsellor, case_path, "kind") == expected


def test_reopening_is_refused_while_another_case_is_open(counsellor, student, case_path):
    close_case(counsellor, case_path)
    add_case(counsellor, student)

    assert counsellor.post(f"{case_path}/reopen").json()["code"] == "case_already_open"


@pytest.mark.parametrize(
    ("status", "expected"),
    [("open", ["today", "tomorrow"]), ("due", ["today"]), ("closed", ["closed"])],
)
def test_cases_are_filtered_by_status(school, counsellor, status, expected):
    first, second, third = school.students
    add_case(counsellor, first, topic="tomorrow", follow_up_on=TOMORROW)
    add_case(counsellor, second, topic="today", follow_up_on=TODAY)
    close_case(counsellor, add_case(counsellor, third, topic="closed", follow_up_on=TODAY))

    cases = counsellor.get(f"/counselling-cases?status={status}").json()["items"]

    assert [case["topic"] for case in cases] == expected


def test_author_edits_a_note(counsellor, case_path):
    counsellor.put(add_note(counsellor, case_path), {"date": TODAY, "text": "اتصال بولي الأمر"})

    assert list_note_values(counsellor, case_path, "text")[0] == "اتصال بولي الأمر"


def test_author_deletes_a_note(counsellor, case_path):
    counsellor.delete(add_note(counsellor, case_path))

    assert list_note_values(counsellor, case_path, "kind") == ["opening"]
