"""Exit permits, the gate and classroom passes."""

from migrations import run_script

revision = "0017_exits"
down_revision = "0016_counselling"


def upgrade() -> None:
    run_script("0017_exits.sql")
    run_script("0017_exits_gate.sql")
    run_script("0017_exits_passes.sql")
    run_script("0017_exits_triggers.sql")
