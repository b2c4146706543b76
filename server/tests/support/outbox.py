"""Runs the outbox in the test's process, and reads what it delivered."""

from dawam.core.context import open_context
from dawam.features.mail.service import save_smtp_relay
from dawam.features.outbox.runner import run_due_jobs
from dawam.jobs import JOB_KINDS
from dev.demo.mail import DEMO_RELAY


def run_jobs(factory, kinds=JOB_KINDS):
    """Run every due job, as the worker would."""
    factory.client.portal.call(run_due_jobs, factory.client.app.state.resources, kinds)


def add_smtp_relay(factory, school_id, relay=DEMO_RELAY):
    save_smtp_relay(factory.session, factory.settings.encryption_key, school_id, relay)
    factory.session.commit()


def deliver_mail(factory, recipient):
    """Run the due jobs and return the messages that `recipient` has received."""
    run_jobs(factory)
    messages = factory.client.app.state.resources.gateways.mail.messages
    return [message for message in messages if message.recipient == recipient]


def list_notifications(user):
    """Return the user's notifications as rows with `kind` and `params`, oldest first."""
    return user.run_sql("SELECT kind, params FROM notification ORDER BY created_at, kind")


def call_service(user, function, *arguments):
    """Await `function(context, *arguments)` in one transaction of `user`."""
    client = user.factory.client

    async def call_in_context():
        async with open_context(client.app.state.resources, user.token) as context:
            return await function(context, *arguments)

    return client.portal.call(call_in_context)


def list_jobs(school):
    return school.factory.run_sql(
        "SELECT state, attempt_count FROM outbox_job WHERE school_id = :id", id=school.id
    )


def make_jobs_due(school):
    """Skip each retry delay and lease of the school's jobs."""
    school.factory.run_sql(
        "UPDATE outbox_job SET run_at = now() WHERE school_id = :id", id=school.id
    )
