from datetime import date, timedelta

from sqlmodel import Session

from dawam.features.schools.models import StaffMember
from dawam.features.visits.default_rubric import DEFAULT_RUBRIC
from dawam.features.visits.models import Visit, VisitState
from dev.demo.school import DemoSchool, insert_rows
from dev.demo_time import get_weekday

MAX_DONE_COUNT = 18
RATING_WEIGHTS = {2: 2, 3: 8, 4: 10, "not_observed": 1}
STRENGTHS = [
    "تمهيد مشوّق ربط الدرس بمواقف من حياة الطلاب، وتوزيع عادل للأسئلة على المجموعات.",
    "إدارة هادئة للصف، وتعزيز فوري رفع مشاركة الطلاب المترددين.",
    "تسلسل واضح للأفكار، وتوظيف جيد للسبورة وأوراق العمل.",
]
RECOMMENDATIONS = [
    "تخصيص الدقائق الخمس الأخيرة لغلق الدرس ببطاقة خروج، وإعداد مهمة إثرائية للمتفوقين.",
    "إطالة وقت الانتظار بعد السؤال، وتنويع أدوات التقويم أثناء الحصة.",
    "نقل التجربة إلى الزملاء في درس تطبيقي خلال هذا الفصل.",
]


def list_school_days(demo: DemoSchool, offsets: range) -> list[date]:
    days = (demo.today + timedelta(days=offset) for offset in offsets)
    return [day for day in days if get_weekday(day) in demo.school.weekdays]


def build_visit(
    demo: DemoSchool, visitor_key: str, teachers: list[StaffMember], day: date
) -> Visit:
    """Visit the first of `teachers` who has a lesson on `day`, and remove them from the list."""
    teacher, lesson = next(
        (teacher, lesson)
        for teacher in teachers
        for lesson in demo.lessons
        if lesson.teacher_id == teacher.id and lesson.weekday == get_weekday(day)
    )
    teachers.remove(teacher)
    school_class = next(item for item in demo.classes if item.id == lesson.class_id)
    return Visit(
        school_id=demo.school.id,
        visitor_id=demo.staff[visitor_key].id,
        teacher_id=teacher.id,
        date=day,
        period_index=lesson.period_index,
        school_class=school_class.model_dump(mode="json", include={"id", "grade", "section"}),
        subject=lesson.subject,
        rubric=DEFAULT_RUBRIC.model_dump()["sections"],
    )


def rate_items(demo: DemoSchool, item_ids: list[str]) -> dict[str, object]:
    weights = list(RATING_WEIGHTS.values())
    ratings = demo.random.choices(list(RATING_WEIGHTS), weights, k=len(item_ids))
    return dict(zip(item_ids, ratings, strict=True))


def seed_visits(session: Session, demo: DemoSchool) -> None:
    """Complete a visit to about half the teachers. The principal has started today's visit."""
    teachers = list(demo.teachers)
    past_days = list_school_days(demo, range(-1, -28, -1))
    visits = []
    for index, day in enumerate(past_days[: min(len(teachers) // 2, MAX_DONE_COUNT)]):
        visit = build_visit(demo, "deputy" if index % 2 else "principal", teachers, day)
        visit.state = VisitState.DONE
        visit.ratings = rate_items(demo, DEFAULT_RUBRIC.item_ids)
        visit.strengths = STRENGTHS[index % len(STRENGTHS)]
        visit.recommendations = RECOMMENDATIONS[index % len(RECOMMENDATIONS)]
        visits.append(visit)

    upcoming_days = list_school_days(demo, range(10))[:6:2]
    upcoming = [build_visit(demo, "principal", teachers, day) for day in upcoming_days]
    upcoming[0].ratings = rate_items(demo, DEFAULT_RUBRIC.item_ids[:5])
    insert_rows(session, visits + upcoming)
