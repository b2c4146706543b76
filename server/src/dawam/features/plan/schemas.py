from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from dawam.core.schemas import WITHOUT_NUL, Name, RequestSchema, ResponseSchema, SchoolDate
from dawam.features.calendar.years import YearName
from dawam.features.plan.models import IndicatorDirection, IndicatorSource
from dawam.features.schools.schemas import StaffName

Quantity = Annotated[float, Field(ge=0, le=1_000_000_000)]
ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=40, pattern=WITHOUT_NUL)
]


class GoalInput(RequestSchema):
    academic_year_id: UUID
    title: Name


class GoalCopyRequest(RequestSchema):
    academic_year_id: UUID = Field(description="The year that receives its previous year's goals.")


class IndicatorInput(RequestSchema):
    goal_id: UUID
    name: Name
    source: IndicatorSource
    direction: IndicatorDirection = Field(description="Ignored for a computed source.")
    target: Quantity
    unit: ShortText = Field(description="Ignored for a computed source.")
    owner_id: UUID | None

    @model_validator(mode="after")
    def apply_source_rules(self) -> Self:
        if self.source is IndicatorSource.MANUAL:
            return self
        is_rate = self.source is not IndicatorSource.VISITS_DONE
        if is_rate and self.target > 100:
            raise ValueError(f"target must not exceed 100 for the source {self.source}.")
        self.direction = IndicatorDirection.HIGHER
        self.unit = "%" if is_rate else ""
        return self


class IndicatorValueInput(RequestSchema):
    measured_on: SchoolDate
    period: ShortText
    value: Quantity


class IndicatorPoint(ResponseSchema):
    id: UUID | None = Field(default=None, description="Null for a computed value.")
    measured_on: date = Field(description="For a computed value, the Sunday that starts its week.")
    period: str = ""
    value: float


class IndicatorProgress(ResponseSchema):
    id: UUID
    goal_id: UUID
    name: str
    source: IndicatorSource
    direction: IndicatorDirection
    target: float
    unit: str
    owner: StaffName | None
    actual: float | None = Field(description="The latest entered value, or the year to date.")
    progress_percent: int | None
    values: list[IndicatorPoint] = Field(description="Oldest first.")


class IndicatorDetail(IndicatorProgress):
    goal_title: str


class GoalProgress(ResponseSchema):
    id: UUID
    title: str
    progress_percent: int | None = Field(description="The mean of its measured indicators.")
    indicators: list[IndicatorProgress]


class PlanProgress(ResponseSchema):
    year: YearName
    progress_percent: int | None = Field(description="The mean of its measured goals.")
    copyable_goal_count: int = Field(description="The previous year's goals not yet copied.")
    goals: list[GoalProgress]
