from dawam.features.classes.queries import CLASS_NAME
from dawam.features.students.queries import STUDENTS

# These two read the `student_id` of an outer row named `item`.
STUDENT = f"""
    (SELECT json_build_object(
        'id', id, 'full_name', full_name, 'photo_key', photo_key, 'school_class', {CLASS_NAME}
    ) FROM {STUDENTS} WHERE id = item.student_id)
"""
OPEN_CASE_ID = """
    (SELECT id FROM counselling_case WHERE student_id = item.student_id AND closed_at IS NULL)
"""

INCIDENTS = """
    (SELECT *, CASE
        WHEN handled_at IS NOT NULL THEN 'handled'
        WHEN referred_at IS NOT NULL THEN 'referred'
        ELSE 'recorded'
    END AS status FROM incident) AS item
"""

INCIDENT_COLUMNS = f"""
    item.*, coalesce({STUDENT}, app.get_reported_student(item.id)) AS student,
    (SELECT full_name FROM staff_member WHERE id = item.recorded_by) AS recorded_by_name,
    (SELECT full_name FROM staff_member WHERE id = item.handled_by) AS handled_by_name,
    {OPEN_CASE_ID} AS open_case_id,
    1 + (
        SELECT count(*) FROM incident AS earlier
        WHERE student_id = item.student_id AND (at, id) < (item.at, item.id)
            AND app.normalize_name(category) = app.normalize_name(item.category)
            AND NOT EXISTS (
                SELECT FROM academic_year
                WHERE starts_on > timezone(:timezone, earlier.at)::date
                    AND starts_on <= timezone(:timezone, item.at)::date
            )
    ) AS repeat_count
"""

GET_INCIDENT = f"SELECT {INCIDENT_COLUMNS} FROM {INCIDENTS} WHERE id = :id"

# Waiting referrals are ordered by severity, and everything else newest first.
LIST_INCIDENTS = f"""
    SELECT {INCIDENT_COLUMNS} FROM {INCIDENTS}
    WHERE (CAST(:student_id AS uuid) IS NULL OR student_id = :student_id)
        AND (CAST(:status AS text) IS NULL OR status = :status)
    ORDER BY CASE WHEN :status = 'referred' THEN severity END DESC, at DESC, id DESC
    OFFSET :offset LIMIT :limit
"""

LIST_OTHER_COUNSELLORS = """
    SELECT id FROM staff_member WHERE role = 'counsellor' AND active AND id <> :user_id
"""

CASES = f"""
    SELECT item.*, {STUDENT} AS student,
        (SELECT count(*) FROM case_note WHERE case_id = item.id AND kind = 'follow_up')
            AS note_count
    FROM counselling_case AS item
"""

GET_CASE = f"{CASES} WHERE id = :id"

# Open cases by their next follow-up, then closed ones latest first.
LIST_CASES = f"""
    {CASES}
    WHERE (CAST(:student_id AS uuid) IS NULL OR student_id = :student_id)
        AND CASE CAST(:case_filter AS text)
            WHEN 'open' THEN closed_at IS NULL
            WHEN 'due' THEN follow_up_on <= :today
            WHEN 'closed' THEN closed_at IS NOT NULL
            ELSE true
        END
    ORDER BY closed_at DESC NULLS FIRST, follow_up_on, opened_at DESC, id
    OFFSET :offset LIMIT :limit
"""

LIST_CASE_NOTES = """
    SELECT case_note.*,
        (SELECT full_name FROM staff_member WHERE id = author_id) AS author_name,
        (SELECT category FROM incident WHERE id = incident_id) AS incident_category
    FROM case_note WHERE case_id = :case_id
    ORDER BY date DESC, created_at DESC, kind DESC, id
"""

COUNT_WORKLOAD = """
    SELECT count(*) AS open_case_count,
        count(*) FILTER (WHERE follow_up_on <= :today) AS due_case_count,
        (SELECT count(*) FROM incident WHERE referred_at IS NOT NULL AND handled_at IS NULL)
            AS referral_count
    FROM counselling_case WHERE closed_at IS NULL
"""

LIST_ABSENCE_ALERTS = f"""
    SELECT item.*, {STUDENT} AS student, {OPEN_CASE_ID} AS open_case_id FROM (
        SELECT student_id, day_count, last_date, threshold, count(*) OVER () AS total_count
        FROM (
            SELECT student_id, count(*) AS day_count, max(date) AS last_date
            FROM unexcused_day WHERE date BETWEEN :year_start AND :today GROUP BY student_id
        ) AS absence, LATERAL (
            SELECT max(threshold) AS threshold
            FROM unnest(CAST(:thresholds AS integer[])) AS threshold WHERE threshold <= day_count
        ) AS reached
        WHERE threshold > (
            SELECT coalesce(max(threshold), 0) FROM absence_follow_up
            WHERE student_id = absence.student_id AND date >= :year_start
        ) AND (
            SELECT max(coalesce(ends_on, :today)) FROM enrolment
            WHERE student_id = absence.student_id
        ) >= :today
        ORDER BY day_count DESC, last_date DESC, student_id OFFSET :offset LIMIT :limit
    ) AS item
    ORDER BY day_count DESC, last_date DESC, student_id
"""

INSERT_ABSENCE_FOLLOW_UP = """
    INSERT INTO absence_follow_up (school_id, student_id, date, threshold, recorded_by)
    VALUES (:school_id, :student_id, :today, :threshold, :user_id) ON CONFLICT DO NOTHING
"""
