from uuid import uuid4

import psycopg
import pytest

from tests.support.counselling import add_note, send_case, send_note
from tests.support.factory import TODAY
from tests.support.media import upload_file
from tests.support.school import list_other_profiles

AFFAIRS_PROFILES = ("counsellor", "student_affairs", "student_affairs_deputy")
DENIED_PROFILES = list_other_profiles(*AFFAIRS_PROFILES)
SELECT_CASE_ROWS = """
    SELECT id FROM counselling_case UNION SELECT id FROM case_note UNION SELECT id FROM media
"""


def add_note_with_photo(user, case_path, **fields):
    """Return the photo's path."""
    key = upload_file(user)
    user.put(f"{add_note(user, case_path, **fields)}/photo", {"photo_key": key}).raise_for_status()
    return f"/media/{key}"


@pytest.fixture
def photo_path(counsellor, case_path):
    return add_note_with_photo(counsellor, case_path)


@pytest.mark.parametrize("profile", AFFAIRS_PROFILES)
def test_student_affairs_reads_a_case_and_its_media(school, case_path, photo_path, profile):
    user = school.add_user(profile)

    assert (user.get(case_path).json()["note_count"], user.get(photo_path).status_code) == (1, 200)


@pytest.mark.parametrize("profile", DENIED_PROFILES)
def test_others_read_no_case_and_no_media(school, case_path, photo_path, profile):
    user = school.add_user(profile)
    school.add_lesson(user, period_index=1)

    for path in ("/counselling-cases", "/counselling-overview", "/absence-alerts", case_path):
        assert user.get(path).status_code == 403
    assert user.get(photo_path).status_code == 404
    assert user.run_sql(SELECT_CASE_ROWS) == []


def test_counsellor_of_another_school_reads_no_case_and_no_media(
    other_school, case_path, photo_path
):
    user = other_school.add_user("counsellor")

    assert (user.get(case_path).status_code, user.get(photo_path).status_code) == (404, 404)
    assert user.run_sql(SELECT_CASE_ROWS) == []


@pytest.mark.parametrize("profile", DENIED_PROFILES)
def test_others_open_no_case(school, student, profile):
    user = school.add_user(profile)

    assert send_case(user, student).status_code == 403
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        user.run_sql(
            """INSERT INTO counselling_case (id, school_id, student_id, topic, opened_at)
            VALUES (%s, %s, %s, 'topic', now())""",
            uuid4(),
            school.id,
            student.id,
        )


def test_counsellor_of_another_school_adds_no_note(other_school, case_path):
    assert send_note(other_school.add_user("counsellor"), case_path).status_code == 404


def test_author_reads_a_confidential_note_and_its_photo(counsellor, case_path):
    photo_path = add_note_with_photo(counsellor, case_path, is_confidential=True)

    assert counsellor.get(case_path).json()["notes"][0]["is_confidential"]
    assert counsellor.get(photo_path).status_code == 200


@pytest.mark.parametrize("profile", AFFAIRS_PROFILES)
def test_confidential_note_changes_nothing_for_a_colleague(school, counsellor, case_path, profile):
    colleague = school.add_user(profile)
    paths = (case_path, "/counselling-cases", "/counselling-overview")
    expected = [colleague.get(path).json() for path in paths]

    add_note(counsellor, case_path, is_confidential=True)

    assert [colleague.get(path).json() for path in paths] == expected
    assert colleague.run_sql("SELECT id FROM case_note WHERE kind = 'follow_up'") == []


def test_photo_of_a_confidential_note_is_hidden_from_a_colleague(school, counsellor, case_path):
    photo_path = add_note_with_photo(counsellor, case_path, is_confidential=True)
    colleague = school.add_user("counsellor")

    assert colleague.get(photo_path).status_code == 404
    assert colleague.run_sql("SELECT id FROM media") == []


def test_colleague_cannot_change_a_note(school, counsellor, case_path):
    note_path = add_note(counsellor, case_path)
    colleague = school.add_user("counsellor")

    assert colleague.put(note_path, {"date": TODAY, "text": "نص"}).status_code == 404
    assert colleague.run_sql("DELETE FROM case_note RETURNING id") == []
