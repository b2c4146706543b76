-- Uploaded files.
-- The bytes are in the media gateway, under the row's id. A file belongs to one record at most.

CREATE TABLE media (
  id uuid PRIMARY KEY,
  school_id uuid NOT NULL,
  uploaded_by uuid NOT NULL,
  content_type text NOT NULL,
  -- Maintained by internal.track_media_owner.
  is_attached boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT app.get_now(),
  UNIQUE (school_id, id),
  FOREIGN KEY (school_id, uploaded_by) REFERENCES staff_member (school_id, id)
);
CREATE INDEX ON media (created_at) WHERE NOT is_attached;

CALL internal.permit_reads('media', $$NOT is_attached AND uploaded_by = (SELECT app.get_user_id())$$);
CREATE POLICY insert_rows ON media FOR INSERT
  WITH CHECK (NOT is_attached AND uploaded_by = (SELECT app.get_user_id()));
GRANT INSERT ON media TO dawam_runtime;

-- A record may take only the caller's own unattached upload. Otherwise anyone who knew a key
-- could read its file by putting the key on a record of theirs.
-- TG_ARGV holds the key's column and a LIKE pattern for the content type.
CREATE FUNCTION internal.track_media_owner() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  old_key uuid := to_jsonb(OLD) ->> TG_ARGV[0];
  new_key uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  UPDATE media SET is_attached = false WHERE id = old_key;
  IF new_key IS NOT NULL THEN
    UPDATE media SET is_attached = true
    WHERE id = new_key AND NOT is_attached AND content_type LIKE TG_ARGV[1]
      AND uploaded_by = coalesce(app.get_user_id(), uploaded_by);
    IF NOT FOUND THEN PERFORM app.raise_error('media_unavailable'); END IF;
  END IF;
  RETURN NULL;
END $$;

-- Makes p_column of p_table own a file: whoever can read the row can read the file.
-- The foreign key is deferred so that an unknown key fails in the trigger, with its error code.
CREATE PROCEDURE internal.attach_media(p_table regclass, p_column text, p_content_type_pattern text)
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format($sql$
    ALTER TABLE %1$s ADD FOREIGN KEY (school_id, %2$s) REFERENCES media (school_id, id)
      DEFERRABLE INITIALLY DEFERRED;
    CREATE UNIQUE INDEX ON %1$s (%2$s) WHERE %2$s IS NOT NULL;
    CREATE POLICY select_by_%1$s_%2$s ON media FOR SELECT
      USING (EXISTS (SELECT FROM %1$s WHERE %2$s = media.id));
    CREATE TRIGGER attach_%2$s AFTER INSERT ON %1$s FOR EACH ROW WHEN (NEW.%2$s IS NOT NULL)
      EXECUTE FUNCTION internal.track_media_owner(%2$L, %3$L);
    CREATE TRIGGER attach_changed_%2$s AFTER UPDATE ON %1$s
      FOR EACH ROW WHEN (NEW.%2$s IS DISTINCT FROM OLD.%2$s)
      EXECUTE FUNCTION internal.track_media_owner(%2$L, %3$L);
    CREATE TRIGGER detach_%2$s AFTER DELETE ON %1$s FOR EACH ROW WHEN (OLD.%2$s IS NOT NULL)
      EXECUTE FUNCTION internal.track_media_owner(%2$L, %3$L);
  $sql$, p_table, p_column, p_content_type_pattern);
END $$;

CALL internal.attach_media('student', 'photo_key', 'image/%');

-- For the worker: deletes the rows that are over a day old and belong to no record, then returns
-- those of p_keys that have no row.
CREATE FUNCTION app.collect_orphan_media(p_keys uuid[]) RETURNS SETOF uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF app.get_user_id() IS NOT NULL THEN PERFORM app.raise_error('forbidden'); END IF;
  DELETE FROM media WHERE NOT is_attached AND created_at < app.get_now() - interval '1 day';
  RETURN QUERY
  SELECT key FROM unnest(p_keys) AS key WHERE NOT EXISTS (SELECT FROM media WHERE id = key);
END $$;
