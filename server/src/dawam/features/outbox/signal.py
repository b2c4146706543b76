"""Signals the worker, after a request has committed, that the outbox has new jobs."""

import asyncio
import hashlib
from collections.abc import Callable
from contextvars import ContextVar
from functools import partial

import structlog
from arq import ArqRedis
from fastapi import BackgroundTasks
from fastapi.requests import HTTPConnection
from pydantic_core import from_json, to_json
from redis.exceptions import RedisError
from sqlalchemy import make_url

from dawam.core.settings import Settings

DRAIN_FUNCTION_NAME = "drain_outbox"
SIGNAL_TIMEOUT_SECONDS = 2
SIGNAL_EXPIRY_SECONDS = 60

logger = structlog.get_logger()

signal_scheduler: ContextVar[Callable[[], None] | None] = ContextVar("scheduler", default=None)


def get_queue_name(settings: Settings) -> str:
    """Name the queue after the database, so that environments can share one Redis."""
    url = make_url(settings.database_url)
    server_hash = hashlib.sha256(f"{url.host}:{url.port}".encode()).hexdigest()[:8]
    return f"dawam:{server_hash}:{url.database}"


def create_queue(settings: Settings) -> ArqRedis:
    """Return a client that connects at its first command, so that start-up needs no Redis."""
    queue: ArqRedis = ArqRedis.from_url(settings.redis_url)
    queue.default_queue_name = get_queue_name(settings)
    # The default, pickle, would let whoever can write to Redis run code in the worker.
    # ARQ also serialises an exception, as the result of a signal that expired unread.
    queue.job_serializer = partial(to_json, serialize_unknown=True)
    queue.job_deserializer = from_json
    return queue


async def signal_worker(queue: ArqRedis) -> None:
    try:
        async with asyncio.timeout(SIGNAL_TIMEOUT_SECONDS):
            await queue.enqueue_job(DRAIN_FUNCTION_NAME, _expires=SIGNAL_EXPIRY_SECONDS)
    except (RedisError, OSError) as error:
        # The jobs are committed, and the worker's sweep finds them.
        logger.warning("worker_signal_failed", error_type=type(error).__name__)


async def bind_worker_signal(connection: HTTPConnection, tasks: BackgroundTasks) -> None:
    """The app-wide dependency that makes `schedule_worker_signal` work inside a request."""
    signal_scheduler.set(partial(tasks.add_task, signal_worker, connection.app.state.job_queue))


def schedule_worker_signal() -> None:
    """Signal the worker once, after the response. Outside a request this does nothing.

    The Python functions that enqueue call this. Call it after SQL that enqueues by itself.
    """
    if add_background_task := signal_scheduler.get():
        add_background_task()
        signal_scheduler.set(None)
