from dataclasses import dataclass, field
from typing import Protocol
from uuid import UUID

from dawam.core.context import Context
from dawam.features.imports.schemas import ImportInvitation, ImportReview


@dataclass
class ImportOutcome:
    # The staff id of each teacher name in the file, including the teachers just created.
    teacher_ids: dict[str, UUID] = field(default_factory=dict)
    new_teacher_count: int = 0
    withdrawn_count: int = 0
    invitations: list[ImportInvitation] = field(default_factory=list)


class ImportPlan(Protocol):
    """The difference between a file and the stored records. Preview and commit share it."""

    def build_review(self) -> ImportReview: ...

    async def apply_changes(self, context: Context) -> ImportOutcome: ...
