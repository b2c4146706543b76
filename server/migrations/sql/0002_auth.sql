-- Credentials, sessions and attempt limits.
-- The runtime role has no grant on these tables and reaches them only through the functions below.
-- They use now(), not app.get_now(): tokens and limits always follow real time.

CREATE TABLE credential (
  staff_id uuid PRIMARY KEY,
  school_id uuid NOT NULL,
  password_hash text,
  encrypted_mfa_secret text,
  last_totp_step bigint NOT NULL DEFAULT 0,
  recovery_code_hashes text[] NOT NULL DEFAULT '{}',
  FOREIGN KEY (school_id, staff_id) REFERENCES staff_member (school_id, id)
);

-- Deleting a row ends the session at its next request.
CREATE TABLE auth_session (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  mfa_verified boolean NOT NULL DEFAULT false,
  -- Set by an enrolment, and moved to the credential by its first valid code.
  pending_mfa_secret text,
  expires_at timestamptz NOT NULL,
  UNIQUE (school_id, id),
  FOREIGN KEY (school_id, staff_id) REFERENCES staff_member (school_id, id)
);
CREATE INDEX ON auth_session (staff_id);

CREATE TABLE refresh_token (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES auth_session ON DELETE CASCADE,
  used_at timestamptz
);
CREATE INDEX ON refresh_token (session_id);

