-- The changes after which admin marks are applied to the sheets.

-- After an update, changed_rows holds the old rows: a shortened excuse must release its old dates.
CREATE FUNCTION internal.apply_changed_marks() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM internal.apply_admin_marks((
    changed.school_id, array_agg(changed.student_id), min(changed.starts_on),
    greatest(max(changed.ends_on), max(admin_mark.ends_on)), NULL
  )::internal.mark_scope), app.publish('{attendance,students}', 'read_sheets', NULL)
  FROM changed_rows AS changed LEFT JOIN admin_mark USING (id)
  GROUP BY changed.school_id;
  RETURN NULL;
END $$;

-- Applies the marks that reach today or later. A null p_student_ids is every student.
CREATE FUNCTION internal.apply_current_marks(p_school_id uuid, p_student_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  today date := (SELECT app.get_now() AT TIME ZONE timezone FROM school WHERE id = p_school_id);
BEGIN
  PERFORM internal.apply_admin_marks((
    school_id, array_agg(DISTINCT student_id), greatest(today, min(starts_on)), max(ends_on), NULL
  )::internal.mark_scope)
  FROM admin_mark
  WHERE school_id = p_school_id AND ends_on >= today
    AND (p_student_ids IS NULL OR student_id = ANY (p_student_ids))
  GROUP BY school_id;
END $$;

CREATE FUNCTION internal.follow_enrolment_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM internal.apply_current_marks(school_id, array_agg(student_id))
  FROM changed_rows GROUP BY school_id;
  RETURN NULL;
END $$;

CREATE FUNCTION internal.follow_schedule_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_TABLE_NAME = 'school' THEN
    PERFORM internal.apply_current_marks(NEW.id, NULL);
  ELSE
    PERFORM internal.apply_current_marks(school_id, NULL) FROM changed_rows GROUP BY school_id;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER apply_marks AFTER UPDATE OF weekdays ON school
  FOR EACH ROW EXECUTE FUNCTION internal.follow_schedule_change();

DO $$
DECLARE
  item record;
BEGIN
  FOR item IN SELECT * FROM (
    VALUES ('admin_mark', 'apply_changed_marks'), ('enrolment', 'follow_enrolment_change'),
      ('lesson', 'follow_schedule_change'), ('term', 'follow_schedule_change'),
      ('holiday', 'follow_schedule_change'), ('period', 'follow_schedule_change'),
      ('bell_schedule', 'follow_schedule_change')
  ) AS source (table_name, function_name), (
    VALUES ('insert', 'NEW'), ('update', 'OLD'), ('delete', 'OLD')
  ) AS event (command, transition)
  LOOP
    EXECUTE format(
      'CREATE TRIGGER apply_marks_after_%1$s AFTER %1$s ON %2$I
       REFERENCING %3$s TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION internal.%4$I()',
      item.command, item.table_name, item.transition, item.function_name);
  END LOOP;
END $$;

-- A teacher's absence may reach the server after the excuse that covers it.
CREATE FUNCTION internal.excuse_new_absence() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM internal.apply_admin_marks(
    (school_id, ARRAY[student_id], NEW.date, NEW.date, NEW.period_index)::internal.mark_scope
  )
  FROM admin_mark
  WHERE student_id = NEW.student_id AND NEW.date BETWEEN starts_on AND ends_on
    AND origin = 'excuse';
  RETURN NULL;
END $$;
CREATE TRIGGER excuse_absence AFTER INSERT OR UPDATE ON sheet_entry FOR EACH ROW
  WHEN (NEW.attendance = 'absent' AND NEW.source = 'teacher' AND pg_trigger_depth() = 0)
  EXECUTE FUNCTION internal.excuse_new_absence();
