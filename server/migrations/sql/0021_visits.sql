-- Classroom visits and their rubric.

-- A school without a row uses the default rubric.
CREATE TABLE visit_rubric (
  school_id uuid PRIMARY KEY REFERENCES school,
  sections jsonb NOT NULL
);
CALL internal.permit_reads('visit_rubric', $$(SELECT app.has_permission('manage_visits'))$$);
CALL internal.permit_writes('visit_rubric', $$(SELECT app.has_permission('manage_visits'))$$);

CREATE TYPE visit_state AS ENUM ('scheduled', 'done');

-- A visit copies its lesson and rubric, so later edits of either leave its report unchanged.
CREATE TABLE visit (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  visitor_id uuid NOT NULL,
  teacher_id uuid NOT NULL CHECK (teacher_id <> visitor_id),
  date date NOT NULL,
  period_index integer NOT NULL CHECK (period_index BETWEEN 1 AND 12),
  school_class jsonb NOT NULL,
  subject text NOT NULL,
  state visit_state NOT NULL DEFAULT 'scheduled',
  rubric jsonb NOT NULL,
  -- By rubric item id: 1 to 4, or "not_observed".
  ratings jsonb NOT NULL DEFAULT '{}',
  strengths text NOT NULL DEFAULT '',
  recommendations text NOT NULL DEFAULT '',
  CONSTRAINT visit_unique_lesson UNIQUE (teacher_id, date, period_index),
  CONSTRAINT visit_unique_visitor_period UNIQUE (visitor_id, date, period_index),
  FOREIGN KEY (school_id, visitor_id) REFERENCES staff_member (school_id, id),
  FOREIGN KEY (school_id, teacher_id) REFERENCES staff_member (school_id, id)
);
CREATE INDEX ON visit (school_id, date);

-- A leader who teaches has only a teacher's rights over a visit to their own lesson.
CALL internal.permit_reads('visit', $$
  CASE WHEN teacher_id = (SELECT app.get_user_id()) THEN state = 'done'
  ELSE (SELECT app.has_permission('manage_visits')) END
$$);
CALL internal.permit_writes('visit', $$
  teacher_id <> (SELECT app.get_user_id()) AND (SELECT app.has_permission('manage_visits'))
$$);

CREATE FUNCTION internal.refuse_completed_visit_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM app.raise_error('visit_already_completed');
  RETURN NULL;
END $$;
CREATE TRIGGER refuse_update BEFORE UPDATE ON visit FOR EACH ROW WHEN (OLD.state = 'done')
  EXECUTE FUNCTION internal.refuse_completed_visit_update();