CREATE TABLE attempt_counter (
  key_hash text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

ALTER TABLE credential ENABLE ROW LEVEL SECURITY;
ALTER TABLE auth_session ENABLE ROW LEVEL SECURITY;
ALTER TABLE refresh_token ENABLE ROW LEVEL SECURITY;
ALTER TABLE attempt_counter ENABLE ROW LEVEL SECURITY;

CREATE VIEW internal.account WITH (security_invoker) AS
SELECT staff_member.id AS staff_id, staff_member.school_id, staff_member.role, staff_member.active,
  school.subscription_active, school.timezone, staff_detail.email, staff_detail.mfa_enrolled,
  staff_member.role IN ('principal', 'deputy') AS requires_mfa
FROM staff_member
JOIN school ON school.id = staff_member.school_id
JOIN staff_detail ON staff_detail.staff_id = staff_member.id;

-- Attempt limits -----------------------------------------------------------------------------

CREATE FUNCTION app.count_attempt(p_key_hash text, p_window interval) RETURNS integer
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  DELETE FROM attempt_counter WHERE key_hash = p_key_hash AND expires_at <= now();
  INSERT INTO attempt_counter VALUES (p_key_hash, 1, now() + p_window)
  ON CONFLICT (key_hash) DO UPDATE SET attempt_count = attempt_counter.attempt_count + 1
  RETURNING attempt_count
$$;

CREATE FUNCTION app.clear_attempts(p_key_hash text) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  DELETE FROM attempt_counter WHERE key_hash = p_key_hash
$$;

-- Sessions -----------------------------------------------------------------------------------

CREATE FUNCTION app.find_login(p_email text)
RETURNS TABLE (
  staff_id uuid, school_id uuid, password_hash text, active boolean,
  subscription_active boolean, requires_mfa boolean, mfa_enrolled boolean
) LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT staff_id, account.school_id, password_hash, active, subscription_active, requires_mfa,
    mfa_enrolled
  FROM internal.account JOIN credential USING (staff_id)
  WHERE email = p_email AND password_hash IS NOT NULL
$$;

-- Returns null if the password changed while the caller was verifying p_password_hash.
CREATE FUNCTION app.create_session(p_staff_id uuid, p_password_hash text, p_lifetime interval)
RETURNS uuid LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  INSERT INTO auth_session (school_id, staff_id, expires_at)
  SELECT school_id, staff_id, now() + p_lifetime FROM credential
  WHERE staff_id = p_staff_id AND password_hash = p_password_hash FOR SHARE
  RETURNING id
$$;

CREATE FUNCTION app.get_session(p_session_id uuid)
RETURNS TABLE (
  staff_id uuid, school_id uuid, role staff_role, timezone text, permissions text[],
  active boolean, subscription_active boolean, is_mfa_pending boolean
) LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT account.staff_id, account.school_id, account.role, account.timezone,
    internal.list_permissions(
      account.staff_id, account.role, (app.get_now() AT TIME ZONE account.timezone)::date
    )::text[],
    account.active, account.subscription_active, account.requires_mfa AND NOT mfa_verified
  FROM auth_session JOIN internal.account ON account.staff_id = auth_session.staff_id
  WHERE auth_session.id = p_session_id AND expires_at > now();
END $$;

CREATE FUNCTION app.add_refresh_token(p_session_id uuid, p_token_hash text, p_lifetime interval)
RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  UPDATE auth_session SET expires_at = now() + p_lifetime WHERE id = p_session_id;
  INSERT INTO refresh_token (token_hash, session_id) VALUES (p_token_hash, p_session_id);
$$;

-- Returns the token's session. A token used longer than p_grace ago was copied: its session ends.
CREATE FUNCTION app.use_refresh_token(p_token_hash text, p_grace interval) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  token refresh_token;
BEGIN
  PERFORM FROM auth_session
  WHERE id = (SELECT session_id FROM refresh_token WHERE token_hash = p_token_hash) FOR UPDATE;
  SELECT * INTO token FROM refresh_token WHERE token_hash = p_token_hash;
  IF token.used_at < now() - p_grace THEN
    DELETE FROM auth_session WHERE id = token.session_id;
    RETURN NULL;
  END IF;
  -- This also retires the token of a lost response, so a session has one unused token.
  UPDATE refresh_token SET used_at = now() WHERE session_id = token.session_id AND used_at IS NULL;
  RETURN token.session_id;
END $$;

CREATE FUNCTION app.end_session(p_token_hash text) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  DELETE FROM auth_session
  WHERE id = (SELECT session_id FROM refresh_token WHERE token_hash = p_token_hash)
$$;

-- Second factor ------------------------------------------------------------------------------

CREATE FUNCTION app.get_mfa_state(p_session_id uuid)
RETURNS TABLE (email text, mfa_enrolled boolean, encrypted_secret text)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT email, mfa_enrolled,
    CASE WHEN mfa_enrolled THEN encrypted_mfa_secret ELSE pending_mfa_secret END
  FROM auth_session JOIN internal.account USING (staff_id) JOIN credential USING (staff_id)
  WHERE auth_session.id = p_session_id
$$;

-- Keeps a session's first secret, so that a repeated request shows the same key.
CREATE FUNCTION app.start_mfa_enrolment(p_session_id uuid, p_encrypted_secret text) RETURNS text
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  UPDATE auth_session SET pending_mfa_secret = coalesce(pending_mfa_secret, p_encrypted_secret)
  WHERE id = p_session_id
  RETURNING pending_mfa_secret
$$;

CREATE FUNCTION app.complete_mfa_enrolment(
  p_session_id uuid, p_totp_step bigint, p_recovery_code_hashes text[]
) RETURNS boolean LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  session auth_session;
BEGIN
  SELECT * INTO session FROM auth_session WHERE id = p_session_id;
  UPDATE staff_detail SET mfa_enrolled = true
  WHERE staff_id = session.staff_id AND NOT mfa_enrolled;
  IF NOT FOUND THEN RETURN false; END IF;
  UPDATE credential SET encrypted_mfa_secret = session.pending_mfa_secret,
    last_totp_step = p_totp_step, recovery_code_hashes = p_recovery_code_hashes
  WHERE staff_id = session.staff_id;
  UPDATE auth_session SET mfa_verified = true, pending_mfa_secret = NULL WHERE id = p_session_id;
  RETURN true;
END $$;

-- Consumes a TOTP step or a recovery code; each is accepted once.
CREATE FUNCTION app.use_second_factor(
  p_session_id uuid, p_totp_step bigint, p_recovery_code_hash text
) RETURNS boolean LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE credential SET last_totp_step = greatest(last_totp_step, p_totp_step),
    recovery_code_hashes = array_remove(recovery_code_hashes, p_recovery_code_hash)
  WHERE staff_id = (SELECT staff_id FROM auth_session WHERE id = p_session_id)
    AND (p_totp_step > last_totp_step OR p_recovery_code_hash = ANY (recovery_code_hashes));
  IF NOT FOUND THEN RETURN false; END IF;
  UPDATE auth_session SET mfa_verified = true WHERE id = p_session_id;
  RETURN true;
END $$;
