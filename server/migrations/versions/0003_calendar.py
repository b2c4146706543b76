"""Academic years, terms, holidays and bell schedules."""

from migrations import run_script

revision = "0003_calendar"
down_revision = "0002_auth"


def upgrade() -> None:
    run_script("0003_calendar.sql")
