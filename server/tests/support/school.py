from datetime import date, time
from itertools import count

from dawam.core.enums import Role
from dawam.features.calendar.models import AcademicYear, BellSchedule, Holiday, Term
from dawam.features.classes.models import Enrolment, SchoolClass, Student
from dawam.features.covers.models import TeacherAbsence
from dawam.features.schools.models import Assignment, School, StaffDetail, StaffMember
from dawam.features.sheets.keys import format_sheet_id
from dawam.features.timetable.models import CoverAssignment, Lesson
from dev.demo.calendar import add_bell_schedule
from tests.support.factory import TODAY, generate_email

YEAR_START, YEAR_END = date(2026, 8, 23), date(2027, 6, 24)

# Each kind of user: a role and its assignments.
PROFILES = {
    "principal": ("principal", []),
    "deputy": ("deputy", []),
    "staff_affairs_deputy": ("deputy", ["staff_affairs"]),
    "student_affairs_deputy": ("deputy", ["student_affairs"]),
    "counsellor": ("counsellor", []),
    "teacher": ("teacher", []),
    "student_affairs": ("teacher", ["student_affairs"]),
    "gate": ("teacher", ["gate"]),
    "activities": ("teacher", ["activities"]),
    "plan": ("teacher", ["plan"]),
}


def list_other_profiles(*profiles):
    return [profile for profile in PROFILES if profile not in profiles]


def add_user(factory, school_id, profile, full_name="سالم الحربي"):
    role, kinds = PROFILES[profile]
    member = factory.add(StaffMember(school_id=school_id, full_name=full_name, role=Role(role)))
    factory.add(
        StaffDetail(school_id=school_id, staff_id=member.id, email=generate_email()),
        *(Assignment(school_id=school_id, staff_id=member.id, kind=kind) for kind in kinds),
    )
    return factory.sign_in(member)


class SchoolFixture:
    """A school in term, with seven 45-minute periods from 07:00 and a recess after the third.

    `teacher` teaches `school_class` (7-A, with three `students`) on Mondays in period 3, which is
    under way: that is `lesson`, and today's sheet is `sheet_id`. `other_class` (8-B) has
    `other_student` and no lessons.
    """

    def __init__(self, factory):
        self.factory = factory
        self.record = factory.add(School(name="متوسطة الاختبار"))
        self.id = self.record.id
        self.student_numbers = count(1001)
        year_fields = {"school_id": self.id, "starts_on": YEAR_START, "ends_on": YEAR_END}
        self.year = factory.add(AcademicYear(name="1448", **year_fields))
        self.term = factory.add(Term(name="الفصل", academic_year_id=self.year.id, **year_fields))
        self.bell_schedule = BellSchedule(school_id=self.id, name="المعتاد")
        add_bell_schedule(factory.session, self.bell_schedule, time(7), 45)

        self.school_class = self.add_class(7, "أ")
        self.other_class = self.add_class(8, "ب")
        self.students = [self.add_student(name) for name in ("أحمد علي", "بدر فهد", "تركي سعد")]
        self.other_student = self.add_student("ماجد سعيد", self.other_class)
        self.teacher = self.add_user("teacher", "خالد العتيبي")
        self.lesson = self.add_lesson(self.teacher)
        self.sheet_id = self.get_sheet_id()

    def add_user(self, profile, full_name="سالم الحربي"):
        """Add a staff member of one of `PROFILES`, signed in. A new teacher has no classes."""
        return add_user(self.factory, self.id, profile, full_name)

    def add_class(self, grade, section):
        return self.factory.add(SchoolClass(school_id=self.id, grade=grade, section=section))

    def add_student(self, full_name, school_class=None):
        student_no = str(next(self.student_numbers))
        student = self.factory.add(
            Student(school_id=self.id, full_name=full_name, student_no=student_no)
        )
        class_id = (school_class or self.school_class).id
        self.factory.add(
            Enrolment(
                school_id=self.id, student_id=student.id, class_id=class_id, starts_on=YEAR_START
            )
        )
        return student

    def add_lesson(self, teacher, school_class=None, **fields):
        defaults = {"weekday": 1, "period_index": 3, "subject": "رياضيات", "starts_on": YEAR_START}
        class_id = (school_class or self.school_class).id
        return self.factory.add(
            Lesson(school_id=self.id, class_id=class_id, teacher_id=teacher.id, **defaults | fields)
        )

    def add_holiday(self, starts_on, ends_on=None):
        return self.factory.add(
            Holiday(
                school_id=self.id, name="إجازة", starts_on=starts_on, ends_on=ends_on or starts_on
            )
        )

    def add_cover(self, cover_teacher, day=TODAY, period_index=3):
        """Have `cover_teacher` stand in for `teacher`, who is absent in that period only."""
        cover = self.factory.add(
            CoverAssignment(
                school_id=self.id,
                date=day,
                period_index=period_index,
                absent_teacher_id=self.teacher.id,
                cover_teacher_id=cover_teacher.id,
                state="assigned",
            )
        )
        self.factory.add(
            TeacherAbsence(
                school_id=self.id,
                staff_id=self.teacher.id,
                starts_on=day,
                ends_on=day,
                first_period_index=period_index,
                last_period_index=period_index,
            )
        )
        return cover

    def get_sheet_id(self, day=TODAY, period_index=3, school_class=None):
        return format_sheet_id((school_class or self.school_class).id, day, period_index)

    def mark_student(self, user, student, sheet_id=None, edited_at=None, **fields):
        """Send one edit of a sheet, by default today's in period 3."""
        edit = {"student_id": student.id, "edited_at": edited_at or self.factory.clock.now}
        path = f"/sheets/{sheet_id or self.sheet_id}/entries"
        return user.put(path, {"edits": [edit | fields]})
