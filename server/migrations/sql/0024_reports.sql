-- Report jobs.

-- A long attendance report, from its request until its result expires. It holds student data, so
-- a requester who loses read_sheets loses it too.
CREATE TABLE report_job (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  requested_by uuid NOT NULL,
  requested_at timestamptz NOT NULL DEFAULT app.get_now(),
  state job_state NOT NULL DEFAULT 'pending',
  progress double precision NOT NULL DEFAULT 0 CHECK (progress BETWEEN 0 AND 1),
  result_json text,
  CHECK ((state = 'done') = (result_json IS NOT NULL)),
  FOREIGN KEY (school_id, requested_by) REFERENCES staff_member (school_id, id)
);
CREATE INDEX ON report_job (requested_by);
CALL internal.permit_reads('report_job', $$
  requested_by = (SELECT app.get_user_id()) AND (SELECT app.has_permission('read_sheets'))
$$);
CALL internal.permit_writes('report_job', $$
  requested_by = (SELECT app.get_user_id()) AND (SELECT app.has_permission('read_sheets'))
$$);

CREATE FUNCTION app.delete_expired_reports() RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT internal.require_worker();
  DELETE FROM report_job WHERE requested_at < app.get_now() - interval '1 hour'
$$;
