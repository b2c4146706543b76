"""Chooses the academic year of records that are kept per year."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select

from dawam.core.context import Context
from dawam.core.errors import NotFoundError
from dawam.core.schemas import ResponseSchema
from dawam.features.calendar.errors import AcademicYearMissingError
from dawam.features.calendar.models import AcademicYear


class YearName(ResponseSchema):
    id: UUID
    name: str


@dataclass(frozen=True)
class YearSelection:
    year: AcademicYear
    # Oldest first.
    earlier_years: list[AcademicYear]

    @property
    def previous_year(self) -> AcademicYear | None:
        return self.earlier_years[-1] if self.earlier_years else None


async def select_year(context: Context, year_id: UUID | None = None) -> YearSelection:
    """Without `year_id`, select the last year that has started, or else the first year."""
    statement = select(AcademicYear).order_by(col(AcademicYear.starts_on))
    years = list(await context.session.exec(statement))
    if not years:
        raise AcademicYearMissingError
    year_ids = [year.id for year in years]
    if year_id is None:
        index = max(sum(year.starts_on <= context.today for year in years) - 1, 0)
    elif year_id in year_ids:
        index = year_ids.index(year_id)
    else:
        raise NotFoundError(f"AcademicYear {year_id} does not exist.")
    return YearSelection(years[index], years[:index])
