"""A school with every feature's demo data, in a database that each test gets a copy of."""

import secrets
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass

import psycopg
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url
from sqlmodel import Session

from dawam.app import create_app
from dawam.core.database import create_owner_engine
from dev.database import (
    POSTGRES_URL,
    build_database_url,
    create_database,
    drop_database,
    open_owner_session,
)
from dev.demo.school import add_school
from dev.demo.seed import DEMO_SIZE, seed_features
from dev.environment import build_settings
from tests.isolation.catalog import add_missing_rows
from tests.support.factory import NOW, Factory
from tests.support.school import SchoolFixture, add_user


@dataclass
class World:
    factory: Factory
    school_id: object

    def add_member(self, profile):
        return add_user(self.factory, self.school_id, profile)

    def add_outsider(self, profile):
        return SchoolFixture(self.factory).add_user(profile)


@pytest.fixture(scope="session")
def template():
    name = f"dawam_test_{secrets.token_hex(6)}"
    try:
        database_url = create_database(name)
        with open_owner_session(name) as session:
            demo = add_school(session, "متوسطة الأفق", DEMO_SIZE, NOW)
            seed_features(session, demo)
            add_missing_rows(session, demo)
            session.commit()
        yield make_url(database_url), demo.school.id
    finally:
        drop_database(name)


@pytest.fixture(scope="session")
def open_world(template, gateways):
    @contextmanager
    def open_copy():
        template_url, school_id = template
        name = f"dawam_test_{secrets.token_hex(6)}"
        settings = build_settings(template_url.set(database=name).render_as_string(False))
        with psycopg.connect(POSTGRES_URL, autocommit=True) as connection:
            connection.execute(f"CREATE DATABASE {name} TEMPLATE {template_url.database}")
        with ExitStack() as stack:
            stack.callback(drop_database, name)
            client = stack.enter_context(TestClient(create_app(settings, gateways)))
            owner = stack.enter_context(create_owner_engine(build_database_url(name)).connect())
            session = stack.enter_context(Session(owner, expire_on_commit=False))
            yield World(Factory(session, settings, client, gateways.clock), school_id)

    return open_copy


@pytest.fixture
def world(open_world):
    with open_world() as copy:
        yield copy


@pytest.fixture(scope="module")
def shared_world(open_world):
    """For tests that change none of the school's rows."""
    with open_world() as copy:
        yield copy
