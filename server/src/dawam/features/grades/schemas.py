import datetime as dt
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StrictBool, model_validator

from dawam.core.schemas import Name, RequestSchema, ResponseSchema, SchoolDate
from dawam.features.classes.schemas import ClassName
from dawam.features.grades.models import AssessmentKind

Points = Annotated[float, Field(strict=True, ge=0, le=1000, multiple_of=0.01)]
MaxScore = Annotated[Points, Field(gt=0)]
# A boolean says whether homework is done.
ScoreValue = Points | StrictBool | Literal["absent"]


class AssessmentUpdate(RequestSchema):
    kind: AssessmentKind
    title: Name
    max_score: MaxScore | None = Field(default=None, description="Optional for homework only.")
    date: SchoolDate = Field(description="When it is held or assigned. It decides the term.")
    due_on: SchoolDate | None = Field(default=None, description="For homework only.")

    @model_validator(mode="after")
    def check_kind_fields(self) -> Self:
        if self.kind is AssessmentKind.HOMEWORK:
            if self.due_on is None or self.due_on < self.date:
                raise ValueError("Homework needs a due_on that is not before date.")
        elif self.max_score is None or self.due_on is not None:
            raise ValueError(f"Kind {self.kind} needs a max_score and takes no due_on.")
        return self


class AssessmentCreate(AssessmentUpdate):
    id: UUID
    class_id: UUID
    subject: Name


class AssessmentCopy(RequestSchema):
    id: UUID = Field(description="Identifies the request, so that a retry creates nothing.")
    class_ids: set[UUID] = Field(min_length=1, max_length=50)


class ScoresUpdate(RequestSchema):
    assessment_id: UUID
    scores: dict[UUID, ScoreValue | None] = Field(
        min_length=1, max_length=200, description="By student id. Null clears a score."
    )


class AssessmentSummary(ResponseSchema):
    id: UUID
    class_id: UUID
    subject: str
    kind: AssessmentKind
    title: str
    max_score: float | None
    date: dt.date
    due_on: dt.date | None


class GradebookAssessment(AssessmentSummary):
    scores: dict[str, float | bool | Literal["absent"]] = Field(
        description="By student id. A blank score is left out."
    )


class GradebookStudent(ResponseSchema):
    id: UUID
    full_name: str
    left_on: dt.date | None = Field(description="The last day in the class, for one who left it.")


class GradebookTerm(ResponseSchema):
    id: UUID
    name: str
    starts_on: dt.date
    ends_on: dt.date


class Gradebook(ResponseSchema):
    term: GradebookTerm | None = Field(description="Null while the school has no terms.")
    students: list[GradebookStudent]
    assessments: list[GradebookAssessment] = Field(description="Oldest first.")


class Course(ResponseSchema):
    school_class: ClassName
    subject: str
    can_edit: bool
