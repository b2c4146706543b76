from datetime import timedelta
from uuid import uuid4

import psycopg
import pytest

from tests.support.exits import list_passes, send_pass, use_permit
from tests.support.factory import at_time
from tests.support.school import PROFILES

WRITERS = ["student_affairs", "student_affairs_deputy"]
READERS = [*WRITERS, "principal", "deputy", "staff_affairs_deputy", "counsellor"]


@pytest.fixture
def pass_id(school, student):
    pass_id = uuid4()
    send_pass(school, school.teacher, student, id=pass_id).raise_for_status()
    return pass_id


def list_out_of_class(user):
    return [
        (item["full_name"], item["kind"]) for item in user.get("/dashboard").json()["out_of_class"]
    ]


def test_retry_starts_no_second_pass(school, student, pass_id):
    send_pass(school, school.teacher, student, id=pass_id).raise_for_status()

    assert [item["id"] for item in list_passes(school, school.teacher)] == [str(pass_id)]


def test_second_open_pass_is_refused(school, student, pass_id):
    assert send_pass(school, school.teacher, student).json()["code"] == "pass_already_open"


def test_ended_pass_is_no_longer_listed(school, principal, pass_id):
    school.teacher.post(f"/classroom-passes/{pass_id}/end")

    assert (list_passes(school, school.teacher), list_out_of_class(principal)) == ([], [])


def test_forgotten_pass_lapses_at_the_bell(school, principal, pass_id, clock):
    clock.now = at_time(9, 15)

    assert (list_passes(school, school.teacher), list_out_of_class(principal)) == ([], [])


@pytest.mark.parametrize("now", [at_time(8, 29), at_time(9, 15)])
def test_pass_starts_only_during_its_lesson(school, student, clock, now):
    clock.now = now

    assert send_pass(school, school.teacher, student).json()["code"] == "pass_outside_lesson"


def test_student_of_another_class_gets_no_pass(school):
    response = send_pass(school, school.teacher, school.other_student)

    assert response.json()["code"] == "student_not_enrolled"


def test_student_who_left_gets_no_pass(school, gate, student, permit):
    use_permit(gate, permit)

    assert send_pass(school, school.teacher, student).json()["code"] == "student_left_school"


def test_exit_ends_the_students_pass(school, gate, permit, pass_id):
    use_permit(gate, permit)

    assert list_passes(school, school.teacher) == []


def test_cover_teacher_starts_a_pass(school, student):
    cover_teacher = school.add_user("teacher")
    school.add_cover(cover_teacher)

    assert send_pass(school, cover_teacher, student).status_code == 204


@pytest.mark.parametrize("profile", PROFILES)
def test_only_student_affairs_writes_passes_of_other_lessons(school, pass_id, profile):
    user = school.add_user(profile)

    responses = [
        send_pass(school, user, school.students[1]),
        user.post(f"/classroom-passes/{pass_id}/end"),
    ]

    assert {response.status_code for response in responses} == {204 if profile in WRITERS else 403}


@pytest.mark.parametrize("profile", PROFILES)
def test_passes_are_read_as_sheets_are(school, pass_id, profile):
    user = school.add_user(profile)

    row_counts = {
        len(list_passes(school, user)),
        len(user.run_sql("SELECT id FROM classroom_pass")),
    }

    assert row_counts == {1 if profile in READERS else 0}


def test_other_school_cannot_end_a_pass(other_school, pass_id):
    stranger = other_school.add_user("student_affairs_deputy")

    assert stranger.post(f"/classroom-passes/{pass_id}/end").status_code == 404


def test_pass_cannot_be_extended_in_sql(school, pass_id):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        school.teacher.run_sql("UPDATE classroom_pass SET expires_at = 'infinity'")


def test_dashboard_lists_each_student_once_in_three_groups(school, principal, gate, permit):
    departed, on_pass, absent = school.students
    school.mark_student(school.teacher, on_pass, attendance="late")
    school.mark_student(school.teacher, absent, attendance="absent")
    send_pass(school, school.teacher, on_pass)
    use_permit(gate, permit)

    assert list_out_of_class(principal) == [
        (departed.full_name, "left_school"),
        (on_pass.full_name, "on_pass"),
        (absent.full_name, "absent"),
    ]


def test_exit_leaves_the_dashboard_on_the_next_day(principal, gate, permit, clock):
    use_permit(gate, permit)
    clock.now += timedelta(days=1)

    assert list_out_of_class(principal) == []
