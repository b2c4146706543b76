from dawam.features.classes.queries import CLASS_ORDER

# Each slot is read at its next occurrence that has not started, which is the one an edit changes.
GET_WEEK = f"""
    WITH week_lesson AS (
        SELECT class_id, weekday, period_index, teacher_id, subject, room FROM lesson
        WHERE app.includes_date(starts_on, ends_on, CAST(:from_date AS date) + CASE
            WHEN (weekday, period_index) IN (
                SELECT weekday, period_index
                FROM app.resolve_periods(:school_id, :from_date, :from_date)
                WHERE starts_at <= app.get_now()
            ) THEN 7
            ELSE (weekday - app.get_weekday(:from_date) + 7) % 7
        END)
    )
    SELECT CAST(json_build_object(
        'from_date', CAST(:from_date AS date),
        'next_change_on', (
            SELECT min(day) FROM lesson, unnest(ARRAY[starts_on, ends_on + 1]) AS day
            WHERE day > greatest(:from_date, CAST(:today AS date) + 1)
        ),
        'periods', (
            SELECT coalesce(json_agg(period ORDER BY weekday, period_index), '[]')
            FROM period JOIN bell_schedule ON bell_schedule.id = bell_schedule_id
            WHERE starts_on IS NULL AND weekday = ANY (CAST((SELECT weekdays FROM school) AS int[]))
        ),
        'classes', (
            SELECT coalesce(json_agg(school_class ORDER BY {CLASS_ORDER}), '[]')
            FROM school_class WHERE NOT archived
        ),
        'teachers', (
            SELECT json_agg(staff_member ORDER BY full_name) FROM staff_member
            WHERE active OR id IN (SELECT teacher_id FROM week_lesson)
        ),
        'lessons', (
            SELECT coalesce(json_agg(week_lesson ORDER BY weekday, period_index), '[]')
            FROM week_lesson
        )
    ) AS text)
"""
