from datetime import date
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from dawam.core.enums import Role
from dawam.core.schemas import Name, RequestSchema, ResponseSchema, SchoolDate
from dawam.features.imports.parsing.layouts import ImportKind
from dawam.features.imports.parsing.rows import RowError
from dawam.features.staff.schemas import IssuedCode

Grade = Annotated[int, Field(ge=1, le=12)]
FirstGrade = Literal[1, 7, 10]


class ImportClass(RequestSchema):
    grade: Grade
    section: Name


class ImportMappings(RequestSchema):
    """Corrections to the proposed matches, keyed by the text in the file."""

    grades: dict[Name, Grade] = Field(default_factory=dict)
    classes: dict[Name, ImportClass] = Field(default_factory=dict)
    teachers: dict[Name, UUID | None] = Field(
        default_factory=dict, description="Null creates a teacher."
    )
    first_grade: FirstGrade | None = Field(
        default=None, description="The grade that year 1 means in a class name such as 101."
    )


class ImportOptions(ImportMappings):
    withdraw_missing: bool = Field(default=False, description="Students only.")
    starts_on: SchoolDate | None = Field(default=None, description="Timetable only; null is today.")


class UploadedFile(ResponseSchema):
    id: UUID


class ChangeStatus(StrEnum):
    NEW = auto()
    CHANGED = auto()
    MOVED = auto()
    MISSING = auto()
    UNCHANGED = auto()


class ImportedStudent(ResponseSchema):
    kind: Literal["students"] = "students"
    status: ChangeStatus
    student_no: str
    full_name: str
    school_class: ImportClass
    previous_name: str | None = None
    previous_class: ImportClass | None = None
    is_phone_changed: bool = False


class ImportedMember(ResponseSchema):
    kind: Literal["staff"] = "staff"
    status: ChangeStatus
    full_name: str
    email: str | None
    role: Role
    previous_name: str | None = None
    is_invited: bool = False


class ImportedLesson(ResponseSchema):
    kind: Literal["timetable"] = "timetable"
    status: ChangeStatus
    school_class: ImportClass
    weekday: int
    period_index: int
    subject: str
    teacher_name: str


ImportChange = ImportedStudent | ImportedMember | ImportedLesson


class ImportCounts(ResponseSchema):
    new: int = 0
    changed: int = 0
    moved: int = 0
    missing: int = 0
    unchanged: int = 0


class GradeMatch(ResponseSchema):
    label: str
    grade: int | None
    row_count: int


class ClassMatch(ResponseSchema):
    name: str
    school_class: ImportClass | None
    is_new: bool


class TeacherMatch(ResponseSchema):
    name: str
    staff_id: UUID | None = Field(description="Null if the commit creates the teacher.")
    staff_name: str | None
    is_guess: bool = Field(description="True if the names are only similar.")


class TeacherCandidate(ResponseSchema):
    id: UUID
    full_name: str


class JointLesson(ResponseSchema):
    teacher_name: str
    weekday: int
    period_index: int
    classes: list[ImportClass]


class TimetableReview(ResponseSchema):
    starts_on: date
    first_grade: FirstGrade | None = Field(description="Null if no class name depends on it.")
    period_labels: list[str] = Field(description="The clock times that were numbered, in order.")
    unscheduled_weekdays: list[int] = Field(description="In the file, but not school weekdays.")
    unscheduled_period_indexes: list[int] = Field(description="Not in the default bell schedule.")
    joint_lessons: list[JointLesson]
    co_taught_count: int


class ImportReview(ResponseSchema):
    """What a commit would do."""

    changes: list[ImportChange]
    errors: list[RowError]
    has_changes: bool
    new_class_count: int = 0
    grades: list[GradeMatch] = Field(default_factory=list)
    classes: list[ClassMatch] = Field(default_factory=list)
    teachers: list[TeacherMatch] = Field(default_factory=list)
    teacher_candidates: list[TeacherCandidate] = Field(default_factory=list)
    timetable: TimetableReview | None = None


class ImportPreview(ImportReview):
    """`changes` holds the first 2,000 of each status, and `errors` the first 2,000."""

    kind: ImportKind
    counts: ImportCounts
    error_count: int
    skipped_row_count: int
    unresolved_count: int = Field(description="Grades and classes that need a mapping.")


class ImportInvitation(IssuedCode):
    full_name: str
    email: str


class ImportResult(ResponseSchema):
    counts: ImportCounts
    skipped_row_count: int
    new_class_count: int
    new_teacher_count: int = Field(description="Teachers that a timetable created without a login.")
    withdrawn_count: int
    invitations: list[ImportInvitation]
