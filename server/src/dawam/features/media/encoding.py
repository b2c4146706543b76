"""Checks uploaded bytes and turns them into what is stored."""

from io import BytesIO

from anyio import CapacityLimiter, to_thread
from PIL import Image, ImageOps

from dawam.core.body_limit import MAX_UPLOAD_BYTES
from dawam.core.errors import BodyTooLargeError
from dawam.features.media.errors import ImageTooLargeError, InvalidImageError, InvalidPdfError
from dawam.features.media.schemas import MediaKind

MAX_PIXEL_COUNT = 40_000_000
MAX_SIDE_BY_KIND = {MediaKind.PORTRAIT: 640, MediaKind.IMAGE: 2400}

# A decoded image takes up to 160 MB, so a process decodes one at a time.
decode_limiter = CapacityLimiter(1)


def decode_image(content: bytes, max_side: int) -> Image.Image:
    with Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"]) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError
        image.thumbnail((max_side, max_side))
        return ImageOps.exif_transpose(image).convert("RGBA")


def reencode_image(content: bytes, max_side: int) -> bytes:
    """Return an upright JPEG without metadata, with white in place of transparency."""
    try:
        image = decode_image(content, max_side)
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError from error
    # A new image takes the pixels only. Saving the decoded one would keep its comment.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=85)
    return output.getvalue()


async def encode_upload(kind: MediaKind, content: bytes) -> tuple[bytes, str]:
    """Return the bytes to store and their content type."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise BodyTooLargeError(f"The file exceeds {MAX_UPLOAD_BYTES} bytes.")
    if kind == MediaKind.PDF:
        if not (content.startswith(b"%PDF-") and b"%%EOF" in content[-1024:]):
            raise InvalidPdfError
        return content, "application/pdf"
    jpeg = await to_thread.run_sync(
        reencode_image, content, MAX_SIDE_BY_KIND[kind], limiter=decode_limiter
    )
    return jpeg, "image/jpeg"
