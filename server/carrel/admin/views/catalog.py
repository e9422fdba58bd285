"""Finds a title or a copy, and shows who has it and who waits for it."""

from typing import Literal

from sqladmin import BaseView, expose
from starlette import status
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response

from carrel.admin import circulation_queries as queries
from carrel.admin.staff_request import open_staff_request
from carrel.catalog.items import get_item_detail
from carrel.catalog.router import MAX_QUERY_LENGTH, MIN_QUERY_LENGTH
from carrel.catalog.search import MAX_PAGE, search_catalog
from carrel.circulation.service import set_copy_status
from carrel.models.catalog import CopyStatus

SettableStatus = Literal[CopyStatus.AVAILABLE, CopyStatus.MISSING, CopyStatus.UNAVAILABLE]
STATUS_CHANGES: dict[str, SettableStatus] = {
    "in circulation": CopyStatus.AVAILABLE,
    "missing": CopyStatus.MISSING,
    "not for loan": CopyStatus.UNAVAILABLE,
}


class CatalogView(BaseView):
    name = "Catalog"
    icon = "books"
    category = "Look up"

    @expose("/catalog")
    async def search_items(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            text = request.query_params.get("search", "").strip()[:MAX_QUERY_LENGTH]
            if text and (copy := await queries.find_copy(staff.session, text)):
                return staff.redirect("show_item", {"copy": copy.id}, item_id=copy.item_id)
            results = None
            if len(text) >= MIN_QUERY_LENGTH:
                page = min(staff.get_query_id("page") or 1, MAX_PAGE)
                results = await search_catalog(staff.session, text, page=page)
            return await staff.render("catalog/search.html", results=results)

    @expose("/catalog/{item_id:int}")
    async def show_item(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            session, item_id = staff.session, staff.get_path_id("item_id")
            return await staff.render(
                "catalog/item.html",
                item=await get_item_detail(session, item_id),
                copies=await queries.list_item_copies(session, item_id),
                borrowers=await queries.get_borrowers_by_copy(session, item_id),
                queue=await queries.list_item_queue(session, item_id),
                selected_copy_id=staff.get_query_id("copy"),
            )

    @expose("/catalog/{item_id:int}/copy-status", methods=["POST"])
    async def mark_copy(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            barcode, change = staff.get_form_text("barcode"), staff.get_form_text("change")
            if change not in STATUS_CHANGES:
                raise HTTPException(status.HTTP_400_BAD_REQUEST)
            async with staff.report_refusal():
                await set_copy_status(staff.session, barcode, STATUS_CHANGES[change], staff.today)
                await staff.commit(f"Marked copy {barcode} as {change}")
            return staff.redirect("show_item", item_id=staff.get_path_id("item_id"))
