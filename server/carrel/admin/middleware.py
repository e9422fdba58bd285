"""What applies to every back-office request, including those that SQLAdmin answers itself."""

from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

UPLOAD_PATH = "/imports/new"
STATIC_PATHS = ("/statics/", "/assets/", "/fonts/")
# Enough for a form that selects every seat of the largest room.
MAX_FORM_BYTES = 64 * 1024

SECURITY_HEADERS = {
    # Style attributes carry bar widths and seat positions. Tabler's controls use data: images.
    "Content-Security-Policy": (
        "default-src 'self'; style-src-attr 'unsafe-inline'; img-src 'self' data:; "
        "object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


def get_route_path(scope: Scope) -> str:
    """Return the path below the back office's mount point."""
    return str(scope["path"]).removeprefix(scope["root_path"])


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # Desk computers are shared, so the Back button must not show a page after sign-out.
        is_static = get_route_path(scope).startswith(STATIC_PATHS)
        cache_control = "max-age=600" if is_static else "no-store"

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.update(SECURITY_HEADERS | {"Cache-Control": cache_control})
            await send(message)

        await self.app(scope, receive, send_with_headers)


class FormLimitMiddleware:
    """Raises the API's body limit. The upload's body is read only after authentication."""

    def __init__(self, app: ASGIApp, max_upload_bytes: int) -> None:
        self.form_app = RequestBodyLimitMiddleware(app, MAX_FORM_BYTES)
        self.upload_app = RequestBodyLimitMiddleware(app, max_upload_bytes + MAX_FORM_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self.upload_app if get_route_path(scope) == UPLOAD_PATH else self.form_app
        await app(scope, receive, send)
