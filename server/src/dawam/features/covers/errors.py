from dawam.core.errors import ApiError


class CoverTeacherUnavailableError(ApiError):
    """The teacher `teacher_name` is not eligible for the cover, because of `reason`."""

    status_code = 409
    code = "cover_teacher_unavailable"


class CoverChangedError(ApiError):
    """The cover was removed, or its teacher is no longer `previous_teacher_id`."""

    status_code = 409
    code = "cover_changed"


class CoverWithdrawnError(ApiError):
    """The cover is not assigned to the caller."""

    status_code = 404
    code = "cover_withdrawn"
