from datetime import date, datetime

from pydantic import Field

from carrel.core.schemas import ApiModel, EntityId
from carrel.holds.rules import HoldState
from carrel.models.hold import HoldStatus


class PlaceHoldRequest(ApiModel):
    item_id: EntityId


class HoldResponse(ApiModel):
    id: EntityId
    member_id: EntityId
    item_id: EntityId | None = Field(description="Null if the item is not in the catalog.")
    item_title: str
    placed_at: datetime
    status: HoldStatus
    queue_position: int | None = Field(description="From 1. Null unless the hold is waiting.")
    pickup_by: date | None = Field(description="The last day to collect a ready hold.")


class HoldStateResponse(ApiModel):
    state: HoldState = Field(description='Show "Place hold" only for `canPlace`.')
    queue_position: int | None = Field(
        description="The position of the caller's hold, or the one a new hold would get, if known."
    )
    status_line: str | None = Field(description="The text above the button, or in its place.")
