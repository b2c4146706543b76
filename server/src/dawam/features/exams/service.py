from uuid import UUID

from sqlmodel import select

from dawam.core.context import Context
from dawam.core.errors import ForbiddenError, InvalidRequestError, NotFoundError
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import delete_record, fetch_value, get_record, insert_record, run_sql
from dawam.features.exams import queries
from dawam.features.exams.errors import RegradeUnconfirmedError, SheetResetUnconfirmedError
from dawam.features.exams.models import Exam
from dawam.features.exams.schemas import (
    ExamContent,
    ExamCreate,
    ExamDetail,
    ExamPdfUpdate,
    ExamSummary,
    ExamUpdate,
)
from dawam.features.grades.models import Assessment, AssessmentKind
from dawam.features.grades.service import create_assessment, publish_grades


async def lock_exam(context: Context, exam_id: UUID) -> Exam:
    """Return the exam for writing. Its other writes and changes of `max_score` wait for commit."""
    exam = await get_record(context.session, Exam, exam_id)
    statement = select(Assessment.id).where(Assessment.id == exam.assessment_id)
    if not await context.session.scalar(statement.with_for_update(key_share=True)):
        raise ForbiddenError(f"Only the teachers of its class and subject write exam {exam_id}.")
    await context.session.refresh(exam)
    await publish_grades(context, [exam.class_id], exam.subject)
    return exam


async def list_exams(
    context: Context, page: PageRequest, assessment_id: UUID | None
) -> Page[ExamSummary]:
    rows = await run_sql(
        context.session,
        queries.LIST_EXAMS,
        assessment_id=assessment_id,
        today=context.today,
        limit=page.fetch_limit,
        offset=page.offset,
    )
    return page.build_page([ExamSummary.model_validate(row) for row in rows])


async def get_exam(context: Context, exam_id: UUID) -> ExamDetail:
    rows = await run_sql(context.session, queries.GET_EXAM, exam_id=exam_id)
    if not rows:
        raise NotFoundError(f"Exam {exam_id} does not exist or is not readable.")
    students = await run_sql(
        context.session, queries.LIST_STUDENTS, exam_id=exam_id, today=context.today
    )
    return ExamDetail.model_validate({**rows[0]._asdict(), "students": students})


async def create_exam(context: Context, body: ExamCreate) -> None:
    if isinstance(body.assessment, UUID):
        assessment = await get_record(context.session, Assessment, body.assessment)
    else:
        assessment = await create_assessment(context, body.assessment)
    if assessment.kind is AssessmentKind.HOMEWORK:
        raise InvalidRequestError(f"Assessment {assessment.id} is homework, which takes no exam.")
    record = Exam(
        id=body.id,
        school_id=assessment.school_id,
        assessment_id=assessment.id,
        class_id=assessment.class_id,
        subject=assessment.subject,
        exam_number=await fetch_value(context.session, queries.NEXT_EXAM_NUMBER),
        **body.model_dump(mode="json", include={"questions", "is_key_only"}),
    )
    _, is_created = await insert_record(context.session, record)
    if is_created:
        await publish_grades(context, [assessment.class_id], assessment.subject)
    else:
        # The user may have typed more between a lost response and this retry.
        content = body.model_dump(include={"questions", "is_key_only"})
        await update_exam(context, body.id, ExamUpdate(**content))


def list_printed_content(content: ExamContent) -> list[object]:
    questions = [question.model_dump(exclude={"correct"}) for question in content.questions]
    return [content.is_key_only, *questions]


async def delete_results(context: Context, exam: Exam, student_id: UUID | None = None) -> int:
    """Delete one student's result, or all, with their gradebook scores. Return the count."""
    result_count: int = await fetch_value(
        context.session,
        queries.DELETE_RESULTS,
        exam_id=exam.id,
        assessment_id=exam.assessment_id,
        student_id=student_id,
    )
    return result_count


async def update_exam(context: Context, exam_id: UUID, body: ExamUpdate) -> None:
    """Apply `body`. An unconfirmed effect raises with its counts, which rolls everything back."""
    exam = await lock_exam(context, exam_id)
    stored = ExamContent.model_validate(exam, from_attributes=True)

    if [item.id for item in stored.questions] != [item.id for item in body.questions]:
        result_count = await delete_results(context, exam)
        if (exam.is_printed or result_count) and body.confirmed_effect != "sheet_reset":
            raise SheetResetUnconfirmedError(result_count=result_count)
        exam.exam_number = await fetch_value(context.session, queries.NEXT_EXAM_NUMBER)
        exam.is_printed = False
    if list_printed_content(stored) != list_printed_content(body):
        exam.revision += 1
        exam.pdf_key = None
    exam.sqlmodel_update(body.model_dump(mode="json", include={"questions", "is_key_only"}))

    [counts] = await run_sql(
        context.session, "SELECT * FROM app.regrade_exam(:id)", id=exam.assessment_id
    )
    if counts.changed_count and body.confirmed_effect != "regrade":
        raise RegradeUnconfirmedError(**counts._asdict())


async def delete_exam(context: Context, exam_id: UUID) -> None:
    await lock_exam(context, exam_id)
    await delete_record(context.session, Exam, exam_id)


async def prepare_printing(context: Context, exam_id: UUID) -> None:
    exam = await lock_exam(context, exam_id)
    exam.is_printed = True
    students = (await get_exam(context, exam_id)).students
    student_ids = [item.id for item in students if item.is_enrolled and item.seat_number is None]
    await run_sql(context.session, queries.ADD_SEATS, exam_id=exam_id, student_ids=student_ids)


async def attach_pdf(context: Context, exam_id: UUID, body: ExamPdfUpdate) -> None:
    exam = await lock_exam(context, exam_id)
    if exam.revision == body.revision:
        exam.pdf_key = body.pdf_key
        await context.session.flush()
