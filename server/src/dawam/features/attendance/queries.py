from dawam.features.classes.queries import CLASS_NAME
from dawam.features.students.queries import STUDENTS

STUDENT_SUMMARY = f"""
    (SELECT json_build_object(
        'id', id, 'full_name', full_name, 'student_no', student_no, 'photo_key', photo_key,
        'school_class', {CLASS_NAME}
    ) FROM {STUDENTS} WHERE id = mark.student_id)
"""

FIND_ARRIVAL_PERIOD = """
    SELECT min(period_index) FROM app.resolve_lessons(:school_id, :today, :today)
    WHERE ends_at > :arrived_at AND class_id = (
        SELECT class_id FROM enrolment
        WHERE student_id = :student_id AND app.includes_date(starts_on, ends_on, :today)
    )
"""

LATE_ARRIVALS = f"""
    SELECT id, {STUDENT_SUMMARY} AS student, arrived_at, first_period_index AS period_index, (
        SELECT count(*) FROM admin_mark
        WHERE student_id = mark.student_id AND origin = 'late_arrival'
            AND ends_on BETWEEN mark.ends_on - 29 AND mark.ends_on
    ) AS recent_count
    FROM admin_mark AS mark WHERE origin = 'late_arrival'
"""
GET_LATE_ARRIVAL = f"{LATE_ARRIVALS} AND id = :id"
LIST_LATE_ARRIVALS = f"""
    {LATE_ARRIVALS} AND ends_on = :date ORDER BY recorded_at DESC, id OFFSET :offset LIMIT :limit
"""

# Current and coming excuses soonest first, and finished ones latest first.
LIST_EXCUSES = f"""
    SELECT id, {STUDENT_SUMMARY} AS student, starts_on, ends_on, reason,
        (SELECT full_name FROM staff_member WHERE id = recorded_by) AS recorded_by_name
    FROM admin_mark AS mark
    WHERE origin = 'excuse' AND (ends_on < :today) = :is_finished
    ORDER BY CASE WHEN ends_on >= :today THEN starts_on END, ends_on DESC, id
    OFFSET :offset LIMIT :limit
"""

FIND_OVERLAPPING_STUDENT = """
    SELECT full_name FROM admin_mark JOIN student ON student.id = student_id
    WHERE origin = 'excuse' AND student_id = ANY (CAST(:student_ids AS uuid[]))
        AND starts_on <= :ends_on AND ends_on >= :starts_on
        AND admin_mark.id <> ALL (CAST(:ids AS uuid[]))
    ORDER BY full_name LIMIT 1
"""

INSERT_EXCUSES = """
    INSERT INTO admin_mark (
        id, school_id, student_id, origin, starts_on, ends_on, reason, recorded_by
    )
    SELECT id, :school_id, student_id, 'excuse', :starts_on, :ends_on, :reason, :user_id
    FROM unnest(CAST(:ids AS uuid[]), CAST(:student_ids AS uuid[])) AS item (id, student_id)
    ON CONFLICT (id) DO NOTHING
"""
