from typing import Any
from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import InvalidRequestError, NotFoundError
from dawam.core.live import publish_topics
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import get_record, insert_record, run_sql, update_record
from dawam.features.counselling import queries
from dawam.features.counselling.absence_alerts import record_follow_up
from dawam.features.counselling.errors import CaseClosedError
from dawam.features.counselling.incidents import handle_incident
from dawam.features.counselling.models import CaseNote, CaseNoteKind, CounsellingCase, Incident
from dawam.features.counselling.schemas import (
    CaseCreate,
    CaseDetail,
    CaseFilter,
    CaseSummary,
    CaseUpdate,
)


async def list_cases(
    context: Context, student_id: UUID | None, case_filter: CaseFilter | None, page: PageRequest
) -> Page[CaseSummary]:
    context.require_permission(Permission.MANAGE_STUDENT_AFFAIRS)
    rows = await run_sql(
        context.session,
        queries.LIST_CASES,
        student_id=student_id,
        case_filter=case_filter and case_filter.value,
        today=context.today,
        offset=page.offset,
        limit=page.fetch_limit,
    )
    return page.build_page([CaseSummary.model_validate(row) for row in rows])


async def get_case(context: Context, case_id: UUID) -> CaseDetail:
    context.require_permission(Permission.MANAGE_STUDENT_AFFAIRS)
    rows = await run_sql(context.session, queries.GET_CASE, id=case_id, today=context.today)
    if not rows:
        raise NotFoundError(f"Case {case_id} does not exist or is not readable.")
    notes = await run_sql(context.session, queries.LIST_CASE_NOTES, case_id=case_id)
    return CaseDetail.model_validate(rows[0]._asdict() | {"notes": notes})


async def lock_case(context: Context, case_id: UUID) -> CounsellingCase:
    context.require_permission(Permission.MANAGE_STUDENT_AFFAIRS)
    case = await context.session.get(CounsellingCase, case_id, with_for_update=True)
    if case is None:
        raise NotFoundError(f"Case {case_id} does not exist or is not readable.")
    return case


async def publish_cases(context: Context) -> None:
    # Each incident carries its student's open case.
    await publish_topics(
        context, "counselling", "incidents", permission=Permission.MANAGE_STUDENT_AFFAIRS
    )


async def save_columns(context: Context, case_id: UUID, values: dict[str, Any]) -> None:
    await update_record(context.session, CounsellingCase, case_id, values)
    await publish_cases(context)


async def insert_note(
    context: Context, case: CounsellingCase, kind: CaseNoteKind, values: dict[str, Any]
) -> None:
    """Add a note to the timeline, and mark the referral or alert that it answers as handled."""
    defaults: dict[str, Any] = {"date": context.today, "text": ""}
    note = CaseNote(
        school_id=case.school_id,
        case_id=case.id,
        author_id=context.user.id,
        kind=kind,
        created_at=context.now,
        **defaults | values,
    )
    _, is_created = await insert_record(context.session, note)
    if not is_created:
        # After a timeout the author may have edited the form, or made the note confidential.
        edits = note.model_dump(include={"date", "text", "is_confidential"})
        await update_record(context.session, CaseNote, note.id, edits)
    if note.absence_threshold:
        await record_follow_up(context, case.student_id, note.absence_threshold)
    if note.incident_id:
        incident = await get_record(context.session, Incident, note.incident_id)
        if incident.student_id != case.student_id:
            raise InvalidRequestError(f"incident_id {incident.id} belongs to another student.")
        if not incident.handled_at:
            await handle_incident(context, incident.id, outcome="")


async def open_case(context: Context, body: CaseCreate) -> None:
    context.require_permission(Permission.MANAGE_STUDENT_AFFAIRS)
    case = CounsellingCase(
        school_id=context.user.school_id,
        opened_at=context.now,
        **body.model_dump(include={"id", "student_id", "topic", "follow_up_on"}),
    )
    _, is_created = await insert_record(context.session, case)
    if is_created:
        source = body.model_dump(include={"incident_id", "absence_threshold"})
        await insert_note(context, case, CaseNoteKind.OPENING, source | {"text": body.summary})
        await publish_cases(context)


async def update_case(context: Context, case_id: UUID, body: CaseUpdate) -> None:
    if (await lock_case(context, case_id)).closed_at:
        raise CaseClosedError
    await save_columns(context, case_id, body.model_dump())


async def close_case(context: Context, case_id: UUID, outcome: str) -> None:
    case = await lock_case(context, case_id)
    if case.closed_at:
        raise CaseClosedError
    await insert_note(context, case, CaseNoteKind.CLOSING, {"text": outcome})
    await save_columns(context, case_id, {"closed_at": context.now, "follow_up_on": None})


async def reopen_case(context: Context, case_id: UUID) -> None:
    case = await lock_case(context, case_id)
    if case.closed_at:
        await insert_note(context, case, CaseNoteKind.REOPENING, {})
        await save_columns(context, case_id, {"closed_at": None})
