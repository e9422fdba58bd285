"""The back office in front of Koha. These pages make no request to it."""

from datetime import timedelta

import pytest

from carrel.models.mirror import MirrorState, UnreadableRecord
from tests.admin.staff_client import get_text, get_texts
from tests.factories.rooms import save_row


@pytest.fixture
def settings_overrides():
    return {"library_system_backend": "koha", "koha_client_id": "id", "koha_client_secret": "x"}


async def save_state(session, last_success_at, **overrides):
    defaults = {"changes_queued_until": last_success_at, "last_run_at": last_success_at}
    await save_row(session, MirrorState(last_success_at=last_success_at, **defaults | overrides))


async def test_no_link_leads_to_the_desk(staff):
    links = get_texts(await staff.get("/"), "//a")

    assert "Rooms" in links
    assert not {"Check out", "Check in", "Hold shelf", "Loans"} & set(links)


@pytest.mark.parametrize("path", ["/check-out", "/check-out/1", "/check-in"])
async def test_desk_routes_are_refused(staff, path):
    assert (await staff.get(path)).status_code == 403
    assert (await staff.post(path, barcode="B1", library_id="1")).status_code == 403


async def test_overview_says_that_no_sync_has_run(staff):
    assert "Not run yet" in get_text(await staff.get("/"))


async def test_overview_shows_the_last_sync(staff, session, clock):
    await save_state(session, clock.now() - timedelta(minutes=4))

    assert "Up to date Last successful sync Today 09:56" in get_text(await staff.get("/"))


async def test_overview_shows_the_error_of_the_last_sync(staff, session, clock):
    await save_state(session, clock.now(), last_error="GET /biblios answered 403")

    assert "The last sync failed GET /biblios answered 403" in get_text(await staff.get("/"))


async def test_overview_warns_when_syncs_have_stopped(staff, session, clock):
    await save_state(session, clock.now() - timedelta(hours=2))

    assert "No sync has started for an hour" in get_text(await staff.get("/"))


async def test_overview_lists_unreadable_records(staff, session, clock):
    await save_state(session, clock.now())
    await save_row(session, UnreadableRecord(biblio_id=412))

    assert "Record numbers: 412" in get_text(await staff.get("/"))
