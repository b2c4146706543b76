from uuid import UUID

from sqlmodel import Field, SQLModel


class SmtpRelay(SQLModel, table=True):
    """Only the operator writes this table, and only the worker reads it."""

    __tablename__ = "smtp_relay"

    school_id: UUID = Field(primary_key=True)
    encrypted_settings: str
