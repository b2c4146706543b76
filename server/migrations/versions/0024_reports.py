"""Report jobs."""

from migrations import run_script

revision = "0024_reports"
down_revision = "0023_school_life"


def upgrade() -> None:
    run_script("0024_reports.sql")
