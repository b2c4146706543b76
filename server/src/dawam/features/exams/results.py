from uuid import UUID

from dawam.core.context import Context
from dawam.core.errors import NotFoundError
from dawam.core.queries import fetch_value
from dawam.features.exams import queries
from dawam.features.exams.errors import SheetOutdatedError
from dawam.features.exams.models import OmrResult
from dawam.features.exams.schemas import ExamResultUpdate
from dawam.features.exams.service import delete_results, lock_exam
from dawam.features.grades.service import save_scores


async def get_result(context: Context, exam_id: UUID, student_id: UUID) -> OmrResult:
    result = await context.session.get(OmrResult, {"exam_id": exam_id, "student_id": student_id})
    if result is None:
        raise NotFoundError(f"Exam {exam_id} has no result for student {student_id}.")
    return result


async def save_result(
    context: Context, exam_id: UUID, student_id: UUID, body: ExamResultUpdate
) -> OmrResult:
    exam = await lock_exam(context, exam_id)
    if body.exam_number != exam.exam_number or len(body.answers) != len(exam.questions):
        raise SheetOutdatedError
    score = await fetch_value(
        context.session,
        queries.SAVE_RESULT,
        exam_id=exam_id,
        student_id=student_id,
        scan_id=body.scan_id,
        answers=body.answers,
    )
    if score is not None:
        await save_scores(context, exam.assessment_id, {student_id: float(score)})
    return await get_result(context, exam_id, student_id)


async def attach_image(context: Context, exam_id: UUID, student_id: UUID, image_key: UUID) -> None:
    await lock_exam(context, exam_id)
    result = await get_result(context, exam_id, student_id)
    result.image_key = image_key
    await context.session.flush()


async def delete_result(context: Context, exam_id: UUID, student_id: UUID) -> None:
    await delete_results(context, await lock_exam(context, exam_id), student_id)
