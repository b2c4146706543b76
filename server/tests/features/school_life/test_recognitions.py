from uuid import uuid4

import pytest

from tests.support.factory import TODAY
from tests.support.outbox import list_notifications
from tests.support.school import list_other_profiles

NON_READERS = ("teacher", "gate", "plan")


@pytest.fixture
def path():
    return f"/recognitions/{uuid4()}"


@pytest.fixture
def save_recognition(principal, path):
    def send_request(audience, recipients, **fields):
        recipient_ids = [recipient.id for recipient in recipients]
        body = {"audience": audience, "recipient_ids": recipient_ids, "title": "تفوق"}
        return principal.put(path, body | {"date": TODAY} | fields)

    return send_request


def list_names(user, path):
    return [recipient["full_name"] for recipient in user.get(path).json()["recipients"]]


@pytest.mark.parametrize("profile", list_other_profiles(*NON_READERS))
def test_reader_of_student_names_sees_every_recipient(school, save_recognition, path, profile):
    save_recognition("students", [school.other_student, school.students[0]])

    assert list_names(school.add_user(profile), path) == ["أحمد علي", "ماجد سعيد"]


def test_teacher_sees_only_their_own_students(school, save_recognition, path):
    save_recognition("students", [school.other_student, school.students[0]])

    assert list_names(school.teacher, path) == ["أحمد علي"]
    assert len(school.teacher.run_sql("SELECT id FROM recognition_recipient")) == 1


@pytest.mark.parametrize("profile", NON_READERS)
def test_recognition_of_unreadable_students_is_hidden(school, save_recognition, path, profile):
    save_recognition("students", [school.other_student])
    user = school.add_user(profile)
    list_students = "SELECT * FROM app.list_recognised_students(ARRAY[%s::uuid])"

    assert user.get(path).status_code == 404
    assert user.run_sql("SELECT id FROM recognition") == []
    assert user.run_sql(list_students, path.removeprefix("/recognitions/")) == []


def test_withdrawn_student_keeps_their_name_and_class(school, factory, save_recognition, path):
    save_recognition("students", [school.other_student], date="2027-01-03")

    factory.run_sql(
        "UPDATE enrolment SET ends_on = '2027-01-05' WHERE student_id = :id",
        id=school.other_student.id,
    )

    (recipient,) = school.add_user("activities").get(path).json()["recipients"]
    assert (recipient["full_name"], recipient["school_class"]["grade"]) == ("ماجد سعيد", 8)


def test_edit_replaces_the_recipients(school, principal, save_recognition, path):
    save_recognition("students", school.students[:2])

    save_recognition("students", school.students[1:])

    assert list_names(principal, path) == ["بدر فهد", "تركي سعد"]


def test_staff_recipient_is_notified_once(school, save_recognition):
    save_recognition("staff", [school.teacher])

    save_recognition("staff", [school.teacher], title="تميز")

    assert [row.kind for row in list_notifications(school.teacher)] == ["recognition_received"]


def test_list_filters_by_audience(school, principal, save_recognition):
    save_recognition("staff", [school.teacher])

    assert len(principal.get("/recognitions?audience=staff").json()["items"]) == 1
    assert principal.get("/recognitions?audience=students").json()["items"] == []


def test_student_of_another_school_is_refused(other_school, save_recognition):
    assert save_recognition("students", other_school.students).status_code == 422


def test_details_too_long_for_a_certificate_are_refused(school, save_recognition):
    assert save_recognition("staff", [school.teacher], details="ش" * 301).status_code == 422
