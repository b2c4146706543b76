from dawam.core.errors import ApiError


class NoLessonRemainingError(ApiError):
    """The student's class has no lesson today that ends after the arrival."""

    status_code = 422
    code = "no_lesson_remaining"


class ArrivalInFutureError(ApiError):
    """`arrival_time` is later than the school's current time."""

    status_code = 422
    code = "arrival_in_future"


class AlreadyLateError(ApiError):
    """The student already has a late arrival today."""

    status_code = 409
    code = "already_late"
    constraint_names = ("late_arrival_one_per_day",)


class ExcuseOverlapError(ApiError):
    """The student `full_name` has another excuse on some of these dates."""

    status_code = 409
    code = "excuse_overlap"
