"""Classes, students and dated enrolments."""

from migrations import run_script

revision = "0004_classes"
down_revision = "0003_calendar"


def upgrade() -> None:
    run_script("0004_classes.sql")
