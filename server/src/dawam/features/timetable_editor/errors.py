from dawam.core.errors import ApiError


class TimetableHistoryLockedError(ApiError):
    """The change would alter a past date, a started lesson or a recorded sheet."""

    status_code = 409
    code = "timetable_history_locked"


class LessonClassArchivedError(ApiError):
    """An archived class cannot be given a lesson."""

    status_code = 409
    code = "lesson_class_archived"


class LessonTeacherDisabledError(ApiError):
    """A disabled staff member cannot be given a lesson."""

    status_code = 409
    code = "lesson_teacher_disabled"
