import random
from contextlib import suppress
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dawam.features.imports.errors import ImportFileError
from dawam.features.imports.parsing.reader import read_file
from tests.support.import_files import (
    STAFF_HEADER,
    STUDENT_HEADER,
    TIMETABLE_HEADER,
    build_csv,
    build_workbook,
    parse_file,
)

STUDENT_FILE_ROWS = [STUDENT_HEADER, ["1", "سعد", 7, 1]]
HEADERS = {"students": STUDENT_HEADER, "staff": STAFF_HEADER, "timetable": TIMETABLE_HEADER}


def get_refusal(content):
    with pytest.raises(ImportFileError) as raised:
        read_file("students", content)
    return raised.value.code, raised.value.details


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "import_file_empty"),
        (build_csv([STUDENT_HEADER]), "import_file_empty"),
        (b"%PDF-1.7\n1 0 obj", "import_file_unreadable"),
        (b"<html><table></table></html>", "import_file_unreadable"),
        (b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", "import_file_unreadable"),
        (build_workbook(STUDENT_FILE_ROWS)[:2000], "import_file_unreadable"),
        (b"\xd0\xcf\x11\xe0" + "EncryptedPackage".encode("utf-16-le"), "import_file_protected"),
    ],
    ids=["empty", "header", "pdf", "html", "png", "truncated", "encrypted"],
)
def test_wrong_file_is_refused_with_its_cause(content, expected_code):
    assert get_refusal(content)[0] == expected_code


def test_missing_columns_are_named():
    content = build_csv([["رقم الطالب", "اسم الطالب"], ["1", "سعد"]])

    assert get_refusal(content) == ("import_columns_missing", {"columns": ["grade", "section"]})


def test_file_of_another_kind_is_recognised():
    content = build_csv([STAFF_HEADER, ["سعد", "saad@school.example"]])

    assert get_refusal(content) == ("import_wrong_kind", {"detected_kind": "staff"})


def test_two_different_columns_with_one_header_are_refused():
    content = build_csv([[*STUDENT_HEADER, "الصف"], ["1", "سعد", 7, 1, "", 8]])

    assert get_refusal(content) == ("import_column_duplicated", {"header": "الصف"})


def test_unclosed_quote_is_refused_with_its_row():
    content = build_csv(STUDENT_FILE_ROWS) + '2,"فهد,7,1\n3,بدر,7,1\n'.encode()

    assert get_refusal(content) == ("import_csv_malformed", {"row": 3})


def build_student_file(row_count):
    return build_csv([STUDENT_HEADER, *([index, "سعد", 7, 1] for index in range(row_count))])


def test_20000_rows_are_read():
    assert len(read_file("students", build_student_file(20_000))) == 20_000


def test_20001_rows_are_refused():
    assert get_refusal(build_student_file(20_001))[0] == "import_too_many_rows"


def test_file_over_10_megabytes_is_refused():
    assert get_refusal(b" " * (10 * 1024 * 1024 + 1))[0] == "import_file_too_large"


def test_workbook_over_100_megabytes_uncompressed_is_refused():
    output = BytesIO(build_workbook(STUDENT_FILE_ROWS))
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/media/image1.bmp", bytes(101 * 1024 * 1024))

    assert get_refusal(output.getvalue())[0] == "import_workbook_too_large"


@pytest.mark.parametrize("last_cell", ["E1000000", "CL1000000", "XFD1048576"])
def test_workbook_with_a_huge_used_range_is_refused(last_cell):
    content = build_workbook(STUDENT_FILE_ROWS, edit_sheet=lambda sheet: sheet.write(last_cell, 1))

    assert get_refusal(content)[0] == "import_workbook_too_large"


cells = st.one_of(
    st.text(st.characters(codec="utf-8"), max_size=12),
    st.text("0123456789٠٥²+-./:eE ", max_size=12),
    st.sampled_from(["الأحد", "الصف", "7", "1:00", "سعد", "a@school.example", "day", "name"]),
)


@settings(derandomize=True, database=None, deadline=None, max_examples=200)
@given(kind=st.sampled_from(list(HEADERS)), rows=st.lists(st.lists(cells, max_size=7), max_size=6))
def test_arbitrary_cells_give_rows_errors_or_a_refusal(kind, rows):
    with suppress(ImportFileError):
        parsed = parse_file(kind, build_csv([HEADERS[kind], *rows]))
        assert all(2 <= error.row <= len(rows) + 1 for error in parsed.errors)


@pytest.mark.parametrize("seed", range(8))
def test_damaged_workbook_gives_records_or_a_refusal(seed):
    generator = random.Random(seed)
    content = bytearray(build_workbook(STUDENT_FILE_ROWS))
    for _ in range(3):
        content[generator.randrange(len(content))] = generator.randrange(256)

    with suppress(ImportFileError):
        assert len(read_file("students", bytes(content))) == 1
