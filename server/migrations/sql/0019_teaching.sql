-- Strategy logs and gifted nominations.

-- Strategy logs ------------------------------------------------------------------------------

CREATE TABLE strategy_log (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  teacher_id uuid NOT NULL,
  -- Null once the lesson is deleted, which a timetable edit can do before it has started.
  lesson_id uuid,
  date date NOT NULL,
  -- Copied from the lesson.
  class_id uuid NOT NULL,
  subject text NOT NULL,
  period_index integer NOT NULL,
  strategy text NOT NULL,
  notes text NOT NULL DEFAULT '',
  FOREIGN KEY (school_id, teacher_id) REFERENCES staff_member (school_id, id),
  FOREIGN KEY (school_id, lesson_id) REFERENCES lesson (school_id, id)
    ON DELETE SET NULL (lesson_id),
  FOREIGN KEY (school_id, class_id) REFERENCES school_class (school_id, id)
);
CREATE INDEX ON strategy_log (school_id, date, period_index);
CREATE INDEX ON strategy_log (teacher_id, date);
CREATE INDEX ON strategy_log (lesson_id);

CALL internal.permit_reads('strategy_log', $$
  teacher_id = (SELECT app.get_user_id()) OR (SELECT app.has_permission('read_strategy_logs'))
$$);
CALL internal.permit_writes('strategy_log', 'teacher_id = (SELECT app.get_user_id())');
REVOKE UPDATE ON strategy_log FROM dawam_runtime;
GRANT UPDATE (strategy, notes) ON strategy_log TO dawam_runtime;

CREATE FUNCTION internal.copy_logged_lesson() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT class_id, subject, period_index INTO NEW.class_id, NEW.subject, NEW.period_index
  FROM app.resolve_lessons(NEW.school_id, NEW.date, NEW.date)
  WHERE lesson_id = NEW.lesson_id AND teacher_id = NEW.teacher_id;
  IF NOT FOUND THEN PERFORM app.raise_error('no_lesson'); END IF;
  IF NEW.date > app.get_today() THEN PERFORM app.raise_error('lesson_not_started'); END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER copy_lesson BEFORE INSERT ON strategy_log
  FOR EACH ROW EXECUTE FUNCTION internal.copy_logged_lesson();

-- Gifted nominations -------------------------------------------------------------------------

CREATE TYPE nomination_state AS ENUM ('submitted', 'accepted', 'declined');

CREATE TABLE gifted_nomination (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  student_id uuid NOT NULL,
  teacher_id uuid NOT NULL,
  reason text NOT NULL,
  evidence text NOT NULL,
  state nomination_state NOT NULL DEFAULT 'submitted',
  created_at timestamptz NOT NULL DEFAULT app.get_now(),
  reviewed_by uuid,
  reviewed_at timestamptz,
  review_note text NOT NULL DEFAULT '',
  CHECK (num_nulls(reviewed_by, reviewed_at) = CASE state WHEN 'submitted' THEN 2 ELSE 0 END),
  FOREIGN KEY (school_id, student_id) REFERENCES student (school_id, id),
  FOREIGN KEY (school_id, teacher_id) REFERENCES staff_member (school_id, id),
  FOREIGN KEY (school_id, reviewed_by) REFERENCES staff_member (school_id, id)
);
CREATE INDEX ON gifted_nomination (school_id, state);
CREATE UNIQUE INDEX gifted_nomination_one_pending ON gifted_nomination (teacher_id, student_id)
  WHERE state = 'submitted';

CALL internal.permit_reads('gifted_nomination', $$
  teacher_id = (SELECT app.get_user_id()) OR (SELECT app.has_permission('review_nominations'))
$$);
CALL internal.permit_writes('gifted_nomination', $$
  teacher_id = (SELECT app.get_user_id()) AND state = 'submitted'
$$);
CREATE POLICY taught_student ON gifted_nomination AS RESTRICTIVE FOR INSERT WITH CHECK (EXISTS (
  SELECT FROM enrolment
  WHERE enrolment.student_id = gifted_nomination.student_id
    AND class_id = ANY ((SELECT app.list_taught_class_ids())::uuid[])
    AND (ends_on IS NULL OR ends_on >= (SELECT app.get_today()))
));
REVOKE UPDATE ON gifted_nomination FROM dawam_runtime;
GRANT UPDATE (reason, evidence) ON gifted_nomination TO dawam_runtime;

-- The student policy hides a nominee from their teacher once they are in another class.
CREATE FUNCTION app.list_own_nominees() RETURNS TABLE (id uuid, full_name text)
LANGUAGE sql STABLE SECURITY DEFINER ROWS 10 SET search_path = public, pg_temp AS $$
  SELECT id, full_name FROM student WHERE id IN (
    SELECT student_id FROM gifted_nomination
    WHERE (school_id, teacher_id) = (SELECT school_id, id FROM internal.caller)
  )
$$;

-- A decision is final. Returns false, and changes nothing, if the nomination has one.
CREATE FUNCTION app.review_nomination(p_id uuid, p_state nomination_state, p_note text)
RETURNS boolean LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM app.require_permission('review_nominations');
  UPDATE gifted_nomination
  SET (state, review_note, reviewed_by, reviewed_at) =
    (p_state, p_note, app.get_user_id(), app.get_now())
  WHERE id = p_id AND school_id = app.get_school_id() AND state = 'submitted';
  RETURN FOUND;
END $$;
