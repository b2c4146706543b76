"""Incidents and counselling cases."""

from migrations import run_script

revision = "0016_counselling"
down_revision = "0015_covers"


def upgrade() -> None:
    run_script("0016_counselling.sql")
    run_script("0016_counselling_unexcused_days.sql")
