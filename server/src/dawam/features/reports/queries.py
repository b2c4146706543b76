from dawam.features.classes.queries import CLASS_NAME, CLASS_ORDER
from dawam.features.students.queries import LIST_EXCEPTIONS

ATTENDANCE_COUNTS = """
    count(*) FILTER (WHERE attendance = 'present') AS present_count,
    count(*) FILTER (WHERE attendance = 'absent') AS absent_count,
    count(*) FILTER (WHERE attendance = 'late') AS late_count,
    count(*) FILTER (WHERE attendance = 'excused') AS excused_count
"""

# The sheets that app.summarise_days counts.
RECORDED_SHEETS = """
    SELECT class_id, date, period_index FROM lesson_sheet
    WHERE school_id = :school_id AND date BETWEEN :from_date AND :to_date AND is_recorded
        AND date <> ALL (ARRAY(
            SELECT date FROM app.resolve_days(:school_id, :from_date, :to_date)
            WHERE holiday_name IS NOT NULL
        ))
"""

SUMMARISE_DAYS = "SELECT * FROM app.summarise_days(:school_id, :from_date, :to_date) ORDER BY date"

# OFFSET 0 keeps the plan that reads each sheet's entries by primary key.
COUNT_ENTRIES = f"""
    SELECT student_id, class_id, {ATTENDANCE_COUNTS}
    FROM ({RECORDED_SHEETS} AND class_id = coalesce(:class_id, class_id)) AS sheet, LATERAL (
        SELECT student_id, attendance FROM sheet_entry
        WHERE (class_id, date, period_index) = (sheet.class_id, sheet.date, sheet.period_index)
        OFFSET 0
    ) AS entry
    GROUP BY student_id, class_id
"""

LIST_UNEXCUSED_DAYS = """
    SELECT student_id, (
        SELECT class_id FROM enrolment
        WHERE student_id = day.student_id AND app.includes_date(starts_on, ends_on, day.date)
    ) AS class_id
    FROM app.list_unexcused_days(:school_id, :from_date, :to_date) AS day
"""

LIST_CLASSES = f"SELECT * FROM school_class ORDER BY {CLASS_ORDER}"

LIST_STUDENTS = """
    SELECT id, full_name, student_no FROM student WHERE id = ANY (CAST(:ids AS uuid[]))
    ORDER BY full_name COLLATE "ar-x-icu", id
"""

LIST_COVERS = """
    SELECT * FROM app.list_covers(:school_id, :from_date, :to_date) ORDER BY date, period_index, id
"""

LIST_STRATEGY_LOGS = f"""
    SELECT *, {CLASS_NAME} AS school_class,
        (SELECT full_name FROM staff_member WHERE id = teacher_id) AS teacher_name
    FROM strategy_log WHERE teacher_id = :teacher_id AND date BETWEEN :from_date AND :to_date
    ORDER BY date, period_index, id
"""

# A student's record ---------------------------------------------------------------------------

COUNT_STUDENT_ENTRIES = f"""
    SELECT {ATTENDANCE_COUNTS} FROM (
        {RECORDED_SHEETS} AND class_id = ANY (ARRAY(
            SELECT class_id FROM enrolment WHERE student_id = :student_id
        ))
    ) AS sheet, LATERAL (
        SELECT attendance FROM sheet_entry
        WHERE (class_id, date, period_index, student_id) =
            (sheet.class_id, sheet.date, sheet.period_index, :student_id)
        LIMIT 1
    ) AS entry
"""

LIST_STUDENT_EXCEPTIONS = f"""
    SELECT * FROM ({LIST_EXCEPTIONS}) AS exception
    WHERE date <= :to_date ORDER BY date, period_indexes
"""

LIST_STUDENT_SCORES = """
    SELECT date, assessment.subject, title, max_score,
        app.encode_score(value, is_absent, done) AS value
    FROM assessment JOIN score ON assessment_id = id AND student_id = :student_id
    WHERE assessment.class_id = ANY (ARRAY(
            SELECT class_id FROM enrolment WHERE student_id = :student_id
        ))
        AND date BETWEEN :from_date AND :to_date
        AND app.encode_score(value, is_absent, done) IS NOT NULL
    ORDER BY assessment.subject, date, created_at
"""

LIST_STUDENT_INCIDENTS = """
    SELECT date, category, severity, note, action_taken
    FROM incident, CAST(timezone(:timezone, at) AS date) AS date
    WHERE student_id = :student_id AND date BETWEEN :from_date AND :to_date ORDER BY at
"""

LIST_STUDENT_CASES = """
    SELECT topic, opened_on, closed_on
    FROM counselling_case, CAST(timezone(:timezone, opened_at) AS date) AS opened_on,
        CAST(timezone(:timezone, closed_at) AS date) AS closed_on
    WHERE student_id = :student_id AND opened_on <= :to_date
        AND (closed_on IS NULL OR closed_on >= :from_date)
    ORDER BY opened_at
"""

LIST_STUDENT_EXITS = """
    SELECT date, used_at, reason, collector
    FROM exit_permit, CAST(timezone(:timezone, used_at) AS date) AS date
    WHERE student_id = :student_id AND date BETWEEN :from_date AND :to_date ORDER BY used_at
"""
