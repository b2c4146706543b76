"""What the three row parsers share."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from enum import StrEnum, auto
from typing import Generic, TypeVar

from dawam.core.schemas import ResponseSchema
from dawam.features.imports.parsing.layouts import ImportColumn
from dawam.features.imports.parsing.limits import MAX_TEXT_LENGTH
from dawam.features.imports.parsing.records import Record

RowT = TypeVar("RowT")
ValueT = TypeVar("ValueT")

# Arabic saved in a Western encoding becomes "?"; UTF-8 opened as another has "§" for each alef.
CORRUPTED_TEXT = re.compile(r"\?\?|[\ufffd§]")
PLACEHOLDER = re.compile(r"(?i)[-–—_.]+|#?n/a|null|لا يوجد")


class RowErrorCode(StrEnum):
    MISSING_VALUE = auto()
    INVALID_VALUE = auto()
    VALUE_TOO_LONG = auto()
    CORRUPTED_TEXT = auto()
    ROUNDED_NUMBER = auto()
    DUPLICATE_VALUE = auto()
    UNKNOWN_GRADE = auto()
    PHONE_IGNORED = auto()
    ROLE_NOT_PERMITTED = auto()
    ROLE_DIFFERS = auto()
    EMAIL_DIFFERS = auto()
    EMAIL_UNAVAILABLE = auto()


class RowError(ResponseSchema):
    """A problem in one cell. Its row is skipped, except for `phone_ignored`."""

    sheet: str | None
    row: int
    code: RowErrorCode
    column: ImportColumn
    value: str
    message: str


class CellError(Exception):
    def __init__(self, code: RowErrorCode, column: ImportColumn) -> None:
        super().__init__(code, column)
        self.code = code
        self.column = column


def build_row_error(record: Record, code: RowErrorCode, column: ImportColumn) -> RowError:
    value = record.cells.get(column, "")
    return RowError(
        sheet=record.sheet,
        row=record.row,
        code=code,
        column=column,
        value=value,
        message=f"Row {record.row}, column {column}, value {value!r}: {code.replace('_', ' ')}.",
    )


@dataclass
class ParsedFile(Generic[RowT]):
    rows: list[RowT] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)


def parse_records(
    records: Iterable[Record], parse_record: Callable[[Record], list[RowT]]
) -> ParsedFile[RowT]:
    """Collect the rows that `parse_record` returns, and each `CellError` that it raises."""
    parsed = ParsedFile[RowT]()
    for record in records:
        try:
            parsed.rows += parse_record(record)
        except CellError as error:
            parsed.errors.append(build_row_error(record, error.code, error.column))
    return parsed


def read_optional_text(record: Record, column: ImportColumn) -> str | None:
    text = record.cells.get(column)
    if text is None or PLACEHOLDER.fullmatch(text):
        return None
    if len(text) > MAX_TEXT_LENGTH:
        raise CellError(RowErrorCode.VALUE_TOO_LONG, column)
    if CORRUPTED_TEXT.search(text):
        raise CellError(RowErrorCode.CORRUPTED_TEXT, column)
    return text


def read_text(record: Record, column: ImportColumn) -> str:
    text = read_optional_text(record, column)
    if text is None:
        raise CellError(RowErrorCode.MISSING_VALUE, column)
    return text


def read_value(
    record: Record, column: ImportColumn, parse: Callable[[str], ValueT | None]
) -> ValueT:
    value = parse(read_text(record, column))
    if value is None:
        raise CellError(RowErrorCode.INVALID_VALUE, column)
    return value


def parse_name(text: str) -> str | None:
    """Reject text without letters, and a spreadsheet error such as "#REF!"."""
    return text if any(map(str.isalpha, text)) and not text.startswith("#") else None
