"""Exit permits in each state, and two open classroom passes."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import text
from sqlmodel import Session

from dawam.features.exits.models import ExitPermit, PermitState
from dev.demo.school import DemoSchool, insert_rows

MINUTES_PER_DAY = 24 * 60

# The state, the window's start in minutes from now, the reason and the collector.
PERMITS = [
    (PermitState.ISSUED, -10, "موعد في المستشفى", "والده"),
    (PermitState.ISSUED, 110, "مراجعة الأحوال المدنية", "أخوه الأكبر"),
    (PermitState.USED, -20, "ارتفاع في الحرارة", "والده"),
    (PermitState.REQUESTED, -5, "يشكو من ألم في البطن", "والدته"),
    (PermitState.ISSUED, -100, "ظرف عائلي", "عمه"),
    (PermitState.REVOKED, 50, "موعد طبيب الأسنان", "والده"),
    (PermitState.USED, 120 - MINUTES_PER_DAY, "موعد طبيب الأسنان", "والده"),
    (PermitState.USED, 90 - 7 * MINUTES_PER_DAY, "المشاركة في مسابقة القرآن", None),
]

START_PASS = text("""
    INSERT INTO classroom_pass (
        school_id, class_id, date, period_index, student_id, destination, started_by, started_at,
        expires_at
    )
    SELECT :school_id, class_id, date, period_index, :student_id,
        CAST(:destination AS pass_destination), teacher_id,
        greatest(starts_at, :started_at), ends_at
    FROM app.resolve_lessons(:school_id, :today, :today)
    WHERE class_id = :class_id AND starts_at <= :now AND ends_at > :now LIMIT 1
""")


def seed_exits(session: Session, demo: DemoSchool) -> None:
    # Outside the demo teacher's classes where possible, so that their sheets stay as seeded.
    rosters = demo.list_rosters_untaught_first()[:3]
    students = [
        student for row in zip(*(roster for _, roster in rosters), strict=False) for student in row
    ]
    permits = []
    for (state, start_minute, reason, collector), student in zip(
        PERMITS, students[3:], strict=False
    ):
        valid_from = demo.now + timedelta(minutes=start_minute)
        permit = ExitPermit(
            school_id=demo.school.id,
            student_id=student.id,
            state=state,
            reason=reason,
            collector=collector,
            valid_from=valid_from,
            valid_until=valid_from + timedelta(minutes=90),
        )
        if state is PermitState.REQUESTED:
            permit.requested_by = demo.teachers[-1].id
        else:
            permit.decided_by = demo.staff["studentAffairsDeputy"].id
            permit.decided_at = min(demo.now, valid_from) - timedelta(minutes=10)
        if state is PermitState.USED:
            permit.scanned_by = demo.staff["gate"].id
            permit.used_at = valid_from + timedelta(minutes=11)
            permit.idempotency_key = uuid4()
        permits.append(permit)
    insert_rows(session, permits)

    passes = zip(rosters, ("clinic", "toilet"), (9, 3), strict=False)
    for (school_class, roster), destination, minute_count in passes:
        parameters = {
            "school_id": demo.school.id,
            "class_id": school_class.id,
            "student_id": roster[0].id,
            "destination": destination,
            "started_at": demo.now - timedelta(minutes=minute_count),
            "today": demo.today,
            "now": demo.now,
        }
        session.connection().execute(START_PASS, parameters)
