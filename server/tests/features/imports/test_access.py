from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import psycopg
import pytest

from dawam.features.imports.errors import EmptyFileError
from dawam.features.imports.parsing.records import extract_records
from tests.support.factory import NOW
from tests.support.import_files import (
    STAFF_HEADER,
    STUDENT_HEADER,
    TIMETABLE_HEADER,
    build_csv,
    commit_file,
    send_file,
)
from tests.support.school import list_other_profiles

FILES = {
    "students": build_csv([STUDENT_HEADER, ["1", "سعد", 9, 1]]),
    "staff": build_csv([STAFF_HEADER, ["نايف"]]),
    "timetable": build_csv([TIMETABLE_HEADER, ["Sunday", 1, "9-1", "علوم", "نايف"]]),
}
PERMITTED_PROFILES = {
    "students": ["principal", "student_affairs_deputy", "student_affairs"],
    "staff": ["principal", "staff_affairs_deputy"],
    "timetable": ["principal", "staff_affairs_deputy"],
}
ALLOWED_CASES = [(kind, name) for kind, names in PERMITTED_PROFILES.items() for name in names]
DENIED_CASES = [
    (kind, name)
    for kind, names in PERMITTED_PROFILES.items()
    for name in list_other_profiles(*names)
]


@pytest.mark.parametrize(("kind", "profile"), ALLOWED_CASES)
def test_permitted_user_imports(school, kind, profile):
    assert commit_file(school.add_user(profile), kind, FILES[kind]).json()["counts"]["new"] == 1


@pytest.mark.parametrize(("kind", "profile"), DENIED_CASES)
def test_other_users_cannot_upload(school, kind, profile):
    assert send_file(school.add_user(profile), kind, FILES[kind]).status_code == 403


def test_upload_is_readable_only_by_its_uploader(school):
    upload = send_file(school.add_user("student_affairs"), "students", FILES["students"]).json()

    response = school.add_user("principal").post(f"/imports/{upload['id']}/commit", {})

    assert response.status_code == 404


def test_teacher_cannot_write_mappings_in_sql(school):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        school.teacher.run_sql(
            "INSERT INTO import_mapping VALUES (%s, 'timetable', '{}')", school.id
        )


def test_teacher_cannot_list_unavailable_emails_in_sql(school):
    with pytest.raises(psycopg.Error, match="forbidden"):
        school.teacher.run_sql("SELECT app.list_unavailable_emails('{a@school.example}')")


def test_unused_columns_are_not_stored(school):
    principal = school.add_user("principal")
    send_file(
        principal, "staff", build_csv([["name", "email", "رقم الهوية"], ["نايف", "", "1099"]])
    )

    assert "1099" not in principal.run_sql("SELECT records_json FROM import_upload")[0].records_json


def test_upload_is_deleted_after_six_hours(school, clock):
    principal = school.add_user("principal")
    send_file(principal, "students", FILES["students"])
    clock.now = NOW + timedelta(hours=6, minutes=1)

    principal.run_sql("SELECT app.delete_expired_uploads()")

    assert principal.run_sql("SELECT id FROM import_upload") == []


def test_simultaneous_commits_create_each_record_once(school):
    principal = school.add_user("principal")
    path = f"/imports/{send_file(principal, 'staff', FILES['staff']).json()['id']}/commit"

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: principal.post(path, {}), range(2)))

    assert sorted(response.json()["counts"]["new"] for response in responses) == [0, 1]


@pytest.mark.parametrize("language", ["ar", "en"])
@pytest.mark.parametrize("kind", FILES)
def test_template_has_the_required_headers_and_no_rows(school, kind, language):
    parameters = {"kind": kind, "language": language}
    template = school.add_user("principal").get("/imports/template", params=parameters).content

    with pytest.raises(EmptyFileError):
        extract_records(kind, template)
