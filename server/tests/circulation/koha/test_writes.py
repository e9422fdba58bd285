from datetime import timedelta

import httpx
import pytest

from tests.circulation.member_api import get_refusal

RENEWAL_ROUTE = r"POST /checkouts/\d+/renewal"


async def lose_reply(request, handle_request):
    handle_request()
    raise httpx.ReadTimeout("no reply")


async def test_renewal_stores_kohas_due_date(library, koha, member, api):
    koha.renewal_period = timedelta(days=28)
    await library.add_lent_item(member=member)

    assert (await api.extend_only_loan()).json()["dueDate"] == "2027-03-29"


async def test_short_renewal_period_allows_one_renewal_a_day(library, koha, member, api):
    koha.renewal_period = timedelta(days=7)
    koha.max_renewals = 3
    await library.add_lent_item(member=member)
    await api.extend_only_loan()

    assert (await api.extend_only_loan()).json()["message"] == "You can extend from 2 March"


async def test_copy_lent_to_next_patron_is_not_renewed(library, koha, member, api):
    item = await library.add_lent_item(member=member)
    loan = await api.get_only_loan()
    await library.return_copy(item)
    await library.lend_copy(item, await library.add_member())

    await api.extend_loan(loan)

    assert koha.count_requests(RENEWAL_ROUTE) == 0


@pytest.mark.parametrize(
    ("koha_code", "expected_code"),
    [
        ("too_many", "max_renewals_reached"),
        ("too_soon", "renewal_too_early"),
        ("too_unseen", "renewal_at_desk_only"),
        ("overdue", "loan_overdue"),
        ("recalled", "reserved_by_others"),
        ("restriction", "account_blocked"),
        ("auto_too_much_oweing", "fees_owed"),
        ("item_denied_renewal", "not_renewable"),
        ("code_of_a_later_release", "renewal_refused"),
    ],
)
async def test_renewal_refusal_becomes_plain_words(
    library, koha, member, api, koha_code, expected_code
):
    await library.add_lent_item(member=member)
    koha.set_reply(RENEWAL_ROUTE, 403, {"error": f"Renewal not authorized ({koha_code})"})

    assert get_refusal(await api.extend_only_loan()) == (409, expected_code)


@pytest.mark.parametrize(
    ("status_code", "body", "expected_code"),
    [
        (403, {"error": "Hold cannot be placed. Reason: tooManyReserves"}, "hold_limit_reached"),
        (403, {"error": "Hold cannot be placed. Reason: notReservable"}, "not_holdable"),
        (403, {"error": "Hold cannot be placed. Reason: "}, "hold_refused"),
        (403, {"error": "Refused", "error_code": "already_possession"}, "already_on_loan"),
        (409, {"error": "Refused", "error_code": "debt_limit"}, "fees_owed"),
        (400, {"error": "The supplied pickup location is not valid"}, "wrong_branch"),
        (400, "Biblio not found.", "hold_refused"),
    ],
)
async def test_hold_refusal_becomes_plain_words(
    library, koha, api, status_code, body, expected_code
):
    item = await library.add_lent_item()
    koha.set_reply("POST /holds", status_code, body)

    assert get_refusal(await api.place_hold(item)) == (409, expected_code)


async def test_missing_permission_is_service_down_not_refusal(library, koha, api):
    item = await library.add_lent_item()
    koha.denied_permissions.append({"reserveforothers": "1"})

    assert get_refusal(await api.place_hold(item)) == (503, "library_system_unavailable")


@pytest.mark.parametrize(
    ("extra_settings", "expected"),
    [({}, "MAIN"), ({"koha_pickup_library_id": "SCIENCE"}, "SCIENCE")],
)
async def test_pickup_is_at_configured_or_home_library(library, koha, api, expected):
    await api.place_hold(await library.add_lent_item())

    assert [hold["pickup_library_id"] for hold in koha.holds.values()] == [expected]


async def test_cancelled_ready_hold_is_hidden_while_koha_lists_it(library, koha, member, api):
    item = await library.add_lent_item()
    await library.add_hold(item, member)
    await library.return_copy(item)

    await api.cancel_hold(await api.get_only_hold())
    await library.publish_changes()

    assert [hold["_cancellation_requested"] for hold in koha.holds.values()] == [True]
    assert await api.list_holds() == []


async def test_write_fails_clearly_during_outage(library, koha, member, api):
    await library.add_lent_item(member=member)
    loan = await api.get_only_loan()
    koha.is_down = True

    assert get_refusal(await api.extend_loan(loan)) == (503, "library_system_unavailable")


async def test_timed_out_renewal_is_reported_as_unconfirmed(library, koha, member, api):
    await library.add_lent_item(member=member)
    koha.interceptors[RENEWAL_ROUTE] = lose_reply

    assert get_refusal(await api.extend_only_loan()) == (503, "library_system_unconfirmed")


async def test_timed_out_renewal_shows_in_next_read(library, koha, member, api):
    await library.add_lent_item(member=member)
    koha.interceptors[RENEWAL_ROUTE] = lose_reply

    await api.extend_only_loan()

    assert (await api.get_only_loan())["dueDate"] == "2027-03-15"


async def test_timed_out_renewal_is_not_repeated(library, koha, member, api):
    koha.max_renewals = 3
    await library.add_lent_item(member=member)
    loan = await api.get_only_loan()
    koha.interceptors[RENEWAL_ROUTE] = lose_reply

    await api.extend_loan(loan)
    await api.extend_loan(loan)

    assert koha.count_requests(RENEWAL_ROUTE) == 1


async def test_timed_out_hold_is_not_repeated(library, koha, api):
    item = await library.add_lent_item()
    koha.interceptors["POST /holds"] = lose_reply
    await api.place_hold(item)

    response = await api.place_hold(item)

    assert get_refusal(response) == (409, "already_on_hold")
    assert koha.count_requests("POST /holds") == 1
