from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field

from dawam.core.models import SchoolRecord, SchoolRow, build_enum_type


class FrameworkLevel(StrEnum):
    DOMAIN = auto()
    STANDARD = auto()
    CRITERION = auto()


class FrameworkItem(SchoolRecord, table=True):
    __tablename__ = "framework_item"

    parent_id: UUID | None
    level: FrameworkLevel = Field(sa_type=build_enum_type(FrameworkLevel, "framework_level"))
    position: int
    title: str
    english_title: str
    added_year_id: UUID | None = None
    removed_year_id: UUID | None = None


class CriterionRating(SchoolRow, table=True):
    __tablename__ = "criterion_rating"

    academic_year_id: UUID = Field(primary_key=True)
    criterion_id: UUID = Field(primary_key=True)
    rating: int | None = None
    evidence: str = ""


class EvidencePhoto(SchoolRow, table=True):
    __tablename__ = "evidence_photo"

    media_key: UUID = Field(primary_key=True)
    academic_year_id: UUID
    criterion_id: UUID
    created_at: datetime
