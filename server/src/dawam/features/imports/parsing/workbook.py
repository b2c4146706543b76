"""Reads the cells of an Excel workbook."""

from collections.abc import Iterator
from io import BytesIO
from zipfile import BadZipFile, ZipFile

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from dawam.features.imports.errors import (
    FileProtectedError,
    ImportFileError,
    WorkbookTooLargeError,
)
from dawam.features.imports.parsing.limits import MAX_CELL_COUNT, MAX_UNCOMPRESSED_BYTES
from dawam.features.imports.parsing.text import clean_cell

XLSX_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
# The UTF-16 name of the stream that holds a password-protected .xlsx file.
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")


def is_workbook(content: bytes) -> bool:
    return content.startswith((XLSX_SIGNATURE, XLS_SIGNATURE))


def check_uncompressed_size(content: bytes) -> None:
    with ZipFile(BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise WorkbookTooLargeError


def read_rows(sheet: CalamineSheet) -> list[list[str]]:
    """Return the rows from A1, with each merged range's value in all of its cells."""
    last_row_index, last_column_index = sheet.end or (0, 0)
    if (last_row_index + 1) * (last_column_index + 1) > MAX_CELL_COUNT:
        raise WorkbookTooLargeError
    rows = [list(map(clean_cell, row)) for row in sheet.to_python(skip_empty_area=False)]
    for (top, left), (bottom, right) in sheet.merged_cell_ranges:
        for row in rows[top : bottom + 1]:
            if cells := row[left : right + 1]:
                row[left : right + 1] = [rows[top][left]] * len(cells)
    return rows


def read_workbook(content: bytes) -> Iterator[tuple[str, list[list[str]]]]:
    """Yield the name and rows of each visible worksheet."""
    try:
        if content.startswith(XLSX_SIGNATURE):
            check_uncompressed_size(content)
        elif ENCRYPTED_STREAM_NAME in content:
            raise FileProtectedError
        workbook = CalamineWorkbook.from_filelike(BytesIO(content))
        for index, metadata in enumerate(workbook.sheets_metadata):
            is_visible = metadata.visible == SheetVisibleEnum.Visible
            if is_visible and metadata.typ == SheetTypeEnum.WorkSheet:
                sheet = workbook.get_sheet_by_index(index, load_merged_cells=True)
                yield clean_cell(metadata.name), read_rows(sheet)
    except PasswordError as error:
        raise FileProtectedError from error
    except (CalamineError, BadZipFile) as error:
        # calamine has no exception class for its own cell limit.
        if "Cell limit exceeded" in str(error):
            raise WorkbookTooLargeError from error
        raise ImportFileError from error
