from fastapi import APIRouter

from dawam.core.dependencies import BearerDep, ResourcesDep, get_bearer_token
from dawam.features.auth import mfa, service
from dawam.features.auth.schemas import (
    MfaEnrolment,
    MfaVerifyRequest,
    MfaVerifyResponse,
    RefreshRequest,
    SignInRequest,
    SignInResponse,
    TokenPair,
)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/sign-in")
async def sign_in(resources: ResourcesDep, body: SignInRequest) -> SignInResponse:
    return await service.sign_in(resources, body.email, body.password)


@router.post("/mfa/enrol")
async def enrol_mfa(resources: ResourcesDep, credentials: BearerDep) -> MfaEnrolment:
    return await mfa.start_enrolment(resources, get_bearer_token(credentials))


@router.post("/mfa/verify")
async def verify_mfa(
    resources: ResourcesDep, credentials: BearerDep, body: MfaVerifyRequest
) -> MfaVerifyResponse:
    return await mfa.verify_code(resources, get_bearer_token(credentials), body.code)


@router.post("/refresh")
async def refresh_tokens(resources: ResourcesDep, body: RefreshRequest) -> TokenPair:
    return await service.refresh_tokens(resources, body.refresh_token)


@router.post("/sign-out", status_code=204)
async def sign_out(resources: ResourcesDep, body: RefreshRequest) -> None:
    await service.sign_out(resources, body.refresh_token)
