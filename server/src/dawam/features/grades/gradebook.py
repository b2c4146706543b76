import datetime as dt
from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import NotFoundError
from dawam.core.queries import run_sql
from dawam.features.grades import queries
from dawam.features.grades.schemas import Course, Gradebook


async def list_courses(context: Context) -> list[Course]:
    can_read_all = context.has_permission(Permission.READ_GRADES)
    rows = await run_sql(context.session, queries.LIST_COURSES, can_read_all=can_read_all)
    return [Course.model_validate(row) for row in rows]


async def get_gradebook(
    context: Context, class_id: UUID, subject: str, term_id: UUID | None
) -> Gradebook:
    session = context.session
    terms = await run_sql(session, queries.GET_TERM, term_id=term_id, today=context.today)
    if term_id and not terms:
        raise NotFoundError(f"Term {term_id} does not exist.")
    term = terms[0] if terms else None
    course = {"class_id": class_id, "subject": subject}
    assessments = await run_sql(
        session,
        queries.LIST_ASSESSMENTS,
        from_date=term and term.from_date,
        to_date=term and term.to_date,
        **course,
    )
    # The roster is that of the term's day nearest to today.
    roster_date = context.today
    if term:
        roster_date = min(max(roster_date, term.starts_on), term.to_date or dt.date.max)
    students = await run_sql(
        session,
        queries.LIST_STUDENTS,
        date=roster_date,
        assessment_ids=[assessment.id for assessment in assessments],
        **course,
    )
    return Gradebook.model_validate(
        {"term": term, "students": students, "assessments": assessments}
    )
