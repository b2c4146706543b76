from uuid import UUID

from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.core.schemas import Name
from dawam.features.grades import gradebook, service
from dawam.features.grades.schemas import (
    AssessmentCopy,
    AssessmentCreate,
    AssessmentSummary,
    AssessmentUpdate,
    Course,
    Gradebook,
    ScoresUpdate,
)

router = APIRouter(tags=["grades"])


@router.get("/courses")
async def list_courses(context: ContextDep) -> list[Course]:
    """List each class and subject whose gradebook the user may open."""
    return await gradebook.list_courses(context)


@router.get("/assessments")
async def get_gradebook(
    context: ContextDep, class_id: UUID, subject: Name, term_id: UUID | None = None
) -> Gradebook:
    """Return one term's assessments with their scores and students. The default term is today's."""
    return await gradebook.get_gradebook(context, class_id, subject, term_id)


@router.post("/assessments", status_code=201)
async def create_assessment(context: ContextDep, body: AssessmentCreate) -> AssessmentSummary:
    return AssessmentSummary.model_validate(await service.create_assessment(context, body))


@router.put("/assessments/{assessment_id}")
async def update_assessment(
    context: ContextDep, assessment_id: UUID, body: AssessmentUpdate
) -> AssessmentSummary:
    assessment = await service.update_assessment(context, assessment_id, body)
    return AssessmentSummary.model_validate(assessment)


@router.delete("/assessments/{assessment_id}", status_code=204)
async def delete_assessment(context: ContextDep, assessment_id: UUID) -> None:
    await service.delete_assessment(context, assessment_id)


@router.post("/assessments/{assessment_id}/copies", status_code=204)
async def copy_assessment(context: ContextDep, assessment_id: UUID, body: AssessmentCopy) -> None:
    """Copy the assessment, without its scores, to other classes in the same subject."""
    await service.copy_assessment(context, assessment_id, body)


@router.put("/scores", status_code=204)
async def save_scores(context: ContextDep, body: ScoresUpdate) -> None:
    await service.save_scores(context, body.assessment_id, body.scores)
