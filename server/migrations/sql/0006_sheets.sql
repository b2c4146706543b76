-- Lesson sheets and their entries.
-- A sheet's key is its class, date and period, so it has an id before its row exists.

CREATE TYPE sheet_state AS ENUM ('draft', 'submitted');
CREATE TYPE attendance AS ENUM ('present', 'absent', 'late', 'excused');
CREATE TYPE entry_source AS ENUM ('teacher', 'admin');
CREATE TYPE entry_origin AS ENUM ('sheet', 'late_arrival', 'excuse', 'exit');

CREATE TABLE lesson_sheet (
  school_id uuid NOT NULL,
  class_id uuid NOT NULL,
  date date NOT NULL,
  period_index integer NOT NULL,
  -- Copied from the timetable, and fixed once is_recorded is true.
  teacher_ids uuid[] NOT NULL,
  subject text NOT NULL,
  room text,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  -- True once the whole roster has entries. Admin entries alone record no lesson.
  is_recorded boolean NOT NULL DEFAULT false,
  state sheet_state NOT NULL DEFAULT 'draft',
  submitted_at timestamptz,
  present_count integer NOT NULL DEFAULT 0,
  absent_count integer NOT NULL DEFAULT 0,
  late_count integer NOT NULL DEFAULT 0,
  excused_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (class_id, date, period_index),
  UNIQUE (school_id, date, class_id, period_index),
  FOREIGN KEY (school_id, class_id) REFERENCES school_class (school_id, id),
  CHECK ((state = 'submitted') = (submitted_at IS NOT NULL)),
  CHECK (state = 'draft' OR is_recorded)
) WITH (fillfactor = 85);

CREATE TABLE sheet_entry (
  school_id uuid NOT NULL,
  class_id uuid NOT NULL,
  date date NOT NULL,
  period_index integer NOT NULL,
  student_id uuid NOT NULL,
  attendance attendance NOT NULL DEFAULT 'present',
  participation integer NOT NULL DEFAULT 0 CHECK (participation BETWEEN -1 AND 1),
  behaviour integer NOT NULL DEFAULT 0 CHECK (behaviour BETWEEN -1 AND 1),
  -- The client timestamp of each field's last edit. Null marks a default, which any edit beats.
  attendance_at timestamptz,
  participation_at timestamptz,
  behaviour_at timestamptz,
  source entry_source NOT NULL,
  origin entry_origin NOT NULL DEFAULT 'sheet' CHECK (origin = 'sheet' OR source = 'admin'),
  recorded_by uuid NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT app.get_now(),
  PRIMARY KEY (class_id, date, period_index, student_id),
  FOREIGN KEY (school_id, date, class_id, period_index)
    REFERENCES lesson_sheet (school_id, date, class_id, period_index),
  FOREIGN KEY (school_id, student_id) REFERENCES student (school_id, id),
  FOREIGN KEY (school_id, recorded_by) REFERENCES staff_member (school_id, id)
);
CREATE INDEX sheet_entry_exceptions ON sheet_entry (school_id, date) WHERE attendance <> 'present';

-- Policies -----------------------------------------------------------------------------------

-- A teacher may edit until the end of the next school day, and the edit may arrive 7 days later.
CREATE FUNCTION app.get_teacher_write_dates() RETURNS daterange
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  today date := app.get_today();
BEGIN
  RETURN daterange(app.find_school_day(app.get_school_id(), today - 7, -1), today, '[]');
END $$;

CALL internal.permit_reads('lesson_sheet', $$
  (SELECT app.has_permission('read_sheets'))
  OR EXISTS (SELECT FROM app.find_own_lesson(class_id, date, period_index))
$$);
CREATE POLICY update_rows ON lesson_sheet FOR UPDATE USING (
  EXISTS (SELECT FROM app.find_own_lesson(class_id, date, period_index))
    AND date <@ (SELECT app.get_teacher_write_dates())
  OR (SELECT app.has_permission('record_attendance'))
);
GRANT UPDATE (state, submitted_at) ON lesson_sheet TO dawam_runtime;

CALL internal.permit_reads('sheet_entry', $$
  (SELECT app.has_permission('read_sheets'))
  OR EXISTS (SELECT FROM app.find_own_lesson(class_id, date, period_index))
$$);
DO $$
DECLARE
  new_row_condition text := $condition$
    recorded_by = (SELECT app.get_user_id()) AND CASE source
      WHEN 'admin' THEN (SELECT app.has_permission('record_attendance'))
      ELSE EXISTS (SELECT FROM app.find_own_lesson(class_id, date, period_index))
        AND date <@ (SELECT app.get_teacher_write_dates())
    END
  $condition$;
