from dawam.features.visits.schemas import Rubric, RubricItem, RubricSection

# Each section and each of its items is an id, an Arabic title and an English title.
SECTIONS = {
    ("planning", "التخطيط", "Planning"): [
        ("preparation", "إعداد الدرس وفق الخطة الزمنية", "The lesson is prepared and on schedule"),
        ("objectives", "وضوح الأهداف وقابليتها للقياس", "Objectives are clear and measurable"),
        ("strategy", "ملاءمة الاستراتيجية لأهداف الدرس", "The strategy suits the objectives"),
    ],
    ("delivery", "التنفيذ", "Delivery"): [
        ("opening", "تمهيد يثير الدافعية", "The opening motivates students"),
        ("method", "تسلسل العرض وسلامة المادة العلمية", "The explanation is ordered and accurate"),
        ("real_life_links", "ربط الدرس بواقع الطلاب", "The lesson is linked to real life"),
        ("aids", "توظيف الوسائل والتقنية", "Aids and technology are used well"),
        ("activities", "إشراك الطلاب في أنشطة هادفة", "Activities involve the students"),
        ("differences", "مراعاة الفروق الفردية", "Individual differences are catered for"),
        ("closure", "غلق الدرس بما يثبّت أفكاره", "The closure reinforces the main ideas"),
    ],
    ("management", "إدارة الصف", "Classroom management"): [
        ("environment", "تهيئة بيئة آمنة ومحفزة", "The environment is safe and encouraging"),
        ("communication", "التواصل الإيجابي مع الطلاب", "Communication is positive"),
        ("time", "استثمار وقت الحصة", "Lesson time is used well"),
    ],
    ("assessment", "التقويم", "Assessment"): [
        ("feedback", "تقديم تغذية راجعة فورية", "Feedback is prompt"),
        ("records", "توثيق سجلات المتابعة", "Records are up to date"),
        ("variety", "تنويع أساليب التقويم", "Assessment methods are varied"),
    ],
}

DEFAULT_RUBRIC = Rubric(
    sections=[
        RubricSection(
            id=section_id,
            title=title,
            english_title=english_title,
            items=[RubricItem(id=item[0], title=item[1], english_title=item[2]) for item in items],
        )
        for (section_id, title, english_title), items in SECTIONS.items()
    ]
)
