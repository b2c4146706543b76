"""The second step of a leader's sign-in."""

from typing import Any

import pyotp
from sqlalchemy import Row
from sqlmodel.ext.asyncio.session import AsyncSession

from dawam.core.context import Resources, load_user
from dawam.core.errors import ForbiddenError, UnauthenticatedError
from dawam.core.queries import fetch_value, run_sql
from dawam.core.security import TokenClaims, decode_token, decrypt_secret, encrypt_secret
from dawam.features.auth.attempts import clear_attempts, count_attempt
from dawam.features.auth.codes import find_totp_step, generate_recovery_codes, hash_code
from dawam.features.auth.errors import InvalidMfaCodeError
from dawam.features.auth.schemas import MfaEnrolment, MfaVerifyResponse
from dawam.features.auth.service import issue_tokens


async def load_mfa_state(session: AsyncSession, claims: TokenClaims) -> Row[Any]:
    user = await load_user(session, claims.session_id)
    if not user.is_mfa_pending:
        raise UnauthenticatedError("The session has already passed its second step.")
    rows = await run_sql(session, "SELECT * FROM app.get_mfa_state(:id)", id=claims.session_id)
    return rows[0]


async def start_enrolment(resources: Resources, mfa_token: str) -> MfaEnrolment:
    claims = decode_token(resources.settings, mfa_token, "mfa")
    async with resources.database.begin() as session:
        state = await load_mfa_state(session, claims)
        if state.mfa_enrolled:
            raise ForbiddenError("The account already has a second factor.")
        encrypted_secret = await fetch_value(
            session,
            "SELECT app.start_mfa_enrolment(:session_id, :encrypted_secret)",
            session_id=claims.session_id,
            encrypted_secret=encrypt_secret(resources.settings, pyotp.random_base32()),
        )
    secret = decrypt_secret(resources.settings, encrypted_secret)
    otpauth_uri = pyotp.TOTP(secret).provisioning_uri(state.email, issuer_name="Dawam")
    return MfaEnrolment(secret=secret, otpauth_uri=otpauth_uri)


async def verify_code(resources: Resources, mfa_token: str, code: str) -> MfaVerifyResponse:
    claims = decode_token(resources.settings, mfa_token, "mfa")
    attempt_key = f"mfa:{claims.sub}"
    await count_attempt(resources.database, attempt_key)
    async with resources.database.begin() as session:
        state = await load_mfa_state(session, claims)
        if state.encrypted_secret is None:
            raise InvalidMfaCodeError("No enrolment has been started.")
        totp_step = find_totp_step(decrypt_secret(resources.settings, state.encrypted_secret), code)
        if state.mfa_enrolled:
            await use_second_factor(session, claims, totp_step, code)
            recovery_codes = []
        else:
            recovery_codes = await complete_enrolment(session, claims, totp_step)
        await clear_attempts(session, attempt_key)
        tokens = await issue_tokens(resources.settings, session, claims)
    return MfaVerifyResponse(**tokens.model_dump(), recovery_codes=recovery_codes)


async def use_second_factor(
    session: AsyncSession, claims: TokenClaims, totp_step: int | None, code: str
) -> None:
    is_accepted = await fetch_value(
        session,
        "SELECT app.use_second_factor(:session_id, :totp_step, :code_hash)",
        session_id=claims.session_id,
        totp_step=totp_step,
        code_hash=hash_code(code),
    )
    if not is_accepted:
        raise InvalidMfaCodeError


async def complete_enrolment(
    session: AsyncSession, claims: TokenClaims, totp_step: int | None
) -> list[str]:
    recovery_codes = generate_recovery_codes()
    is_accepted = totp_step is not None and await fetch_value(
        session,
        "SELECT app.complete_mfa_enrolment(:session_id, :totp_step, :code_hashes)",
        session_id=claims.session_id,
        totp_step=totp_step,
        code_hashes=[hash_code(code) for code in recovery_codes],
    )
    if not is_accepted:
        raise InvalidMfaCodeError
    return recovery_codes
