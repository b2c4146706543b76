"""Base classes and field types for request and response schemas."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints

from dawam.core.errors import InvalidRequestError

# PostgreSQL text cannot hold a NUL character.
WITHOUT_NUL = r"^[^\x00]*$"

Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200, pattern=WITHOUT_NUL)
]
Note = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=10_000, pattern=WITHOUT_NUL)
]
# The bounds keep date arithmetic from overflowing, and refuse a Hijri year typed as Gregorian.
SchoolDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC))
]
PeriodIndex = Annotated[int, Field(ge=1, le=12)]
Weekday = Annotated[int, Field(ge=0, le=6, description="0 is Sunday.")]


class RequestSchema(BaseModel):
    model_config = ConfigDict(extra="forbid")


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


def check_date_range(from_date: date, to_date: date, max_day_count: int) -> None:
    if not 0 <= (to_date - from_date).days < max_day_count:
        raise InvalidRequestError(
            f"The range {from_date} to {to_date} must span 1 to {max_day_count} days.",
            max_day_count=max_day_count,
        )
