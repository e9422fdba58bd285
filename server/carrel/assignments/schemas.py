from datetime import datetime
from typing import Annotated

from pydantic import AwareDatetime, Field

from carrel.core.schemas import PRINTABLE_TEXT_PATTERN, ApiModel, EntityId
from carrel.models.assignment import AssignmentState, EndReason
from carrel.rooms.schemas import Stamp

MAX_SAFE_JSON_INTEGER = 2**53 - 1

ShortText = Annotated[str, Field(min_length=1, max_length=100, pattern=PRINTABLE_TEXT_PATTERN)]


class PresenceProof(ApiModel):
    beacon_key: ShortText = Field(description="`uuid:major:minor`, in any letter case.")
    device_id: ShortText | None = Field(None, description="Becomes `reportingDeviceId`.")


class SeatRequest(PresenceProof):
    seat_id: EntityId


class PresenceReport(ApiModel):
    in_library: bool
    last_beacon_at: AwareDatetime | None = None
    sequence_number: int | None = Field(None, ge=0, le=MAX_SAFE_JSON_INTEGER)
    device_id: ShortText | None = None


class AssignmentResponse(ApiModel):
    id: EntityId
    member_id: EntityId
    seat_id: EntityId
    seat_label: str
    room_id: EntityId
    room_name: str
    state: AssignmentState
    started_at: datetime
    ends_at: datetime
    extensions: int
    max_extensions: int
    can_extend: bool
    extendable_from: datetime | None = Field(description="Null if no extension is possible.")
    extension_refusal: str | None = Field(description="Why `extendableFrom` is null.")
    away_since: datetime | None
    step_out_ends_at: datetime | None
    auto_release_at: datetime | None
    last_beacon_at: datetime
    reporting_device_id: str | None
    ended_at: datetime | None
    end_reason: EndReason | None
    end_message: str | None = Field(description="`endReason` in the member's words.")
    stamp: Stamp
