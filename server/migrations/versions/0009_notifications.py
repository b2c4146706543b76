"""The outbox, notifications and device tokens."""

from migrations import run_script

revision = "0009_notifications"
down_revision = "0008_audit"


def upgrade() -> None:
    run_script("0009_outbox.sql")
    run_script("0009_notifications.sql")
