"""The catalog's routes. All are open to guests."""

from typing import Annotated

from fastapi import APIRouter, Query

from carrel.catalog.highlights import get_highlights
from carrel.catalog.items import get_item_detail
from carrel.catalog.query import SearchField
from carrel.catalog.schemas import CatalogHighlights, ItemDetail, SearchResults
from carrel.catalog.search import MAX_PAGE, search_catalog
from carrel.core.dependencies import SessionDep
from carrel.core.schemas import EntityId

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 100

router = APIRouter(tags=["catalog"])


@router.get("/catalog")
async def search_items(
    session: SessionDep,
    q: Annotated[str, Query(min_length=MIN_QUERY_LENGTH, max_length=MAX_QUERY_LENGTH)],
    field: SearchField = SearchField.ALL,
    page: Annotated[int, Query(ge=1, le=MAX_PAGE)] = 1,
    available_only: Annotated[bool, Query(alias="availableOnly")] = False,
) -> SearchResults:
    return await search_catalog(session, q, field, page, available_only=available_only)


@router.get("/catalog/highlights")
async def get_catalog_highlights(session: SessionDep) -> CatalogHighlights:
    return await get_highlights(session)


@router.get("/items/{item_id}")
async def get_item(session: SessionDep, item_id: EntityId) -> ItemDetail:
    return await get_item_detail(session, item_id)
