"""Turns every exception into the `{code, message}` response."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException

from carrel.core.database import is_database_outage
from carrel.core.errors import ApiError, InternalError, InvalidRequestError, ServiceUnavailableError

logger = logging.getLogger(__name__)


def build_error_response(error: ApiError) -> JSONResponse:
    body = {"code": error.code, "message": error.message}
    return JSONResponse(body, error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The input is left out: it can be a password.
        detail = error.errors()[0]
        field = ".".join(part for part in detail["loc"][1:] if isinstance(part, str)) or "body"
        return build_error_response(InvalidRequestError(f"{field}: {detail['msg']}"))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(SQLAlchemyError)
    async def handle_database_error(request: Request, error: SQLAlchemyError) -> JSONResponse:
        if not is_database_outage(error):
            raise error
        logger.warning("PostgreSQL is unavailable: %s", type(error).__name__)
        return build_error_response(ServiceUnavailableError())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return build_error_response(InternalError())
