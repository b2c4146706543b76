from dawam.core.errors import ApiError


class EvidencePhotoLimitError(ApiError):
    """The criterion already has the maximum number of photos for that year."""

    status_code = 409
    code = "evidence_photo_limit"
