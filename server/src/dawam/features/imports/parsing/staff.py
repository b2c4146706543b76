from email_validator import EmailNotValidError, validate_email
from pydantic import BaseModel, Field

from dawam.core.enums import Role
from dawam.features.imports.parsing.layouts import ImportColumn
from dawam.features.imports.parsing.records import Record
from dawam.features.imports.parsing.rows import (
    CellError,
    ParsedFile,
    RowErrorCode,
    parse_name,
    parse_records,
    read_optional_text,
    read_value,
)
from dawam.features.imports.parsing.text import build_key
from dawam.features.imports.parsing.vocabulary import parse_role


class StaffRow(BaseModel):
    full_name: str
    email: str | None
    role: Role | None
    record: Record = Field(exclude=True)


def parse_email(text: str) -> str | None:
    try:
        address = validate_email(text.removeprefix("mailto:"), check_deliverability=False)
    except EmailNotValidError:
        return None
    return address.normalized.lower()


def parse_staff(records: list[Record]) -> ParsedFile[StaffRow]:
    # A member is identified by email or, without one, by name.
    rows_by_identity: dict[str, StaffRow] = {}

    def parse_record(record: Record) -> list[StaffRow]:
        has_email = read_optional_text(record, ImportColumn.EMAIL) is not None
        has_role = read_optional_text(record, ImportColumn.ROLE) is not None
        row = StaffRow(
            full_name=read_value(record, ImportColumn.FULL_NAME, parse_name),
            email=read_value(record, ImportColumn.EMAIL, parse_email) if has_email else None,
            role=read_value(record, ImportColumn.ROLE, parse_role) if has_role else None,
            record=record,
        )
        first_row = rows_by_identity.setdefault(row.email or build_key(row.full_name), row)
        if first_row is row:
            return [row]
        if first_row.model_dump() == row.model_dump():
            return []
        column = ImportColumn.EMAIL if has_email else ImportColumn.FULL_NAME
        raise CellError(RowErrorCode.DUPLICATE_VALUE, column)

    return parse_records(records, parse_record)
