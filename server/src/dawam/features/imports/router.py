from uuid import UUID

from anyio import to_thread
from fastapi import APIRouter, Response, UploadFile

from dawam.core.dependencies import ContextDep
from dawam.core.enums import Language
from dawam.features.imports import service
from dawam.features.imports.parsing.layouts import ImportKind
from dawam.features.imports.schemas import ImportOptions, ImportPreview, ImportResult, UploadedFile
from dawam.features.imports.templates import TEMPLATE_MEDIA_TYPE, build_template

router = APIRouter(prefix="/imports", tags=["imports"])


@router.get(
    "/template", response_class=Response, responses={200: {"content": {TEMPLATE_MEDIA_TYPE: {}}}}
)
async def download_import_template(
    context: ContextDep, kind: ImportKind, language: Language = Language.AR
) -> Response:
    context.require_permission(service.PERMISSIONS[kind])
    content = await to_thread.run_sync(build_template, kind, language)
    disposition = f'attachment; filename="dawam-{kind}.xlsx"'
    return Response(content, 200, {"Content-Disposition": disposition}, TEMPLATE_MEDIA_TYPE)


@router.post("", status_code=201)
async def upload_import_file(
    context: ContextDep, kind: ImportKind, file: UploadFile
) -> UploadedFile:
    """Read an .xlsx, .xls or CSV file. No student, staff member or lesson changes yet."""
    upload_id = await service.store_upload(context, kind, await file.read())
    return UploadedFile(id=upload_id)


@router.post("/{upload_id}/preview")
async def preview_import(
    context: ContextDep, upload_id: UUID, body: ImportOptions
) -> ImportPreview:
    """Return what a commit with the same body would do. It writes nothing."""
    return await service.preview_import(context, upload_id, body)


@router.post("/{upload_id}/commit")
async def commit_import(context: ContextDep, upload_id: UUID, body: ImportOptions) -> ImportResult:
    """Apply every valid row in one transaction. A repeated commit changes nothing."""
    return await service.commit_import(context, upload_id, body)
