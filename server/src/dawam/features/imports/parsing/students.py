import re
from collections.abc import Mapping

from pydantic import BaseModel

from dawam.features.imports.parsing.layouts import ImportColumn
from dawam.features.imports.parsing.records import Record
from dawam.features.imports.parsing.rows import (
    PLACEHOLDER,
    CellError,
    ParsedFile,
    RowError,
    RowErrorCode,
    build_row_error,
    parse_name,
    parse_records,
    read_text,
    read_value,
)
from dawam.features.imports.parsing.text import SCIENTIFIC_NOTATION
from dawam.features.imports.parsing.vocabulary import parse_grade

GROUPED_DIGITS = re.compile(r"(\d{1,3}(?:[,.' ]\d{3})+)(?:[.,]00?)?")
SAUDI_MOBILE = re.compile(r"(?:(?:\+|00)?966)?0?(5\d{8})")
INTERNATIONAL_PHONE = re.compile(r"(?:\+|00)([1-9]\d{7,14})")


class StudentRow(BaseModel):
    student_no: str
    full_name: str
    grade: int
    section: str
    guardian_phone: str | None


def read_student_no(record: Record) -> str:
    text = read_text(record, ImportColumn.STUDENT_NO)
    # Excel writes a long number to CSV as it displays it, which loses digits.
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise CellError(RowErrorCode.ROUNDED_NUMBER, ImportColumn.STUDENT_NO)
    if match := GROUPED_DIGITS.fullmatch(text):
        return re.sub(r"\D", "", match[1])
    if not re.fullmatch(r"\w[\w/-]*", text) or not re.search(r"\d", text):
        raise CellError(RowErrorCode.INVALID_VALUE, ImportColumn.STUDENT_NO)
    return text


def parse_phone(text: str) -> str | None:
    """Return `text` in E.164 form. A Saudi mobile number may have lost its leading zero."""
    digits = re.sub(r"[\s(),.-]", "", text)
    if match := SAUDI_MOBILE.fullmatch(digits):
        return f"+966{match[1]}"
    match = INTERNATIONAL_PHONE.fullmatch(digits)
    return f"+{match[1]}" if match else None


def map_grades(records: list[Record], corrections: Mapping[str, int]) -> dict[str, int | None]:
    """Return the grade of each distinct value of the grade column, or None if it is unknown."""
    labels = {record.cells.get(ImportColumn.GRADE, "") for record in records} - {""}
    return {label: corrections.get(label) or parse_grade(label) for label in sorted(labels)}


def parse_students(
    records: list[Record], grades: Mapping[str, int | None]
) -> ParsedFile[StudentRow]:
    rows_by_number: dict[str, StudentRow] = {}
    phone_errors: list[RowError] = []

    def parse_record(record: Record) -> list[StudentRow]:
        student_no = read_student_no(record)
        full_name = read_value(record, ImportColumn.FULL_NAME, parse_name)
        grade = grades[read_text(record, ImportColumn.GRADE)]
        if grade is None:
            raise CellError(RowErrorCode.UNKNOWN_GRADE, ImportColumn.GRADE)
        section = read_text(record, ImportColumn.SECTION)
        phone_text = record.cells.get(ImportColumn.GUARDIAN_PHONE, "-")
        row = StudentRow(
            student_no=student_no,
            full_name=full_name,
            grade=grade,
            section=section.lstrip("0") or section,
            guardian_phone=parse_phone(phone_text),
        )
        if student_no in rows_by_number:
            if rows_by_number[student_no] == row:
                return []
            raise CellError(RowErrorCode.DUPLICATE_VALUE, ImportColumn.STUDENT_NO)
        if row.guardian_phone is None and not PLACEHOLDER.fullmatch(phone_text):
            code = RowErrorCode.PHONE_IGNORED
            phone_errors.append(build_row_error(record, code, ImportColumn.GUARDIAN_PHONE))
        rows_by_number[student_no] = row
        return [row]

    parsed = parse_records(records, parse_record)
    parsed.errors += phone_errors
    return parsed
