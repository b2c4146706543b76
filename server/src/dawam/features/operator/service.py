"""The operator's tasks. Each takes a session of the schema owner."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, text
from sqlmodel import Session, col, select

from dawam.core.enums import Language, Role
from dawam.core.settings import EncryptionSettings
from dawam.features.accounts.codes import create_account_code
from dawam.features.calendar.models import AcademicYear, Term
from dawam.features.operator.errors import OperatorError
from dawam.features.operator.schemas import AccountReset, NewSchool, OperatorCode
from dawam.features.schools.models import (
    Assignment,
    AssignmentKind,
    School,
    StaffDetail,
    StaffMember,
)

YEAR_START_MONTH = 8
TERM_NAMES = {
    Language.AR: ("الفصل الدراسي الأول", "الفصل الدراسي الثاني"),
    Language.EN: ("First term", "Second term"),
}

LIST_SCHOOLS = text("""
    SELECT id, name, subscription_active,
        EXISTS (SELECT FROM smtp_relay WHERE school_id = school.id) AS has_relay,
        ARRAY(
            SELECT email FROM internal.account
            WHERE school_id = school.id AND role = 'principal' AND active AND email IS NOT NULL
        ) AS principal_emails
    FROM school ORDER BY name, id
""")


def list_schools(session: Session) -> Sequence[Row[Any]]:
    return session.connection().execute(LIST_SCHOOLS).all()


def get_school(session: Session, school_id: UUID) -> School:
    school = session.get(School, school_id)
    if school is None:
        raise OperatorError(f"No school has the id {school_id}.")
    return school


def check_email_unused(session: Session, email: str) -> None:
    if session.exec(select(StaffDetail).where(StaffDetail.email == email)).first():
        raise OperatorError(f"An account already has the email {email}.")


def add_default_year(session: Session, school_id: UUID, today: date, language: Language) -> None:
    """Add the August-to-July year around `today`, as two terms that leave no day out."""
    first_year = today.year if today.month >= YEAR_START_MONTH else today.year - 1
    starts_on, ends_on = date(first_year, YEAR_START_MONTH, 1), date(first_year + 1, 7, 31)
    second_term_start = date(first_year + 1, 1, 16)
    name = f"{first_year}–{first_year + 1}"
    year = AcademicYear(school_id=school_id, name=name, starts_on=starts_on, ends_on=ends_on)
    session.add(year)
    session.flush()
    ranges = [(starts_on, second_term_start - timedelta(days=1)), (second_term_start, ends_on)]
    session.add_all(
        Term(school_id=school_id, academic_year_id=year.id, name=name, starts_on=start, ends_on=end)
        for name, (start, end) in zip(TERM_NAMES[language], ranges, strict=True)
    )


def issue_code(session: Session, settings: EncryptionSettings, detail: StaffDetail) -> OperatorCode:
    code = create_account_code(settings)
    reset = func.internal.reset_password(detail.staff_id, code.code_hash, code.encrypted_code)
    expires_at = session.exec(select(reset)).one()
    return OperatorCode(email=detail.email, code=code.text, expires_at=expires_at)


def create_school(
    session: Session, settings: EncryptionSettings, request: NewSchool, today: date
) -> tuple[UUID, OperatorCode]:
    check_email_unused(session, request.principal_email)
    school = School(name=request.name, timezone=request.timezone.key)
    principal = StaffMember(
        school_id=school.id, full_name=request.principal_name, role=Role.PRINCIPAL
    )
    detail = StaffDetail(
        school_id=school.id,
        staff_id=principal.id,
        email=request.principal_email,
        language=request.language,
    )
    assignment = Assignment(
        school_id=school.id, staff_id=principal.id, kind=AssignmentKind.STUDENT_AFFAIRS
    )
    # The models declare no foreign keys, so the session does not order the inserts itself.
    for row in (school, principal, detail, assignment):
        session.add(row)
        session.flush()
    add_default_year(session, school.id, today, request.language)
    return school.id, issue_code(session, settings, detail)


def reset_account(
    session: Session, settings: EncryptionSettings, request: AccountReset
) -> OperatorCode:
    account = session.exec(
        select(StaffMember, StaffDetail)
        .join(StaffDetail, col(StaffDetail.staff_id) == StaffMember.id)
        .where(StaffDetail.email == request.email, StaffMember.active)
        .with_for_update()
    ).first()
    if account is None:
        raise OperatorError(f"No active account has the email {request.email}.")
    member, detail = account
    if member.role != Role.PRINCIPAL and not member.has_been_counsellor:
        raise OperatorError(f"{request.email} is a {member.role}, whom the principal resets.")
    if request.new_email:
        check_email_unused(session, request.new_email)
        detail.email = request.new_email
        session.flush()
    if request.includes_mfa:
        session.exec(select(func.internal.reset_mfa(member.id)))
    return issue_code(session, settings, detail)
