"""Schools, staff, assignments and the permissions that policies check."""

from migrations import run_script

revision = "0001_schools"
down_revision = None


def upgrade() -> None:
    run_script("0001_schools.sql")
