-- Classes, students and dated enrolments.

CREATE TABLE school_class (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL REFERENCES school,
  grade integer NOT NULL CHECK (grade BETWEEN 1 AND 12),
  section text COLLATE "ar-x-icu" NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  UNIQUE (school_id, id)
);
CREATE UNIQUE INDEX school_class_unique_name ON school_class (school_id, grade, section)
  WHERE NOT archived;

ALTER TABLE assignment
  ADD FOREIGN KEY (school_id, scope_class_id) REFERENCES school_class (school_id, id);

-- The form in which names are searched. It equals normalize_name in core/names.py.
CREATE FUNCTION app.normalize_name(p_name text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN replace(btrim(regexp_replace(
  translate(
    regexp_replace(
      lower(normalize(p_name, NFKC) COLLATE "und-x-icu"),
      '[\u064b-\u065f\u0670\u0640\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]', '', 'g'
    ),
    'أإآٱؤئىیةک٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹', 'ااااويييهك01234567890123456789'
  ), '\s+', ' ', 'g'
)), 'عبد ', 'عبد');

CREATE TABLE student (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL REFERENCES school,
  full_name text COLLATE "ar-x-icu" NOT NULL,
  student_no text NOT NULL,
  search_text text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (app.normalize_name(full_name || ' ' || student_no)) STORED,
  photo_key uuid,
  UNIQUE (school_id, id),
  CONSTRAINT student_unique_number UNIQUE (school_id, student_no)
);

-- A student's class on a date. A null ends_on is open-ended.
CREATE TABLE enrolment (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  student_id uuid NOT NULL,
  class_id uuid NOT NULL,
  starts_on date NOT NULL,
  ends_on date CHECK (ends_on >= starts_on),
  FOREIGN KEY (school_id, student_id) REFERENCES student (school_id, id),
  FOREIGN KEY (school_id, class_id) REFERENCES school_class (school_id, id),
  CONSTRAINT enrolment_no_overlap
    EXCLUDE USING gist (student_id WITH =, daterange(starts_on, ends_on, '[]') WITH &&)
);
CREATE INDEX ON enrolment (class_id);
CREATE INDEX ON enrolment (student_id);
CREATE INDEX ON enrolment (school_id);

CREATE FUNCTION app.includes_date(p_starts_on date, p_ends_on date, p_date date) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN p_starts_on <= p_date AND (p_ends_on IS NULL OR p_ends_on >= p_date);

-- The classes of the caller's current teach assignments.
CREATE FUNCTION app.list_taught_class_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  today date := app.get_today();
BEGIN
  RETURN ARRAY(
    SELECT scope_class_id FROM assignment
    WHERE staff_id = (SELECT id FROM internal.caller) AND kind = 'teach'
      AND (ends_on IS NULL OR ends_on >= today)
  );
END $$;

-- The read policies of these tables depend on covers and follow in the timetable migration.
CALL internal.permit_writes('school_class', $$(SELECT app.has_permission('manage_classes'))$$);
CALL internal.permit_writes('student', $$(SELECT app.has_permission('manage_students'))$$);
CALL internal.permit_writes('enrolment', $$(SELECT app.has_permission('manage_students'))$$);
