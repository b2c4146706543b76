"""Compares a timetable file with the stored lessons of the file's classes, which it replaces."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from anyio import to_thread
from sqlalchemy import Row

from dawam.core.context import Context
from dawam.core.enums import Role
from dawam.core.queries import fetch_value, run_sql
from dawam.features.imports.matching import (
    ClassDirectory,
    load_classes,
    match_teachers,
    split_person_name,
)
from dawam.features.imports.parsing.records import Record
from dawam.features.imports.parsing.timetable import parse_timetable, rank_period_labels
from dawam.features.imports.parsing.vocabulary import parse_class_name
from dawam.features.imports.plan import ImportOutcome
from dawam.features.imports.schemas import (
    ClassMatch,
    ImportChange,
    ImportedLesson,
    ImportOptions,
    ImportReview,
    JointLesson,
    TeacherCandidate,
    TimetableReview,
)
from dawam.features.imports.timetable_diff import (
    classify_lessons,
    count_co_taught_slots,
    find_joint_lessons,
)
from dawam.features.staff.schemas import StaffCreate
from dawam.features.staff.service import create_staff_members
from dawam.features.timetable_editor.changes import apply_timetable_changes, list_stored_lessons
from dawam.features.timetable_editor.plan import (
    StoredLesson,
    WeeklyLesson,
    build_plan,
    list_class_slots,
)

LIST_MEMBERS = "SELECT id, full_name, active FROM staff_member ORDER BY full_name"

LIST_PERIODS = """
    SELECT weekday, period_index FROM period
    JOIN bell_schedule ON bell_schedule.id = bell_schedule_id WHERE starts_on IS NULL
