from collections.abc import Iterable, Mapping
from uuid import UUID, uuid5

from pydantic_core import to_json

from dawam.core.context import Context
from dawam.core.queries import delete_record, get_record, insert_record, run_sql, update_record
from dawam.features.grades import queries
from dawam.features.grades.errors import ScoreAboveMaxError
from dawam.features.grades.models import Assessment
from dawam.features.grades.schemas import (
    AssessmentCopy,
    AssessmentCreate,
    AssessmentUpdate,
    ScoreValue,
)


async def publish_grades(context: Context, class_ids: Iterable[UUID], subject: str) -> None:
    """Make the principal and the other teachers of these courses refetch the `grades` topic."""
    await run_sql(
        context.session,
        "SELECT app.publish_grades(CAST(:class_ids AS uuid[]), :subject)",
        class_ids=list(class_ids),
        subject=subject,
    )


async def create_assessment(context: Context, body: AssessmentCreate) -> Assessment:
    record = Assessment.model_validate(
        body,
        update={
            "school_id": context.user.school_id,
            "teacher_id": context.user.id,
            "created_at": context.now,
        },
    )
    assessment, _ = await insert_record(context.session, record)
    await publish_grades(context, [assessment.class_id], assessment.subject)
    return assessment


async def update_assessment(
    context: Context, assessment_id: UUID, body: AssessmentUpdate
) -> Assessment:
    assessment = await update_record(context.session, Assessment, assessment_id, body.model_dump())
    await publish_grades(context, [assessment.class_id], assessment.subject)
    return assessment


async def delete_assessment(context: Context, assessment_id: UUID) -> None:
    assessment = await get_record(context.session, Assessment, assessment_id)
    await publish_grades(context, [assessment.class_id], assessment.subject)
    await delete_record(context.session, Assessment, assessment_id)


async def copy_assessment(context: Context, assessment_id: UUID, body: AssessmentCopy) -> None:
    assessment = await get_record(context.session, Assessment, assessment_id)
    class_ids = list(body.class_ids)
    await run_sql(
        context.session,
        queries.COPY_ASSESSMENT,
        assessment_id=assessment_id,
        ids=[uuid5(body.id, str(class_id)) for class_id in class_ids],
        class_ids=class_ids,
        user_id=context.user.id,
    )
    await publish_grades(context, class_ids, assessment.subject)


async def save_scores(
    context: Context, assessment_id: UUID, scores: Mapping[UUID, ScoreValue | None]
) -> None:
    """Store `scores`, keyed by student id, or none of them. None clears a score."""
    assessment = await get_record(context.session, Assessment, assessment_id)
    highest = max((value for value in scores.values() if isinstance(value, float)), default=0)
    if assessment.max_score and highest > float(assessment.max_score):
        raise ScoreAboveMaxError(f"Score {highest} exceeds max_score {assessment.max_score}.")
    await run_sql(
        context.session,
        queries.SAVE_SCORES,
        assessment_id=assessment_id,
        scores=to_json(scores).decode(),
    )
    await publish_grades(context, [assessment.class_id], assessment.subject)
