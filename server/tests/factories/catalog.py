from itertools import count

from sqlmodel import select

from carrel.catalog.records import CatalogRecord
from carrel.catalog.upsert import upsert_records
from carrel.models.catalog import CatalogItem, Copy

sequence = count(1)


def build_record(title="Purely Functional Data Structures", **overrides):
    return CatalogRecord(**{"record_id": f"record-{next(sequence)}", "title": title} | overrides)


async def create_item(session, title="Purely Functional Data Structures", **overrides):
    """Create a searchable item without copies. `overrides` are fields of `CatalogRecord`."""
    record = build_record(title, **overrides)
    await upsert_records(session, [record])
    items = await session.exec(select(CatalogItem).where(CatalogItem.record_id == record.record_id))
    item = items.one()
    await session.commit()
    return item


async def create_copy(session, item=None, **overrides):
    """Create an available copy of `item`, or of a new item."""
    item = item or await create_item(session)
    defaults = {"barcode": f"B{next(sequence):08}", "location": "Main stacks"}
    copy = Copy(item_id=item.id, **defaults | overrides)
    session.add(copy)
    await session.commit()
    return copy
