"""Account administration, activation codes and their audit trail."""

from migrations import run_script

revision = "0011_accounts"
down_revision = "0010_media"


def upgrade() -> None:
    run_script("0011_accounts.sql")
    run_script("0011_accounts_codes.sql")
    run_script("0011_accounts_audit.sql")
