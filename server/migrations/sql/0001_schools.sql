-- Schools, staff, assignments and the permissions that policies check.

CREATE EXTENSION IF NOT EXISTS btree_gist;

-- The login role of DATABASE_URL is a member of this group.
DO $$ BEGIN
  IF to_regrole('dawam_runtime') IS NULL THEN CREATE ROLE dawam_runtime NOLOGIN; END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;

-- The runtime role may call functions in "app". Only the owner may call those in "internal".
CREATE SCHEMA app;
CREATE SCHEMA internal;
GRANT USAGE ON SCHEMA app TO dawam_runtime;

CREATE TYPE staff_role AS ENUM ('principal', 'deputy', 'teacher', 'counsellor');
CREATE TYPE language_code AS ENUM ('ar', 'en');
CREATE TYPE assignment_kind AS ENUM (
  'teach', 'student_affairs', 'staff_affairs', 'gate', 'activities', 'plan'
);
CREATE TYPE permission AS ENUM (
  'teach', 'manage_school', 'manage_classes', 'read_timetable', 'read_staff', 'manage_staff',
  'grant_roles', 'read_students', 'manage_students', 'read_sheets', 'record_attendance',
  'read_grades', 'manage_student_affairs', 'approve_exits', 'scan_gate', 'read_dashboard',
  'read_covers', 'manage_covers', 'manage_visits', 'read_strategy_logs', 'review_nominations',
  'read_plan', 'manage_plan', 'manage_activities', 'read_audit_log'
);

CREATE TABLE school (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  subscription_active boolean NOT NULL DEFAULT true,
  timezone text NOT NULL DEFAULT 'Asia/Riyadh' CHECK (now() AT TIME ZONE timezone IS NOT NULL),
  -- 0 is Sunday.
  weekdays integer[] NOT NULL DEFAULT '{0,1,2,3,4}'
    CHECK (weekdays <@ '{0,1,2,3,4,5,6}' AND cardinality(weekdays) > 0),
  cover_weekly_limit integer NOT NULL DEFAULT 4 CHECK (cover_weekly_limit >= 0)
);

CREATE TABLE staff_member (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL REFERENCES school,
  full_name text COLLATE "ar-x-icu" NOT NULL,
  role staff_role NOT NULL,
  -- Set by a trigger and never cleared: the account may own confidential case notes.
  has_been_counsellor boolean NOT NULL DEFAULT false,
  active boolean NOT NULL DEFAULT true,
  UNIQUE (school_id, id)
);

-- The part of a staff record that colleagues may not read. A null email means no login.
CREATE TABLE staff_detail (
  staff_id uuid PRIMARY KEY,
  school_id uuid NOT NULL,
  email text UNIQUE CHECK (email = lower(email)),
  language language_code NOT NULL DEFAULT 'ar',
  mfa_enrolled boolean NOT NULL DEFAULT false,
  cover_exempt boolean NOT NULL DEFAULT false,
  exempt_reason text,
  FOREIGN KEY (school_id, staff_id) REFERENCES staff_member (school_id, id)
);
CREATE INDEX ON staff_detail (school_id);

CREATE TABLE assignment (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  kind assignment_kind NOT NULL,
  scope_class_id uuid,
  subject text,
  ends_on date,
  -- True for a teach assignment that the lesson triggers maintain.
  is_timetabled boolean NOT NULL DEFAULT false,
  FOREIGN KEY (school_id, staff_id) REFERENCES staff_member (school_id, id),
  CHECK ((kind = 'teach') = (scope_class_id IS NOT NULL AND subject IS NOT NULL)),
  CONSTRAINT assignment_unique
    UNIQUE NULLS NOT DISTINCT (staff_id, kind, scope_class_id, subject, is_timetabled)
);
CREATE INDEX ON assignment (school_id);

-- Transaction context ------------------------------------------------------------------------

CREATE FUNCTION app.get_now() RETURNS timestamptz LANGUAGE sql STABLE
RETURN coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now());

