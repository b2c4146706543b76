from dawam.core.errors import ApiError


class YearOverlapError(ApiError):
    """The academic year overlaps another."""

    status_code = 409
    code = "year_overlap"
    constraint_names = ("academic_year_no_overlap",)


class TermOverlapError(ApiError):
    """Two terms overlap."""

    status_code = 409
    code = "term_overlap"
    constraint_names = ("term_no_overlap",)


class TermOutsideYearError(ApiError):
    """A term starts before its academic year or ends after it."""

    status_code = 422
    code = "term_outside_year"


class CalendarRecordInUseError(ApiError):
    """Other records refer to the academic year or term, so it cannot be deleted."""

    status_code = 409
    code = "calendar_record_in_use"


class DateHasAttendanceError(ApiError):
    """A date with a recorded sheet cannot become a holiday or fall outside every term."""

    status_code = 409
    code = "date_has_attendance"


class BellScheduleOverlapError(ApiError):
    """Another bell schedule applies on the same dates."""

    status_code = 409
    code = "bell_schedule_overlap"
    constraint_names = ("bell_schedule_no_overlap", "bell_schedule_one_default")


class DefaultBellScheduleError(ApiError):
    """The default bell schedule cannot be deleted or given dates."""

    status_code = 409
    code = "default_bell_schedule_required"


class AcademicYearMissingError(ApiError):
    """The school has no academic year."""

    status_code = 409
    code = "academic_year_missing"
