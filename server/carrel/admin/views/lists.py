"""The paged, searchable lists. SQLAdmin's own editing is off: changes go through the services."""

from typing import Any, ClassVar

from sqladmin import ModelView
from sqlalchemy import ColumnElement, Select, select
from starlette.requests import Request

from carrel.admin.list_rows import LogEntry, OpenLoan, ReadyHold
from carrel.admin.views.desk import DeskView
from carrel.core.context import AppContext
from carrel.models.member import Member

LOAN_SEARCH_COLUMNS = ["item_title", "barcode", "member_name", "library_id"]


class ReadOnlyList(ModelView):
    can_create = can_edit = can_delete = can_export = can_view_details = False
    page_size = 25

    # Any: SQLAdmin passes a mapped attribute of any type.
    def search_expression(self, field: Any, term: str) -> ColumnElement[bool]:
        """Unlike SQLAdmin's, this treats `%` and `_` in `term` as text."""
        condition: ColumnElement[bool] = field.icontains(term.strip(), autoescape=True)
        return condition

    def sort_query(self, stmt: Select[Any], request: Request) -> Select[Any]:
        """Break ties by id, so that no row repeats on the next page."""
        return super().sort_query(stmt, request).order_by(*self.pk_columns)


class ShelfList(DeskView, ReadOnlyList, model=ReadyHold):
    name = "Hold shelf"
    icon = "bookmark"
    list_template = "lists/shelf.html"
    column_searchable_list = LOAN_SEARCH_COLUMNS
    column_sortable_list: ClassVar = ["item_title", "member_name", "pickup_by"]
    column_default_sort = "pickup_by"


class LoanList(DeskView, ReadOnlyList, model=OpenLoan):
    name = "Loans"
    icon = "book"
    list_template = "lists/loans.html"
    column_searchable_list = LOAN_SEARCH_COLUMNS
    column_sortable_list: ClassVar = ["item_title", "member_name", "loaned_at", "due_date"]
    column_default_sort = "due_date"

    def list_query(self, request: Request) -> Select[Any]:
        query = select(OpenLoan)
        if "overdue" not in request.query_params:
            return query
        context: AppContext = request.app.state.context
        today = context.clock.now().astimezone(context.settings.library_time_zone).date()
        return query.where(OpenLoan.__table__.c.due_date < today)


class MemberList(ReadOnlyList, model=Member):
    name = "Members"
    icon = "users"
    category = "Look up"
    list_template = "lists/members.html"
    column_searchable_list: ClassVar = ["name", "library_id", "email"]
    column_sortable_list: ClassVar = ["name", "library_id"]
    column_default_sort = "name"


class ActionList(ReadOnlyList, model=LogEntry):
    name = "Activity log"
    icon = "history"
    category = "Records"
    list_template = "lists/actions.html"
    column_searchable_list: ClassVar = ["description", "username", "member_name", "library_id"]
    column_default_sort = ("id", True)
