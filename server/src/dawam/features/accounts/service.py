"""A user's own credentials. No transaction stays open while a password is hashed."""

from dawam.core.context import Context, Resources, open_context
from dawam.core.errors import ForbiddenError
from dawam.core.queries import fetch_value, run_sql
from dawam.core.security import hash_password, verify_password
from dawam.features.accounts.codes import create_account_code, hash_account_code
from dawam.features.accounts.errors import InvalidAccountCodeError, WrongPasswordError
from dawam.features.accounts.schemas import (
    AccountSecurity,
    ActivationRequest,
    PasswordChange,
    RecoveryCodes,
)
from dawam.features.auth.attempts import clear_attempts, count_attempt
from dawam.features.auth.codes import generate_recovery_codes, hash_code
from dawam.features.outbox.signal import schedule_worker_signal


async def request_password_code(resources: Resources, email: str) -> None:
    await count_attempt(resources.database, f"password_code:{email}")
    code = create_account_code(resources.settings)
    async with resources.database.begin() as session:
        await run_sql(
            session,
            "SELECT app.request_password_code(:email, :code_hash, :encrypted_code)",
            email=email,
            code_hash=code.code_hash,
            encrypted_code=code.encrypted_code,
        )
    schedule_worker_signal()


async def activate_account(resources: Resources, request: ActivationRequest) -> None:
    attempt_key = f"activation:{request.email}"
    await count_attempt(resources.database, attempt_key)
    password_hash = await hash_password(request.password)
    async with resources.database.begin() as session:
        is_redeemed = await fetch_value(
            session,
            "SELECT app.redeem_code(:email, :code_hash, :password_hash)",
            email=request.email,
            code_hash=hash_account_code(resources.settings, request.code),
            password_hash=password_hash,
        )
        if not is_redeemed:
            raise InvalidAccountCodeError
        await clear_attempts(session, attempt_key)
        # Guessing at the forgotten password may have reached the sign-in limit.
        await clear_attempts(session, f"password:{request.email}")


async def get_account_security(context: Context) -> AccountSecurity:
    rows = await run_sql(context.session, "SELECT * FROM app.get_own_credential()")
    return AccountSecurity.model_validate(rows[0])


async def confirm_password(resources: Resources, access_token: str, password: str) -> str:
    """Return the signed-in user's password hash if `password` matches it."""
    async with open_context(resources, access_token) as context:
        password_hash: str | None = await fetch_value(
            context.session, "SELECT password_hash FROM app.get_own_credential()"
        )
    attempt_key = f"confirmation:{context.user.id}"
    await count_attempt(resources.database, attempt_key)
    if password_hash is None or not await verify_password(password_hash, password):
        raise WrongPasswordError
    async with resources.database.begin() as session:
        await clear_attempts(session, attempt_key)
    return password_hash


async def change_password(resources: Resources, access_token: str, change: PasswordChange) -> None:
    old_hash = await confirm_password(resources, access_token, change.current_password)
    new_hash = await hash_password(change.new_password)
    async with open_context(resources, access_token) as context:
        is_changed = await fetch_value(
            context.session,
            "SELECT app.change_own_password(:session_id, :old_hash, :new_hash)",
            session_id=context.user.session_id,
            old_hash=old_hash,
            new_hash=new_hash,
        )
    if not is_changed:
        raise WrongPasswordError


async def regenerate_recovery_codes(
    resources: Resources, access_token: str, password: str
) -> RecoveryCodes:
    await confirm_password(resources, access_token, password)
    recovery_codes = generate_recovery_codes()
    async with open_context(resources, access_token) as context:
        is_replaced = await fetch_value(
            context.session,
            "SELECT app.replace_own_recovery_codes(:code_hashes)",
            code_hashes=[hash_code(code) for code in recovery_codes],
        )
    if not is_replaced:
        raise ForbiddenError("The account has no second factor.")
    return RecoveryCodes(recovery_codes=recovery_codes)
