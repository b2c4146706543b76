"""Gives indicators their values, actual figure and progress."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from dawam.core.context import Context
from dawam.core.queries import run_sql
from dawam.features.plan.models import IndicatorDirection, IndicatorSource
from dawam.features.plan.progress import calculate_progress
from dawam.features.plan.queries import COUNT_INDICATOR_WEEKS
from dawam.features.plan.schemas import IndicatorPoint, IndicatorProgress


@dataclass(frozen=True)
class Measurement:
    values: list[IndicatorPoint]
    actual: float | None


def measure_entered(entered_values: list[dict[str, Any]]) -> Measurement:
    values = [IndicatorPoint(**value) for value in entered_values]
    return Measurement(values, values[-1].value if values else None)


def calculate_rate(*weeks: Row[Any]) -> float:
    part_count: int = sum(week.part_count for week in weeks)
    total_count: int = sum(week.total_count for week in weeks)
    return round(100 * part_count / total_count, 1)


def measure_rate(weeks: list[Row[Any]]) -> Measurement:
    values = [
        IndicatorPoint(measured_on=week.week_start, value=calculate_rate(week)) for week in weeks
    ]
    return Measurement(values, calculate_rate(*weeks) if weeks else None)


def measure_running_total(weeks: list[Row[Any]]) -> Measurement:
    totals = accumulate(week.part_count for week in weeks)
    values = [
        IndicatorPoint(measured_on=week.week_start, value=total)
        for week, total in zip(weeks, totals, strict=True)
    ]
    return Measurement(values, values[-1].value if values else 0)


def describe_indicator(row: Row[Any], weeks: list[Row[Any]]) -> IndicatorProgress:
    if row.source == IndicatorSource.MANUAL:
        measurement = measure_entered(row.entered_values)
    elif row.source == IndicatorSource.VISITS_DONE:
        measurement = measure_running_total(weeks)
    else:
        measurement = measure_rate(weeks)

    values, actual = measurement.values, measurement.actual
    progress_percent = None
    if actual is not None:
        first_value = values[0].value if values else actual
        direction = IndicatorDirection(row.direction)
        progress_percent = calculate_progress(direction, row.target, actual, first_value)
    return IndicatorProgress(
        **row._asdict(), values=values, actual=actual, progress_percent=progress_percent
    )


async def measure_indicators(
    context: Context, year_id: UUID, rows: Sequence[Row[Any]]
) -> list[IndicatorProgress]:
    """`rows` have `INDICATOR_COLUMNS`. Only the sources that they use are computed."""
    sources = list({row.source for row in rows})
    weeks_by_source = defaultdict(list)
    weeks = await run_sql(context.session, COUNT_INDICATOR_WEEKS, year_id=year_id, sources=sources)
    for week in weeks:
        weeks_by_source[week.source].append(week)
    return [describe_indicator(row, weeks_by_source[row.source]) for row in rows]
