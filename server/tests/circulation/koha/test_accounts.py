import asyncio
from datetime import date, timedelta

import pytest

from carrel.accounts import limiter
from carrel.library_system.koha import client as koha_client
from tests.circulation.member_api import get_refusal

DUE_DATE = date(2027, 3, 5)


def lend_new_item(koha, patron, title="Cosmos", **biblio_values):
    return koha.check_out(koha.add_item(koha.add_biblio(title, **biblio_values)), patron, DUE_DATE)


@pytest.fixture
def patron(library, member):
    return library.get_patron(member)


async def test_loans_exclude_patron_whose_id_contains_the_members(koha, patron, api):
    lend_new_item(koha, koha.add_patron(patron_id=int(f"10{patron['patron_id']}")))

    assert await api.list_loans() == []


async def test_row_of_another_patron_is_dropped(koha, api):
    checkout = lend_new_item(koha, koha.add_patron())
    koha.set_reply("GET /checkouts", 200, [checkout])

    assert await api.list_loans() == []


async def test_loans_are_not_cut_at_default_page_size(koha, patron, api):
    for _ in range(25):
        lend_new_item(koha, patron)

    assert len(await api.list_loans()) == 25


@pytest.mark.parametrize("extra_settings", [{"library_time_zone": "America/Los_Angeles"}])
async def test_due_date_is_local_date(koha, patron, api):
    lend_new_item(koha, patron)

    assert (await api.get_only_loan())["dueDate"] == "2027-03-05"


async def test_loan_of_hidden_record_has_title_and_no_item(library, koha, patron, api):
    lend_new_item(koha, patron, "Interlibrary loan", _is_suppressed=True)
    await library.publish_changes()

    loan = await api.get_only_loan()

    assert (loan["itemTitle"], loan["itemId"]) == ("Interlibrary loan", None)


@pytest.mark.parametrize(("rule_value", "expected"), [(3, 3), ("2", 2), ("", 0)])
async def test_loan_carries_kohas_renewal_limit(koha, patron, api, rule_value, expected):
    koha.max_renewals = rule_value
    lend_new_item(koha, patron)

    assert (await api.get_only_loan())["maxRenewals"] == expected


async def test_failing_renewal_policy_does_not_hide_loan(koha, patron, api):
    lend_new_item(koha, patron)
    koha.set_reply(r"GET /checkouts/\d+/allows_renewal", 500, {"error": "Error"})

    assert (await api.get_only_loan())["maxRenewals"] == 1


async def test_refused_embed_is_retried_without_it(library, koha, member, api):
    await library.add_hold(await library.add_lent_item("Cosmos"), member)

    async def refuse_embeds(request, handle_request):
        if "x-koha-embed" in request.headers:
            request.headers["x-koha-embed"] = "unknown"
        return handle_request()

    koha.interceptors["GET /holds"] = refuse_embeds

    assert (await api.get_only_hold())["itemTitle"] == "Cosmos"


@pytest.mark.parametrize("status", ["T", "P"])
async def test_hold_on_its_way_is_first_in_line_without_pickup_date(koha, patron, api, status):
    koha.add_hold(
        koha.add_biblio(), patron, status=status, priority=0, expiration_date="2027-09-01"
    )

    hold = await api.get_only_hold()

    assert (hold["status"], hold["queuePosition"], hold["pickupBy"]) == ("waiting", 1, None)


async def test_ready_hold_past_pickup_date_is_left_to_koha(koha, patron, api):
    koha.add_hold(koha.add_biblio(), patron, status="W", priority=0, expiration_date="2027-02-01")

    assert (await api.get_only_hold())["status"] == "ready"


@pytest.mark.usefixtures("idle_connections")
async def test_parallel_reads_share_one_refresh(koha, api):
    await asyncio.gather(api.list_loans(), api.list_holds(), api.list_loans())

    assert koha.count_requests("GET /checkouts") == 1


async def test_read_refreshes_after_one_minute(koha, patron, api, clock):
    await api.list_loans()
    lend_new_item(koha, patron)
    assert await api.list_loans() == []

    clock.advance_time(timedelta(minutes=1))

    assert len(await api.list_loans()) == 1


async def test_history_forgets_anonymized_loans(koha, patron, api, clock):
    koha.check_in(lend_new_item(koha, patron))
    assert (await api.get_history())["totalCount"] == 1
    koha.old_checkouts.clear()

    clock.advance_time(timedelta(minutes=10))

    assert (await api.get_history())["totalCount"] == 0


@pytest.mark.parametrize("path", ["/me/loans", "/me/holds", "/me/history"])
async def test_outage_serves_stored_copy_with_its_time(library, koha, member, api, clock, path):
    await library.add_lent_item(member=member)
    await library.add_hold(await library.add_lent_item(), member)
    await library.add_past_loans(await library.add_item(), member, [clock.now()])
    read_at = clock.now()
    fresh_response = await api.send_request("GET", path)
    koha.is_down = True
    clock.advance_time(timedelta(hours=1))

    response = await api.send_request("GET", path)

    assert response.json() == fresh_response.json()
    assert response.headers["X-Data-As-Of"] == read_at.isoformat()


async def test_recovery_removes_stored_copy_header(koha, api, clock):
    koha.is_down = True
    await api.send_request("GET", "/me/loans")
    koha.is_down = False
    clock.advance_time(timedelta(seconds=15))

    response = await api.send_request("GET", "/me/loans")

    assert (response.status_code, response.headers.get("X-Data-As-Of")) == (200, None)


async def test_outage_without_stored_copy_is_not_an_empty_list(koha, api):
    koha.is_down = True

    response = await api.send_request("GET", "/me/loans")

    assert get_refusal(response) == (503, "library_system_unavailable")


async def test_hold_state_works_during_outage(library, koha, api):
    item = await library.add_lent_item()
    koha.is_down = True

    assert (await api.get_hold_state(item))["state"] == "canPlace"


@pytest.fixture
async def hung_koha(koha):
    """Make patron reads wait until `resumed` is set, and count them in `waiting`."""
    waiting, resumed = asyncio.Semaphore(0), asyncio.Event()

    async def hang(request, handle_request):
        waiting.release()
        await resumed.wait()
        return handle_request()

    koha.interceptors[r"GET /patrons/\d+"] = hang
    return waiting, resumed


@pytest.mark.usefixtures("hung_koha")
async def test_hung_koha_times_out(api, monkeypatch):
    monkeypatch.setattr(koha_client, "READ_TIMEOUT_SECONDS", 0)

    assert (await api.send_request("GET", "/me/loans")).status_code == 503


@pytest.mark.parametrize("extra_settings", [{"database_pool_size": 3}])
async def test_hung_koha_leaves_connections_for_seats(
    library, build_api, api, hung_koha, monkeypatch
):
    monkeypatch.setattr(limiter, "SLOT_TIMEOUT_SECONDS", 0)
    waiting, resumed = hung_koha
    other_apis = [build_api(await library.add_member()) for _ in range(5)]
    hung_read = asyncio.create_task(api.list_loans())
    await waiting.acquire()

    responses = await asyncio.gather(
        *(other_api.send_request("GET", "/me/loans") for other_api in other_apis),
        api.send_request("GET", "/me/assignment"),
    )

    resumed.set()
    await hung_read
    assert [response.status_code for response in responses] == [503] * 5 + [200]
