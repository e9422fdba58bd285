"""Sign-in, and the checks that SQLAdmin runs before every page."""

from uuid import UUID

from sqladmin.authentication import AuthenticationBackend
from starlette import status
from starlette.datastructures import URL, FormData
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from carrel.admin import accounts
from carrel.admin.csrf import verify_csrf_token
from carrel.admin.rendering import build_path, render_page
from carrel.auth.throttle import verify_with_throttle
from carrel.core.dependencies import get_context
from carrel.core.errors import RateLimitedError
from carrel.core.settings import Settings
from carrel.rooms.seat_editing import MAX_SEATS_PER_ROOM

SESSION_KEY = "session_id"
MAX_FORM_FIELDS = MAX_SEATS_PER_ROOM + 10


class StaffAuthentication(AuthenticationBackend):
    """The cookie holds a session id. A member's bearer token is never read."""

    def __init__(self, settings: Settings, cookie_path: str) -> None:
        super().__init__(
            secret_key=f"back-office:{settings.jwt_secret.get_secret_value()}",
            session_cookie="carrel_staff",
            path=cookie_path,
            https_only=settings.admin_cookie_secure,
            # The cookie ends with the browser, and the session row has the time limit.
            max_age=None,
        )

    async def login(self, request: Request) -> Response:
        form_data = await read_verified_form(request)
        username = accounts.normalize_username(str(form_data.get("username", "")))
        password = str(form_data.get("password", ""))
        context = await get_context(request)
        try:
            account = await verify_with_throttle(
                context.rate_limiter,
                f"staff:{username}",
                lambda: accounts.verify_credentials(context.session_factory, username, password),
            )
        except RateLimitedError as error:
            return await render_sign_in(request, username, error.message, error.status_code)
        if account is None:
            message = "Wrong username or password"
            return await render_sign_in(request, username, message, status.HTTP_401_UNAUTHORIZED)
        async with context.session_factory.begin() as session:
            session_id = await accounts.start_session(session, account.id, context.clock.now())
        # Clearing also replaces the CSRF token.
        request.session.clear()
        request.session[SESSION_KEY] = str(session_id)
        return RedirectResponse(get_return_path(request), status.HTTP_303_SEE_OTHER)

    async def logout(self, request: Request) -> Response:
        # SQLAdmin's own sign-out route is a GET.
        if request.method != "POST":
            raise HTTPException(status.HTTP_405_METHOD_NOT_ALLOWED)
        await read_verified_form(request)
        if session_id := request.session.get(SESSION_KEY):
            async with (await get_context(request)).session_factory.begin() as session:
                await accounts.end_session(session, UUID(session_id))
        request.session.clear()
        return RedirectResponse(build_path(request, "login"), status.HTTP_303_SEE_OTHER)

    async def authenticate(self, request: Request) -> Response | bool:
        username = await find_username(request)
        if username is None:
            url = URL(build_path(request, "login"))
            if request.method == "GET":
                url = url.include_query_params(next=request.url.path)
            return RedirectResponse(url, status.HTTP_303_SEE_OTHER)
        request.state.username = username
        reject_nul_characters(list(request.query_params.values()))
        if request.method not in ("GET", "HEAD"):
            await read_verified_form(request)
        return True


async def find_username(request: Request) -> str | None:
    session_id = request.session.get(SESSION_KEY)
    if session_id is None:
        return None
    context = await get_context(request)
    async with context.session_factory() as session:
        return await accounts.find_session_username(session, UUID(session_id), context.clock.now())


async def read_verified_form(request: Request) -> FormData:
    """Starlette caches the result, so a later `request.form()` returns the same data."""
    form_data = await request.form(max_files=1, max_fields=MAX_FORM_FIELDS)
    try:
        verify_csrf_token(request, form_data)
        reject_nul_characters([value for _, value in form_data.multi_items()])
    except HTTPException:
        await form_data.close()
        raise
    return form_data


def reject_nul_characters(values: list[object]) -> None:
    """PostgreSQL text cannot hold NUL."""
    if any(isinstance(value, str) and "\x00" in value for value in values):
        raise HTTPException(status.HTTP_400_BAD_REQUEST, "The text has a character we can't use.")


def get_return_path(request: Request) -> str:
    """Return the `next` parameter if it is a back-office path, and the overview's otherwise."""
    index_path = build_path(request, "index")
    next_path = request.query_params.get("next", "")
    return next_path if next_path.startswith(index_path) else index_path


async def render_sign_in(request: Request, username: str, error: str, status_code: int) -> Response:
    context = {"username": username, "error": error}
    return await render_page(request, "sqladmin/login.html", context, status_code)
