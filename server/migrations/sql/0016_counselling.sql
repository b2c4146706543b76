-- Incidents and counselling cases.

-- Incidents ----------------------------------------------------------------------------------

CREATE TABLE incident (
  id uuid PRIMARY KEY,
  school_id uuid NOT NULL,
  student_id uuid NOT NULL,
  recorded_by uuid NOT NULL,
  -- A key of the app's catalogue, or free text.
  category text NOT NULL,
  severity integer NOT NULL CHECK (severity BETWEEN 1 AND 5),
  note text NOT NULL DEFAULT '',
  action_taken text NOT NULL DEFAULT '',
  at timestamptz NOT NULL,
  referred_at timestamptz,
  handled_at timestamptz,
  handled_by uuid,
  -- The handler's reply, which the reporter reads.
  outcome text NOT NULL DEFAULT '',
  UNIQUE (school_id, id),
  FOREIGN KEY (school_id, student_id) REFERENCES student (school_id, id),
  FOREIGN KEY (school_id, recorded_by) REFERENCES staff_member (school_id, id),
  FOREIGN KEY (school_id, handled_by) REFERENCES staff_member (school_id, id),
  CHECK ((handled_at IS NULL) = (handled_by IS NULL)),
  CHECK (outcome = '' OR handled_at IS NOT NULL)
);
CREATE INDEX ON incident (school_id, at);
CREATE INDEX ON incident (student_id, at);
CREATE INDEX ON incident (school_id) WHERE referred_at IS NOT NULL AND handled_at IS NULL;

CALL internal.permit_reads('incident', $$
  (SELECT app.has_permission('manage_student_affairs')) OR recorded_by = (SELECT app.get_user_id())
$$);
CREATE POLICY insert_rows ON incident FOR INSERT WITH CHECK (
  recorded_by = (SELECT app.get_user_id()) AND handled_at IS NULL AND (
    (SELECT app.has_permission('manage_student_affairs'))
    OR student_id IN (SELECT own.student_id FROM app.list_own_enrolments() AS own)
  )
);
-- USING also checks the new row, so a reporter cannot mark their own incident handled.
CREATE POLICY update_rows ON incident FOR UPDATE USING (
  (SELECT app.has_permission('manage_student_affairs'))
  OR recorded_by = (SELECT app.get_user_id()) AND handled_at IS NULL
);
CREATE POLICY delete_rows ON incident FOR DELETE USING (
  (SELECT app.has_permission('manage_student_affairs'))
  OR recorded_by = (SELECT app.get_user_id()) AND handled_at IS NULL
);
GRANT INSERT, DELETE, UPDATE (
  category, severity, note, action_taken, at, referred_at, handled_at, handled_by, outcome
) ON incident TO dawam_runtime;

-- A reporter keeps their report after a cover or assignment ends. They then get the student's
-- name and class on the incident's date, and nothing else.
CREATE FUNCTION app.get_reported_student(p_incident_id uuid) RETURNS json
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT json_build_object(
    'id', student.id, 'full_name', student.full_name, 'photo_key', NULL, 'school_class', (
      SELECT json_build_object('id', class_id, 'grade', grade, 'section', section)
      FROM enrolment JOIN school_class ON school_class.id = class_id
      WHERE enrolment.student_id = student.id
        AND app.includes_date(starts_on, ends_on, (incident.at AT TIME ZONE caller.timezone)::date)
    )
  )
  FROM incident
  JOIN internal.caller ON caller.id = incident.recorded_by
  JOIN student ON student.id = incident.student_id
  WHERE incident.id = p_incident_id
$$;

-- Cases --------------------------------------------------------------------------------------

