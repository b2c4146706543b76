from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from dawam.core.schemas import WITHOUT_NUL, Name, Note, RequestSchema, ResponseSchema
from dawam.features.calendar.years import YearName


class FrameworkItemInput(RequestSchema):
    parent_id: UUID | None = Field(description="Null for a domain. A stored item keeps its parent.")
    title: Name
    english_title: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=200, pattern=WITHOUT_NUL)
    ]


class CriterionRatingUpdate(RequestSchema):
    """A field that is left out keeps its stored value."""

    rating: Annotated[int, Field(ge=1, le=4)] | None = None
    evidence: Note = Field(default_factory=str)


class FrameworkNode(ResponseSchema):
    id: UUID
    code: str = Field(description="Its position in that year's framework, such as 1.2.3.")
    title: str
    english_title: str = Field(description="Empty if `title` serves both languages.")


class EvaluatedCriterion(FrameworkNode):
    rating: int | None
    previous_rating: int | None
    evidence: str
    photo_keys: list[UUID]


class RatingSummary(ResponseSchema):
    criterion_count: int
    rated_count: int
    average_rating: float | None = Field(description="The mean of its rated criteria, 1 to 4.")
    previous_average_rating: float | None


class EvaluatedStandard(FrameworkNode, RatingSummary):
    criteria: list[EvaluatedCriterion]


class EvaluatedDomain(FrameworkNode, RatingSummary):
    standards: list[EvaluatedStandard]


class SelfEvaluation(RatingSummary):
    year: YearName
    previous_year: YearName | None
    domains: list[EvaluatedDomain]
    weakest_criteria: list[EvaluatedCriterion] = Field(
        description="The five lowest ratings below 4, lowest first."
    )
