"""Turns every failure into the one error shape."""

import psycopg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from dawam.core.errors import (
    ApiError,
    BodyTooLargeError,
    ConflictError,
    ForbiddenError,
    InvalidRequestError,
    NotFoundError,
    ServiceUnavailableError,
    iterate_error_types,
)

# Raised by app.raise_error, with an error code as the message.
APPLICATION_SQLSTATE = "DW000"


def build_error_response(error: ApiError, status_code: int | None = None) -> JSONResponse:
    body = {"code": error.code, "message": str(error), "details": error.details}
    return JSONResponse(body, status_code or error.status_code)


def translate_database_error(error: psycopg.Error) -> ApiError | None:
    """Return the client-facing error, or None if `error` is a server fault."""
    for error_type in iterate_error_types():
        if error.sqlstate == APPLICATION_SQLSTATE and error.diag.message_primary == error_type.code:
            return error_type()
        if error.diag.constraint_name in error_type.constraint_names:
            return error_type()
    match error:
        case psycopg.errors.InsufficientPrivilege():
            return ForbiddenError()
        case psycopg.errors.UniqueViolation() | psycopg.errors.ExclusionViolation():
            return ConflictError(constraint=error.diag.constraint_name)
        case psycopg.IntegrityError() | psycopg.DataError():
            return InvalidRequestError(constraint=error.diag.constraint_name)
        case psycopg.OperationalError() | psycopg.InterfaceError():
            return ServiceUnavailableError()
    return None


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The rejected input is left out: it may be a password.
        fields = {".".join(map(str, item["loc"])): item["msg"] for item in error.errors()[:20]}
        return build_error_response(InvalidRequestError(fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        error_types = {404: NotFoundError, 413: BodyTooLargeError}
        error_type = error_types.get(error.status_code, InvalidRequestError)
        response = build_error_response(error_type(error.detail), error.status_code)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(exc.DBAPIError)
    async def handle_database_error(_request: Request, error: exc.DBAPIError) -> JSONResponse:
        if isinstance(error.orig, psycopg.Error) and (
            api_error := translate_database_error(error.orig)
        ):
            return build_error_response(api_error)
        raise error

    @app.exception_handler(exc.TimeoutError)
    async def handle_pool_timeout(_request: Request, _error: exc.TimeoutError) -> JSONResponse:
        return build_error_response(ServiceUnavailableError())
