from dawam.core.errors import ApiError


class EmailInUseError(ApiError):
    """Another account has this email."""

    status_code = 409
    code = "email_in_use"
    constraint_names = ("staff_detail_email_key",)


class EmailRequiredError(ApiError):
    """Only a teacher's or a disabled account's email may be removed."""

    status_code = 422
    code = "email_required"


class LastPrincipalError(ApiError):
    """The change would leave the school without an active principal who has a login."""

    status_code = 409
    code = "last_principal"


class CounsellorEmailLockedError(ApiError):
    """Only the operator changes the email of a current or former counsellor."""

    status_code = 403
    code = "counsellor_email_locked"


class OwnLoginLockedError(ApiError):
    """A user cannot reset or disable their own account, or change its email."""

    status_code = 403
    code = "own_login_locked"


class NoActiveLoginError(ApiError):
    """The account is disabled or has no email, so it cannot receive a code."""

    status_code = 409
    code = "no_active_login"
