import csv
import json
import subprocess
import sys
from pathlib import Path

import pytest

from tests.support.import_files import (
    FET_HEADER,
    STAFF_HEADER,
    STUDENT_HEADER,
    TIMETABLE_HEADER,
    build_csv,
    build_workbook,
    list_error_codes,
    parse_rows,
)

STUDENT_CELLS = ["1000000001", "سعد علي", "8", "2", "0501234567"]
STUDENT_FILE_ROWS = [STUDENT_HEADER, STUDENT_CELLS]
EXPECTED_STUDENT = {
    "student_no": "1000000001",
    "full_name": "سعد علي",
    "grade": 8,
    "section": "2",
    "guardian_phone": "+966501234567",
}
SAVED_FILES = {
    "utf-8": build_csv(STUDENT_FILE_ROWS),
    "utf-8 with a byte-order mark": build_csv(STUDENT_FILE_ROWS, "utf-8-sig"),
    "windows-1256 with semicolons": build_csv(STUDENT_FILE_ROWS, "cp1256", delimiter=";"),
    "utf-16 with tabs": build_csv(STUDENT_FILE_ROWS, "utf-16", delimiter="\t"),
    "carriage returns": build_csv(STUDENT_FILE_ROWS, lineterminator="\r"),
    "title and blank rows": build_csv(
        [["كشف; الطلاب"], [], STUDENT_HEADER, [""] * 5, STUDENT_CELLS]
    ),
    "total row": build_csv([*STUDENT_FILE_ROWS, ["المجموع", "1"]]),
    "repeated header": build_csv([*STUDENT_FILE_ROWS, STUDENT_HEADER]),
    "repeated row": build_csv([*STUDENT_FILE_ROWS, STUDENT_CELLS]),
    "reversed columns": build_csv([row[::-1] for row in STUDENT_FILE_ROWS]),
    "english headers in another case": build_csv(
        [["STUDENT_NO", " Name ", "Grade", "section", "Guardian Phone"], STUDENT_CELLS]
    ),
    "arabic header spelling": build_csv(
        [["رقم الطالبه", "إسم الطالبة", "الصـف", "الشعبة", "الجوال"], STUDENT_CELLS]
    ),
    "arabic-indic digits": build_csv(
        [STUDENT_HEADER, ["١٠٠٠٠٠٠٠٠١", "سعد علي", "٨", "٢", "٠٥٠١٢٣٤٥٦٧"]]
    ),
    "direction marks": build_csv(
        [[f"\u200f{cell}\u200e" for cell in row] for row in STUDENT_FILE_ROWS]
    ),
    "floats as text": build_csv(
        [STUDENT_HEADER, ["1000000001.0", "سعد علي", "8.0", "2.0", "501234567.0"]]
    ),
    "digit groups": build_csv([STUDENT_HEADER, ["1,000,000,001", *STUDENT_CELLS[1:]]]),
    "exact exponent": build_csv([STUDENT_HEADER, ["1.000000001E+09", *STUDENT_CELLS[1:]]]),
    "numeric cells": build_workbook([STUDENT_HEADER, [1000000001, "سعد علي", 8, 2, 966501234567]]),
    "merged footer": build_workbook(
        STUDENT_FILE_ROWS, edit_sheet=lambda sheet: sheet.merge_range("A3:E3", "مدير المدرسة")
    ),
    "hidden sheet": build_workbook(
        STUDENT_FILE_ROWS,
        [STUDENT_HEADER, ["9", "قديم", 7, 1]],
        edit_sheet=lambda sheet: sheet.hide(),
    ),
}


@pytest.mark.parametrize("name", SAVED_FILES)
def test_file_as_saved_gives_the_rows_of_a_clean_file(name):
    assert parse_rows("students", SAVED_FILES[name]) == [EXPECTED_STUDENT]
    assert list_error_codes("students", SAVED_FILES[name]) == []


def test_noor_guidance_file_is_read_from_its_second_sheet():
    header = ["", "الجوال", "الفصل", "رقم الصف", "اسم الطالب", "رقم الطالب"]
    cells = ["", "966501234567", "2", "0825", "سعد علي", "1000000001"]
    content = build_workbook(
        [["وزارة التعليم"]], [[], ["", "Student Info Table"], [], header, cells]
    )

    assert parse_rows("students", content) == [EXPECTED_STUDENT]


def test_legacy_xls_workbook_is_read():
    # The guidance layout, written with xlwt, with every number in a numeric cell.
    content = Path(__file__).with_name("noor_guidance.xls").read_bytes()

    assert parse_rows("students", content) == [EXPECTED_STUDENT]


def build_noor_class_sheet(grade, section, student_no):
    return [
        [grade, "", "الصف"],
        ["قسم عام", "", "القسم"],
        [section, "", "الفصل"],
        ["رقم جوال الطالب", "إسم ولي الامر", "رقم رخصة الاقامة", "اسم الطالب", "م"],
        ["966500000000", "علي فهد", student_no, "سعد علي", 1],
    ]


