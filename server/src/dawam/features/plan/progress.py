"""Progress is a whole percentage, rounded down so that 100 always means the target is met."""

from collections.abc import Iterable
from math import floor

from dawam.features.plan.models import IndicatorDirection


def calculate_progress(
    direction: IndicatorDirection, target: float, actual: float, first_value: float
) -> int:
    is_higher_better = direction is IndicatorDirection.HIGHER
    if actual >= target if is_higher_better else actual <= target:
        return 100
    if is_higher_better:
        share = actual / target
    elif target > 0:
        share = target / actual
    else:
        # No ratio to a zero target exists, so progress is the fall from the first value.
        share = 1 - actual / max(first_value, actual)
    # Rounding first removes float error: 100 * 0.29 is 28.999999999999996.
    return min(floor(round(100 * share, 6)), 99)


def average_progress(percents: Iterable[int | None]) -> int | None:
    """Average the measured items. Return None if none is measured."""
    measured = [percent for percent in percents if percent is not None]
    return sum(measured) // len(measured) if measured else None
