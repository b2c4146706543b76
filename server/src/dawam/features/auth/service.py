"""Sign-in and sessions. No transaction stays open while a password is hashed."""

import secrets
from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from dawam.core.context import Resources, check_account_usable, load_user
from dawam.core.errors import UnauthenticatedError
from dawam.core.queries import fetch_value, run_sql
from dawam.core.security import (
    ACCESS_TOKEN_LIFETIME,
    TokenClaims,
    encode_token,
    hash_password,
    hash_token,
    verify_password,
)
from dawam.core.settings import Settings
from dawam.features.auth.attempts import clear_attempts, count_attempt
from dawam.features.auth.errors import InvalidCredentialsError
from dawam.features.auth.schemas import SignInResponse, SignInStatus, TokenPair

SESSION_IDLE_LIFETIME = timedelta(days=30)
# A phone whose refresh response was lost may present the same token again for this long.
REFRESH_GRACE_PERIOD = timedelta(minutes=2)


async def issue_tokens(settings: Settings, session: AsyncSession, claims: TokenClaims) -> TokenPair:
    refresh_token = secrets.token_urlsafe(32)
    await run_sql(
        session,
        "SELECT app.add_refresh_token(:session_id, :token_hash, :lifetime)",
        session_id=claims.session_id,
        token_hash=hash_token(refresh_token),
        lifetime=SESSION_IDLE_LIFETIME,
    )
    return TokenPair(
        access_token=encode_token(settings, claims, "api"), refresh_token=refresh_token
    )


async def sign_in(resources: Resources, email: str, password: str) -> SignInResponse:
    attempt_key = f"password:{email}"
    await count_attempt(resources.database, attempt_key)
    async with resources.database.begin() as session:
        logins = await run_sql(session, "SELECT * FROM app.find_login(:email)", email=email)
    if not logins:
        # An unknown email takes as long as a wrong password.
        await hash_password(password)
        raise InvalidCredentialsError
    login = logins[0]
    if not await verify_password(login.password_hash, password):
        raise InvalidCredentialsError
    check_account_usable(active=login.active, subscription_active=login.subscription_active)

    async with resources.database.begin() as session:
        await clear_attempts(session, attempt_key)
        session_id = await fetch_value(
            session,
            "SELECT app.create_session(:staff_id, :password_hash, :lifetime)",
            staff_id=login.staff_id,
            password_hash=login.password_hash,
            lifetime=ACCESS_TOKEN_LIFETIME,
        )
        if session_id is None:
            raise InvalidCredentialsError
        claims = TokenClaims(sub=login.staff_id, school_id=login.school_id, session_id=session_id)
        if not login.requires_mfa:
            tokens = await issue_tokens(resources.settings, session, claims)
            return SignInResponse(status=SignInStatus.AUTHENTICATED, **tokens.model_dump())

    status = (
        SignInStatus.MFA_REQUIRED if login.mfa_enrolled else SignInStatus.MFA_ENROLMENT_REQUIRED
    )
    mfa_token = encode_token(resources.settings, claims, "mfa")
    return SignInResponse(status=status, access_token=mfa_token, refresh_token=None)


async def refresh_tokens(resources: Resources, refresh_token: str) -> TokenPair:
    async with resources.database.begin() as session:
        session_id = await fetch_value(
            session,
            "SELECT app.use_refresh_token(:token_hash, :grace_period)",
            token_hash=hash_token(refresh_token),
            grace_period=REFRESH_GRACE_PERIOD,
        )
        user = await load_user(session, session_id) if session_id else None
        if user and not user.is_mfa_pending:
            claims = TokenClaims(sub=user.id, school_id=user.school_id, session_id=session_id)
            return await issue_tokens(resources.settings, session, claims)
    # Raised after the commit, which ends the session of a reused token.
    raise UnauthenticatedError


async def sign_out(resources: Resources, refresh_token: str) -> None:
    async with resources.database.begin() as session:
        await run_sql(
            session, "SELECT app.end_session(:token_hash)", token_hash=hash_token(refresh_token)
        )
