LIST_DAYS = """
    SELECT date, is_school_day, holiday_name, coalesce(periods, '[]') AS periods
    FROM app.resolve_days(:school_id, :from_date, :to_date)
    LEFT JOIN (
        SELECT date, json_agg(period ORDER BY period_index) AS periods
        FROM app.resolve_periods(:school_id, :from_date, :to_date) AS period GROUP BY date
    ) AS day_periods USING (date)
    ORDER BY date
"""

# The policy shows a covered lesson whatever the date; the last condition keeps the cover's date.
LIST_LESSONS = """
    SELECT lesson.lesson_id, lesson.date, lesson.period_index, lesson.starts_at, lesson.ends_at,
        lesson.subject, lesson.room,
        (
            SELECT json_build_object('id', id, 'grade', grade, 'section', section)
            FROM school_class WHERE id = lesson.class_id
        ) AS school_class,
        (
            SELECT json_build_object('id', id, 'full_name', full_name)
            FROM staff_member WHERE id = lesson.teacher_id
        ) AS teacher,
        CASE WHEN cover.id IS NOT NULL THEN json_build_object(
            'id', cover.id, 'state', cover.state, 'teacher', (
                SELECT json_build_object('id', id, 'full_name', full_name)
                FROM staff_member WHERE id = cover.cover_teacher_id
            )
        ) END AS cover,
        (
            SELECT state FROM lesson_sheet WHERE is_recorded
                AND (class_id, date, period_index)
                    = (lesson.class_id, lesson.date, lesson.period_index)
        ) AS sheet_state
    FROM app.resolve_lessons(:school_id, :from_date, :to_date) AS lesson
    LEFT JOIN cover_assignment AS cover ON cover.date BETWEEN :from_date AND :to_date
        AND (cover.absent_teacher_id, cover.date, cover.period_index)
            = (lesson.teacher_id, lesson.date, lesson.period_index)
    WHERE (CAST(:class_id AS uuid) IS NULL OR lesson.class_id = :class_id)
        AND (
            CAST(:teacher_id AS uuid) IS NULL
            OR :teacher_id IN (lesson.teacher_id, cover.cover_teacher_id)
        )
        AND (
            (SELECT app.has_permission('read_timetable'))
            OR (SELECT app.get_user_id()) IN (lesson.teacher_id, cover.cover_teacher_id)
        )
    ORDER BY lesson.date, lesson.period_index, lesson.class_id, lesson.teacher_id
"""
