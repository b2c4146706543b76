"""The one write path of the timetable, shared by the editor and the import."""

from collections.abc import Collection, Iterable
from datetime import date

from pydantic_core import to_json

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.live import publish_topics
from dawam.core.queries import run_sql
from dawam.features.timetable.notifications import notify_timetable_change
from dawam.features.timetable_editor.errors import TimetableHistoryLockedError
from dawam.features.timetable_editor.plan import (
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
    FROM lesson WHERE ends_on IS NULL OR ends_on >= :from_date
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
        school_id, class_id, weekday, period_index, teacher_id, subject, room, starts_on
    )
    SELECT :school_id, class_id, weekday, period_index, teacher_id, subject, room, starts_on
    FROM json_populate_recordset(CAST(NULL AS lesson), CAST(:added AS json))
"""


async def lock_timetable(context: Context) -> None:
    """Serialise the school's timetable writes until the transaction ends."""
    context.require_permission(Permission.MANAGE_SCHOOL)
    await run_sql(context.session, LOCK_TIMETABLE, school_id=str(context.user.school_id))


async def list_stored_lessons(context: Context, from_date: date) -> list[StoredLesson]:
    """Return the lessons that are in effect on `from_date` or start after it."""
    if from_date < context.today:
        raise TimetableHistoryLockedError(f"from_date {from_date} is before {context.today}.")
    rows = await run_sql(
        context.session, LIST_STORED_LESSONS, from_date=from_date, today=context.today
    )
    return [
        StoredLesson(lesson_id, WeeklyLesson(*fields), starts_on, ends_on, is_locked)
        for lesson_id, *fields, starts_on, ends_on, is_locked in rows
    ]


async def write_plan(context: Context, plan: TimetablePlan) -> None:
    if not plan.added and not plan.removed:
        return
    removed = [{"id": stored.id, "first_date": day} for stored, day in plan.removed.items()]
    added = [lesson._asdict() | {"starts_on": day} for lesson, day in plan.added.items()]
    await run_sql(
        context.session,
        WRITE_LESSONS,
        school_id=context.user.school_id,
        removed=to_json(removed).decode(),
        added=to_json(added).decode(),
    )
    await publish_topics(context, "timetable", "sheets", "me", "dashboard", "classes", "setup")


async def plan_timetable_changes(
    context: Context,
    from_date: date,
    lessons: Collection[WeeklyLesson],
    cleared_slots: Iterable[Slot] = (),
) -> TimetablePlan:
    """Return what `apply_timetable_changes` would do, without writing."""
    return build_plan(
        await list_stored_lessons(context, from_date), lessons, cleared_slots, from_date
    )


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
    await write_plan(context, plan)
    changed_lessons = [*plan.added, *(stored.lesson for stored in plan.removed)]
    teacher_ids = (lesson.teacher_id for lesson in changed_lessons)
    await notify_timetable_change(context, teacher_ids, from_date)
    return plan
