from dawam.core.errors import ApiError


class IncidentInFutureError(ApiError):
    """The incident's `date` and `time` are later than the school's current time."""

    status_code = 422
    code = "incident_in_future"


class IncidentHandledError(ApiError):
    """The incident has been handled, so it cannot be handled again or changed by its reporter."""

    status_code = 409
    code = "incident_handled"


class CaseAlreadyOpenError(ApiError):
    """The student already has an open case."""

    status_code = 409
    code = "case_already_open"
    constraint_names = ("counselling_case_one_open",)


class CaseClosedError(ApiError):
    """The case is closed."""

    status_code = 409
    code = "case_closed"


class NoteInFutureError(ApiError):
    """The note's `date` is later than the school's current date."""

    status_code = 422
    code = "note_in_future"
