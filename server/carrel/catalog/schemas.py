from datetime import date

from pydantic import Field

from carrel.core.schemas import ApiModel, EntityId, Page
from carrel.models.catalog import CopyStatus


class Availability(ApiModel):
    copy_count: int
    available_count: int
    on_loan_count: int
    on_hold_count: int
    earliest_due_date: date | None


class ItemSummary(ApiModel):
    id: EntityId
    title: str
    original_title: str | None = Field(description="In the original script, if title is romanized")
    authors: list[str]
    year: int | None
    isbn: str | None
    call_number: str
    subjects: list[str]
    availability: Availability


class ItemCopy(ApiModel):
    id: EntityId
    item_id: EntityId
    location: str
    status: CopyStatus
    due_date: date | None


class ItemDetail(ItemSummary):
    original_authors: list[str]
    edition: str | None
    publisher: str | None
    is_withdrawn: bool = Field(description="The library no longer holds this title")
    copies: list[ItemCopy]


class SearchResults(Page[ItemSummary]):
    is_count_capped: bool = Field(description="More than totalCount records match")
    suggestion: str | None = Field(description="A corrected query, when nothing matches")


class CatalogHighlights(ApiModel):
    new_arrivals: list[ItemSummary]
    subjects: list[str]
