"""The columns of each kind of file, and the headers that name them."""

from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cached_property

from dawam.features.imports.parsing.text import build_key


class ImportKind(StrEnum):
    STUDENTS = auto()
    STAFF = auto()
    TIMETABLE = auto()


class ImportColumn(StrEnum):
    STUDENT_NO = auto()
    FULL_NAME = auto()
    GRADE = auto()
    SECTION = auto()
    GUARDIAN_PHONE = auto()
    EMAIL = auto()
    ROLE = auto()
    DAY = auto()
    PERIOD = auto()
    CLASS_NAME = auto()
    SUBJECT = auto()
    TEACHER_NAME = auto()
    ROOM = auto()


@dataclass(frozen=True)
class Layout:
    # Each column's headers, separated by "|". Where a file has several, the earliest is read.
    headers: dict[ImportColumn, str]
    # A row that names all of these columns is a header row.
    key_columns: tuple[ImportColumn, ...]
    required_columns: tuple[ImportColumn, ...]
    # Columns whose value may stand once above the header row, beside a label.
    label_columns: tuple[ImportColumn, ...] = ()

    @cached_property
    def columns_by_key(self) -> dict[str, ImportColumn]:
        return {
            build_key(header): column
            for column, headers in self.headers.items()
            for header in headers.split("|")
        }


GRADE_HEADERS = "الصف|رقم الصف|الصف الدراسي|grade|grade level"

STUDENT_LAYOUT = Layout(
    headers={
        ImportColumn.STUDENT_NO: (
            "رقم الطالب|رقم الطالبة|رقم رخصة الإقامة|رقم الهوية|السجل المدني|رقم السجل المدني"
            "|الهوية|student number|student no|student id|national id"
        ),
        ImportColumn.FULL_NAME: (
            "اسم الطالب|اسم الطالبة|اسم الطالب/ة|الاسم|الاسم الكامل|الاسم الرباعي"
            "|student name|full name|name"
        ),
        ImportColumn.GRADE: GRADE_HEADERS,
        ImportColumn.SECTION: "الشعبة|الفصل|رقم الفصل|section|class",
        ImportColumn.GUARDIAN_PHONE: (
            "جوال ولي الأمر|رقم جوال ولي الأمر|هاتف ولي الأمر|الجوال|رقم الجوال"
            "|guardian phone|guardian mobile|parent phone|phone|mobile"
        ),
    },
    key_columns=(ImportColumn.STUDENT_NO, ImportColumn.FULL_NAME),
    required_columns=(
        ImportColumn.STUDENT_NO,
        ImportColumn.FULL_NAME,
        ImportColumn.GRADE,
        ImportColumn.SECTION,
    ),
    label_columns=(ImportColumn.GRADE, ImportColumn.SECTION),
)

STAFF_LAYOUT = Layout(
    headers={
        ImportColumn.FULL_NAME: (
            "الاسم|اسم المعلم|اسم المعلمة|اسم الموظف|الاسم الكامل|الاسم الرباعي"
            "|name|full name|teacher name"
        ),
        ImportColumn.EMAIL: "البريد الإلكتروني|البريد|الإيميل|email|email address",
        ImportColumn.ROLE: "الدور|الوظيفة|role",
    },
    key_columns=(ImportColumn.FULL_NAME, ImportColumn.EMAIL),
    required_columns=(ImportColumn.FULL_NAME, ImportColumn.EMAIL),
)

TIMETABLE_LAYOUT = Layout(
    headers={
        ImportColumn.DAY: "اليوم|day|weekday",
        ImportColumn.PERIOD: "الحصة|رقم الحصة|period|hour",
        ImportColumn.GRADE: GRADE_HEADERS,
        ImportColumn.CLASS_NAME: "الفصل|الشعبة|class|students sets|section",
        ImportColumn.SUBJECT: "المادة|subject",
        ImportColumn.TEACHER_NAME: "المعلم|المعلمة|اسم المعلم|اسم المعلمة|teacher|teachers",
        ImportColumn.ROOM: "القاعة|الغرفة|room",
    },
    key_columns=(ImportColumn.DAY, ImportColumn.PERIOD),
    required_columns=(
        ImportColumn.DAY,
        ImportColumn.PERIOD,
        ImportColumn.CLASS_NAME,
        ImportColumn.SUBJECT,
        ImportColumn.TEACHER_NAME,
    ),
)

LAYOUTS = {
    ImportKind.STUDENTS: STUDENT_LAYOUT,
    ImportKind.STAFF: STAFF_LAYOUT,
    ImportKind.TIMETABLE: TIMETABLE_LAYOUT,
}
HEADER_KEYS = {key for layout in LAYOUTS.values() for key in layout.columns_by_key}
