from uuid import UUID

from sqlmodel import Field

from dawam.core.models import SchoolRow


class GuardianContact(SchoolRow, table=True):
    __tablename__ = "guardian_contact"

    student_id: UUID = Field(primary_key=True)
    phone: str
    full_name: str | None = None
