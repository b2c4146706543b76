from fastapi import APIRouter

from dawam.core.dependencies import BearerDep, ContextDep, ResourcesDep, get_bearer_token
from dawam.features.accounts import service
from dawam.features.accounts.schemas import (
    AccountSecurity,
    ActivationRequest,
    PasswordChange,
    PasswordCodeRequest,
    PasswordConfirmation,
    RecoveryCodes,
)

router = APIRouter(tags=["accounts"])


@router.post("/auth/forgot-password", status_code=204)
async def request_password_code(resources: ResourcesDep, body: PasswordCodeRequest) -> None:
    """Mails a code if the email has an account. The response is the same either way."""
    await service.request_password_code(resources, body.email)


@router.post("/auth/activate", status_code=204)
async def activate_account(resources: ResourcesDep, body: ActivationRequest) -> None:
    """Sets the password with an invitation, reset or forgotten-password code."""
    await service.activate_account(resources, body)


@router.get("/me/security")
async def get_account_security(context: ContextDep) -> AccountSecurity:
    return await service.get_account_security(context)


@router.put("/me/password", status_code=204)
async def change_password(
    resources: ResourcesDep, credentials: BearerDep, body: PasswordChange
) -> None:
    """Also ends the user's other sessions."""
    await service.change_password(resources, get_bearer_token(credentials), body)


@router.post("/me/recovery-codes")
async def regenerate_recovery_codes(
    resources: ResourcesDep, credentials: BearerDep, body: PasswordConfirmation
) -> RecoveryCodes:
    access_token = get_bearer_token(credentials)
    return await service.regenerate_recovery_codes(resources, access_token, body.current_password)
