"""Builds import files in the layouts that schools have, and sends them to the API."""

import csv
from io import BytesIO, StringIO

from xlsxwriter import Workbook

from dawam.features.imports.parsing.__main__ import parse_with_defaults
from dawam.features.imports.parsing.records import extract_records

STUDENT_HEADER = ["رقم الطالب", "اسم الطالب", "الصف", "الفصل", "جوال ولي الأمر"]
STAFF_HEADER = ["name", "email", "role"]
TIMETABLE_HEADER = ["day", "period", "class", "subject", "teacher", "room"]
FET_HEADER = [
    *("Activity Id", "Day", "Hour", "Students Sets", "Subject", "Teachers"),
    *("Activity Tags", "Room", "Comments"),
]


def build_csv(rows, encoding="utf-8", **dialect):
    output = StringIO()
    csv.writer(output, **dialect).writerows(rows)
    return output.getvalue().encode(encoding)


def build_workbook(*sheets, edit_sheet=None):
    """Each sheet is a list of rows. `edit_sheet` receives the last XlsxWriter worksheet."""
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        for rows in sheets:
            sheet = workbook.add_worksheet()
            for row_index, row in enumerate(rows):
                sheet.write_row(row_index, 0, row)
        if edit_sheet:
            edit_sheet(sheet)
    return output.getvalue()


def build_fet_timetable():
    """Return 665 lessons: 19 classes, named 101 to 306, taught all week by 35 teachers."""
    section_counts = {1: 7, 2: 6, 3: 6}
    class_names = [
        f"{year}0{section}"
        for year, count in section_counts.items()
        for section in range(1, count + 1)
    ]
    days = ["الاحد", "الاثنين", "الثلاثاء", "الاربعاء", "الخميس"]
    rows = [
        [
            slot,
            days[slot // 7],
            slot % 7 + 1,
            name,
            "علوم",
            f"معلم {(slot + index) % 35}",
            "",
            "",
            "",
        ]
        for index, name in enumerate(class_names)
        for slot in range(35)
    ]
    return build_csv([FET_HEADER, *rows], "utf-8-sig", quoting=csv.QUOTE_ALL)


def parse_file(kind, content):
    return parse_with_defaults(kind, extract_records(kind, content))


def parse_rows(kind, content):
    return [row.model_dump() for row in parse_file(kind, content).rows]


def list_error_codes(kind, content):
    return [(error.row, error.code, error.column) for error in parse_file(kind, content).errors]


def send_file(user, kind, content):
    return user.post("/imports", params={"kind": kind}, files={"file": ("file", content)})


def preview_file(user, kind, content, **options):
    upload_id = send_file(user, kind, content).json()["id"]
    return user.post(f"/imports/{upload_id}/preview", options).json()


def commit_file(user, kind, content, **options):
    upload_id = send_file(user, kind, content).json()["id"]
    return user.post(f"/imports/{upload_id}/commit", options)


def get_nonzero_counts(body):
    return {status: count for status, count in body["counts"].items() if count}
