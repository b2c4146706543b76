from dawam.features.classes.queries import CLASS_NAME, CLASS_ORDER

# The caller's own courses first. A holder of read_grades also gets every other that is taught.
LIST_COURSES = f"""
    SELECT {CLASS_NAME} AS school_class, subject,
        (class_id, subject) IN (SELECT * FROM app.list_taught_courses()) AS can_edit
    FROM (
        SELECT * FROM app.list_taught_courses()
        UNION
        SELECT scope_class_id, subject FROM assignment WHERE kind = 'teach' AND :can_read_all
    ) AS course JOIN school_class ON id = class_id
    ORDER BY can_edit DESC, archived, {CLASS_ORDER}, subject
"""

# A term's gradebook runs until the next term starts, and the first term's has no start, so that
# every date is in exactly one gradebook, however the calendar is edited.
GET_TERM = """
    SELECT * FROM (
        SELECT id, name, starts_on, ends_on,
            CASE WHEN row_number() OVER terms > 1 THEN starts_on END AS from_date,
            lead(starts_on) OVER terms - 1 AS to_date
        FROM term WINDOW terms AS (ORDER BY starts_on)
    ) AS term
    WHERE coalesce(id = :term_id, daterange(from_date, to_date, '[]') @> CAST(:today AS date))
"""

LIST_ASSESSMENTS = """
    SELECT id, class_id, subject, kind, title, max_score, date, due_on, (
        SELECT coalesce(json_strip_nulls(
            json_object_agg(student_id, app.encode_score(value, is_absent, done))
        ), '{}')
        FROM score WHERE assessment_id = assessment.id
    ) AS scores
    FROM assessment
    WHERE class_id = :class_id AND subject = :subject
        AND date <@ daterange(CAST(:from_date AS date), CAST(:to_date AS date), '[]')
    ORDER BY date, created_at, id
"""

LIST_STUDENTS = """
    SELECT * FROM app.list_course_students(
        :class_id, :subject, :date, CAST(:assessment_ids AS uuid[])
    )
    ORDER BY left_on IS NOT NULL, full_name COLLATE "ar-x-icu", id
"""

COPY_ASSESSMENT = """
    INSERT INTO assessment (
        id, school_id, class_id, subject, teacher_id, kind, title, max_score, date, due_on
    )
    SELECT copy.id, school_id, copy.class_id, subject, :user_id, kind, title, max_score, date,
        due_on
    FROM assessment, unnest(CAST(:ids AS uuid[]), CAST(:class_ids AS uuid[])) AS copy (id, class_id)
    WHERE assessment.id = :assessment_id
    ON CONFLICT (id) DO NOTHING
"""

# Rows are written in key order, so that two concurrent saves cannot deadlock.
SAVE_SCORES = """
    INSERT INTO score (
        assessment_id, student_id, school_id, class_id, subject, value, is_absent, done
    )
    SELECT id, CAST(key AS uuid), school_id, class_id, subject,
        CASE jsonb_typeof(value) WHEN 'number' THEN CAST(value AS numeric) END,
        value = '"absent"',
        CASE jsonb_typeof(value) WHEN 'boolean' THEN CAST(value AS boolean) END
    FROM assessment, jsonb_each(CAST(:scores AS jsonb))
    WHERE id = :assessment_id ORDER BY key
    ON CONFLICT (assessment_id, student_id) DO UPDATE
    SET (value, is_absent, done) = (excluded.value, excluded.is_absent, excluded.done)
"""
