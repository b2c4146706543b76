SELECT_VISITS = """
    SELECT visit.*,
        (
            SELECT json_build_object('id', id, 'full_name', full_name)
            FROM staff_member WHERE id = teacher_id
        ) AS teacher,
        (
            SELECT json_build_object('id', id, 'full_name', full_name)
            FROM staff_member WHERE id = visitor_id
        ) AS visitor,
        CASE WHEN state = 'done' OR date < :today THEN false ELSE NOT EXISTS (
            SELECT FROM app.resolve_lessons(:school_id, visit.date, visit.date) AS lesson
            WHERE (lesson.teacher_id, lesson.period_index) = (visit.teacher_id, visit.period_index)
                AND lesson.class_id = CAST(visit.school_class ->> 'id' AS uuid)
        ) OR EXISTS (
            SELECT FROM cover_assignment AS cover
            WHERE (cover.absent_teacher_id, cover.date, cover.period_index)
                = (visit.teacher_id, visit.date, visit.period_index)
        ) END AS is_lesson_unavailable
    FROM visit
"""

GET_VISIT = SELECT_VISITS + "WHERE id = :visit_id"

LIST_VISITS = (
    SELECT_VISITS
    + """
    WHERE state = CAST(:state AS visit_state)
    ORDER BY CASE WHEN state = 'done' THEN date END DESC, date, period_index, id
    LIMIT :limit OFFSET :offset
"""
)

LIST_OWN_VISITS = (
    SELECT_VISITS
    + """
    WHERE date BETWEEN :from_date AND :to_date AND :user_id IN (visitor_id, teacher_id)
    ORDER BY date, period_index
"""
)

GET_COVERAGE = """
    WITH current_term AS (
        SELECT name, starts_on, ends_on FROM term WHERE starts_on <= :today
        ORDER BY starts_on DESC LIMIT 1
    ), teacher AS (
        SELECT id, full_name, subjects, done_count, next_visit_on
        FROM staff_member
        JOIN (
            SELECT teacher_id AS id, array_agg(DISTINCT subject) AS subjects FROM lesson
            WHERE ends_on IS NULL OR ends_on >= :today GROUP BY teacher_id
        ) AS teaching USING (id)
        CROSS JOIN LATERAL (
            SELECT count(*) FILTER (WHERE state = 'done' AND date BETWEEN starts_on AND ends_on)
                    AS done_count,
                min(date) FILTER (WHERE state = 'scheduled' AND date >= :today) AS next_visit_on
            FROM visit LEFT JOIN current_term ON true WHERE teacher_id = staff_member.id
        ) AS totals
        WHERE active AND id <> :user_id
    )
    SELECT (SELECT name FROM current_term) AS term_name,
        (SELECT coalesce(json_agg(teacher ORDER BY full_name, id), '[]') FROM teacher) AS teachers
"""

SAVE_RUBRIC = """
    WITH unrated AS (
        UPDATE visit SET rubric = CAST(:sections AS jsonb)
        WHERE state = 'scheduled' AND ratings = '{}'
    )
    INSERT INTO visit_rubric (school_id, sections) VALUES (:school_id, CAST(:sections AS jsonb))
    ON CONFLICT (school_id) DO UPDATE SET sections = excluded.sections
"""
