"""A PUT creates or replaces the record with the client-chosen id, so a retry is harmless."""

from uuid import UUID

from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.features.calendar import bell_schedules, service
from dawam.features.calendar.schemas import (
    AcademicYearDetail,
    AcademicYearInput,
    BellScheduleDetail,
    BellScheduleInput,
    DateRangeDetail,
    DateRangeInput,
    SchoolSettings,
)

router = APIRouter(tags=["calendar"])


@router.put("/school/settings", status_code=204)
async def save_school_settings(context: ContextDep, body: SchoolSettings) -> None:
    await service.save_settings(context, body)


@router.get("/academic-years")
async def list_academic_years(context: ContextDep) -> list[AcademicYearDetail]:
    """The latest year first, each with its terms in date order."""
    return await service.list_years(context)


@router.put("/academic-years/{year_id}", status_code=204)
async def save_academic_year(context: ContextDep, year_id: UUID, body: AcademicYearInput) -> None:
    """Save the year and all of its terms. A stored term that is left out is deleted."""
    await service.save_year(context, year_id, body)


@router.delete("/academic-years/{year_id}", status_code=204)
async def delete_academic_year(context: ContextDep, year_id: UUID) -> None:
    await service.delete_year(context, year_id)


@router.get("/holidays")
async def list_holidays(context: ContextDep) -> list[DateRangeDetail]:
    return await service.list_holidays(context)


@router.put("/holidays/{holiday_id}", status_code=204)
async def save_holiday(context: ContextDep, holiday_id: UUID, body: DateRangeInput) -> None:
    await service.save_holiday(context, holiday_id, body)


@router.delete("/holidays/{holiday_id}", status_code=204)
async def delete_holiday(context: ContextDep, holiday_id: UUID) -> None:
    await service.delete_holiday(context, holiday_id)


@router.get("/bell-schedules")
async def list_bell_schedules(context: ContextDep) -> list[BellScheduleDetail]:
    """The default schedule, then the dated ones from the latest."""
    return await bell_schedules.list_schedules(context)


@router.put("/bell-schedules/{schedule_id}", status_code=204)
async def save_bell_schedule(
    context: ContextDep, schedule_id: UUID, body: BellScheduleInput
) -> None:
    await bell_schedules.save_schedule(context, schedule_id, body)


@router.delete("/bell-schedules/{schedule_id}", status_code=204)
async def delete_bell_schedule(context: ContextDep, schedule_id: UUID) -> None:
    await bell_schedules.delete_schedule(context, schedule_id)
