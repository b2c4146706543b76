from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlmodel import Session

from dawam.features.calendar.models import AcademicYear, BellSchedule, Holiday, Period, Term
from dev.demo_time import DEMO_WEEKDAYS, get_weekday

PERIOD_COUNT = 7
RECESS_AFTER_PERIOD = 3
RECESS_LENGTH = timedelta(minutes=20)
RAMADAN_DATES = (date(2027, 2, 8), date(2027, 3, 8))


def add_bell_schedule(
    session: Session, schedule: BellSchedule, first_bell: time, period_minutes: int
) -> None:
    session.add(schedule)
    session.flush()
    starts_at = datetime.combine(date.min, first_bell)
    for period_index in range(1, PERIOD_COUNT + 1):
        ends_at = starts_at + timedelta(minutes=period_minutes)
        session.add_all(
            Period(
                school_id=schedule.school_id,
                bell_schedule_id=schedule.id,
                weekday=weekday,
                period_index=period_index,
                start_time=starts_at.time(),
                end_time=ends_at.time(),
            )
            for weekday in DEMO_WEEKDAYS
        )
        starts_at = ends_at + RECESS_LENGTH if period_index == RECESS_AFTER_PERIOD else ends_at


def add_year(session: Session, school_id: UUID, starts_on: date, ends_on: date) -> AcademicYear:
    """Add a year of two terms. The second starts 20 weeks before the year ends."""
    name = f"{starts_on.year}–{starts_on.year + 1}"
    year = AcademicYear(school_id=school_id, name=name, starts_on=starts_on, ends_on=ends_on)
    session.add(year)
    session.flush()
    second_term_start = ends_on - timedelta(weeks=20, days=-1)
    for name, term_start, term_end in [
        ("الفصل الدراسي الأول", starts_on, second_term_start - timedelta(days=1)),
        ("الفصل الدراسي الثاني", second_term_start, ends_on),
    ]:
        session.add(
            Term(
                school_id=school_id,
                academic_year_id=year.id,
                name=name,
                starts_on=term_start,
                ends_on=term_end,
            )
        )
    return year


def add_years(
    session: Session, school_id: UUID, today: date, history_day_count: int
) -> tuple[AcademicYear, AcademicYear]:
    """Add the previous and the current year; `today` is in the fifth week of the second term."""
    week_start = today - timedelta(days=get_weekday(today))
    starts_on = week_start - timedelta(weeks=max(20, history_day_count // 7 + 1))
    previous_start = starts_on - timedelta(weeks=52)
    return (
        add_year(session, school_id, previous_start, previous_start + timedelta(weeks=36, days=-1)),
        add_year(session, school_id, starts_on, week_start + timedelta(weeks=16, days=-1)),
    )


def add_bells_and_holidays(session: Session, school_id: UUID, today: date) -> None:
    add_bell_schedule(
        session, BellSchedule(school_id=school_id, name="التوقيت المعتاد"), time(7), 45
    )
    starts_on, ends_on = RAMADAN_DATES
    if today + timedelta(weeks=1) < starts_on:
        ramadan = BellSchedule(
            school_id=school_id, name="توقيت رمضان", starts_on=starts_on, ends_on=ends_on
        )
        add_bell_schedule(session, ramadan, time(9), 30)
    holiday_date = today + timedelta(weeks=2, days=4 - get_weekday(today))
    session.add(
        Holiday(
            school_id=school_id,
            name="إجازة نهاية أسبوع مطولة",
            starts_on=holiday_date,
            ends_on=holiday_date + timedelta(days=3),
        )
    )
