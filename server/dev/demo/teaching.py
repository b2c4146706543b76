"""Strategy logs and gifted nominations."""

from datetime import timedelta
from itertools import product

from sqlmodel import Session

from dawam.features.nominations.models import GiftedNomination, NominationState
from dawam.features.strategies.models import StrategyLog
from dev.demo.school import DemoSchool, insert_rows
from dev.demo_time import get_weekday

STRATEGIES = [
    ("التعلم التعاوني", "مجموعات رباعية، وعرضت كل مجموعة حلها على السبورة."),
    ("حل المشكلات", "مسألة من الحياة اليومية. تحتاج خطوة التحقق إلى وقت أطول."),
    ("التعلم التعاوني", ""),
    ("فكر-زاوج-شارك", "شارك طلاب لا يشاركون عادة."),
    ("بطاقة الخروج", "سؤال واحد في آخر خمس دقائق."),
    ("حل المشكلات", ""),
    ("التعلم التعاوني", ""),
]

# The teacher's key, reason, evidence, state and the reviewer's note.
NOMINATIONS = [
    (
        "teacher",
        "يحل المسائل غير المألوفة بأكثر من طريقة، ويشرحها لزملائه.",
        "المركز الأول في مسابقة الرياضيات على مستوى المدرسة.",
        NominationState.SUBMITTED,
        "",
    ),
    (
        "secondTeacher",
        "شغف بالتجريب، وأسئلة تتجاوز المنهج.",
        "صمّم نموذجًا لتنقية المياه وعرضه في معرض العلوم.",
        NominationState.SUBMITTED,
        "",
    ),
    (
        "teacher",
        "سرعة في التعلم وقدرة على اكتشاف الأنماط.",
        "أنهى تمارين الإثراء للفصل كاملًا في ثلاثة أسابيع.",
        NominationState.ACCEPTED,
        "سيُضم إلى برنامج الإثراء، وأُبلغ ولي الأمر.",
    ),
    (
        "teacher",
        "دقة في الحساب الذهني.",
        "درجة كاملة في اختبار قصير.",
        NominationState.DECLINED,
        "نحتاج شواهد من أكثر من موقف. يمكن إعادة الترشيح لاحقًا.",
    ),
]


def seed_strategy_logs(session: Session, demo: DemoSchool) -> None:
    """Each of the first six teachers logs one lesson a day for two weeks."""
    lessons = {(lesson.teacher_id, lesson.weekday): lesson for lesson in demo.lessons}
    logs = []
    for days_ago, (index, teacher) in product(range(1, 15), enumerate(demo.teachers[:6])):
        day = demo.today - timedelta(days=days_ago)
        if lesson := lessons.get((teacher.id, get_weekday(day))):
            strategy, notes = STRATEGIES[(days_ago - 1 + index) % len(STRATEGIES)]
            logs.append(
                StrategyLog(
                    school_id=demo.school.id,
                    teacher_id=lesson.teacher_id,
                    lesson_id=lesson.id,
                    date=day,
                    strategy=strategy,
                    notes=notes,
                )
            )
    insert_rows(session, logs)


def seed_nominations(session: Session, demo: DemoSchool) -> None:
    rosters = {item.id: roster for item, roster in zip(demo.classes, demo.rosters, strict=True)}
    class_ids = {lesson.teacher_id: lesson.class_id for lesson in demo.lessons}
    for index, (key, reason, evidence, state, note) in enumerate(NOMINATIONS):
        teacher_id = demo.staff[key].id
        created_at = demo.now - timedelta(days=1 + 3 * index)
        is_reviewed = state is not NominationState.SUBMITTED
        session.add(
            GiftedNomination(
                school_id=demo.school.id,
                student_id=rosters[class_ids[teacher_id]][index].id,
                teacher_id=teacher_id,
                reason=reason,
                evidence=evidence,
                state=state,
                created_at=created_at,
                reviewed_by=demo.staff["counsellor"].id if is_reviewed else None,
                reviewed_at=created_at + timedelta(days=1) if is_reviewed else None,
                review_note=note,
            )
        )