"""


@dataclass(frozen=True)
class StoredTimetable:
    starts_on: date
    classes: ClassDirectory
    members: Sequence[Row[Any]]
    lessons: list[StoredLesson]
    weekdays: list[int]
    periods: set[tuple[int, int]]


class TimetableImportPlan:
    def __init__(
        self, records: list[Record], options: ImportOptions, stored: StoredTimetable
    ) -> None:
        parsed = parse_timetable(records)
        self.stored = stored
        self.options = options
        self.errors = parsed.errors
        self.period_labels = list(rank_period_labels(records))
        self.first_grade = options.first_grade or stored.classes.infer_first_grade()
        class_names = sorted({row.class_name for row in parsed.rows})
        self.class_ids = {name: self.resolve_class_id(name) for name in class_names}
        self.candidates = [
            TeacherCandidate.model_validate(member) for member in stored.members if member.active
        ]
        teacher_names = {row.teacher_name for row in parsed.rows}
        self.matches = match_teachers(teacher_names, self.candidates, options.teachers)
        self.new_teachers: dict[tuple[str, ...], StaffCreate] = {}
        self.teacher_ids = {name: self.resolve_teacher_id(name) for name in self.matches}

        # Two names in the file may map to one class or teacher, which leaves one lesson.
        lessons: dict[object, WeeklyLesson] = {}
        for row in parsed.rows:
            if class_id := self.class_ids[row.class_name]:
                teacher_id = self.teacher_ids[row.teacher_name]
                lesson = WeeklyLesson(
                    class_id, row.weekday, row.period_index, teacher_id, row.subject, row.room
                )
                lessons.setdefault((lesson.slot, teacher_id), lesson)
        self.lessons = list(lessons.values())
        self.replaced_class_ids = {lesson.class_id for lesson in self.lessons}

    def resolve_class_id(self, name: str) -> UUID | None:
        if correction := self.options.classes.get(name):
            return self.stored.classes.resolve_id(correction.grade, correction.section)
        parsed_name = parse_class_name(name, self.first_grade)
        return self.stored.classes.resolve_id(*parsed_name) if parsed_name else None

    def resolve_teacher_id(self, name: str) -> UUID:
        if staff_id := self.matches[name].staff_id:
            return staff_id
        teacher = StaffCreate(full_name=name, role=Role.TEACHER)
        return self.new_teachers.setdefault(split_person_name(name), teacher).id

    def get_teacher_names(self) -> dict[UUID, str]:
        stored_names = {member.id: member.full_name for member in self.stored.members}
        return stored_names | {item.id: item.full_name for item in self.new_teachers.values()}

    def list_joint_lessons(self) -> list[JointLesson]:
        teacher_names = self.get_teacher_names()
        kept_lessons = [
            item.lesson
            for item in self.stored.lessons
            if item.lesson.class_id not in self.replaced_class_ids and item.ends_on is None
        ]
        return [
            JointLesson(
                teacher_name=teacher_names[teacher_id],
                weekday=weekday,
                period_index=period_index,
                classes=[self.stored.classes.classes[class_id] for class_id in class_ids],
            )
            for (teacher_id, weekday, period_index), class_ids in find_joint_lessons(
                self.lessons, kept_lessons
            ).items()
        ]

    def build_timetable_review(self) -> TimetableReview:
        periods = {(lesson.weekday, lesson.period_index) for lesson in self.lessons}
        unscheduled_weekdays = {weekday for weekday, _ in periods} - set(self.stored.weekdays)
        unscheduled_indexes = {
            index
            for weekday, index in periods - self.stored.periods
            if weekday not in unscheduled_weekdays
        }
        depends_on_stage = any(
            parse_class_name(name, 1) != parse_class_name(name, 7) for name in self.class_ids
        )
        return TimetableReview(
            starts_on=self.stored.starts_on,
            first_grade=self.first_grade if depends_on_stage else None,
            period_labels=self.period_labels,
            unscheduled_weekdays=sorted(unscheduled_weekdays),
            unscheduled_period_indexes=sorted(unscheduled_indexes),
            joint_lessons=self.list_joint_lessons(),
            co_taught_count=count_co_taught_slots(self.lessons),
        )

    def build_review(self) -> ImportReview:
        classes = self.stored.classes
        teacher_names = self.get_teacher_names()
        slots = list_class_slots(self.replaced_class_ids)
        plan = build_plan(self.stored.lessons, self.lessons, slots, self.stored.starts_on)
        changes = [
            ImportedLesson(
                status=status,
                school_class=classes.classes[lesson.class_id],
                teacher_name=teacher_names[lesson.teacher_id],
                **lesson._asdict(),
            )
            for lesson, status in classify_lessons(plan)
        ]
        return ImportReview(
            changes=list[ImportChange](sorted(changes, key=get_sort_key)),
            errors=self.errors,
            has_changes=bool(plan.added or plan.removed),
            new_class_count=len(classes.new_ids),
            classes=[
                ClassMatch(
                    name=name,
                    school_class=classes.classes[class_id] if class_id else None,
                    is_new=class_id in classes.new_ids,
                )
                for name, class_id in self.class_ids.items()
            ],
            teachers=list(self.matches.values()),
            teacher_candidates=self.candidates,
            timetable=self.build_timetable_review(),
        )

    async def apply_changes(self, context: Context) -> ImportOutcome:
        class_ids = await self.stored.classes.create_new_classes(context)
        await create_staff_members(context, list(self.new_teachers.values()))
        await apply_timetable_changes(
            context,
            self.stored.starts_on,
            [lesson._replace(class_id=class_ids[lesson.class_id]) for lesson in self.lessons],
            list_class_slots(class_ids[class_id] for class_id in self.replaced_class_ids),
        )
        return ImportOutcome(teacher_ids=self.teacher_ids, new_teacher_count=len(self.new_teachers))


def get_sort_key(lesson: ImportedLesson) -> tuple[int, str, int, int]:
    school_class = lesson.school_class
    return school_class.grade, school_class.section, lesson.weekday, lesson.period_index


async def plan_timetable(
    context: Context, records: list[Record], options: ImportOptions
) -> TimetableImportPlan:
    starts_on = options.starts_on or context.today
    stored = StoredTimetable(
        starts_on=starts_on,
        classes=await load_classes(context),
        members=await run_sql(context.session, LIST_MEMBERS),
        lessons=await list_stored_lessons(context, starts_on),
        weekdays=await fetch_value(context.session, "SELECT weekdays FROM school"),
        periods=set(map(tuple, await run_sql(context.session, LIST_PERIODS))),
    )
    return await to_thread.run_sync(TimetableImportPlan, records, options, stored)
