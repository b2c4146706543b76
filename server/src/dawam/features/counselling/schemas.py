import datetime as dt
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from dawam.core.schemas import Name, Note, RequestSchema, ResponseSchema, SchoolDate
from dawam.features.counselling.models import CaseNoteKind
from dawam.features.students.schemas import StudentName

AbsenceThreshold = Literal[3, 5, 10]
RequiredNote = Annotated[Note, Field(min_length=1)]


class IncidentStatus(StrEnum):
    RECORDED = auto()
    REFERRED = auto()
    HANDLED = auto()


class CaseFilter(StrEnum):
    OPEN = auto()
    DUE = auto()
    CLOSED = auto()


class CounselledStudent(StudentName):
    photo_key: UUID | None


class IncidentUpdate(RequestSchema):
    category: Name = Field(description="A key of the app's catalogue, or free text.")
    severity: int = Field(ge=1, le=5)
    note: Note = ""
    action_taken: Note = ""
    date: SchoolDate
    time: dt.time = Field(description="In the school's timezone.")


class IncidentCreate(IncidentUpdate):
    id: UUID
    student_id: UUID
    is_referred: bool = False


class IncidentOutcome(RequestSchema):
    outcome: RequiredNote = Field(description="The reporter can read it.")


class IncidentDetail(ResponseSchema):
    id: UUID
    student: CounselledStudent
    category: str
    severity: int
    note: str
    action_taken: str
    at: dt.datetime
    recorded_by_name: str
    status: IncidentStatus
    handled_at: dt.datetime | None
    handled_by_name: str | None
    outcome: str
    repeat_count: int = Field(
        description="The student's readable incidents of this category in its academic year, "
        "up to and including this one."
    )
    open_case_id: UUID | None = Field(description="Null for a user who may not read cases.")


class CaseSource(RequestSchema):
    """The referral or absence alert that a new note answers, and thereby marks as handled."""

    incident_id: UUID | None = None
    absence_threshold: AbsenceThreshold | None = None


class CaseUpdate(RequestSchema):
    topic: Name
    follow_up_on: SchoolDate | None


class CaseCreate(CaseUpdate, CaseSource):
    id: UUID
    student_id: UUID
    summary: Note = ""


class CaseClosure(RequestSchema):
    outcome: RequiredNote


class CaseNoteUpdate(RequestSchema):
    date: SchoolDate
    text: RequiredNote
    is_confidential: bool = False


class CaseNoteCreate(CaseNoteUpdate, CaseSource):
    id: UUID
    follow_up_on: SchoolDate | None = Field(description="Replaces the case's next follow-up date.")


class CaseNotePhotoUpdate(RequestSchema):
    photo_key: UUID | None


class CaseFollowUp(ResponseSchema):
    """A case without any of its text, so that a phone may store it."""

    id: UUID
    student: CounselledStudent
    follow_up_on: dt.date | None


class CaseSummary(CaseFollowUp):
    topic: str
    opened_at: dt.datetime
    closed_at: dt.datetime | None
    note_count: int = Field(description="The follow-up notes that the user may read.")


class CaseNoteDetail(ResponseSchema):
    id: UUID
    kind: CaseNoteKind
    date: dt.date
    text: str
    is_confidential: bool
    photo_key: UUID | None
    author_id: UUID
    author_name: str
    incident_id: UUID | None
    incident_category: str | None
    absence_threshold: int | None


class CaseDetail(CaseSummary):
    notes: list[CaseNoteDetail] = Field(description="Newest first.")


class AbsenceFollowUpCreate(RequestSchema):
    student_id: UUID
    threshold: AbsenceThreshold


class AbsenceAlert(ResponseSchema):
    student: CounselledStudent
    day_count: int = Field(description="Unexcused days in this academic year.")
    threshold: AbsenceThreshold = Field(description="The highest one that `day_count` reaches.")
    last_date: dt.date
    open_case_id: UUID | None


class CounsellingOverview(ResponseSchema):
    """Each list holds its most urgent items; each count is the total."""

    referrals: list[IncidentDetail]
    referral_count: int
    due_cases: list[CaseFollowUp]
    due_case_count: int
    open_case_count: int
    absence_alerts: list[AbsenceAlert]
    absence_alert_count: int
