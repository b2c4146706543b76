GET_SHEET = "SELECT app.get_sheet(:class_id, :date, :period_index)::text"
LOCK_SHEET = "SELECT app.lock_sheet(:class_id, :date, :period_index)::text"
RECORD_ROSTER = "SELECT app.record_roster(:class_id, :date, :period_index)::text"

LIST_OWN_SHEETS = """
    SELECT app.get_sheet(class_id, date, period_index)::text
    FROM app.resolve_lessons(:school_id, :from_date, :to_date)
    WHERE EXISTS (SELECT FROM app.find_own_lesson(class_id, date, period_index))
    GROUP BY date, period_index, class_id ORDER BY date, period_index, class_id
"""

SUBMIT_SHEET = """
    UPDATE lesson_sheet SET state = 'submitted', submitted_at = :submitted_at
    WHERE (class_id, date, period_index) = (:class_id, :date, :period_index) AND state = 'draft'
"""

# A field takes the edit's value unless it holds a later one. Administration's first edit of a
# teacher's entry always wins. A row that would not change is left alone, so a replay is a no-op.
# The caller holds the sheet's lock, so the stored row cannot change between the join and the write.
SAVE_ENTRIES = """
    WITH edit AS (
        SELECT * FROM json_populate_recordset(NULL::sheet_entry, CAST(:rows AS json))
    ), stored AS MATERIALIZED (
        SELECT * FROM sheet_entry
        WHERE (class_id, date, period_index) = (:class_id, :date, :period_index)
    )
    INSERT INTO sheet_entry AS entry (
        school_id, class_id, date, period_index, student_id, source, origin, recorded_by,
        attendance, participation, behaviour, attendance_at, participation_at, behaviour_at
    )
    SELECT :school_id, :class_id, :date, :period_index, student_id, edit.source,
        coalesce(CASE WHEN winner.attendance IS NULL THEN stored.origin END, 'sheet'), :user_id,
        coalesce(winner.attendance, stored.attendance, 'present'),
        coalesce(winner.participation, stored.participation, 0),
        coalesce(winner.behaviour, stored.behaviour, 0),
        greatest(edit.attendance_at, stored.attendance_at),
        greatest(edit.participation_at, stored.participation_at),
        greatest(edit.behaviour_at, stored.behaviour_at)
    FROM edit LEFT JOIN stored USING (student_id), LATERAL (
        SELECT edit.source = stored.source AS is_same_source
    ) AS comparison, LATERAL (
        SELECT
            CASE WHEN is_same_source AND edit.attendance_at < stored.attendance_at
                THEN NULL ELSE edit.attendance END AS attendance,
            CASE WHEN is_same_source AND edit.participation_at < stored.participation_at
                THEN NULL ELSE edit.participation END AS participation,
            CASE WHEN is_same_source AND edit.behaviour_at < stored.behaviour_at
                THEN NULL ELSE edit.behaviour END AS behaviour
    ) AS winner
    ON CONFLICT (class_id, date, period_index, student_id) DO UPDATE SET (
        attendance, participation, behaviour, attendance_at, participation_at, behaviour_at,
        source, origin, recorded_by, updated_at
    ) = (
        excluded.attendance, excluded.participation, excluded.behaviour,
        excluded.attendance_at, excluded.participation_at, excluded.behaviour_at,
        excluded.source, excluded.origin, excluded.recorded_by, excluded.updated_at
    )
    WHERE (
        entry.attendance, entry.participation, entry.behaviour,
        entry.attendance_at, entry.participation_at, entry.behaviour_at, entry.source
    ) IS DISTINCT FROM (
        excluded.attendance, excluded.participation, excluded.behaviour,
        excluded.attendance_at, excluded.participation_at, excluded.behaviour_at, excluded.source
    )
"""
