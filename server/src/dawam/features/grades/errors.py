from dawam.core.errors import ApiError


class ScoreAboveMaxError(ApiError):
    """A score exceeds the assessment's `max_score`."""

    status_code = 422
    code = "score_above_max"


class MaxScoreBelowScoreError(ApiError):
    """`max_score` is less than a stored score of the assessment."""

    status_code = 409
    code = "max_score_below_score"
