"""Guardian contacts, student search, late arrivals and excuses."""

from migrations import run_script

revision = "0013_students"
down_revision = "0012_setup"


def upgrade() -> None:
    run_script("0013_students.sql")
    run_script("0013_students_marks.sql")
    run_script("0013_students_triggers.sql")
