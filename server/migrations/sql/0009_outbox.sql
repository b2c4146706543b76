-- The outbox: jobs that commit with the change that caused them, and that the worker then runs.
-- The runtime role has no grant on these tables. Leases and retries follow real time.

CREATE TYPE job_state AS ENUM ('pending', 'done', 'failed');

CREATE TABLE outbox_job (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL REFERENCES school,
  kind text NOT NULL,
  -- Erased when the job leaves the pending state.
  payload jsonb NOT NULL DEFAULT '{}',
  -- Both null for mail and push, which run without a user.
  requester_id uuid,
  requester_session_id uuid,
  state job_state NOT NULL DEFAULT 'pending',
  attempt_count integer NOT NULL DEFAULT 0,
  -- The next attempt's earliest start; during an attempt, the end of its lease.
  run_at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (school_id, requester_id) REFERENCES staff_member (school_id, id)
);
CREATE INDEX ON outbox_job (run_at) WHERE state = 'pending';

CREATE TABLE smtp_relay (
  school_id uuid PRIMARY KEY REFERENCES school,
  encrypted_settings text NOT NULL
);

ALTER TABLE outbox_job ENABLE ROW LEVEL SECURITY;
ALTER TABLE smtp_relay ENABLE ROW LEVEL SECURITY;

-- Producers ----------------------------------------------------------------------------------

CREATE FUNCTION app.enqueue_job(p_kind text, p_payload jsonb, p_session_id uuid) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  job_id uuid;
BEGIN
  INSERT INTO outbox_job (school_id, kind, payload, requester_id, requester_session_id)
  SELECT school_id, p_kind, p_payload, id, p_session_id FROM internal.caller
  WHERE p_kind NOT IN ('account_mail', 'push')
  RETURNING id INTO job_id;
  IF NOT FOUND THEN PERFORM app.raise_error('forbidden'); END IF;
  RETURN job_id;
END $$;

-- The worker ---------------------------------------------------------------------------------

-- For functions that work across schools: refuses any transaction that has a user.
CREATE FUNCTION internal.require_worker() RETURNS void LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF app.get_user_id() IS NOT NULL THEN PERFORM app.raise_error('forbidden'); END IF;
END $$;

-- Leases up to p_limit due jobs. p_lease_seconds maps each kind to claim to its lease's length.
CREATE FUNCTION app.claim_jobs(p_lease_seconds jsonb, p_limit integer) RETURNS SETOF outbox_job
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT internal.require_worker();
  UPDATE outbox_job SET attempt_count = attempt_count + 1,
    run_at = now() + make_interval(secs => (p_lease_seconds -> kind)::float)
  WHERE id = ANY (ARRAY(
    SELECT id FROM outbox_job
    WHERE state = 'pending' AND run_at <= now() AND p_lease_seconds ? kind
    ORDER BY run_at LIMIT p_limit FOR UPDATE SKIP LOCKED
  ))
  RETURNING *
$$;

-- Does nothing if the lease of attempt p_attempt_count ended and a later attempt has started.
CREATE FUNCTION app.end_job_attempt(
  p_job_id uuid, p_attempt_count integer, p_state job_state, p_retry_delay interval
) RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT internal.require_worker();
  UPDATE outbox_job SET state = p_state, run_at = now() + p_retry_delay,
    payload = CASE WHEN p_state = 'pending' THEN payload ELSE '{}' END
  WHERE id = p_job_id AND attempt_count = p_attempt_count
$$;

CREATE FUNCTION app.get_smtp_relay(p_school_id uuid) RETURNS text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT internal.require_worker();
  SELECT encrypted_settings FROM smtp_relay WHERE school_id = p_school_id
$$;

CREATE FUNCTION app.delete_finished_jobs() RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT internal.require_worker();
  DELETE FROM outbox_job WHERE state <> 'pending' AND run_at < now() - interval '7 days'
$$;

CREATE FUNCTION app.delete_expired_sessions() RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT internal.require_worker();
  DELETE FROM auth_session WHERE expires_at <= now();
  DELETE FROM attempt_counter WHERE expires_at <= now();
$$;
