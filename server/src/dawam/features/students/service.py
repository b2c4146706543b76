from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import NotFoundError
from dawam.core.live import publish_topics
from dawam.core.queries import get_record, insert_record, run_sql, update_record
from dawam.features.classes.models import Student
from dawam.features.students import queries
from dawam.features.students.enrolments import enrol_students, withdraw_students
from dawam.features.students.guardians import save_guardian_phones
from dawam.features.students.schemas import (
    EnrolmentChange,
    GuardianUpdate,
    StudentCreate,
    StudentPhotoUpdate,
    StudentProfile,
    StudentUpdate,
)


async def get_profile(context: Context, student_id: UUID) -> StudentProfile:
    rows = await run_sql(
        context.session, queries.GET_PROFILE, student_id=student_id, today=context.today
    )
    if not rows:
        raise NotFoundError(f"Student {student_id} does not exist or is not readable.")
    return StudentProfile.model_validate(rows[0])


async def create_student(context: Context, body: StudentCreate) -> StudentProfile:
    context.require_permission(Permission.MANAGE_STUDENTS)
    student = Student(
        id=body.id,
        school_id=context.user.school_id,
        full_name=body.full_name,
        student_no=body.student_no,
    )
    _, is_created = await insert_record(context.session, student)
    if is_created:
        await enrol_students(context, {body.id: body.class_id}, context.today)
        if body.guardian_phone:
            await save_guardian_phones(context, {body.id: body.guardian_phone})
    return await get_profile(context, body.id)


async def update_student(
    context: Context, student_id: UUID, body: StudentUpdate | StudentPhotoUpdate
) -> StudentProfile:
    context.require_permission(Permission.MANAGE_STUDENTS)
    await update_record(context.session, Student, student_id, body.model_dump())
    await publish_topics(context, "students")
    return await get_profile(context, student_id)


async def change_enrolment(
    context: Context, student_id: UUID, body: EnrolmentChange
) -> StudentProfile:
    await get_record(context.session, Student, student_id)
    if body.class_id:
        await enrol_students(context, {student_id: body.class_id}, body.from_date)
    else:
        await withdraw_students(context, [student_id], body.from_date)
    return await get_profile(context, student_id)


async def save_guardian(context: Context, student_id: UUID, body: GuardianUpdate) -> StudentProfile:
    context.require_permission(Permission.MANAGE_STUDENT_AFFAIRS)
    await get_record(context.session, Student, student_id)
    await run_sql(
        context.session,
        queries.SAVE_GUARDIAN,
        student_id=student_id,
        school_id=context.user.school_id,
        **body.model_dump(),
    )
    await publish_topics(context, "students", permission=Permission.MANAGE_STUDENT_AFFAIRS)
    return await get_profile(context, student_id)


async def delete_guardian(context: Context, student_id: UUID) -> None:
    context.require_permission(Permission.MANAGE_STUDENT_AFFAIRS)
    await run_sql(
        context.session, "DELETE FROM guardian_contact WHERE student_id = :id", id=student_id
    )
    await publish_topics(context, "students", permission=Permission.MANAGE_STUDENT_AFFAIRS)
