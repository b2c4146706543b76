from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session, col, select

from dawam.features.covers.models import TeacherAbsence
from dawam.features.covers.proposal import Slot, Teacher, propose_covers
from dawam.features.covers.queries import LIST_TEACHERS
from dawam.features.schools.models import StaffDetail, StaffMember
from dawam.features.timetable.models import CoverAssignment, CoverState
from dev.demo.school import DemoSchool

HISTORY_DAY_COUNT = 21
LAST_PERIOD_INDEX = 7

GET_CURRENT_PERIOD = text("""
    SELECT coalesce(max(period_index), 0) FROM app.resolve_periods(:school_id, :date, :date)
    WHERE starts_at <= :now
""")


def add_absence(
    session: Session, teacher: StaffMember, day: date, first_period_index: int | None = None
) -> list[CoverAssignment]:
    """Return the covers that the absence opens."""
    session.add(
        TeacherAbsence(
            school_id=teacher.school_id,
            staff_id=teacher.id,
            starts_on=day,
            ends_on=day,
            first_period_index=first_period_index,
            last_period_index=first_period_index and LAST_PERIOD_INDEX,
        )
    )
    covers = select(CoverAssignment).where(
        CoverAssignment.absent_teacher_id == teacher.id, CoverAssignment.date == day
    )
    return list(session.exec(covers.order_by(col(CoverAssignment.period_index))))


def fill_covers(
    session: Session, demo: DemoSchool, day: date, covers: list[CoverAssignment], ids: set[UUID]
) -> None:
    """Give `covers` to the fairest of the teachers in `ids`, who acknowledge them."""
    session.flush()
    parameters = {"school_id": demo.school.id, "date": day}
    rows = session.connection().execute(text(LIST_TEACHERS), parameters)
    teachers = [Teacher(**row._asdict()) for row in rows if row.id in ids]
    slots = [Slot(cover.id, cover.period_index) for cover in covers]
    rankings = propose_covers(slots, teachers, demo.school.cover_weekly_limit)
    for cover in covers:
        if teacher := rankings[cover.id].first_choice:
            cover.sqlmodel_update(
                {"cover_teacher_id": teacher.id, "state": CoverState.ACKNOWLEDGED}
            )


def list_periods(demo: DemoSchool, teacher: StaffMember) -> set[int]:
    weekday = demo.today.isoweekday() % 7
    return {
        lesson.period_index
        for lesson in demo.lessons
        if lesson.teacher_id == teacher.id and lesson.weekday == weekday
    }


def seed_today(session: Session, demo: DemoSchool, colleagues: list[StaffMember]) -> None:
    """One teacher is away and covered, once by the demo teacher. Another's covers are open."""
    parameters = {"school_id": demo.school.id, "date": demo.today, "now": demo.now}
    current_period = session.connection().execute(GET_CURRENT_PERIOD, parameters).scalar_one()
    teacher = demo.staff["teacher"]
    later_periods = set(range(current_period + 1, LAST_PERIOD_INDEX + 1))
    free_periods = later_periods - list_periods(demo, teacher)

    away = max(colleagues, key=lambda member: len(list_periods(demo, member) & free_periods))
    others = [member for member in colleagues if member is not away]
    leaving = max(others, key=lambda member: len(list_periods(demo, member) & later_periods))
    add_absence(session, leaving, demo.today, min(later_periods, default=LAST_PERIOD_INDEX))
    covers = add_absence(session, away, demo.today)

    if own_cover := next((cover for cover in covers if cover.period_index in free_periods), None):
        own_cover.sqlmodel_update({"cover_teacher_id": teacher.id, "state": CoverState.ASSIGNED})
        covers.remove(own_cover)
    fill_covers(session, demo, demo.today, covers, {member.id for member in others})


def seed_covers(session: Session, demo: DemoSchool) -> None:
    # The first two teachers have logins, and are never absent.
    *colleagues, exempt = demo.teachers[2:]
    session.get_one(StaffDetail, exempt.id).sqlmodel_update(
        {"cover_exempt": True, "exempt_reason": "رائد النشاط"}
    )
    for days_ago in range(HISTORY_DAY_COUNT, 0, -1):
        day = demo.today - timedelta(days=days_ago)
        if day.isoweekday() % 7 in demo.school.weekdays:
            covers = add_absence(session, demo.random.choice(colleagues), day)
            candidates = demo.teachers if days_ago > 7 else colleagues
            fill_covers(session, demo, day, covers, {member.id for member in candidates})
    seed_today(session, demo, colleagues)
