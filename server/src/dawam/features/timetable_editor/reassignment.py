"""Plans the transfer of one teacher's lessons to another. It does not access the database."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from dawam.features.timetable_editor.errors import ReassignmentClashError
from dawam.features.timetable_editor.plan import ONE_DAY, NewLesson, StoredLesson
from dawam.features.timetable_editor.schemas import LessonReassignment


def list_concurrent_class_ids(
    successor: NewLesson, stored_lessons: Collection[StoredLesson], from_date: date
) -> list[UUID]:
    """Return the classes that the teacher of `successor` already has at the same time."""
    return [
        stored.lesson.class_id
        for stored in stored_lessons
        if stored.lesson.teacher_slot == successor.lesson.teacher_slot
        and (next_date := stored.find_next_date(from_date))
        and next_date <= (successor.ends_on or date.max)
        and successor.starts_on <= (stored.ends_on or date.max)
    ]


def plan_reassignment(
    stored_lessons: Collection[StoredLesson], request: LessonReassignment
) -> tuple[dict[StoredLesson, date], list[NewLesson]]:
    """Return the lessons to remove and their successors, which keep any scheduled end date."""
    from_date = request.from_date
    locked_times = {stored.lesson.teacher_slot for stored in stored_lessons if stored.is_locked}
    removed: dict[StoredLesson, date] = {}
    added: list[NewLesson] = []
    clash_count = 0
    for stored in stored_lessons:
        lesson = stored.lesson._replace(teacher_id=request.new_teacher_id)
        is_deferred = stored.is_locked or lesson.teacher_slot in locked_times
        first_date = from_date + ONE_DAY if is_deferred else from_date
        if stored.lesson.teacher_id != request.old_teacher_id or (
            (stored.ends_on or date.max) < first_date
        ):
            continue
        successor = NewLesson(lesson, max(first_date, stored.starts_on), stored.ends_on)
        class_ids = list_concurrent_class_ids(successor, stored_lessons, from_date)
        if class_ids and lesson.class_id not in class_ids:
            clash_count += 1
            continue
        removed[stored] = first_date
        if not class_ids:
            added.append(successor)
    if clash_count and not request.skips_clashes:
        raise ReassignmentClashError(count=clash_count)
    return removed, added
