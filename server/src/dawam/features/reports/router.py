from uuid import UUID

from anyio import to_thread
from fastapi import APIRouter, Response

from dawam.core.dependencies import ContextDep, FromDateQuery, ToDateQuery
from dawam.core.schemas import SchoolDate
from dawam.features.reports import jobs, service
from dawam.features.reports.schemas import (
    AbsenceReport,
    AttendanceReportRequest,
    AttendanceReportStatus,
    CoverReport,
    StudentRecord,
)
from dawam.features.reports.workbook import WORKBOOK_MEDIA_TYPE, WorkbookRequest, build_workbook
from dawam.features.strategies.schemas import StrategyLogEntry

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/absence")
async def get_absence_report(context: ContextDep, date: SchoolDate) -> AbsenceReport:
    return await service.get_absence_report(context, date)


@router.post("/attendance")
async def request_attendance_report(
    context: ContextDep, body: AttendanceReportRequest
) -> AttendanceReportStatus:
    """Return up to 14 days at once. A longer range starts a job, in place of the user's last."""
    return await jobs.request_report(context, body)


@router.get("/attendance/{job_id}")
async def get_attendance_report_status(context: ContextDep, job_id: UUID) -> AttendanceReportStatus:
    """Only the job's requester may read it."""
    return await jobs.get_status(context, job_id)


@router.get("/covers")
async def get_cover_report(
    context: ContextDep, from_date: FromDateQuery, to_date: ToDateQuery
) -> CoverReport:
    return await service.get_cover_report(context, from_date, to_date)


@router.get("/strategies")
async def get_strategy_report(
    context: ContextDep, teacher_id: UUID, from_date: FromDateQuery, to_date: ToDateQuery
) -> list[StrategyLogEntry]:
    return await service.list_strategy_logs(context, teacher_id, from_date, to_date)


@router.get("/students/{student_id}")
async def get_student_record(
    context: ContextDep, student_id: UUID, from_date: FromDateQuery, to_date: ToDateQuery
) -> StudentRecord:
    return await service.get_student_record(context, student_id, from_date, to_date)


@router.post(
    "/workbook", response_class=Response, responses={200: {"content": {WORKBOOK_MEDIA_TYPE: {}}}}
)
async def create_report_workbook(_context: ContextDep, body: WorkbookRequest) -> Response:
    """Convert the tables of a report that the user has loaded to .xlsx. It stores nothing."""
    content = await to_thread.run_sync(build_workbook, body)
    return Response(content, media_type=WORKBOOK_MEDIA_TYPE)
