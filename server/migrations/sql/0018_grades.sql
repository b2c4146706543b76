-- Assessments and scores.

CREATE TYPE assessment_kind AS ENUM ('quiz', 'exam', 'coursework', 'homework');

CREATE TABLE assessment (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  class_id uuid NOT NULL,
  subject text NOT NULL,
  -- The author. Access follows the teach assignment, so a successor takes over the gradebook.
  teacher_id uuid NOT NULL,
  kind assessment_kind NOT NULL,
  title text NOT NULL,
  -- Homework that is done earns max_score. Without one, it does not count towards the total.
  max_score numeric(6, 2) CHECK (max_score > 0 AND max_score <= 1000),
  -- The day on which it is held or assigned. It decides the term.
  date date NOT NULL,
  due_on date CHECK (due_on >= date),
  created_at timestamptz NOT NULL DEFAULT app.get_now(),
  CHECK (max_score IS NOT NULL OR kind = 'homework'),
  CHECK ((due_on IS NOT NULL) = (kind = 'homework')),
  UNIQUE (school_id, id),
  UNIQUE (school_id, class_id, subject, id),
  FOREIGN KEY (school_id, class_id) REFERENCES school_class (school_id, id),
  FOREIGN KEY (school_id, teacher_id) REFERENCES staff_member (school_id, id)
);

-- A cleared score keeps its row, so that a later entry is audited as a change.
CREATE TABLE score (
  assessment_id uuid NOT NULL,
  student_id uuid NOT NULL,
  school_id uuid NOT NULL,
  -- Copied from the assessment, so that the policies need no join.
  class_id uuid NOT NULL,
  subject text NOT NULL,
  value numeric(6, 2) CONSTRAINT score_not_negative CHECK (value >= 0),
  is_absent boolean NOT NULL DEFAULT false,
  done boolean,
  CHECK (num_nonnulls(value, nullif(is_absent, false), done) <= 1),
  PRIMARY KEY (assessment_id, student_id),
  FOREIGN KEY (school_id, class_id, subject, assessment_id)
    REFERENCES assessment (school_id, class_id, subject, id) ON DELETE CASCADE,
  FOREIGN KEY (school_id, student_id) REFERENCES student (school_id, id)
);

-- A score as the API shows it: a number, "absent", a boolean for homework, or null for blank.
CREATE FUNCTION app.encode_score(p_value numeric, p_is_absent boolean, p_done boolean)
RETURNS jsonb LANGUAGE sql STABLE
RETURN CASE WHEN p_is_absent THEN '"absent"' ELSE coalesce(to_jsonb(p_value), to_jsonb(p_done)) END;

-- Policies -----------------------------------------------------------------------------------

-- A course is one subject in one class. These are the caller's; a cover grants none.
CREATE FUNCTION app.list_taught_courses() RETURNS TABLE (class_id uuid, subject text)
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 10 SET search_path = public, pg_temp AS $$
DECLARE
  today date := app.get_today();
BEGIN
  RETURN QUERY
  SELECT DISTINCT scope_class_id, assignment.subject FROM assignment
  WHERE staff_id = (SELECT id FROM internal.caller) AND kind = 'teach'
    AND (ends_on IS NULL OR ends_on >= today);
END $$;

DO $$
DECLARE
  is_taught text := '(class_id, subject) IN (SELECT * FROM app.list_taught_courses())';
  table_name regclass;
BEGIN
  FOREACH table_name IN ARRAY '{assessment,score}'::regclass[] LOOP
    CALL internal.permit_reads(
      table_name, is_taught || ' OR (SELECT app.has_permission(''read_grades''))');
    CALL internal.permit_writes(table_name, is_taught);
  END LOOP;
END $$;
CREATE POLICY own_author ON assessment AS RESTRICTIVE FOR INSERT
  WITH CHECK (teacher_id = (SELECT app.get_user_id()));
REVOKE UPDATE ON assessment FROM dawam_runtime;
GRANT UPDATE (kind, title, max_score, date, due_on) ON assessment TO dawam_runtime;
REVOKE UPDATE, DELETE ON score FROM dawam_runtime;
GRANT UPDATE (value, is_absent, done) ON score TO dawam_runtime;

-- The class on p_date, and those who left it with a score on one of p_assessment_ids.
-- The student policy hides the second group from the teacher, who still needs their names.
CREATE FUNCTION app.list_course_students(
  p_class_id uuid, p_subject text, p_date date, p_assessment_ids uuid[]
) RETURNS TABLE (id uuid, full_name text, left_on date)
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 40 SET search_path = public, pg_temp AS $$
DECLARE
  caller_school_id uuid := app.get_school_id();
