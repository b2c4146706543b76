"""Runs the dev entry's API as a child process, for benchmarks and tests."""

import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager

START_TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        port: int = server.getsockname()[1]
        return port


def is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def wait_for_port(port: int, process: subprocess.Popen[bytes]) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        if is_port_open(port):
            return
        time.sleep(0.1)
    raise RuntimeError(f"Process {process.pid} did not listen on port {port}.")


@contextmanager
def run_api(
    environment_name: str, port: int, worker_count: int = 1
) -> Iterator[subprocess.Popen[bytes]]:
    command = [sys.executable, "-m", "dev", "api", "--name", environment_name, "--port", str(port)]
    with subprocess.Popen([*command, "--workers", str(worker_count)]) as process:
        try:
            wait_for_port(port, process)
            yield process
        finally:
            process.terminate()
