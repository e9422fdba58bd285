import asyncio
from datetime import UTC, date, datetime

import pytest

from carrel.catalog.withdrawal import withdraw_records
from carrel.holds.formatting import format_ordinal
from carrel.holds.queue import expire_holds, lock_items, reconcile_items
from carrel.models.hold import HoldStatus
from tests.factories.catalog import create_copy
from tests.factories.circulation import TODAY, create_hold

# A hold that is ready on 1 March can be collected until the end of 4 March in Seoul.
LAST_PICKUP_SECOND = datetime(2027, 3, 4, 14, 59, 59, tzinfo=UTC)
PICKUP_DEADLINE = datetime(2027, 3, 4, 15, 0, tzinfo=UTC)


async def test_ready_hold_lasts_through_pickup_date(library, member, api, clock):
    await library.add_hold(await library.add_item(), member)
    clock.set_time(LAST_PICKUP_SECOND)

    assert (await api.get_only_hold())["status"] == "ready"


async def test_request_expires_missed_pickup_without_worker(library, member, api, clock):
    await library.add_hold(await library.add_item(), member)
    clock.set_time(PICKUP_DEADLINE)

    assert await api.list_holds() == []


async def test_missed_pickup_readies_next_hold(library, member, api, clock):
    item = await library.add_item()
    await library.add_hold(item)
    await library.add_hold(item, member)
    clock.set_time(PICKUP_DEADLINE)

    hold = await api.get_only_hold()

    assert (hold["status"], hold["pickupBy"]) == ("ready", "2027-03-08")


async def test_missed_pickup_frees_copy(library, api, clock):
    item = await library.add_item()
    await library.add_hold(item)
    clock.set_time(PICKUP_DEADLINE)

    assert (await api.get_hold_state(item))["state"] == "copyAvailable"


async def test_item_shows_copy_of_missed_pickup_as_available(library, api, clock):
    item = await library.add_item()
    await library.add_hold(item)
    clock.set_time(PICKUP_DEADLINE)

    assert [copy["status"] for copy in await api.get_copies(item)] == ["available"]


async def test_search_counts_copy_of_missed_pickup_as_available(library, api, clock):
    await library.add_hold(await library.add_item("Cosmos"))
    clock.set_time(PICKUP_DEADLINE)

    results = await api.get_json("/catalog", q="Cosmos", availableOnly=True)

    assert [item["title"] for item in results["items"]] == ["Cosmos"]


@pytest.mark.parametrize(
    "path", ["/catalog/highlights", "/me/loans", "/me/holds", "/items/{item_id}/hold-state"]
)
async def test_missed_pickup_on_locked_item_blocks_no_unrelated_read(
    library, session, api, clock, path
):
    locked_item, other_item = await library.add_item(), await library.add_item()
    await library.add_hold(locked_item)
    clock.set_time(PICKUP_DEADLINE)
    await lock_items(session, [locked_item.id])

    response = await api.send_request("GET", path.format(item_id=other_item.id))

    assert response.status_code == 200


async def test_missed_pickup_does_not_count_toward_limit(library, member, api, clock):
    for _ in range(5):
        await library.add_hold(await library.add_item(), member)
    item = await library.add_lent_item()
    clock.set_time(PICKUP_DEADLINE)

    assert (await api.place_hold(item)).status_code == 201


async def test_expire_holds_marks_hold_expired(library, session):
    hold = await create_hold(session, await library.add_item())

    await expire_holds(session, date(2027, 3, 5))

    assert hold.status == HoldStatus.EXPIRED


async def test_cancelling_ready_hold_readies_next_hold(library, session, member, api):
    item = await library.add_item()
    await library.add_hold(item, member)
    next_hold = await create_hold(session, item)

    await api.cancel_hold(await api.get_only_hold())

    await session.refresh(next_hold)
    assert next_hold.status == HoldStatus.READY


async def test_each_new_copy_readies_oldest_waiting_hold(library, session):
    item = await library.add_lent_item()
    holds = [await create_hold(session, item) for _ in range(3)]
    for _ in range(2):
        await create_copy(session, item)

    await reconcile_items(session, [item.id], TODAY)

    assert [hold.status for hold in holds] == ["ready", "ready", "waiting"]
    assert holds[0].copy_id != holds[1].copy_id


async def test_withdrawing_item_cancels_its_holds(library, session):
    item = await library.add_lent_item()
    hold = await create_hold(session, item)

    await reconcile_items(session, await withdraw_records(session, [item.record_id]), TODAY)

    assert hold.status == HoldStatus.CANCELLED


@pytest.mark.usefixtures("idle_connections")
async def test_hold_racing_return_never_waits_beside_free_copy(library, api):
    item = await library.add_lent_item()

    await asyncio.gather(api.place_hold(item), library.return_copy(item))

    (copy,) = await api.get_copies(item)
    statuses = (copy["status"], [hold["status"] for hold in await api.list_holds()])
    assert statuses in [("available", []), ("onHold", ["ready"])]


@pytest.mark.parametrize(
    ("number", "expected"), [(1, "1st"), (3, "3rd"), (4, "4th"), (12, "12th"), (22, "22nd")]
)
def test_format_ordinal(number, expected):
    assert format_ordinal(number) == expected
