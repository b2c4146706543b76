"""The rules for who may edit an entry and when, as pure functions."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from dawam.features.sheets.errors import (
    AdminEntryLockedError,
    EditWindowClosedError,
    LessonNotStartedError,
    StudentNotEnrolledError,
)
from dawam.features.sheets.models import EntrySource
from dawam.features.sheets.schemas import EntryEdit, Sheet

MAX_OFFLINE_AGE = timedelta(days=7)
EDITABLE_FIELDS = ("attendance", "participation", "behaviour")


def choose_source(sheet: Sheet, edited_at: datetime, now: datetime, is_admin: bool) -> EntrySource:
    """Return the capacity in which the user writes at `edited_at`, or raise if there is none."""
    has_started = sheet.starts_at <= now
    is_in_window = now - MAX_OFFLINE_AGE <= edited_at < sheet.editable_until
    if sheet.is_own and has_started and is_in_window:
        return EntrySource.TEACHER
    if is_admin:
        return EntrySource.ADMIN
    raise EditWindowClosedError if has_started else LessonNotStartedError


def merge_edits(
    sheet: Sheet, edits: list[EntryEdit], now: datetime, is_admin: bool
) -> list[dict[str, Any]]:
    """Reduce `edits` to one row per student, with each field's latest value and timestamp."""
    edited_ids = {edit.student_id for edit in edits}
    admin_ids = {entry.student_id for entry in sheet.entries if entry.admin}
    if unknown_ids := edited_ids - {entry.student_id for entry in sheet.entries}:
        raise StudentNotEnrolledError(student_ids=[str(item) for item in sorted(unknown_ids)])
    if not is_admin and (locked_ids := edited_ids & admin_ids):
        raise AdminEntryLockedError(student_ids=[str(item) for item in sorted(locked_ids)])

    rows: dict[UUID, dict[str, Any]] = {}
    for edit in sorted(edits, key=lambda edit: edit.edited_at):
        edited_at = min(edit.edited_at, now)
        source = choose_source(sheet, edited_at, now, is_admin)
        row = rows.setdefault(edit.student_id, {"student_id": edit.student_id})
        row["source"] = EntrySource.ADMIN if edit.student_id in admin_ids else source
        for field in EDITABLE_FIELDS:
            if (value := getattr(edit, field)) is not None:
                row[field] = value
                row[f"{field}_at"] = edited_at
    return list(rows.values())
