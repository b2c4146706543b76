-- Daily totals and the dashboard.

-- Totals per school day, for the dashboard, reports and indicators. Attendance counts recorded
-- sheets only, drafts included. A sheet is due once its period has started.
CREATE FUNCTION app.summarise_days(p_school_id uuid, p_from date, p_to date)
RETURNS TABLE (
  date date, present_count bigint, absent_count bigint, late_count bigint, excused_count bigint,
  due_count bigint, submitted_count bigint
) LANGUAGE sql STABLE AS $$
  SELECT day.date, coalesce(present_count, 0), coalesce(absent_count, 0), coalesce(late_count, 0),
    coalesce(excused_count, 0), greatest(planned_count, recorded_count, 0),
    coalesce(submitted_count, 0)
  FROM app.resolve_days(p_school_id, p_from, p_to) AS day
  LEFT JOIN (
    SELECT date, count(*) AS planned_count FROM (
      SELECT date, class_id, period_index FROM app.resolve_lessons(p_school_id, p_from, p_to)
      WHERE starts_at <= (SELECT app.get_now())
      GROUP BY date, class_id, period_index
    ) AS due_sheet GROUP BY date
  ) AS planned USING (date)
  LEFT JOIN (
    SELECT date, sum(present_count) AS present_count, sum(absent_count) AS absent_count,
      sum(late_count) AS late_count, sum(excused_count) AS excused_count,
      count(*) AS recorded_count, count(*) FILTER (WHERE state = 'submitted') AS submitted_count
    FROM lesson_sheet
    WHERE school_id = p_school_id AND date BETWEEN p_from AND p_to AND is_recorded
    GROUP BY date
  ) AS recorded USING (date)
  WHERE day.holiday_name IS NULL AND (day.is_school_day OR recorded_count > 0)
$$;

-- Each student's absent, late or excused periods on a date, in lessons that have started.
CREATE FUNCTION app.list_attendance_exceptions(p_school_id uuid, p_date date)
RETURNS TABLE (student_id uuid, class_id uuid, attendance attendance, period_indexes integer[])
LANGUAGE sql STABLE AS $$
  SELECT student_id, class_id, attendance, array_agg(period_index ORDER BY period_index)
  FROM sheet_entry
  WHERE school_id = p_school_id AND date = p_date AND attendance <> 'present'
    AND period_index IN (
      SELECT period_index FROM app.resolve_periods(p_school_id, p_date, p_date)
      WHERE starts_at <= app.get_now()
      UNION
      -- A recorded period stays listed after it is removed from the bell schedule.
      SELECT period_index FROM lesson_sheet
      WHERE school_id = p_school_id AND date = p_date AND is_recorded
        AND (SELECT holiday_name IS NULL FROM app.resolve_days(p_school_id, p_date, p_date))
    )
  GROUP BY student_id, class_id, attendance
$$;

CREATE TYPE out_of_class_kind AS ENUM ('left_school', 'on_pass', 'absent', 'late');
CREATE TYPE out_of_class_row AS (
  student_id uuid, class_id uuid, kind out_of_class_kind, since timestamptz,
  was_present_earlier boolean
);

CREATE FUNCTION internal.list_absent_or_late_now(p_school_id uuid, p_today date)
RETURNS SETOF out_of_class_row LANGUAGE sql STABLE AS $$
  SELECT student_id, class_id, attendance::text::out_of_class_kind, period.starts_at, EXISTS (
    SELECT FROM sheet_entry AS earlier
    WHERE earlier.class_id = entry.class_id AND earlier.date = p_today
      AND earlier.period_index < entry.period_index AND earlier.student_id = entry.student_id
      AND earlier.attendance IN ('present', 'late')
  )
  FROM app.resolve_periods(p_school_id, p_today, p_today) AS period
  JOIN sheet_entry AS entry USING (period_index)
  WHERE entry.school_id = p_school_id AND entry.date = p_today
    AND attendance <> 'present' AND attendance <> 'excused'
    AND period.starts_at <= app.get_now() AND period.ends_at > app.get_now()
$$;

CREATE FUNCTION internal.list_out_of_class(p_school_id uuid, p_today date)
RETURNS SETOF out_of_class_row LANGUAGE sql STABLE AS $$
  SELECT * FROM internal.list_absent_or_late_now(p_school_id, p_today)
$$;

CREATE FUNCTION app.list_out_of_class() RETURNS json
LANGUAGE plpgsql STABLE SECURITY DEFINER
SET search_path = public, pg_temp AS $$
DECLARE
  caller_school_id uuid := app.get_school_id();
  today date := app.get_today();
BEGIN
  PERFORM app.require_permission('read_dashboard');
  RETURN (
    SELECT coalesce(json_agg(
      item ORDER BY least(kind, 'absent'), was_present_earlier DESC, kind, since DESC, full_name
    ), '[]')
    FROM (
      SELECT student_id, kind, since, was_present_earlier,
        (SELECT full_name FROM student WHERE id = student_id),
        (
          SELECT json_build_object('id', id, 'grade', grade, 'section', section)
          FROM school_class WHERE id = class_id
        ) AS school_class
      FROM internal.list_out_of_class(caller_school_id, today)
    ) AS item
  );
END $$;

CREATE FUNCTION app.get_dashboard_totals() RETURNS json
LANGUAGE plpgsql STABLE SECURITY DEFINER
SET search_path = public, pg_temp AS $$
DECLARE
  caller_school_id uuid := app.get_school_id();
  today date := app.get_today();
BEGIN
  PERFORM app.require_permission('read_dashboard');
  RETURN (
    SELECT json_build_object(
      'date', today, 'is_school_day', day.is_school_day, 'holiday_name', day.holiday_name,
      'current_period_index', (
        SELECT min(period_index) FROM app.resolve_periods(caller_school_id, today, today)
        WHERE starts_at <= app.get_now() AND ends_at > app.get_now()
      ),
      'days', (
        SELECT coalesce(json_agg(summary ORDER BY date), '[]')
        FROM app.summarise_days(caller_school_id, today - 13, today) AS summary
      ),
      'absent_student_count', students.absent_count, 'late_student_count', students.late_count
    )
    FROM app.resolve_days(caller_school_id, today, today) AS day, (
      SELECT count(*) FILTER (WHERE attendance = 'absent') AS absent_count,
        count(*) FILTER (WHERE attendance = 'late') AS late_count
      FROM app.list_attendance_exceptions(caller_school_id, today)
    ) AS students
  );
END $$;
