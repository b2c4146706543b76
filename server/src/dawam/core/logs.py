"""Structured logs that hold no student data and no secrets."""

import logging
import secrets
import sys
import time
import traceback

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, WrappedLogger

from dawam.core.error_handlers import build_error_response
from dawam.core.errors import ApiError

logger = structlog.get_logger()


def summarise_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Log an exception's type and frames. Its message is left out, because it may quote a row."""
    error = sys.exception()
    if event.pop("exc_info", None) and error:
        event["error_type"] = type(error).__name__
        event["frames"] = [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
    return event


def configure_production_logs() -> None:
    """Write one JSON line per event to standard output."""
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            summarise_exception,
            structlog.processors.JSONRenderer(),
        ],
        logger_factory=structlog.WriteLoggerFactory(),
    )
    # The access log prints URLs, which hold permit tokens and searched names.
    logging.getLogger("uvicorn.access").disabled = True


class RequestLogMiddleware:
    """Gives each request an id and logs its route template, never its URL."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception:
                # Not raised again: the ASGI server would log the exception's message.
                logger.exception("request_failed")
                if status_code is None:
                    await build_error_response(ApiError())(scope, receive, send_with_request_id)
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
