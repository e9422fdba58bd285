import asyncio
from datetime import date, timedelta

import httpx
import pytest
from sqlmodel import col, select

from carrel.mirror import service
from carrel.mirror.status import get_mirror_status
from carrel.models.catalog import CatalogItem, Copy


@pytest.fixture
def sync(library, context, clock):
    """Return a function that runs the mirror once, after the last change has left the overlap."""

    async def run_sync(delay=timedelta(minutes=10)):
        clock.advance_time(delay)
        await service.sync_catalog(context, library.catalog)

    return run_sync


@pytest.fixture
def biblio(koha):
    return koha.add_biblio("Cosmos")


@pytest.fixture
async def item(koha, biblio, sync):
    """A copy that is already mirrored."""
    item = koha.add_item(biblio)
    await sync()
    return item


async def list_titles(session):
    statement = select(CatalogItem.title).where(~col(CatalogItem.is_withdrawn))
    return sorted(await session.exec(statement))


async def list_statuses(session):
    statement = select(Copy.status).where(~col(Copy.is_withdrawn)).order_by(col(Copy.id))
    return list(await session.exec(statement))


@pytest.mark.usefixtures("item")
async def test_mirrored_record_is_searchable_with_its_copy(client):
    (result,) = (await client.get("/catalog", params={"q": "cosmos"})).json()["items"]

    detail = (await client.get(f"/items/{result['id']}")).json()

    assert detail["callNumber"] == "QA76.9 .O35"
    assert [copy["location"] for copy in detail["copies"]] == ["Main Library, Stacks"]


async def test_first_sync_reads_every_page(koha, session, sync):
    for number in range(130):
        koha.add_item(koha.add_biblio(f"Title {number}"))

    await sync()

    assert (len(await list_titles(session)), len(await list_statuses(session))) == (130, 130)


@pytest.mark.usefixtures("item")
async def test_unchanged_record_is_not_read_again(koha, sync):
    koha.requests.clear()

    await sync()

    assert koha.count_requests("GET /public/items") == 0


@pytest.mark.usefixtures("item")
async def test_edit_to_marc_alone_is_mirrored(koha, biblio, session, sync):
    koha.edit_marc(biblio, _subject="Astronomy")

    await sync()

    assert (await session.exec(select(CatalogItem.subjects))).one() == ["Astronomy"]


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"checked_out_date": "2027-03-20"}, ["onLoan"]),
        ({"lost_status": 2, "checked_out_date": "2027-01-20"}, ["missing"]),
        ({"not_for_loan_status": -1}, ["unavailable"]),
        ({"effective_not_for_loan_status": 1}, ["unavailable"]),
        ({"damaged_status": 1}, ["unavailable"]),
        ({"restricted_status": 1}, ["unavailable"]),
        ({"_transfer": {"tobranch": "SCIENCE"}}, ["unavailable"]),
        ({"withdrawn": 1}, []),
    ],
)
async def test_copy_change_sets_status(koha, item, session, sync, changes, expected):
    koha.edit_item(item, **changes)

    await sync()

    assert await list_statuses(session) == expected


async def test_checked_out_date_is_the_due_date(koha, item, session, sync):
    koha.edit_item(item, checked_out_date="2027-03-20")

    await sync()

    assert (await session.exec(select(Copy.due_date))).one() == date(2027, 3, 20)


async def test_first_sync_finds_copy_in_transit_to_its_home(koha, biblio, session, sync):
    koha.add_item(biblio, holding_library_id="SCIENCE", _transfer={"tobranch": "MAIN"})

    await sync()

    assert await list_statuses(session) == ["unavailable"]


async def test_full_pass_keeps_copy_in_transit(koha, item, session, sync):
    koha.edit_item(item, _transfer={"tobranch": "SCIENCE"})
    await sync()

    await sync(timedelta(days=2))

    assert await list_statuses(session) == ["unavailable"]


async def test_hold_shelf_is_mirrored_without_copy_change(koha, biblio, item, session, sync):
    hold = koha.add_hold(biblio, koha.add_patron(), status="W", item_id=item["item_id"])
    await sync()
    assert await list_statuses(session) == ["onHold"]

    koha.remove_hold(hold)
    await sync()

    assert await list_statuses(session) == ["available"]


@pytest.mark.usefixtures("item")
@pytest.mark.parametrize("can_filter_deletions", [True, False])
async def test_deleted_record_is_withdrawn(koha, biblio, session, sync, can_filter_deletions):
    koha.can_filter_deletions = can_filter_deletions
    koha.delete_biblio(biblio)

    await sync()

    assert (await list_titles(session), await list_statuses(session)) == ([], [])


