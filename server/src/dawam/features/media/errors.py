from dawam.core.errors import ApiError


class InvalidImageError(ApiError):
    """The file is not a complete JPEG, PNG or WebP image."""

    status_code = 422
    code = "invalid_image"


class ImageTooLargeError(ApiError):
    """The image exceeds 40 megapixels."""

    status_code = 413
    code = "image_too_large"


class InvalidPdfError(ApiError):
    """The file is not a complete PDF."""

    status_code = 422
    code = "invalid_pdf"


class MediaUnavailableError(ApiError):
    """The key is not the user's own unattached upload, or has the wrong content type."""

    status_code = 422
    code = "media_unavailable"
