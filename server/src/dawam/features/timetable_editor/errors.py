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


class TeacherClashError(ApiError):
    """A teacher has another class in that period. Resend with `is_joint` to teach both."""

    status_code = 409
    code = "teacher_clash"


class ClassClashError(ApiError):
    """The class has a lesson of other teachers in that period. Resend with `replaces_lesson`."""

    status_code = 409
    code = "class_clash"


class ReassignmentClashError(ApiError):
    """The new teacher has another class in `count` of the reassigned periods."""

    status_code = 409
    code = "reassignment_clash"
