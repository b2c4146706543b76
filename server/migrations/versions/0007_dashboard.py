"""Daily totals and the dashboard."""

from migrations import run_script

revision = "0007_dashboard"
down_revision = "0006_sheets"


def upgrade() -> None:
    run_script("0007_dashboard.sql")