def test_noor_report_takes_each_sheets_class_from_its_labels():
    content = build_workbook(
        build_noor_class_sheet("الأول المتوسط", "1", "11"),
        build_noor_class_sheet("الثالث الثانوي", "4", "12"),
    )

    rows = parse_rows("students", content)

    assert [(row["grade"], row["section"]) for row in rows] == [(7, "1"), (12, "4")]


def test_students_own_phone_is_not_read_as_the_guardians():
    content = build_workbook(build_noor_class_sheet("الأول المتوسط", "1", "11"))

    assert parse_rows("students", content)[0]["guardian_phone"] is None


def test_noor_teacher_report_is_read_through_merged_cells():
    def merge_cells(sheet):
        sheet.merge_range("A15:B15", "البريد الإلكتروني")
        sheet.merge_range("C15:D15", "الإسم")
        sheet.merge_range("A16:B16", "Saad@School.example")
        sheet.write("D16", "سعد علي")

    content = build_workbook([["بيانات معلمي المدرسة"]], edit_sheet=merge_cells)

    assert parse_rows("staff", content) == [
        {"full_name": "سعد علي", "email": "saad@school.example", "role": None}
    ]


def test_class_merged_over_several_rows_applies_to_each():
    content = build_workbook(
        [STUDENT_HEADER, ["1", "سعد", 7], ["2", "فهد", 7]],
        edit_sheet=lambda sheet: sheet.merge_range("D2:D3", "ب"),
    )

    assert [row["section"] for row in parse_rows("students", content)] == ["ب", "ب"]


@pytest.mark.parametrize(("delimiter", "quotechar"), [(",", '"'), (";", '"'), ("|", "'")])
def test_fet_line_gives_one_row_per_class_and_teacher(delimiter, quotechar):
    line = [1, "الاحد", 3, "101+102", "بدنية", "سعد+فهد", "", "", ""]
    content = build_csv(
        [FET_HEADER, line], delimiter=delimiter, quotechar=quotechar, quoting=csv.QUOTE_ALL
    )

    assert [
        (row["class_name"], row["teacher_name"]) for row in parse_rows("timetable", content)
    ] == [
        ("101", "سعد"),
        ("101", "فهد"),
        ("102", "سعد"),
        ("102", "فهد"),
    ]


def test_periods_named_by_time_are_numbered_in_clock_order():
    times = ["1:00 - 1:45", "7:00 - 7:45", "11:15 - 12:00"]
    content = build_csv(
        [TIMETABLE_HEADER, *(["Monday", time, "7-A", "PE", "Saad"] for time in times)]
    )

    assert [row["period_index"] for row in parse_rows("timetable", content)] == [3, 1, 2]


def test_timetable_grade_column_is_part_of_the_class_name():
    content = build_csv(
        [
            ["اليوم", "الحصة", "الصف", "الفصل", "المادة", "المعلم"],
            ["الأحد", 1, 8, "ب", "علوم", "سعد"],
        ]
    )

    assert parse_rows("timetable", content)[0]["class_name"] == "8 ب"


@pytest.mark.parametrize(
    ("cells", "expected_code", "expected_column"),
    [
        (["", "فهد", 7, 1], "missing_value", "student_no"),
        (["1.23457E+11", "فهد", 7, 1], "rounded_number", "student_no"),
        (["1000000001", "فهد", 7, 1], "duplicate_value", "student_no"),
        (["2", "#REF!", 7, 1], "invalid_value", "full_name"),
        (["2", "??? ???", 7, 1], "corrupted_text", "full_name"),
        (["2", "ف" * 201, 7, 1], "value_too_long", "full_name"),
        (["2", "فهد", 13, 1], "unknown_grade", "grade"),
        (["2", "فهد", 7, 1, "12"], "phone_ignored", "guardian_phone"),
    ],
)
def test_student_error_names_its_row_and_column(cells, expected_code, expected_column):
    content = build_csv([*STUDENT_FILE_ROWS, cells])

    assert list_error_codes("students", content) == [(3, expected_code, expected_column)]


def test_short_utf8_file_is_not_read_as_windows_1256():
    assert parse_rows("staff", build_csv([STAFF_HEADER, ["نايف"]]))[0]["full_name"] == "نايف"


def test_invalid_email_is_a_row_error():
    content = build_csv([STAFF_HEADER, ["سعد", "saad@"]])

    assert list_error_codes("staff", content) == [(2, "invalid_value", "email")]


def test_command_prints_rows_and_errors_as_json(tmp_path):
    path = tmp_path / "students.csv"
    path.write_bytes(build_csv(STUDENT_FILE_ROWS))

    output = subprocess.check_output(
        [sys.executable, "-m", "dawam.features.imports.parsing", "students", path]
    )

    assert json.loads(output) == {"rows": [EXPECTED_STUDENT], "errors": []}
