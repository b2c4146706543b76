from uuid import UUID

from dawam.core.context import Context
from dawam.core.queries import run_sql
from dawam.features.exits import queries
from dawam.features.exits.schemas import OpenPass, PassCreate
from dawam.features.sheets.keys import parse_sheet_id


async def list_open_passes(context: Context, sheet_id: str) -> list[OpenPass]:
    key = parse_sheet_id(sheet_id)
    rows = await run_sql(context.session, queries.LIST_OPEN_PASSES, **key._asdict())
    return [OpenPass.model_validate(row) for row in rows]


async def start_pass(context: Context, body: PassCreate) -> None:
    await run_sql(
        context.session,
        queries.START_PASS,
        id=body.id,
        student_id=body.student_id,
        destination=body.destination.value,
        **parse_sheet_id(body.sheet_id)._asdict(),
    )


async def end_pass(context: Context, pass_id: UUID) -> None:
    await run_sql(context.session, "SELECT app.end_classroom_pass(:id)", id=pass_id)
