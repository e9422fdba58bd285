"""The back office: SQLAdmin with Carrel's pages, sign-in and templates."""

import logging
from http import HTTPStatus
from pathlib import Path

from fastapi import FastAPI
from sqladmin import Admin
from sqladmin.authentication import login_required
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException
from starlette.middleware import Middleware
from starlette.requests import Request
from starlette.responses import Response
from starlette.staticfiles import StaticFiles

from carrel.admin.authentication import StaffAuthentication
from carrel.admin.middleware import FormLimitMiddleware, SecurityHeadersMiddleware
from carrel.admin.rendering import render_page
from carrel.admin.template_helpers import add_template_helpers
from carrel.admin.uploads import BYTES_PER_MEGABYTE
from carrel.admin.views.beacons import BeaconsView
from carrel.admin.views.catalog import CatalogView
from carrel.admin.views.desk import CheckInView, CheckOutView
from carrel.admin.views.hours import HoursView
from carrel.admin.views.imports import ImportsView
from carrel.admin.views.lists import ActionList, LoanList, MemberList, ShelfList
from carrel.admin.views.live import LiveView
from carrel.admin.views.members import MemberView
from carrel.admin.views.overview import render_overview
from carrel.admin.views.reports import ReportsView
from carrel.admin.views.rooms import RoomsView
from carrel.admin.views.seats import SeatsView
from carrel.core.context import AppContext
from carrel.core.database import is_database_outage
from carrel.core.errors import ApiError, InternalError, ServiceUnavailableError

BASE_PATH = "/admin"
PACKAGE_DIRECTORY = Path(__file__).parent
# In menu order. A view without a category has no menu entry.
VIEWS = [
    CheckOutView,
    CheckInView,
    ShelfList,
    LoanList,
    MemberList,
    MemberView,
    CatalogView,
    RoomsView,
    LiveView,
    SeatsView,
    HoursView,
    BeaconsView,
    ReportsView,
    ImportsView,
    ActionList,
]

logger = logging.getLogger(__name__)


class BackOffice(Admin):
    @login_required
    async def index(self, request: Request) -> Response:
        return await render_overview(request)


def mount_back_office(app: FastAPI) -> None:
    """Call after `app.state.context` is set."""
    context: AppContext = app.state.context
    max_upload_bytes = context.settings.max_upload_megabytes * BYTES_PER_MEGABYTE
    back_office = BackOffice(
        app,
        # Not the session factory: SQLAdmin would turn its autoflush off for the API too.
        engine=context.engine,
        base_url=BASE_PATH,
        title="Carrel",
        templates_dir=str(PACKAGE_DIRECTORY / "templates"),
        authentication_backend=StaffAuthentication(context.settings, BASE_PATH),
        middlewares=[
            Middleware(SecurityHeadersMiddleware),
            Middleware(FormLimitMiddleware, max_upload_bytes=max_upload_bytes),
        ],
    )
    for view in VIEWS:
        back_office.add_view(view)
    add_template_helpers(back_office.templates.env, context)
    app.state.back_office_templates = back_office.templates

    mounted_app = back_office.admin
    mounted_app.state = app.state
    mounted_app.add_route("/logout", back_office.logout, methods=["POST"])
    mounted_app.mount("/assets", StaticFiles(directory=PACKAGE_DIRECTORY / "static"), name="assets")
    mounted_app.mount("/fonts", StaticFiles(packages=[("fontpkg_inter", "files")]), name="fonts")
    for error_class in (HTTPException, ApiError, Exception):
        mounted_app.add_exception_handler(error_class, render_error)
    mounted_app.add_exception_handler(SQLAlchemyError, render_database_error)


async def render_error(request: Request, error: Exception) -> Response:
    if isinstance(error, HTTPException):
        is_generic = error.detail == HTTPStatus(error.status_code).phrase
        status_code, message = error.status_code, None if is_generic else error.detail
    else:
        api_error = error if isinstance(error, ApiError) else InternalError()
        status_code, message = api_error.status_code, api_error.message
    context = {"status_code": status_code, "message": message}
    return await render_page(request, "sqladmin/error.html", context, status_code)


async def render_database_error(request: Request, error: Exception) -> Response:
    if not (isinstance(error, SQLAlchemyError) and is_database_outage(error)):
        raise error
    logger.warning("PostgreSQL is unavailable: %s", type(error).__name__)
    outage = ServiceUnavailableError("The database can't be reached. Try again in a moment")
    return await render_error(request, outage)
