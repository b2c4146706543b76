"""Activities, calendar events and recognition."""

from migrations import run_script

revision = "0023_school_life"
down_revision = "0022_plan"


def upgrade() -> None:
    run_script("0023_school_life.sql")
