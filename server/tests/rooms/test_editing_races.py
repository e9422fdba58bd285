"""Two staff members, or staff and an import, make conflicting changes at the same time."""

import asyncio
from datetime import time

import pytest

from carrel.models.room import DailyHours
from carrel.rooms.errors import DuplicateError
from carrel.rooms.room_editing import save_room
from carrel.rooms.seat_editing import SeatBlock, add_seat_block
from tests.factories.locks import wait_until_blocked
from tests.factories.rooms import create_room
from tests.factories.seat_client import SEOUL

HOURS = DailyHours(time(9), time(22))


async def run_after_commit(context, session, change):
    """Start `change` in a second transaction, and commit `session` once it blocks that one."""

    async def run_change():
        async with context.session_factory.begin() as other_session:
            await change(other_session)

    task = asyncio.create_task(run_change())
    await wait_until_blocked(context)
    await session.commit()
    await task


@pytest.mark.parametrize("label_prefix", ["A-", "B-"])
async def test_second_block_at_the_same_position_is_refused(context, session, label_prefix):
    room = await create_room(session)
    await add_seat_block(session, room.id, SeatBlock(1, 2, label_prefix="A-"))
    block = SeatBlock(1, 2, label_prefix=label_prefix)

    with pytest.raises(DuplicateError):
        await run_after_commit(
            context, session, lambda other: add_seat_block(other, room.id, block)
        )


async def test_second_room_with_the_same_name_is_refused(context, session, clock):
    def add_room(session):
        return save_room(session, None, "North", HOURS, clock.now(), SEOUL)

    await add_room(session)

    with pytest.raises(DuplicateError):
        await run_after_commit(context, session, add_room)
