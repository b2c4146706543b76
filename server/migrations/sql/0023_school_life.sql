-- Activities, calendar events and recognition.

CREATE TYPE activity_kind AS ENUM (
  'cultural', 'sports', 'scientific', 'arts', 'trip', 'community'
);

CREATE TABLE activity (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL REFERENCES school,
  kind activity_kind NOT NULL,
  title text NOT NULL,
  date date NOT NULL,
  start_time time,
  location text NOT NULL DEFAULT '',
  supervisor_id uuid,
  details text NOT NULL DEFAULT '',
  FOREIGN KEY (school_id, supervisor_id) REFERENCES staff_member (school_id, id)
);
CREATE INDEX ON activity (school_id, date);

CREATE TYPE calendar_event_kind AS ENUM ('meeting', 'exam', 'occasion', 'deadline');

CREATE TABLE calendar_event (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL REFERENCES school,
  kind calendar_event_kind NOT NULL,
  title text NOT NULL,
  starts_on date NOT NULL,
  ends_on date NOT NULL CHECK (ends_on >= starts_on),
  start_time time,
  details text NOT NULL DEFAULT ''
);
CREATE INDEX ON calendar_event (school_id, ends_on);

CREATE TYPE recognition_audience AS ENUM ('students', 'staff');

CREATE TABLE recognition (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL REFERENCES school,
  audience recognition_audience NOT NULL,
  title text NOT NULL,
  date date NOT NULL,
  details text NOT NULL DEFAULT '',
  UNIQUE (school_id, id)
);
CREATE INDEX ON recognition (school_id, date);

CREATE TABLE recognition_recipient (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  recognition_id uuid NOT NULL,
  student_id uuid,
  staff_id uuid,
  CHECK (num_nonnulls(student_id, staff_id) = 1),
  UNIQUE NULLS NOT DISTINCT (recognition_id, student_id, staff_id),
  FOREIGN KEY (school_id, recognition_id) REFERENCES recognition (school_id, id) ON DELETE CASCADE,
  FOREIGN KEY (school_id, student_id) REFERENCES student (school_id, id),
  FOREIGN KEY (school_id, staff_id) REFERENCES staff_member (school_id, id)
);
CREATE INDEX ON recognition_recipient (student_id);

CALL internal.permit_reads('activity', 'true');
CALL internal.permit_reads('calendar_event', 'true');
CALL internal.permit_reads('recognition_recipient', $$
  student_id IS NULL OR (SELECT app.list_permissions() && '{read_students,manage_activities}')
  OR student_id IN (SELECT own.student_id FROM app.list_own_enrolments() AS own)
$$);
CALL internal.permit_reads('recognition', $$
  (SELECT app.has_permission('manage_activities'))
  OR EXISTS (SELECT FROM recognition_recipient WHERE recognition_id = recognition.id)
$$);

DO $$
DECLARE
  table_name regclass;
BEGIN
  FOREACH table_name IN ARRAY
    '{activity,calendar_event,recognition,recognition_recipient}'::regclass[]
  LOOP
    CALL internal.permit_writes(table_name, '(SELECT app.has_permission(''manage_activities''))');
  END LOOP;
END $$;

-- Each readable recipient's name, and their class on the recognition's date or else the nearest.
-- Holders of manage_activities cannot read the student table, and app.list_student_names omits
-- withdrawn students. The condition repeats the read policy of recognition_recipient.
CREATE FUNCTION app.list_recognised_students(p_recognition_ids uuid[])
RETURNS TABLE (recognition_id uuid, id uuid, full_name text, school_class json)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT recognition.id, student.id, student.full_name, (
    SELECT json_build_object('id', class_id, 'grade', grade, 'section', section)
    FROM enrolment JOIN school_class ON school_class.id = class_id
    WHERE student_id = student.id
    ORDER BY greatest(starts_on - recognition.date, recognition.date - ends_on, 0) LIMIT 1
  )
  FROM recognition
  JOIN recognition_recipient AS recipient ON recipient.recognition_id = recognition.id
  JOIN student ON student.id = recipient.student_id
  WHERE recognition.id = ANY (p_recognition_ids)
    AND recognition.school_id = (SELECT app.get_school_id())
    AND (
      (SELECT app.list_permissions() && '{read_students,manage_activities}')
      OR student.id IN (SELECT own.student_id FROM app.list_own_enrolments() AS own)
    )
$$;
