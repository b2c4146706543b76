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
