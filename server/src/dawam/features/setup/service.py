from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.queries import run_sql
from dawam.features.setup.schemas import SetupProgress

GET_PROGRESS = """
    SELECT (SELECT count(*) FROM term) AS term_count,
        EXISTS (SELECT FROM term WHERE :today BETWEEN starts_on AND ends_on) AS is_today_in_term,
        (
            SELECT count(DISTINCT period_index)
            FROM period JOIN bell_schedule ON bell_schedule.id = bell_schedule_id
            WHERE starts_on IS NULL
        ) AS period_count,
        (SELECT count(*) FROM school_class WHERE NOT archived) AS class_count,
        (
            SELECT count(DISTINCT student_id) FROM enrolment
            WHERE ends_on IS NULL OR ends_on >= :today
        ) AS student_count,
        (SELECT count(*) FROM staff_member WHERE active AND role <> 'principal') AS staff_count,
        (
            SELECT count(*) FROM school_class WHERE NOT archived AND id IN (
                SELECT class_id FROM lesson WHERE ends_on IS NULL OR ends_on >= :today
            )
        ) AS timetabled_class_count
"""


async def get_progress(context: Context) -> SetupProgress:
    context.require_permission(Permission.READ_DASHBOARD)
    [row] = await run_sql(context.session, GET_PROGRESS, today=context.today)
    return SetupProgress.model_validate(row)