CREATE FUNCTION app.get_user_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('app.user_id', true), '')::uuid;

-- One row for an active user of a subscribed school; otherwise none, so no policy passes.
CREATE VIEW internal.caller WITH (security_invoker) AS
SELECT staff_member.id, staff_member.school_id, staff_member.role, school.timezone
FROM staff_member JOIN school ON school.id = staff_member.school_id
WHERE staff_member.id = app.get_user_id()
  AND school.id = nullif(current_setting('app.school_id', true), '')::uuid
  AND staff_member.active AND school.subscription_active;

CREATE FUNCTION app.get_school_id() RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (SELECT school_id FROM internal.caller);
END $$;

CREATE FUNCTION app.get_today() RETURNS date
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (SELECT (app.get_now() AT TIME ZONE timezone)::date FROM internal.caller);
END $$;

-- The API maps SQLSTATE DW000 to the ApiError whose code is the message.
CREATE FUNCTION app.raise_error(p_code text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION USING ERRCODE = 'DW000', MESSAGE = p_code;
END $$;

-- Permissions --------------------------------------------------------------------------------

CREATE FUNCTION internal.list_permissions(p_staff_id uuid, p_role staff_role, p_today date)
RETURNS permission[] LANGUAGE plpgsql STABLE AS $$
DECLARE
  kinds assignment_kind[] := ARRAY(
    SELECT kind FROM assignment
    WHERE staff_id = p_staff_id AND (ends_on IS NULL OR ends_on >= p_today)
  );
  is_principal boolean := p_role = 'principal';
  is_deputy boolean := p_role = 'deputy';
  is_counsellor boolean := p_role = 'counsellor';
  is_leader boolean := is_principal OR is_deputy;
  has_staff_affairs boolean := is_principal OR (is_deputy AND 'staff_affairs' = ANY (kinds));
  has_student_affairs boolean := 'student_affairs' = ANY (kinds);
  has_plan boolean := 'plan' = ANY (kinds);
  sees_whole_school boolean := is_leader OR is_counsellor OR has_student_affairs;
BEGIN
  RETURN array_remove(ARRAY[
    CASE WHEN 'teach' = ANY (kinds) THEN 'teach' END,
    CASE WHEN has_staff_affairs THEN 'manage_school' END,
    CASE WHEN has_staff_affairs OR has_student_affairs THEN 'manage_classes' END,
    CASE WHEN sees_whole_school THEN 'read_timetable' END,
    CASE WHEN is_leader THEN 'read_staff' END,
    CASE WHEN has_staff_affairs THEN 'manage_staff' END,
    CASE WHEN is_principal THEN 'grant_roles' END,
    CASE WHEN sees_whole_school THEN 'read_students' END,
    CASE WHEN is_principal OR has_student_affairs THEN 'manage_students' END,
    CASE WHEN sees_whole_school THEN 'read_sheets' END,
    CASE WHEN is_principal OR has_student_affairs THEN 'record_attendance' END,
    CASE WHEN is_principal THEN 'read_grades' END,
    CASE WHEN is_counsellor OR has_student_affairs THEN 'manage_student_affairs' END,
    CASE WHEN is_leader AND has_student_affairs THEN 'approve_exits' END,
    CASE WHEN is_deputy OR 'gate' = ANY (kinds) THEN 'scan_gate' END,
    CASE WHEN is_leader THEN 'read_dashboard' END,
    CASE WHEN is_leader THEN 'read_covers' END,
    CASE WHEN has_staff_affairs THEN 'manage_covers' END,
    CASE WHEN has_staff_affairs THEN 'manage_visits' END,
    CASE WHEN has_staff_affairs THEN 'read_strategy_logs' END,
    CASE WHEN is_principal OR is_counsellor THEN 'review_nominations' END,
    CASE WHEN is_leader OR has_plan THEN 'read_plan' END,
    CASE WHEN is_principal OR has_plan THEN 'manage_plan' END,
    CASE WHEN is_leader OR 'activities' = ANY (kinds) THEN 'manage_activities' END,
    CASE WHEN is_principal THEN 'read_audit_log' END
  ]::permission[], NULL);
END $$;

CREATE FUNCTION app.list_permissions() RETURNS permission[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN coalesce((
    SELECT internal.list_permissions(id, role, (app.get_now() AT TIME ZONE timezone)::date)
    FROM internal.caller
  ), '{}');
END $$;

CREATE FUNCTION app.has_permission(p_permission permission) RETURNS boolean LANGUAGE sql STABLE
RETURN p_permission = ANY (app.list_permissions());

CREATE FUNCTION app.require_permission(p_permission permission) RETURNS void
LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF NOT app.has_permission(p_permission) THEN PERFORM app.raise_error('forbidden'); END IF;
END $$;

-- Policy templates ---------------------------------------------------------------------------

-- Confines p_table to the caller's school and lets those who meet p_condition read it.
-- The restrictive policy permits nothing: each write command needs its own policy and grant.
CREATE PROCEDURE internal.permit_reads(p_table regclass, p_condition text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', p_table);
  EXECUTE format(
    'CREATE POLICY same_school ON %s AS RESTRICTIVE
     USING (school_id = (SELECT app.get_school_id()))', p_table);
  EXECUTE format('CREATE POLICY select_rows ON %s FOR SELECT USING (%s)', p_table, p_condition);
  EXECUTE format('GRANT SELECT ON %s TO dawam_runtime', p_table);
END $$;

-- Lets those who meet p_condition insert, update and delete rows of p_table.
CREATE PROCEDURE internal.permit_writes(p_table regclass, p_condition text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE POLICY insert_rows ON %s FOR INSERT WITH CHECK (%s)', p_table, p_condition);
  EXECUTE format('CREATE POLICY update_rows ON %s FOR UPDATE USING (%s)', p_table, p_condition);
  EXECUTE format('CREATE POLICY delete_rows ON %s FOR DELETE USING (%s)', p_table, p_condition);
  EXECUTE format('GRANT INSERT, UPDATE, DELETE ON %s TO dawam_runtime', p_table);
END $$;

-- Policies -----------------------------------------------------------------------------------

ALTER TABLE school ENABLE ROW LEVEL SECURITY;
CREATE POLICY select_rows ON school FOR SELECT USING (id = (SELECT app.get_school_id()));
CREATE POLICY update_rows ON school FOR UPDATE
  USING (id = (SELECT app.get_school_id()) AND (SELECT app.has_permission('manage_school')));
GRANT SELECT, UPDATE (name, timezone, weekdays, cover_weekly_limit) ON school TO dawam_runtime;

CALL internal.permit_reads('staff_member', 'true');
CALL internal.permit_reads('staff_detail', $$
  staff_id = (SELECT app.get_user_id()) OR (SELECT app.has_permission('read_staff'))
$$);
CALL internal.permit_reads('assignment', $$
  staff_id = (SELECT app.get_user_id()) OR (SELECT app.has_permission('read_staff'))
$$);

CREATE FUNCTION app.set_own_language(p_language language_code) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  UPDATE staff_detail SET language = p_language WHERE staff_id = (SELECT id FROM internal.caller)
$$;

-- Live updates -------------------------------------------------------------------------------

-- On commit, tells holders of p_permission and the users in p_staff_ids to refetch p_topics.
-- With both null, it tells the whole school.
CREATE FUNCTION app.publish(p_topics text[], p_permission permission, p_staff_ids uuid[])
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- A NOTIFY payload is limited to 8,000 bytes, so a long recipient list becomes the school.
  IF cardinality(p_staff_ids) > 150 THEN
    p_permission := NULL;
    p_staff_ids := NULL;
  END IF;
  PERFORM pg_notify('dawam_live', json_build_object(
    'school_id', school_id, 'topics', p_topics, 'permission', p_permission, 'staff_ids', p_staff_ids
  )::text)
  FROM app.get_school_id() AS school_id WHERE school_id IS NOT NULL;
END $$;
