from enum import StrEnum, auto
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field

from dawam.core.schemas import RequestSchema, ResponseSchema


class MediaKind(StrEnum):
    PORTRAIT = auto()
    IMAGE = auto()
    PDF = auto()


class MediaUpload(RequestSchema):
    key: UUID = Field(
        default_factory=uuid4, description="A retry with the same key stores nothing new."
    )
    kind: MediaKind = MediaKind.IMAGE
    file: UploadFile


class StoredMedia(ResponseSchema):
    key: UUID
