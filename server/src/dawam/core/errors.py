"""The error hierarchy. Each subclass of `ApiError` adds its `code` to the OpenAPI enum."""

from collections.abc import Iterator
from typing import ClassVar

from pydantic import BaseModel, ConfigDict, JsonValue, RootModel


class ApiError(Exception):
    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"
    # Violating one of these database constraints raises this error.
    constraint_names: ClassVar[tuple[str, ...]] = ()

    def __init__(self, message: str | None = None, **details: JsonValue) -> None:
        super().__init__(message or self.__doc__ or self.code)
        self.details = details


class UnauthenticatedError(ApiError):
    """The token is missing, invalid or expired, or its session has ended."""

    status_code = 401
    code = "unauthenticated"


class AccountDisabledError(ApiError):
    """The account is disabled."""

    status_code = 403
    code = "account_disabled"


class SubscriptionInactiveError(ApiError):
    """The school's subscription is inactive."""

    status_code = 403
    code = "subscription_inactive"


class ForbiddenError(ApiError):
    """The user's role and assignments do not permit this operation."""

    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    """The record does not exist or the user may not read it."""

    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    """The request conflicts with a stored record."""

    status_code = 409
    code = "conflict"


class BodyTooLargeError(ApiError):
    """The request body exceeds its size limit."""

    status_code = 413
    code = "body_too_large"


class InvalidRequestError(ApiError):
    """The request has a missing or invalid value."""

    status_code = 422
    code = "invalid_request"


class ServiceUnavailableError(ApiError):
    """The database is unavailable or busy. The request may be retried."""

    status_code = 503
    code = "service_unavailable"


def iterate_error_types(base: type[ApiError] = ApiError) -> Iterator[type[ApiError]]:
    yield base
    for subclass in base.__subclasses__():
        yield from iterate_error_types(subclass)


class ErrorCode(RootModel[str]):
    model_config = ConfigDict(
        json_schema_extra=lambda schema: schema.update(
            enum=sorted({error_type.code for error_type in iterate_error_types()})
        )
    )


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str
    details: dict[str, object]
