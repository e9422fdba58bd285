from datetime import date, datetime

from pydantic import Field

from carrel.core.schemas import ApiModel, EntityId, ErrorResponse, Page


class PastLoanResponse(ApiModel):
    id: EntityId
    member_id: EntityId
    copy_id: EntityId | None
    item_id: EntityId | None = Field(description="Null if the item is not in the catalog.")
    item_title: str
    loaned_at: datetime
    due_date: date
    renew_count: int
    returned_at: datetime | None


class LoanResponse(PastLoanResponse):
    max_renewals: int
    reserved_by_others: bool
    is_overdue: bool
    can_extend: bool = Field(description="Whether no rule refuses an extension today.")
    extend_refusal: ErrorResponse | None = Field(description="The reason, if `canExtend` is false.")
    extendable_from: date = Field(description="The first day on which extending gains time.")


class HistoryPage(Page[PastLoanResponse]):
    years: list[int] = Field(description="Every year that has past loans, newest first.")
