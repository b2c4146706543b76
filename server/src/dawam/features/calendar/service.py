"""School settings, academic years, terms and holidays."""

from uuid import UUID

from sqlalchemy import Delete, delete, update
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import NotFoundError
from dawam.core.live import publish_topics
from dawam.core.queries import delete_record
from dawam.features.calendar.bell_schedules import add_missing_weekdays
from dawam.features.calendar.errors import CalendarRecordInUseError
from dawam.features.calendar.models import AcademicYear, Holiday, NamedDateRange, Term
from dawam.features.calendar.records import publish_calendar_change, upsert_records
from dawam.features.calendar.schemas import (
    AcademicYearDetail,
    AcademicYearInput,
    DateRangeDetail,
    DateRangeInput,
    SchoolSettings,
)
from dawam.features.schools.models import School


async def save_settings(context: Context, settings: SchoolSettings) -> None:
    context.require_permission(Permission.MANAGE_SCHOOL)
    await context.session.exec(
        update(School)
        .where(col(School.id) == context.user.school_id)
        .values(name=settings.name, timezone=settings.timezone, weekdays=sorted(settings.weekdays))
    )
    await add_missing_weekdays(context)
    await publish_topics(context, "me")
    await publish_calendar_change(context)


def describe_range(context: Context, record: NamedDateRange) -> DateRangeDetail:
    is_current = record.starts_on <= context.today <= record.ends_on
    return DateRangeDetail(**record.model_dump(), is_current=is_current)


async def list_years(context: Context) -> list[AcademicYearDetail]:
    session = context.session
    years = await session.exec(select(AcademicYear).order_by(col(AcademicYear.starts_on).desc()))
    terms = (await session.exec(select(Term).order_by(col(Term.starts_on)))).all()
    return [
        AcademicYearDetail(
            **describe_range(context, year).model_dump(),
            terms=[
                describe_range(context, term) for term in terms if term.academic_year_id == year.id
            ],
        )
        for year in years
    ]


async def delete_unreferenced(context: Context, statement: Delete) -> int:
    """Run `statement` and return its row count, unless a foreign key refers to one of the rows."""
    try:
        return (await context.session.exec(statement)).rowcount
    except IntegrityError as error:
        raise CalendarRecordInUseError from error


async def save_year(context: Context, year_id: UUID, year: AcademicYearInput) -> None:
    context.require_permission(Permission.MANAGE_SCHOOL)
    school_id = context.user.school_id
    year_fields = year.model_dump(exclude={"terms"})
    await upsert_records(context, [AcademicYear(id=year_id, school_id=school_id, **year_fields)])
    terms = [
        Term(school_id=school_id, academic_year_id=year_id, **term.model_dump())
        for term in year.terms
    ]
    await delete_unreferenced(
        context,
        delete(Term)
        .where(col(Term.academic_year_id) == year_id)
        .where(col(Term.id).not_in([term.id for term in terms])),
    )
    await upsert_records(context, terms)
    await publish_calendar_change(context)


async def delete_year(context: Context, year_id: UUID) -> None:
    context.require_permission(Permission.MANAGE_SCHOOL)
    await delete_unreferenced(context, delete(Term).where(col(Term.academic_year_id) == year_id))
    statement = delete(AcademicYear).where(col(AcademicYear.id) == year_id)
    if await delete_unreferenced(context, statement) == 0:
        raise NotFoundError(f"AcademicYear {year_id} does not exist.")
    await publish_calendar_change(context)


async def list_holidays(context: Context) -> list[DateRangeDetail]:
    holidays = await context.session.exec(select(Holiday).order_by(col(Holiday.starts_on)))
    return [describe_range(context, holiday) for holiday in holidays]


async def save_holiday(context: Context, holiday_id: UUID, holiday: DateRangeInput) -> None:
    context.require_permission(Permission.MANAGE_SCHOOL)
    record = Holiday(id=holiday_id, school_id=context.user.school_id, **holiday.model_dump())
    await upsert_records(context, [record])
    await publish_calendar_change(context)


async def delete_holiday(context: Context, holiday_id: UUID) -> None:
    context.require_permission(Permission.MANAGE_SCHOOL)
    await delete_record(context.session, Holiday, holiday_id)
    await publish_calendar_change(context)
