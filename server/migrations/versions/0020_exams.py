"""Exams and graded answer sheets."""

from migrations import run_script

revision = "0020_exams"
down_revision = "0019_teaching"


def upgrade() -> None:
    run_script("0020_exams.sql")
