"""Assessments and scores."""

from migrations import run_script

revision = "0018_grades"
down_revision = "0017_exits"


def upgrade() -> None:
    run_script("0018_grades.sql")
