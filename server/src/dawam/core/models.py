"""Base classes and column helpers for SQLModel tables. Constraints live in the migrations."""

from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Enum
from sqlmodel import Field, SQLModel


class SchoolRow(SQLModel):
    school_id: UUID


class SchoolRecord(SchoolRow):
    id: UUID = Field(default_factory=uuid4, primary_key=True)


def build_enum_type(enum_class: type[StrEnum], type_name: str) -> Enum:
    """Map `enum_class` by value to the PostgreSQL enum `type_name`."""
    return Enum(enum_class, name=type_name, values_callable=lambda members: list(map(str, members)))
