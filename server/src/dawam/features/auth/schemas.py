from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field, StringConstraints

from dawam.core.schemas import WITHOUT_NUL, RequestSchema, ResponseSchema

LoginEmail = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, max_length=254, pattern=WITHOUT_NUL),
]


class SignInStatus(StrEnum):
    AUTHENTICATED = auto()
    MFA_REQUIRED = auto()
    MFA_ENROLMENT_REQUIRED = auto()


class SignInRequest(RequestSchema):
    email: LoginEmail
    password: str = Field(max_length=200)


class SignInResponse(ResponseSchema):
    """Unless `status` is `authenticated`, `access_token` is good only for the MFA routes."""

    status: SignInStatus
    access_token: str
    refresh_token: str | None


class RefreshRequest(RequestSchema):
    refresh_token: str = Field(max_length=200)


class TokenPair(ResponseSchema):
    access_token: str
    refresh_token: str


class MfaEnrolment(ResponseSchema):
    secret: str
    otpauth_uri: str


class MfaVerifyRequest(RequestSchema):
    code: str = Field(max_length=40, description="A 6-digit TOTP code or a recovery code.")


class MfaVerifyResponse(TokenPair):
    recovery_codes: list[str] = Field(description="Empty unless this call completed an enrolment.")
