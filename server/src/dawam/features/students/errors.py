from dawam.core.errors import ApiError


class EnrolmentInPastError(ApiError):
    """An enrolment, move or withdrawal cannot take effect before today."""

    status_code = 422
    code = "enrolment_in_past"


class StudentNumberTakenError(ApiError):
    """Another student of the school has this `student_no`."""

    status_code = 409
    code = "student_number_taken"
    constraint_names = ("student_unique_number",)
