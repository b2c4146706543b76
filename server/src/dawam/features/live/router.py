"""The WebSocket that tells the app which queries to refetch. It carries topics and no data."""

from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from dawam.core.context import Resources, User, open_context
from dawam.core.dependencies import ResourcesDep
from dawam.core.errors import ApiError
from dawam.features.live.hub import LiveHub, Subscriber

UNAUTHENTICATED_CLOSE_CODE = 4401
HANDSHAKE_TIMEOUT_SECONDS = 10
IDLE_CHECK_INTERVAL_SECONDS = 60
# After a message, changes that are not urgent wait this long and go out together. At a period
# change, each leader would otherwise refetch the dashboard for every sheet in the school.
BATCH_INTERVAL_SECONDS = 3

router = APIRouter()


class Handshake(BaseModel):
    token: str


async def authenticate_user(resources: Resources, token: str) -> User:
    async with open_context(resources, token) as context:
        return context.user


async def send_topics(
    websocket: WebSocket, resources: Resources, subscriber: Subscriber, token: str
) -> None:
    await websocket.send_json({"topics": []})
    while not subscriber.is_stale:
        with anyio.move_on_after(IDLE_CHECK_INTERVAL_SECONDS):
            await subscriber.has_changed.wait()
        subscriber.has_changed.clear()
        subscriber.is_urgent.clear()
        # A user who was disabled or signed out since the last message gets no further one.
        subscriber.user = await authenticate_user(resources, token)
        topics, subscriber.pending_topics = subscriber.pending_topics, set()
        if topics:
            await websocket.send_json({"topics": sorted(topics)})
            with anyio.move_on_after(BATCH_INTERVAL_SECONDS):
                await subscriber.is_urgent.wait()
    await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


async def serve_subscriber(websocket: WebSocket, resources: Resources, hub: LiveHub) -> None:
    with anyio.fail_after(HANDSHAKE_TIMEOUT_SECONDS):
        message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            return
        token = Handshake.model_validate_json(message.get("text") or "").token
        user = await authenticate_user(resources, token)
        await hub.is_listening.wait()
    with hub.subscribe(user) as subscriber:
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(send_topics, websocket, resources, subscriber, token)
            tasks.start_soon(wait_for_disconnect, websocket)


@router.websocket("/live")
async def stream_topics(websocket: WebSocket, resources: ResourcesDep) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_subscriber(websocket, resources, websocket.app.state.live_hub)
        except* (ApiError, ValidationError):
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
        except* (SQLAlchemyError, TimeoutError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        except* WebSocketDisconnect:
            pass
