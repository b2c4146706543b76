from dawam.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    """The email or the password is wrong."""

    status_code = 401
    code = "invalid_credentials"


class InvalidMfaCodeError(ApiError):
    """The code is wrong, expired or already used."""

    status_code = 422
    code = "invalid_mfa_code"


class TooManyAttemptsError(ApiError):
    """The account has had too many failed attempts in the last 15 minutes."""

    status_code = 429
    code = "too_many_attempts"
