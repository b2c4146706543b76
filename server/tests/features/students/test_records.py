from uuid import uuid4

import psycopg
import pytest

from tests.support.attendance import LAST_MONDAY, NEXT_MONDAY, change_enrolment, mark_lesson
from tests.support.factory import TODAY, at_time
from tests.support.media import upload_file
from tests.support.school import list_other_profiles

MANAGERS = ["principal", "student_affairs_deputy", "student_affairs"]
GUARDIAN_READERS = ["counsellor", "student_affairs_deputy", "student_affairs"]


def send_student(school, user, **fields):
    body = {"id": uuid4(), "full_name": "زياد عمر", "student_no": "77"}
    return user.post("/students", body | {"class_id": school.school_class.id} | fields)


def list_roster(school, day):
    sheet = school.teacher.get(f"/sheets/{school.get_sheet_id(day)}/entries").json()
    return [entry["full_name"] for entry in sheet["entries"]]


@pytest.mark.parametrize("profile", MANAGERS)
def test_new_student_joins_the_roster_from_today(school, profile):
    send_student(school, school.add_user(profile))

    assert ["زياد عمر" in list_roster(school, day) for day in (LAST_MONDAY, TODAY)] == [False, True]


@pytest.mark.parametrize("profile", list_other_profiles(*MANAGERS))
def test_other_staff_cannot_change_students(school, profile):
    user = school.add_user(profile)

    assert send_student(school, user).status_code == 403
    assert change_enrolment(user, school.students[0], None).status_code in (403, 404)
    assert user.run_sql("UPDATE student SET full_name = 'x' RETURNING id") == []


def test_retry_creates_one_student(school, principal):
    student_id = uuid4()
    first_response = send_student(school, principal, id=student_id)

    assert send_student(school, principal, id=student_id).json() == first_response.json()


def test_duplicate_number_is_refused(school, principal):
    response = send_student(school, principal, student_no="1001")

    assert response.json()["code"] == "student_number_taken"


def test_renamed_student_is_found_by_the_new_name(school, principal):
    principal.put(f"/students/{school.students[0].id}", {"full_name": "إياد", "student_no": "9"})

    assert len(principal.get("/students?search=اياد").json()["items"]) == 1


def test_setting_the_same_photo_twice_succeeds(school, principal):
    path, key = f"/students/{school.students[0].id}/photo", upload_file(principal, "portrait")
    principal.put(path, {"photo_key": key})

    assert principal.put(path, {"photo_key": key}).json()["photo_key"] == key


def test_unknown_photo_key_is_refused(school, principal):
    response = principal.put(f"/students/{school.students[0].id}/photo", {"photo_key": uuid4()})

    assert response.json()["code"] == "media_unavailable"


def test_move_leaves_earlier_sheets_unchanged(school, principal):
    mark_lesson(school, school.students[0], LAST_MONDAY, attendance="absent")
    path = f"/sheets/{school.get_sheet_id(LAST_MONDAY)}/entries"
    expected = principal.get(path).json()

    change_enrolment(principal, school.students[0], school.other_class)

    assert principal.get(path).json() == expected
    assert list_roster(school, TODAY) == ["بدر فهد", "تركي سعد"]


def test_move_leaves_todays_finished_sheets_unchanged(school, principal, clock):
    mark_lesson(school, school.students[0], attendance="absent")
    clock.now = at_time(11)

    change_enrolment(principal, school.other_student, school.school_class)
    mark_lesson(school, school.students[0], attendance="late")

    assert list_roster(school, TODAY) == ["أحمد علي", "بدر فهد", "تركي سعد"]


def test_future_withdrawal_applies_from_its_date(school, principal):
    change_enrolment(principal, school.students[0], None, NEXT_MONDAY)

    assert [len(list_roster(school, day)) for day in (TODAY, NEXT_MONDAY)] == [3, 2]


def test_new_move_replaces_a_planned_one(school, principal):
    change_enrolment(principal, school.students[0], school.other_class, NEXT_MONDAY)

    change_enrolment(principal, school.students[0], school.school_class)

    assert len(list_roster(school, NEXT_MONDAY)) == 3


def test_move_to_the_same_class_changes_nothing(school, principal):
    profile = change_enrolment(principal, school.students[0], school.school_class).json()

    assert [item["ends_on"] for item in profile["enrolments"]] == [None]


def test_move_in_the_past_is_refused(school, principal):
    response = change_enrolment(principal, school.students[0], school.other_class, LAST_MONDAY)

    assert response.json()["code"] == "enrolment_in_past"


def test_move_to_another_school_is_refused(school, principal, other_school):
    response = change_enrolment(principal, school.students[0], other_school.school_class)

    assert response.status_code == 404


@pytest.mark.parametrize(
    "sql",
    [
        "DELETE FROM enrolment",
        "UPDATE enrolment SET ends_on = '2027-01-09'",
        "UPDATE enrolment SET starts_on = '2027-01-12'",
        """INSERT INTO enrolment (school_id, student_id, class_id, starts_on, ends_on)
        SELECT school_id, student_id, class_id, '2026-01-01', '2026-02-01' FROM enrolment""",
    ],
)
def test_enrolment_history_cannot_change_in_sql(principal, sql):
    with pytest.raises(psycopg.Error, match=r"enrolment_in_past|permission denied"):
        principal.run_sql(sql)


@pytest.mark.parametrize("profile", GUARDIAN_READERS)
def test_student_affairs_reads_a_phone_that_the_principal_entered(school, principal, profile):
    student_id = send_student(school, principal, guardian_phone="0500000001").json()["id"]

    guardian = school.add_user(profile).get(f"/students/{student_id}").json()["guardian"]

    assert guardian == {"phone": "0500000001", "full_name": None}


@pytest.mark.parametrize("profile", list_other_profiles(*GUARDIAN_READERS))
def test_other_staff_cannot_read_or_edit_a_guardian(school, principal, profile):
    student_id = send_student(school, principal, guardian_phone="0500000001").json()["id"]
    user = school.add_user(profile)

    assert user.run_sql("SELECT phone FROM guardian_contact") == []
    assert user.put(f"/students/{student_id}/guardian", {"phone": "0500000002"}).status_code == 403


def test_teacher_cannot_write_phones_in_sql(school):
    with pytest.raises(psycopg.Error, match="forbidden"):
        school.teacher.run_sql(
            "SELECT app.save_guardian_phones(%s, '{0500000001}')", [school.students[0].id]
        )


def test_deleted_guardian_leaves_the_profile(school):
    counsellor, path = school.add_user("counsellor"), f"/students/{school.students[0].id}"
    counsellor.put(f"{path}/guardian", {"phone": "+966500000001"}).raise_for_status()

    counsellor.delete(f"{path}/guardian")

    assert counsellor.get(path).json()["guardian"] is None
