-- Dated lessons and the covers that stand in for their teachers.

-- One row per class and teacher. Co-teachers are rows that share a class and a slot;
-- a joint lesson is rows that share a teacher and a slot.
CREATE TABLE lesson (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  class_id uuid NOT NULL,
  teacher_id uuid NOT NULL,
  weekday integer NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  period_index integer NOT NULL CHECK (period_index BETWEEN 1 AND 12),
  subject text NOT NULL,
  room text,
  starts_on date NOT NULL,
  ends_on date CHECK (ends_on >= starts_on),
  created_at timestamptz DEFAULT app.get_now(),
  UNIQUE (school_id, id),
  FOREIGN KEY (school_id, class_id) REFERENCES school_class (school_id, id),
  FOREIGN KEY (school_id, teacher_id) REFERENCES staff_member (school_id, id),
  -- Deferrable, so that one statement can end a lesson and insert its successor.
  CONSTRAINT lesson_no_duplicate EXCLUDE USING gist (
    class_id WITH =, teacher_id WITH =, weekday WITH =, period_index WITH =,
    daterange(starts_on, ends_on, '[]') WITH &&
  ) DEFERRABLE
);
CREATE INDEX ON lesson (class_id, period_index, weekday);
CREATE INDEX ON lesson (teacher_id, period_index, weekday);

CREATE TYPE cover_state AS ENUM ('open', 'assigned', 'acknowledged', 'not_needed');

-- A cover replaces a teacher for one period, so a joint lesson has one cover.
CREATE TABLE cover_assignment (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  date date NOT NULL,
  period_index integer NOT NULL,
  absent_teacher_id uuid NOT NULL,
  cover_teacher_id uuid,
  state cover_state NOT NULL DEFAULT 'open',
  -- True while a co-teacher, or that co-teacher's cover, takes every class of the lesson.
  is_co_taught boolean NOT NULL DEFAULT false,
  CHECK ((cover_teacher_id IS NOT NULL) = (state IN ('assigned', 'acknowledged'))),
  UNIQUE (absent_teacher_id, date, period_index),
  -- Checked at the end of each statement, so that one statement can swap two teachers.
  UNIQUE (cover_teacher_id, date, period_index) DEFERRABLE,
  FOREIGN KEY (school_id, absent_teacher_id) REFERENCES staff_member (school_id, id),
  FOREIGN KEY (school_id, cover_teacher_id) REFERENCES staff_member (school_id, id)
);
CREATE INDEX ON cover_assignment (school_id, date);

-- The lessons of each school day in a range, with that day's bell times.
CREATE FUNCTION app.resolve_lessons(p_school_id uuid, p_from date, p_to date)
RETURNS TABLE (
  lesson_id uuid, class_id uuid, teacher_id uuid, subject text, room text,
  date date, period_index integer, starts_at timestamptz, ends_at timestamptz
) LANGUAGE sql STABLE AS $$
  SELECT lesson.id, lesson.class_id, lesson.teacher_id, lesson.subject, lesson.room,
    period.date, period.period_index, period.starts_at, period.ends_at
  FROM app.resolve_periods(p_school_id, p_from, p_to) AS period
  JOIN lesson USING (weekday, period_index)
  WHERE lesson.school_id = p_school_id
    AND app.includes_date(lesson.starts_on, lesson.ends_on, period.date)
$$;

-- The caller's lessons on their effective dates, and each covered lesson on its one date,
-- from confirmation until 7 days after it.
CREATE FUNCTION app.list_own_lessons()
RETURNS TABLE (
  lesson_id uuid, class_id uuid, weekday integer, period_index integer,
  starts_on date, ends_on date, is_cover boolean
) LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 30 SET search_path = public, pg_temp AS $$
DECLARE
  caller_id uuid := (SELECT id FROM internal.caller);
  today date := app.get_today();
BEGIN
  RETURN QUERY
  SELECT lesson.id, lesson.class_id, lesson.weekday, lesson.period_index,
    lesson.starts_on, lesson.ends_on, false
  FROM lesson WHERE teacher_id = caller_id
  UNION ALL
  SELECT lesson.id, lesson.class_id, lesson.weekday, lesson.period_index,
    cover.date, cover.date, true
  FROM cover_assignment AS cover
  JOIN lesson ON lesson.teacher_id = cover.absent_teacher_id
    AND lesson.period_index = cover.period_index
    AND lesson.weekday = app.get_weekday(cover.date)
    AND app.includes_date(lesson.starts_on, lesson.ends_on, cover.date)
  WHERE cover.cover_teacher_id = caller_id AND cover.date >= today - 7;
