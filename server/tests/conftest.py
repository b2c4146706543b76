"""One database and one app per test process. Tests are isolated by having a school each."""

import secrets

import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session

from dawam.app import create_app
from dawam.core.database import create_owner_engine
from dev.database import build_database_url, create_database, drop_database
from dev.environment import build_settings
from dev.fakes import FixedClock
from tests.support.factory import NOW, Factory
from tests.support.gateways import create_test_gateways
from tests.support.school import SchoolFixture


@pytest.fixture(scope="session")
def database_name():
    name = f"dawam_test_{secrets.token_hex(6)}"
    yield name
    drop_database(name)


@pytest.fixture(scope="session")
def settings(database_name):
    return build_settings(create_database(database_name))


@pytest.fixture(scope="session")
def gateways():
    return create_test_gateways(FixedClock(NOW))


@pytest.fixture(autouse=True)
def clock(gateways):
    """The server's clock. It starts each test at `NOW`; assign `clock.now` to move it."""
    gateways.clock.now = NOW
    return gateways.clock


@pytest.fixture(scope="session")
def client(settings, gateways):
    """An HTTP client without a token."""
    with TestClient(create_app(settings, gateways)) as test_client:
        yield test_client


@pytest.fixture
def factory(database_name, settings, client, clock):
    with (
        create_owner_engine(build_database_url(database_name)).connect() as connection,
        Session(connection, expire_on_commit=False) as session,
    ):
        factory = Factory(session, settings, client, clock)
        # The worker serves every school, so it would run the jobs that earlier tests left.
        factory.run_sql("DELETE FROM outbox_job WHERE state = 'pending'")
        yield factory


@pytest.fixture
def school(factory):
    return SchoolFixture(factory)


@pytest.fixture
def other_school(factory):
    return SchoolFixture(factory)


@pytest.fixture
def principal(school):
    return school.add_user("principal", "عبدالرحمن السبيعي")


@pytest.fixture
def counsellor(school):
    return school.add_user("counsellor", "عماد الشهري")


@pytest.fixture
def student(school):
    return school.students[0]
