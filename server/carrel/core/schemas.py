"""Building blocks of the wire format."""

from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field, PlainSerializer, WithJsonSchema
from pydantic.alias_generators import to_camel

MAX_ENTITY_ID = 2**31 - 1

# An integer primary key in Python and a string in JSON.
EntityId = Annotated[
    int,
    Field(ge=1, le=MAX_ENTITY_ID),
    PlainSerializer(str, return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": "^[1-9][0-9]{0,9}$"}),
]

# PostgreSQL text cannot hold NUL, so stored input excludes control characters.
PRINTABLE_TEXT_PATTERN = r"^[^\x00-\x1f\x7f]*$"

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    page: int
    total_count: int
    has_next_page: bool


class ErrorResponse(ApiModel):
    code: str
    message: str
