"""The worker, which runs the outbox's jobs and the clean-ups: `python -m dawam.worker`."""

import asyncio
import signal
from contextlib import suppress
from typing import Any

import structlog
from arq import ArqRedis, Worker, cron, func
from redis.exceptions import RedisError
from sqlalchemy.exc import SQLAlchemyError

from dawam.core.context import Resources
from dawam.core.database import Database
from dawam.core.logs import configure_production_logs
from dawam.core.settings import Settings
from dawam.features.outbox.runner import run_due_jobs
from dawam.features.outbox.signal import DRAIN_FUNCTION_NAME, create_queue
from dawam.gateways import Gateways
from dawam.jobs import CLEANUP_TASKS, JOB_KINDS
from dawam.main import create_production_gateways

POLL_INTERVAL_SECONDS = 0.1
SWEEP_INTERVAL_SECONDS = 5
RECONNECT_DELAY_SECONDS = 2
# Each outbox job has its own timeout; this one only bounds a whole drain.
DRAIN_TIMEOUT_SECONDS = 3600

logger = structlog.get_logger()


async def drain_outbox(ctx: dict[str, Any]) -> None:
    try:
        await run_due_jobs(ctx["resources"], JOB_KINDS)
    except SQLAlchemyError as error:
        logger.warning("outbox_unavailable", error_type=type(error).__name__)


async def run_cleanups(ctx: dict[str, Any]) -> None:
    for cleanup_task in CLEANUP_TASKS:
        try:
            await cleanup_task(ctx["resources"])
        except Exception:
            logger.exception("cleanup_failed", task=cleanup_task.__name__)


def create_arq_worker(resources: Resources, queue: ArqRedis) -> Worker:
    return Worker(
        functions=[func(drain_outbox, name=DRAIN_FUNCTION_NAME)],
        # A cron job's name is part of its Redis key, which all queues share.
        cron_jobs=[cron(run_cleanups, name=f"{queue.default_queue_name}:cleanups", minute=0)],
        ctx={"resources": resources},
        redis_pool=queue,
        queue_name=queue.default_queue_name,
        job_serializer=queue.job_serializer,
        job_deserializer=queue.job_deserializer,
        job_timeout=DRAIN_TIMEOUT_SECONDS,
        poll_delay=POLL_INTERVAL_SECONDS,
        keep_result=0,
        handle_signals=False,
    )


async def consume_queue_forever(resources: Resources, queue: ArqRedis) -> None:
    while True:
        try:
            await create_arq_worker(resources, queue).async_run()
        except (RedisError, OSError) as error:
            logger.warning("redis_unavailable", error_type=type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def sweep_outbox_forever(resources: Resources) -> None:
    """Run retries and jobs whose signal was lost. This needs no Redis, and no job delays it."""
    async with asyncio.TaskGroup() as sweeps:
        while True:
            sweeps.create_task(drain_outbox({"resources": resources}))
            await asyncio.sleep(SWEEP_INTERVAL_SECONDS)


async def serve_jobs(resources: Resources) -> None:
    queue = create_queue(resources.settings)
    try:
        await resources.database.check_role()
        loops = asyncio.gather(
            consume_queue_forever(resources, queue), sweep_outbox_forever(resources)
        )
        asyncio.get_running_loop().add_signal_handler(signal.SIGTERM, loops.cancel)
        logger.info("worker ready", queue_name=queue.default_queue_name)
        await loops
    finally:
        await queue.aclose()
        await resources.database.engine.dispose()


def run_worker(settings: Settings, gateways: Gateways) -> None:
    """Run until SIGINT or SIGTERM. An interrupted job runs again when its lease ends."""
    with suppress(KeyboardInterrupt, asyncio.CancelledError):
        asyncio.run(serve_jobs(Resources(settings, gateways, Database(settings, gateways.clock))))


if __name__ == "__main__":
    configure_production_logs()
    production_settings = Settings()
    run_worker(production_settings, create_production_gateways(production_settings))
