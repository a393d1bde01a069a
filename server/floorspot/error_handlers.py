"""Renders every failure in the API's one error format."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ConfigDict
from starlette.exceptions import HTTPException

from floorspot.database import CONNECTION_ERRORS
from floorspot.errors import (
    DomainError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    ValidationFailedError,
)
from floorspot.schemas import Schema

logger = logging.getLogger(__name__)

FIELD_CODES_BY_PYDANTIC_TYPE = {
    "missing": "required",
    "string_too_short": "required",
    "too_short": "too_short",
    "string_too_long": "too_long",
    "too_long": "too_long",
    "greater_than": "too_small",
    "greater_than_equal": "too_small",
    "less_than": "too_large",
    "less_than_equal": "too_large",
}


class ErrorResponse(Schema):
    """Some codes add further members, such as `fields` for `validation_failed`."""

    model_config = ConfigDict(extra="allow")

    code: str
    message: str


def render_error(error: DomainError, headers: Mapping[str, str] | None = None) -> JSONResponse:
    body = {"code": error.code, "message": error.message, **jsonable_encoder(error.details)}
    return JSONResponse(body, error.status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(_handle_domain_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    for error_type in CONNECTION_ERRORS:
        app.exception_handler(error_type)(_handle_connection_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
    return render_error(error)


async def _handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
    fields: dict[str, str] = {}
    messages = []
    for item in error.errors():
        source, *path = item["loc"]
        name = ".".join(map(str, path)) if path and item["type"] != "json_invalid" else source
        default_code = FIELD_CODES_BY_PYDANTIC_TYPE.get(item["type"], "invalid")
        fields.setdefault(name, item.get("ctx", {}).get("field_code", default_code))
        messages.append(f"{name}: {item['msg']}")
    return render_error(ValidationFailedError("; ".join(messages[:10]), fields=fields))


async def _handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
    if error.status_code == PayloadTooLargeError.status_code:
        return render_error(PayloadTooLargeError())
    body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
    return JSONResponse(body, error.status_code, error.headers)


async def _handle_connection_error(_: Request, error: Exception) -> JSONResponse:
    logger.warning("Database unavailable: %s", str(error).partition("\n")[0])
    return render_error(ServiceUnavailableError(), {"Retry-After": "1"})


async def _handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
    return JSONResponse({"code": "internal_error", "message": "Unexpected server error."}, 500)
