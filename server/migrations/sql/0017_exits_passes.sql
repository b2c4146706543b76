-- Classroom passes, and the three groups of "out of class now".

CREATE TYPE pass_destination AS ENUM ('toilet', 'clinic', 'counsellor');

CREATE TABLE classroom_pass (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  class_id uuid NOT NULL,
  date date NOT NULL,
  period_index integer NOT NULL,
  student_id uuid NOT NULL,
  destination pass_destination NOT NULL,
  started_by uuid NOT NULL,
  started_at timestamptz NOT NULL,
  -- The end of the lesson. A pass that nobody ends stops counting then.
  expires_at timestamptz NOT NULL,
  ended_at timestamptz,
  FOREIGN KEY (school_id, class_id) REFERENCES school_class (school_id, id),
  FOREIGN KEY (school_id, student_id) REFERENCES student (school_id, id),
  FOREIGN KEY (school_id, started_by) REFERENCES staff_member (school_id, id)
);
CREATE UNIQUE INDEX classroom_pass_one_open ON classroom_pass (student_id, date, period_index)
  WHERE ended_at IS NULL;
CREATE INDEX ON classroom_pass (school_id, date) WHERE ended_at IS NULL;

CALL internal.permit_reads('classroom_pass', $$
  (SELECT app.has_permission('read_sheets'))
  OR EXISTS (SELECT FROM app.find_own_lesson(class_id, date, period_index))
$$);

-- Only the student_affairs assignment gives both permissions.
CREATE FUNCTION internal.authorise_pass(p_class_id uuid, p_date date, p_period_index integer)
RETURNS void LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF NOT internal.authorise_sheet(p_class_id, p_date, p_period_index, 'record_attendance') THEN
    PERFORM app.require_permission('manage_student_affairs');
  END IF;
END $$;

-- A retry with the same p_id changes nothing.
CREATE FUNCTION app.start_classroom_pass(
  p_id uuid, p_class_id uuid, p_date date, p_period_index integer, p_student_id uuid,
  p_destination pass_destination
) RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  sheet lesson_sheet;
BEGIN
  PERFORM internal.authorise_pass(p_class_id, p_date, p_period_index);
  sheet := internal.resolve_sheet(app.get_school_id(), p_class_id, p_date, p_period_index);
  IF NOT app.get_now() <@ tstzrange(sheet.starts_at, sheet.ends_at) THEN
    PERFORM app.raise_error('pass_outside_lesson');
  END IF;
  PERFORM FROM enrolment
  WHERE student_id = p_student_id AND class_id = p_class_id
    AND app.includes_date(starts_on, ends_on, p_date);
  IF NOT FOUND THEN PERFORM app.raise_error('student_not_enrolled'); END IF;
  PERFORM FROM sheet_entry
  WHERE (class_id, date, period_index, student_id) = (p_class_id, p_date, p_period_index, p_student_id)
    AND origin = 'exit';
  IF FOUND THEN PERFORM app.raise_error('student_left_school'); END IF;

  INSERT INTO classroom_pass VALUES (
    p_id, sheet.school_id, p_class_id, p_date, p_period_index, p_student_id, p_destination,
    app.get_user_id(), app.get_now(), sheet.ends_at
  ) ON CONFLICT (id) DO NOTHING;
END $$;

CREATE FUNCTION app.end_classroom_pass(p_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM internal.authorise_pass(class_id, date, period_index) FROM classroom_pass
  WHERE id = p_id AND school_id = app.get_school_id();
  IF NOT FOUND THEN PERFORM app.raise_error('not_found'); END IF;
  UPDATE classroom_pass SET ended_at = least(app.get_now(), expires_at)
  WHERE id = p_id AND ended_at IS NULL;
END $$;

-- A student who is in several groups is listed in the first: left school, on a pass, absent or late.
CREATE OR REPLACE FUNCTION internal.list_out_of_class(p_school_id uuid, p_today date)
RETURNS SETOF out_of_class_row LANGUAGE sql STABLE AS $$
  SELECT DISTINCT ON (student_id) * FROM (
    SELECT student_id, class_id, 'left_school'::out_of_class_kind AS kind, used_at AS since, false
    FROM exit_permit JOIN enrolment USING (student_id)
    WHERE exit_permit.school_id = p_school_id
      AND used_at >= (SELECT p_today::timestamp AT TIME ZONE timezone FROM school WHERE id = p_school_id)
      AND app.includes_date(starts_on, ends_on, p_today)
    UNION ALL
    SELECT student_id, class_id, 'on_pass', started_at, false FROM classroom_pass
    WHERE school_id = p_school_id AND date = p_today AND ended_at IS NULL
      AND expires_at > app.get_now()
    UNION ALL
    SELECT * FROM internal.list_absent_or_late_now(p_school_id, p_today)
  ) AS student ORDER BY student_id, kind, since DESC
$$;
