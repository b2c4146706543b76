-- Guardian contacts, student search, late arrivals and excuses.

-- Guardian contacts --------------------------------------------------------------------------

CREATE TABLE guardian_contact (
  student_id uuid PRIMARY KEY,
  school_id uuid NOT NULL,
  phone text NOT NULL CHECK (phone ~ '^\+?[0-9]{7,15}$'),
  full_name text,
  FOREIGN KEY (school_id, student_id) REFERENCES student (school_id, id)
);
CREATE INDEX ON guardian_contact (school_id);
CALL internal.permit_reads('guardian_contact', $$
  (SELECT app.has_permission('manage_student_affairs'))
$$);
CALL internal.permit_writes('guardian_contact', $$
  (SELECT app.has_permission('manage_student_affairs'))
$$);

-- A principal without student_affairs may import phones but not read them, and an upsert under
-- row security needs the read policy.
CREATE FUNCTION app.save_guardian_phones(p_student_ids uuid[], p_phones text[]) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller_school_id uuid := app.get_school_id();
BEGIN
  PERFORM app.require_permission('manage_students');
  INSERT INTO guardian_contact AS contact (student_id, school_id, phone)
  SELECT student.id, student.school_id, item.phone
  FROM unnest(p_student_ids, p_phones) AS item (student_id, phone)
  JOIN student ON student.id = item.student_id AND student.school_id = caller_school_id
  ON CONFLICT (student_id) DO UPDATE SET phone = excluded.phone
  WHERE contact.phone <> excluded.phone;
END $$;

-- Enrolment history --------------------------------------------------------------------------

REVOKE UPDATE ON enrolment FROM dawam_runtime;
GRANT UPDATE (ends_on) ON enrolment TO dawam_runtime;

-- The runtime role may not change which class a student was in before today.
CREATE FUNCTION internal.protect_enrolment_history() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  first_changed_date date := CASE TG_OP
    WHEN 'INSERT' THEN NEW.starts_on
    WHEN 'DELETE' THEN OLD.starts_on
    ELSE least(OLD.ends_on, NEW.ends_on) + 1
  END;
BEGIN
  IF row_security_active(TG_RELID) AND first_changed_date < app.get_today() THEN
    PERFORM app.raise_error('enrolment_in_past');
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;
CREATE TRIGGER protect_history BEFORE INSERT OR UPDATE OR DELETE ON enrolment
  FOR EACH ROW EXECUTE FUNCTION internal.protect_enrolment_history();

-- Names for activity leaders -----------------------------------------------------------------

-- Holders of manage_activities may know every student's name and class, and nothing else.
CREATE FUNCTION app.list_student_names()
RETURNS TABLE (id uuid, full_name text, search_text text, class_id uuid)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller_school_id uuid := app.get_school_id();
  today date := app.get_today();
BEGIN
  IF NOT app.has_permission('read_students') THEN
    PERFORM app.require_permission('manage_activities');
  END IF;
  RETURN QUERY
  SELECT student.id, student.full_name, app.normalize_name(student.full_name), enrolment.class_id
  FROM student JOIN enrolment ON enrolment.student_id = student.id
  WHERE student.school_id = caller_school_id AND app.includes_date(starts_on, ends_on, today);
END $$;

-- Unexcused days -----------------------------------------------------------------------------

CREATE INDEX sheet_entry_student_exceptions ON sheet_entry (student_id, date)
  WHERE attendance <> 'present';

-- The days on which a student was absent from every recorded lesson of their class.
-- The planner inlines it, so a condition on student_id reads only that student's entries.
CREATE FUNCTION app.list_unexcused_days(p_school_id uuid, p_from date, p_to date)
RETURNS TABLE (student_id uuid, date date) LANGUAGE sql STABLE AS $$
  SELECT student_id, date FROM (
    SELECT student_id, class_id, date, array_agg(period_index) AS absent_periods
    FROM sheet_entry
    WHERE school_id = p_school_id AND date BETWEEN p_from AND p_to
      AND attendance <> 'present' AND attendance = 'absent'
    GROUP BY student_id, date, class_id
  ) AS absence
  WHERE absent_periods @> (
    SELECT array_agg(period_index) FROM lesson_sheet AS sheet
    WHERE sheet.class_id = absence.class_id AND sheet.date = absence.date AND is_recorded
  ) AND NOT EXISTS (
    -- A late arrival counts even if the teacher never recorded that lesson.
    SELECT FROM sheet_entry AS entry
    WHERE entry.student_id = absence.student_id AND entry.date = absence.date
      AND attendance <> 'present' AND attendance = 'late'
  )
$$;
