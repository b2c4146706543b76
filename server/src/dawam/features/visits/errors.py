from dawam.core.errors import ApiError


class VisitLessonUnavailableError(ApiError):
    """The teacher has no lesson in that period of that date, or is absent from it."""

    status_code = 409
    code = "visit_lesson_unavailable"


class VisitAlreadyScheduledError(ApiError):
    """Another visit has the same `teacher_id`, `date` and `period_index`."""

    status_code = 409
    code = "visit_already_scheduled"
    constraint_names = ("visit_unique_lesson",)


class VisitorBusyError(ApiError):
    """The visitor has another visit with the same `date` and `period_index`."""

    status_code = 409
    code = "visitor_busy"
    constraint_names = ("visit_unique_visitor_period",)


class VisitAlreadyCompletedError(ApiError):
    """A visit in state `done` cannot be updated."""

    status_code = 409
    code = "visit_already_completed"


class VisitIncompleteError(ApiError):
    """Every rubric item needs a rating or `not_observed`, and at least one needs a rating."""

    status_code = 409
    code = "visit_incomplete"


class VisitInFutureError(ApiError):
    """A visit cannot be completed before its `date`."""

    status_code = 409
    code = "visit_in_future"