BEGIN
  IF (p_class_id, p_subject) NOT IN (SELECT * FROM app.list_taught_courses()) THEN
    PERFORM app.require_permission('read_grades');
  END IF;
  RETURN QUERY
  SELECT member.student_id,
    (SELECT student.full_name FROM student WHERE student.id = member.student_id),
    CASE WHEN NOT is_enrolled AND last_date < p_date THEN last_date END
  FROM (
    SELECT student_id, bool_or(app.includes_date(starts_on, ends_on, p_date)) AS is_enrolled,
      max(coalesce(ends_on, 'infinity')) AS last_date
    FROM enrolment WHERE school_id = caller_school_id AND class_id = p_class_id
    GROUP BY student_id
  ) AS member
  WHERE is_enrolled OR EXISTS (
    SELECT FROM score
    WHERE assessment_id = ANY (p_assessment_ids) AND student_id = member.student_id
      AND (class_id, subject) = (p_class_id, p_subject)
      AND app.encode_score(value, is_absent, done) IS NOT NULL
    OFFSET 0
  );
END $$;

-- Checks -------------------------------------------------------------------------------------

CREATE FUNCTION internal.check_scores() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  error_code text;
BEGIN
  -- The lock orders this write and a concurrent change of max_score. Each is checked in a later
  -- statement than its lock, so the second sees the first.
  PERFORM FROM assessment WHERE id IN (SELECT assessment_id FROM changed_rows) FOR SHARE;
  SELECT min(CASE
    WHEN value > max_score THEN 'score_above_max'
    WHEN kind = 'homework' AND value IS NOT NULL OR kind <> 'homework' AND done IS NOT NULL
      THEN 'invalid_request'
    WHEN TG_OP = 'INSERT' AND NOT EXISTS (
      SELECT FROM enrolment
      WHERE student_id = changed.student_id AND class_id = changed.class_id
        AND (ends_on IS NULL OR ends_on >= assessment.date)
      OFFSET 0
    ) THEN 'student_not_enrolled'
  END) INTO error_code
  FROM changed_rows AS changed JOIN assessment ON assessment.id = assessment_id;
  IF error_code IS NOT NULL THEN PERFORM app.raise_error(error_code); END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER check_after_insert AFTER INSERT ON score REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION internal.check_scores();
CREATE TRIGGER check_after_update AFTER UPDATE ON score REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION internal.check_scores();

CREATE FUNCTION internal.check_assessment_update() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF (OLD.kind = 'homework') <> (NEW.kind = 'homework') THEN
    PERFORM app.raise_error('invalid_request');
  END IF;
  IF EXISTS (SELECT FROM score WHERE assessment_id = NEW.id AND value > NEW.max_score) THEN
    PERFORM app.raise_error('max_score_below_score');
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER check_update AFTER UPDATE OF kind, max_score ON assessment
  FOR EACH ROW EXECUTE FUNCTION internal.check_assessment_update();

-- Audit --------------------------------------------------------------------------------------

-- A first entry is not a change.
CREATE FUNCTION internal.audit_score_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO audit_event (school_id, actor_id, action, student_id, details)
  SELECT NEW.school_id, app.get_user_id(), 'score_changed', NEW.student_id, jsonb_build_object(
    'assessment_title', title, 'subject', subject,
    'old_value', app.encode_score(OLD.value, OLD.is_absent, OLD.done),
    'new_value', app.encode_score(NEW.value, NEW.is_absent, NEW.done)
  )
  FROM assessment WHERE id = NEW.assessment_id;
  RETURN NULL;
END $$;
CREATE TRIGGER audit_change AFTER UPDATE ON score
  FOR EACH ROW WHEN (OLD.* IS DISTINCT FROM NEW.*) EXECUTE FUNCTION internal.audit_score_change();

-- Clearing the scores before the cascade deletes them puts each in the audit log.
CREATE FUNCTION internal.clear_scores() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE score SET (value, is_absent, done) = (NULL, false, NULL) WHERE assessment_id = OLD.id;
  RETURN OLD;
END $$;
CREATE TRIGGER clear_scores BEFORE DELETE ON assessment
  FOR EACH ROW EXECUTE FUNCTION internal.clear_scores();

-- Live updates -------------------------------------------------------------------------------

-- The caller is left out, so that entering a column does not refetch the gradebook per score.
CREATE FUNCTION app.publish_grades(p_class_ids uuid[], p_subject text) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT app.publish('{grades}', 'read_grades', ARRAY(
    SELECT DISTINCT staff_id FROM assignment
    WHERE school_id = (SELECT app.get_school_id()) AND scope_class_id = ANY (p_class_ids)
      AND subject = p_subject AND staff_id <> app.get_user_id()
  ))
$$;
