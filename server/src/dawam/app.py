import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from importlib.metadata import version

from fastapi import Depends, FastAPI

from dawam.core.body_limit import BodyLimitMiddleware
from dawam.core.context import Resources
from dawam.core.database import Database
from dawam.core.error_handlers import add_error_handlers
from dawam.core.errors import ErrorResponse
from dawam.core.logs import RequestLogMiddleware
from dawam.core.settings import Settings
from dawam.features.live.hub import LiveHub
from dawam.features.outbox.signal import bind_worker_signal, create_queue
from dawam.gateways import Gateways
from dawam.routers import ROUTERS


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    try:
        await resources.database.check_role()
        listener = asyncio.create_task(app.state.live_hub.listen_forever())
        yield
        listener.cancel()
        with suppress(asyncio.CancelledError):
            await listener
    finally:
        await app.state.job_queue.aclose()
        await resources.database.engine.dispose()


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = FastAPI(
        title="Dawam",
        version=version("dawam"),
        lifespan=run_lifespan,
        dependencies=[Depends(bind_worker_signal)],
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load scripts from a third-party host.
        docs=None,
    )
    app.state.resources = Resources(settings, gateways, Database(settings, gateways.clock))
    app.state.live_hub = LiveHub(settings.database_url)
    app.state.job_queue = create_queue(settings)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
