-- Reading a sheet and preparing it for writes.

-- One row per class and period: co-teachers share a sheet.
CREATE FUNCTION app.resolve_sheets(p_school_id uuid, p_from date, p_to date)
RETURNS TABLE (
  class_id uuid, date date, period_index integer, teacher_ids uuid[], subject text, room text,
  starts_at timestamptz, ends_at timestamptz
) LANGUAGE sql STABLE AS $$
  SELECT class_id, date, period_index, array_agg(teacher_id), min(subject), min(room),
    starts_at, ends_at
  FROM app.resolve_lessons(p_school_id, p_from, p_to)
  GROUP BY class_id, date, period_index, starts_at, ends_at
$$;

-- The stored sheet once it is recorded; until then, a draft that follows the timetable.
CREATE FUNCTION internal.resolve_sheet(
  p_school_id uuid, p_class_id uuid, p_date date, p_period_index integer
) RETURNS lesson_sheet LANGUAGE plpgsql STABLE AS $$
DECLARE
  sheet lesson_sheet;
BEGIN
  IF (SELECT holiday_name IS NOT NULL FROM app.resolve_days(p_school_id, p_date, p_date)) THEN
    PERFORM app.raise_error('no_lesson');
  END IF;
  SELECT * INTO sheet FROM lesson_sheet
  WHERE (class_id, date, period_index) = (p_class_id, p_date, p_period_index) AND is_recorded;
  IF sheet.school_id = p_school_id THEN RETURN sheet; END IF;

  SELECT p_school_id, planned.*, false, 'draft', NULL, 0, 0, 0, 0 INTO sheet
  FROM app.resolve_sheets(p_school_id, p_date, p_date) AS planned
  WHERE class_id = p_class_id AND period_index = p_period_index;
  IF NOT FOUND THEN PERFORM app.raise_error('no_lesson'); END IF;
  RETURN sheet;
END $$;

