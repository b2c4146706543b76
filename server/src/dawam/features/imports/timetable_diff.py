"""Describes the difference between stored and imported lessons."""

from collections import Counter, defaultdict
from collections.abc import Callable, Collection, Hashable, Iterable
from uuid import UUID

from dawam.features.imports.schemas import ChangeStatus
from dawam.features.timetable_editor.plan import TimetablePlan, WeeklyLesson

# An added lesson replaces a removed one that has the same key. The first key that pairs them wins.
PAIRING_KEYS: list[tuple[ChangeStatus, Callable[[WeeklyLesson], Hashable]]] = [
    (ChangeStatus.CHANGED, lambda lesson: (lesson.slot, lesson.teacher_id, lesson.subject)),
    (ChangeStatus.MOVED, lambda lesson: (lesson.class_id, lesson.teacher_id, lesson.subject)),
    (ChangeStatus.CHANGED, lambda lesson: lesson.slot),
]


def classify_lessons(plan: TimetablePlan) -> list[tuple[WeeklyLesson, ChangeStatus]]:
    statuses = dict.fromkeys(plan.added, ChangeStatus.NEW)
    unpaired_lessons = [stored.lesson for stored in plan.removed]
    for status, get_key in PAIRING_KEYS:
        removed_by_key = defaultdict(list)
        for lesson in unpaired_lessons:
            removed_by_key[get_key(lesson)].append(lesson)
        for lesson in plan.added:
            if statuses[lesson] == ChangeStatus.NEW and removed_by_key[get_key(lesson)]:
                removed_by_key[get_key(lesson)].pop()
                statuses[lesson] = status
        unpaired_lessons = [lesson for group in removed_by_key.values() for lesson in group]
    return [
        *statuses.items(),
        *((lesson, ChangeStatus.MISSING) for lesson in unpaired_lessons),
        *((lesson, ChangeStatus.UNCHANGED) for lesson in plan.unchanged),
    ]


def find_joint_lessons(
    lessons: Collection[WeeklyLesson], kept_lessons: Iterable[WeeklyLesson]
) -> dict[tuple[UUID, int, int], list[UUID]]:
    """Return the class ids of each teacher slot in `lessons` that has several classes."""
    class_ids: dict[tuple[UUID, int, int], list[UUID]] = {
        lesson.teacher_slot: [] for lesson in lessons
    }
    for lesson in [*lessons, *kept_lessons]:
        class_ids.get(lesson.teacher_slot, []).append(lesson.class_id)
    return {teacher_slot: ids for teacher_slot, ids in class_ids.items() if len(ids) > 1}


def count_co_taught_slots(lessons: Iterable[WeeklyLesson]) -> int:
    return sum(count > 1 for count in Counter(lesson.slot for lesson in lessons).values())
