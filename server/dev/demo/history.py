"""Recorded sheets. Marks come from hashes, so the same school always gets the same history."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

# Lessons under way stay drafts or unopened, and a few finished ones were never opened.
RECORD_SHEETS = text("""
    WITH sheet AS (
        INSERT INTO lesson_sheet (
            school_id, class_id, date, period_index, teacher_ids, subject, room, starts_at, ends_at,
            is_recorded, state, submitted_at
        )
        SELECT :school_id, class_id, date, period_index, teacher_ids, subject, room, starts_at,
            ends_at, true, CASE WHEN is_submitted THEN 'submitted' ELSE 'draft' END::sheet_state,
            CASE WHEN is_submitted THEN starts_at + interval '6 minutes' END
        FROM app.resolve_sheets(:school_id, :from_date, CAST(:now AS date)),
            LATERAL (SELECT abs(hashtext(concat(room, date, period_index)) % 100) AS roll) AS dice,
            LATERAL (SELECT ends_at <= :now AND roll >= 5 OR roll >= 45 AS is_submitted) AS outcome
        WHERE starts_at <= :now AND roll >= 2
            AND NOT (ends_at > :now AND teacher_ids && CAST(:unopened_teacher_ids AS uuid[]))
        ORDER BY date, period_index
        ON CONFLICT DO NOTHING
        RETURNING *
    )
    INSERT INTO sheet_entry (
        school_id, class_id, date, period_index, student_id, attendance, participation, behaviour,
        source, recorded_by, updated_at
    )
    SELECT sheet.school_id, sheet.class_id, date, period_index, student_id,
        CASE
            WHEN day_roll < absence_limit THEN 'absent'
            WHEN day_roll < absence_limit + 6 THEN 'excused'
            WHEN day_roll >= 970 AND period_index = 1 OR lesson_roll < 4 THEN 'late'
            WHEN lesson_roll < 6 THEN 'absent'
            ELSE 'present'
        END::attendance,
        CASE WHEN day_roll < absence_limit + 6 OR lesson_roll < 10 THEN 0
            WHEN lesson_roll >= 800 THEN 1 WHEN lesson_roll < 40 THEN -1 ELSE 0 END,
        CASE WHEN day_roll < absence_limit + 6 THEN 0
            WHEN lesson_roll BETWEEN 740 AND 820 THEN 1
            WHEN lesson_roll BETWEEN 30 AND 45 THEN -1 ELSE 0 END,
        'teacher', teacher_ids[1], starts_at
    FROM sheet
    JOIN enrolment ON enrolment.class_id = sheet.class_id
        AND app.includes_date(starts_on, ends_on, date)
    JOIN student ON student.id = student_id,
    LATERAL (
        SELECT abs(hashtext(concat(student_no, date)) % 1000) AS day_roll,
            abs(hashtext(concat(student_no, date, period_index)) % 1000) AS lesson_roll,
            CASE WHEN hashtext(student_no) % 60 = 0 THEN 450
                ELSE 8 + abs(hashtext(date::text) % 20) END AS absence_limit
    ) AS dice
    WHERE enrolment.school_id = :school_id
    ORDER BY date, period_index, sheet.class_id
""")


def record_history(
    session: Session,
    school_id: UUID,
    from_date: date,
    now: datetime,
    unopened_teacher_ids: list[UUID],
) -> None:
    """Record the sheets from `from_date` to `now`, but not those teachers' current lessons."""
    session.flush()
    session.connection().execute(
        RECORD_SHEETS,
        {
            "school_id": school_id,
            "from_date": from_date,
            "now": now,
            "unopened_teacher_ids": unopened_teacher_ids,
        },
    )
