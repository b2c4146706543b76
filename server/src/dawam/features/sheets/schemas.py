import datetime as dt
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, computed_field, model_validator

from dawam.core.enums import Role
from dawam.core.schemas import RequestSchema, ResponseSchema, Timestamp
from dawam.features.classes.schemas import ClassName
from dawam.features.sheets.keys import format_sheet_id
from dawam.features.sheets.models import Attendance, EntryOrigin, SheetState

Rating = Literal[-1, 0, 1]


class AdminRecord(ResponseSchema):
    full_name: str
    role: Role
    origin: EntryOrigin
    recorded_at: dt.datetime


class Entry(ResponseSchema):
    student_id: UUID
    full_name: str
    attendance: Attendance
    participation: Rating
    behaviour: Rating
    admin: AdminRecord | None = Field(description="Set when the entry's source is administration.")


class Sheet(ResponseSchema):
    school_class: ClassName
    date: dt.date
    period_index: int
    subject: str
    room: str | None
    teacher_names: list[str]
    starts_at: dt.datetime
    ends_at: dt.datetime
    editable_until: dt.datetime = Field(description="The end of a teacher's edit window.")
    is_own: bool = Field(description="Whether the user teaches or covers this lesson.")
    is_recorded: bool = Field(description="Whether the whole roster has been recorded.")
    state: SheetState
    submitted_at: dt.datetime | None
    entries: list[Entry]

    @computed_field  # type: ignore[prop-decorator]
    @property
    def id(self) -> str:
        return format_sheet_id(self.school_class.id, self.date, self.period_index)


class EntryEdit(RequestSchema):
    student_id: UUID
    attendance: Attendance | None = None
    participation: Rating | None = None
    behaviour: Rating | None = None
    edited_at: Timestamp

    @model_validator(mode="after")
    def check_has_field(self) -> Self:
        if self.attendance is None and self.participation is None and self.behaviour is None:
            raise ValueError("An edit needs attendance, participation or behaviour.")
        return self


class EntryEdits(RequestSchema):
    edits: list[EntryEdit] = Field(min_length=1, max_length=1000)


class SheetSubmission(RequestSchema):
    submitted_at: Timestamp
