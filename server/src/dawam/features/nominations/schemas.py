import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from dawam.core.schemas import Note, RequestSchema, ResponseSchema
from dawam.features.nominations.models import NominationState
from dawam.features.students.schemas import StudentName

RequiredNote = Annotated[Note, StringConstraints(min_length=1)]


class NominationUpdate(RequestSchema):
    reason: RequiredNote
    evidence: RequiredNote


class NominationCreate(NominationUpdate):
    id: UUID
    student_id: UUID


class NominationReview(RequestSchema):
    state: Literal["accepted", "declined"]
    note: Note = ""


class Nomination(ResponseSchema):
    id: UUID
    student: StudentName
    teacher_id: UUID
    teacher_name: str
    reason: str
    evidence: str
    state: NominationState
    created_at: dt.datetime
    reviewer_name: str | None
    reviewed_at: dt.datetime | None
    review_note: str
