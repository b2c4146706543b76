from dawam.core.context import Context
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import run_sql
from dawam.features.classes.schemas import ClassSummary

LIST_CLASSES = """
    SELECT id, grade, section, (
        SELECT count(*) FROM enrolment
        WHERE class_id = school_class.id AND app.includes_date(starts_on, ends_on, :today)
    ) AS student_count
    FROM school_class WHERE NOT archived
    ORDER BY grade, length(section), section OFFSET :offset LIMIT :limit
"""


async def list_classes(context: Context, page: PageRequest) -> Page[ClassSummary]:
    rows = await run_sql(
        context.session,
        LIST_CLASSES,
        today=context.today,
        offset=page.offset,
        limit=page.fetch_limit,
    )
    return page.build_page([ClassSummary.model_validate(row) for row in rows])
