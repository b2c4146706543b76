"""What a service receives: the transaction, the signed-in user and the school's time."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from dawam.core.database import Database
from dawam.core.enums import Permission, Role
from dawam.core.errors import (
    AccountDisabledError,
    ForbiddenError,
    SubscriptionInactiveError,
    UnauthenticatedError,
)
from dawam.core.queries import run_sql
from dawam.core.security import decode_token
from dawam.core.settings import Settings
from dawam.gateways import Gateways


@dataclass(frozen=True)
class Resources:
    """What one process shares between its requests or jobs."""

    settings: Settings
    gateways: Gateways
    database: Database


@dataclass(frozen=True)
class User:
    id: UUID
    school_id: UUID
    session_id: UUID
    role: Role
    timezone: ZoneInfo
    permissions: frozenset[str]
    is_mfa_pending: bool


@dataclass(frozen=True)
class Context:
    resources: Resources
    session: AsyncSession
    user: User
    now: datetime

    @property
    def today(self) -> date:
        return self.now.astimezone(self.user.timezone).date()

    def has_permission(self, permission: Permission) -> bool:
        return permission in self.user.permissions

    def require_permission(self, permission: Permission) -> None:
        """Refuse early with a clear error. The policies enforce the same rule regardless."""
        if not self.has_permission(permission):
            raise ForbiddenError(f"This operation needs the {permission} permission.")


def check_account_usable(*, active: bool, subscription_active: bool) -> None:
    if not active:
        raise AccountDisabledError
    if not subscription_active:
        raise SubscriptionInactiveError


async def load_user(session: AsyncSession, session_id: UUID) -> User:
    rows = await run_sql(session, "SELECT * FROM app.get_session(:id)", id=session_id)
    if not rows:
        raise UnauthenticatedError
    row = rows[0]
    check_account_usable(active=row.active, subscription_active=row.subscription_active)
    return User(
        id=row.staff_id,
        school_id=row.school_id,
        session_id=session_id,
        role=Role(row.role),
        timezone=ZoneInfo(row.timezone),
        permissions=frozenset(row.permissions),
        is_mfa_pending=row.is_mfa_pending,
    )


@asynccontextmanager
async def open_context(resources: Resources, access_token: str) -> AsyncIterator[Context]:
    claims = decode_token(resources.settings, access_token, "api")
    async with resources.database.begin(claims.sub, claims.school_id) as session:
        user = await load_user(session, claims.session_id)
        if user.is_mfa_pending:
            raise UnauthenticatedError("The user is now a leader and must sign in with MFA.")
        yield Context(resources, session, user, datetime.fromisoformat(session.info["now"]))
