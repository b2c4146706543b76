-- The gate. Its staff read no table: these functions return what they may see, without the reason.

CREATE FUNCTION internal.get_today_range() RETURNS tstzrange LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT tstzrange(today::timestamp AT TIME ZONE timezone, (today + 1)::timestamp AT TIME ZONE timezone)
    FROM internal.caller, app.get_today() AS today
  );
END $$;

-- The photo is given only on the permit's own day, as in app.list_gate_photo_keys.
CREATE FUNCTION internal.describe_gate_permit(p_permit exit_permit, p_today tstzrange) RETURNS json
LANGUAGE plpgsql STABLE AS $$
DECLARE
  state permit_state := app.get_permit_state(p_permit.state, p_permit.valid_until);
BEGIN
  RETURN (
    SELECT json_build_object(
      'id', p_permit.id, 'full_name', student.full_name,
      'photo_key', CASE WHEN p_permit.valid_from <@ p_today THEN photo_key END,
      'school_class', (
        SELECT json_build_object('id', class_id, 'grade', grade, 'section', section)
        FROM enrolment JOIN school_class ON school_class.id = class_id
        WHERE student_id = student.id AND app.includes_date(starts_on, ends_on, app.get_today())
      ),
      'verdict', CASE
        WHEN state <> 'issued' THEN state::text
        WHEN p_permit.valid_from > app.get_now() THEN 'not_yet_valid'
        ELSE 'valid'
      END,
      'valid_from', p_permit.valid_from, 'valid_until', p_permit.valid_until,
      'collector', p_permit.collector, 'used_at', p_permit.used_at,
      'issuer_role', issuer.role, 'issued_at', p_permit.decided_at
    )
    FROM student, staff_member AS issuer
    WHERE student.id = p_permit.student_id AND issuer.id = p_permit.decided_by
  );
END $$;

-- Null for an unknown token and for another school's.
CREATE FUNCTION app.find_exit_permit_id(p_token text) RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM app.require_permission('scan_gate');
  RETURN (SELECT permit_id FROM exit_token WHERE token = p_token AND school_id = app.get_school_id());
END $$;

-- A request that was never approved is not recognised.
CREATE FUNCTION app.get_gate_permit(p_id uuid) RETURNS json
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  permit exit_permit;
BEGIN
  PERFORM app.require_permission('scan_gate');
  SELECT exit_permit.* INTO permit FROM exit_permit JOIN exit_token ON permit_id = id
  WHERE id = p_id AND exit_permit.school_id = app.get_school_id();
  IF NOT FOUND THEN PERFORM app.raise_error('permit_not_recognised'); END IF;
  RETURN internal.describe_gate_permit(permit, internal.get_today_range());
END $$;

-- Today's permits that are valid now or later.
CREATE FUNCTION app.list_gate_permits() RETURNS json
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller_school_id uuid := app.get_school_id();
  today tstzrange := internal.get_today_range();
BEGIN
  PERFORM app.require_permission('scan_gate');
  RETURN (
    SELECT coalesce(json_agg(
      internal.describe_gate_permit(permit, today) ORDER BY valid_from > app.get_now(), full_name
    ), '[]')
    FROM exit_permit AS permit JOIN student ON student.id = student_id
    WHERE permit.school_id = caller_school_id AND state = 'issued' AND valid_until > app.get_now()
      AND valid_from >= lower(today) AND valid_from < upper(today)
  );
END $$;

-- is_recorded is true for the call that records the exit, and for a retry with its key.
-- Of concurrent calls one updates the row; the others wait for it and then fail the condition.
CREATE FUNCTION app.use_exit_permit(
  p_id uuid, p_idempotency_key uuid, OUT is_recorded boolean, OUT permit json
) LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM app.require_permission('scan_gate');
  UPDATE exit_permit
  SET (state, used_at, scanned_by, idempotency_key) =
    ('used', app.get_now(), app.get_user_id(), p_idempotency_key)
  WHERE id = p_id AND school_id = app.get_school_id() AND state = 'issued'
    AND valid_from <= app.get_now() AND valid_until > app.get_now();
  permit := app.get_gate_permit(p_id);
  is_recorded := EXISTS (
    SELECT FROM exit_permit WHERE id = p_id AND idempotency_key = p_idempotency_key
  );
END $$;

-- The photos of students who were issued a permit for today.
CREATE FUNCTION app.list_gate_photo_keys() RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller_school_id uuid := app.get_school_id();
  today tstzrange := internal.get_today_range();
BEGIN
  IF NOT app.has_permission('scan_gate') THEN RETURN '{}'; END IF;
  RETURN ARRAY(
    SELECT photo_key FROM exit_permit AS permit
    JOIN exit_token ON permit_id = permit.id
    JOIN student ON student.id = student_id
    WHERE permit.school_id = caller_school_id AND photo_key IS NOT NULL
      AND valid_from >= lower(today) AND valid_from < upper(today)
  );
END $$;
CREATE POLICY select_at_gate ON media FOR SELECT
  USING (id = ANY ((SELECT app.list_gate_photo_keys())::uuid[]));
