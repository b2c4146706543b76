import datetime as dt
from collections.abc import Iterable
from statistics import fmean
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field, model_validator

from dawam.core.schemas import (
    WITHOUT_NUL,
    Name,
    PeriodIndex,
    RequestSchema,
    ResponseSchema,
    SchoolDate,
)
from dawam.features.classes.schemas import ClassName
from dawam.features.schools.schemas import StaffName
from dawam.features.visits.models import VisitState

Rating = Literal[1, 2, 3, 4, "not_observed"]
RubricId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9_-]{1,36}$")]
# Not stripped: an autosave may arrive between two words.
DraftNote = Annotated[str, StringConstraints(max_length=10_000, pattern=WITHOUT_NUL)]


def compute_average(ratings: Iterable[Rating | None]) -> float | None:
    """Return the mean of the numeric `ratings`, or None if there is none."""
    numbers = [rating for rating in ratings if isinstance(rating, int)]
    return fmean(numbers) if numbers else None


class RubricItem(RequestSchema):
    id: RubricId
    title: Name
    english_title: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=200, pattern=WITHOUT_NUL)
    ] = Field(description="Empty if `title` serves both languages.")


class RubricSection(RubricItem):
    items: list[RubricItem] = Field(min_length=1, max_length=20)


class Rubric(RequestSchema):
    sections: list[RubricSection] = Field(min_length=1, max_length=10)

    @property
    def item_ids(self) -> list[str]:
        return [item.id for section in self.sections for item in section.items]

    @model_validator(mode="after")
    def check_unique_ids(self) -> Self:
        ids = self.item_ids + [section.id for section in self.sections]
        if len(set(ids)) < len(ids):
            raise ValueError("Each section and item needs a unique id.")
        return self


class VisitLessonInput(RequestSchema):
    date: SchoolDate
    period_index: PeriodIndex


class VisitCreate(VisitLessonInput):
    id: UUID
    teacher_id: UUID


class VisitEdits(RequestSchema):
    """A field or rating that is left out keeps its stored value."""

    ratings: dict[RubricId, Rating] | None = Field(default=None, max_length=200)
    strengths: DraftNote | None = None
    recommendations: DraftNote | None = None


class VisitSummary(ResponseSchema):
    id: UUID
    state: VisitState
    date: dt.date
    period_index: int
    school_class: ClassName
    subject: str
    teacher: StaffName
    visitor: StaffName
    ratings: dict[str, Rating] = Field(description="By rubric item id.")
    is_lesson_unavailable: bool = Field(
        description="True for an upcoming visit whose lesson has moved or whose teacher is absent."
    )

    @computed_field  # type: ignore[prop-decorator]
    @property
    def average_rating(self) -> float | None:
        return compute_average(self.ratings.values())


class VisitDetail(VisitSummary):
    rubric: list[RubricSection]
    strengths: str
    recommendations: str

    @computed_field  # type: ignore[prop-decorator]
    @property
    def section_averages(self) -> dict[str, float | None]:
        return {
            section.id: compute_average(self.ratings.get(item.id) for item in section.items)
            for section in self.rubric
        }


class TeacherVisitStatus(StaffName):
    subjects: list[str]
    done_count: int = Field(description="Completed visits in the term.")
    next_visit_on: dt.date | None


class VisitCoverage(ResponseSchema):
    term_name: str | None = Field(description="The last term that has started.")
    teachers: list[TeacherVisitStatus] = Field(description="Timetabled staff, except the user.")
