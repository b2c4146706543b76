from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from dawam.core.dependencies import ContextDep
from dawam.core.pagination import Page, PageDep
from dawam.features.students import search, service, trends
from dawam.features.students.schemas import (
    EnrolmentChange,
    GuardianUpdate,
    StudentCreate,
    StudentName,
    StudentPhotoUpdate,
    StudentProfile,
    StudentSummary,
    StudentTrends,
    StudentUpdate,
)

router = APIRouter(tags=["students"])

FilterDep = Annotated[search.StudentFilter, Depends(search.get_student_filter)]


@router.get("/students")
async def search_students(
    context: ContextDep, student_filter: FilterDep, page: PageDep
) -> Page[StudentSummary]:
    """The readable students whose name and number hold every word of `search`."""
    return await search.search_students(context, student_filter, page)


@router.get("/student-names")
async def search_student_names(
    context: ContextDep, student_filter: FilterDep, page: PageDep
) -> Page[StudentName]:
    """The whole school's names and classes, which holders of `manage_activities` may read too."""
    return await search.search_student_names(context, student_filter, page)


@router.post("/students", status_code=201)
async def create_student(context: ContextDep, body: StudentCreate) -> StudentProfile:
    return await service.create_student(context, body)


@router.get("/students/{student_id}")
async def get_student(context: ContextDep, student_id: UUID) -> StudentProfile:
    return await service.get_profile(context, student_id)


@router.put("/students/{student_id}")
async def update_student(
    context: ContextDep, student_id: UUID, body: StudentUpdate
) -> StudentProfile:
    return await service.update_student(context, student_id, body)


@router.get("/students/{student_id}/trends")
async def get_student_trends(context: ContextDep, student_id: UUID) -> StudentTrends:
    return await trends.get_trends(context, student_id)


@router.put("/students/{student_id}/photo")
async def set_student_photo(
    context: ContextDep, student_id: UUID, body: StudentPhotoUpdate
) -> StudentProfile:
    return await service.update_student(context, student_id, body)


@router.put("/students/{student_id}/enrolment")
async def change_enrolment(
    context: ContextDep, student_id: UUID, body: EnrolmentChange
) -> StudentProfile:
    """Move, readmit or withdraw a student from today or a later date."""
    return await service.change_enrolment(context, student_id, body)


@router.put("/students/{student_id}/guardian")
async def save_guardian(
    context: ContextDep, student_id: UUID, body: GuardianUpdate
) -> StudentProfile:
    return await service.save_guardian(context, student_id, body)


@router.delete("/students/{student_id}/guardian", status_code=204)
async def delete_guardian(context: ContextDep, student_id: UUID) -> None:
    await service.delete_guardian(context, student_id)
