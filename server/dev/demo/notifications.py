from datetime import timedelta

from sqlmodel import Session

from dawam.features.notifications.models import Notification
from dev.demo.school import DemoSchool, insert_rows


def seed_notifications(session: Session, demo: DemoSchool) -> None:
    """Every teacher has read of one timetable change, and has not yet seen yesterday's."""
    notifications = []
    for age, is_read in ((timedelta(hours=19), False), (timedelta(days=14, hours=-3), True)):
        created_at = demo.now - age
        notifications += [
            Notification(
                school_id=demo.school.id,
                staff_id=teacher.id,
                kind="timetable_changed",
                params={"from_date": (created_at.date() + timedelta(days=1)).isoformat()},
                created_at=created_at,
                read_at=created_at + timedelta(minutes=20) if is_read else None,
            )
            for teacher in demo.teachers
        ]
    insert_rows(session, notifications)
