-- Account administration: who may write staff records, and what a change entails.

-- Policies -----------------------------------------------------------------------------------

-- The principal manages everyone; a staff_affairs deputy, teachers without student_affairs.
CREATE FUNCTION app.can_manage_staff(p_staff_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  permissions permission[] := app.list_permissions();
BEGIN
  RETURN EXISTS (
    SELECT FROM staff_member
    WHERE id = p_staff_id AND school_id = (SELECT app.get_school_id()) AND (
      'grant_roles' = ANY (permissions)
      OR 'manage_staff' = ANY (permissions) AND role = 'teacher' AND NOT EXISTS (
        SELECT FROM assignment WHERE staff_id = p_staff_id AND kind = 'student_affairs'
      )
    )
  );
END $$;

DO $$
DECLARE
  role_condition text := $condition$
    (SELECT app.has_permission('grant_roles'))
    OR role = 'teacher' AND (SELECT app.has_permission('manage_staff'))
  $condition$;
  assignment_condition text := $condition$
    app.can_manage_staff(staff_id) AND NOT is_timetabled AND (
      kind NOT IN ('student_affairs', 'staff_affairs') OR (SELECT app.has_permission('grant_roles'))
    )
  $condition$;
BEGIN
  EXECUTE format(
    'CREATE POLICY insert_rows ON staff_member FOR INSERT WITH CHECK (%s)', role_condition);
  -- USING repeats the role test on the row itself, which is re-read after a concurrent promotion.
  EXECUTE format(
    'CREATE POLICY update_rows ON staff_member FOR UPDATE
     USING ((%1$s) AND app.can_manage_staff(id)) WITH CHECK (%1$s)', role_condition);
  EXECUTE format(
    'CREATE POLICY insert_rows ON assignment FOR INSERT WITH CHECK (%s)', assignment_condition);
  EXECUTE format(
    'CREATE POLICY delete_rows ON assignment FOR DELETE USING (%s)', assignment_condition);
END $$;
CREATE POLICY insert_rows ON staff_detail FOR INSERT WITH CHECK (app.can_manage_staff(staff_id));
CREATE POLICY update_rows ON staff_detail FOR UPDATE USING (app.can_manage_staff(staff_id));

GRANT INSERT (id, school_id, full_name, role), UPDATE (full_name, role, active)
  ON staff_member TO dawam_runtime;
GRANT INSERT (staff_id, school_id, email, cover_exempt, exempt_reason),
  UPDATE (email, cover_exempt, exempt_reason) ON staff_detail TO dawam_runtime;
GRANT INSERT, DELETE ON assignment TO dawam_runtime;

-- Guards -------------------------------------------------------------------------------------

-- Locks an account whose login the caller is about to change, and checks that they may.
-- The check follows the lock, so it sees a promotion that committed meanwhile.
CREATE FUNCTION internal.lock_managed_login(p_staff_id uuid) RETURNS staff_member
LANGUAGE plpgsql AS $$
DECLARE
  member staff_member;
BEGIN
  SELECT * INTO member FROM staff_member
  WHERE id = p_staff_id AND school_id = app.get_school_id() FOR NO KEY UPDATE;
  IF NOT app.can_manage_staff(p_staff_id) THEN PERFORM app.raise_error('forbidden'); END IF;
  IF p_staff_id = app.get_user_id() THEN PERFORM app.raise_error('own_login_locked'); END IF;
  RETURN member;
END $$;

CREATE FUNCTION internal.mark_counsellor() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.has_been_counsellor := true;
  RETURN NEW;
END $$;
CREATE TRIGGER mark_counsellor BEFORE INSERT OR UPDATE ON staff_member
  FOR EACH ROW WHEN (NEW.role = 'counsellor') EXECUTE FUNCTION internal.mark_counsellor();

-- The share lock keeps the remaining principal in office until this transaction ends. A principal
-- whom another transaction is changing is skipped, so two principals cannot remove each other.
CREATE FUNCTION internal.require_active_principal() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM FROM staff_member JOIN staff_detail ON staff_id = id
  WHERE staff_member.school_id = OLD.school_id AND role = 'principal' AND active
    AND email IS NOT NULL
  LIMIT 1 FOR SHARE OF staff_member SKIP LOCKED;
  IF NOT FOUND THEN PERFORM app.raise_error('last_principal'); END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER require_active_principal AFTER UPDATE ON staff_member FOR EACH ROW
  WHEN (OLD.role = 'principal' AND OLD.active AND NOT (NEW.role = 'principal' AND NEW.active))
  EXECUTE FUNCTION internal.require_active_principal();

CREATE FUNCTION internal.guard_email_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  member staff_member := internal.lock_managed_login(OLD.staff_id);
BEGIN
  IF member.has_been_counsellor AND OLD.email IS NOT NULL THEN
    PERFORM app.raise_error('counsellor_email_locked');
  END IF;
  IF NEW.email IS NULL AND member.role <> 'teacher' AND member.active THEN
    PERFORM app.raise_error('email_required');
  END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER guard_email_change BEFORE UPDATE ON staff_detail FOR EACH ROW
  WHEN (OLD.email IS DISTINCT FROM NEW.email AND app.get_user_id() IS NOT NULL)
  EXECUTE FUNCTION internal.guard_email_change();

-- Consequences -------------------------------------------------------------------------------

CREATE FUNCTION internal.apply_member_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- A code that a leader saw for the old role must not open the new one.
  DELETE FROM account_code WHERE staff_id = NEW.id;
  -- A leader may have chosen the old password, with such a code.
  IF NEW.has_been_counsellor AND NOT OLD.has_been_counsellor THEN
    PERFORM internal.revoke_passwords(ARRAY[NEW.id]);
  END IF;
  IF NOT NEW.active THEN DELETE FROM device_token WHERE staff_id = NEW.id; END IF;
  -- A disabled account's sessions stay until now, so that its phones are told account_disabled.
  IF NEW.active AND NOT OLD.active THEN DELETE FROM auth_session WHERE staff_id = NEW.id; END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER apply_change AFTER UPDATE ON staff_member
  FOR EACH ROW WHEN (OLD.role <> NEW.role OR OLD.active <> NEW.active)
  EXECUTE FUNCTION internal.apply_member_change();

CREATE FUNCTION internal.apply_affairs_grant() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM FROM staff_member WHERE id = NEW.staff_id FOR NO KEY UPDATE;
  DELETE FROM account_code WHERE staff_id = NEW.staff_id;
  RETURN NULL;
END $$;
CREATE TRIGGER apply_affairs_grant AFTER INSERT ON assignment
  FOR EACH ROW WHEN (NEW.kind = 'student_affairs') EXECUTE FUNCTION internal.apply_affairs_grant();

-- The old address is told, and the new one starts with a code.
CREATE FUNCTION internal.apply_email_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM internal.revoke_passwords(ARRAY[OLD.staff_id]);
  PERFORM internal.mail_account(OLD, 'email_changed');
  RETURN NULL;
END $$;
CREATE TRIGGER apply_email_change AFTER UPDATE ON staff_detail
  FOR EACH ROW WHEN (OLD.email IS DISTINCT FROM NEW.email AND OLD.email IS NOT NULL)
  EXECUTE FUNCTION internal.apply_email_change();

CREATE FUNCTION internal.apply_subscription_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM device_token WHERE school_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER apply_subscription_end AFTER UPDATE OF subscription_active ON school
  FOR EACH ROW WHEN (NOT NEW.subscription_active)
  EXECUTE FUNCTION internal.apply_subscription_end();
