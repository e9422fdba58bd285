"""Renders templates and builds links."""

from collections.abc import Mapping

from sqladmin.templating import Jinja2Templates
from starlette import status
from starlette.requests import Request
from starlette.responses import Response


def build_path(request: Request, route_name: str, **path_params: object) -> str:
    """A path, unlike a full URL, stays right behind a proxy that terminates TLS."""
    return request.url_for(f"admin:{route_name}", **path_params).path


def build_view_path(request: Request, view_name: str, **path_params: object) -> str:
    """`view_name` is the name of a method that has `@expose`."""
    return build_path(request, f"view-{view_name}", **path_params)


async def render_page(
    request: Request,
    template_name: str,
    context: Mapping[str, object],
    status_code: int = status.HTTP_200_OK,
) -> Response:
    templates: Jinja2Templates = request.app.state.back_office_templates
    return await templates.TemplateResponse(request, template_name, dict(context), status_code)
