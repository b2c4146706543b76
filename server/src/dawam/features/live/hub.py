"""Receives PostgreSQL notifications and forwards their topics to this process's subscribers."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
import structlog
from pydantic import BaseModel

from dawam.core.context import User
from dawam.core.database import CONNECTION_TIMEOUTS

RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


class LiveEvent(BaseModel):
    school_id: UUID
    topics: list[str]
    permission: str | None
    staff_ids: list[UUID] | None

    def is_addressed_to(self, user: User) -> bool:
        if self.staff_ids is None:
            return self.permission is None
        return user.id in self.staff_ids


@dataclass(eq=False)
class Subscriber:
    user: User
    pending_topics: set[str] = field(default_factory=set)
    has_changed: asyncio.Event = field(default_factory=asyncio.Event)
    # Set by a change addressed to the user or the whole school, rather than to a permission.
    is_urgent: asyncio.Event = field(default_factory=asyncio.Event)
    # Set when notifications may have been missed; the app reconnects and refetches.
    is_stale: bool = False


class LiveHub:
    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.is_listening = asyncio.Event()
        self.subscribers: defaultdict[UUID, set[Subscriber]] = defaultdict(set)

    @contextmanager
    def subscribe(self, user: User) -> Iterator[Subscriber]:
        subscriber = Subscriber(user)
        self.subscribers[user.school_id].add(subscriber)
        try:
            yield subscriber
        finally:
            self.subscribers[user.school_id].discard(subscriber)

    def dispatch_event(self, event: LiveEvent) -> None:
        for subscriber in self.subscribers.get(event.school_id, ()):
            is_addressed = event.is_addressed_to(subscriber.user)
            if is_addressed or event.permission in subscriber.user.permissions:
                subscriber.pending_topics.update(event.topics)
                subscriber.has_changed.set()
            if is_addressed:
                subscriber.is_urgent.set()

    def mark_subscribers_stale(self) -> None:
        for school_subscribers in self.subscribers.values():
            for subscriber in school_subscribers:
                subscriber.is_stale = True
                subscriber.has_changed.set()

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.listen_until_disconnected()
            except psycopg.OperationalError:
                logger.warning("live_listener_disconnected")
            self.is_listening.clear()
            self.mark_subscribers_stale()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self.database_url, autocommit=True, **CONNECTION_TIMEOUTS
        ) as connection:
            await connection.execute("LISTEN dawam_live")
            self.is_listening.set()
            async for notification in connection.notifies():
                self.dispatch_event(LiveEvent.model_validate_json(notification.payload))
