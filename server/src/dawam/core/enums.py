"""Enums that every feature shares. Each mirrors a PostgreSQL enum type."""

from enum import StrEnum, auto


class Role(StrEnum):
    PRINCIPAL = auto()
    DEPUTY = auto()
    TEACHER = auto()
    COUNSELLOR = auto()


class Language(StrEnum):
    AR = auto()
    EN = auto()


class Permission(StrEnum):
    """The database derives these from role and assignments, in `internal.list_permissions`."""

    TEACH = auto()
    MANAGE_SCHOOL = auto()
    MANAGE_CLASSES = auto()
    READ_TIMETABLE = auto()
    READ_STAFF = auto()
    MANAGE_STAFF = auto()
    GRANT_ROLES = auto()
    READ_STUDENTS = auto()
    MANAGE_STUDENTS = auto()
    READ_SHEETS = auto()
    RECORD_ATTENDANCE = auto()
    READ_GRADES = auto()
    MANAGE_STUDENT_AFFAIRS = auto()
    APPROVE_EXITS = auto()
    SCAN_GATE = auto()
    READ_DASHBOARD = auto()
    READ_COVERS = auto()
    MANAGE_COVERS = auto()
    MANAGE_VISITS = auto()
    READ_STRATEGY_LOGS = auto()
    REVIEW_NOMINATIONS = auto()
    READ_PLAN = auto()
    MANAGE_PLAN = auto()
    MANAGE_ACTIVITIES = auto()
    READ_AUDIT_LOG = auto()
