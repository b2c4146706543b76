from pydantic_core import to_json

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.live import publish_topics
from dawam.core.queries import run_sql
from dawam.features.visits import queries
from dawam.features.visits.default_rubric import DEFAULT_RUBRIC
from dawam.features.visits.models import VisitRubric
from dawam.features.visits.schemas import Rubric


async def get_rubric(context: Context) -> Rubric:
    context.require_permission(Permission.MANAGE_VISITS)
    record = await context.session.get(VisitRubric, context.user.school_id)
    return Rubric(sections=record.sections) if record else DEFAULT_RUBRIC


async def save_rubric(context: Context, rubric: Rubric) -> None:
    """Replace the school's rubric, and that of each scheduled visit without a rating."""
    context.require_permission(Permission.MANAGE_VISITS)
    await run_sql(
        context.session,
        queries.SAVE_RUBRIC,
        school_id=context.user.school_id,
        sections=to_json(rubric.sections).decode(),
    )
    await publish_topics(context, "visits", permission=Permission.MANAGE_VISITS)
