"""The production worker and a private Redis, as child processes."""

import os
import subprocess
import sys
import tempfile
import time
from contextlib import contextmanager

from dev.processes import wait_for_port

WAIT_TIMEOUT_SECONDS = 60


def wait_until(get_value):
    """Poll `get_value` until its result is truthy, and return that result."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"No result within {WAIT_TIMEOUT_SECONDS} seconds."
        time.sleep(0.02)
    return value


@contextmanager
def run_process(command, **options):
    with subprocess.Popen(command, **options) as process:
        try:
            yield process
        finally:
            process.kill()


@contextmanager
def run_redis(port):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with (
        tempfile.TemporaryDirectory() as data_directory,
        run_process(command, cwd=data_directory, stdout=subprocess.DEVNULL) as process,
    ):
        wait_for_port(port, process)
        yield process


@contextmanager
def run_worker(settings, push_relay):
    """Run `python -m dawam.worker` on the database and Redis of `settings`."""
    with tempfile.TemporaryDirectory() as media_directory:
        environment = os.environ | {
            "DATABASE_URL": settings.database_url,
            "REDIS_URL": settings.redis_url,
            "TOKEN_SECRET": settings.token_secret.get_secret_value(),
            "ENCRYPTION_KEY": settings.encryption_key.get_secret_value(),
            "MEDIA_DIRECTORY": media_directory,
            "PUSH_RELAY_URL": push_relay.url,
            "NO_PROXY": "127.0.0.1",
        }
        with run_process([sys.executable, "-m", "dawam.worker"], env=environment) as process:
            yield process
