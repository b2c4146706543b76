from datetime import timedelta

from sqlalchemy import func, text
from sqlmodel import Session, select

from dawam.core.database import SET_CONTEXT
from dawam.features.schools.models import Assignment, AssignmentKind
from dev.demo.school import DemoSchool

DISCARD_MAIL = text("DELETE FROM outbox_job WHERE school_id = :id AND kind = 'account_mail'")
# Giving the test logins their emails is setup, which the log should not show.
DISCARD_EVENTS = text("DELETE FROM audit_event WHERE school_id = :id AND action = 'email_changed'")


def seed_account_changes(session: Session, demo: DemoSchool) -> None:
    """Make a few changes as the principal, so that the triggers fill the audit log."""
    school_id, principal_id = demo.school.id, demo.staff["principal"].id
    connection = session.connection()
    connection.execute(DISCARD_EVENTS, {"id": school_id})
    earlier = demo.now - timedelta(days=1, minutes=25)
    connection.execute(
        SET_CONTEXT,
        {"user_id": str(principal_id), "school_id": str(school_id), "now": earlier.isoformat()},
    )

    planner, invitee = demo.teachers[-2:]
    session.add(Assignment(school_id=school_id, staff_id=planner.id, kind=AssignmentKind.PLAN))
    session.flush()
    # No code matches this hash, so the invitation stays unused until a leader issues another.
    session.exec(select(func.internal.reset_password(invitee.id, "", None)))
    connection.execute(DISCARD_MAIL, {"id": school_id})

    connection.execute(SET_CONTEXT, {"user_id": "", "school_id": "", "now": demo.now.isoformat()})
