"""Finds the header rows of a file and extracts the cells of the known columns below them."""

from collections.abc import Iterable, Iterator
from contextlib import suppress
from itertools import groupby, islice

from pydantic import BaseModel

from dawam.features.imports.errors import (
    DuplicateColumnError,
    EmptyFileError,
    ImportFileError,
    MissingColumnsError,
    TooManyRowsError,
    WrongKindError,
)
from dawam.features.imports.parsing.delimited import read_csv
from dawam.features.imports.parsing.layouts import LAYOUTS, ImportColumn, ImportKind, Layout
from dawam.features.imports.parsing.limits import HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT
from dawam.features.imports.parsing.text import build_key, split_words
from dawam.features.imports.parsing.workbook import is_workbook, read_workbook

TOTAL_WORDS = set(split_words("المجموع مجموع الإجمالي إجمالي العدد عدد total totals"))


class Record(BaseModel):
    """The non-empty cells of one data row. `row` is its 1-based number in `sheet`."""

    sheet: str | None
    row: int
    cells: dict[ImportColumn, str]


def find_columns(layout: Layout, row: list[str]) -> dict[ImportColumn, list[int]]:
    """Return the indexes under each known header in `row`. A merged header has several."""
    indexes_by_key: dict[str, list[int]] = {}
    for index, cell in enumerate(row):
        if cell:
            indexes_by_key.setdefault(build_key(cell), []).append(index)
    columns: dict[ImportColumn, list[int]] = {}
    for key, column in layout.columns_by_key.items():
        if key in indexes_by_key:
            columns.setdefault(column, indexes_by_key[key])
    return columns


def read_labels(layout: Layout, row: list[str]) -> dict[ImportColumn, str]:
    """Return the values beside labels such as "الصف". Noor writes the value before its label."""
    parts = [part.strip() for cell, _ in groupby(row) for part in cell.split(":") if part.strip()]
    columns = [layout.columns_by_key.get(build_key(part)) for part in parts]
    step = -1 if columns and columns[-1] in layout.label_columns else 1
    return {
        column: parts[index + step]
        for index, column in enumerate(columns)
        if column and column in layout.label_columns
        if 0 <= index + step < len(parts) and columns[index + step] is None
    }


def read_cells(
    row: list[str], header_row: list[str], columns: dict[ImportColumn, list[int]]
) -> dict[ImportColumn, str]:
    cells = {}
    for column, indexes in columns.items():
        values = {row[index] for index in indexes if index < len(row)} - {""}
        if len(values) > 1:
            header = header_row[indexes[0]]
            raise DuplicateColumnError(f"Several columns are named {header}.", header=header)
        if values:
            cells[column] = values.pop()
    return cells


def is_footer(layout: Layout, row: list[str], cells: dict[ImportColumn, str]) -> bool:
    """Return whether `row` is a total, or one text merged across the table."""
    if len(cells) > 1 and len(set(row) - {""}) == 1:
        return True
    first_words = split_words(next(filter(None, row)))[:1]
    is_complete = cells.keys() >= set(layout.required_columns)
    return not is_complete and not TOTAL_WORDS.isdisjoint(first_words)


def build_missing_columns_error(layout: Layout, found: Iterable[ImportColumn]) -> ImportFileError:
    found_columns = set(found)
    missing = [column.value for column in layout.required_columns if column not in found_columns]
    return MissingColumnsError(
        f"The header row lacks these columns: {', '.join(missing)}.", columns=list(missing)
    )


def read_sheet(layout: Layout, name: str | None, rows: Iterable[list[str]]) -> Iterator[Record]:
    """Yield the records of one sheet. A repeated header row starts a new table."""
    header_row: list[str] = []
    columns: dict[ImportColumn, list[int]] = {}
    labels: dict[ImportColumn, str] = {}
    for row_number, row in enumerate(rows, start=1):
        if not columns and row_number > HEADER_SEARCH_ROW_COUNT:
            return
        if not any(row):
            continue
        row_columns = find_columns(layout, row)
        if row_columns.keys() >= set(layout.key_columns):
            header_row, columns = row, row_columns
            if not {*columns, *labels} >= set(layout.required_columns):
                raise build_missing_columns_error(layout, [*columns, *labels])
        elif row_labels := read_labels(layout, row):
            labels |= row_labels
        elif (cells := read_cells(row, header_row, columns)) and not is_footer(layout, row, cells):
            yield Record(sheet=name, row=row_number, cells=labels | cells)


def read_sheets(content: bytes) -> Iterator[tuple[str | None, Iterable[list[str]]]]:
    if is_workbook(content):
        yield from read_workbook(content)
    else:
        yield None, read_csv(content)


def read_records(layout: Layout, content: bytes) -> Iterator[Record]:
    for name, rows in read_sheets(content):
        yield from read_sheet(layout, name, rows)


def explain_no_records(layout: Layout, content: bytes) -> ImportFileError:
    candidates = [
        find_columns(layout, row)
        for _, rows in read_sheets(content)
        for row in islice(rows, HEADER_SEARCH_ROW_COUNT)
        if any(row)
    ]
    closest = max(candidates, key=len, default=None)
    if closest is None or closest.keys() >= set(layout.key_columns):
        return EmptyFileError()
    return build_missing_columns_error(layout, closest)


def check_kind(kind: ImportKind, content: bytes) -> None:
    for other_kind, layout in LAYOUTS.items():
        with suppress(MissingColumnsError):
            if other_kind != kind and next(read_records(layout, content), None):
                raise WrongKindError(
                    f"The file has the columns of kind {other_kind}, not {kind}.",
                    detected_kind=other_kind.value,
                )


def extract_records(kind: ImportKind, content: bytes) -> list[Record]:
    """Return the data rows of `content`, or raise an `ImportFileError` that names the cause."""
    try:
        records = list(islice(read_records(LAYOUTS[kind], content), MAX_ROW_COUNT + 1))
        if not records:
            raise explain_no_records(LAYOUTS[kind], content)
    except MissingColumnsError:
        check_kind(kind, content)
        raise
    if len(records) > MAX_ROW_COUNT:
        raise TooManyRowsError(
            f"The file has more than {MAX_ROW_COUNT} rows.", max_row_count=MAX_ROW_COUNT
        )
    return records
