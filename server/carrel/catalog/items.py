"""Reads items together with the availability of their copies."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Integer, RowMapping, any_, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.catalog.schemas import ItemDetail, ItemSummary
from carrel.core.errors import NotFoundError
from carrel.models.catalog import CatalogItem, Copy, CopyStatus


class ItemNotFoundError(NotFoundError):
    code = "item_not_found"
    message = "We couldn't find that title"


AVAILABILITY = (
    select(
        func.count().label("copy_count"),
        func.count().filter(col(Copy.status) == CopyStatus.AVAILABLE).label("available_count"),
        func.count().filter(col(Copy.status) == CopyStatus.ON_LOAN).label("on_loan_count"),
        func.count().filter(col(Copy.status) == CopyStatus.ON_HOLD).label("on_hold_count"),
        func.min(Copy.due_date).label("earliest_due_date"),
    )
    .where(col(Copy.item_id) == CatalogItem.id, ~col(Copy.is_withdrawn))
    .lateral()
)
SELECT_SUMMARIES = (
    select(
        col(CatalogItem.id),
        col(CatalogItem.title),
        col(CatalogItem.original_title),
        col(CatalogItem.authors),
        col(CatalogItem.year),
        col(CatalogItem.isbns)[1].label("isbn"),
        col(CatalogItem.call_number),
        col(CatalogItem.subjects),
        AVAILABILITY,
    )
    .join_from(CatalogItem, AVAILABILITY, true())
    .where(col(CatalogItem.id) == any_(bindparam("item_ids", type_=ARRAY(Integer))))
)
SELECT_DETAILS = SELECT_SUMMARIES.add_columns(
    col(CatalogItem.original_authors),
    col(CatalogItem.edition),
    col(CatalogItem.publisher),
    col(CatalogItem.is_withdrawn),
)


def nest_availability(row: RowMapping) -> dict[str, Any]:
    columns = dict(row)
    return columns | {"availability": columns}


async def list_summaries(connection: AsyncConnection, item_ids: Sequence[int]) -> list[ItemSummary]:
    """Return the summaries in the order of `item_ids`."""
    if not item_ids:
        return []
    result = await connection.execute(SELECT_SUMMARIES, {"item_ids": item_ids})
    rows = {row["id"]: row for row in result.mappings()}
    return [ItemSummary.model_validate(nest_availability(rows[item_id])) for item_id in item_ids]


async def get_item_detail(session: AsyncSession, item_id: int) -> ItemDetail:
    connection = await session.connection()
    result = await connection.execute(SELECT_DETAILS, {"item_ids": [item_id]})
    row = result.mappings().one_or_none()
    if row is None:
        raise ItemNotFoundError
    copies = await connection.execute(
        select(Copy)
        .where(col(Copy.item_id) == item_id, ~col(Copy.is_withdrawn))
        .order_by(
            col(Copy.status) != CopyStatus.AVAILABLE,
            col(Copy.due_date).nulls_last(),
            col(Copy.location),
            col(Copy.id),
        )
    )
    return ItemDetail.model_validate(nest_availability(row) | {"copies": copies.all()})
