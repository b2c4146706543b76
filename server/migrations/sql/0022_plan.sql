-- The operational plan and the self-evaluation.

CREATE TYPE indicator_direction AS ENUM ('higher', 'lower');
CREATE TYPE indicator_source AS ENUM (
  'manual', 'attendance_rate', 'sheets_submitted', 'covers_filled', 'visits_done'
);

CREATE TABLE plan_goal (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  academic_year_id uuid NOT NULL,
  title text NOT NULL,
  copied_from_id uuid,
  created_at timestamptz NOT NULL DEFAULT app.get_now(),
  UNIQUE (school_id, id),
  UNIQUE (academic_year_id, copied_from_id),
  FOREIGN KEY (school_id, academic_year_id) REFERENCES academic_year (school_id, id),
  FOREIGN KEY (school_id, copied_from_id) REFERENCES plan_goal (school_id, id)
    ON DELETE SET NULL (copied_from_id)
);

CREATE TABLE indicator (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  goal_id uuid NOT NULL,
  name text NOT NULL,
  source indicator_source NOT NULL,
  direction indicator_direction NOT NULL,
  target numeric NOT NULL CHECK (target >= 0),
  unit text NOT NULL,
  owner_id uuid,
  created_at timestamptz NOT NULL DEFAULT app.get_now(),
  UNIQUE (school_id, id),
  FOREIGN KEY (school_id, goal_id) REFERENCES plan_goal (school_id, id) ON DELETE CASCADE,
  FOREIGN KEY (school_id, owner_id) REFERENCES staff_member (school_id, id)
);
CREATE INDEX ON indicator (goal_id);

CREATE TABLE indicator_value (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  indicator_id uuid NOT NULL,
  measured_on date NOT NULL,
  -- The user's name for the period that ends on measured_on. It may be empty.
  period text NOT NULL,
  value numeric NOT NULL CHECK (value >= 0),
  CONSTRAINT indicator_value_one_per_date UNIQUE (indicator_id, measured_on),
  FOREIGN KEY (school_id, indicator_id) REFERENCES indicator (school_id, id) ON DELETE CASCADE
);

-- A tree of domains, standards and criteria. An item applies from its added year until the year
-- before its removed year, and is never deleted, so earlier years keep their ratings.
CREATE TYPE framework_level AS ENUM ('domain', 'standard', 'criterion');
CREATE TABLE framework_item (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL REFERENCES school,
  parent_id uuid,
  level framework_level NOT NULL CHECK ((level = 'domain') = (parent_id IS NULL)),
  position integer NOT NULL,
  title text NOT NULL,
  english_title text NOT NULL,
  added_year_id uuid,
  removed_year_id uuid,
  UNIQUE (school_id, id),
  FOREIGN KEY (school_id, parent_id) REFERENCES framework_item (school_id, id),
  FOREIGN KEY (school_id, added_year_id) REFERENCES academic_year (school_id, id),
  FOREIGN KEY (school_id, removed_year_id) REFERENCES academic_year (school_id, id)
);

CREATE TABLE criterion_rating (
  school_id uuid NOT NULL,
  academic_year_id uuid NOT NULL,
  criterion_id uuid NOT NULL,
  rating integer CHECK (rating BETWEEN 1 AND 4),
  evidence text NOT NULL DEFAULT '',
  PRIMARY KEY (academic_year_id, criterion_id),
  FOREIGN KEY (school_id, academic_year_id) REFERENCES academic_year (school_id, id),
  FOREIGN KEY (school_id, criterion_id) REFERENCES framework_item (school_id, id)
);

CREATE TABLE evidence_photo (
  media_key uuid PRIMARY KEY,
  school_id uuid NOT NULL,
  academic_year_id uuid NOT NULL,
  criterion_id uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT app.get_now(),
  FOREIGN KEY (school_id, academic_year_id) REFERENCES academic_year (school_id, id),
  FOREIGN KEY (school_id, criterion_id) REFERENCES framework_item (school_id, id)
);
CREATE INDEX ON evidence_photo (academic_year_id, criterion_id);

DO $$
DECLARE
  table_name regclass;
BEGIN
  FOREACH table_name IN ARRAY
    '{plan_goal,indicator,indicator_value,framework_item,criterion_rating,evidence_photo}'::regclass[]
  LOOP
    CALL internal.permit_reads(table_name, '(SELECT app.has_permission(''read_plan''))');
    CALL internal.permit_writes(table_name, '(SELECT app.has_permission(''manage_plan''))');
  END LOOP;
END $$;
REVOKE UPDATE, DELETE ON framework_item FROM dawam_runtime;
GRANT UPDATE (title, english_title, removed_year_id) ON framework_item TO dawam_runtime;

CALL internal.attach_media('evidence_photo', 'media_key', 'image/%');
