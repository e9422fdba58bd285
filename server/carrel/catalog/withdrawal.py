"""Deletion from the catalog. The rows stay, so that members' loans and holds keep their titles."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.models.catalog import CatalogItem, Copy, CopyStatus


async def withdraw_records(session: AsyncSession, record_ids: Collection[str]) -> set[int]:
    """Remove the records and their copies from search. Return the ids of the changed items."""
    withdrawn = await session.exec(
        update(CatalogItem)
        .where(col(CatalogItem.record_id).in_(record_ids), ~col(CatalogItem.is_withdrawn))
        .values(is_withdrawn=True, search_vector="")
        .returning(col(CatalogItem.id))
    )
    item_ids = set(withdrawn.scalars())
    await withdraw_copies(session, col(Copy.item_id).in_(item_ids))
    return item_ids


async def withdraw_copies(session: AsyncSession, *conditions: ColumnElement[bool]) -> set[int]:
    """Hide the copies that meet all `conditions`. Return the ids of their items."""
    withdrawn = await session.exec(
        update(Copy)
        .where(*conditions, ~col(Copy.is_withdrawn))
        .values(is_withdrawn=True, status=CopyStatus.UNAVAILABLE, due_date=None)
        .returning(col(Copy.item_id))
    )
    return set(withdrawn.scalars())
