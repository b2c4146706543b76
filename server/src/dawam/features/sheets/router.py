from fastapi import APIRouter

from dawam.core.dependencies import ContextDep, FromDateQuery, ToDateQuery
from dawam.features.sheets import service
from dawam.features.sheets.keys import parse_sheet_id
from dawam.features.sheets.schemas import EntryEdits, Sheet, SheetSubmission

router = APIRouter(prefix="/sheets", tags=["sheets"])


@router.get("")
async def list_own_sheets(
    context: ContextDep, from_date: FromDateQuery, to_date: ToDateQuery
) -> list[Sheet]:
    """The user's own and covered sheets over at most 14 days, for offline use."""
    return await service.list_own_sheets(context, from_date, to_date)


@router.get("/{sheet_id}/entries")
async def get_sheet(context: ContextDep, sheet_id: str) -> Sheet:
    return await service.get_sheet(context, parse_sheet_id(sheet_id))


@router.put("/{sheet_id}/entries")
async def save_entries(context: ContextDep, sheet_id: str, body: EntryEdits) -> Sheet:
    """Apply all of the edits or none. Per field, the later `edited_at` wins."""
    return await service.save_entries(context, parse_sheet_id(sheet_id), body.edits)


@router.post("/{sheet_id}/submit")
async def submit_sheet(
    context: ContextDep, sheet_id: str, body: SheetSubmission | None = None
) -> Sheet:
    client_time = body.submitted_at if body else context.now
    return await service.submit_sheet(context, parse_sheet_id(sheet_id), client_time)
