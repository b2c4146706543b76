from fastapi import APIRouter

from dawam.core.dependencies import ResourcesDep
from dawam.core.queries import run_sql

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health() -> None:
    """Succeeds while the process serves requests."""


@router.get("/ready", status_code=204)
async def check_readiness(resources: ResourcesDep) -> None:
    """Succeeds while PostgreSQL answers. Redis is left out: its outage only delays jobs."""
    async with resources.database.begin() as session:
        await run_sql(session, "SELECT app.get_now()")
