"""What the pages share: the database session, the time, the action log and the notices."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from datetime import datetime, time

from pydantic import TypeAdapter, ValidationError
from sqladmin.flash import Flash, FlashLevel, get_flashed_messages
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette import status
from starlette.datastructures import URL, FormData
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from carrel.admin.formatting import shorten_text
from carrel.admin.rendering import build_view_path, render_page
from carrel.core.context import AppContext
from carrel.core.errors import ApiError, NotFoundError
from carrel.core.schemas import MAX_ENTITY_ID, EntityId
from carrel.models.staff import StaffAction

# A notice travels in the session cookie, which browsers limit to 4 KB.
MAX_NOTICE_LENGTH = 120
ID_ADAPTER = TypeAdapter[int](EntityId)


class StaffRequest:
    """One signed-in request. Nothing is saved until `commit`, which also logs the change."""

    def __init__(self, request: Request, session: AsyncSession, form_data: FormData) -> None:
        self.request = request
        self.session = session
        self.context: AppContext = request.app.state.context
        self.username: str = request.state.username
        self.is_post = request.method == "POST"
        # Empty for a GET.
        self.form_data = form_data
        self.now = self.context.clock.now()
        self.time_zone = self.context.settings.library_time_zone
        self.today = self.now.astimezone(self.time_zone).date()
        self.start_of_today = datetime.combine(self.today, time.min, self.time_zone)

    def get_path_id(self, name: str) -> int:
        entity_id: int = self.request.path_params[name]
        if not 1 <= entity_id <= MAX_ENTITY_ID:
            raise NotFoundError
        return entity_id

    def get_query_id(self, name: str) -> int | None:
        """Return None if the parameter is absent or not a positive integer."""
        try:
            return ID_ADAPTER.validate_python(self.request.query_params.get(name))
        except ValidationError:
            return None

    def get_form_text(self, name: str) -> str:
        return str(self.form_data.get(name, ""))

    def log_action(
        self, description: str, member_id: int | None = None, note: str | None = None
    ) -> None:
        self.session.add(
            StaffAction(
                created_at=self.now,
                username=self.username,
                description=description,
                member_id=member_id,
                note=note,
            )
        )

    async def commit(
        self, description: str, *, member_id: int | None = None, note: str | None = None
    ) -> None:
        """Commit with a log entry, and show `description` as the notice of the next page."""
        self.log_action(description, member_id, note)
        await self.session.commit()
        self.set_notice(FlashLevel.success, description)

    def set_notice(self, level: FlashLevel, title: str, detail: str = "") -> None:
        """Replace the pending notice."""
        get_flashed_messages(self.request)
        Flash.flash(
            self.request,
            shorten_text(detail, MAX_NOTICE_LENGTH),
            level,
            shorten_text(title, MAX_NOTICE_LENGTH),
        )

    @asynccontextmanager
    async def report_refusal(self) -> AsyncIterator[None]:
        """Turn an `ApiError` into a notice. The rollback expires all loaded rows: reload them."""
        try:
            yield
        except ApiError as error:
            await self.session.rollback()
            self.set_notice(FlashLevel.error, error.message)

    def redirect(
        self,
        view_name: str,
        query_params: Mapping[str, object] | None = None,
        **path_params: object,
    ) -> Response:
        url = URL(build_view_path(self.request, view_name, **path_params))
        return RedirectResponse(
            url.include_query_params(**query_params or {}), status.HTTP_303_SEE_OTHER
        )

    async def render(self, template_name: str, **context: object) -> Response:
        """A successful POST redirects, so a rendered one is a refusal."""
        status_code = status.HTTP_422_UNPROCESSABLE_CONTENT if self.is_post else status.HTTP_200_OK
        return await render_page(self.request, template_name, context, status_code)


@asynccontextmanager
async def open_staff_request(request: Request) -> AsyncIterator[StaffRequest]:
    context: AppContext = request.app.state.context
    async with request.form() as form_data, context.session_factory() as session:
        yield StaffRequest(request, session, form_data)
