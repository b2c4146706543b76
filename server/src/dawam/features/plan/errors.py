from dawam.core.errors import ApiError


class IndicatorValueExistsError(ApiError):
    """The indicator already has a value on that date."""

    status_code = 409
    code = "indicator_value_exists"
    constraint_names = ("indicator_value_one_per_date",)


class IndicatorComputedError(ApiError):
    """A computed indicator takes no entered values."""

    status_code = 409
    code = "indicator_computed"


class IndicatorValueInFutureError(ApiError):
    """measured_on is after the school's today."""

    status_code = 422
    code = "indicator_value_in_future"
