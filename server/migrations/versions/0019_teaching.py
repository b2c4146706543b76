"""Strategy logs and gifted nominations."""

from migrations import run_script

revision = "0019_teaching"
down_revision = "0018_grades"


def upgrade() -> None:
    run_script("0019_teaching.sql")