CREATE TABLE counselling_case (
  id uuid PRIMARY KEY,
  school_id uuid NOT NULL,
  student_id uuid NOT NULL,
  topic text NOT NULL,
  follow_up_on date,
  opened_at timestamptz NOT NULL,
  closed_at timestamptz,
  UNIQUE (school_id, id),
  FOREIGN KEY (school_id, student_id) REFERENCES student (school_id, id),
  CHECK (closed_at IS NULL OR follow_up_on IS NULL)
);
CREATE UNIQUE INDEX counselling_case_one_open ON counselling_case (student_id)
  WHERE closed_at IS NULL;
CREATE INDEX ON counselling_case (student_id);

CALL internal.permit_reads('counselling_case', $$
  (SELECT app.has_permission('manage_student_affairs'))
$$);
CREATE POLICY insert_rows ON counselling_case FOR INSERT
  WITH CHECK ((SELECT app.has_permission('manage_student_affairs')));
CREATE POLICY update_rows ON counselling_case FOR UPDATE
  USING ((SELECT app.has_permission('manage_student_affairs')));
GRANT INSERT, UPDATE (topic, follow_up_on, closed_at) ON counselling_case TO dawam_runtime;

CREATE TYPE case_note_kind AS ENUM ('opening', 'follow_up', 'closing', 'reopening');

-- A case's timeline. The case's own row holds no count or time of notes, which would reveal a
-- confidential one.
CREATE TABLE case_note (
  id uuid PRIMARY KEY,
  school_id uuid NOT NULL,
  case_id uuid NOT NULL,
  author_id uuid NOT NULL,
  kind case_note_kind NOT NULL,
  date date NOT NULL,
  text text NOT NULL,
  is_confidential boolean NOT NULL DEFAULT false,
  photo_key uuid,
  -- The referral or absence alert that the note answers.
  incident_id uuid,
  absence_threshold integer,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (school_id, case_id) REFERENCES counselling_case (school_id, id),
  FOREIGN KEY (school_id, author_id) REFERENCES staff_member (school_id, id),
  FOREIGN KEY (school_id, incident_id) REFERENCES incident (school_id, id)
    ON DELETE SET NULL (incident_id),
  CHECK (
    NOT is_confidential OR kind = 'follow_up' AND incident_id IS NULL AND absence_threshold IS NULL
  )
);
CREATE INDEX ON case_note (case_id);
CREATE INDEX ON case_note (incident_id) WHERE incident_id IS NOT NULL;

CALL internal.permit_reads('case_note', $$
  (SELECT app.has_permission('manage_student_affairs'))
  AND (NOT is_confidential OR author_id = (SELECT app.get_user_id()))
$$);
CALL internal.permit_writes('case_note', $$
  (SELECT app.has_permission('manage_student_affairs')) AND author_id = (SELECT app.get_user_id())
$$);
CREATE POLICY delete_follow_ups_only ON case_note AS RESTRICTIVE FOR DELETE
  USING (kind = 'follow_up');
REVOKE UPDATE ON case_note FROM dawam_runtime;
GRANT UPDATE (date, text, is_confidential, photo_key) ON case_note TO dawam_runtime;
CALL internal.attach_media('case_note', 'photo_key', 'image/%');

-- Absence alerts -----------------------------------------------------------------------------

-- Alerts are computed from the sheets. A row here ends those up to its threshold for that year.
CREATE TABLE absence_follow_up (
  school_id uuid NOT NULL,
  student_id uuid NOT NULL,
  date date NOT NULL,
  threshold integer NOT NULL,
  recorded_by uuid NOT NULL,
  PRIMARY KEY (student_id, date, threshold),
  FOREIGN KEY (school_id, student_id) REFERENCES student (school_id, id),
  FOREIGN KEY (school_id, recorded_by) REFERENCES staff_member (school_id, id)
);
CALL internal.permit_reads('absence_follow_up', $$
  (SELECT app.has_permission('manage_student_affairs'))
$$);
CREATE POLICY insert_rows ON absence_follow_up FOR INSERT WITH CHECK (
  (SELECT app.has_permission('manage_student_affairs')) AND recorded_by = (SELECT app.get_user_id())
);
GRANT INSERT ON absence_follow_up TO dawam_runtime;
