"""Enrols, moves and withdraws any number of students with a constant number of statements."""

from collections.abc import Iterable, Mapping
from datetime import date
from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import NotFoundError
from dawam.core.live import publish_topics
from dawam.core.queries import fetch_value, run_sql
from dawam.features.students.errors import EnrolmentInPastError

HAS_UNKNOWN_CLASS = """
    SELECT NOT CAST(:class_ids AS uuid[]) <@ ARRAY(SELECT id FROM school_class WHERE NOT archived)
"""

LIST_OPEN_ENROLMENTS = """
    SELECT student_id, class_id FROM enrolment
    WHERE student_id = ANY (CAST(:student_ids AS uuid[]))
        AND starts_on <= :from_date AND ends_on IS NULL
"""

END_ENROLMENTS = """
    WITH cancelled AS (
        DELETE FROM enrolment
        WHERE student_id = ANY (CAST(:student_ids AS uuid[])) AND starts_on >= :from_date
    )
    UPDATE enrolment SET ends_on = CAST(:from_date AS date) - 1
    WHERE student_id = ANY (CAST(:student_ids AS uuid[])) AND starts_on < :from_date
        AND (ends_on IS NULL OR ends_on >= :from_date)
"""

INSERT_ENROLMENTS = """
    INSERT INTO enrolment (school_id, student_id, class_id, starts_on)
    SELECT :school_id, student_id, class_id, :from_date
    FROM unnest(CAST(:student_ids AS uuid[]), CAST(:class_ids AS uuid[]))
        AS item (student_id, class_id)
"""


async def withdraw_students(context: Context, student_ids: Iterable[UUID], from_date: date) -> None:
    """Leave the students in no class from `from_date`, cancelling any later move."""
    context.require_permission(Permission.MANAGE_STUDENTS)
    if from_date < context.today:
        raise EnrolmentInPastError
    await run_sql(
        context.session, END_ENROLMENTS, student_ids=list(student_ids), from_date=from_date
    )
    await publish_topics(context, "students", "classes", "sheets", "grades")


async def enrol_students(
    context: Context, class_id_by_student_id: Mapping[UUID, UUID], from_date: date
) -> None:
    """Put each student in their class from `from_date`: an enrolment, a move or a readmission.

    A student who is already in that class with no end date is left unchanged.
    """
    context.require_permission(Permission.MANAGE_STUDENTS)
    class_ids = list(set(class_id_by_student_id.values()))
    if await fetch_value(context.session, HAS_UNKNOWN_CLASS, class_ids=class_ids):
        raise NotFoundError("A class_id does not exist or is archived.")
    open_enrolments = await run_sql(
        context.session,
        LIST_OPEN_ENROLMENTS,
        student_ids=list(class_id_by_student_id),
        from_date=from_date,
    )
    changes = dict(class_id_by_student_id.items() - set(map(tuple, open_enrolments)))
    await withdraw_students(context, changes, from_date)
    await run_sql(
        context.session,
        INSERT_ENROLMENTS,
        school_id=context.user.school_id,
        student_ids=list(changes),
        class_ids=list(changes.values()),
        from_date=from_date,
    )
