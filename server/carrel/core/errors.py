"""Errors that become a `{code, message}` response. `message` is shown to the member."""

from math import ceil


class ApiError(Exception):
    """Subclasses set the three attributes; pass `message` when it contains a value."""

    status_code: int
    code: str
    message: str

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        self.headers: dict[str, str] = {}
        super().__init__(f"{self.code}: {self.message}")


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "We couldn't find that"


class ConflictError(ApiError):
    """Base class of the refusals that a rule causes."""

    status_code = 409


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    message = "That is too large to send"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: float) -> None:
        seconds = max(ceil(retry_after_seconds), 1)
        minutes = ceil(seconds / 60)
        delay = "a minute" if minutes == 1 else f"{minutes} minutes"
        super().__init__(f"Too many attempts. Try again in {delay}")
        self.headers["Retry-After"] = str(seconds)


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "The library service is down. Try again in a moment"


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = "Something went wrong on our side. Try again in a moment"
