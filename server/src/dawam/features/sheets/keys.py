"""A sheet's id spells its class, date and period, so it is known before the sheet is stored."""

import datetime as dt
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter

from dawam.core.errors import NotFoundError
from dawam.core.schemas import PeriodIndex, SchoolDate

key_adapter = TypeAdapter(tuple[UUID, SchoolDate, PeriodIndex])


class SheetKey(NamedTuple):
    class_id: UUID
    date: dt.date
    period_index: int


def format_sheet_id(class_id: UUID, date: dt.date, period_index: int) -> str:
    return f"{class_id}_{date}_{period_index}"


def parse_sheet_id(sheet_id: str) -> SheetKey:
    try:
        return SheetKey(*key_adapter.validate_python(sheet_id.split("_")))
    except ValueError as error:
        raise NotFoundError("sheet_id must be <class id>_<date>_<period index>.") from error
