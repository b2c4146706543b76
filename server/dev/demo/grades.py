"""Assessments, homework and scores."""

from datetime import timedelta
from decimal import Decimal

from sqlalchemy import text
from sqlmodel import Session

from dawam.features.grades.models import Assessment, AssessmentKind
from dev.demo.school import DemoSchool, insert_rows
from dev.demo_time import get_weekday

# Kind, title, max_score, and the day counted from this week's Sunday.
ASSESSMENTS = [
    (AssessmentKind.EXAM, "اختبار نهاية الفصل", 40, -35),
    (AssessmentKind.HOMEWORK, "تمارين الدرس الأول", 1, -26),
    (AssessmentKind.QUIZ, "اختبار قصير 1", 10, -20),
    (AssessmentKind.HOMEWORK, "مراجعة الوحدة الأولى", None, -14),
    (AssessmentKind.COURSEWORK, "مشروع الوحدة", 10, -12),
    (AssessmentKind.EXAM, "اختبار الفترة", 20, -6),
    (AssessmentKind.HOMEWORK, "ورقة عمل الوحدة الثانية", 2, -4),
    (AssessmentKind.QUIZ, "اختبار قصير 2", 10, -3),
    (AssessmentKind.HOMEWORK, "تمارين صفحة 48", None, 0),
]
HOMEWORK_DURATION = timedelta(days=4)

# A student's level and each score's deviation come from hashes of the name, so every run agrees.
# Recent assessments are only partly entered.
INSERT_SCORES = text("""
    INSERT INTO score (
        assessment_id, student_id, school_id, class_id, subject, value, is_absent, done
    )
    SELECT assessment.id, student_id, assessment.school_id, class_id, subject,
        CASE WHEN kind <> 'homework' AND deviation > 0
            THEN round(least(level + deviation, 100) * max_score / 50) / 2 END,
        kind <> 'homework' AND deviation = 0,
        CASE WHEN kind = 'homework' THEN level + deviation > 62 END
    FROM assessment JOIN enrolment USING (class_id) JOIN student ON student.id = student_id,
        LATERAL (
            SELECT 95 - (abs(hashtext(full_name) % 8) ^ 2)::integer AS level,
                abs(hashtext(full_name || subject || title) % 24) AS deviation
        ) AS result
    WHERE assessment.id = ANY (:ids) AND date < :today
        AND (date < :recent_date OR full_name < 'غ')
""")


def seed_grades(session: Session, demo: DemoSchool) -> None:
    week_start = demo.today - timedelta(days=get_weekday(demo.today))
    teacher_ids = {(lesson.class_id, lesson.subject): lesson.teacher_id for lesson in demo.lessons}
    assessments = []
    for kind, title, max_score, day_offset in ASSESSMENTS:
        day = week_start + timedelta(days=day_offset)
        assessments += [
            Assessment(
                school_id=demo.school.id,
                class_id=class_id,
                subject=subject,
                teacher_id=teacher_id,
                kind=kind,
                title=title,
                max_score=Decimal(max_score) if max_score else None,
                date=day,
                due_on=day + HOMEWORK_DURATION if kind is AssessmentKind.HOMEWORK else None,
                created_at=demo.now,
            )
            for (class_id, subject), teacher_id in teacher_ids.items()
        ]
    insert_rows(session, assessments)
    session.connection().execute(
        INSERT_SCORES,
        {
            "ids": [assessment.id for assessment in assessments],
            "today": demo.today,
            "recent_date": week_start - timedelta(days=3),
        },
    )
