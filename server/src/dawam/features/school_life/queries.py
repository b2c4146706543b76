SELECT_ACTIVITIES = """
    SELECT activity.*, (
        SELECT json_build_object('id', id, 'full_name', full_name)
        FROM staff_member WHERE id = supervisor_id
    ) AS supervisor
    FROM activity
"""

LIST_ACTIVITIES = (
    SELECT_ACTIVITIES
    + """
    WHERE (date < :today) = :is_past
    ORDER BY CASE WHEN :is_past THEN date END DESC, date, start_time, id
    LIMIT :limit OFFSET :offset
"""
)

LIST_AGENDA_ACTIVITIES = (
    SELECT_ACTIVITIES + "WHERE date BETWEEN :from_date AND :to_date ORDER BY date, start_time, id"
)

LIST_AGENDA_EVENTS = """
    SELECT * FROM calendar_event WHERE ends_on >= :from_date AND starts_on <= :to_date
    ORDER BY starts_on, start_time, id
"""

LIST_AGENDA_HOLIDAYS = """
    SELECT * FROM holiday WHERE ends_on >= :from_date AND starts_on <= :to_date ORDER BY starts_on
"""

LIST_RECOGNITIONS = """
    WITH page AS (
        SELECT * FROM recognition
        WHERE (CAST(:recognition_id AS uuid) IS NULL OR id = :recognition_id)
            AND audience = coalesce(CAST(:audience AS recognition_audience), audience)
        ORDER BY date DESC, id LIMIT :limit OFFSET :offset
    ), recipient AS (
        SELECT recognition_id, id, full_name COLLATE "ar-x-icu" AS full_name, school_class
        FROM app.list_recognised_students(ARRAY(SELECT id FROM page))
        UNION ALL
        SELECT recognition_id, staff_id, full_name, NULL
        FROM page JOIN recognition_recipient ON recognition_id = page.id
        JOIN staff_member ON staff_member.id = staff_id
    )
    SELECT page.*, coalesce(recipients, '[]') AS recipients
    FROM page LEFT JOIN (
        SELECT recognition_id AS id, json_agg(recipient ORDER BY full_name, id) AS recipients
        FROM recipient GROUP BY recognition_id
    ) AS grouped USING (id)
    ORDER BY date DESC, id
"""

# Returns a row for each added recipient.
REPLACE_RECIPIENTS = """
    WITH chosen AS (
        SELECT * FROM unnest(CAST(:student_ids AS uuid[]), CAST(:staff_ids AS uuid[]))
            AS chosen (student_id, staff_id)
    ), removed AS (
        DELETE FROM recognition_recipient AS stored
        WHERE recognition_id = :recognition_id AND NOT EXISTS (
            SELECT FROM chosen WHERE student_id = stored.student_id OR staff_id = stored.staff_id
        )
    )
    INSERT INTO recognition_recipient (school_id, recognition_id, student_id, staff_id)
    SELECT :school_id, :recognition_id, student_id, staff_id FROM chosen
    ON CONFLICT DO NOTHING RETURNING staff_id
"""
