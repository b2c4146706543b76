"""Prints the rows and errors of an import file as JSON, without a database."""

import sys
from pathlib import Path
from typing import Annotated, Any

import typer
from pydantic_core import to_json

from dawam.core.body_limit import MAX_UPLOAD_BYTES
from dawam.features.imports.errors import ImportFileError
from dawam.features.imports.parsing.layouts import ImportKind
from dawam.features.imports.parsing.reader import read_file
from dawam.features.imports.parsing.records import Record
from dawam.features.imports.parsing.rows import ParsedFile
from dawam.features.imports.parsing.staff import parse_staff
from dawam.features.imports.parsing.students import map_grades, parse_students
from dawam.features.imports.parsing.timetable import parse_timetable


def parse_with_defaults(kind: ImportKind, records: list[Record]) -> ParsedFile[Any]:
    match kind:
        case ImportKind.STUDENTS:
            return parse_students(records, map_grades(records, {}))
        case ImportKind.STAFF:
            return parse_staff(records)
        case ImportKind.TIMETABLE:
            return parse_timetable(records)


def print_json(value: object) -> None:
    sys.stdout.buffer.write(to_json(value, indent=2) + b"\n")


def print_rows(
    kind: ImportKind, file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]
) -> None:
    """Print {"rows", "errors"}. A refused file has one error, with a null row, and exits with 1."""
    with file.open("rb") as stream:
        content = stream.read(MAX_UPLOAD_BYTES + 1)
    try:
        print_json(parse_with_defaults(kind, read_file(kind, content)))
    except ImportFileError as error:
        file_error = {"row": error.details.get("row"), "code": error.code, "message": str(error)}
        print_json({"rows": [], "errors": [file_error]})
        raise typer.Exit(1) from error


if __name__ == "__main__":
    typer.run(print_rows)
