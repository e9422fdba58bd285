import asyncio
from types import SimpleNamespace

import pytest

from tests.circulation.member_api import get_refusal


async def add_holds(library, member, count):
    for number in range(count):
        await library.add_hold(await library.add_lent_item(f"Title {number}"), member)


async def test_hold_joins_end_of_queue(library, api):
    item = await library.add_lent_item()
    await library.add_hold(item)

    response = await api.place_hold(item)

    assert response.status_code == 201
    assert (response.json()["status"], response.json()["queuePosition"]) == ("waiting", 2)
    assert await api.get_only_hold() == response.json()


async def test_hold_rejects_item_with_available_copy(library, api):
    item = await library.add_item(copy_count=2)
    await library.lend_copy(item, await library.add_member())

    assert get_refusal(await api.place_hold(item)) == (409, "copy_available")


async def test_hold_rejects_item_on_own_loan(library, member, api):
    item = await library.add_lent_item(member=member)

    assert get_refusal(await api.place_hold(item)) == (409, "already_on_loan")


async def test_hold_rejects_duplicate(library, member, api):
    item = await library.add_lent_item()
    await library.add_hold(item, member)

    assert get_refusal(await api.place_hold(item)) == (409, "already_on_hold")


async def test_hold_rejects_reference_only_item(library, api):
    item = await library.add_item(is_reference=True)

    assert get_refusal(await api.place_hold(item)) == (409, "not_holdable")


async def test_hold_rejects_suspended_member(library, member, api):
    item = await library.add_lent_item()
    await library.suspend_member(member)

    assert get_refusal(await api.place_hold(item)) == (403, "member_suspended")


async def test_hold_rejects_unknown_item(api):
    assert get_refusal(await api.place_hold(SimpleNamespace(id=999))) == (404, "item_not_found")


async def test_hold_rejects_guest(library, build_api):
    item = await library.add_lent_item()

    assert (await build_api(None).place_hold(item)).status_code == 401


async def test_sixth_hold_is_refused(library, member, api):
    await add_holds(library, member, 5)

    response = await api.place_hold(await library.add_lent_item())

    assert get_refusal(response) == (409, "hold_limit_reached")
    assert len(await api.list_holds()) == 5


@pytest.mark.usefixtures("idle_connections")
async def test_parallel_holds_cannot_exceed_five(library, member, api):
    await add_holds(library, member, 3)
    items = [await library.add_lent_item() for _ in range(4)]

    responses = await asyncio.gather(*(api.place_hold(item) for item in items))

    assert sorted(response.status_code for response in responses) == [201, 201, 409, 409]
    assert len(await api.list_holds()) == 5


@pytest.mark.usefixtures("idle_connections")
async def test_parallel_duplicates_place_one_hold(library, api):
    item = await library.add_lent_item()

    responses = await asyncio.gather(api.place_hold(item), api.place_hold(item))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.usefixtures("idle_connections")
async def test_parallel_members_get_distinct_positions(library, build_api):
    item = await library.add_lent_item()
    apis = [build_api(await library.add_member()) for _ in range(3)]

    responses = await asyncio.gather(*(api.place_hold(item) for api in apis))

    assert sorted(response.json()["queuePosition"] for response in responses) == [1, 2, 3]


async def test_cancelled_hold_leaves_list(library, member, api):
    await add_holds(library, member, 1)

    response = await api.cancel_hold(await api.get_only_hold())

    assert (response.json()["status"], response.json()["queuePosition"]) == ("cancelled", None)
    assert await api.list_holds() == []


async def test_cancellation_moves_queue_up(library, build_api):
    item = await library.add_lent_item()
    first, second, third = apis = [build_api(await library.add_member()) for _ in range(3)]
    for api in apis:
        await library.add_hold(item, api.member)

    await first.cancel_hold(await first.get_only_hold())

    assert (await second.get_only_hold())["queuePosition"] == 1
    assert (await third.get_only_hold())["queuePosition"] == 2


async def test_cancelled_hold_cannot_be_cancelled_again(library, member, api):
    await add_holds(library, member, 1)
    hold = await api.get_only_hold()
    await api.cancel_hold(hold)

    assert get_refusal(await api.cancel_hold(hold)) == (409, "hold_not_cancellable")


async def test_hold_can_be_placed_again_after_cancellation(library, api):
    item = await library.add_lent_item()
    await api.cancel_hold((await api.place_hold(item)).json())

    assert (await api.place_hold(item)).status_code == 201


async def test_suspended_member_can_cancel_hold(library, member, api):
    await add_holds(library, member, 1)
    await library.suspend_member(member)

    assert (await api.cancel_hold(await api.get_only_hold())).status_code == 200


async def test_other_members_hold_is_not_found(library, member, api, build_api):
    await add_holds(library, member, 1)
    other_api = build_api(await library.add_member())

    response = await other_api.cancel_hold(await api.get_only_hold())

    assert response.status_code == 404
    assert len(await api.list_holds()) == 1


async def test_ready_hold_comes_first_with_pickup_date_and_no_position(library, member, api):
    await add_holds(library, member, 1)
    item = await library.add_lent_item()
    await library.add_hold(item, member)

    await library.return_copy(item)

    assert [
        (hold["status"], hold["pickupBy"], hold["queuePosition"]) for hold in await api.list_holds()
    ] == [("ready", "2027-03-04", None), ("waiting", None, 1)]


async def test_ready_hold_does_not_count_toward_position(library, member, api):
    item = await library.add_lent_item()
    await library.add_hold(item)
    await library.add_hold(item, member)

    await library.return_copy(item)

    assert (await api.get_only_hold())["queuePosition"] == 1


async def test_copy_on_hold_shelf_is_not_available(library, api):
    item = await library.add_lent_item()
    await library.add_hold(item)

    await library.return_copy(item)

    assert [copy["status"] for copy in await api.get_copies(item)] == ["onHold"]


async def test_lending_fulfills_borrowers_hold(library, member, api):
    item = await library.add_lent_item()
    await library.add_hold(item, member)
    await library.return_copy(item)
    await api.list_holds()

    await library.lend_copy(item, member)

    assert await api.list_holds() == []
