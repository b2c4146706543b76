from uuid import UUID

from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.core.pagination import Page, PageDep
from dawam.features.exits import gate, passes, permits
from dawam.features.exits.schemas import (
    GatePermit,
    OpenPass,
    PassCreate,
    Permit,
    PermitCreate,
    PermitDetail,
    PermitUse,
)

router = APIRouter(tags=["exits"])


@router.get("/exit-permits")
async def list_exit_permits(
    context: ContextDep, page: PageDep, is_past: bool = False
) -> Page[Permit]:
    """List today's and later permits, or with `is_past` those of earlier days."""
    return await permits.list_permits(context, is_past, page)


@router.get("/students/{student_id}/exit-permits")
async def list_student_exit_permits(
    context: ContextDep, student_id: UUID, page: PageDep
) -> Page[Permit]:
    return await permits.list_student_permits(context, student_id, page)


@router.post("/exit-permits", status_code=201)
async def create_exit_permit(context: ContextDep, body: PermitCreate) -> PermitDetail:
    """Issue a permit. From a teacher who may not issue one, it is a request."""
    return await permits.create_permit(context, body)


@router.get("/exit-permits/{permit_id}")
async def get_exit_permit(context: ContextDep, permit_id: UUID) -> PermitDetail:
    return await permits.get_permit(context, permit_id)


@router.post("/exit-permits/{permit_id}/approve", status_code=204)
async def approve_exit_request(context: ContextDep, permit_id: UUID) -> None:
    await permits.decide_request(context, permit_id, is_approved=True)


@router.post("/exit-permits/{permit_id}/decline", status_code=204)
async def decline_exit_request(context: ContextDep, permit_id: UUID) -> None:
    await permits.decide_request(context, permit_id, is_approved=False)


@router.post("/exit-permits/{permit_id}/revoke", status_code=204)
async def revoke_exit_permit(context: ContextDep, permit_id: UUID) -> None:
    await permits.revoke_permit(context, permit_id)


@router.get("/exit/{token}")
async def look_up_exit_token(context: ContextDep, token: str) -> GatePermit:
    return await gate.get_permit(context, await gate.find_permit_id(context, token))


@router.post("/exit/{token}/use")
async def use_exit_permit(context: ContextDep, token: str, body: PermitUse) -> GatePermit:
    permit_id = await gate.find_permit_id(context, token)
    return await gate.use_permit(context, permit_id, body.idempotency_key)


@router.get("/gate/permits")
async def list_gate_permits(context: ContextDep) -> list[GatePermit]:
    """List today's unused permits, for a student without a slip. It returns no tokens."""
    return await gate.list_permits(context)


@router.post("/gate/permits/{permit_id}/use")
async def use_listed_permit(context: ContextDep, permit_id: UUID, body: PermitUse) -> GatePermit:
    return await gate.use_permit(context, permit_id, body.idempotency_key)


@router.get("/classroom-passes")
async def list_open_passes(context: ContextDep, sheet_id: str) -> list[OpenPass]:
    return await passes.list_open_passes(context, sheet_id)


@router.post("/classroom-passes", status_code=204)
async def start_classroom_pass(context: ContextDep, body: PassCreate) -> None:
    await passes.start_pass(context, body)


@router.post("/classroom-passes/{pass_id}/end", status_code=204)
async def end_classroom_pass(context: ContextDep, pass_id: UUID) -> None:
    await passes.end_pass(context, pass_id)
