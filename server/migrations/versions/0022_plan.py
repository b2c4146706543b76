"""The operational plan and the self-evaluation."""

from migrations import run_script

revision = "0022_plan"
down_revision = "0021_visits"


def upgrade() -> None:
    run_script("0022_plan.sql")
    run_script("0022_plan_framework.sql")
    run_script("0022_plan_computed.sql")
