import psycopg
import pytest

from dawam.features.mail.service import enqueue_mail, enqueue_mail_as_owner
from dawam.gateways.mail import MailMessage
from tests.support.factory import generate_email
from tests.support.outbox import add_smtp_relay, deliver_mail, run_jobs

CODE = "ABCD-EFGH-JKLM"


@pytest.fixture
def message():
    return MailMessage(recipient=generate_email(), subject="رمز", text=CODE, html=CODE)


def enqueue_without_user(school, message):
    resources = school.factory.client.app.state.resources

    async def enqueue():
        async with resources.database.begin() as session:
            key = resources.settings.encryption_key
            return await enqueue_mail(session, key, school.id, message)

    return school.factory.client.portal.call(enqueue)


def list_payloads(school):
    rows = school.factory.run_sql(
        "SELECT CAST(payload AS text) FROM outbox_job WHERE school_id = :id", id=school.id
    )
    return [payload for (payload,) in rows]


def test_mail_queued_without_a_user_is_delivered(factory, school, message):
    add_smtp_relay(factory, school.id)

    assert enqueue_without_user(school, message)
    assert deliver_mail(factory, message.recipient) == [message]


def test_mail_queued_by_the_operator_is_delivered(factory, school, message):
    add_smtp_relay(factory, school.id)

    enqueue_mail_as_owner(factory.session, factory.settings.encryption_key, school.id, message)
    factory.session.commit()

    assert deliver_mail(factory, message.recipient) == [message]


def test_school_without_a_relay_queues_nothing(school, message):
    assert not enqueue_without_user(school, message)
    assert list_payloads(school) == []


def test_queued_mail_is_encrypted(factory, school, message):
    add_smtp_relay(factory, school.id)

    enqueue_without_user(school, message)

    [payload] = list_payloads(school)
    assert CODE not in payload
    assert message.recipient not in payload


def test_delivered_mail_is_erased(factory, school, message):
    add_smtp_relay(factory, school.id)
    enqueue_without_user(school, message)

    run_jobs(factory)

    assert list_payloads(school) == ["{}"]


def test_user_cannot_queue_mail_for_another_school(factory, school, other_school):
    add_smtp_relay(factory, other_school.id)

    with pytest.raises(psycopg.Error, match="forbidden"):
        school.teacher.run_sql("SELECT app.enqueue_mail(%s, 'message')", other_school.id)
