from dawam.core.errors import ApiError


class InvalidAccountCodeError(ApiError):
    """The code is wrong, expired, already used or issued for another email."""

    status_code = 422
    code = "invalid_account_code"


class WrongPasswordError(ApiError):
    """`current_password` is not the account's password."""

    status_code = 422
    code = "wrong_password"
