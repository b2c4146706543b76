import re
from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import ApiError
from dawam.core.queries import fetch_value, run_sql
from dawam.features.exits import errors
from dawam.features.exits.schemas import GatePermit, GateVerdict
from dawam.features.outbox.signal import schedule_worker_signal

TOKEN_PATTERN = re.compile(r"[0-9a-f]{32}")

REFUSALS: dict[GateVerdict, type[ApiError]] = {
    GateVerdict.USED: errors.PermitAlreadyUsedError,
    GateVerdict.EXPIRED: errors.PermitExpiredError,
    GateVerdict.NOT_YET_VALID: errors.PermitNotYetValidError,
    GateVerdict.REVOKED: errors.PermitRevokedError,
}


async def find_permit_id(context: Context, token: str) -> UUID:
    context.require_permission(Permission.SCAN_GATE)
    permit_id: UUID | None = TOKEN_PATTERN.fullmatch(token) and await fetch_value(
        context.session, "SELECT app.find_exit_permit_id(:token)", token=token
    )
    if permit_id is None:
        raise errors.PermitNotRecognisedError
    return permit_id


async def get_permit(context: Context, permit_id: UUID) -> GatePermit:
    permit = await fetch_value(context.session, "SELECT app.get_gate_permit(:id)", id=permit_id)
    return GatePermit.model_validate(permit)


async def list_permits(context: Context) -> list[GatePermit]:
    permits = await fetch_value(context.session, "SELECT app.list_gate_permits()")
    return [GatePermit.model_validate(permit) for permit in permits]


async def use_permit(context: Context, permit_id: UUID, idempotency_key: UUID) -> GatePermit:
    sql = "SELECT * FROM app.use_exit_permit(:id, :key)"
    [result] = await run_sql(context.session, sql, id=permit_id, key=idempotency_key)
    permit = GatePermit.model_validate(result.permit)
    if not result.is_recorded:
        # A valid verdict here means that the request was approved after the update ran.
        error_type = REFUSALS.get(permit.verdict, errors.PermitChangedError)
        raise error_type(used_at=result.permit["used_at"])
    schedule_worker_signal()
    return permit
