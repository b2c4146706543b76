"""From confirmation to the push relay, through Redis and the production worker."""

from contextlib import contextmanager

import pytest
from fastapi.testclient import TestClient
from redis import Redis

from dawam.app import create_app
from dawam.features.outbox.signal import get_queue_name
from dev.processes import find_free_port
from tests.support.covers import build_choice
from tests.support.notifications import deliver_pushes, register_device
from tests.support.processes import run_redis, run_worker, wait_until
from tests.support.push_relay import run_push_relay


@pytest.fixture
def start_api(factory, gateways):
    """Serve the test's requests from an API on the Redis at a port, and yield its settings."""

    @contextmanager
    def serve_api(redis_port):
        settings = factory.settings.model_copy(
            update={"redis_url": f"redis://127.0.0.1:{redis_port}"}
        )
        with TestClient(create_app(settings, gateways)) as factory.client:
            yield settings

    return serve_api


def test_acceptance_06_confirmed_cover_is_pushed_and_appears_in_the_inbox(
    desk, colleague, start_api
):
    token, port = register_device(colleague), find_free_port()

    with run_redis(port), start_api(port) as settings, run_push_relay() as relay:
        with run_worker(settings, relay):
            cover = desk.assign(colleague)
            [push] = wait_until(lambda: relay.list_pushes(token))
            with Redis(port=port) as redis:
                wait_until(lambda: redis.zcard(get_queue_name(settings)) == 0)
        inbox = colleague.get("/covers/inbox").json()

    assert push["title"] == "أُسندت إليك حصة انتظار"
    assert push["message"] == "الحصة 3 يوم 11/1، بدلًا من أ. خالد العتيبي"
    assert [item["id"] for item in inbox["covers"]] == [cover["id"]]


def test_confirmation_signals_the_worker(school, desk, colleague, start_api):
    desk.mark_absent(school.teacher)
    choice, port = build_choice(desk.list_covers()[0], colleague), find_free_port()

    with run_redis(port), start_api(port) as settings, Redis(port=port) as redis:
        desk.confirm(choice)

        assert redis.zcard(get_queue_name(settings)) == 1


def test_cover_confirmed_without_redis_or_a_worker_is_pushed_later(desk, colleague, start_api):
    token = register_device(colleague)
    with start_api(find_free_port()) as settings:
        desk.assign(colleague)

    with run_push_relay() as relay, run_worker(settings, relay):
        pushes = wait_until(lambda: relay.list_pushes(token))

    assert len(pushes) == 1


def test_push_is_in_the_recipients_language(desk, colleague):
    register_device(colleague)
    colleague.patch("/me", {"language": "en"})

    desk.assign(colleague)

    [push] = deliver_pushes(colleague)
    assert push.body == "Period 3 on 11/1, for خالد العتيبي"
