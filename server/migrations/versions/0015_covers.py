"""Staff absences and cover distribution."""

from migrations import run_script

revision = "0015_covers"
down_revision = "0014_imports"


def upgrade() -> None:
    run_script("0015_covers.sql")
    run_script("0015_covers_sync.sql")
