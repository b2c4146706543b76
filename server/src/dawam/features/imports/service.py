from collections import Counter, defaultdict
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from pydantic import TypeAdapter
from sqlmodel import col, delete

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.queries import get_record, run_sql
from dawam.features.imports.errors import UnresolvedMappingError, WithdrawalRefusedError
from dawam.features.imports.models import ImportMapping, ImportUpload
from dawam.features.imports.parsing.layouts import ImportKind
from dawam.features.imports.parsing.reader import read_file
from dawam.features.imports.parsing.records import Record
from dawam.features.imports.parsing.rows import RowErrorCode
from dawam.features.imports.plan import ImportPlan
from dawam.features.imports.schemas import (
    ImportCounts,
    ImportMappings,
    ImportOptions,
    ImportPreview,
    ImportResult,
)
from dawam.features.imports.staff_plan import plan_staff
from dawam.features.imports.students_plan import plan_students
from dawam.features.imports.timetable_plan import plan_timetable

MAX_LISTED_COUNT = 2000
PERMISSIONS = {
    ImportKind.STUDENTS: Permission.MANAGE_STUDENTS,
    ImportKind.STAFF: Permission.MANAGE_STAFF,
    ImportKind.TIMETABLE: Permission.MANAGE_SCHOOL,
}
LOCK_IMPORTS = "SELECT pg_advisory_xact_lock(hashtextextended('imports:' || :school_id, 0))"

records_adapter = TypeAdapter(list[Record])
# Each reader is a process with its own memory limit.
reader_limiter = CapacityLimiter(2)


async def store_upload(context: Context, kind: ImportKind, content: bytes) -> UUID:
    """Store the known columns of `content` in place of the user's last upload of `kind`."""
    context.require_permission(PERMISSIONS[kind])
    records = await to_thread.run_sync(read_file, kind, content, limiter=reader_limiter)
    await context.session.exec(delete(ImportUpload).where(col(ImportUpload.kind) == kind))
    upload = ImportUpload(
        school_id=context.user.school_id,
        uploaded_by=context.user.id,
        kind=kind,
        records_json=records_adapter.dump_json(records).decode(),
        uploaded_at=context.now,
    )
    context.session.add(upload)
    return upload.id


async def add_saved_mappings(
    context: Context, kind: ImportKind, options: ImportOptions
) -> ImportOptions:
    """Return `options` on top of the mappings of the school's earlier imports."""
    stored = await context.session.get(ImportMapping, (context.user.school_id, kind))
    saved = ImportMappings.model_validate(stored.mappings if stored else {})
    return options.model_copy(
        update={
            "grades": saved.grades | options.grades,
            "classes": saved.classes | options.classes,
            "teachers": saved.teachers | options.teachers,
            "first_grade": options.first_grade or saved.first_grade,
        }
    )


async def build_plan(context: Context, upload: ImportUpload, options: ImportOptions) -> ImportPlan:
    records = records_adapter.validate_json(upload.records_json)
    match upload.kind:
        case ImportKind.STUDENTS:
            return await plan_students(context, records, options)
        case ImportKind.STAFF:
            return await plan_staff(context, records, options)
        case ImportKind.TIMETABLE:
            return await plan_timetable(context, records, options)


def build_preview(upload: ImportUpload, plan: ImportPlan) -> ImportPreview:
    review = plan.build_review()
    changes_by_status = defaultdict(list)
    for change in review.changes:
        changes_by_status[change.status].append(change)
    errors = sorted(review.errors, key=lambda error: (error.sheet or "", error.row))
    listed = {
        "changes": [
            item for items in changes_by_status.values() for item in items[:MAX_LISTED_COUNT]
        ],
        "errors": errors[:MAX_LISTED_COUNT],
    }
    return ImportPreview(
        **dict(review) | listed,
        kind=upload.kind,
        counts=ImportCounts(**Counter(change.status.value for change in review.changes)),
        error_count=len(errors),
        skipped_row_count=sum(error.code != RowErrorCode.PHONE_IGNORED for error in errors),
        unresolved_count=sum(match.grade is None for match in review.grades)
        + sum(match.school_class is None for match in review.classes),
    )


async def preview_import(
    context: Context, upload_id: UUID, options: ImportOptions
) -> ImportPreview:
    upload = await get_record(context.session, ImportUpload, upload_id)
    options = await add_saved_mappings(context, upload.kind, options)
    plan = await build_plan(context, upload, options)
    return await to_thread.run_sync(build_preview, upload, plan)


async def commit_import(context: Context, upload_id: UUID, options: ImportOptions) -> ImportResult:
    await run_sql(context.session, LOCK_IMPORTS, school_id=str(context.user.school_id))
    upload = await get_record(context.session, ImportUpload, upload_id)
    options = await add_saved_mappings(context, upload.kind, options)
    plan = await build_plan(context, upload, options)
    preview = await to_thread.run_sync(build_preview, upload, plan)
    if any(match.school_class is None for match in preview.classes):
        raise UnresolvedMappingError
    if options.withdraw_missing and preview.skipped_row_count:
        raise WithdrawalRefusedError

    outcome = await plan.apply_changes(context)
    options.teachers |= outcome.teacher_ids
    mappings = options.model_dump(mode="json", include=set(ImportMappings.model_fields))
    await context.session.merge(
        ImportMapping(school_id=context.user.school_id, kind=upload.kind, mappings=mappings)
    )
    return ImportResult(
        counts=preview.counts,
        skipped_row_count=preview.skipped_row_count,
        new_class_count=preview.new_class_count,
        new_teacher_count=outcome.new_teacher_count,
        withdrawn_count=outcome.withdrawn_count,
        invitations=outcome.invitations,
    )
