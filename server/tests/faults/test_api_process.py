import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx2
import psycopg
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.database import build_database_url
from tests.support.factory import NOW
from tests.support.processes import wait_until

COUNT_ENTRIES = "SELECT present_count, absent_count FROM lesson_sheet"


@pytest.fixture
def save_absence(api, school):
    edit = {"student_id": school.students[0].id, "attendance": "absent", "edited_at": NOW}
    path = f"/sheets/{school.sheet_id}/entries"
    return lambda: api.send_request(school.teacher, "PUT", path, {"edits": [edit]})


@pytest.fixture
def pause_save(database_name, factory, school, save_absence):
    """Starts a save and holds it in mid-transaction, after its sheet and edit are written."""

    @contextmanager
    def pause():
        with (
            ThreadPoolExecutor() as pool,
            psycopg.connect(build_database_url(database_name)) as connection,
        ):
            # Recording the rest of the roster checks a foreign key on this row.
            connection.execute(
                "SELECT FROM student WHERE id = %s FOR UPDATE", [school.students[2].id]
            )
            response = pool.submit(save_absence)
            blocked = "SELECT 1 FROM pg_locks WHERE :pid = ANY (pg_blocking_pids(pid))"
            wait_until(lambda: factory.run_sql(blocked, pid=connection.info.backend_pid))
            yield response

    return pause


def test_save_interrupted_by_a_kill_is_applied_once_on_retry(api, school, pause_save, save_absence):
    with pause_save() as response:
        api.process.kill()
    api.start()
    assert isinstance(response.exception(), httpx2.TransportError)
    assert school.teacher.run_sql(COUNT_ENTRIES) == []

    save_absence()

    assert school.teacher.run_sql(COUNT_ENTRIES) == [(2, 1)]


def test_acknowledged_save_survives_a_kill(api, school, save_absence):
    save_absence().raise_for_status()

    api.process.kill()

    assert school.teacher.run_sql(COUNT_ENTRIES) == [(2, 1)]


def test_shutdown_finishes_a_save_in_progress(api, pause_save):
    with pause_save() as response:
        api.process.terminate()
        wait_until(lambda: not api.is_listening())

    assert response.result().status_code == 200


def test_save_cut_from_the_database_fails_whole(database_proxy, school, pause_save):
    with pause_save() as response:
        database_proxy.disconnect()
        response.result()

    assert response.result().json()["code"] == "service_unavailable"
    assert school.teacher.run_sql(COUNT_ENTRIES) == []


def test_api_recovers_from_a_database_outage(api, database_proxy, school, save_absence):
    database_proxy.disconnect()
    assert api.send_request(school.teacher, "GET", "/ready").status_code == 503
    assert api.send_request(school.teacher, "GET", "/health").status_code == 204

    database_proxy.restore()

    assert save_absence().status_code == 200


def test_live_updates_resume_after_a_database_outage(api, database_proxy, school, save_absence):
    @contextmanager
    def subscribe():
        with connect(f"ws://127.0.0.1:{api.port}/live", proxy=None) as websocket:
            websocket.send(json.dumps({"token": school.teacher.token}))
            websocket.recv(30)
            yield websocket

    with subscribe() as websocket:
        database_proxy.disconnect()
        with pytest.raises(ConnectionClosed, match="1013"):
            websocket.recv(30)
    database_proxy.restore()
    wait_until(lambda: api.send_request(school.teacher, "GET", "/ready").is_success)

    with subscribe() as websocket:
        save_absence()

        assert "sheets" in json.loads(websocket.recv(30))["topics"]


def test_redis_outage_stops_no_sheet(redis_proxy, save_absence):
    redis_proxy.disconnect()

    assert save_absence().status_code == 200
