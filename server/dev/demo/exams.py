"""Three exams of the demo teacher: one graded, one partly graded and one not yet printed."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from typing import Any
from uuid import uuid4

from sqlmodel import Session

from dawam.core.queries import parse_sql
from dawam.features.classes.models import Student
from dawam.features.exams.models import Exam, ExamSeat, OmrResult
from dawam.features.exams.queries import NEXT_EXAM_NUMBER
from dawam.features.exams.schemas import OPTION_COUNT
from dawam.features.grades.models import Assessment, AssessmentKind, Score
from dev.demo.school import DemoSchool, insert_rows

# The text, the options and the index of the correct one.
Question = tuple[str, list[str], int]

FRACTION_QUESTIONS: list[Question] = [
    ("ما أبسط صورة للكسر 6/8؟", ["3/4", "2/3", "1/2", "4/5"], 0),
    ("ما ناتج جمع 1/2 و 1/4؟", ["2/6", "1/8", "3/4", "1"], 2),
    ("أي الكسور الآتية هو الأكبر؟", ["1/3", "2/5", "1/2", "5/6"], 3),
    ("ما الكسر العشري المكافئ للكسر 3/5؟", ["0.3", "0.35", "0.5", "0.6"], 3),
    ("ما مقلوب الكسر 2/7؟", ["7/2", "2/7", "1/7", "5/7"], 0),
    ("ما ناتج ضرب 2/3 في 9؟", ["3", "4", "6", "18"], 2),
    ("ما النسبة المئوية التي تساوي الربع؟", ["25%", "4%", "40%", "75%"], 0),
    ("ما ناتج قسمة 4 على النصف؟", ["2", "4", "8", "16"], 2),
    ("قرأ فهد ثلث كتاب عدد صفحاته 90. كم صفحة بقيت له؟", ["30", "60", "45", "87"], 1),
    ("أي الأعداد الآتية غير نسبي؟", ["النصف", "الصفر", "جذر 9", "جذر 2"], 3),
]
KEY_ONLY_QUESTIONS: list[Question] = [("", [""] * 4, int(key)) for key in "20131023302110323012"]


@dataclass(frozen=True)
class ExamPlan:
    title: str
    questions: list[Question]
    days_ago: int
    graded_share: float


EXAM_PLANS = [
    ExamPlan("اختبار الأعداد النسبية", FRACTION_QUESTIONS, 0, 0.4),
    ExamPlan("اختبار الوحدة الثالثة", KEY_ONLY_QUESTIONS, 6, 1),
    ExamPlan("مراجعة الكسور", FRACTION_QUESTIONS[:5], -2, 0),
]


def generate_answers(demo: DemoSchool, questions: list[Question]) -> list[int | None]:
    """Simulate a student. Every third question is harder."""
    ability = demo.random.uniform(0.5, 1)
    return [
        correct
        if demo.random.random() < ability - (0.3 if index % 3 == 2 else 0)
        else demo.random.choice([*range(OPTION_COUNT), None])
        for index, (_, _, correct) in enumerate(questions)
    ]


def add_results(
    session: Session, demo: DemoSchool, exam: Exam, plan: ExamPlan, roster: list[Student]
) -> None:
    course = exam.model_dump(include={"school_id", "class_id", "subject"})
    seats, results, scores = [], [], []
    for number, student in enumerate(roster, start=1):
        fields = {"student_id": student.id, **course}
        seats.append(ExamSeat(exam_id=exam.id, seat_number=number, **fields))
        if number > plan.graded_share * len(roster):
            continue
        answers = generate_answers(demo, plan.questions)
        pairs = zip(answers, plan.questions, strict=True)
        score = Decimal(sum(answer == correct for answer, (_, _, correct) in pairs))
        results.append(
            OmrResult(exam_id=exam.id, scan_id=uuid4(), answers=answers, score=score, **fields)
        )
        scores.append(Score(assessment_id=exam.assessment_id, value=score, **fields))
    for rows in (seats, results, scores):
        insert_rows(session, rows)


def seed_exams(session: Session, demo: DemoSchool) -> None:
    teacher = demo.staff["teacher"]
    subjects = {
        item.class_id: item.subject for item in demo.lessons if item.teacher_id == teacher.id
    }
    taught_classes = [
        (school_class.id, roster)
        for school_class, roster in zip(demo.classes, demo.rosters, strict=True)
        if school_class.id in subjects
    ]
    for plan, (class_id, roster) in zip(EXAM_PLANS, reversed(taught_classes), strict=False):
        course: dict[str, Any] = {
            "school_id": demo.school.id,
            "class_id": class_id,
            "subject": subjects[class_id],
        }
        assessment = Assessment(
            teacher_id=teacher.id,
            kind=AssessmentKind.QUIZ,
            title=plan.title,
            max_score=Decimal(len(plan.questions)),
            date=demo.today - timedelta(days=plan.days_ago),
            created_at=demo.now,
            **course,
        )
        exam = Exam(
            assessment_id=assessment.id,
            questions=[
                {"id": str(uuid4()), "text": text, "options": options, "correct": correct}
                for text, options, correct in plan.questions
            ],
            is_key_only=plan.questions is KEY_ONLY_QUESTIONS,
            exam_number=session.scalar(parse_sql(NEXT_EXAM_NUMBER)),
            is_printed=plan.graded_share > 0,
            **course,
        )
        insert_rows(session, [assessment])
        insert_rows(session, [exam])
        if exam.is_printed:
            add_results(session, demo, exam, plan, roster)
