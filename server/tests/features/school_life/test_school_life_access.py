from uuid import uuid4

import pytest

from tests.support.factory import TODAY
from tests.support.school import PROFILES, list_other_profiles

WRITERS = ("principal", "deputy", "staff_affairs_deputy", "student_affairs_deputy", "activities")
COUNT_ROWS = """
    SELECT (SELECT count(*) FROM activity) AS activities,
        (SELECT count(*) FROM calendar_event) AS events,
        (SELECT count(*) FROM recognition) AS recognitions,
        (SELECT count(*) FROM recognition_recipient) AS recipients
"""


@pytest.fixture
def bodies(school):
    """One record of each kind, by its path."""
    event = {"kind": "exam", "title": "اختبار", "starts_on": TODAY, "ends_on": TODAY}
    recognition = {"audience": "staff", "title": "تميز", "date": TODAY}
    return {
        f"/activities/{uuid4()}": {"kind": "trip", "title": "رحلة", "date": TODAY},
        f"/calendar-events/{uuid4()}": event,
        f"/recognitions/{uuid4()}": recognition | {"recipient_ids": [school.teacher.id]},
    }


def save_all(user, bodies):
    return {user.put(path, body).status_code for path, body in bodies.items()}


def delete_all(user, bodies):
    return {user.delete(path).status_code for path in bodies}


@pytest.mark.parametrize("profile", WRITERS)
def test_writer_saves_and_deletes(school, bodies, profile):
    user = school.add_user(profile)

    assert (save_all(user, bodies), delete_all(user, bodies)) == ({204}, {204})
    assert user.run_sql(COUNT_ROWS) == [(0, 0, 0, 0)]


@pytest.mark.parametrize("profile", list_other_profiles(*WRITERS))
def test_other_staff_cannot_write_over_http(school, bodies, profile):
    user = school.add_user(profile)

    assert (save_all(user, bodies), delete_all(user, bodies)) == ({403}, {403})


@pytest.mark.parametrize("profile", list_other_profiles(*WRITERS))
def test_other_staff_cannot_write_in_sql(school, principal, bodies, profile):
    save_all(principal, bodies)

    school.add_user(profile).run_sql("""
        DELETE FROM activity; DELETE FROM calendar_event;
        DELETE FROM recognition_recipient; DELETE FROM recognition
    """)

    assert principal.run_sql(COUNT_ROWS) == [(1, 1, 1, 1)]


@pytest.mark.parametrize("profile", PROFILES)
def test_all_staff_read(school, principal, bodies, profile):
    save_all(principal, bodies)

    assert school.add_user(profile).run_sql(COUNT_ROWS) == [(1, 1, 1, 1)]


def test_other_school_can_neither_read_nor_replace(principal, other_school, bodies):
    save_all(principal, bodies)
    other_principal = other_school.add_user("principal")

    assert save_all(other_principal, bodies) == {403}
    assert other_principal.run_sql(COUNT_ROWS) == [(0, 0, 0, 0)]
