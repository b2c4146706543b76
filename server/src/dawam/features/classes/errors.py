from dawam.core.errors import ApiError


class ClassNameTakenError(ApiError):
    """An active class has the same grade and section."""

    status_code = 409
    code = "class_name_taken"
    constraint_names = ("school_class_unique_name",)


class ClassNotEmptyError(ApiError):
    """The class has current or future students or lessons."""

    status_code = 409
    code = "class_not_empty"
