-- A stored copy of app.list_unexcused_days, which is too slow to run over a year on every request.
-- Saving a sheet only marks it as changed, and the next reader recomputes the changed dates.

CREATE TABLE unexcused_day (
  school_id uuid NOT NULL,
  date date NOT NULL,
  student_id uuid NOT NULL,
  PRIMARY KEY (school_id, date, student_id),
  FOREIGN KEY (school_id, student_id) REFERENCES student (school_id, id)
);
CALL internal.permit_reads('unexcused_day', $$
  (SELECT app.has_permission('manage_student_affairs'))
$$);

CREATE TABLE changed_sheet (
  school_id uuid NOT NULL,
  class_id uuid NOT NULL,
  date date NOT NULL,
  period_index integer NOT NULL,
  PRIMARY KEY (school_id, date, class_id, period_index)
);
ALTER TABLE changed_sheet ENABLE ROW LEVEL SECURITY;

-- The conflict clause locks an existing row without rewriting it. A concurrent refresh, which
-- cannot see this transaction's entries, then leaves the row for the next one.
CREATE FUNCTION internal.mark_sheet_changed() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO changed_sheet (school_id, class_id, date, period_index)
  VALUES (NEW.school_id, NEW.class_id, NEW.date, NEW.period_index)
  ON CONFLICT ON CONSTRAINT changed_sheet_pkey DO UPDATE SET date = excluded.date WHERE false;
  RETURN NULL;
END $$;
-- Every change of entries sets present_count.
CREATE TRIGGER mark_changed AFTER UPDATE OF present_count, is_recorded ON lesson_sheet
  FOR EACH ROW EXECUTE FUNCTION internal.mark_sheet_changed();

CREATE FUNCTION app.refresh_unexcused_days() RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller_school_id uuid := app.get_school_id();
  changed_date date;
BEGIN
  PERFORM app.require_permission('manage_student_affairs');
  PERFORM pg_advisory_xact_lock(hashtextextended('unexcused_day ' || caller_school_id, 0));
  FOR changed_date IN
    WITH consumed AS (
      DELETE FROM changed_sheet WHERE ctid = ANY (ARRAY(
        SELECT ctid FROM changed_sheet WHERE school_id = caller_school_id FOR UPDATE SKIP LOCKED
      ))
      RETURNING date
    )
    SELECT DISTINCT date FROM consumed
  LOOP
    DELETE FROM unexcused_day WHERE school_id = caller_school_id AND date = changed_date;
    INSERT INTO unexcused_day (school_id, date, student_id)
    SELECT DISTINCT caller_school_id, date, student_id
    FROM app.list_unexcused_days(caller_school_id, changed_date, changed_date);
  END LOOP;
END $$;
