from dataclasses import replace
from datetime import date

from sqlmodel import col, select

from carrel.catalog.records import CopyRecord
from carrel.catalog.upsert import UpsertResult, upsert_copies, upsert_records
from carrel.catalog.withdrawal import withdraw_copies, withdraw_records
from carrel.models.catalog import Copy, CopyStatus
from tests.factories.catalog import build_record, create_copy, create_item


async def test_upsert_of_unchanged_record_and_copy_writes_nothing(session):
    record = build_record(authors=["Chris Okasaki"], isbns=["0521631246"])
    copy = CopyRecord(record.record_id, "B1")
    await upsert_records(session, [record])
    await upsert_copies(session, [copy])

    assert await upsert_records(session, [record]) == UpsertResult()
    assert await upsert_copies(session, [copy]) == UpsertResult()


async def test_upsert_updates_a_record_under_the_same_item_id(session, search):
    item = await create_item(session, "First title")

    result = await upsert_records(session, [build_record("Revised", record_id=item.record_id)])
    await session.commit()

    assert result == UpsertResult(0, 1, {item.id})
    assert [found["id"] for found in (await search("revised"))["items"]] == [str(item.id)]


async def test_upsert_accepts_a_record_with_very_long_fields(session, search):
    words = " ".join(f"word{index}" for index in range(100_000))
    await create_item(session, f"Enormous {'x' * 5000} {words}", subjects=[words])

    assert (await search("enormous"))["totalCount"] == 1


async def test_upsert_keeps_the_status_of_a_lent_copy(session):
    item = await create_item(session)
    copy = await create_copy(session, item, status=CopyStatus.ON_LOAN, due_date=date(2027, 3, 5))

    await upsert_copies(session, [CopyRecord(item.record_id, copy.barcode, location="Annex")])

    await session.refresh(copy)
    assert (copy.location, copy.status, copy.due_date) == ("Annex", "onLoan", date(2027, 3, 5))


async def test_upsert_overwrites_the_status_on_request(session):
    item = await create_item(session)
    copy = await create_copy(session, item, status=CopyStatus.ON_LOAN, due_date=date(2027, 3, 5))

    await upsert_copies(session, [CopyRecord(item.record_id, copy.barcode)], overwrite_status=True)

    await session.refresh(copy)
    assert (copy.status, copy.due_date) == ("available", None)


async def test_upsert_reports_both_items_of_a_moved_copy(session):
    copy = await create_copy(session)
    item = await create_item(session)

    result = await upsert_copies(session, [CopyRecord(item.record_id, copy.barcode)])

    assert result.changed_item_ids == {copy.item_id, item.id}


async def test_upsert_lets_copies_with_external_ids_swap_barcodes(session):
    item = await create_item(session)
    first, second = CopyRecord(item.record_id, "B1", "1"), CopyRecord(item.record_id, "B2", "2")
    await upsert_copies(session, [first, second])

    await upsert_copies(session, [replace(first, barcode="B2"), replace(second, barcode="B1")])

    copies = await session.exec(select(Copy.external_id, Copy.barcode))
    assert dict(copies.all()) == {"1": "B2", "2": "B1"}


async def test_upsert_ignores_a_copy_of_an_unknown_record(session):
    assert await upsert_copies(session, [CopyRecord("unknown", "B1")]) == UpsertResult()


async def test_withdrawn_record_leaves_search_but_still_opens(session, client, search_titles):
    item = await create_item(session, "Calculus")
    await create_copy(session, item)

    await withdraw_records(session, [item.record_id])
    await session.commit()

    detail = (await client.get(f"/items/{item.id}")).json()
    assert await search_titles("calculus") == []
    assert (detail["title"], detail["isWithdrawn"], detail["copies"]) == ("Calculus", True, [])


async def test_upsert_restores_a_withdrawn_record(session, search_titles):
    record = build_record("Calculus")
    await upsert_records(session, [record])
    await withdraw_records(session, [record.record_id])

    await upsert_records(session, [record])
    await session.commit()

    assert await search_titles("calculus") == ["Calculus"]


async def test_withdrawn_copy_is_not_counted(session, search):
    item = await create_item(session, "Calculus")
    copy = await create_copy(session, item)
    await create_copy(session, item)

    await withdraw_copies(session, col(Copy.id) == copy.id)
    await session.commit()

    assert (await search("calculus"))["items"][0]["availability"]["copyCount"] == 1