END $$;

-- A row if the caller teaches or covers that class in that period. Policies wrap it in EXISTS:
-- the planner inlines it, so list_own_lessons runs once per statement and not once per row.
CREATE FUNCTION app.find_own_lesson(p_class_id uuid, p_date date, p_period_index integer)
RETURNS SETOF uuid LANGUAGE sql STABLE AS $$
  SELECT lesson_id FROM app.list_own_lessons()
  WHERE class_id = p_class_id AND period_index = p_period_index
    AND weekday = app.get_weekday(p_date) AND app.includes_date(starts_on, ends_on, p_date)
$$;

-- The enrolments of the caller's taught classes, and of covered classes on the cover's date.
CREATE FUNCTION app.list_own_enrolments() RETURNS TABLE (id uuid, student_id uuid)
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 200 SET search_path = public, pg_temp AS $$
DECLARE
  class_ids uuid[] := app.list_taught_class_ids();
  today date := app.get_today();
BEGIN
  RETURN QUERY
  SELECT enrolment.id, enrolment.student_id FROM enrolment
  WHERE class_id = ANY (class_ids) AND (ends_on IS NULL OR ends_on >= today)
  UNION
  SELECT enrolment.id, enrolment.student_id
  FROM app.list_own_lessons() AS own JOIN enrolment USING (class_id)
  WHERE own.is_cover AND app.includes_date(enrolment.starts_on, enrolment.ends_on, own.starts_on);
END $$;

CALL internal.permit_reads('school_class', $$
  (SELECT app.list_permissions() && '{read_students,manage_activities}')
  OR id = ANY ((SELECT app.list_taught_class_ids())::uuid[])
  OR id IN (SELECT class_id FROM app.list_own_lessons())
$$);
CALL internal.permit_reads('student', $$
  (SELECT app.has_permission('read_students'))
  OR id IN (SELECT own.student_id FROM app.list_own_enrolments() AS own)
$$);
CALL internal.permit_reads('enrolment', $$
  (SELECT app.has_permission('read_students'))
  OR id IN (SELECT own.id FROM app.list_own_enrolments() AS own)
$$);
CALL internal.permit_reads('lesson', $$
  (SELECT app.has_permission('read_timetable'))
  OR id IN (SELECT lesson_id FROM app.list_own_lessons())
$$);
CALL internal.permit_writes('lesson', $$(SELECT app.has_permission('manage_school'))$$);
CALL internal.permit_reads('cover_assignment', $$
  (SELECT app.get_user_id()) IN (absent_teacher_id, cover_teacher_id)
  OR (SELECT app.has_permission('read_covers'))
$$);

-- Timetabling a teacher for a class grants the teach assignment until their last lesson there.
CREATE FUNCTION internal.sync_teach_assignments() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  teacher_ids uuid[] := ARRAY(SELECT DISTINCT teacher_id FROM changed_rows);
BEGIN
  DELETE FROM assignment
  WHERE staff_id = ANY (teacher_ids) AND is_timetabled AND NOT EXISTS (
    SELECT FROM lesson
    WHERE teacher_id = staff_id AND class_id = scope_class_id
      AND lesson.subject = assignment.subject
  );
  INSERT INTO assignment (
    school_id, staff_id, kind, scope_class_id, subject, ends_on, is_timetabled
  )
  SELECT school_id, teacher_id, 'teach', class_id, subject,
    nullif(max(coalesce(ends_on, 'infinity')), 'infinity'), true
  FROM lesson WHERE teacher_id = ANY (teacher_ids)
  GROUP BY school_id, teacher_id, class_id, subject
  ON CONFLICT ON CONSTRAINT assignment_unique DO UPDATE SET ends_on = excluded.ends_on
  WHERE assignment.ends_on IS DISTINCT FROM excluded.ends_on;
  RETURN NULL;
END $$;

CREATE TRIGGER sync_after_insert AFTER INSERT ON lesson REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION internal.sync_teach_assignments();
CREATE TRIGGER sync_after_update AFTER UPDATE ON lesson REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION internal.sync_teach_assignments();
CREATE TRIGGER sync_previous_teachers AFTER UPDATE ON lesson REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION internal.sync_teach_assignments();
CREATE TRIGGER sync_after_delete AFTER DELETE ON lesson REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION internal.sync_teach_assignments();
