from dawam.core.errors import ApiError


class PermitWindowInvalidError(ApiError):
    """`until_time` is not after both `from_time` and the school's current time."""

    status_code = 422
    code = "permit_window_invalid"


class PermitOverlapError(ApiError):
    """The student has another permit or request in part of this window."""

    status_code = 409
    code = "permit_overlap"
    constraint_names = ("exit_permit_no_overlap",)


class PermitChangedError(ApiError):
    """The permit's current state does not allow this change."""

    status_code = 409
    code = "permit_changed"


class PermitNotRecognisedError(ApiError):
    """The school has issued no such permit."""

    status_code = 404
    code = "permit_not_recognised"


class PermitAlreadyUsedError(ApiError):
    """Another scan recorded the exit at `used_at`."""

    status_code = 409
    code = "permit_already_used"


class PermitExpiredError(ApiError):
    """The permit's window has ended."""

    status_code = 409
    code = "permit_expired"


class PermitNotYetValidError(ApiError):
    """The permit's window has not started."""

    status_code = 409
    code = "permit_not_yet_valid"


class PermitRevokedError(ApiError):
    """The permit was revoked."""

    status_code = 409
    code = "permit_revoked"


class PassOutsideLessonError(ApiError):
    """A pass can start only while its lesson is under way."""

    status_code = 422
    code = "pass_outside_lesson"


class PassAlreadyOpenError(ApiError):
    """The student already has an open pass in this period."""

    status_code = 409
    code = "pass_already_open"
    constraint_names = ("classroom_pass_one_open",)


class StudentLeftSchoolError(ApiError):
    """The student has left the school by permit."""

    status_code = 409
    code = "student_left_school"
