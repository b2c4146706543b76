"""Account administration, activation codes and mail relays."""

from migrations import run_script

revision = "0011_accounts"
down_revision = "0010_media"


def upgrade() -> None:
    run_script("0011_accounts.sql")
