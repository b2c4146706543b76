from uuid import UUID

from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.core.pagination import Page, PageDep
from dawam.features.staff import service
from dawam.features.staff.schemas import (
    IssuedCode,
    SavedStaffAccount,
    StaffAccount,
    StaffCreate,
    StaffSummary,
    StaffUpdate,
)

router = APIRouter(prefix="/staff", tags=["staff"])


@router.get("")
async def list_staff(context: ContextDep, page: PageDep) -> Page[StaffSummary]:
    return await service.list_staff(context, page)


@router.post("", status_code=201)
async def create_staff_account(context: ContextDep, body: StaffCreate) -> SavedStaffAccount:
    return SavedStaffAccount(id=body.id, issued_code=await service.create_account(context, body))


@router.get("/{staff_id}")
async def get_staff_account(context: ContextDep, staff_id: UUID) -> StaffAccount:
    return await service.get_account(context, staff_id)


@router.put("/{staff_id}")
async def update_staff_account(
    context: ContextDep, staff_id: UUID, body: StaffUpdate
) -> SavedStaffAccount:
    issued_code = await service.update_account(context, staff_id, body)
    return SavedStaffAccount(id=staff_id, issued_code=issued_code)


@router.post("/{staff_id}/reset-password")
async def reset_staff_password(context: ContextDep, staff_id: UUID) -> IssuedCode:
    """For an account that was never activated, this issues a new invitation."""
    [issued_code] = await service.reset_passwords(context, [staff_id])
    return issued_code


@router.post("/{staff_id}/reset-mfa", status_code=204)
async def reset_staff_mfa(context: ContextDep, staff_id: UUID) -> None:
    await service.reset_mfa(context, staff_id)


@router.post("/{staff_id}/disable")
async def disable_staff_account(context: ContextDep, staff_id: UUID) -> StaffAccount:
    """The response lists the lessons and covers that need another teacher."""
    return await service.set_active(context, staff_id, active=False)


@router.post("/{staff_id}/enable")
async def enable_staff_account(context: ContextDep, staff_id: UUID) -> StaffAccount:
    return await service.set_active(context, staff_id, active=True)
