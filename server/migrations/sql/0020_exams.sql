-- Exams and graded answer sheets.

-- A sheet's printed code has 24 bits for the exam.
CREATE SEQUENCE exam_number_sequence MAXVALUE 16777215 CYCLE;
GRANT USAGE ON SEQUENCE exam_number_sequence TO dawam_runtime;

CREATE TABLE exam (
  id uuid PRIMARY KEY,
  school_id uuid NOT NULL,
  assessment_id uuid NOT NULL CONSTRAINT exam_unique_assessment UNIQUE,
  -- Copied from the assessment, so that the policies need no join.
  class_id uuid NOT NULL,
  subject text NOT NULL,
  -- [{id, text, options, correct}]
  questions jsonb NOT NULL CHECK (jsonb_array_length(questions) BETWEEN 1 AND 100),
  is_key_only boolean NOT NULL,
  -- Replaced when questions are added, removed or moved, which invalidates the printed sheets.
  exam_number integer NOT NULL DEFAULT nextval('exam_number_sequence'),
  is_printed boolean NOT NULL DEFAULT false,
  -- Counts the changes of printed content, so that a late upload cannot attach an outdated PDF.
  revision integer NOT NULL DEFAULT 1,
  pdf_key uuid,
  UNIQUE (school_id, exam_number),
  UNIQUE (school_id, class_id, subject, id),
  FOREIGN KEY (school_id, class_id, subject, assessment_id)
    REFERENCES assessment (school_id, class_id, subject, id) ON DELETE CASCADE
);

-- Rows are only ever added, so a roster change never gives a printed sheet to another student.
CREATE TABLE exam_seat (
  exam_id uuid NOT NULL,
  student_id uuid NOT NULL,
  school_id uuid NOT NULL,
  class_id uuid NOT NULL,
  subject text NOT NULL,
  seat_number integer NOT NULL CHECK (seat_number BETWEEN 1 AND 255),
  PRIMARY KEY (exam_id, student_id),
  UNIQUE (exam_id, seat_number),
  FOREIGN KEY (school_id, class_id, subject, exam_id)
    REFERENCES exam (school_id, class_id, subject, id) ON DELETE CASCADE,
  FOREIGN KEY (school_id, student_id) REFERENCES student (school_id, id)
);

CREATE TABLE omr_result (
  exam_id uuid NOT NULL,
  student_id uuid NOT NULL,
  school_id uuid NOT NULL,
  class_id uuid NOT NULL,
  subject text NOT NULL,
  -- Identifies the photo that was read. A correction of its answers keeps it.
  scan_id uuid NOT NULL,
  -- An option index per question; null is unanswered.
  answers integer[] NOT NULL CHECK (array_remove(answers, NULL) <@ '{0,1,2,3}'),
  -- A gradebook score that differs from this one was edited manually.
  score numeric(6, 2) NOT NULL CHECK (score >= 0),
  image_key uuid,
  -- An unconfirmed reading stays on the phone.
  confirmed boolean NOT NULL DEFAULT true CHECK (confirmed),
  PRIMARY KEY (exam_id, student_id),
  FOREIGN KEY (school_id, class_id, subject, exam_id)
    REFERENCES exam (school_id, class_id, subject, id) ON DELETE CASCADE,
  FOREIGN KEY (school_id, student_id) REFERENCES student (school_id, id)
);

DO $$
DECLARE
  is_teacher text := '(class_id, subject) IN (SELECT * FROM app.list_taught_courses())';
  is_reader text := is_teacher || ' OR (SELECT app.has_permission(''read_grades''))';
  exam_table regclass;
BEGIN
  FOREACH exam_table IN ARRAY '{exam,exam_seat,omr_result}'::regclass[] LOOP
    CALL internal.permit_reads(exam_table, is_reader);
    CALL internal.permit_writes(exam_table, is_teacher);
  END LOOP;
END $$;
REVOKE UPDATE ON exam FROM dawam_runtime;
GRANT UPDATE (questions, is_key_only, exam_number, is_printed, revision, pdf_key)
  ON exam TO dawam_runtime;
REVOKE UPDATE, DELETE ON exam_seat FROM dawam_runtime;

CALL internal.attach_media('exam', 'pdf_key', 'application/pdf');
CALL internal.attach_media('omr_result', 'image_key', 'image/%');

-- Every question has the same weight.
CREATE FUNCTION app.calculate_exam_score(p_questions jsonb, p_answers integer[], p_max_score numeric)
RETURNS numeric LANGUAGE sql IMMUTABLE
RETURN (
  SELECT round(p_max_score * count(*) / jsonb_array_length(p_questions), 2)
  FROM jsonb_array_elements(p_questions) WITH ORDINALITY AS question (value, number)
  WHERE (value ->> 'correct')::integer = p_answers[number]
);

-- Recomputes the results, and their gradebook scores unless those were edited manually.
CREATE FUNCTION app.regrade_exam(p_assessment_id uuid)
RETURNS TABLE (changed_count bigint, edited_count bigint) LANGUAGE sql AS $$
  WITH change AS (
    SELECT exam_id, student_id, omr_result.score AS old_score, new_score
    FROM assessment JOIN exam ON assessment_id = assessment.id
      JOIN omr_result ON exam_id = exam.id,
      app.calculate_exam_score(questions, answers, max_score) AS new_score
    WHERE assessment.id = p_assessment_id AND new_score <> omr_result.score
  ), updated_result AS (
    UPDATE omr_result SET score = new_score FROM change
    WHERE (omr_result.exam_id, omr_result.student_id) = (change.exam_id, change.student_id)
    RETURNING 1
  ), updated_score AS (
    UPDATE score SET value = new_score FROM change
    WHERE assessment_id = p_assessment_id AND score.student_id = change.student_id
      AND value = old_score
    RETURNING 1
  )
  SELECT count(*), count(*) - (SELECT count(*) FROM updated_score) FROM updated_result
$$;

-- Without it, sheets graded before and after a change of max_score would be on different scales.
CREATE FUNCTION internal.rescale_exam() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM app.regrade_exam(NEW.id);
  RETURN NULL;
END $$;
CREATE TRIGGER rescale_exam AFTER UPDATE ON assessment
  FOR EACH ROW WHEN (OLD.max_score <> NEW.max_score) EXECUTE FUNCTION internal.rescale_exam();
