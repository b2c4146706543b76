from collections.abc import Mapping
from uuid import UUID

from dawam.core.context import Context
from dawam.core.queries import run_sql

SAVE_GUARDIAN_PHONES = """
    SELECT app.save_guardian_phones(CAST(:student_ids AS uuid[]), CAST(:phones AS text[]))
"""


async def save_guardian_phones(context: Context, phone_by_student_id: Mapping[UUID, str]) -> None:
    """Store phones of 7 to 15 digits, with an optional leading +. Needs only `manage_students`."""
    await run_sql(
        context.session,
        SAVE_GUARDIAN_PHONES,
        student_ids=list(phone_by_student_id),
        phones=list(phone_by_student_id.values()),
    )
