from collections.abc import Collection, Mapping
from datetime import date

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.queries import fetch_value
from dawam.features.timetable_editor import changes, queries
from dawam.features.timetable_editor.errors import ClassClashError, TeacherClashError
from dawam.features.timetable_editor.plan import Slot, StoredLesson, WeeklyLesson, build_plan
from dawam.features.timetable_editor.reassignment import plan_reassignment
from dawam.features.timetable_editor.schemas import (
    LessonReassignment,
    SlotAddress,
    SlotUpdate,
    TimetableChange,
    TimetableWeek,
)


async def get_week(context: Context, from_date: date) -> TimetableWeek:
    context.require_permission(Permission.MANAGE_SCHOOL)
    week_json = await fetch_value(
        context.session,
        queries.GET_WEEK,
        school_id=context.user.school_id,
        from_date=from_date,
        today=context.today,
    )
    return TimetableWeek.model_validate_json(week_json)


def summarise_change(
    removed: Mapping[StoredLesson, date], added: Collection[object]
) -> TimetableChange:
    return TimetableChange(
        added_count=len(added),
        removed_count=len(removed),
        is_deferred=any(stored.is_locked for stored in removed),
    )


def check_clashes(update: SlotUpdate, concurrent_lessons: Collection[StoredLesson]) -> None:
    """Refuse an unconfirmed clash with `concurrent_lessons`, all those of that period."""
    lessons = [item.lesson for item in concurrent_lessons if item.find_next_date(update.from_date)]
    slot_teacher_ids = {item.teacher_id for item in lessons if item.class_id == update.class_id}
    busy_teacher_ids = {item.teacher_id for item in lessons} - slot_teacher_ids
    if slot_teacher_ids.difference(update.teacher_ids) and not update.replaces_lesson:
        raise ClassClashError
    if busy_teacher_ids.intersection(update.teacher_ids) and not update.is_joint:
        raise TeacherClashError


async def save_slot(context: Context, update: SlotUpdate) -> TimetableChange:
    slot = Slot(update.class_id, update.weekday, update.period_index)
    await changes.lock_timetable(context)
    stored_lessons = await changes.list_stored_lessons(context, update.from_date, [slot])
    check_clashes(update, stored_lessons)
    lessons = [
        WeeklyLesson(*slot, teacher_id, update.subject, update.room)
        for teacher_id in update.teacher_ids
    ]
    plan = build_plan(stored_lessons, lessons, [slot], update.from_date)
    await changes.write_lessons(context, update.from_date, plan.removed, plan.list_new_lessons())
    return summarise_change(plan.removed, plan.added)


async def clear_slot(context: Context, address: SlotAddress) -> TimetableChange:
    slot = Slot(address.class_id, address.weekday, address.period_index)
    plan = await changes.apply_timetable_changes(context, address.from_date, [], [slot])
    return summarise_change(plan.removed, plan.added)


async def reassign_lessons(context: Context, request: LessonReassignment) -> TimetableChange:
    await changes.lock_timetable(context)
    stored_lessons = await changes.list_stored_lessons(context, request.from_date)
    removed, added = plan_reassignment(stored_lessons, request)
    await changes.write_lessons(context, request.from_date, removed, added)
    return summarise_change(removed, added)
