"""Builds one school: calendar, staff, classes, students, timetable and recorded sheets."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from random import Random

from sqlalchemy import insert
from sqlmodel import Session, SQLModel

from dawam.core.enums import Role
from dawam.features.calendar.models import AcademicYear
from dawam.features.classes.models import Enrolment, SchoolClass, Student
from dawam.features.schools.models import (
    Assignment,
    AssignmentKind,
    School,
    StaffDetail,
    StaffMember,
)
from dawam.features.timetable.models import Lesson
from dev.demo.calendar import add_bells_and_holidays, add_years
from dev.demo.history import record_history
from dev.demo.names import generate_names
from dev.demo.timetable import generate_lessons
from dev.demo_time import DEMO_TIMEZONE

SECTIONS = ["أ", "ب", "ج", "د", "هـ", "و", "ز", "ح", "ط", "ي", "ك", "ل"]
GRADES = (7, 8, 9)

# The keys are those of dev/accounts.json.
KEY_STAFF = {
    "principal": ("عبدالرحمن السبيعي", Role.PRINCIPAL, [AssignmentKind.STUDENT_AFFAIRS]),
    "deputy": ("سلمان القرني", Role.DEPUTY, [AssignmentKind.STAFF_AFFAIRS]),
    "studentAffairsDeputy": ("مشاري الدوسري", Role.DEPUTY, [AssignmentKind.STUDENT_AFFAIRS]),
    "counsellor": ("عماد الشهري", Role.COUNSELLOR, []),
    "gate": ("مبارك العسيري", Role.TEACHER, [AssignmentKind.GATE]),
    "teacher": ("خالد العتيبي", Role.TEACHER, []),
    "secondTeacher": ("سعد الحربي", Role.TEACHER, [AssignmentKind.ACTIVITIES]),
}


@dataclass(frozen=True)
class SchoolSize:
    class_count: int
    teacher_count: int
    student_count: int
    history_day_count: int


@dataclass(frozen=True)
class DemoSchool:
    school: School
    now: datetime
    random: Random
    year: AcademicYear
    previous_year: AcademicYear
    staff: dict[str, StaffMember]
    teachers: list[StaffMember]
    classes: list[SchoolClass]
    # One roster per class, in the order of `classes`.
    rosters: list[list[Student]]
    lessons: list[Lesson]

    @property
    def today(self) -> date:
        return self.now.astimezone(DEMO_TIMEZONE).date()

    def list_rosters_untaught_first(self) -> list[tuple[SchoolClass, list[Student]]]:
        """Return each class with its roster, the demo teacher's classes last."""
        teacher_id = self.staff["teacher"].id
        taught_ids = {lesson.class_id for lesson in self.lessons if lesson.teacher_id == teacher_id}
        return sorted(
            zip(self.classes, self.rosters, strict=True), key=lambda item: item[0].id in taught_ids
        )


def insert_rows(session: Session, rows: Sequence[SQLModel]) -> None:
    """Insert rows of one table in one statement, so that statement triggers run once."""
    session.flush()
    if rows:
        session.exec(insert(type(rows[0])).values([row.model_dump() for row in rows]))


def add_staff_member(
    session: Session, school: School, full_name: str, role: Role, kinds: Sequence[AssignmentKind]
) -> StaffMember:
    member = StaffMember(school_id=school.id, full_name=full_name, role=role)
    session.add(member)
    session.flush()
    email = f"staff.{member.id.hex[:8]}@dawam.example"
    session.add(StaffDetail(school_id=school.id, staff_id=member.id, email=email))
    session.add_all(
        Assignment(school_id=school.id, staff_id=member.id, kind=kind) for kind in kinds
    )
    return member


def add_classes(session: Session, school: School, class_count: int) -> list[SchoolClass]:
    labels = [(grade, section) for section in SECTIONS for grade in GRADES][:class_count]
    classes = [
        SchoolClass(school_id=school.id, grade=grade, section=section)
        for grade, section in sorted(labels, key=lambda label: label[0])
    ]
    insert_rows(session, classes)
    return classes


def add_students(
    session: Session,
    classes: list[SchoolClass],
    student_count: int,
    starts_on: date,
    random: Random,
) -> list[list[Student]]:
    school_id = classes[0].school_id
    names = generate_names(random, first_name_count=2)
    students = [
        Student(school_id=school_id, full_name=next(names), student_no=str(number))
        for number in random.sample(range(1_100_000_000, 1_200_000_000), student_count)
    ]
    insert_rows(session, students)
    rosters = [students[index :: len(classes)] for index in range(len(classes))]
    enrolments = [
        Enrolment(
            school_id=school_id,
            student_id=student.id,
            class_id=school_class.id,
            starts_on=starts_on,
        )
        for school_class, roster in zip(classes, rosters, strict=True)
        for student in roster
    ]
    insert_rows(session, enrolments)
    return rosters


def add_school(session: Session, name: str, size: SchoolSize, now: datetime) -> DemoSchool:
    random = Random(name)
    today = now.astimezone(DEMO_TIMEZONE).date()
    school = School(name=name)
    insert_rows(session, [school])
    previous_year, year = add_years(session, school.id, today, size.history_day_count)
    add_bells_and_holidays(session, school.id, today)

    staff = {key: add_staff_member(session, school, *details) for key, details in KEY_STAFF.items()}
    names = generate_names(random, first_name_count=1)
    teachers = [staff["teacher"], staff["secondTeacher"]]
    while len(teachers) < size.teacher_count:
        teachers.append(add_staff_member(session, school, next(names), Role.TEACHER, []))

    classes = add_classes(session, school, size.class_count)
    rosters = add_students(session, classes, size.student_count, year.starts_on, random)
    lessons = list(generate_lessons(classes, teachers, year.starts_on))
    insert_rows(session, lessons)
    history_start = today - timedelta(days=size.history_day_count)
    record_history(session, school.id, history_start, now, [member.id for member in teachers[:2]])
    return DemoSchool(
        school, now, random, year, previous_year, staff, teachers, classes, rosters, lessons
    )
