"""The Celery tasks, run as the worker runs them: in their own event loop, on the real clock."""

import asyncio
from datetime import date

import pytest

from carrel.circulation import tasks
from carrel.core import context
from carrel.mirror.status import get_mirror_status
from carrel.mirror.tasks import sync_catalog
from carrel.models.hold import HoldStatus
from tests.factories.circulation import create_hold


@pytest.fixture(autouse=True)
def worker_settings(monkeypatch, settings):
    monkeypatch.setattr(context, "load_settings", lambda: settings)


async def test_expire_holds_task_expires_missed_pickup(library, session):
    hold = await create_hold(session, await library.add_item())
    hold.pickup_by = date(2020, 1, 1)
    await session.commit()

    await asyncio.to_thread(tasks.expire_holds)

    await session.refresh(hold)
    assert hold.status == HoldStatus.EXPIRED


async def test_mirror_task_does_nothing_without_koha(session):
    await asyncio.to_thread(sync_catalog)

    assert await get_mirror_status(session) is None
