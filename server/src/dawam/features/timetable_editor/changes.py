"""The one write path of the timetable, shared by the editor and the import."""

from collections.abc import Collection, Iterable, Mapping
from datetime import date

from pydantic_core import to_json

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.live import publish_topics
from dawam.core.queries import run_sql
from dawam.features.timetable.notifications import notify_timetable_change
from dawam.features.timetable_editor.errors import TimetableHistoryLockedError
from dawam.features.timetable_editor.plan import (
    NewLesson,
    Slot,
    StoredLesson,
    TimetablePlan,
    WeeklyLesson,
    build_plan,
)

LOCK_TIMETABLE = "SELECT pg_advisory_xact_lock(hashtextextended('timetable:' || :school_id, 0))"

LIST_STORED_LESSONS = """
    SELECT id, class_id, weekday, period_index, teacher_id, subject, room, starts_on, ends_on,
        CAST(:from_date AS date) = :today AND app.is_lesson_locked(lesson, :today) AS is_locked
    FROM lesson
    WHERE (ends_on IS NULL OR ends_on >= :from_date) AND (
        CAST(:weekdays AS integer[]) IS NULL
        OR weekday = ANY (:weekdays) AND period_index = ANY (CAST(:period_indexes AS integer[]))
    )
"""

# One statement, so that the triggers on lesson see the finished change and no partial state.
WRITE_LESSONS = """
    WITH removed AS (
        SELECT * FROM json_to_recordset(CAST(:removed AS json)) AS item (id uuid, first_date date)
    ), deleted AS (
        DELETE FROM lesson USING removed WHERE lesson.id = removed.id AND starts_on >= first_date
    ), ended AS (
        UPDATE lesson SET ends_on = first_date - 1
        FROM removed WHERE lesson.id = removed.id AND starts_on < first_date
    )
    INSERT INTO lesson (
        school_id, class_id, weekday, period_index, teacher_id, subject, room, starts_on, ends_on
    )
    SELECT :school_id, class_id, weekday, period_index, teacher_id, subject, room, starts_on,
        ends_on
    FROM json_populate_recordset(CAST(NULL AS lesson), CAST(:added AS json))
"""


async def lock_timetable(context: Context) -> None:
    """Serialise the school's timetable writes until the transaction ends."""
    context.require_permission(Permission.MANAGE_SCHOOL)
    await run_sql(context.session, LOCK_TIMETABLE, school_id=str(context.user.school_id))


async def list_stored_lessons(
    context: Context, from_date: date, slots: Collection[Slot] | None = None
) -> list[StoredLesson]:
    """Return the lessons that are in effect on `from_date` or start after it.

    With `slots`, return only those of any class in the same weekdays and periods.
    """
    if from_date < context.today:
        raise TimetableHistoryLockedError(f"from_date {from_date} is before {context.today}.")
    rows = await run_sql(
        context.session,
        LIST_STORED_LESSONS,
        from_date=from_date,
        today=context.today,
        weekdays=slots and list({slot.weekday for slot in slots}),
        period_indexes=slots and list({slot.period_index for slot in slots}),
    )
    return [
        StoredLesson(lesson_id, WeeklyLesson._make(fields), starts_on, ends_on, is_locked)
        for lesson_id, *fields, starts_on, ends_on, is_locked in rows
    ]


async def write_lessons(
    context: Context,
    from_date: date,
    removed: Mapping[StoredLesson, date],
    added: Collection[NewLesson],
) -> None:
    """End each `removed` lesson before its date, insert `added`, and notify the teachers."""
    if not added and not removed:
        return
    removed_rows = [{"id": stored.id, "first_date": day} for stored, day in removed.items()]
    added_rows = [
        lesson._asdict() | {"starts_on": starts_on, "ends_on": ends_on}
        for lesson, starts_on, ends_on in added
    ]
    await run_sql(
        context.session,
        WRITE_LESSONS,
        school_id=context.user.school_id,
        removed=to_json(removed_rows).decode(),
        added=to_json(added_rows).decode(),
    )
    await publish_topics(
        context, "timetable", "sheets", "me", "dashboard", "classes", "setup", "grades"
    )
    teacher_ids = {item.lesson.teacher_id for item in removed} | {
        item.lesson.teacher_id for item in added
    }
    await notify_timetable_change(context, teacher_ids, from_date)


async def plan_timetable_changes(
    context: Context,
    from_date: date,
    lessons: Collection[WeeklyLesson],
    cleared_slots: Iterable[Slot] = (),
) -> TimetablePlan:
    """Return what `apply_timetable_changes` would do, without writing."""
    slots = [*cleared_slots, *(lesson.slot for lesson in lessons)]
    stored_lessons = await list_stored_lessons(context, from_date, slots)
    return build_plan(stored_lessons, lessons, slots, from_date)


async def apply_timetable_changes(
    context: Context,
    from_date: date,
    lessons: Collection[WeeklyLesson],
    cleared_slots: Iterable[Slot] = (),
) -> TimetablePlan:
    """From `from_date` on, make each slot of `lessons` and `cleared_slots` hold only `lessons`.

    Identical lessons and all other slots are untouched. A slot whose lesson is locked today
    changes from tomorrow. Checking for clashes is the caller's responsibility.
    """
    await lock_timetable(context)
    plan = await plan_timetable_changes(context, from_date, lessons, cleared_slots)
    await write_lessons(context, from_date, plan.removed, plan.list_new_lessons())
    return plan
