"""Guardian contacts, late arrivals and excuses."""

from datetime import timedelta

from sqlalchemy import text
from sqlmodel import Session

from dawam.features.attendance.models import AdminMark
from dawam.features.sheets.models import EntryOrigin
from dawam.features.students.models import GuardianContact
from dev.demo.school import DemoSchool, insert_rows

# The first and last day of each excuse, counted from today.
EXCUSES = [
    (-1, 1, "إجازة مرضية بتقرير طبي"),
    (0, 0, "موعد في المستشفى"),
    (2, 3, "المشاركة في مسابقة الرياضيات"),
    (-8, -6, "ظرف عائلي"),
]

# Administration confirms the lateness that teachers marked in the first period of recent days.
RECORD_LATE_ARRIVALS = text("""
    INSERT INTO admin_mark (
        school_id, student_id, origin, starts_on, ends_on, first_period_index, last_period_index,
        arrived_at, recorded_by, recorded_at
    )
    SELECT :school_id, student_id, 'late_arrival', date, date, 1, 1, arrived_at, :deputy_id,
        arrived_at
    FROM sheet_entry, LATERAL (
        SELECT updated_at + (4 + abs(hashtext(concat(student_id, date)) % 25)) * interval '1 minute'
    ) AS arrival (arrived_at)
    WHERE school_id = :school_id AND date BETWEEN :from_date AND :today AND period_index = 1
        AND attendance = 'late' AND source = 'teacher' AND arrived_at <= :now
""")


def seed_students(session: Session, demo: DemoSchool) -> None:
    deputy_id = demo.staff["studentAffairsDeputy"].id
    students = [student for roster in demo.rosters for student in roster]
    contacts = [
        GuardianContact(
            school_id=demo.school.id,
            student_id=student.id,
            phone=f"050000{index:04}",
            full_name=student.full_name.split(maxsplit=1)[1],
        )
        for index, student in enumerate(students)
    ]
    insert_rows(session, contacts)

    session.connection().execute(
        RECORD_LATE_ARRIVALS,
        {
            "school_id": demo.school.id,
            "deputy_id": deputy_id,
            "from_date": demo.today - timedelta(days=7),
            "today": demo.today,
            "now": demo.now,
        },
    )

    # Outside the demo teacher's classes where possible, so that their sheets stay as seeded.
    rosters = demo.list_rosters_untaught_first()
    excuses = [
        AdminMark(
            school_id=demo.school.id,
            student_id=roster[-1].id,
            origin=EntryOrigin.EXCUSE,
            starts_on=demo.today + timedelta(days=first_day),
            ends_on=demo.today + timedelta(days=last_day),
            reason=reason,
            recorded_by=deputy_id,
            recorded_at=demo.now + timedelta(days=min(first_day, 0), hours=-2),
        )
        for (first_day, last_day, reason), (_, roster) in zip(EXCUSES, rosters, strict=False)
    ]
    insert_rows(session, excuses)
