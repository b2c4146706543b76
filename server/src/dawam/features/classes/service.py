from collections.abc import Collection
from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.live import publish_topics
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import run_sql, update_record
from dawam.features.classes.models import SchoolClass
from dawam.features.classes.queries import CLASS_ORDER
from dawam.features.classes.schemas import ClassName, ClassSummary

LIST_CLASSES = f"""
    SELECT id, grade, section, (
        SELECT count(*) FROM enrolment
        WHERE class_id = school_class.id AND app.includes_date(starts_on, ends_on, :today)
    ) AS student_count
    FROM school_class WHERE NOT archived
    ORDER BY {CLASS_ORDER} OFFSET :offset LIMIT :limit
"""

INSERT_CLASSES = """
    INSERT INTO school_class (school_id, grade, section)
    SELECT :school_id, * FROM unnest(CAST(:grades AS integer[]), CAST(:sections AS text[]))
    ON CONFLICT DO NOTHING
"""

LIST_CLASS_IDS = "SELECT id, grade, section FROM school_class WHERE NOT archived"


async def list_classes(context: Context, page: PageRequest) -> Page[ClassSummary]:
    rows = await run_sql(
        context.session,
        LIST_CLASSES,
        today=context.today,
        offset=page.offset,
        limit=page.fetch_limit,
    )
    return page.build_page([ClassSummary.model_validate(row) for row in rows])


async def create_classes(
    context: Context, names: Collection[tuple[int, str]]
) -> dict[tuple[int, str], UUID]:
    """Create each missing (grade, section) in `names`, and return the ids of all active classes."""
    context.require_permission(Permission.MANAGE_CLASSES)
    await run_sql(
        context.session,
        INSERT_CLASSES,
        school_id=context.user.school_id,
        grades=[grade for grade, _ in names],
        sections=[section for _, section in names],
    )
    await publish_topics(context, "classes", "setup")
    rows = await run_sql(context.session, LIST_CLASS_IDS)
    return {(row.grade, row.section): row.id for row in rows}


async def update_class(context: Context, class_id: UUID, **values: object) -> ClassName:
    context.require_permission(Permission.MANAGE_CLASSES)
    school_class = await update_record(context.session, SchoolClass, class_id, values)
    await publish_topics(context, "classes", "setup", "timetable", "sheets", "students")
    return ClassName.model_validate(school_class)
