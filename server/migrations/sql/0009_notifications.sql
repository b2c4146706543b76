-- Notifications and device tokens.

CREATE TYPE device_platform AS ENUM ('ios', 'android');

CREATE TABLE notification (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  kind text NOT NULL,
  params jsonb NOT NULL DEFAULT '{}' CHECK (jsonb_typeof(params) = 'object'),
  created_at timestamptz NOT NULL DEFAULT app.get_now(),
  read_at timestamptz,
  FOREIGN KEY (school_id, staff_id) REFERENCES staff_member (school_id, id)
);
CREATE INDEX ON notification (staff_id, created_at DESC, id);
CREATE INDEX ON notification (staff_id) WHERE read_at IS NULL;

CALL internal.permit_reads('notification', 'staff_id = (SELECT app.get_user_id())');
CREATE POLICY update_rows ON notification FOR UPDATE USING (staff_id = (SELECT app.get_user_id()));
GRANT UPDATE (read_at) ON notification TO dawam_runtime;

-- A token ends with its session.
CREATE TABLE device_token (
  token text PRIMARY KEY,
  school_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  session_id uuid NOT NULL UNIQUE,
  platform device_platform NOT NULL,
  FOREIGN KEY (school_id, session_id) REFERENCES auth_session (school_id, id) ON DELETE CASCADE,
  FOREIGN KEY (school_id, staff_id) REFERENCES staff_member (school_id, id)
);
CREATE INDEX ON device_token (staff_id);
CALL internal.permit_reads('device_token', 'staff_id = (SELECT app.get_user_id())');

-- Creating notifications ---------------------------------------------------------------------

-- p_drafts is an array of {"staff_id", "kind", "params"}. Null and disabled recipients are
-- skipped. Each of a recipient's devices gets its own push job, so a retry repeats no other's.
CREATE FUNCTION internal.create_notifications(p_school_id uuid, p_drafts jsonb) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  recipient_ids uuid[];
BEGIN
  WITH created AS (
    INSERT INTO notification (school_id, staff_id, kind, params)
    SELECT p_school_id, draft.staff_id, draft.kind, coalesce(draft.params, '{}')
    FROM jsonb_to_recordset(p_drafts) AS draft (staff_id uuid, kind text, params jsonb)
    JOIN staff_member ON staff_member.id = draft.staff_id
    WHERE staff_member.school_id = p_school_id AND staff_member.active
    RETURNING id, staff_id
  ), queued AS (
    INSERT INTO outbox_job (school_id, kind, payload)
    SELECT p_school_id, 'push',
      jsonb_build_object('notification_id', created.id, 'session_id', session_id)
    FROM created JOIN device_token USING (staff_id)
  )
  SELECT array_agg(DISTINCT staff_id) INTO recipient_ids FROM created;
  IF recipient_ids IS NOT NULL THEN
    PERFORM app.publish('{notifications,me}', NULL, recipient_ids);
  END IF;
END $$;

CREATE FUNCTION internal.notify_staff(
  p_school_id uuid, p_staff_ids uuid[], p_kind text, p_params jsonb DEFAULT '{}'
) RETURNS void LANGUAGE sql AS $$
  SELECT internal.create_notifications(p_school_id, jsonb_agg(
    jsonb_build_object('staff_id', staff_id, 'kind', p_kind, 'params', p_params)
  ))
  FROM (SELECT DISTINCT unnest(p_staff_ids) AS staff_id) AS recipient
$$;

CREATE FUNCTION internal.list_permission_holders(p_school_id uuid, p_permission permission)
RETURNS uuid[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY(
    SELECT staff_id FROM internal.account
    WHERE school_id = p_school_id AND active AND p_permission = ANY (
      internal.list_permissions(staff_id, role, (app.get_now() AT TIME ZONE timezone)::date)
    )
  )
$$;

-- The API's services call the next two. No route passes on a client's recipient or kind.
CREATE FUNCTION app.create_notifications(p_drafts jsonb) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT internal.create_notifications(app.get_school_id(), p_drafts)
$$;

-- The caller is left out.
CREATE FUNCTION app.notify_permission_holders(p_permission permission, p_kind text, p_params jsonb)
RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT internal.notify_staff(
    school_id, array_remove(internal.list_permission_holders(school_id, p_permission), id),
    p_kind, p_params
  )
  FROM internal.caller
$$;

-- A timetable is edited one lesson at a time, so a recent unread notification is not repeated.
CREATE FUNCTION app.notify_timetable_change(p_staff_ids uuid[], p_from_date date) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT app.require_permission('manage_school');
  SELECT internal.notify_staff(app.get_school_id(), ARRAY(
    SELECT unnest(array_remove(p_staff_ids, app.get_user_id()))
    EXCEPT
    SELECT staff_id FROM notification
    WHERE staff_id = ANY (p_staff_ids) AND kind = 'timetable_changed' AND read_at IS NULL
      AND params = jsonb_build_object('from_date', p_from_date)
      AND created_at > app.get_now() - interval '1 hour'
  ), 'timetable_changed', jsonb_build_object('from_date', p_from_date))
$$;

CREATE FUNCTION app.delete_old_notifications() RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT internal.require_worker();
  DELETE FROM notification WHERE created_at < app.get_now() - interval '180 days'
$$;

-- Device tokens ------------------------------------------------------------------------------

-- Moves p_token to the caller's session, from whichever user and school held it.
CREATE FUNCTION app.register_device(p_session_id uuid, p_token text, p_platform device_platform)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM FROM auth_session
  WHERE id = p_session_id AND staff_id = (SELECT id FROM internal.caller) FOR NO KEY UPDATE;
  IF NOT FOUND THEN PERFORM app.raise_error('forbidden'); END IF;
  DELETE FROM device_token WHERE session_id = p_session_id AND token <> p_token;
  INSERT INTO device_token (token, school_id, staff_id, session_id, platform)
  SELECT p_token, school_id, id, p_session_id, p_platform FROM internal.caller
  ON CONFLICT (token) DO UPDATE SET (school_id, staff_id, session_id, platform) =
    (excluded.school_id, excluded.staff_id, excluded.session_id, excluded.platform);
END $$;

-- No row if the session ended or lost its token after the push was queued.
CREATE FUNCTION app.get_push(p_notification_id uuid, p_session_id uuid)
RETURNS TABLE (
  staff_id uuid, token text, platform device_platform, language language_code, kind text,
  params jsonb
) LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT internal.require_worker();
  SELECT staff_id, token, platform, language, kind, params
  FROM notification JOIN device_token USING (staff_id) JOIN staff_detail USING (staff_id)
  WHERE notification.id = p_notification_id AND session_id = p_session_id
$$;

CREATE FUNCTION app.delete_device_token(p_token text) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT internal.require_worker();
  DELETE FROM device_token WHERE token = p_token
$$;
