"""The production worker process, a Redis of the test's own and a local push relay."""

import pytest
from fastapi.testclient import TestClient
from redis import Redis

from dawam.app import create_app
from dawam.core.dependencies import ContextDep
from dawam.features.notifications.sending import notify_staff
from dawam.features.outbox.signal import create_queue, get_queue_name
from dawam.features.timetable.notifications import TIMETABLE_NOTIFICATIONS
from dawam.worker import create_arq_worker
from dev.processes import find_free_port
from tests.support.notifications import register_device
from tests.support.outbox import list_jobs, make_jobs_due
from tests.support.processes import run_redis, run_worker, wait_until
from tests.support.push_relay import run_push_relay


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def own_settings(settings, redis_port):
    return settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{redis_port}"})


@pytest.fixture
def relay():
    with run_push_relay() as push_relay:
        yield push_relay


@pytest.fixture
def token(school):
    return register_device(school.teacher)


@pytest.fixture
def notify_teacher(own_settings, gateways, school, token):
    """Commit a notification through an API that started while Redis was down."""
    app = create_app(own_settings, gateways)

    @app.post("/notify")
    async def notify_caller(context: ContextDep) -> None:
        await notify_staff(context, [context.user.id], TIMETABLE_NOTIFICATIONS[0])

    headers = {"Authorization": f"Bearer {school.teacher.token}"}
    with TestClient(app, headers=headers) as client:
        yield lambda: client.post("/notify").raise_for_status()


def count_signals(settings):
    with Redis.from_url(settings.redis_url) as redis:
        return redis.zcard(get_queue_name(settings))


def wait_for_delivery(school):
    wait_until(lambda: {job.state for job in list_jobs(school)} == {"done"})


def test_request_that_notifies_signals_the_worker_once(own_settings, redis_port, notify_teacher):
    with run_redis(redis_port):
        notify_teacher()

        assert count_signals(own_settings) == 1


def test_signal_delivers_without_a_sweep(client, school, own_settings, redis_port, notify_teacher):
    async def consume_queued_signals():
        queue = create_queue(own_settings)
        worker = create_arq_worker(client.app.state.resources, queue)
        worker.burst = True
        await worker.run_check()
        await queue.aclose()

    with run_redis(redis_port):
        notify_teacher()

        client.portal.call(consume_queued_signals)

    assert list_jobs(school) == [("done", 1)]


def test_databases_have_separate_queues(settings):
    other_settings = settings.model_copy(update={"database_url": settings.database_url + "_2"})

    assert get_queue_name(settings) != get_queue_name(other_settings)


def test_push_committed_while_the_worker_is_stopped_is_delivered_once(
    school, own_settings, redis_port, relay, token, notify_teacher
):
    with run_redis(redis_port):
        notify_teacher()
        with run_worker(own_settings, relay):
            wait_for_delivery(school)

    assert len(relay.list_pushes(token)) == 1


def test_push_is_delivered_when_redis_stops_after_the_commit(
    school, own_settings, redis_port, relay, token, notify_teacher
):
    with run_redis(redis_port):
        notify_teacher()

    with run_worker(own_settings, relay):
        wait_for_delivery(school)

    assert len(relay.list_pushes(token)) == 1


def test_running_worker_outlives_a_redis_restart(
    school, own_settings, redis_port, relay, token, notify_teacher
):
    with run_worker(own_settings, relay):
        with run_redis(redis_port):
            notify_teacher()
            wait_until(lambda: count_signals(own_settings) == 0)
        notify_teacher()
        wait_for_delivery(school)
        with run_redis(redis_port):
            notify_teacher()
            wait_until(lambda: count_signals(own_settings) == 0)
            wait_for_delivery(school)

    assert len(relay.list_pushes(token)) == 3


def test_push_is_sent_again_when_the_worker_is_killed_while_sending(
    school, own_settings, redis_port, relay, token, notify_teacher
):
    with run_redis(redis_port):
        relay.is_responding = False
        notify_teacher()
        with run_worker(own_settings, relay):
            wait_until(lambda: relay.list_pushes(token))
        relay.is_responding = True
        make_jobs_due(school)

        with run_worker(own_settings, relay):
            wait_for_delivery(school)

    assert len(relay.list_pushes(token)) == 2


def test_worker_exits_cleanly_on_sigterm(school, own_settings, redis_port, relay, notify_teacher):
    with run_redis(redis_port), run_worker(own_settings, relay) as worker:
        notify_teacher()
        wait_for_delivery(school)

        worker.terminate()

        assert worker.wait(timeout=30) == 0
