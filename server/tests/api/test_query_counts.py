from datetime import timedelta

import pytest

from tests.factories.catalog import create_copy, create_item
from tests.factories.members import create_member
from tests.factories.rooms import create_assignment, create_beacon, create_room, create_seat
from tests.query_counter import count_statements

PATHS = [
    "/catalog?q=data+structures",
    "/catalog/highlights",
    "/items/1",
    "/rooms",
    "/rooms/1/seats",
    "/seats?ids=1&ids=2&ids=3&ids=4",
    "/beacons",
]


async def add_rows(session, now, item, room, row_count):
    for _ in range(row_count):
        await create_copy(session, await create_item(session))
        await create_copy(session, item)
        await create_assignment(session, now, await create_seat(session, room))
        await create_seat(session)
        await create_beacon(session)


@pytest.mark.parametrize("path", PATHS)
async def test_query_count_does_not_grow_with_rows(
    client, session, context, clock, build_auth_headers, path
):
    item, room = await create_item(session), await create_room(session)
    headers = build_auth_headers(await create_member(session))

    async def send_request():
        (await client.get(path, headers=headers)).raise_for_status()

    query_counts = []
    for row_count in (1, 5):
        await add_rows(session, clock.now(), item, room, row_count)
        # Expires the cached rooms and grids.
        clock.advance_time(timedelta(seconds=1))
        query_counts.append(await count_statements(context.engine, send_request()))

    assert 0 < query_counts[1] <= query_counts[0]
