"""Arranges rows as the schema owner, and acts as a user through the API or the runtime role."""

import secrets
from contextlib import contextmanager
from datetime import UTC, date, datetime, time, timedelta
from functools import partialmethod
from zoneinfo import ZoneInfo

import psycopg
from fastapi.encoders import jsonable_encoder
from psycopg.rows import namedtuple_row
from sqlalchemy import text

from dawam.core.security import TokenClaims, encode_token
from dawam.features.auth.models import AuthSession

TODAY = date(2027, 1, 11)  # A Monday.


def at_time(hour, minute=0, day=TODAY):
    """Return that time in Riyadh, the timezone of test schools."""
    return datetime.combine(day, time(hour, minute), ZoneInfo("Asia/Riyadh"))


NOW = at_time(8, 40)  # Ten minutes into period 3.


class Factory:
    def __init__(self, session, settings, client, clock):
        self.session = session
        self.settings = settings
        self.client = client
        self.clock = clock

    def add(self, *rows):
        """Store `rows` and return the first."""
        self.session.add_all(rows)
        self.session.commit()
        return rows[0]

    def update(self, row, **values):
        return self.add(row.sqlmodel_update(values))

    def run_sql(self, sql, **parameters):
        """Run `sql`, with `:name` parameters, as the schema owner."""
        result = self.session.connection().execute(text(sql), parameters)
        rows = result.all() if result.returns_rows else []
        self.session.commit()
        return rows

    def sign_in(self, member):
        expires_at = datetime.now(UTC) + timedelta(hours=1)
        session = self.add(
            AuthSession(
                school_id=member.school_id,
                staff_id=member.id,
                mfa_verified=member.role in ("principal", "deputy"),
                expires_at=expires_at,
            )
        )
        claims = TokenClaims(sub=member.id, school_id=member.school_id, session_id=session.id)
        return SignedInUser(self, member, encode_token(self.settings, claims, "api"))


class SignedInUser:
    def __init__(self, factory, member, token):
        self.factory = factory
        self.member = member
        self.id = member.id
        self.token = token

    def send_request(self, method, path, json=None, **options):
        """Call the API. `json` may hold UUIDs, dates and enums."""
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return self.factory.client.request(
            method, path, json=jsonable_encoder(json), headers=headers, **options
        )

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    @contextmanager
    def connect(self):
        """Open a transaction as the runtime role in this user's context."""
        with psycopg.connect(self.factory.settings.database_url) as connection:
            connection.execute(
                """SELECT set_config('app.user_id', %s, true),
                    set_config('app.school_id', %s, true), set_config('app.now', %s, true)""",
                [str(self.id), str(self.member.school_id), self.factory.clock.now.isoformat()],
            )
            yield connection

    def run_sql(self, sql, *parameters):
        """Run `sql`, with `%s` parameters, as the runtime role in this user's context."""
        with self.connect() as connection:
            cursor = connection.cursor(row_factory=namedtuple_row).execute(sql, parameters or None)
            return cursor.fetchall() if cursor.description else []


def generate_email():
    return f"{secrets.token_hex(8)}@school.example"
