-- Computed indicators.

-- A cache of app.summarise_days for days at least 14 days old, because a year of sheets is too
-- slow to sum on each request. In each academic year it holds an unbroken run from the first day.
CREATE TABLE day_total (
  school_id uuid NOT NULL REFERENCES school,
  date date NOT NULL,
  present_count bigint NOT NULL,
  absent_count bigint NOT NULL,
  late_count bigint NOT NULL,
  excused_count bigint NOT NULL,
  due_count bigint NOT NULL,
  submitted_count bigint NOT NULL,
  PRIMARY KEY (school_id, date)
);
ALTER TABLE day_total ENABLE ROW LEVEL SECURITY;

CREATE FUNCTION internal.get_day_total_lock_key(p_school_id uuid) RETURNS bigint
LANGUAGE sql STABLE RETURN hashtextextended('day totals ' || p_school_id, 0);

CREATE FUNCTION internal.list_uncached_day_totals(p_school_id uuid, p_from date, p_to date)
RETURNS SETOF day_total LANGUAGE plpgsql STABLE AS $$
DECLARE
  first_date date := (
    SELECT coalesce(max(date) + 1, p_from) FROM day_total
    WHERE school_id = p_school_id AND date BETWEEN p_from AND p_to
  );
BEGIN
  IF first_date <= p_to THEN
    RETURN QUERY
    SELECT p_school_id, date, present_count, absent_count, late_count, excused_count, due_count,
      submitted_count
    FROM app.summarise_days(p_school_id, first_date, p_to);
  END IF;
END $$;

CREATE FUNCTION internal.list_day_totals(p_school_id uuid, p_from date, p_to date)
RETURNS SETOF day_total LANGUAGE sql STABLE AS $$
  SELECT * FROM day_total WHERE school_id = p_school_id AND date BETWEEN p_from AND p_to
  UNION ALL
  SELECT * FROM internal.list_uncached_day_totals(p_school_id, p_from, p_to)
$$;

-- Stores nothing while another transaction holds the lock: its change is not visible yet.
CREATE FUNCTION internal.store_day_totals(p_school_id uuid, p_from date, p_to date) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF pg_try_advisory_xact_lock(internal.get_day_total_lock_key(p_school_id)) THEN
    INSERT INTO day_total
    SELECT * FROM internal.list_uncached_day_totals(p_school_id, p_from, p_to);
  END IF;
END $$;

-- A sheet invalidates the totals from its date on; a calendar or timetable change, all of them.
CREATE FUNCTION internal.invalidate_day_totals() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  changed_school_id uuid;
  from_date date := '-infinity';
BEGIN
  IF TG_TABLE_NAME = 'lesson_sheet' THEN
    changed_school_id := NEW.school_id;
    from_date := NEW.date;
  ELSE
    changed_school_id := app.get_school_id();
  END IF;
  PERFORM pg_advisory_xact_lock_shared(internal.get_day_total_lock_key(changed_school_id));
  DELETE FROM day_total WHERE school_id = changed_school_id AND date >= from_date;
  RETURN NULL;
END $$;

-- Recent sheets skip the trigger. 12 days and not 14 allows for the timezone and for midnight.
CREATE TRIGGER invalidate_day_totals AFTER INSERT OR UPDATE ON lesson_sheet
  FOR EACH ROW WHEN (NEW.date <= app.get_now()::date - 12)
  EXECUTE FUNCTION internal.invalidate_day_totals();

DO $$
DECLARE
  table_name regclass;
BEGIN
  FOREACH table_name IN ARRAY
    '{school,academic_year,term,holiday,bell_schedule,period,lesson}'::regclass[]
  LOOP
    EXECUTE format(
      'CREATE TRIGGER invalidate_day_totals AFTER INSERT OR UPDATE OR DELETE ON %s
       EXECUTE FUNCTION internal.invalidate_day_totals()', table_name);
  END LOOP;
END $$;

-- Weekly totals of the caller's whole school for the computed sources in p_sources, from the start
-- of a year until today. A rate is part_count / total_count; a plain count has no total_count.
CREATE FUNCTION app.count_indicator_weeks(p_year_id uuid, p_sources indicator_source[])
RETURNS TABLE (source indicator_source, week_start date, part_count bigint, total_count bigint)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller_school_id uuid := app.get_school_id();
  from_date date;
  to_date date;
BEGIN
  PERFORM app.require_permission('read_plan');
  SELECT starts_on, least(ends_on, app.get_today()) INTO from_date, to_date
  FROM academic_year WHERE id = p_year_id AND school_id = caller_school_id;

  IF p_sources && '{attendance_rate,sheets_submitted}' THEN
    PERFORM internal.store_day_totals(
      caller_school_id, from_date, least(to_date, app.get_today() - 14)
    );
    RETURN QUERY
    SELECT rate.name::indicator_source, date - app.get_weekday(date),
      sum(rate.part)::bigint, sum(rate.total)::bigint
    FROM internal.list_day_totals(caller_school_id, from_date, to_date), LATERAL (
      VALUES
        (
          'attendance_rate', present_count + late_count,
          present_count + late_count + absent_count + excused_count
        ),
        ('sheets_submitted', submitted_count, due_count)
    ) AS rate (name, part, total)
    WHERE rate.total > 0 GROUP BY 1, 2 ORDER BY 2;
  END IF;

  IF 'covers_filled' = ANY (p_sources) THEN
    RETURN QUERY
    SELECT 'covers_filled'::indicator_source, date - app.get_weekday(date),
      count(cover_teacher_id), count(*)
    FROM app.list_covers(caller_school_id, from_date, to_date)
    WHERE state <> 'not_needed' GROUP BY 2 ORDER BY 2;
  END IF;

  IF 'visits_done' = ANY (p_sources) THEN
    RETURN QUERY
    SELECT 'visits_done'::indicator_source, date - app.get_weekday(date), count(*), NULL::bigint
    FROM visit
    WHERE school_id = caller_school_id AND date BETWEEN from_date AND to_date AND state = 'done'
    GROUP BY 2 ORDER BY 2;
  END IF;
END $$;
