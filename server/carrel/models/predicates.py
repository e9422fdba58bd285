from collections.abc import Iterable
from typing import TypeVar

from sqlalchemy import ARRAY, ColumnElement, any_, inspect, literal
from sqlalchemy.orm import Mapped

ValueT = TypeVar("ValueT")


def is_any_of(column: Mapped[ValueT], values: Iterable[ValueT]) -> ColumnElement[bool]:
    """Like `IN`, with one array parameter: asyncpg allows only 32,767 parameters."""
    return column == any_(literal(list(values), ARRAY(inspect(column, raiseerr=True).type)))
