from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.features.setup import service
from dawam.features.setup.schemas import SetupProgress

router = APIRouter(prefix="/setup", tags=["setup"])


@router.get("")
async def get_setup_progress(context: ContextDep) -> SetupProgress:
    """The counts behind the setup checklist, for leaders."""
    return await service.get_progress(context)
