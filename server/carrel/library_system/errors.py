import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
from pydantic import ValidationError

from carrel.core.errors import ApiError, ConflictError, ServiceUnavailableError

logger = logging.getLogger(__name__)


class LibrarySystemUnavailableError(ServiceUnavailableError):
    """The library system is down, slow or misconfigured. `cause` is for staff and logs."""

    code = "library_system_unavailable"
    message = "The library system is down. Try again in a moment"

    def __init__(self, cause: str) -> None:
        super().__init__()
        self.cause = cause


class UnconfirmedWriteError(LibrarySystemUnavailableError):
    """A write was sent and no usable reply came, so it may or may not have been applied."""

    code = "library_system_unconfirmed"
    message = "The library system didn't confirm that. Check My Library before trying again"


class PasswordExpiredError(ApiError):
    status_code = 401
    code = "password_expired"
    message = "Your password has expired. Change it on the library's website"


class MemberNotFoundError(ApiError):
    """The member was deleted, or has a new library ID. The 401 ends their session."""

    status_code = 401
    code = "member_not_found"
    message = "Your library card has changed. Sign in again"


class LibrarySystemRefusalError(ConflictError):
    """The library system refused a write under its own rules."""

    def __init__(self, code: str, message: str) -> None:
        self.code = code
        super().__init__(message)


@asynccontextmanager
async def translate_failures(
    timeout_seconds: float,
    error_class: type[LibrarySystemUnavailableError] = LibrarySystemUnavailableError,
) -> AsyncIterator[None]:
    """Limit the block's total time, and raise `error_class` for a network or format failure."""
    try:
        async with asyncio.timeout(timeout_seconds):
            yield
    except (TimeoutError, httpx.HTTPError, ValidationError) as error:
        cause = describe_failure(error, timeout_seconds)
        logger.warning("The library system failed: %s", cause)
        raise error_class(cause) from None
    except LibrarySystemUnavailableError as error:
        logger.warning("The library system failed: %s", error.cause)
        raise


def describe_failure(error: Exception, timeout_seconds: float) -> str:
    """Describe `error` without the query or body, which can hold personal data."""
    if isinstance(error, TimeoutError):
        return f"no reply within {timeout_seconds:g} s"
    if isinstance(error, httpx.HTTPStatusError):
        route = f"{error.request.method} {error.request.url.path}"
        return f"{route} answered {error.response.status_code}"
    if isinstance(error, ValidationError):
        detail = error.errors()[0]
        field = ".".join(str(part) for part in detail["loc"]) or "body"
        return f"unexpected reply, {field}: {detail['msg']}"
    return f"connection failed ({type(error).__name__})"
