"""Dated lessons and the covers that stand in for their teachers."""

from migrations import run_script

revision = "0005_timetable"
down_revision = "0004_classes"


def upgrade() -> None:
    run_script("0005_timetable.sql")
