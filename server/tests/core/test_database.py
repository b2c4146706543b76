import psycopg
import pytest
from fastapi.testclient import TestClient

from dawam.app import create_app
from dev.database import build_database_url


def test_server_refuses_to_start_as_the_owner(database_name, settings, gateways):
    owner_settings = settings.model_copy(update={"database_url": build_database_url(database_name)})

    with (
        pytest.raises(RuntimeError, match="bypasses row-level security"),
        TestClient(create_app(owner_settings, gateways)),
    ):
        pass


def test_no_context_shows_no_rows(settings, school):
    with psycopg.connect(settings.database_url) as connection:
        assert connection.execute("SELECT * FROM staff_member").fetchall() == []


def test_context_naming_another_school_shows_no_rows(factory, school, other_school):
    principal = school.add_user("principal")
    principal.member = other_school.teacher.member

    assert principal.run_sql("SELECT * FROM student") == []


def test_disabled_user_sees_no_rows(factory, school):
    factory.update(school.teacher.member, active=False)

    assert school.teacher.run_sql("SELECT * FROM student") == []


def test_runtime_role_cannot_read_credentials(school):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        school.add_user("principal").run_sql("SELECT * FROM credential")
