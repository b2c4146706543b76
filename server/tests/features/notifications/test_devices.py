from unittest.mock import AsyncMock

import psycopg
import pytest

from dawam.features.notifications import delivery
from dawam.features.notifications.registry import NOTIFICATION_KINDS
from dawam.gateways.push import InvalidTokenError
from tests.support.notifications import GREETING, add_notification, deliver_pushes, register_device
from tests.support.outbox import list_jobs, make_jobs_due, run_jobs


def list_tokens(school):
    rows = school.factory.run_sql(
        "SELECT token FROM device_token WHERE school_id = :id", id=school.id
    )
    return [token for (token,) in rows]


@pytest.mark.parametrize(("language", "expected"), [("ar", "مرحبًا سعد"), ("en", "Hello سعد")])
def test_push_is_in_the_recipients_language(school, monkeypatch, language, expected):
    monkeypatch.setitem(delivery.KINDS_BY_NAME, "greeting", GREETING)
    school.teacher.patch("/me", {"language": language})
    register_device(school.teacher)

    add_notification(school.teacher, "greeting", '{"name": "سعد"}')

    assert [push.body for push in deliver_pushes(school.teacher)] == [expected]


def test_kind_names_are_unique():
    assert len(delivery.KINDS_BY_NAME) == len(NOTIFICATION_KINDS)


def test_each_phone_of_a_user_gets_a_push(factory, school):
    register_device(school.teacher)
    register_device(factory.sign_in(school.teacher.member))

    add_notification(school.teacher)

    assert len(deliver_pushes(school.teacher)) == 2


def test_new_token_replaces_the_sessions_old_one(school):
    register_device(school.teacher)

    new_token = register_device(school.teacher)

    assert list_tokens(school) == [new_token]


def test_token_moves_to_the_user_who_registered_it_last(school, other_school):
    token = register_device(school.teacher)

    register_device(other_school.teacher, token)

    assert (list_tokens(school), list_tokens(other_school)) == ([], [token])


def test_queued_push_is_not_sent_to_a_phone_that_changed_user(school):
    token = register_device(school.teacher)
    add_notification(school.teacher)
    colleague = school.add_user("teacher")

    register_device(colleague, token)

    assert deliver_pushes(school.teacher) + deliver_pushes(colleague) == []


@pytest.mark.parametrize(
    "statement",
    [
        "DELETE FROM auth_session WHERE school_id = :id",
        "UPDATE staff_member SET active = false WHERE school_id = :id",
        "UPDATE school SET subscription_active = false WHERE id = :id",
    ],
)
def test_token_ends_with_the_users_access(factory, school, statement):
    register_device(school.teacher)

    factory.run_sql(statement, id=school.id)

    assert list_tokens(school) == []


def test_dead_token_is_dropped_without_a_retry(factory, school, gateways, monkeypatch):
    monkeypatch.setattr(gateways.push, "send", AsyncMock(side_effect=InvalidTokenError))
    register_device(school.teacher)
    add_notification(school.teacher)

    run_jobs(factory)

    assert (list_tokens(school), list_jobs(school)) == ([], [("done", 1)])


def test_notification_stays_in_the_list_when_every_push_fails(
    factory, school, gateways, monkeypatch
):
    monkeypatch.setattr(gateways.push, "send", AsyncMock(side_effect=ConnectionError))
    register_device(school.teacher)
    add_notification(school.teacher)

    for _ in range(4):
        make_jobs_due(school)
        run_jobs(factory)

    assert list_jobs(school) == [("failed", 4)]
    assert len(school.teacher.get("/notifications").json()["items"]) == 1


def test_token_that_the_gateway_refuses_is_an_invalid_request(school, gateways, monkeypatch):
    monkeypatch.setattr(gateways.push, "register", AsyncMock(side_effect=InvalidTokenError))

    response = school.teacher.put("/device-token", {"token": "not hex", "platform": "ios"})

    assert (response.json()["code"], list_tokens(school)) == ("invalid_request", [])


def test_principal_cannot_read_a_teachers_token(school):
    register_device(school.teacher)

    assert school.add_user("principal").run_sql("SELECT token FROM device_token") == []


def test_user_cannot_register_for_a_colleagues_session(factory, school):
    [(session_id,)] = factory.run_sql(
        "SELECT id FROM auth_session WHERE staff_id = :id", id=school.teacher.id
    )

    with pytest.raises(psycopg.Error, match="forbidden"):
        school.add_user("principal").run_sql(
            "SELECT app.register_device(%s, 'abc', 'ios')", session_id
        )
