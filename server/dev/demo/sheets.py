from sqlalchemy import text
from sqlmodel import Session

from dev.demo.school import DemoSchool

CURRENT_LESSON = """
    FROM app.resolve_lessons(:school_id, :today, :today) AS lesson
    WHERE teacher_id = :teacher_id AND starts_at <= :now AND ends_at > :now
"""
LOCK_SHEET = text(
    f"SELECT internal.lock_sheet(:school_id, class_id, date, period_index) {CURRENT_LESSON}"
)
# The second student of the demo teacher's current lesson arrived late, says the deputy.
RECORD_LATE_ARRIVAL = text(f"""
    INSERT INTO sheet_entry (
        school_id, class_id, date, period_index, student_id, attendance, attendance_at, source,
        recorded_by, updated_at
    )
    SELECT :school_id, lesson.class_id, date, period_index, (
            SELECT student_id FROM enrolment JOIN student ON student.id = student_id
            WHERE class_id = lesson.class_id ORDER BY full_name OFFSET 1 LIMIT 1
        ), 'late', :now, 'admin', :deputy_id, greatest(starts_at, :now - interval '3 minutes')
    {CURRENT_LESSON}
""")


def seed_admin_entries(session: Session, demo: DemoSchool) -> None:
    parameters = {
        "school_id": demo.school.id,
        "teacher_id": demo.staff["teacher"].id,
        "deputy_id": demo.staff["studentAffairsDeputy"].id,
        "today": demo.today,
        "now": demo.now,
    }
    session.connection().execute(LOCK_SHEET, parameters)
    session.connection().execute(RECORD_LATE_ARRIVAL, parameters)
