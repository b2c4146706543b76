from typing import Annotated

from pydantic import Field

from dawam.core.schemas import RequestSchema, ResponseSchema
from dawam.features.auth.schemas import LoginEmail

NewPassword = Annotated[str, Field(min_length=10, max_length=200)]


class PasswordCodeRequest(RequestSchema):
    email: LoginEmail


class ActivationRequest(RequestSchema):
    email: LoginEmail
    code: str = Field(max_length=40)
    password: NewPassword


class PasswordConfirmation(RequestSchema):
    current_password: str = Field(max_length=200)


class PasswordChange(PasswordConfirmation):
    new_password: NewPassword


class AccountSecurity(ResponseSchema):
    mfa_enrolled: bool
    recovery_code_count: int


class RecoveryCodes(ResponseSchema):
    recovery_codes: list[str]
