"""Incidents, referrals and counselling cases."""

from datetime import timedelta

from sqlmodel import Session

from dawam.features.classes.models import Student
from dawam.features.counselling.models import CaseNote, CaseNoteKind, CounsellingCase, Incident
from dawam.features.notifications.models import Notification
from dev.demo.school import DemoSchool, insert_rows

# The student's index, the age in days, category, severity, note and action taken.
REFERRALS = [
    (0, 0, "bullying", 4, "يسخر من زميله أمام الفصل ويأخذ أدواته.", "نُقل إلى مقعد آخر."),
    (1, 1, "skipping", 2, "لم يعد إلى الفصل بعد الفسحة.", "تنبيه شفهي."),
]
HANDLED_INCIDENTS = [
    (1, 7, "skipping", 2, "وُجد في الساحة وقت الحصة.", "تنبيه شفهي."),
    (2, 12, "fighting", 3, "تشاجر مع زميله عند باب الفصل.", "فُصل بينهما."),
]
RECORDED_INCIDENTS = [
    (3, 1, "disruption", 1, "يقاطع الشرح باستمرار.", "حديث معه بعد الحصة."),
    (4, 4, "phone", 2, "استخدم الجوال أثناء الاختبار القصير.", "سُلّم الجوال للوكيل."),
]

# The student's index, topic, the opening's summary and the next follow-up, in days from today.
CASES = [
    (2, "سلوك عدواني مع الزملاء", "تكرر الشجار خلال شهر، ومعلموه يلاحظون سرعة غضبه.", -1),
    (5, "تراجع المستوى الدراسي", "انخفضت درجاته في الرياضيات والعلوم منذ بداية الفصل.", 0),
    (6, "قلق من الاختبارات", "يشكو من الأرق قبل الاختبارات.", 6),
    (7, "تأخر صباحي متكرر", "يصل بعد بداية الحصة الأولى أغلب الأيام.", None),
]
FOLLOW_UP_NOTES = [
    (8, "جلسة فردية. اتفقنا على خطة أسبوعية يراجعها مع رائد الفصل.", False),
    (6, "تحدث عن ظرف أسري يؤثر في نومه، وطلب ألا يعلم به أحد.", True),
    (4, "اتصلت بولي الأمر، وأبدى تعاونه في المتابعة من المنزل.", False),
]


def add_incidents(session: Session, demo: DemoSchool, students: list[Student]) -> None:
    incidents = []
    for row in (*REFERRALS, *HANDLED_INCIDENTS, *RECORDED_INCIDENTS):
        index, age, category, severity, note, action_taken = row
        incident = Incident(
            school_id=demo.school.id,
            student_id=students[index].id,
            recorded_by=demo.staff["teacher"].id,
            category=category,
            severity=severity,
            note=note,
            action_taken=action_taken,
            at=demo.now - timedelta(days=age, minutes=25 + index * 7),
        )
        if row not in RECORDED_INCIDENTS:
            incident.referred_at = incident.at
        if row in HANDLED_INCIDENTS:
            incident.handled_at = incident.at + timedelta(hours=2)
            incident.handled_by = demo.staff["counsellor"].id
            incident.outcome = "جلست مع الطالب وأُخذ عليه تعهد، وأُبلغ ولي أمره."
        incidents.append(incident)
    insert_rows(session, incidents)
    notifications = [
        Notification(
            school_id=demo.school.id,
            staff_id=demo.staff["counsellor"].id,
            kind="incident_referred",
            params={"incident_id": str(incident.id)},
            created_at=incident.at,
        )
        for incident in incidents[: len(REFERRALS)]
    ]
    insert_rows(session, notifications)


def build_note(
    demo: DemoSchool, case: CounsellingCase, kind: CaseNoteKind, age: int, text: str
) -> CaseNote:
    return CaseNote(
        school_id=demo.school.id,
        case_id=case.id,
        author_id=demo.staff["counsellor"].id,
        kind=kind,
        date=demo.today - timedelta(days=age),
        text=text,
        created_at=demo.now - timedelta(days=age),
    )


def add_cases(session: Session, demo: DemoSchool, students: list[Student]) -> None:
    cases, notes = [], []
    for case_index, (student_index, topic, summary, day_offset) in enumerate(CASES):
        case = CounsellingCase(
            school_id=demo.school.id,
            student_id=students[student_index].id,
            topic=topic,
            opened_at=demo.now - timedelta(days=12),
        )
        notes.append(build_note(demo, case, CaseNoteKind.OPENING, 12, summary))
        for age, text, is_confidential in FOLLOW_UP_NOTES[: len(FOLLOW_UP_NOTES) - case_index]:
            note = build_note(demo, case, CaseNoteKind.FOLLOW_UP, age, text)
            note.is_confidential = is_confidential
            notes.append(note)
        if day_offset is None:
            case.closed_at = demo.now - timedelta(days=1)
            notes.append(build_note(demo, case, CaseNoteKind.CLOSING, 1, "انتظم حضوره أسبوعين."))
        else:
            case.follow_up_on = demo.today + timedelta(days=day_offset)
        cases.append(case)
    insert_rows(session, cases)
    insert_rows(session, notes)


def seed_counselling(session: Session, demo: DemoSchool) -> None:
    teacher_id = demo.staff["teacher"].id
    class_ids = {lesson.class_id for lesson in demo.lessons if lesson.teacher_id == teacher_id}
    rosters = [
        roster
        for school_class, roster in zip(demo.classes, demo.rosters, strict=True)
        if school_class.id in class_ids
    ]
    students = [student for row in zip(*rosters, strict=False) for student in row]
    add_incidents(session, demo, students)
    add_cases(session, demo, students)
