"""Imports of students, staff and timetables."""

from migrations import run_script

revision = "0014_imports"
down_revision = "0013_students"


def upgrade() -> None:
    run_script("0014_imports.sql")
