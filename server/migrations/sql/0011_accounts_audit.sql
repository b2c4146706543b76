-- Audit events of accounts and permissions.

CREATE FUNCTION internal.audit_account(p_staff_id uuid, p_action text, p_details jsonb)
RETURNS void LANGUAGE sql AS $$
  INSERT INTO audit_event (school_id, actor_id, action, staff_id, details)
  SELECT school_id, app.get_user_id(), p_action, id, p_details
  FROM staff_member WHERE id = p_staff_id
$$;

CREATE FUNCTION internal.audit_staff_member() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    PERFORM internal.audit_account(NEW.id, 'staff_created', jsonb_build_object('role', NEW.role));
  END IF;
  IF OLD.role <> NEW.role THEN
    PERFORM internal.audit_account(
      NEW.id, 'role_changed', jsonb_build_object('old_value', OLD.role, 'new_value', NEW.role));
  END IF;
  IF OLD.active <> NEW.active THEN
    PERFORM internal.audit_account(
      NEW.id, CASE WHEN NEW.active THEN 'account_enabled' ELSE 'account_disabled' END, '{}');
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER audit_insert AFTER INSERT ON staff_member
  FOR EACH ROW WHEN (app.get_user_id() IS NOT NULL) EXECUTE FUNCTION internal.audit_staff_member();
CREATE TRIGGER audit_update AFTER UPDATE ON staff_member
  FOR EACH ROW EXECUTE FUNCTION internal.audit_staff_member();

CREATE FUNCTION internal.audit_staff_detail() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'UPDATE' AND OLD.email IS DISTINCT FROM NEW.email THEN
    PERFORM internal.audit_account(NEW.staff_id, 'email_changed',
      jsonb_build_object('old_value', OLD.email, 'new_value', NEW.email));
  END IF;
  IF coalesce(OLD.cover_exempt, false) <> NEW.cover_exempt THEN
    PERFORM internal.audit_account(NEW.staff_id,
      CASE WHEN NEW.cover_exempt THEN 'exemption_granted' ELSE 'exemption_revoked' END,
      jsonb_build_object('reason', NEW.exempt_reason));
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER audit_insert AFTER INSERT ON staff_detail
  FOR EACH ROW WHEN (app.get_user_id() IS NOT NULL) EXECUTE FUNCTION internal.audit_staff_detail();
CREATE TRIGGER audit_update AFTER UPDATE OF email, cover_exempt ON staff_detail
  FOR EACH ROW WHEN (app.get_user_id() IS NOT NULL OR OLD.email <> NEW.email)
  EXECUTE FUNCTION internal.audit_staff_detail();

CREATE FUNCTION internal.audit_assignment() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  changed assignment := CASE TG_OP WHEN 'INSERT' THEN NEW ELSE OLD END;
BEGIN
  PERFORM internal.audit_account(
    changed.staff_id,
    CASE TG_OP WHEN 'INSERT' THEN 'assignment_granted' ELSE 'assignment_revoked' END,
    jsonb_build_object('kind', changed.kind, 'subject', changed.subject, 'school_class', (
      SELECT jsonb_build_object('id', id, 'grade', grade, 'section', section)
      FROM school_class WHERE id = changed.scope_class_id
    ))
  );
  RETURN NULL;
END $$;
-- Timetabled assignments only mirror the timetable.
CREATE TRIGGER audit_insert AFTER INSERT ON assignment
  FOR EACH ROW WHEN (NOT NEW.is_timetabled AND app.get_user_id() IS NOT NULL)
  EXECUTE FUNCTION internal.audit_assignment();
CREATE TRIGGER audit_delete AFTER DELETE ON assignment
  FOR EACH ROW WHEN (NOT OLD.is_timetabled) EXECUTE FUNCTION internal.audit_assignment();
