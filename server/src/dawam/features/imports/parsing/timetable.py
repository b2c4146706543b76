from itertools import product

from pydantic import BaseModel

from dawam.features.imports.errors import TooManyRowsError
from dawam.features.imports.parsing.layouts import ImportColumn
from dawam.features.imports.parsing.limits import MAX_ROW_COUNT
from dawam.features.imports.parsing.records import Record
from dawam.features.imports.parsing.rows import (
    CellError,
    ParsedFile,
    RowErrorCode,
    parse_records,
    read_optional_text,
    read_text,
    read_value,
)
from dawam.features.imports.parsing.vocabulary import (
    parse_period_index,
    parse_start_time,
    parse_weekday,
)

MAX_PERIOD_INDEX = 12


class LessonRow(BaseModel):
    weekday: int
    period_index: int
    class_name: str
    subject: str
    teacher_name: str
    room: str | None


def rank_period_labels(records: list[Record]) -> dict[str, int]:
    """Number the period labels by start time, if they are clock times without a period number."""
    labels = {record.cells.get(ImportColumn.PERIOD, "") for record in records}
    if any(map(parse_period_index, labels)):
        return {}
    labelled_times = sorted(
        (start, label) for label in labels if (start := parse_start_time(label))
    )
    start_times = sorted({start for start, _ in labelled_times})[:MAX_PERIOD_INDEX]
    return {
        label: start_times.index(start) + 1
        for start, label in labelled_times
        if start in start_times
    }


def split_names(text: str) -> list[str] | None:
    """Split a list of classes or teachers joined with "+"."""
    return [name.strip() for name in text.split("+") if name.strip()] or None


def read_class_names(record: Record) -> list[str]:
    """Return the class names, prefixed with the grade if the file has a grade column."""
    names = read_value(record, ImportColumn.CLASS_NAME, split_names)
    grade = read_optional_text(record, ImportColumn.GRADE)
    return [f"{grade} {name}" for name in names] if grade else names


def parse_timetable(records: list[Record]) -> ParsedFile[LessonRow]:
    period_ranks = rank_period_labels(records)
    parse_period = period_ranks.get if period_ranks else parse_period_index
    subjects_by_lesson: dict[tuple[int, int, str, str], str] = {}

    def parse_record(record: Record) -> list[LessonRow]:
        weekday = read_value(record, ImportColumn.DAY, parse_weekday)
        period_index = read_value(record, ImportColumn.PERIOD, parse_period)
        class_names = read_class_names(record)
        subject = read_text(record, ImportColumn.SUBJECT)
        teacher_names = read_value(record, ImportColumn.TEACHER_NAME, split_names)
        room = read_optional_text(record, ImportColumn.ROOM)
        keys = list(product([weekday], [period_index], class_names, teacher_names))
        if any(subjects_by_lesson.get(key, subject) != subject for key in keys):
            raise CellError(RowErrorCode.DUPLICATE_VALUE, ImportColumn.PERIOD)
        new_keys = [key for key in dict.fromkeys(keys) if key not in subjects_by_lesson]
        subjects_by_lesson.update(dict.fromkeys(new_keys, subject))
        if len(subjects_by_lesson) > MAX_ROW_COUNT:
            raise TooManyRowsError(max_row_count=MAX_ROW_COUNT)
        return [
            LessonRow(
                weekday=weekday,
                period_index=period_index,
                class_name=class_name,
                subject=subject,
                teacher_name=teacher_name,
                room=room,
            )
            for _, _, class_name, teacher_name in new_keys
        ]

    return parse_records(records, parse_record)
