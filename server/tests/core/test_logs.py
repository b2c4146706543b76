import json

import pytest
import structlog

from dawam.core.logs import configure_production_logs
from dawam.features.schools import service


@pytest.fixture
def read_logs(capsys):
    configure_production_logs()
    yield lambda: capsys.readouterr().out
    structlog.reset_defaults()


def test_request_is_logged_with_its_id_and_route_template(school, read_logs):
    response = school.teacher.get(f"/sheets/{school.sheet_id}/entries")

    event = json.loads(read_logs())
    assert (event["request_id"], event["route"], event["status"]) == (
        response.headers["X-Request-Id"],
        "/sheets/{sheet_id}/entries",
        200,
    )


def test_log_holds_no_query_string_or_token(school, read_logs):
    school.teacher.get("/classes?query=Majed")

    logs = read_logs()
    assert "/classes" in logs
    assert "Majed" not in logs
    assert school.teacher.token not in logs


def test_unexpected_error_is_logged_without_its_message(school, read_logs, monkeypatch):
    async def fail(_context):
        raise ValueError("Majed")

    monkeypatch.setattr(service, "get_profile", fail)

    response = school.teacher.get("/me")

    logs = read_logs()
    assert response.json()["code"] == "internal_error"
    assert "ValueError" in logs
    assert "Majed" not in logs + response.text
