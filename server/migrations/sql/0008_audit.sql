-- The append-only audit log.
-- Rows come from triggers and SECURITY DEFINER functions only, so no write path can skip them.

CREATE TABLE audit_event (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  school_id uuid NOT NULL REFERENCES school,
  -- Null for the platform operator.
  actor_id uuid,
  action text NOT NULL,
  staff_id uuid,
  student_id uuid,
  details jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT app.get_now(),
  FOREIGN KEY (school_id, actor_id) REFERENCES staff_member (school_id, id),
  FOREIGN KEY (school_id, staff_id) REFERENCES staff_member (school_id, id),
  FOREIGN KEY (school_id, student_id) REFERENCES student (school_id, id)
);
CREATE INDEX ON audit_event (school_id, id);
CALL internal.permit_reads('audit_event', $$(SELECT app.has_permission('read_audit_log'))$$);

-- A correction is a change of attendance by administration, or on a submitted sheet.
CREATE FUNCTION internal.audit_attendance_correction() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO audit_event (school_id, actor_id, action, student_id, details)
  SELECT NEW.school_id, app.get_user_id(), 'attendance_corrected', NEW.student_id,
    jsonb_build_object(
      'date', NEW.date, 'period_index', NEW.period_index,
      'old_value', OLD.attendance, 'new_value', NEW.attendance
    )
  FROM lesson_sheet
  WHERE (class_id, date, period_index) = (NEW.class_id, NEW.date, NEW.period_index)
    AND (state = 'submitted' OR 'admin' IN (OLD.source, NEW.source));
  RETURN NULL;
END $$;
CREATE TRIGGER audit_correction AFTER UPDATE ON sheet_entry
  FOR EACH ROW WHEN (OLD.attendance <> NEW.attendance)
  EXECUTE FUNCTION internal.audit_attendance_correction();
