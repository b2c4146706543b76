import re

import pytest

from dev.demo.mail import DEMO_RELAY
from tests.support.outbox import add_smtp_relay, deliver_mail, run_jobs


@pytest.fixture
def email(school):
    return school.teacher.get("/me").json()["email"]


def request_code(client, email):
    client.post("/auth/forgot-password", json={"email": email}).raise_for_status()


def list_payloads(school):
    rows = school.factory.run_sql(
        "SELECT CAST(payload AS text) FROM outbox_job WHERE school_id = :id", id=school.id
    )
    return [payload for (payload,) in rows]


def test_school_without_a_relay_queues_nothing(client, school, email):
    request_code(client, email)

    assert list_payloads(school) == []


def test_queued_code_is_encrypted(client, factory, school, email):
    add_smtp_relay(factory, school.id)
    request_code(client, email)
    [payload] = list_payloads(school)

    [message] = deliver_mail(factory, email)

    assert re.search(r"\w{4}-\w{4}-\w{4}", message.text).group() not in payload


def test_delivered_mail_is_erased(client, factory, school, email):
    add_smtp_relay(factory, school.id)
    request_code(client, email)

    run_jobs(factory)

    assert list_payloads(school) == ["{}"]


def test_relay_settings_are_encrypted(factory, school):
    add_smtp_relay(factory, school.id)

    [(stored_settings,)] = factory.run_sql(
        "SELECT encrypted_settings FROM smtp_relay WHERE school_id = :id", id=school.id
    )

    assert DEMO_RELAY.host not in stored_settings
