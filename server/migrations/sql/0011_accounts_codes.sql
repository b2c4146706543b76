-- Single-use codes that set a password, resets, and a user's own credentials.
-- Expiry follows now(), as sessions do.

CREATE TYPE code_purpose AS ENUM ('invitation', 'reset', 'forgotten_password');
CREATE TYPE account_status AS ENUM ('active', 'pending', 'no_login', 'disabled');

-- One code per purpose, so that a stranger's "forgot password" cannot void an invitation.
CREATE TABLE account_code (
  staff_id uuid NOT NULL,
  school_id uuid NOT NULL,
  purpose code_purpose NOT NULL,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (staff_id, purpose),
  FOREIGN KEY (school_id, staff_id) REFERENCES staff_member (school_id, id)
);
ALTER TABLE account_code ENABLE ROW LEVEL SECURITY;

-- Queues a mail, which the worker renders. A school without a relay gets none.
CREATE FUNCTION internal.mail_account(
  p_detail staff_detail, p_template text, p_encrypted_code text DEFAULT NULL
) RETURNS void LANGUAGE sql AS $$
  INSERT INTO outbox_job (school_id, kind, payload)
  SELECT school.id, 'account_mail', jsonb_build_object(
    'template', p_template, 'email', p_detail.email, 'language', p_detail.language,
    'full_name', full_name, 'school_name', school.name, 'encrypted_code', p_encrypted_code
  )
  FROM staff_member JOIN smtp_relay USING (school_id) JOIN school ON school.id = school_id
  WHERE staff_member.id = p_detail.staff_id AND p_detail.email IS NOT NULL
$$;

CREATE FUNCTION app.has_mail_relay() RETURNS boolean
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
RETURN EXISTS (SELECT FROM smtp_relay WHERE school_id = app.get_school_id());

CREATE FUNCTION internal.revoke_passwords(p_staff_ids uuid[]) RETURNS void LANGUAGE sql AS $$
  DELETE FROM account_code WHERE staff_id = ANY (p_staff_ids);
  UPDATE credential SET password_hash = NULL WHERE staff_id = ANY (p_staff_ids);
  DELETE FROM auth_session WHERE staff_id = ANY (p_staff_ids);
$$;

-- Stores a code, mails it to the account's address and returns its expiry.
CREATE FUNCTION internal.issue_code(
  p_staff_id uuid, p_purpose code_purpose, p_code_hash text, p_encrypted_code text
) RETURNS timestamptz LANGUAGE plpgsql AS $$
DECLARE
  detail staff_detail := (SELECT staff_detail FROM staff_detail WHERE staff_id = p_staff_id);
  expiry timestamptz := now() + CASE p_purpose
    WHEN 'invitation' THEN interval '7 days' WHEN 'reset' THEN interval '24 hours'
    ELSE interval '1 hour'
  END;
BEGIN
  INSERT INTO account_code VALUES (p_staff_id, detail.school_id, p_purpose, p_code_hash, expiry)
  ON CONFLICT (staff_id, purpose) DO UPDATE SET code_hash = p_code_hash, expires_at = expiry;
  PERFORM internal.mail_account(detail, p_purpose::text, p_encrypted_code);
  RETURN expiry;
END $$;

-- Resets -------------------------------------------------------------------------------------

-- The notification reaches an owner whose school sends no mail.
CREATE FUNCTION internal.report_reset(p_staff_id uuid, p_action text) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM internal.audit_account(p_staff_id, p_action, '{}');
  PERFORM internal.notify_staff(school_id, ARRAY[id], p_action, jsonb_build_object(
    'actor_name', (SELECT full_name FROM staff_member WHERE id = app.get_user_id())
  ))
  FROM staff_member WHERE id = p_staff_id;
END $$;

-- An account that has never had a password gets an invitation; any other, a reset.
CREATE FUNCTION internal.reset_password(p_staff_id uuid, p_code_hash text, p_encrypted_code text)
RETURNS timestamptz LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM internal.account WHERE staff_id = p_staff_id AND active AND email IS NOT NULL;
  IF NOT FOUND THEN PERFORM app.raise_error('no_active_login'); END IF;
  PERFORM internal.revoke_passwords(ARRAY[p_staff_id]);
  IF EXISTS (SELECT FROM credential WHERE staff_id = p_staff_id) THEN
    PERFORM internal.report_reset(p_staff_id, 'password_reset');
    RETURN internal.issue_code(p_staff_id, 'reset', p_code_hash, p_encrypted_code);
  END IF;
  PERFORM internal.audit_account(p_staff_id, 'invitation_issued', '{}');
  RETURN internal.issue_code(p_staff_id, 'invitation', p_code_hash, p_encrypted_code);
END $$;

