"""Compares the stored lessons with the desired ones. It does not access the database."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass, field
from datetime import date, timedelta
from itertools import product
from typing import NamedTuple
from uuid import UUID

ONE_DAY = timedelta(days=1)


class Slot(NamedTuple):
    class_id: UUID
    weekday: int
    period_index: int


class WeeklyLesson(NamedTuple):
    """One teacher in one slot. Co-teachers and joint lessons are several of these."""

    class_id: UUID
    weekday: int
    period_index: int
    teacher_id: UUID
    subject: str
    room: str | None = None

    @property
    def slot(self) -> Slot:
        return Slot(self.class_id, self.weekday, self.period_index)

    @property
    def teacher_slot(self) -> tuple[UUID, int, int]:
        return self.teacher_id, self.weekday, self.period_index


class StoredLesson(NamedTuple):
    id: UUID
    lesson: WeeklyLesson
    starts_on: date
    ends_on: date | None
    is_locked: bool

    def find_next_date(self, from_date: date) -> date | None:
        """Return the first occurrence from `from_date` on that may still change, if any."""
        first_date = from_date + ONE_DAY if self.is_locked else from_date
        next_date = get_next_occurrence(self.lesson.weekday, max(first_date, self.starts_on))
        return next_date if next_date <= (self.ends_on or date.max) else None


class NewLesson(NamedTuple):
    lesson: WeeklyLesson
    starts_on: date
    ends_on: date | None = None


@dataclass
class TimetablePlan:
    """Each added or removed lesson maps to the first date on which that change applies."""

    added: dict[WeeklyLesson, date] = field(default_factory=dict)
    removed: dict[StoredLesson, date] = field(default_factory=dict)
    unchanged: set[WeeklyLesson] = field(default_factory=set)

    def list_new_lessons(self) -> list[NewLesson]:
        return [NewLesson(lesson, starts_on) for lesson, starts_on in self.added.items()]


def get_next_occurrence(weekday: int, from_date: date) -> date:
    """Return the first date on or after `from_date` that is `weekday`, where 0 is Sunday."""
    return from_date + timedelta(days=(weekday - from_date.isoweekday()) % 7)


def find_deferred_slots(
    stored_lessons: Iterable[StoredLesson], lessons: Iterable[WeeklyLesson]
) -> set[Slot]:
    """Return the slots that hold a locked lesson, or whose new teacher is held by one."""
    locked_lessons = [stored.lesson for stored in stored_lessons if stored.is_locked]
    locked_teacher_slots = {lesson.teacher_slot for lesson in locked_lessons}
    return {lesson.slot for lesson in locked_lessons} | {
        lesson.slot for lesson in lessons if lesson.teacher_slot in locked_teacher_slots
    }


def build_plan(
    stored_lessons: Collection[StoredLesson],
    lessons: Collection[WeeklyLesson],
    slots: Iterable[Slot],
    from_date: date,
) -> TimetablePlan:
    """Plan for `slots` to hold only `lessons` from `from_date` on."""
    desired_lessons = set(lessons)
    deferred_slots = find_deferred_slots(stored_lessons, lessons)
    first_dates = {
        slot: from_date + ONE_DAY if slot in deferred_slots else from_date for slot in slots
    }
    plan = TimetablePlan()
    for stored in stored_lessons:
        first_date = first_dates.get(stored.lesson.slot)
        if first_date is None or (stored.ends_on or date.max) < first_date:
            continue
        if (
            stored.lesson in desired_lessons
            and stored.ends_on is None
            and stored.starts_on <= get_next_occurrence(stored.lesson.weekday, first_date)
        ):
            plan.unchanged.add(stored.lesson)
        else:
            plan.removed[stored] = first_date
    plan.added = {
        lesson: first_dates[lesson.slot] for lesson in lessons if lesson not in plan.unchanged
    }
    return plan


def list_class_slots(class_ids: Iterable[UUID]) -> list[Slot]:
    """Return every possible slot of `class_ids`, to replace those classes' whole weeks."""
    return [Slot(*values) for values in product(class_ids, range(7), range(1, 13))]
