from datetime import timedelta
from uuid import UUID

from dawam.core.context import Context, Resources
from dawam.core.errors import NotFoundError, ServiceUnavailableError
from dawam.core.queries import get_record, insert_record, run_sql
from dawam.features.media.models import Media

# A younger file may belong to a transaction that has not committed yet.
ORPHAN_MINIMUM_AGE = timedelta(hours=1)


async def store_media(context: Context, key: UUID, content: bytes, content_type: str) -> None:
    """Store a file that a record may then take. It is deleted after a day if none does."""
    media = Media(
        id=key,
        school_id=context.user.school_id,
        uploaded_by=context.user.id,
        content_type=content_type,
        created_at=context.now,
    )
    _, is_created = await insert_record(context.session, media)
    if not is_created:
        return
    try:
        await context.resources.gateways.media.write_file(key, content)
    except OSError as error:
        raise ServiceUnavailableError("The file could not be written.") from error


async def read_media(context: Context, key: UUID) -> tuple[bytes, str]:
    """Return the content and its type, if the user may read the record that owns the file."""
    media = await get_record(context.session, Media, key)
    try:
        return await context.resources.gateways.media.read_file(key), media.content_type
    except FileNotFoundError as error:
        raise NotFoundError(f"The file of media {key} is missing.") from error


async def delete_orphan_media(resources: Resources) -> None:
    """Delete files that no record took or still owns, and those left by a failed commit."""
    gateway = resources.gateways.media
    keys = await gateway.list_keys(ORPHAN_MINIMUM_AGE)
    async with resources.database.begin() as session:
        orphans = await run_sql(
            session, "SELECT app.collect_orphan_media(CAST(:keys AS uuid[]))", keys=keys
        )
    for (key,) in orphans:
        await gateway.delete_file(key)
