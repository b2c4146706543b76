"""Answers a short attendance report at once, and runs a long one on the worker."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.queries import get_record, update_record
from dawam.core.schemas import check_date_range
from dawam.features.outbox.jobs import Job, JobKind
from dawam.features.outbox.models import JobState
from dawam.features.outbox.service import enqueue_job
from dawam.features.reports.attendance import build_attendance_report, split_range
from dawam.features.reports.models import ReportJob
from dawam.features.reports.schemas import (
    MAX_DAY_COUNT,
    AttendanceReport,
    AttendanceReportRequest,
    AttendanceReportStatus,
)


async def update_job(context: Context, job: Job, **values: object) -> None:
    """Commit `values`. Raises `NotFoundError`, which ends the job, once a later one replaces it."""
    await update_record(context.session, ReportJob, UUID(job.payload["job_id"]), values)
    await context.session.commit()


async def run_report_job(job: Job) -> None:
    request = AttendanceReportRequest.model_validate(job.payload["request"])
    async with job.open_context() as context:
        await update_job(context, job, progress=0)
        report = await build_attendance_report(
            context, request, lambda progress: update_job(context, job, progress=progress)
        )
        await update_job(context, job, state=JobState.DONE, result_json=report.model_dump_json())


async def mark_job_failed(job: Job, _error: Exception) -> None:
    async with job.open_context() as context:
        if await context.session.get(ReportJob, UUID(job.payload["job_id"])):
            await update_job(context, job, state=JobState.FAILED, result_json=None)


REPORT_JOB = JobKind("attendance_report", run_report_job, timedelta(minutes=2), mark_job_failed)


async def request_report(
    context: Context, request: AttendanceReportRequest
) -> AttendanceReportStatus:
    context.require_permission(Permission.READ_SHEETS)
    check_date_range(request.from_date, request.to_date, MAX_DAY_COUNT)
    if len(split_range(request)) == 1:
        report = await build_attendance_report(context, request)
        return AttendanceReportStatus(job_id=None, state=JobState.DONE, progress=1, report=report)

    user = context.user
    await context.session.exec(delete(ReportJob).where(col(ReportJob.requested_by) == user.id))
    record = ReportJob(school_id=user.school_id, requested_by=user.id, requested_at=context.now)
    context.session.add(record)
    await enqueue_job(context, REPORT_JOB, {"job_id": record.id, "request": request})
    return await get_status(context, record.id)


async def get_status(context: Context, job_id: UUID) -> AttendanceReportStatus:
    record = await get_record(context.session, ReportJob, job_id)
    result_json = record.result_json
    return AttendanceReportStatus(
        job_id=record.id,
        state=record.state,
        progress=record.progress,
        report=AttendanceReport.model_validate_json(result_json) if result_json else None,
    )
