-- Rules for editing the calendar, enrolments and the timetable.
-- The triggers here keep an edit of the timetable, calendar or classes from altering history.

-- Timetable ----------------------------------------------------------------------------------

-- True if today's occurrence of p_lesson can no longer change: its sheet is recorded, or its
-- teacher had it when the period started and may hold offline edits. A lesson that was created
-- after that bell stays open to correction until its sheet is recorded.
CREATE FUNCTION app.is_lesson_locked(p_lesson lesson, p_today date) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF p_lesson.weekday <> app.get_weekday(p_today)
    OR NOT app.includes_date(p_lesson.starts_on, p_lesson.ends_on, p_today)
  THEN
    RETURN false;
  END IF;
  RETURN EXISTS (
    SELECT FROM lesson_sheet
    WHERE (class_id, date, period_index) = (p_lesson.class_id, p_today, p_lesson.period_index)
      AND is_recorded
  ) OR EXISTS (
    SELECT FROM app.resolve_periods(p_lesson.school_id, p_today, p_today)
    WHERE period_index = p_lesson.period_index AND starts_at <= app.get_now()
      AND starts_at > coalesce(p_lesson.created_at, '-infinity')
  );
END $$;

-- Refuses a write that adds or removes occurrences of p_lesson from p_from_date on, if one of
-- them is past or locked.
CREATE FUNCTION app.check_lesson_change(p_lesson lesson, p_from_date date) RETURNS void
LANGUAGE plpgsql STABLE AS $$
DECLARE
  today date := app.get_today();
BEGIN
  IF p_from_date < today OR p_from_date = today AND app.is_lesson_locked(p_lesson, today) THEN
    PERFORM app.raise_error('timetable_history_locked');
  END IF;
END $$;

CREATE FUNCTION internal.protect_lesson_history() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NOT row_security_active(TG_RELID) THEN RETURN NULL; END IF;

  IF to_jsonb(OLD) - 'ends_on' = to_jsonb(NEW) - 'ends_on' THEN
    IF OLD.ends_on IS DISTINCT FROM NEW.ends_on THEN
      PERFORM app.check_lesson_change(OLD, least(OLD.ends_on, NEW.ends_on) + 1),
        app.check_lesson_change(NEW, least(OLD.ends_on, NEW.ends_on) + 1);
    END IF;
    RETURN NULL;
  END IF;

  IF TG_OP <> 'INSERT' THEN PERFORM app.check_lesson_change(OLD, OLD.starts_on); END IF;
  IF TG_OP <> 'DELETE' THEN
    PERFORM app.check_lesson_change(NEW, NEW.starts_on);
    IF (SELECT archived FROM school_class WHERE id = NEW.class_id) THEN
      PERFORM app.raise_error('lesson_class_archived');
    END IF;
    IF NOT (SELECT active FROM staff_member WHERE id = NEW.teacher_id) THEN
      PERFORM app.raise_error('lesson_teacher_disabled');
    END IF;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER protect_history AFTER INSERT OR UPDATE OR DELETE ON lesson
  FOR EACH ROW EXECUTE FUNCTION internal.protect_lesson_history();

-- Classes ------------------------------------------------------------------------------------

-- A lesson that ends today does not count: it may be locked, and nothing could remove it.
CREATE FUNCTION internal.check_class_empty() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  today date := app.get_today();
BEGIN
  IF row_security_active(TG_RELID) AND (
    EXISTS (SELECT FROM enrolment WHERE class_id = NEW.id AND (ends_on IS NULL OR ends_on >= today))
    OR EXISTS (SELECT FROM lesson WHERE class_id = NEW.id AND (ends_on IS NULL OR ends_on > today))
  ) THEN
    PERFORM app.raise_error('class_not_empty');
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER check_empty AFTER UPDATE OF archived ON school_class
  FOR EACH ROW WHEN (NEW.archived) EXECUTE FUNCTION internal.check_class_empty();

-- Calendar -----------------------------------------------------------------------------------

CREATE FUNCTION internal.check_terms_inside_years() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF row_security_active(TG_RELID) AND EXISTS (
    SELECT FROM term JOIN academic_year ON academic_year.id = term.academic_year_id
    WHERE term.starts_on < academic_year.starts_on OR term.ends_on > academic_year.ends_on
  ) THEN
    PERFORM app.raise_error('term_outside_year');
  END IF;
  RETURN NULL;
END $$;
CREATE CONSTRAINT TRIGGER check_terms AFTER INSERT OR UPDATE ON term INITIALLY DEFERRED
  FOR EACH ROW EXECUTE FUNCTION internal.check_terms_inside_years();
CREATE CONSTRAINT TRIGGER check_terms AFTER UPDATE ON academic_year INITIALLY DEFERRED
  FOR EACH ROW EXECUTE FUNCTION internal.check_terms_inside_years();

-- Refuses to take p_dates out of the school calendar if one of them has a recorded sheet.
CREATE FUNCTION app.check_dates_unrecorded(p_dates datemultirange) RETURNS void
LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF EXISTS (
    SELECT FROM unnest(p_dates) AS dates
    JOIN lesson_sheet ON date >= lower(dates) AND date < upper(dates) AND is_recorded
  ) THEN
    PERFORM app.raise_error('date_has_attendance');
  END IF;
END $$;

CREATE FUNCTION internal.protect_term_history() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF row_security_active(TG_RELID) THEN
    PERFORM app.check_dates_unrecorded(
      datemultirange(daterange(OLD.starts_on, OLD.ends_on, '[]'))
      - (SELECT coalesce(range_agg(daterange(starts_on, ends_on, '[]')), '{}') FROM term)
    );
  END IF;
  RETURN NULL;
END $$;
CREATE CONSTRAINT TRIGGER protect_history AFTER UPDATE OR DELETE ON term INITIALLY DEFERRED
  FOR EACH ROW EXECUTE FUNCTION internal.protect_term_history();

CREATE FUNCTION internal.protect_holiday_history() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF row_security_active(TG_RELID) THEN
    PERFORM app.check_dates_unrecorded(datemultirange(daterange(NEW.starts_on, NEW.ends_on, '[]')));
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER protect_history AFTER INSERT OR UPDATE ON holiday
  FOR EACH ROW EXECUTE FUNCTION internal.protect_holiday_history();
