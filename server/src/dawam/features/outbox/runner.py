"""Claims due jobs from the outbox, runs them and records each result."""

import asyncio
import json
import traceback
from collections.abc import Sequence
from datetime import timedelta

import structlog

from dawam.core.context import Resources
from dawam.core.errors import ApiError
from dawam.core.queries import run_sql
from dawam.features.outbox.jobs import Job, JobKind, PermanentJobError
from dawam.features.outbox.models import JobState

RETRY_DELAYS = (timedelta(seconds=5), timedelta(seconds=30), timedelta(minutes=5))
MAX_ATTEMPT_COUNT = 1 + len(RETRY_DELAYS)
# A lease outlasts its job's timeout by this much, so that the result can be recorded.
LEASE_MARGIN = timedelta(seconds=15)
BATCH_SIZE = 10

logger = structlog.get_logger()


async def claim_jobs(resources: Resources, kinds: Sequence[JobKind]) -> list[tuple[JobKind, Job]]:
    kinds_by_name = {kind.name: kind for kind in kinds}
    lease_seconds = {kind.name: (kind.timeout + LEASE_MARGIN).total_seconds() for kind in kinds}
    async with resources.database.begin() as session:
        rows = await run_sql(
            session,
            """SELECT kind, id, school_id, payload, attempt_count, requester_id,
                requester_session_id
            FROM app.claim_jobs(CAST(:lease_seconds AS jsonb), :limit)""",
            lease_seconds=json.dumps(lease_seconds),
            limit=BATCH_SIZE,
        )
    return [(kinds_by_name[kind], Job(resources, *columns)) for kind, *columns in rows]


async def end_attempt(job: Job, state: JobState, retry_delay: timedelta = timedelta()) -> None:
    async with job.resources.database.begin() as session:
        await run_sql(
            session,
            "SELECT app.end_job_attempt(:id, :attempt_count, CAST(:state AS job_state), :delay)",
            id=job.id,
            attempt_count=job.attempt_count,
            state=state.value,
            delay=retry_delay,
        )


def log_error(event: str, kind: JobKind, job: Job, error: Exception) -> None:
    # The message is left out: it may quote an address, a token or a student's name.
    logger.warning(
        event,
        kind=kind.name,
        job_id=str(job.id),
        attempt_count=job.attempt_count,
        error_type=type(error.__cause__ or error).__name__,
        stack="".join(traceback.format_tb(error.__traceback__)),
    )


async def fail_job(kind: JobKind, job: Job, error: Exception) -> None:
    if kind.handle_failure:
        try:
            await kind.handle_failure(job, error)
        except Exception as handler_error:
            log_error("job_failure_handler_failed", kind, job, handler_error)
    await end_attempt(job, JobState.FAILED)


async def run_job(kind: JobKind, job: Job) -> None:
    try:
        if job.attempt_count > MAX_ATTEMPT_COUNT:
            raise PermanentJobError(f"The worker stopped during the last attempt of job {job.id}.")
        async with asyncio.timeout(kind.timeout.total_seconds()):
            await kind.run(job)
    except Exception as error:
        log_error("job_attempt_failed", kind, job, error)
        is_permanent = isinstance(error, ApiError | PermanentJobError)
        if is_permanent or job.attempt_count >= MAX_ATTEMPT_COUNT:
            await fail_job(kind, job, error)
        else:
            await end_attempt(job, JobState.PENDING, RETRY_DELAYS[job.attempt_count - 1])
    else:
        await end_attempt(job, JobState.DONE)


async def run_due_jobs(resources: Resources, kinds: Sequence[JobKind]) -> None:
    """Return once no job of `kinds` is due. Concurrent calls never share a job."""
    while claims := await claim_jobs(resources, kinds):
        await asyncio.gather(*(run_job(kind, job) for kind, job in claims))
