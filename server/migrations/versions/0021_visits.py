"""Classroom visits and their rubric."""

from migrations import run_script

revision = "0021_visits"
down_revision = "0020_exams"


def upgrade() -> None:
    run_script("0021_visits.sql")
