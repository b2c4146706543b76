from uuid import UUID

from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.core.pagination import Page, PageDep
from dawam.features.exams import analysis, results, service
from dawam.features.exams.schemas import (
    ExamAnalysis,
    ExamCreate,
    ExamDetail,
    ExamImageUpdate,
    ExamPdfUpdate,
    ExamResult,
    ExamResultUpdate,
    ExamSummary,
    ExamUpdate,
)

router = APIRouter(prefix="/exams", tags=["exams"])


@router.get("")
async def list_exams(
    context: ContextDep, page: PageDep, assessment_id: UUID | None = None
) -> Page[ExamSummary]:
    """List the exams that the user may read, latest first."""
    return await service.list_exams(context, page, assessment_id)


@router.post("", status_code=201)
async def create_exam(context: ContextDep, body: ExamCreate) -> ExamDetail:
    await service.create_exam(context, body)
    return await service.get_exam(context, body.id)


@router.get("/{exam_id}")
async def get_exam(context: ContextDep, exam_id: UUID) -> ExamDetail:
    return await service.get_exam(context, exam_id)


@router.put("/{exam_id}")
async def update_exam(context: ContextDep, exam_id: UUID, body: ExamUpdate) -> ExamDetail:
    await service.update_exam(context, exam_id, body)
    return await service.get_exam(context, exam_id)


@router.delete("/{exam_id}", status_code=204)
async def delete_exam(context: ContextDep, exam_id: UUID) -> None:
    """Delete the exam and its results. The assessment and its gradebook scores stay."""
    await service.delete_exam(context, exam_id)


@router.post("/{exam_id}/printings")
async def prepare_exam_printing(context: ContextDep, exam_id: UUID) -> ExamDetail:
    """Mark the exam as printed, and give a seat number to each student who has none."""
    await service.prepare_printing(context, exam_id)
    return await service.get_exam(context, exam_id)


@router.put("/{exam_id}/pdf", status_code=204)
async def attach_exam_pdf(context: ContextDep, exam_id: UUID, body: ExamPdfUpdate) -> None:
    await service.attach_pdf(context, exam_id, body)


@router.get("/{exam_id}/analysis")
async def get_exam_analysis(context: ContextDep, exam_id: UUID) -> ExamAnalysis:
    return await analysis.analyze_exam(context, exam_id)


@router.put("/{exam_id}/results/{student_id}")
async def save_exam_result(
    context: ContextDep, exam_id: UUID, student_id: UUID, body: ExamResultUpdate
) -> ExamResult:
    """Score the confirmed answers and write the score to the gradebook."""
    return ExamResult.model_validate(await results.save_result(context, exam_id, student_id, body))


@router.put("/{exam_id}/results/{student_id}/image", status_code=204)
async def attach_exam_image(
    context: ContextDep, exam_id: UUID, student_id: UUID, body: ExamImageUpdate
) -> None:
    await results.attach_image(context, exam_id, student_id, body.image_key)


@router.delete("/{exam_id}/results/{student_id}", status_code=204)
async def delete_exam_result(context: ContextDep, exam_id: UUID, student_id: UUID) -> None:
    """Delete the result, and its gradebook score unless that was edited manually."""
    await results.delete_result(context, exam_id, student_id)
