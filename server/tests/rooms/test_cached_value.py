import asyncio

import pytest

from carrel.rooms.cached_value import CachedValue


class Source:
    """Reads `value` when a load starts, and returns it once `can_finish` is set."""

    def __init__(self):
        self.value = "old"
        self.load_count = 0
        self.has_started = asyncio.Event()
        self.can_finish = asyncio.Event()

    async def load_value(self, now):
        value = self.value
        self.load_count += 1
        self.has_started.set()
        await self.can_finish.wait()
        return value


@pytest.fixture
def source():
    return Source()


@pytest.fixture
def cached(source, clock):
    return CachedValue(source.load_value, clock)


async def test_concurrent_readers_share_one_load(source, cached):
    source.can_finish.set()

    await asyncio.gather(*(cached.get_value() for _ in range(50)))

    assert source.load_count == 1


async def test_load_in_progress_is_not_served_after_invalidation(source, cached):
    early_reader = asyncio.create_task(cached.get_value())
    await source.has_started.wait()
    source.value = "new"
    cached.invalidate()
    late_reader = asyncio.create_task(cached.get_value())
    source.can_finish.set()

    assert await asyncio.gather(early_reader, late_reader) == ["old", "new"]


async def test_cancelled_reader_does_not_cancel_shared_load(source, cached):
    readers = [asyncio.create_task(cached.get_value()) for _ in range(2)]
    await source.has_started.wait()

    readers[0].cancel()
    source.can_finish.set()

    assert await readers[1] == "old"
