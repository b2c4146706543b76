from dawam.core.errors import ApiError


class NoLessonError(ApiError):
    """The class has no lesson in that period, or the date is not a school day."""

    status_code = 404
    code = "no_lesson"


class LessonNotStartedError(ApiError):
    """The lesson has not started."""

    status_code = 422
    code = "lesson_not_started"


class EditWindowClosedError(ApiError):
    """The edit was made after the end of the next school day, or is over 7 days old."""

    status_code = 422
    code = "edit_window_closed"


class AdminEntryLockedError(ApiError):
    """Administration recorded the entries of `student_ids`; a teacher cannot change them."""

    status_code = 409
    code = "admin_entry_locked"


class StudentNotEnrolledError(ApiError):
    """The students in `student_ids` were not in the class on that date."""

    status_code = 422
    code = "student_not_enrolled"
