from collections.abc import Iterable
from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.queries import run_sql


async def publish_topics(
    context: Context,
    *topics: str,
    permission: Permission | None = None,
    staff_ids: Iterable[UUID] | None = None,
) -> None:
    """On commit, make connected apps refetch the queries whose keys start with `topics`.

    Recipients are the holders of `permission` and the users in `staff_ids`; with neither given,
    the whole school.
    """
    await run_sql(
        context.session,
        """SELECT app.publish(
            CAST(:topics AS text[]), CAST(:permission AS permission), CAST(:staff_ids AS uuid[])
        )""",
        topics=list(topics),
        permission=permission and permission.value,
        staff_ids=None if staff_ids is None else list(staff_ids),
    )
