"""Credentials, sessions and attempt limits."""

from migrations import run_script

revision = "0002_auth"
down_revision = "0001_schools"


def upgrade() -> None:
    run_script("0002_auth.sql")
