import asyncio
from datetime import UTC, date, datetime

import pytest

from tests.circulation.member_api import get_refusal


async def test_new_member_has_no_loans(api):
    assert await api.list_loans() == []


async def test_loans_are_listed_soonest_due_first(library, member, api):
    await library.add_lent_item("Later", member, due_date=date(2027, 3, 9))
    await library.add_lent_item("Sooner", member, due_date=date(2027, 3, 2))
    await library.add_lent_item("Another member's")

    assert [loan["itemTitle"] for loan in await api.list_loans()] == ["Sooner", "Later"]


async def test_loan_links_to_its_item(library, member, api):
    item = await library.add_lent_item(member=member)

    assert (await api.get_only_loan())["itemId"] == str(item.id)


@pytest.mark.parametrize(
    ("now", "is_overdue"),
    [
        (datetime(2027, 3, 10, 14, 59, 59, tzinfo=UTC), False),
        (datetime(2027, 3, 10, 15, 0, tzinfo=UTC), True),
    ],
)
async def test_loan_is_overdue_from_midnight_library_time(
    library, member, api, clock, now, is_overdue
):
    await library.add_lent_item(member=member, due_date=date(2027, 3, 10))
    clock.set_time(now)

    loan = await api.get_only_loan()

    assert (loan["dueDate"], loan["isOverdue"]) == ("2027-03-10", is_overdue)


async def test_extension_moves_due_date_to_14_days_from_today(library, member, api):
    await library.add_lent_item(member=member, due_date=date(2027, 3, 5))

    loan = (await api.extend_only_loan()).json()

    assert (loan["dueDate"], loan["renewCount"], loan["maxRenewals"]) == ("2027-03-15", 1, 1)
    assert await api.get_only_loan() == loan


async def test_extension_updates_copy_due_date(library, member, api):
    item = await library.add_lent_item(member=member)

    await api.extend_only_loan()

    assert [copy["dueDate"] for copy in await api.get_copies(item)] == ["2027-03-15"]


async def test_loan_due_today_can_be_extended(library, member, api):
    await library.add_lent_item(member=member, due_date=date(2027, 3, 1))

    assert (await api.get_only_loan())["canExtend"] is True


async def test_extension_never_shortens_loan(library, member, api):
    await library.add_lent_item(member=member, due_date=date(2027, 3, 25))

    response = await api.extend_only_loan()

    assert response.json()["message"] == "You can extend from 12 March"
    loan = await api.get_only_loan()
    assert (loan["dueDate"], loan["renewCount"]) == ("2027-03-25", 0)


async def test_extension_is_allowed_on_extendable_from_date(library, member, api, clock):
    await library.add_lent_item(member=member, due_date=date(2027, 3, 25))
    clock.set_time(datetime(2027, 3, 11, 15, 0, tzinfo=UTC))

    assert (await api.extend_only_loan()).json()["dueDate"] == "2027-03-26"


async def test_extension_rejects_overdue_loan(library, member, api):
    await library.add_lent_item(member=member, due_date=date(2027, 2, 28))

    response = await api.extend_only_loan()

    assert response.status_code == 409
    assert response.json()["message"] == "Overdue items can't be extended"
    assert (await api.get_only_loan())["dueDate"] == "2027-02-28"


async def test_overdue_outranks_other_refusals(library, member, api):
    item = await library.add_lent_item(member=member, due_date=date(2027, 2, 28), renew_count=1)
    await library.add_hold(item)
    await library.suspend_member(member)

    assert get_refusal(await api.extend_only_loan()) == (409, "loan_overdue")


async def test_extension_rejects_loan_without_renewals_left(library, member, api):
    await library.add_lent_item(member=member, renew_count=1)

    assert get_refusal(await api.extend_only_loan()) == (409, "max_renewals_reached")


async def test_extension_rejects_reserved_item(library, member, api):
    await library.add_hold(await library.add_lent_item(member=member))

    assert get_refusal(await api.extend_only_loan()) == (409, "reserved_by_others")


async def test_extension_rejects_suspended_member(library, member, api):
    await library.add_lent_item(member=member)
    await library.suspend_member(member)

    assert get_refusal(await api.extend_only_loan()) == (403, "member_suspended")


async def test_listed_refusal_matches_refusal_of_request(library, member, api):
    await library.add_hold(await library.add_lent_item(member=member))

    loan = await api.get_only_loan()

    assert (loan["canExtend"], loan["reservedByOthers"]) == (False, True)
    assert loan["extendRefusal"] == (await api.extend_loan(loan)).json()


async def test_ready_hold_does_not_reserve_other_copies(library, member, api):
    item = await library.add_item(copy_count=2)
    await library.lend_copy(item, await library.add_member())
    await library.lend_copy(item, member)
    await library.add_hold(item)
    await library.return_copy(item)

    assert (await api.get_only_loan())["reservedByOthers"] is False


@pytest.mark.usefixtures("idle_connections")
async def test_parallel_extensions_count_once(library, build_api, koha):
    koha.max_renewals = 3
    member = await library.add_member(max_renewals=3)
    await library.add_lent_item(member=member)
    api = build_api(member)
    loan = await api.get_only_loan()

    responses = await asyncio.gather(api.extend_loan(loan), api.extend_loan(loan))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert (await api.get_only_loan())["renewCount"] == 1


async def test_other_members_loan_is_not_found(library, member, api, build_api):
    await library.add_lent_item(member=member)
    other_api = build_api(await library.add_member())

    response = await other_api.extend_loan(await api.get_only_loan())

    assert response.status_code == 404
    assert (await api.get_only_loan())["renewCount"] == 0


async def test_returned_loan_cannot_be_extended(library, member, api):
    item = await library.add_lent_item(member=member)
    loan = await api.get_only_loan()
    await library.return_copy(item)

    assert (await api.extend_loan(loan)).status_code == 404