CREATE FUNCTION app.reset_password(p_staff_id uuid, p_code_hash text, p_encrypted_code text)
RETURNS TABLE (expires_at timestamptz, is_code_visible boolean, is_mailed boolean)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  member staff_member := internal.lock_managed_login(p_staff_id);
BEGIN
  RETURN QUERY SELECT internal.reset_password(p_staff_id, p_code_hash, p_encrypted_code),
    NOT member.has_been_counsellor, app.has_mail_relay();
END $$;

CREATE FUNCTION internal.reset_mfa(p_staff_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  detail staff_detail;
BEGIN
  UPDATE staff_detail SET mfa_enrolled = false WHERE staff_id = p_staff_id AND mfa_enrolled
  RETURNING * INTO detail;
  IF NOT FOUND THEN RETURN; END IF;
  UPDATE credential SET encrypted_mfa_secret = NULL, last_totp_step = 0, recovery_code_hashes = '{}'
  WHERE staff_id = p_staff_id;
  DELETE FROM auth_session WHERE staff_id = p_staff_id;
  PERFORM internal.report_reset(p_staff_id, 'mfa_reset');
  PERFORM internal.mail_account(detail, 'mfa_reset');
END $$;

CREATE FUNCTION app.reset_mfa(p_staff_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM internal.lock_managed_login(p_staff_id);
  PERFORM internal.reset_mfa(p_staff_id);
END $$;

CREATE FUNCTION app.list_account_statuses()
RETURNS TABLE (staff_id uuid, status account_status, code_expires_at timestamptz)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM app.require_permission('read_staff');
  RETURN QUERY
  SELECT account.staff_id,
    CASE
      WHEN NOT active THEN 'disabled' WHEN email IS NULL THEN 'no_login'
      WHEN password_hash IS NULL THEN 'pending' ELSE 'active'
    END::account_status,
    (
      SELECT max(expires_at) FROM account_code AS code
      WHERE code.staff_id = account.staff_id AND purpose <> 'forgotten_password'
        AND expires_at > now()
    )
  FROM internal.account LEFT JOIN credential ON credential.staff_id = account.staff_id
  WHERE account.school_id = (SELECT app.get_school_id());
END $$;

-- Before sign-in -----------------------------------------------------------------------------
-- Both functions ignore a signed-in caller, who could otherwise redeem a hash they stored.

CREATE FUNCTION app.request_password_code(p_email text, p_code_hash text, p_encrypted_code text)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM internal.issue_code(id, 'forgotten_password', p_code_hash, p_encrypted_code)
  FROM (
    SELECT id FROM staff_member JOIN internal.account ON staff_id = id
    WHERE email = p_email AND account.active AND subscription_active AND app.get_user_id() IS NULL
  ) AS requester;
END $$;

CREATE FUNCTION app.redeem_code(p_email text, p_code_hash text, p_password_hash text)
RETURNS boolean LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  member staff_member;
BEGIN
  SELECT staff_member.* INTO member FROM staff_member JOIN staff_detail ON staff_id = id
  WHERE email = p_email AND active AND app.get_user_id() IS NULL FOR NO KEY UPDATE OF staff_member;
  DELETE FROM account_code
  WHERE staff_id = member.id AND code_hash = p_code_hash AND expires_at > now();
  IF NOT FOUND THEN RETURN false; END IF;
  PERFORM internal.revoke_passwords(ARRAY[member.id]);
  INSERT INTO credential (staff_id, school_id, password_hash)
  VALUES (member.id, member.school_id, p_password_hash)
  ON CONFLICT (staff_id) DO UPDATE SET password_hash = p_password_hash;
  RETURN true;
END $$;

-- Own credentials ----------------------------------------------------------------------------

CREATE FUNCTION app.get_own_credential()
RETURNS TABLE (password_hash text, mfa_enrolled boolean, recovery_code_count integer)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT password_hash, mfa_enrolled, coalesce(cardinality(recovery_code_hashes), 0)
  FROM staff_detail LEFT JOIN credential USING (staff_id)
  WHERE staff_id = (SELECT id FROM internal.caller)
$$;

-- Ends every session but p_session_id. Returns false if p_old_hash was replaced meanwhile.
CREATE FUNCTION app.change_own_password(p_session_id uuid, p_old_hash text, p_new_hash text)
RETURNS boolean LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller_id uuid := (SELECT id FROM internal.caller);
BEGIN
  UPDATE credential SET password_hash = p_new_hash
  WHERE staff_id = caller_id AND password_hash = p_old_hash;
  IF NOT FOUND THEN RETURN false; END IF;
  DELETE FROM account_code WHERE staff_id = caller_id;
  DELETE FROM auth_session WHERE staff_id = caller_id AND id <> p_session_id;
  RETURN true;
END $$;

CREATE FUNCTION app.replace_own_recovery_codes(p_code_hashes text[]) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE credential SET recovery_code_hashes = p_code_hashes
  WHERE staff_id = (SELECT id FROM internal.caller) AND encrypted_mfa_secret IS NOT NULL;
  RETURN FOUND;
END $$;
