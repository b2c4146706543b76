from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Response

from dawam.core.context import open_context
from dawam.core.dependencies import BearerDep, ContextDep, ResourcesDep, get_bearer_token
from dawam.features.media import service
from dawam.features.media.encoding import encode_upload
from dawam.features.media.schemas import MediaUpload, StoredMedia

router = APIRouter(prefix="/media", tags=["media"])

DOWNLOAD_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}


@router.post("", status_code=201)
async def upload_media(
    resources: ResourcesDep, credentials: BearerDep, body: Annotated[MediaUpload, File()]
) -> StoredMedia:
    token = get_bearer_token(credentials)
    # Two transactions, so that an upload holds no connection while it waits to be encoded.
    async with open_context(resources, token):
        upload = await body.file.read()
    content, content_type = await encode_upload(body.kind, upload)
    async with open_context(resources, token) as context:
        await service.store_media(context, body.key, content, content_type)
    return StoredMedia(key=body.key)


@router.get(
    "/{key}",
    response_class=Response,
    responses={200: {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}}},
)
async def download_media(context: ContextDep, key: UUID) -> Response:
    content, content_type = await service.read_media(context, key)
    return Response(content, media_type=content_type, headers=DOWNLOAD_HEADERS)
