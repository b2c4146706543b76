import datetime as dt
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from dawam.core.schemas import WITHOUT_NUL, RequestSchema, ResponseSchema
from dawam.features.classes.schemas import ClassName
from dawam.features.grades.schemas import AssessmentCreate

MAX_QUESTION_COUNT = 100
OPTION_COUNT = 4

OptionIndex = Annotated[int, Field(strict=True, ge=0, lt=OPTION_COUNT)]
QuestionText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=1000, pattern=WITHOUT_NUL)
]
OptionText = Annotated[QuestionText, StringConstraints(max_length=200)]


class ExamQuestion(RequestSchema):
    id: UUID = Field(description="Tells a moved question from an edited one.")
    text: QuestionText
    options: list[OptionText] = Field(min_length=OPTION_COUNT, max_length=OPTION_COUNT)
    correct: OptionIndex


class ExamContent(RequestSchema):
    is_key_only: bool = Field(description="The paper is written elsewhere, so texts may be empty.")
    questions: list[ExamQuestion] = Field(min_length=1, max_length=MAX_QUESTION_COUNT)

    @model_validator(mode="after")
    def check_questions(self) -> Self:
        if len({question.id for question in self.questions}) < len(self.questions):
            raise ValueError("Each question needs its own id.")
        has_texts = all(question.text and all(question.options) for question in self.questions)
        if not (self.is_key_only or has_texts):
            raise ValueError("Each question needs a text and four options unless is_key_only.")
        return self


class ExamCreate(ExamContent):
    id: UUID
    assessment: UUID | AssessmentCreate = Field(description="A stored one's id, or a new one.")


class ExamUpdate(ExamContent):
    confirmed_effect: Literal["regrade", "sheet_reset"] | None = Field(
        default=None, description="Needed after regrade_unconfirmed or sheet_reset_unconfirmed."
    )


class ExamPdfUpdate(RequestSchema):
    pdf_key: UUID
    revision: int = Field(ge=1, lt=2**31, description="The PDF of an earlier one is ignored.")


class ExamResultUpdate(RequestSchema):
    scan_id: UUID
    exam_number: int
    answers: list[OptionIndex | None] = Field(min_length=1, max_length=MAX_QUESTION_COUNT)


class ExamImageUpdate(RequestSchema):
    image_key: UUID


class ExamResult(ResponseSchema):
    scan_id: UUID
    answers: list[int | None]
    score: float
    image_key: UUID | None
    confirmed: bool


class ExamStudent(ResponseSchema):
    id: UUID
    full_name: str
    is_enrolled: bool
    seat_number: int | None = Field(description="Null until the student's sheet is printed.")
    gradebook_score: float | Literal["absent"] | None
    result: ExamResult | None


class ExamHeader(ResponseSchema):
    id: UUID
    assessment_id: UUID
    title: str
    school_class: ClassName
    subject: str
    date: dt.date
    max_score: float
    is_printed: bool
    can_edit: bool


class ExamSummary(ExamHeader):
    question_count: int
    graded_count: int
    student_count: int


class ExamDetail(ExamHeader):
    exam_number: int
    revision: int
    is_key_only: bool
    questions: list[ExamQuestion]
    pdf_key: UUID | None
    students: list[ExamStudent]


class QuestionAnalysis(ResponseSchema):
    correct_share: float
    option_counts: list[int]
    unanswered_count: int


class ScoreBand(ResponseSchema):
    from_percent: int
    to_percent: int = Field(description="Exclusive, except for 100.")
    result_count: int


class ExamAnalysis(ResponseSchema):
    result_count: int
    mean_score: float | None
    lowest_score: float | None
    highest_score: float | None
    bands: list[ScoreBand]
    questions: list[QuestionAnalysis]
