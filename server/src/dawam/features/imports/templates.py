"""Builds the empty workbooks that users fill in."""

from io import BytesIO
from typing import NamedTuple

from xlsxwriter import Workbook

from dawam.core.enums import Language
from dawam.features.imports.parsing.layouts import ImportKind

TEMPLATE_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


class TemplateColumn(NamedTuple):
    header: str
    hint: str


SHEET_NAMES = {Language.AR: ("البيانات", "التعليمات"), Language.EN: ("Data", "Instructions")}
COLUMNS = {
    (ImportKind.STUDENTS, Language.AR): [
        TemplateColumn("رقم الطالب", "رقم الهوية أو أي رقم ثابت لا يتكرر"),
        TemplateColumn("اسم الطالب", "الاسم كما يظهر في كشف الحصة"),
        TemplateColumn("الصف", "رقم من 1 إلى 12، أو مثل: الثاني المتوسط"),
        TemplateColumn("الفصل", "رقم الفصل أو حرفه، مثل 1 أو أ"),
        TemplateColumn("جوال ولي الأمر", "اختياري، مثل 0501234567"),
    ],
    (ImportKind.STUDENTS, Language.EN): [
        TemplateColumn("Student number", "The national ID or any other permanent, unique number"),
        TemplateColumn("Name", "As it appears on the lesson sheet"),
        TemplateColumn("Grade", "A number from 1 to 12"),
        TemplateColumn("Section", "A number or a letter, such as 1 or A"),
        TemplateColumn("Guardian phone", "Optional, such as 0501234567"),
    ],
    (ImportKind.STAFF, Language.AR): [
        TemplateColumn("الاسم", "الاسم كما يراه الزملاء"),
        TemplateColumn("البريد الإلكتروني", "يُسجَّل به الدخول. يمكن تركه للمعلم وإضافته لاحقًا"),
        TemplateColumn("الدور", "معلم أو وكيل أو موجه طلابي أو مدير. الخانة الفارغة تعني معلمًا"),
    ],
    (ImportKind.STAFF, Language.EN): [
        TemplateColumn("Name", "As colleagues see it"),
        TemplateColumn("Email", "Used to sign in. A teacher's can be added later"),
        TemplateColumn("Role", "Teacher, deputy, counsellor or principal. Empty means teacher"),
    ],
    (ImportKind.TIMETABLE, Language.AR): [
        TemplateColumn("اليوم", "مثل الأحد. اكتب سطرًا لكل حصة"),
        TemplateColumn("الحصة", "رقم من 1 إلى 12"),
        TemplateColumn("الفصل", "مثل: ثاني متوسط ب. افصل بين فصول الحصة المشتركة بعلامة +"),
        TemplateColumn("المادة", "مثل رياضيات"),
        TemplateColumn("المعلم", "الاسم كما في قائمة المنسوبين. افصل بين معلمَين بعلامة +"),
        TemplateColumn("القاعة", "اختياري"),
    ],
    (ImportKind.TIMETABLE, Language.EN): [
        TemplateColumn("Day", "Such as Sunday. Write one row per lesson"),
        TemplateColumn("Period", "A number from 1 to 12"),
        TemplateColumn("Class", "Such as 8-B. Join the classes of a joint lesson with +"),
        TemplateColumn("Subject", "Such as Mathematics"),
        TemplateColumn("Teacher", "The name in the staff list. Join co-teachers with +"),
        TemplateColumn("Room", "Optional"),
    ],
}


def build_template(kind: ImportKind, language: Language) -> bytes:
    """Return a workbook with a header row, and a second sheet that explains each column."""
    columns = COLUMNS[kind, language]
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        header_format = workbook.add_format({"bold": True, "bg_color": "#D1FAE5", "border": 1})
        # The text format keeps leading zeros, and keeps a class such as 2/3 from becoming a date.
        text_format = workbook.add_format({"num_format": "@"})
        data_sheet, guide_sheet = map(workbook.add_worksheet, SHEET_NAMES[language])
        data_sheet.set_column(0, len(columns) - 1, 26, text_format)
        data_sheet.write_row(0, 0, [column.header for column in columns], header_format)
        data_sheet.freeze_panes(1, 0)
        guide_sheet.write_column(0, 0, [column.header for column in columns], header_format)
        guide_sheet.write_column(0, 1, [column.hint for column in columns])
        guide_sheet.set_column(0, 0, 20)
        guide_sheet.set_column(1, 1, 70)
        if language == Language.AR:
            data_sheet.right_to_left()
            guide_sheet.right_to_left()
    return output.getvalue()
