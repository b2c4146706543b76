"""The append-only audit log."""

from migrations import run_script

revision = "0008_audit"
down_revision = "0007_dashboard"


def upgrade() -> None:
    run_script("0008_audit.sql")
