"""Writes a report's tables, as the app has labelled them, to an Excel workbook."""

import re
from contextlib import suppress
from datetime import date
from enum import StrEnum, auto
from io import BytesIO
from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator
from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

from dawam.core.enums import Language
from dawam.core.schemas import RequestSchema

WORKBOOK_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
MAX_CELL_COUNT = 100_000
MAX_SHEET_NAME_LENGTH = 31
MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH = 12, 60
A4_PAPER = 9
FORBIDDEN_IN_SHEET_NAME = re.compile(r"[\[\]:*?/\\'\x00-\x1f]")
# Excel draws the Unicode isolates, which the app's formatters insert, as boxes.
DIRECTION_ISOLATES = re.compile("[\u2066-\u2069]")

CellText = Annotated[str, StringConstraints(max_length=32_767)]
Cell = CellText | Annotated[float, Field(strict=True, allow_inf_nan=False)] | None


class ColumnType(StrEnum):
    TEXT = auto()
    NUMBER = auto()
    # From 0 to 100.
    PERCENT = auto()
    # An ISO date.
    DATE = auto()


NUMBER_FORMATS = {
    ColumnType.TEXT: "@",
    ColumnType.NUMBER: "General",
    ColumnType.PERCENT: "0.0%",
    ColumnType.DATE: "yyyy-mm-dd",
}


class ReportColumn(RequestSchema):
    title: CellText
    type: ColumnType


class ReportTable(RequestSchema):
    title: CellText
    columns: list[ReportColumn] = Field(min_length=1, max_length=500)
    rows: list[list[Cell]] = Field(description="Any column may hold text or null.")
    totals: list[Cell] | None = Field(default=None, description="A last row, in bold.")

    @model_validator(mode="after")
    def check_row_lengths(self) -> Self:
        rows = [*self.rows, self.totals] if self.totals else self.rows
        if any(len(row) != len(self.columns) for row in rows):
            raise ValueError(f"Each row must have {len(self.columns)} cells, one for each column.")
        return self


class WorkbookRequest(RequestSchema):
    language: Language
    heading: list[CellText] = Field(max_length=10, description="The lines above each table.")
    tables: list[ReportTable] = Field(min_length=1, max_length=10)

    @model_validator(mode="after")
    def check_cell_count(self) -> Self:
        if sum(len(table.rows) * len(table.columns) for table in self.tables) > MAX_CELL_COUNT:
            raise ValueError(f"The tables must not have more than {MAX_CELL_COUNT} cells.")
        return self


def add_formats(workbook: Workbook, **style: object) -> dict[ColumnType, Format]:
    return {
        column_type: workbook.add_format(
            {"num_format": number_format, "border": 1, "valign": "top", "text_wrap": True, **style}
        )
        for column_type, number_format in NUMBER_FORMATS.items()
    }


def write_text(sheet: Worksheet, row: int, column: int, text: str, cell_format: Format) -> None:
    """Write `text` as it is. `Worksheet.write` would turn some texts into formulas and links."""
    sheet.write_string(row, column, DIRECTION_ISOLATES.sub("", text), cell_format)


def write_row(
    sheet: Worksheet,
    row: int,
    columns: list[ReportColumn],
    cells: list[Cell],
    formats: dict[ColumnType, Format],
) -> None:
    for index, (column, cell) in enumerate(zip(columns, cells, strict=True)):
        if cell is None:
            sheet.write_blank(row, index, None, formats[column.type])
        elif not isinstance(cell, str):
            value = cell / 100 if column.type is ColumnType.PERCENT else cell
            sheet.write_number(row, index, value, formats[column.type])
        elif column.type is ColumnType.DATE and (day := parse_date(cell)):
            sheet.write_datetime(row, index, day, formats[column.type])
        else:
            write_text(sheet, row, index, cell, formats[ColumnType.TEXT])


def parse_date(text: str) -> date | None:
    with suppress(ValueError):
        return date.fromisoformat(text)
    return None


def write_table(workbook: Workbook, sheet: Worksheet, table: ReportTable, header_row: int) -> None:
    header_formats = add_formats(workbook, bold=True, bg_color="#D1FAE5")
    body_formats = add_formats(workbook)
    titles: list[Cell] = [column.title for column in table.columns]
    last_row = header_row + len(table.rows)
    write_row(sheet, header_row, table.columns, titles, header_formats)
    for row, cells in enumerate(table.rows, header_row + 1):
        write_row(sheet, row, table.columns, cells, body_formats)
    if table.totals:
        # The empty row keeps the totals out of the range that Excel sorts and filters.
        write_row(sheet, last_row + 2, table.columns, table.totals, header_formats)
    for index, cells_in_column in enumerate(zip(titles, *table.rows, strict=True)):
        width = max(len(str(cell)) for cell in cells_in_column) + 4
        sheet.set_column(index, index, min(max(width, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH))
    sheet.autofilter(header_row, 0, last_row, len(titles) - 1)
    sheet.freeze_panes(header_row + 1, 0)
    sheet.repeat_rows(header_row)


def build_workbook(request: WorkbookRequest) -> bytes:
    """Return a workbook with one sheet for each table."""
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        heading_format = workbook.add_format({"bold": True, "num_format": "@"})
        for number, table in enumerate(request.tables, 1):
            # The number makes each name unique.
            name = f"{number}. {FORBIDDEN_IN_SHEET_NAME.sub(' ', table.title)}"
            sheet = workbook.add_worksheet(name[:MAX_SHEET_NAME_LENGTH])
            sheet.set_paper(A4_PAPER)
            sheet.fit_to_pages(1, 0)
            if request.language is Language.AR:
                sheet.right_to_left()
            for row, line in enumerate(request.heading):
                write_text(sheet, row, 0, line, heading_format)
            write_table(workbook, sheet, table, header_row=len(request.heading) + 1)
    return output.getvalue()
