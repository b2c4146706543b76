from sqlmodel import col, or_, select

from dawam.core.context import Context
from dawam.core.enums import Language
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import run_sql
from dawam.features.notifications.service import count_unread_notifications
from dawam.features.schools.models import Assignment, School, StaffDetail, StaffMember
from dawam.features.schools.schemas import Colleague, Profile


async def get_profile(context: Context) -> Profile:
    user = context.user
    account = await context.session.exec(
        select(StaffMember.full_name, StaffDetail, School)
        .join(StaffDetail, col(StaffDetail.staff_id) == StaffMember.id)
        .join(School, col(School.id) == StaffMember.school_id)
        .where(StaffMember.id == user.id)
    )
    full_name, detail, school = account.one()
    assignment_kinds = await context.session.exec(
        select(Assignment.kind)
        .where(Assignment.staff_id == user.id)
        .where(or_(col(Assignment.ends_on).is_(None), col(Assignment.ends_on) >= context.today))
        .distinct()
    )
    return Profile(
        id=user.id,
        full_name=full_name,
        role=user.role,
        email=detail.email,
        language=detail.language,
        permissions=sorted(user.permissions),
        assignment_kinds=sorted(assignment_kinds),
        school=school,
        unread_notification_count=await count_unread_notifications(context),
        server_time=context.now,
    )


async def set_language(context: Context, language: Language) -> None:
    await run_sql(
        context.session,
        "SELECT app.set_own_language(CAST(:language AS language_code))",
        language=language.value,
    )


async def list_colleagues(context: Context, page: PageRequest) -> Page[Colleague]:
    members = await context.session.exec(
        select(StaffMember)
        .where(StaffMember.active)
        .order_by(StaffMember.full_name, col(StaffMember.id))
        .offset(page.offset)
        .limit(page.fetch_limit)
    )
    return page.build_page([Colleague.model_validate(member) for member in members])
