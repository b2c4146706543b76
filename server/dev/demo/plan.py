"""The operational plans and self-evaluations of this year and the previous one."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from typing import Any

from sqlmodel import Session, col, select

from dawam.features.calendar.models import AcademicYear
from dawam.features.plan.models import Indicator, IndicatorValue, PlanGoal
from dawam.features.self_evaluation.models import CriterionRating, FrameworkItem, FrameworkLevel
from dev.demo.school import DemoSchool, insert_rows


@dataclass(frozen=True)
class DemoIndicator:
    name: str
    owner_key: str
    target: float
    unit: str
    values: tuple[float, ...] = ()
    direction: str = "higher"
    source: str = "manual"


GOALS = {
    "رفع التحصيل الدراسي في المواد الأساسية": [
        DemoIndicator("إتقان مهارات الرياضيات", "teacher", 85, "%", (62, 66, 65, 71, 76)),
        DemoIndicator("الطلاب المتعثرون", "counsellor", 15, "طالب", (41, 37, 30, 28, 24), "lower"),
    ],
    "تعزيز الانضباط المدرسي": [
        DemoIndicator("حضور الطلاب", "studentAffairsDeputy", 95, "%", source="attendance_rate"),
        DemoIndicator("تغطية حصص الانتظار", "deputy", 95, "%", source="covers_filled"),
        DemoIndicator("حالات التنمر شهريًا", "counsellor", 0, "حالة", (6, 5, 5, 3, 2), "lower"),
    ],
    "تطوير الأداء المهني للمعلمين": [
        DemoIndicator("الزيارات الصفية المنفذة", "deputy", 24, "", source="visits_done"),
        DemoIndicator("ورش التطوير المهني", "principal", 8, "ورشة", (1, 3, 4, 7, 8)),
    ],
    "توثيق الشراكة مع الأسرة والمجتمع": [
        DemoIndicator("حضور مجالس الآباء", "secondTeacher", 70, "%", (38, 46, 57)),
        DemoIndicator("رضا أولياء الأمور", "principal", 90, "%"),
    ],
}

# Evidence by a word of the criterion's title.
EVIDENCE = {
    "تحليل واقعها": "تحليل نتائج العام الماضي واستبانة المنسوبين، ومحضر اعتماد الخطة.",
    "بمؤشرات": "تقرير شهري لتقدم المؤشرات يُناقش في اجتماع فريق الخطة.",
    "زيارات صفية": "جدول الزيارات ونماذج التغذية الراجعة للمعلمين.",
    "الأسرة": "محاضر ثلاثة مجالس للآباء وكشوف حضورها.",
    "استراتيجيات": "سجل الاستراتيجيات ودرسان تطبيقيان في التعلم التعاوني.",
    "القراءة": "نتائج الاختبار التشخيصي وخطة حصص التقوية.",
    "الإعاقة": "رُفع طلب صيانة لإنشاء منحدر عند المدخل الشمالي.",
    "الإخلاء": "نُفذت تجربتا إخلاء، وزمن الأخيرة أربع دقائق.",
}
UNRATED_CRITERION_COUNT = 4


def add_goal(
    session: Session, demo: DemoSchool, goal: PlanGoal, specs: list[DemoIndicator], end_date: date
) -> None:
    """Add `goal` with its indicators, whose values are four weeks apart until `end_date`."""
    indicators = [
        Indicator(
            **vars(spec),
            school_id=demo.school.id,
            goal_id=goal.id,
            owner_id=demo.staff[spec.owner_key].id,
            created_at=goal.created_at + timedelta(minutes=index),
        )
        for index, spec in enumerate(specs)
    ]
    values = [
        IndicatorValue(
            school_id=demo.school.id,
            indicator_id=indicator.id,
            measured_on=end_date - timedelta(weeks=4 * index),
            period="",
            value=value,
        )
        for indicator, spec in zip(indicators, specs, strict=True)
        for index, value in enumerate(reversed(spec.values))
    ]
    for rows in ([goal], indicators, values):
        insert_rows(session, rows)


def seed_plan(session: Session, demo: DemoSchool) -> None:
    for index, (title, specs) in enumerate(GOALS.items()):
        created_at = demo.now - timedelta(days=400 - index)
        fields: dict[str, Any] = {
            "school_id": demo.school.id,
            "title": title,
            "created_at": created_at,
        }
        previous_goal = PlanGoal(academic_year_id=demo.previous_year.id, **fields)
        # The previous year has no sheets, covers or visits to compute from.
        previous_specs = [replace(spec, values=spec.values[:-1]) for spec in specs if spec.values]
        add_goal(session, demo, previous_goal, previous_specs, demo.previous_year.ends_on)
        goal = PlanGoal(academic_year_id=demo.year.id, copied_from_id=previous_goal.id, **fields)
        add_goal(session, demo, goal, specs, demo.today - timedelta(days=4))


def build_rating(year: AcademicYear, criterion: FrameworkItem, rating: int) -> CriterionRating:
    return CriterionRating(
        school_id=year.school_id,
        academic_year_id=year.id,
        criterion_id=criterion.id,
        rating=rating,
        evidence=next((text for word, text in EVIDENCE.items() if word in criterion.title), ""),
    )


def seed_self_evaluation(session: Session, demo: DemoSchool) -> None:
    criteria = session.exec(
        select(FrameworkItem)
        .where(FrameworkItem.school_id == demo.school.id)
        .where(FrameworkItem.level == FrameworkLevel.CRITERION)
        .order_by(col(FrameworkItem.position), col(FrameworkItem.english_title))
    ).all()
    ratings = []
    for index, criterion in enumerate(criteria):
        previous_rating = demo.random.choice([1, 2, 2, 3, 3, 3, 3, 4])
        ratings.append(build_rating(demo.previous_year, criterion, previous_rating))
        if index < len(criteria) - UNRATED_CRITERION_COUNT:
            rating = min(previous_rating + demo.random.randrange(2), 4)
            ratings.append(build_rating(demo.year, criterion, rating))
    insert_rows(session, ratings)
