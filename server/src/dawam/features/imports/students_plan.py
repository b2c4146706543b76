"""Compares a student file with the school's students, who are identified by student number."""

from collections import Counter
from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from anyio import to_thread
from pydantic_core import to_json
from sqlalchemy import Row

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.queries import run_sql
from dawam.features.imports.matching import ClassDirectory, load_classes
from dawam.features.imports.parsing.layouts import ImportColumn
from dawam.features.imports.parsing.records import Record
from dawam.features.imports.parsing.students import (
    StudentRow,
    map_grades,
    parse_phone,
    parse_students,
)
from dawam.features.imports.plan import ImportOutcome
from dawam.features.imports.schemas import (
    ChangeStatus,
    GradeMatch,
    ImportChange,
    ImportedStudent,
    ImportOptions,
    ImportReview,
)
from dawam.features.students.enrolments import enrol_students, withdraw_students
from dawam.features.students.guardians import save_guardian_phones

# class_ids holds today's class, then those of scheduled moves.
LIST_STUDENTS = """
    SELECT student.id, student_no, student.full_name, phone, ARRAY(
        SELECT class_id FROM enrolment
        WHERE student_id = student.id AND (ends_on IS NULL OR ends_on >= :today) ORDER BY starts_on
    ) AS class_ids
    FROM student LEFT JOIN guardian_contact ON student_id = student.id
    ORDER BY student.full_name
"""

SAVE_STUDENTS = """
    INSERT INTO student (id, school_id, student_no, full_name)
    SELECT id, :school_id, student_no, full_name
    FROM json_to_recordset(CAST(:students AS json)) AS (id uuid, student_no text, full_name text)
    ON CONFLICT (id) DO UPDATE SET full_name = excluded.full_name
"""


class StudentsPlan:
    def __init__(
        self,
        records: list[Record],
        options: ImportOptions,
        classes: ClassDirectory,
        stored_students: Sequence[Row[Any]],
        can_read_phones: bool,
    ) -> None:
        self.classes = classes
        self.can_read_phones = can_read_phones
        self.withdraw_missing = options.withdraw_missing
        self.grades = map_grades(records, options.grades)
        self.grade_counts = Counter(record.cells.get(ImportColumn.GRADE) for record in records)
        self.changes: list[ImportChange] = []
        self.saved_students: list[dict[str, object]] = []
        self.enrolments: dict[UUID, UUID] = {}
        self.phones: dict[UUID, str] = {}
        self.missing_ids: list[UUID] = []

        parsed = parse_students(records, self.grades)
        self.errors = parsed.errors
        unlisted_students = {student.student_no: student for student in stored_students}
        for row in parsed.rows:
            self.add_row(row, unlisted_students.pop(row.student_no, None))
        skipped_numbers = {record.cells.get(ImportColumn.STUDENT_NO) for record in records}
        for student in unlisted_students.values():
            if student.class_ids and student.student_no not in skipped_numbers:
                self.add_missing_student(student)

    def add_row(self, row: StudentRow, stored: Row[Any] | None) -> None:
        student_id = stored.id if stored else uuid4()
        class_id = self.classes.resolve_id(row.grade, row.section)
        change = ImportedStudent(
            status=ChangeStatus.UNCHANGED,
            student_no=row.student_no,
            full_name=row.full_name,
            school_class=self.classes.classes[class_id],
        )
        if stored is None or stored.full_name != row.full_name:
            self.saved_students.append(
                {"id": student_id, "student_no": row.student_no, "full_name": row.full_name}
            )
            change.previous_name = stored.full_name if stored else None
        stored_phone = parse_phone(stored.phone) if stored and stored.phone else None
        if row.guardian_phone and row.guardian_phone != stored_phone:
            self.phones[student_id] = row.guardian_phone
            change.is_phone_changed = self.can_read_phones and stored is not None

        if stored is None or not stored.class_ids:
            change.status = ChangeStatus.NEW
            self.enrolments[student_id] = class_id
        elif class_id not in stored.class_ids:
            change.status = ChangeStatus.MOVED
            change.previous_class = self.classes.classes.get(stored.class_ids[0])
            self.enrolments[student_id] = class_id
        elif change.previous_name or change.is_phone_changed:
            change.status = ChangeStatus.CHANGED
        self.changes.append(change)

    def add_missing_student(self, student: Row[Any]) -> None:
        self.missing_ids.append(student.id)
        self.changes.append(
            ImportedStudent(
                status=ChangeStatus.MISSING,
                student_no=student.student_no,
                full_name=student.full_name,
                school_class=self.classes.classes[student.class_ids[0]],
            )
        )

    def build_review(self) -> ImportReview:
        has_withdrawals = self.withdraw_missing and bool(self.missing_ids)
        return ImportReview(
            changes=self.changes,
            errors=self.errors,
            has_changes=any([self.saved_students, self.enrolments, self.phones, has_withdrawals]),
            new_class_count=len(self.classes.new_ids),
            grades=[
                GradeMatch(label=label, grade=grade, row_count=self.grade_counts[label])
                for label, grade in self.grades.items()
            ],
        )

    async def apply_changes(self, context: Context) -> ImportOutcome:
        class_ids = await self.classes.create_new_classes(context)
        await run_sql(
            context.session,
            SAVE_STUDENTS,
            school_id=context.user.school_id,
            students=to_json(self.saved_students).decode(),
        )
        enrolments = {student: class_ids[class_id] for student, class_id in self.enrolments.items()}
        await enrol_students(context, enrolments, context.today)
        await save_guardian_phones(context, self.phones)
        withdrawn_ids = self.missing_ids if self.withdraw_missing else []
        await withdraw_students(context, withdrawn_ids, context.today)
        return ImportOutcome(withdrawn_count=len(withdrawn_ids))


async def plan_students(
    context: Context, records: list[Record], options: ImportOptions
) -> StudentsPlan:
    classes = await load_classes(context)
    stored_students = await run_sql(context.session, LIST_STUDENTS, today=context.today)
    can_read_phones = context.has_permission(Permission.MANAGE_STUDENT_AFFAIRS)
    return await to_thread.run_sync(
        StudentsPlan, records, options, classes, stored_students, can_read_phones
    )