BEGIN
  EXECUTE format(
    'CREATE POLICY insert_rows ON sheet_entry FOR INSERT WITH CHECK (%s)', new_row_condition);
  -- USING ignores source, so that an edit of an admin entry reaches the trigger and is refused.
  EXECUTE format($policy$
    CREATE POLICY update_rows ON sheet_entry FOR UPDATE USING (
      EXISTS (SELECT FROM app.find_own_lesson(class_id, date, period_index))
      OR (SELECT app.has_permission('record_attendance'))
    ) WITH CHECK (%s)
  $policy$, new_row_condition);
END $$;
GRANT INSERT, UPDATE (
  attendance, participation, behaviour, attendance_at, participation_at, behaviour_at,
  source, origin, recorded_by, updated_at
) ON sheet_entry TO dawam_runtime;

-- Triggers -----------------------------------------------------------------------------------

-- Row security is inactive inside SECURITY DEFINER functions, which check the caller themselves.
CREATE FUNCTION internal.protect_admin_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF row_security_active(TG_RELID) AND NOT app.has_permission('record_attendance') THEN
    PERFORM app.raise_error('admin_entry_locked');
  END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER protect_admin_entry BEFORE UPDATE ON sheet_entry
  FOR EACH ROW WHEN (OLD.source = 'admin') EXECUTE FUNCTION internal.protect_admin_entry();

CREATE FUNCTION internal.check_entry_enrolments() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF EXISTS (
    SELECT FROM changed_rows AS entry
    WHERE (
      SELECT class_id FROM enrolment
      WHERE student_id = entry.student_id AND app.includes_date(starts_on, ends_on, entry.date)
    ) IS DISTINCT FROM entry.class_id
  ) THEN
    PERFORM app.raise_error('student_not_enrolled');
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER check_enrolments AFTER INSERT ON sheet_entry REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION internal.check_entry_enrolments();

CREATE FUNCTION internal.recount_sheets() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  changed record;
BEGIN
  FOR changed IN SELECT DISTINCT class_id, date, period_index FROM changed_rows ORDER BY 1, 2, 3
  LOOP
    -- The count runs in a later statement than the lock, so it sees concurrent commits.
    PERFORM FROM lesson_sheet
    WHERE (class_id, date, period_index) = (changed.class_id, changed.date, changed.period_index)
    FOR NO KEY UPDATE;
    UPDATE lesson_sheet SET (present_count, absent_count, late_count, excused_count) = (
      SELECT count(*) FILTER (WHERE attendance = 'present'),
        count(*) FILTER (WHERE attendance = 'absent'),
        count(*) FILTER (WHERE attendance = 'late'),
        count(*) FILTER (WHERE attendance = 'excused')
      FROM sheet_entry
      WHERE (class_id, date, period_index) = (changed.class_id, changed.date, changed.period_index)
    )
    WHERE (class_id, date, period_index) = (changed.class_id, changed.date, changed.period_index);
  END LOOP;
  RETURN NULL;
END $$;
CREATE TRIGGER recount_after_insert AFTER INSERT ON sheet_entry
  REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION internal.recount_sheets();
CREATE TRIGGER recount_after_update AFTER UPDATE ON sheet_entry
  REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION internal.recount_sheets();
CREATE TRIGGER recount_after_delete AFTER DELETE ON sheet_entry
  REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION internal.recount_sheets();

-- Every change of entries updates its sheet's counters, so this one trigger reports them all.
CREATE FUNCTION internal.publish_sheet_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM app.publish('{sheets,timetable}', 'read_sheets', NEW.teacher_ids || ARRAY(
    SELECT cover_teacher_id FROM cover_assignment
    WHERE absent_teacher_id = ANY (NEW.teacher_ids) AND cover_teacher_id IS NOT NULL
      AND (date, period_index) = (NEW.date, NEW.period_index)
  ));
  PERFORM app.publish('{dashboard}', 'read_dashboard', NULL);
  RETURN NULL;
END $$;
CREATE TRIGGER publish_change AFTER UPDATE OF present_count, state ON lesson_sheet
  FOR EACH ROW EXECUTE FUNCTION internal.publish_sheet_change();
