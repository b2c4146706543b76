"""A real API process, whose PostgreSQL and Redis connections pass through proxies."""

import secrets
from contextlib import ExitStack
from datetime import UTC, datetime

import httpx2
import pytest
from fastapi.encoders import jsonable_encoder
from sqlalchemy import make_url

from dev import environment as dev_environment
from dev.processes import find_free_port, is_port_open, run_api
from tests.support.factory import NOW
from tests.support.tcp_proxy import run_tcp_proxy


class ApiProcess:
    def __init__(self, environment_name, exit_stack):
        self.environment_name = environment_name
        self.exit_stack = exit_stack
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.start()

    def start(self):
        self.process = self.exit_stack.enter_context(run_api(self.environment_name, self.port))

    def is_listening(self):
        return is_port_open(self.port)

    def send_request(self, user, method, path, body=None):
        headers = {"Authorization": f"Bearer {user.token}"}
        return httpx2.request(
            method,
            self.url + path,
            json=jsonable_encoder(body),
            headers=headers,
            timeout=60,
            trust_env=False,
        )


def route_url(address, proxy):
    return make_url(address).set(host="127.0.0.1", port=proxy.port).render_as_string(False)


@pytest.fixture
def database_proxy(settings):
    url = make_url(settings.database_url)
    with run_tcp_proxy(url.host, url.port or 5432) as proxy:
        yield proxy


@pytest.fixture
def redis_proxy(settings):
    url = make_url(settings.redis_url)
    with run_tcp_proxy(url.host, url.port or 6379) as proxy:
        yield proxy


@pytest.fixture
def api(settings, database_proxy, redis_proxy, monkeypatch):
    monkeypatch.setenv("REDIS_URL", route_url(settings.redis_url, redis_proxy))
    environment = dev_environment.Environment(
        name=f"dawam_faults_{secrets.token_hex(4)}",
        database_url=route_url(settings.database_url, database_proxy),
        secret=settings.token_secret.get_secret_value(),
        clock_offset=NOW - datetime.now(UTC),
    )
    dev_environment.save_environment(environment)
    with ExitStack() as exit_stack:
        exit_stack.callback(dev_environment.delete_environment, environment.name)
        yield ApiProcess(environment.name, exit_stack)
