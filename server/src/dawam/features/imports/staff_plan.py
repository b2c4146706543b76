"""Compares a staff file with the school's staff. It never changes a role or an existing login."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from anyio import to_thread
from sqlalchemy import Row

from dawam.core.context import Context
from dawam.core.enums import Permission, Role
from dawam.core.queries import fetch_value, run_sql
from dawam.features.imports.matching import match_teachers, split_person_name
from dawam.features.imports.parsing.layouts import ImportColumn
from dawam.features.imports.parsing.records import Record
from dawam.features.imports.parsing.rows import CellError, ParsedFile, RowErrorCode, build_row_error
from dawam.features.imports.parsing.staff import StaffRow, parse_staff
from dawam.features.imports.plan import ImportOutcome
from dawam.features.imports.schemas import (
    ChangeStatus,
    ImportChange,
    ImportedMember,
    ImportInvitation,
    ImportOptions,
    ImportReview,
    TeacherCandidate,
)
from dawam.features.staff.schemas import StaffCreate
from dawam.features.staff.service import create_staff_members, reset_passwords

LIST_MEMBERS = """
    SELECT id, full_name, role, active, email, app.can_manage_staff(id) AS can_manage
    FROM staff_member JOIN staff_detail ON staff_id = id ORDER BY full_name
"""

LIST_UNAVAILABLE_EMAILS = "SELECT app.list_unavailable_emails(CAST(:emails AS text[]))"

UPDATE_MEMBERS = """
    WITH item AS (
        SELECT * FROM unnest(CAST(:ids AS uuid[]), CAST(:names AS text[]), CAST(:emails AS text[]))
            AS item (id, full_name, email)
    ), renamed AS (
        UPDATE staff_member SET full_name = item.full_name FROM item WHERE staff_member.id = item.id
    )
    UPDATE staff_detail SET email = item.email
    FROM item WHERE staff_id = item.id AND staff_detail.email IS NULL