async def test_full_pass_withdraws_deleted_copy(koha, item, session, sync):
    del koha.items[item["item_id"]]

    await sync(timedelta(hours=24))

    assert (await list_titles(session), await list_statuses(session)) == (["Cosmos"], [])


@pytest.mark.usefixtures("item")
async def test_suppressed_record_is_withdrawn(koha, biblio, session, sync):
    koha.edit_marc(biblio, _is_suppressed=True)

    await sync()

    assert await list_titles(session) == []


async def test_hidden_copy_is_left_out(koha, biblio, session, sync):
    koha.add_item(biblio)
    koha.add_item(biblio, _is_hidden=True)

    await sync()

    assert await list_statuses(session) == ["available"]


async def test_record_is_hidden_while_all_its_copies_are(koha, item, session, sync):
    koha.edit_item(item, _is_hidden=True)
    await sync()
    assert await list_titles(session) == []

    koha.edit_item(item, _is_hidden=False)
    await sync()

    assert (await list_titles(session), await list_statuses(session)) == (["Cosmos"], ["available"])


@pytest.mark.usefixtures("item")
@pytest.mark.parametrize("values", [{"_is_corrupt": True}, {"title": None}])
async def test_unreadable_record_is_reported_and_rest_is_mirrored(koha, session, sync, values):
    unreadable_biblio = koha.add_biblio(**values)
    koha.add_biblio("Solaris")

    await sync()

    assert await list_titles(session) == ["Cosmos", "Solaris"]
    assert (await get_mirror_status(session)).unreadable_ids == [unreadable_biblio["biblio_id"]]


async def test_repaired_record_leaves_unreadable_list(koha, session, sync):
    biblio = koha.add_biblio(_is_corrupt=True)
    await sync()
    koha.edit_marc(biblio, _is_corrupt=False)

    await sync()

    assert (await get_mirror_status(session)).unreadable_ids == []


async def test_html_reply_deletes_nothing(koha, item, session, sync):
    async def reply_with_html(request, handle_request):
        return httpx.Response(200, text="<html>Sign in</html>")

    koha.edit_item(item, damaged_status=1)
    koha.interceptors["GET /biblios"] = reply_with_html

    await sync()

    assert await list_titles(session) == ["Cosmos"]


def fail_after_first_batch(koha):
    async def count_batches(request, handle_request):
        if koha.count_requests("GET /public/items") > 1:
            raise httpx.ConnectError("connection reset")
        return handle_request()

    koha.requests.clear()
    koha.interceptors["GET /public/items"] = count_batches


@pytest.mark.parametrize("is_first_sync", [True, False])
async def test_sync_resumes_after_failure(koha, session, sync, monkeypatch, is_first_sync):
    monkeypatch.setattr(service, "BATCH_SIZE", 1)
    if not is_first_sync:
        await sync()
    for title in "ABC":
        koha.add_biblio(title)
    fail_after_first_batch(koha)
    await sync()
    koha.interceptors.clear()
    koha.requests.clear()

    await sync()

    assert await list_titles(session) == ["A", "B", "C"]
    assert koha.count_requests("GET /public/items") == 2


async def test_failing_change_feed_does_not_stop_full_pass(koha, item, session, sync):
    koha.edit_item(item, lost_status=1)
    koha.set_reply("GET /items", 500, {"error": "Error"})

    await sync(timedelta(hours=24))

    assert await list_statuses(session) == ["missing"]
    assert "changed copy" in (await get_mirror_status(session)).state.last_error


async def test_error_is_stored_beside_last_success(koha, session, sync, clock):
    await sync()
    succeeded_at = clock.now()
    koha.denied_permissions.append({"catalogue": "1"})

    await sync()

    state = (await get_mirror_status(session)).state
    assert (state.last_run_at, state.last_success_at) == (clock.now(), succeeded_at)
    assert state.last_error == 'GET /biblios needs the permission {"catalogue": "1"}'


async def test_success_clears_error(koha, session, sync):
    koha.is_down = True
    await sync()
    koha.is_down = False

    await sync()

    assert (await get_mirror_status(session)).state.last_error is None


async def test_overlapping_run_does_nothing(koha, sync):
    async def start_second_run(request, handle_request):
        koha.interceptors.clear()
        await asyncio.create_task(sync(timedelta()))
        return handle_request()

    koha.interceptors["GET /holds"] = start_second_run

    await sync()

    assert koha.count_requests("GET /holds") == 1
