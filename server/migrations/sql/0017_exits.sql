-- Exit permits, the gate and classroom passes.
-- The runtime role inserts permits under a policy, and changes their state through functions only.

CREATE EXTENSION IF NOT EXISTS pgcrypto;

CREATE TYPE permit_state AS ENUM ('requested', 'issued', 'used', 'expired', 'revoked', 'declined');

CREATE TABLE exit_permit (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  student_id uuid NOT NULL,
  -- Expiry is never stored: app.get_permit_state reads it from the clock.
  state permit_state NOT NULL CHECK (state <> 'expired'),
  reason text NOT NULL,
  -- The adult who collects the student. Null if the student leaves alone.
  collector text,
  valid_from timestamptz NOT NULL,
  -- Exclusive.
  valid_until timestamptz NOT NULL,
  requested_by uuid,
  -- Who issued the permit, or approved or declined the request.
  decided_by uuid,
  decided_at timestamptz,
  scanned_by uuid,
  used_at timestamptz,
  idempotency_key uuid,
  UNIQUE (school_id, id),
  FOREIGN KEY (school_id, student_id) REFERENCES student (school_id, id),
  FOREIGN KEY (school_id, requested_by) REFERENCES staff_member (school_id, id),
  FOREIGN KEY (school_id, decided_by) REFERENCES staff_member (school_id, id),
  FOREIGN KEY (school_id, scanned_by) REFERENCES staff_member (school_id, id),
  CHECK (valid_until > valid_from AND valid_until - valid_from <= interval '25 hours'),
  CHECK (num_nonnulls(scanned_by, used_at, idempotency_key) = CASE state WHEN 'used' THEN 3 ELSE 0 END),
  CONSTRAINT exit_permit_no_overlap
    EXCLUDE USING gist (student_id WITH =, tstzrange(valid_from, valid_until) WITH &&)
    WHERE (state IN ('requested', 'issued'))
);
CREATE INDEX ON exit_permit (school_id, valid_from);
CREATE INDEX ON exit_permit (school_id, used_at) WHERE used_at IS NOT NULL;
CREATE INDEX ON exit_permit (student_id);

-- Apart from the permit, because the teacher who requested it may read that row.
CREATE TABLE exit_token (
  permit_id uuid PRIMARY KEY,
  school_id uuid NOT NULL,
  token text NOT NULL UNIQUE DEFAULT encode(gen_random_bytes(16), 'hex'),
  FOREIGN KEY (school_id, permit_id) REFERENCES exit_permit (school_id, id) ON DELETE CASCADE
);

CREATE FUNCTION app.get_permit_state(p_state permit_state, p_valid_until timestamptz)
RETURNS permit_state LANGUAGE sql STABLE
RETURN CASE WHEN p_state IN ('requested', 'issued') AND p_valid_until <= app.get_now()
  THEN 'expired' ELSE p_state END;

-- Whether the student is in a class that the caller teaches, or covers today.
CREATE FUNCTION app.can_request_exit(p_student_id uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN EXISTS (
  SELECT FROM enrolment
  WHERE student_id = p_student_id AND app.includes_date(starts_on, ends_on, app.get_today()) AND (
    class_id = ANY (app.list_taught_class_ids()) OR class_id IN (
      SELECT own.class_id FROM app.list_own_lessons() AS own
      WHERE own.is_cover AND own.starts_on = app.get_today()
    )
  )
);

CALL internal.permit_reads('exit_permit', $$
  (SELECT app.has_permission('manage_student_affairs'))
  OR requested_by = (SELECT app.get_user_id())
$$);
CREATE POLICY insert_rows ON exit_permit FOR INSERT WITH CHECK (CASE state
  WHEN 'issued' THEN (SELECT app.has_permission('manage_student_affairs'))
    AND requested_by IS NULL AND decided_by = app.get_user_id() AND decided_at = app.get_now()
  WHEN 'requested' THEN app.can_request_exit(student_id)
    AND requested_by = app.get_user_id() AND decided_by IS NULL AND decided_at IS NULL
END);
GRANT INSERT ON exit_permit TO dawam_runtime;

CALL internal.permit_reads('exit_token', $$(SELECT app.has_permission('manage_student_affairs'))$$);

-- Decisions ----------------------------------------------------------------------------------

CREATE FUNCTION internal.lock_permit(p_id uuid) RETURNS exit_permit LANGUAGE plpgsql AS $$
DECLARE
  permit exit_permit;
BEGIN
  SELECT * INTO permit FROM exit_permit
  WHERE id = p_id AND school_id = app.get_school_id() FOR NO KEY UPDATE;
  IF NOT FOUND THEN PERFORM app.raise_error('not_found'); END IF;
  RETURN permit;
END $$;

-- Repeating a decision changes nothing.
CREATE FUNCTION app.decide_exit_request(p_id uuid, p_is_approved boolean) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  new_state permit_state := CASE WHEN p_is_approved THEN 'issued' ELSE 'declined' END;
  permit exit_permit;
BEGIN
  PERFORM app.require_permission('approve_exits');
  permit := internal.lock_permit(p_id);
  IF permit.state = new_state THEN RETURN; END IF;
  IF app.get_permit_state(permit.state, permit.valid_until) <> 'requested' THEN
    PERFORM app.raise_error('permit_changed');
  END IF;
  UPDATE exit_permit
  SET (state, decided_by, decided_at) = (new_state, app.get_user_id(), app.get_now())
  WHERE id = p_id;
END $$;

-- A teacher may withdraw their own request until it is decided.
CREATE FUNCTION app.revoke_exit_permit(p_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  permit exit_permit := internal.lock_permit(p_id);
BEGIN
  IF permit.requested_by IS DISTINCT FROM app.get_user_id() OR permit.decided_by IS NOT NULL THEN
    PERFORM app.require_permission('manage_student_affairs');
  END IF;
  IF permit.state = 'revoked' THEN RETURN; END IF;
  IF permit.state NOT IN ('requested', 'issued') THEN PERFORM app.raise_error('permit_changed'); END IF;
  UPDATE exit_permit SET state = 'revoked' WHERE id = p_id;
END $$;
