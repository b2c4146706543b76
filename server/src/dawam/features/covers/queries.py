GET_DAY = """
    SELECT is_school_day, holiday_name,
        (SELECT coalesce(max(period_index), 0) FROM period) AS period_count,
        (
            SELECT coalesce(json_agg(absence ORDER BY full_name, first_period_index, id), '[]')
            FROM (
                SELECT teacher_absence.*, full_name,
                    json_build_object('id', staff_id, 'full_name', full_name) AS teacher
                FROM teacher_absence JOIN staff_member ON staff_member.id = staff_id
                WHERE :date BETWEEN starts_on AND ends_on
            ) AS absence
        ) AS absences
    FROM app.resolve_days(:school_id, :date, :date)
"""

GET_WEEKLY_LIMIT = "SELECT cover_weekly_limit FROM school"

LIST_COVERS = """
    SELECT * FROM app.list_covers(:school_id, :date, :date)
    ORDER BY period_index, CAST(lessons #>> '{0,school_class,grade}' AS integer),
        lessons #>> '{0,school_class,section}', id
"""

LIST_OWN_COVERS = """
    SELECT cover.* FROM (
        SELECT max(date) AS last_date FROM cover_assignment WHERE cover_teacher_id = :user_id
    ) AS own, app.list_covers(:school_id, CAST(:date AS date) - 7, last_date) AS cover
    WHERE cover_teacher_id = :user_id
    ORDER BY date, period_index
"""

GET_OWN_LOAD = """
    SELECT cover_weekly_limit AS weekly_limit, coalesce(week_count, 0) AS week_count,
        coalesce(term_count, 0) AS term_count
    FROM school LEFT JOIN app.count_covers(:school_id, :date) ON teacher_id = :user_id
"""

# Gate staff have the teacher role, and are teachers only if they also teach.
# `full_name` has the ICU Arabic collation.
LIST_TEACHERS = """
    SELECT staff_member.id, full_name, active AS is_active, cover_exempt AS is_exempt,
        exempt_reason, coalesce(week_count, 0) AS week_count, coalesce(term_count, 0) AS term_count,
        ARRAY(
            SELECT generate_series(coalesce(first_period_index, 1), coalesce(last_period_index, 12))
            FROM teacher_absence
            WHERE staff_id = staff_member.id AND :date BETWEEN starts_on AND ends_on
        ) AS absent_periods,
        ARRAY(
            SELECT period_index FROM lesson
            WHERE teacher_id = staff_member.id AND weekday = app.get_weekday(:date)
                AND app.includes_date(starts_on, ends_on, :date)
        ) AS teaching_periods,
        ARRAY(
            SELECT period_index FROM cover_assignment
            WHERE cover_teacher_id = staff_member.id AND date = :date
        ) AS covering_periods
    FROM staff_member
    JOIN staff_detail ON staff_detail.staff_id = staff_member.id
    LEFT JOIN app.count_covers(:school_id, :date) ON teacher_id = staff_member.id
    WHERE staff_member.school_id = :school_id AND role = 'teacher' AND staff_member.id NOT IN (
        SELECT staff_id FROM assignment
        WHERE school_id = :school_id AND (ends_on IS NULL OR ends_on >= :date)
        GROUP BY staff_id HAVING bool_or(kind = 'gate') AND NOT bool_or(kind = 'teach')
    )
    ORDER BY full_name, staff_member.id
"""

SAVE_CHOICES = """
    UPDATE cover_assignment SET state = choice.state, cover_teacher_id = choice.teacher_id
    FROM json_to_recordset(CAST(:choices AS json))
        AS choice (cover_id uuid, state cover_state, teacher_id uuid)
    WHERE id = choice.cover_id
"""

# An absence that a stored one already contains adds nothing, so a retry is harmless.
INSERT_ABSENCES = """
    INSERT INTO teacher_absence (
        school_id, staff_id, starts_on, ends_on, first_period_index, last_period_index
    )
    SELECT :school_id, id, :starts_on, :ends_on, :first_period_index, :last_period_index
    FROM staff_member
    WHERE id = ANY (:staff_ids) AND NOT EXISTS (
        SELECT FROM teacher_absence
        WHERE staff_id = staff_member.id AND starts_on <= :starts_on AND ends_on >= :ends_on
            AND int4range(first_period_index, last_period_index, '[]')
                @> int4range(:first_period_index, :last_period_index, '[]')
    )
"""

COUNT_STAFF = "SELECT count(*) FROM staff_member WHERE id = ANY (:staff_ids)"
