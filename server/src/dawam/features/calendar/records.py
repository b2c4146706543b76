"""Writes that years, terms, holidays and bell schedules share."""

from collections.abc import Sequence

from sqlalchemy.dialects.postgresql import insert

from dawam.core.context import Context
from dawam.core.live import publish_topics
from dawam.core.models import SchoolRecord


async def upsert_records(context: Context, records: Sequence[SchoolRecord]) -> None:
    """Insert `records`, all of one model, or replace those whose client-chosen id is stored."""
    rows = [record.model_dump() for record in records]
    statement = insert(type(records[0])).values(rows)
    new_values = {column: statement.excluded[column] for column in rows[0] if column != "id"}
    await context.session.exec(
        statement.on_conflict_do_update(index_elements=["id"], set_=new_values)
    )


async def publish_calendar_change(context: Context) -> None:
    await publish_topics(context, "calendar", "agenda", "timetable", "sheets", "dashboard", "setup")
