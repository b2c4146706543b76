"""The demo's schools and the logins of dev/accounts.json."""

import json
from datetime import date, datetime, timedelta
from pathlib import Path

from sqlalchemy import func, text
from sqlmodel import Session, col, select

from dawam.core.enums import Role
from dawam.core.security import encrypt_secret, password_hasher
from dawam.features.auth.models import Credential
from dawam.features.calendar.models import Holiday
from dawam.features.mail.service import save_smtp_relay
from dawam.features.schools.models import AssignmentKind, School, StaffDetail, StaffMember
from dawam.features.sheets.models import LessonSheet
from dev.demo.calendar import add_years
from dev.demo.features import FEATURE_SEEDERS
from dev.demo.history import record_history
from dev.demo.mail import DEMO_RELAY
from dev.demo.school import DemoSchool, SchoolSize, add_school, add_staff_member, insert_rows
from dev.environment import Environment

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"
DEMO_SCHOOL_NAME = "متوسطة الأفق"
DEMO_SIZE = SchoolSize(class_count=12, teacher_count=24, student_count=342, history_day_count=14)
SMALL_SIZE = SchoolSize(class_count=3, teacher_count=9, student_count=54, history_day_count=2)


def add_empty_school(session: Session, name: str, today: date) -> StaffMember:
    school = School(name=name)
    insert_rows(session, [school])
    add_years(session, school.id, today, history_day_count=0)
    kinds = [AssignmentKind.STUDENT_AFFAIRS]
    return add_staff_member(session, school, "عبدالمحسن الخالدي", Role.PRINCIPAL, kinds)


def add_logins(session: Session, environment: Environment, staff: dict[str, StaffMember]) -> None:
    for account in json.loads(ACCOUNTS_PATH.read_text(encoding="utf-8")):
        member = staff[account["key"]]
        detail = session.get_one(StaffDetail, member.id)
        detail.email = account["email"]
        # Changing an email revokes the password, so it is stored first.
        session.flush()
        credential = Credential(
            school_id=member.school_id,
            staff_id=member.id,
            password_hash=password_hasher.hash(account["password"]),
        )
        if mfa_secret := account.get("mfa_secret"):
            detail.mfa_enrolled = True
            credential.encrypted_mfa_secret = encrypt_secret(environment.settings, mfa_secret)
        session.add(credential)


def seed_features(session: Session, demo: DemoSchool) -> None:
    set_clock = text("SELECT set_config('app.now', :now, true)")
    session.connection().execute(set_clock, {"now": demo.now.isoformat()})
    for seed_feature in FEATURE_SEEDERS:
        seed_feature(session, demo)
        session.flush()
    session.connection().execute(text("ANALYZE"))


def seed_demo(session: Session, environment: Environment, now: datetime) -> None:
    demo = add_school(session, DEMO_SCHOOL_NAME, DEMO_SIZE, now)
    other = add_school(session, "متوسطة الرواد", SMALL_SIZE, now)
    unsubscribed = add_school(session, "متوسطة النخيل", SMALL_SIZE, now)
    session.get_one(School, unsubscribed.school.id).subscription_active = False
    disabled = add_staff_member(session, demo.school, "جمال الرويلي", Role.TEACHER, [])
    disabled.active = False
    staff = {
        **demo.staff,
        "newPrincipal": add_empty_school(session, "ابتدائية الياسمين", demo.today),
        "emptySchoolPrincipal": add_empty_school(session, "ثانوية المنار", demo.today),
        "otherSchoolTeacher": other.staff["teacher"],
        "unsubscribed": unsubscribed.staff["teacher"],
        "disabled": disabled,
    }
    add_logins(session, environment, staff)
    save_smtp_relay(session, environment.settings.encryption_key, demo.school.id, DEMO_RELAY)
    seed_features(session, demo)


def list_holiday_dates(session: Session) -> set[date]:
    holidays = session.exec(
        select(Holiday)
        .join(School, col(School.id) == Holiday.school_id)
        .where(School.name == DEMO_SCHOOL_NAME)
    )
    return {
        holiday.starts_on + timedelta(days=day_index)
        for holiday in holidays
        for day_index in range((holiday.ends_on - holiday.starts_on).days + 1)
    }


def extend_demo_history(session: Session, now: datetime) -> None:
    """Record the days that have passed since the demo last ran."""
    schools = session.exec(
        select(LessonSheet.school_id, func.max(LessonSheet.date))
        .join(School, col(School.id) == LessonSheet.school_id)
        .where(School.name == DEMO_SCHOOL_NAME, LessonSheet.is_recorded)
        .group_by(col(LessonSheet.school_id))
    )
    login_ids = list(session.exec(select(Credential.staff_id)))
    for school_id, last_date in schools.all():
        record_history(session, school_id, last_date + timedelta(days=1), now, login_ids)
