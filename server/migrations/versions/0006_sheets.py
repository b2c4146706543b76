"""Lesson sheets and their entries."""

from migrations import run_script

revision = "0006_sheets"
down_revision = "0005_timetable"


def upgrade() -> None:
    run_script("0006_sheets.sql")
    run_script("0006_sheets_functions.sql")
