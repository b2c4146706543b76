from collections.abc import Sequence
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import update
from sqlmodel import col

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import ForbiddenError, NotFoundError
from dawam.core.live import publish_topics
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import run_sql, update_record
from dawam.features.accounts.codes import create_account_code
from dawam.features.outbox.signal import schedule_worker_signal
from dawam.features.schools.models import StaffDetail, StaffMember
from dawam.features.staff import queries
from dawam.features.staff.errors import OwnLoginLockedError
from dawam.features.staff.schemas import (
    AccountStatus,
    IssuedCode,
    StaffAccount,
    StaffCreate,
    StaffSummary,
    StaffUpdate,
)


async def list_staff(context: Context, page: PageRequest) -> Page[StaffSummary]:
    rows = await run_sql(
        context.session,
        queries.LIST_STAFF,
        today=context.today,
        offset=page.offset,
        limit=page.fetch_limit,
    )
    return page.build_page([StaffSummary.model_validate(row) for row in rows])


async def get_account(context: Context, staff_id: UUID) -> StaffAccount:
    context.require_permission(Permission.READ_STAFF)
    rows = await run_sql(context.session, queries.GET_ACCOUNT, id=staff_id, today=context.today)
    if not rows:
        raise NotFoundError(f"Staff member {staff_id} does not exist in this school.")
    return StaffAccount.model_validate(rows[0])


async def get_managed_account(context: Context, staff_id: UUID) -> StaffAccount:
    account = await get_account(context, staff_id)
    if not account.can_manage:
        raise ForbiddenError(f"The user may not manage staff member {staff_id}.")
    return account


async def publish_change(context: Context, staff_ids: Sequence[UUID]) -> None:
    """Publish the staff topics, and signal the worker: the database may have queued mail."""
    schedule_worker_signal()
    await publish_topics(context, "staff", "audit", permission=Permission.READ_STAFF)
    await publish_topics(context, "me", "grades", staff_ids=staff_ids)


async def reset_passwords(context: Context, staff_ids: Sequence[UUID]) -> list[IssuedCode]:
    """Revoke each account's password and sessions, and issue and mail it a code."""
    codes = {staff_id: create_account_code(context.resources.settings) for staff_id in staff_ids}
    rows = await run_sql(
        context.session,
        queries.RESET_PASSWORDS,
        staff_ids=list(codes),
        code_hashes=[code.code_hash for code in codes.values()],
        encrypted_codes=[code.encrypted_code for code in codes.values()],
    )
    await publish_change(context, staff_ids)
    return [
        IssuedCode(code=codes[row.staff_id].text if row.is_code_visible else None, **row._asdict())
        for row in rows
    ]


async def create_staff_members(
    context: Context, members: Sequence[StaffCreate]
) -> list[IssuedCode]:
    """Create `members` in a fixed number of statements, and invite those with an email."""
    context.require_permission(Permission.MANAGE_STAFF)
    members_json = to_json(members).decode()
    for sql in (queries.INSERT_MEMBERS, queries.INSERT_DETAILS, queries.INSERT_ASSIGNMENTS):
        await run_sql(context.session, sql, school_id=context.user.school_id, members=members_json)
    return await reset_passwords(context, [member.id for member in members if member.email])


async def create_account(context: Context, member: StaffCreate) -> IssuedCode | None:
    if await context.session.get(StaffMember, member.id):
        # A retry: the first response, and the code in it, never arrived.
        return await invite_if_pending(context, await get_managed_account(context, member.id))
    return next(iter(await create_staff_members(context, [member])), None)


async def invite_if_pending(context: Context, account: StaffAccount) -> IssuedCode | None:
    if account.status != AccountStatus.PENDING:
        return None
    [issued_code] = await reset_passwords(context, [account.id])
    return issued_code


async def update_account(context: Context, staff_id: UUID, body: StaffUpdate) -> IssuedCode | None:
    """Save `body`. Returns a code if the change left the account without a way to sign in."""
    await get_managed_account(context, staff_id)
    members_json = to_json([{"id": staff_id, "assignments": body.assignments}]).decode()
    await run_sql(context.session, queries.DELETE_ASSIGNMENTS, id=staff_id, members=members_json)
    await run_sql(
        context.session,
        queries.INSERT_ASSIGNMENTS,
        school_id=context.user.school_id,
        members=members_json,
    )
    await context.session.exec(
        update(StaffDetail)
        .where(col(StaffDetail.staff_id) == staff_id)
        .values(
            email=body.email,
            cover_exempt=body.exempt_reason is not None,
            exempt_reason=body.exempt_reason,
        )
    )
    await publish_change(context, [staff_id])
    # The role goes last: a principal who steps down loses the right to the other writes.
    values = {"full_name": body.full_name, "role": body.role}
    await update_record(context.session, StaffMember, staff_id, values)
    if staff_id == context.user.id:
        return None
    account = await get_account(context, staff_id)
    return None if account.code_expires_at else await invite_if_pending(context, account)


async def set_active(context: Context, staff_id: UUID, *, active: bool) -> StaffAccount:
    await get_managed_account(context, staff_id)
    if staff_id == context.user.id:
        raise OwnLoginLockedError
    await update_record(context.session, StaffMember, staff_id, {"active": active})
    await publish_change(context, [staff_id])
    return await get_account(context, staff_id)


async def reset_mfa(context: Context, staff_id: UUID) -> None:
    await run_sql(context.session, "SELECT app.reset_mfa(:id)", id=staff_id)
    await publish_change(context, [staff_id])
