from dawam.core.errors import ApiError


class NominationPendingError(ApiError):
    """The teacher's earlier nomination of this student has not been reviewed."""

    status_code = 409
    code = "nomination_pending"
    constraint_names = ("gifted_nomination_one_pending",)


class NominationReviewedError(ApiError):
    """The nomination has already been accepted or declined."""

    status_code = 409
    code = "nomination_reviewed"
