"""Uploaded files."""

from migrations import run_script

revision = "0010_media"
down_revision = "0009_notifications"


def upgrade() -> None:
    run_script("0010_media.sql")