-- Creates the sheet's row if it is missing and locks it. Call it before writing entries.
CREATE FUNCTION internal.lock_sheet(
  p_school_id uuid, p_class_id uuid, p_date date, p_period_index integer
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO lesson_sheet
  SELECT * FROM internal.resolve_sheet(p_school_id, p_class_id, p_date, p_period_index)
  ON CONFLICT DO NOTHING;
  PERFORM FROM lesson_sheet
  WHERE (class_id, date, period_index) = (p_class_id, p_date, p_period_index) FOR NO KEY UPDATE;
END $$;

-- Returns whether the caller teaches or covers the lesson; anyone else needs p_permission.
CREATE FUNCTION internal.authorise_sheet(
  p_class_id uuid, p_date date, p_period_index integer, p_permission permission
) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF EXISTS (SELECT FROM app.find_own_lesson(p_class_id, p_date, p_period_index)) THEN
    RETURN true;
  END IF;
  PERFORM app.require_permission(p_permission);
  RETURN false;
END $$;

-- Returns the sheet as it stands once the lock is held.
CREATE FUNCTION app.lock_sheet(p_class_id uuid, p_date date, p_period_index integer) RETURNS json
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM internal.authorise_sheet(p_class_id, p_date, p_period_index, 'record_attendance');
  PERFORM internal.lock_sheet(app.get_school_id(), p_class_id, p_date, p_period_index);
  RETURN app.get_sheet(p_class_id, p_date, p_period_index);
END $$;

-- Records every student without an entry as present, and returns the sheet. It must be locked.
CREATE FUNCTION app.record_roster(p_class_id uuid, p_date date, p_period_index integer)
RETURNS json LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  is_own boolean :=
    internal.authorise_sheet(p_class_id, p_date, p_period_index, 'record_attendance');
  sheet lesson_sheet :=
    internal.resolve_sheet(app.get_school_id(), p_class_id, p_date, p_period_index);
  student_ids uuid[] := ARRAY(
    SELECT student_id FROM enrolment
    WHERE class_id = p_class_id AND app.includes_date(starts_on, ends_on, p_date)
  );
BEGIN
  IF sheet.starts_at > app.get_now() THEN PERFORM app.raise_error('lesson_not_started'); END IF;
  IF is_own AND p_date < app.get_today() - 7 AND NOT p_date <@ app.get_teacher_write_dates() THEN
    PERFORM app.require_permission('record_attendance');
  END IF;

  IF NOT sheet.is_recorded THEN
    -- An advance entry is void if its student has left the class since.
    DELETE FROM sheet_entry
    WHERE (class_id, date, period_index) = (p_class_id, p_date, p_period_index)
      AND student_id <> ALL (student_ids);
    UPDATE lesson_sheet
    SET (is_recorded, teacher_ids, subject, room, starts_at, ends_at) =
      (true, sheet.teacher_ids, sheet.subject, sheet.room, sheet.starts_at, sheet.ends_at)
    WHERE (class_id, date, period_index) = (p_class_id, p_date, p_period_index);
  END IF;

  INSERT INTO sheet_entry (school_id, class_id, date, period_index, student_id, source, recorded_by)
  SELECT sheet.school_id, p_class_id, p_date, p_period_index, unnest(student_ids), 'teacher',
    app.get_user_id()
  -- A student who joins the class later in the day was not in a lesson that had ended.
  WHERE NOT sheet.is_recorded OR sheet.ends_at > app.get_now()
  ON CONFLICT DO NOTHING;
  RETURN app.get_sheet(p_class_id, p_date, p_period_index);
END $$;

-- The sheet with its roster on that date. It runs as the owner because a lesson's teacher may
-- read the names on that sheet even after a student or the teacher has left the class.
CREATE FUNCTION app.get_sheet(p_class_id uuid, p_date date, p_period_index integer) RETURNS json
LANGUAGE plpgsql STABLE SECURITY DEFINER
SET search_path = public, pg_temp AS $$
DECLARE
  is_own boolean := internal.authorise_sheet(p_class_id, p_date, p_period_index, 'read_sheets');
  caller record;
  sheet lesson_sheet;
  entries json;
BEGIN
  SELECT * INTO caller FROM internal.caller;
  sheet := internal.resolve_sheet(caller.school_id, p_class_id, p_date, p_period_index);

  SELECT coalesce(json_agg(roster ORDER BY full_name, student_id), '[]') INTO entries FROM (
    SELECT student_id,
      (SELECT full_name FROM student WHERE id = student_id),
      coalesce(attendance, 'present') AS attendance,
      coalesce(participation, 0) AS participation,
      coalesce(behaviour, 0) AS behaviour,
      CASE WHEN source = 'admin' THEN (
        SELECT json_build_object(
          'full_name', full_name, 'role', role, 'origin', origin, 'recorded_at', updated_at
        ) FROM staff_member WHERE id = recorded_by
      ) END AS admin
    FROM (
      SELECT student_id, true AS is_enrolled FROM enrolment
      WHERE class_id = p_class_id AND app.includes_date(starts_on, ends_on, p_date)
    ) AS enrolled
    FULL JOIN (
      SELECT * FROM sheet_entry
      WHERE (class_id, date, period_index) = (p_class_id, p_date, p_period_index)
    ) AS entry USING (student_id)
    WHERE CASE WHEN sheet.is_recorded
      THEN entry.source IS NOT NULL OR sheet.ends_at > app.get_now() ELSE is_enrolled END
  ) AS roster;

  RETURN json_build_object(
    'school_class', (
      SELECT json_build_object('id', id, 'grade', grade, 'section', section)
      FROM school_class WHERE id = p_class_id
    ),
    'date', p_date, 'period_index', p_period_index, 'subject', sheet.subject, 'room', sheet.room,
    'teacher_names', ARRAY(
      SELECT full_name FROM staff_member WHERE id = ANY (sheet.teacher_ids) ORDER BY full_name
    ),
    'starts_at', sheet.starts_at, 'ends_at', sheet.ends_at,
    'editable_until',
      (app.find_school_day(caller.school_id, p_date, 1) + 1)::timestamp AT TIME ZONE caller.timezone,
    'is_own', is_own, 'is_recorded', sheet.is_recorded,
    'state', sheet.state, 'submitted_at', sheet.submitted_at,
    'entries', entries
  );
END $$;
