from dawam.core.errors import ApiError


class ExamExistsError(ApiError):
    """The assessment already has an exam."""

    status_code = 409
    code = "exam_exists"
    constraint_names = ("exam_unique_assessment",)


class RegradeUnconfirmedError(ApiError):
    """The new key changes `changed_count` results, `edited_count` of them edited manually."""

    status_code = 409
    code = "regrade_unconfirmed"


class SheetResetUnconfirmedError(ApiError):
    """A new question order or count invalidates the sheets and `result_count` results."""

    status_code = 409
    code = "sheet_reset_unconfirmed"


class SheetOutdatedError(ApiError):
    """`exam_number` or the length of `answers` is not the exam's current one."""

    status_code = 409
    code = "sheet_outdated"
