"""Query helpers that every feature shares."""

from collections.abc import Sequence
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Row, TextClause, delete, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from dawam.core.errors import ConflictError, NotFoundError
from dawam.core.models import SchoolRecord

RecordT = TypeVar("RecordT", bound=SchoolRecord)


@cache
def parse_sql(sql: str) -> TextClause:
    return text(sql)


async def run_sql(session: AsyncSession, sql: str, /, **parameters: object) -> Sequence[Row[Any]]:
    """Run a constant SQL string with bound `:name` parameters and return its rows, if any."""
    await session.flush()
    connection = await session.connection()
    result = await connection.execute(parse_sql(sql), parameters)
    return result.all() if result.returns_rows else []


async def fetch_value(session: AsyncSession, sql: str, /, **parameters: object) -> Any:  # noqa: ANN401
    """Return the first column of the first row, or None if there is no row."""
    rows = await run_sql(session, sql, **parameters)
    return rows[0][0] if rows else None


async def get_record(session: AsyncSession, model: type[RecordT], record_id: UUID) -> RecordT:
    record = await session.get(model, record_id)
    if record is None:
        raise NotFoundError(f"{model.__name__} {record_id} does not exist or is not readable.")
    return record


async def insert_record(session: AsyncSession, record: RecordT) -> tuple[RecordT, bool]:
    """Insert `record` unless its client-chosen id is stored, so that a retry creates nothing.

    Returns the stored record and whether this call created it.
    """
    model = type(record)
    statement = (
        insert(model).values(record.model_dump()).on_conflict_do_nothing(index_elements=["id"])
    )
    result = await session.exec(statement.execution_options(preserve_rowcount=True))
    stored_record = await session.get(model, record.id)
    if stored_record is None:
        raise ConflictError(f"{model.__name__} id {record.id} is in use.")
    return stored_record, result.rowcount == 1


async def update_record(
    session: AsyncSession, model: type[RecordT], record_id: UUID, values: dict[str, Any]
) -> RecordT:
    statement = update(model).where(col(model.id) == record_id).values(values).returning(model)
    record: RecordT | None = await session.scalar(statement)
    if record is None:
        raise NotFoundError(f"{model.__name__} {record_id} does not exist or is not writable.")
    return record


async def delete_record(session: AsyncSession, model: type[RecordT], record_id: UUID) -> None:
    result = await session.exec(delete(model).where(col(model.id) == record_id))
    if result.rowcount == 0:
        raise NotFoundError(f"{model.__name__} {record_id} does not exist or is not writable.")
