from dawam.features.classes.queries import CLASS_NAME

# Each student with today's class, or else their next one.
STUDENTS = """
    (SELECT student.*, class_id FROM student LEFT JOIN LATERAL (
        SELECT class_id FROM enrolment
        WHERE student_id = student.id AND (ends_on IS NULL OR ends_on >= :today)
        ORDER BY starts_on LIMIT 1
    ) AS enrolment ON true) AS student
"""

# Names that start with the search text come first.
SEARCH_CLAUSES = """
    WHERE search_text LIKE ALL (CAST(:patterns AS text[])) AND (class_id IS NULL) = :is_withdrawn
        AND (CAST(:class_id AS uuid) IS NULL OR class_id = :class_id)
    ORDER BY starts_with(search_text, :search) DESC, full_name COLLATE "ar-x-icu", id
    OFFSET :offset LIMIT :limit
"""

SEARCH_STUDENTS = f"""
    SELECT id, full_name, student_no, photo_key, {CLASS_NAME} AS school_class
    FROM {STUDENTS} {SEARCH_CLAUSES}
"""

SEARCH_STUDENT_NAMES = f"""
    SELECT id, full_name, {CLASS_NAME} AS school_class
    FROM app.list_student_names() {SEARCH_CLAUSES}
"""

GET_PROFILE = f"""
    SELECT id, full_name, student_no, photo_key, {CLASS_NAME} AS school_class,
        ARRAY(
            SELECT json_build_object(
                'school_class', {CLASS_NAME}, 'starts_on', starts_on, 'ends_on', ends_on
            )
            FROM enrolment WHERE student_id = student.id ORDER BY starts_on
        ) AS enrolments,
        (SELECT to_json(guardian_contact) FROM guardian_contact WHERE student_id = student.id)
            AS guardian
    FROM {STUDENTS} WHERE id = :student_id
"""

# Recorded lessons only, as on the dashboard. Sheets lead to entries by primary key.
SUMMARISE_WEEKS = """
    SELECT week.starts_on,
        count(*) FILTER (WHERE attendance = 'present') AS present_count,
        count(*) FILTER (WHERE attendance = 'absent') AS absent_count,
        count(*) FILTER (WHERE attendance = 'late') AS late_count,
        count(*) FILTER (WHERE attendance = 'excused') AS excused_count,
        count(*) FILTER (WHERE participation > 0) AS positive_participation_count,
        count(*) FILTER (WHERE participation < 0) AS negative_participation_count,
        count(*) FILTER (WHERE behaviour > 0) AS positive_behaviour_count,
        count(*) FILTER (WHERE behaviour < 0) AS negative_behaviour_count
    FROM unnest(CAST(:week_starts AS date[])) AS week (starts_on)
    LEFT JOIN (
        SELECT sheet.date - app.get_weekday(sheet.date) AS starts_on, entry.*
        FROM lesson_sheet AS sheet, LATERAL (
            SELECT attendance, participation, behaviour FROM sheet_entry
            WHERE (class_id, date, period_index, student_id) =
                (sheet.class_id, sheet.date, sheet.period_index, :student_id)
            LIMIT 1
        ) AS entry
        WHERE class_id = ANY (ARRAY(SELECT class_id FROM enrolment WHERE student_id = :student_id))
            AND date BETWEEN :from_date AND :today AND is_recorded
        OFFSET 0
    ) AS lesson USING (starts_on)
    GROUP BY week.starts_on ORDER BY week.starts_on
"""

LIST_EXCEPTIONS = """
    SELECT date, attendance, origin, array_agg(period_index ORDER BY period_index) AS period_indexes
    FROM sheet_entry AS entry
    WHERE student_id = :student_id AND attendance <> 'present'
        AND date BETWEEN :from_date AND :today
        AND (date < :today OR period_index IN (
            SELECT period_index FROM app.resolve_periods(:school_id, :today, :today)
            WHERE starts_at <= app.get_now() OR entry.origin = 'late_arrival'
        ))
    GROUP BY date, attendance, origin
"""

LIST_RECENT_EXCEPTIONS = f"{LIST_EXCEPTIONS} ORDER BY date DESC, min(period_index) DESC LIMIT 6"

COUNT_UNEXCUSED_DAYS = """
    SELECT count(*) FROM app.list_unexcused_days(:school_id, :year_start, :today)
    WHERE student_id = :student_id
"""

GET_YEAR_START = "SELECT max(starts_on) FROM academic_year WHERE starts_on <= :today"

SAVE_GUARDIAN = """
    INSERT INTO guardian_contact (student_id, school_id, phone, full_name)
    VALUES (:student_id, :school_id, :phone, :full_name)
    ON CONFLICT (student_id) DO UPDATE SET phone = excluded.phone, full_name = excluded.full_name
"""
