from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Column, Field

from dawam.core.models import SchoolRecord, SchoolRow, build_enum_type
from dawam.features.imports.parsing.layouts import ImportKind

IMPORT_KIND_TYPE = build_enum_type(ImportKind, "import_kind")


class ImportUpload(SchoolRecord, table=True):
    __tablename__ = "import_upload"

    uploaded_by: UUID
    kind: ImportKind = Field(sa_column=Column(IMPORT_KIND_TYPE))
    records_json: str
    uploaded_at: datetime


class ImportMapping(SchoolRow, table=True):
    __tablename__ = "import_mapping"

    school_id: UUID = Field(primary_key=True)
    kind: ImportKind = Field(sa_column=Column(IMPORT_KIND_TYPE, primary_key=True))
    mappings: dict[str, Any] = Field(sa_column=Column(JSONB))
