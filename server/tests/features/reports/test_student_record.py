import pytest

from tests.support.attendance import LAST_MONDAY, mark_lesson
from tests.support.counselling import add_case, add_incident, add_note
from tests.support.exits import send_permit, use_permit
from tests.support.grades import add_assessment, save_score
from tests.support.reports import SHEET_READERS, get_record
from tests.support.school import PROFILES

AFFAIRS_READERS = ("student_affairs_deputy", "counsellor", "student_affairs")


def test_attendance_is_limited_to_the_range(school, student, principal):
    mark_lesson(school, student, LAST_MONDAY, attendance="absent")
    mark_lesson(school, student, attendance="late")

    record = get_record(principal, student, to=str(LAST_MONDAY)).json()

    assert [row["attendance"] for row in record["exceptions"]] == ["absent"]
    assert (record["totals"]["attendance_percent"], record["unexcused_day_count"]) == (0, 1)


def test_teacher_gets_only_own_lessons_and_subjects(school, student):
    mark_lesson(school, student, attendance="absent")
    save_score(school.teacher, add_assessment(school), student, 7.5)
    colleague = school.add_user("teacher")
    school.add_lesson(colleague, period_index=1, subject="علوم")

    record = get_record(colleague, student).json()

    assert (record["exceptions"], record["scores"], record["affairs"]) == ([], [], None)


def test_principal_gets_the_scores(school, student, principal):
    save_score(school.teacher, add_assessment(school), student, 7.5)

    [score] = get_record(principal, student).json()["scores"]

    assert (score["value"], score["max_score"]) == (7.5, 10)


def test_counsellor_gets_no_scores(student, counsellor):
    assert get_record(counsellor, student).json()["scores"] is None


def test_counsellor_gets_incidents_cases_and_exits(school, student, counsellor):
    add_incident(school.teacher, student)
    add_case(counsellor, student)
    use_permit(school.add_user("gate"), send_permit(counsellor, student).json()).raise_for_status()

    affairs = get_record(counsellor, student).json()["affairs"]

    assert affairs["incidents"][0]["category"] == "fighting"
    assert affairs["cases"][0]["topic"] == "تأخر دراسي"
    assert affairs["exits"][0]["reason"] == "موعد طبي"


def test_confidential_note_is_left_out_even_for_its_author(student, counsellor):
    add_note(counsellor, add_case(counsellor, student), text="private-note", is_confidential=True)

    assert "private-note" not in get_record(counsellor, student).raise_for_status().text


@pytest.mark.parametrize("profile", SHEET_READERS)
def test_affairs_are_for_student_affairs_only(school, student, profile):
    affairs = get_record(school.add_user(profile), student).json()["affairs"]

    assert (affairs is not None) == (profile in AFFAIRS_READERS)


@pytest.mark.parametrize("profile", PROFILES)
def test_record_follows_access_to_the_student(school, student, profile):
    expected = 200 if profile in SHEET_READERS else 404

    assert get_record(school.add_user(profile), student).status_code == expected


def test_other_school_gets_no_record(student, other_school):
    assert get_record(other_school.add_user("principal"), student).status_code == 404
