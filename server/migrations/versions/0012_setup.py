"""Rules for editing the calendar, enrolments and the timetable."""

from migrations import run_script

revision = "0012_setup"
down_revision = "0011_accounts"


def upgrade() -> None:
    run_script("0012_setup.sql")
