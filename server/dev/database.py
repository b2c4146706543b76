"""Creates and drops the databases of development, tests and benchmarks, through POSTGRES_URL."""

import os
import secrets

import psycopg
from psycopg import sql
from sqlalchemy import make_url
from sqlmodel import Session

from dawam.core.database import create_owner_engine
from dawam.core.migration import upgrade_database

POSTGRES_URL = os.environ.get("POSTGRES_URL", "postgresql://localhost:5432/postgres")


def build_database_url(name: str, username: str | None = None, password: str | None = None) -> str:
    url = make_url(POSTGRES_URL).set(database=name, username=username, password=password)
    return url.render_as_string(hide_password=False)


def has_database(name: str) -> bool:
    with psycopg.connect(POSTGRES_URL) as connection:
        return bool(
            connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount
        )


def create_database(name: str, template_name: str = "template0") -> str:
    """Create and migrate database `name` with its own runtime role, and return that role's URL."""
    role_name, password = f"{name}_runtime", secrets.token_hex(16)
    create = sql.SQL("CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8'")
    create_role = sql.SQL("CREATE ROLE {} LOGIN PASSWORD {} IN ROLE dawam_runtime")
    with psycopg.connect(POSTGRES_URL, autocommit=True) as connection:
        connection.execute(create.format(sql.Identifier(name), sql.Identifier(template_name)))
        upgrade_database(build_database_url(name))
        connection.execute(create_role.format(sql.Identifier(role_name), password))
    return build_database_url(name, role_name, password)


def drop_database(name: str) -> None:
    drop = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    drop_role = sql.SQL("DROP ROLE IF EXISTS {}")
    with psycopg.connect(POSTGRES_URL, autocommit=True) as connection:
        connection.execute(drop.format(sql.Identifier(name)))
        connection.execute(drop_role.format(sql.Identifier(f"{name}_runtime")))


def open_owner_session(name: str) -> Session:
    """Open a session as the schema owner, to whom row-level security does not apply."""
    return Session(create_owner_engine(build_database_url(name)), expire_on_commit=False)
