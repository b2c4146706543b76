"""The seeders that add each feature's records to a school, in the order in which they run."""

from collections.abc import Callable

from sqlmodel import Session

from dev.demo.accounts import seed_account_changes
from dev.demo.counselling import seed_counselling
from dev.demo.covers import seed_covers
from dev.demo.exams import seed_exams
from dev.demo.exits import seed_exits
from dev.demo.grades import seed_grades
from dev.demo.notifications import seed_notifications
from dev.demo.plan import seed_plan, seed_self_evaluation
from dev.demo.school import DemoSchool
from dev.demo.school_life import seed_school_life
from dev.demo.sheets import seed_admin_entries
from dev.demo.students import seed_students
from dev.demo.teaching import seed_nominations, seed_strategy_logs
from dev.demo.visits import seed_visits

FEATURE_SEEDERS: list[Callable[[Session, DemoSchool], None]] = [
    seed_account_changes,
    seed_admin_entries,
    seed_notifications,
    seed_covers,
    seed_grades,
    seed_strategy_logs,
    seed_nominations,
    seed_plan,
    seed_self_evaluation,
    seed_exams,
    seed_students,
    seed_exits,
    seed_counselling,
    seed_visits,
    seed_school_life,
]
