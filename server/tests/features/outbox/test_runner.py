import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import psycopg
import pytest

from dawam.core.errors import ForbiddenError
from dawam.core.queries import fetch_value
from dawam.features.outbox.jobs import JobKind
from dawam.features.outbox.runner import run_due_jobs
from dawam.features.outbox.service import enqueue_job
from tests.support.outbox import call_service, list_jobs, make_jobs_due, run_jobs


@pytest.fixture
def enqueue(school):
    """Queue a job of the school's teacher, under a kind that no other test uses."""

    def enqueue_kind(run, **options):
        kind = JobKind(f"test_{school.id}", run, **options)
        call_service(school.teacher, enqueue_job, kind, {"size": 3})
        return kind

    return enqueue_kind


def run_with_retries(school, kind):
    for _ in range(6):
        make_jobs_due(school)
        run_jobs(school.factory, [kind])


def test_job_runs_once_with_its_payload(school, enqueue):
    kind = enqueue(AsyncMock())

    run_with_retries(school, kind)

    assert [call.args[0].payload for call in kind.run.await_args_list] == [{"size": 3}]


def test_job_sees_only_what_its_requester_may_read(factory, enqueue):
    student_counts = []

    async def count_students(job):
        async with job.open_context() as context:
            student_counts.append(
                await fetch_value(context.session, "SELECT count(*) FROM student")
            )

    run_jobs(factory, [enqueue(count_students)])

    assert student_counts == [3]


def test_job_of_a_disabled_requester_fails(factory, school, enqueue):
    async def open_context(job):
        async with job.open_context():
            pass

    kind = enqueue(open_context)
    factory.update(school.teacher.member, active=False)

    run_with_retries(school, kind)

    assert list_jobs(school) == [("failed", 1)]


def test_failed_job_is_retried_three_times(school, enqueue):
    kind = enqueue(AsyncMock(side_effect=ConnectionError), handle_failure=AsyncMock())

    run_with_retries(school, kind)

    assert (kind.run.await_count, kind.handle_failure.await_count) == (4, 1)


def test_retry_waits_for_its_delay(factory, school, enqueue):
    run_jobs(factory, [enqueue(AsyncMock(side_effect=ConnectionError))])

    assert list_jobs(school) == [("pending", 1)]


def test_retry_can_succeed(school, enqueue):
    run_with_retries(school, enqueue(AsyncMock(side_effect=[ConnectionError, None])))

    assert list_jobs(school) == [("done", 2)]


def test_api_error_is_not_retried(school, enqueue):
    run_with_retries(school, enqueue(AsyncMock(side_effect=ForbiddenError)))

    assert list_jobs(school) == [("failed", 1)]


def test_job_past_its_timeout_is_cancelled(factory, school, enqueue):
    kind = enqueue(lambda _job: asyncio.Event().wait(), timeout=timedelta(milliseconds=10))

    run_jobs(factory, [kind])

    assert list_jobs(school) == [("pending", 1)]


def test_concurrent_workers_share_no_job(client, enqueue):
    run = AsyncMock()
    for _ in range(30):
        kind = enqueue(run)

    async def run_three_workers():
        resources = client.app.state.resources
        await asyncio.gather(*(run_due_jobs(resources, [kind]) for _ in range(3)))

    client.portal.call(run_three_workers)

    assert run.await_count == 30


def test_rolled_back_transaction_leaves_no_job(school):
    async def enqueue_then_fail(context):
        await enqueue_job(context, JobKind("test", AsyncMock()), {})
        raise ForbiddenError

    with pytest.raises(ForbiddenError):
        call_service(school.teacher, enqueue_then_fail)

    assert list_jobs(school) == []


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT * FROM outbox_job",
        "SELECT * FROM smtp_relay",
        "SELECT * FROM app.claim_jobs('{}', 1)",
        "SELECT app.end_job_attempt(NULL, 1, 'done', '0')",
        "SELECT app.get_smtp_relay(NULL)",
        "SELECT * FROM app.get_push(NULL, NULL)",
        "SELECT app.delete_device_token('abc')",
        "SELECT app.enqueue_job('push', '{}', NULL)",
    ],
)
def test_principal_cannot_act_as_the_worker(school, statement):
    with pytest.raises(psycopg.Error, match=r"forbidden|permission denied"):
        school.add_user("principal").run_sql(statement)
