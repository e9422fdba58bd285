"""Plain ASGI middleware, which costs far less per request than `BaseHTTPMiddleware`."""

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from carrel.core.clock import Clock
from carrel.core.error_handlers import build_error_response
from carrel.core.errors import BodyTooLargeError

SERVER_TIME_HEADER = "X-Server-Time"
MAX_BODY_BYTES = 16 * 1024


class ServerTimeMiddleware:
    """Adds the server's time to each response, so that the app can correct its clock."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_time(message: Message) -> None:
            if message["type"] == "http.response.start":
                now = self.clock.now().isoformat(timespec="milliseconds")
                header = (SERVER_TIME_HEADER.lower().encode(), now.encode())
                message["headers"] = [*message["headers"], header]
            await send(message)

        await self.app(scope, receive, send_with_time)


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text 413 replaced by the API's error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            is_too_large = is_too_large or message.get("status") == BodyTooLargeError.status_code
            if not is_too_large:
                await send(message)

        await self.app(scope, receive, send_unless_too_large)
        if is_too_large:
            await build_error_response(BodyTooLargeError())(scope, receive, send)
