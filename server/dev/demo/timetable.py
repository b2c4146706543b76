"""A full timetable without clashes.

Each class has every track once a day. Tracks rotate by class, and a teacher takes at most seven
consecutive classes of one subject, so no teacher is due in two classes at once.
"""

from collections.abc import Iterator
from datetime import date
from itertools import product
from math import ceil

from dawam.features.classes.models import SchoolClass
from dawam.features.schools.models import StaffMember
from dawam.features.timetable.models import Lesson
from dev.demo.calendar import PERIOD_COUNT
from dev.demo_time import DEMO_WEEKDAYS

# Each track's subject from Sunday to Thursday.
TRACKS = [
    ["علوم"] * 5,
    ["لغتي"] * 5,
    ["دراسات إسلامية"] * 5,
    ["إنجليزي"] * 5,
    ["اجتماعيات", "مهارات رقمية"] * 2 + ["اجتماعيات"],
    ["رياضيات"] * 5,
    ["تربية بدنية", "تربية فنية"] * 2 + ["تربية بدنية"],
]
# The first teacher of a school teaches the first subject.
SUBJECT_ORDER = [
    *["رياضيات", "علوم", "لغتي", "دراسات إسلامية", "إنجليزي"],
    *["تربية بدنية", "اجتماعيات", "مهارات رقمية", "تربية فنية"],
]
CORE_SUBJECT_COUNT = 5


def assign_teachers(teachers: list[StaffMember], class_count: int) -> dict[str, list[StaffMember]]:
    """Give each subject the teachers it needs, then share the rest among the daily subjects."""
    subjects = SUBJECT_ORDER * ceil(class_count / PERIOD_COUNT)
    subjects += SUBJECT_ORDER[: CORE_SUBJECT_COUNT + 1] + SUBJECT_ORDER[:CORE_SUBJECT_COUNT] * 9
    teachers_by_subject: dict[str, list[StaffMember]] = {subject: [] for subject in SUBJECT_ORDER}
    for teacher, subject in zip(teachers, subjects, strict=False):
        teachers_by_subject[subject].append(teacher)
    return teachers_by_subject


def generate_lessons(
    classes: list[SchoolClass], teachers: list[StaffMember], starts_on: date
) -> Iterator[Lesson]:
    teachers_by_subject = assign_teachers(teachers, len(classes))
    for (class_index, school_class), weekday, period_index in product(
        enumerate(classes), DEMO_WEEKDAYS, range(1, PERIOD_COUNT + 1)
    ):
        subject = TRACKS[(period_index + 5 * class_index + 2 * weekday) % len(TRACKS)][weekday]
        subject_teachers = teachers_by_subject[subject]
        yield Lesson(
            school_id=school_class.school_id,
            class_id=school_class.id,
            teacher_id=subject_teachers[class_index * len(subject_teachers) // len(classes)].id,
            weekday=weekday,
            period_index=period_index,
            subject=subject,
            room=str(class_index + 1),
            starts_on=starts_on,
        )
