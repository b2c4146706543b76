-- Imports of students, staff and timetables.

CREATE TYPE import_kind AS ENUM ('students', 'staff', 'timetable');

CREATE FUNCTION app.can_import(p_kind import_kind) RETURNS boolean LANGUAGE sql STABLE
RETURN app.has_permission(CASE p_kind
  WHEN 'students' THEN 'manage_students'
  WHEN 'staff' THEN 'manage_staff'
  WHEN 'timetable' THEN 'manage_school'
END::permission);

-- The known columns of an uploaded file, kept between its preview and its commit.
CREATE TABLE import_upload (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  uploaded_by uuid NOT NULL,
  kind import_kind NOT NULL,
  records_json text NOT NULL,
  uploaded_at timestamptz NOT NULL DEFAULT app.get_now(),
  FOREIGN KEY (school_id, uploaded_by) REFERENCES staff_member (school_id, id)
);
CREATE INDEX ON import_upload (uploaded_by);
CALL internal.permit_reads('import_upload', $$
  uploaded_by = (SELECT app.get_user_id()) AND app.can_import(kind)
$$);
CALL internal.permit_writes('import_upload', $$
  uploaded_by = (SELECT app.get_user_id()) AND app.can_import(kind)
$$);

CREATE FUNCTION app.delete_expired_uploads() RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  DELETE FROM import_upload WHERE uploaded_at < app.get_now() - interval '6 hours'
$$;

-- The matches and corrections of committed imports, so that the same file maps the same way.
CREATE TABLE import_mapping (
  school_id uuid NOT NULL REFERENCES school,
  kind import_kind NOT NULL,
  mappings jsonb NOT NULL,
  PRIMARY KEY (school_id, kind)
);
CALL internal.permit_reads('import_mapping', 'app.can_import(kind)');
CALL internal.permit_writes('import_mapping', 'app.can_import(kind)');

-- Emails are unique across schools. The preview names the rows whose insert would be refused.
CREATE FUNCTION app.list_unavailable_emails(p_emails text[]) RETURNS text[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM app.require_permission('manage_staff');
  RETURN ARRAY(
    SELECT email FROM staff_detail
    WHERE email = ANY (p_emails) AND school_id <> (SELECT app.get_school_id())
  );
END $$;
