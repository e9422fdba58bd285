"""The fields that Carrel reads from Koha's replies. Other fields are dropped unread."""

from datetime import date

import httpx
from pydantic import AliasPath, AwareDatetime, BaseModel, Field, JsonValue, ValidationError


class Token(BaseModel):
    access_token: str


class ErrorReply(BaseModel):
    error: str = ""
    error_code: str | None = None
    required_permissions: JsonValue = None


def parse_error(response: httpx.Response) -> ErrorReply:
    """Return an empty reply for Koha's other error bodies: an array, a bare string or HTML."""
    try:
        return ErrorReply.model_validate_json(response.content)
    except ValidationError:
        return ErrorReply()


class PatronKey(BaseModel):
    patron_id: int


class Patron(PatronKey):
    cardnumber: str | None = None
    userid: str | None = None
    preferred_name: str | None = None
    firstname: str | None = None
    surname: str | None = None
    email: str | None = None
    secondary_email: str | None = None
    category_id: str
    library_id: str
    # Required: Koha sends null for a patron whom the service account may not view.
    restricted: bool
    expired: bool | None = None
    expiry_date: date | None = None


class Checkout(PatronKey):
    checkout_id: int
    item_id: int | None = None
    checkout_date: AwareDatetime
    due_date: AwareDatetime
    checkin_date: AwareDatetime | None = None
    last_renewed_date: AwareDatetime | None = None
    renewals_count: int | None = None


class RenewalPolicy(BaseModel):
    # A raw circulation rule, which can be a string or blank.
    max_renewals: int | str | None = None
    error: str | None = None


class Hold(PatronKey):
    hold_id: int
    biblio_id: int
    item_id: int | None = None
    hold_date: date | None = None
    priority: int | None = None
    # Null: queued. T: in transit. P: in processing. W: "waiting" on the hold shelf, so ready.
    status: str | None = None
    expiration_date: date | None = None
    cancellation_requested: bool | None = None
    title: str | None = Field(default=None, validation_alias=AliasPath("biblio", "title"))


class BiblioKey(BaseModel):
    biblio_id: int


class Item(BiblioKey):
    item_id: int
    barcode: str | None = Field(default=None, validation_alias="external_id")
    callnumber: str | None = None
    location: str | None = None
    home_library_id: str | None = None
    holding_library_id: str | None = None
    # Despite its name, Koha's field holds the due date.
    due_date: date | None = Field(default=None, validation_alias="checked_out_date")
    withdrawn: int | None = None
    lost_status: int | None = None
    damaged_status: int | None = None
    restricted_status: int | None = None
    not_for_loan_status: int | None = None
    # Includes the item type's flag.
    effective_not_for_loan_status: int | None = None
    transfer: JsonValue = None
    title: str | None = Field(default=None, validation_alias=AliasPath("biblio", "title"))
    library_name: str | None = Field(
        default=None, validation_alias=AliasPath("_strings", "holding_library_id", "str")
    )
    location_name: str | None = Field(
        default=None, validation_alias=AliasPath("_strings", "location", "str")
    )


class Library(BaseModel):
    pickup_location: bool