"""


class StaffPlan:
    def __init__(
        self,
        parsed: ParsedFile[StaffRow],
        options: ImportOptions,
        members: Sequence[Row[Any]],
        unavailable_emails: set[str],
        can_grant_roles: bool,
    ) -> None:
        self.unavailable_emails = unavailable_emails
        self.can_grant_roles = can_grant_roles
        self.errors = parsed.errors
        self.changes: list[ImportChange] = []
        self.new_members: list[StaffCreate] = []
        self.updates: dict[UUID, ImportedMember] = {}

        file_emails = {row.email for row in parsed.rows}
        self.members_by_email = {member.email: member for member in members if member.email}
        self.unlisted_members = {
            member.id: member
            for member in members
            if member.active and (member.email is None or member.email not in file_emails)
        }
        self.logins_by_name = {
            split_person_name(member.full_name): member
            for member in self.unlisted_members.values()
            if member.email
        }
        self.candidates = [
            TeacherCandidate.model_validate(member)
            for member in self.unlisted_members.values()
            if member.email is None
        ]
        names = {row.full_name for row in parsed.rows if row.email not in self.members_by_email}
        self.matches = match_teachers(names, self.candidates, options.teachers)
        for row in parsed.rows:
            try:
                self.add_row(row)
            except CellError as error:
                self.errors.append(build_row_error(row.record, error.code, error.column))
        self.changes += [
            ImportedMember(status=ChangeStatus.MISSING, **member._asdict())
            for member in self.unlisted_members.values()
            # Noor's report lists only teachers.
            if member.role == Role.TEACHER
        ]

    def claim_member(self, row: StaffRow) -> Row[Any] | None:
        """Return the member that `row` describes: by email, or else by name, at most once."""
        if row.email in self.members_by_email:
            return self.members_by_email[row.email]
        namesake = self.logins_by_name.get(split_person_name(row.full_name))
        staff_id = self.matches[row.full_name].staff_id or (namesake and namesake.id)
        return self.unlisted_members.pop(staff_id, None)

    def add_row(self, row: StaffRow) -> None:
        member = self.claim_member(row)
        if row.email in self.unavailable_emails:
            raise CellError(RowErrorCode.EMAIL_UNAVAILABLE, ImportColumn.EMAIL)
        self.changes.append(self.update_member(row, member) if member else self.add_member(row))

    def add_member(self, row: StaffRow) -> ImportedMember:
        member = StaffCreate(
            full_name=row.full_name, email=row.email, role=row.role or Role.TEACHER
        )
        if member.role != Role.TEACHER and not self.can_grant_roles:
            raise CellError(RowErrorCode.ROLE_NOT_PERMITTED, ImportColumn.ROLE)
        if member.role != Role.TEACHER and member.email is None:
            raise CellError(RowErrorCode.MISSING_VALUE, ImportColumn.EMAIL)
        self.new_members.append(member)
        return ImportedMember(
            status=ChangeStatus.NEW, is_invited=bool(row.email), **member.model_dump()
        )

    def update_member(self, row: StaffRow, member: Row[Any]) -> ImportedMember:
        if row.role and row.role != member.role:
            raise CellError(RowErrorCode.ROLE_DIFFERS, ImportColumn.ROLE)
        if row.email and member.email and row.email != member.email:
            raise CellError(RowErrorCode.EMAIL_DIFFERS, ImportColumn.EMAIL)
        if row.email is None or (row.full_name, row.email) == (member.full_name, member.email):
            return ImportedMember(status=ChangeStatus.UNCHANGED, **member._asdict())
        if not member.can_manage:
            raise CellError(RowErrorCode.ROLE_NOT_PERMITTED, ImportColumn.FULL_NAME)
        self.updates[member.id] = ImportedMember(
            status=ChangeStatus.CHANGED,
            full_name=row.full_name,
            email=row.email,
            role=member.role,
            previous_name=member.full_name if member.full_name != row.full_name else None,
            is_invited=member.email is None,
        )
        return self.updates[member.id]

    def build_review(self) -> ImportReview:
        return ImportReview(
            changes=self.changes,
            errors=self.errors,
            has_changes=bool(self.new_members or self.updates),
            teachers=list(self.matches.values()) if self.candidates else [],
            teacher_candidates=self.candidates,
        )

    async def apply_changes(self, context: Context) -> ImportOutcome:
        await run_sql(
            context.session,
            UPDATE_MEMBERS,
            ids=list(self.updates),
            names=[update.full_name for update in self.updates.values()],
            emails=[update.email for update in self.updates.values()],
        )
        invited_ids = [staff_id for staff_id, update in self.updates.items() if update.is_invited]
        codes = await create_staff_members(context, self.new_members)
        codes += await reset_passwords(context, invited_ids)
        members = {**self.updates, **{member.id: member for member in self.new_members}}
        invitations = [
            ImportInvitation.model_validate(dict(members[code.staff_id]) | dict(code))
            for code in codes
        ]
        teacher_ids = {name: item.staff_id for name, item in self.matches.items() if item.staff_id}
        return ImportOutcome(
            teacher_ids=teacher_ids | {member.full_name: member.id for member in self.new_members},
            invitations=sorted(invitations, key=lambda invitation: invitation.full_name),
        )


async def plan_staff(context: Context, records: list[Record], options: ImportOptions) -> StaffPlan:
    parsed = await to_thread.run_sync(parse_staff, records)
    emails = [row.email for row in parsed.rows if row.email]
    unavailable_emails = await fetch_value(context.session, LIST_UNAVAILABLE_EMAILS, emails=emails)
    members = await run_sql(context.session, LIST_MEMBERS)
    can_grant_roles = context.has_permission(Permission.GRANT_ROLES)
    return await to_thread.run_sync(
        StaffPlan, parsed, options, members, set(unavailable_emails), can_grant_roles
    )
