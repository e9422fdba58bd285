from datetime import UTC, datetime, timedelta

import pytest


def build_loan_times(count):
    return [datetime(2026, 1, 5, tzinfo=UTC) + timedelta(days=10 * n) for n in range(count)]


async def test_new_member_has_empty_history(api):
    expected = {"items": [], "page": 1, "totalCount": 0, "hasNextPage": False, "years": []}

    assert await api.get_history() == expected


async def test_history_pages_run_newest_first(library, member, api):
    loan_times = build_loan_times(25)
    await library.add_past_loans(await library.add_item(), member, loan_times)

    pages = [await api.get_history(page=page) for page in (1, 2)]

    assert [(len(page["items"]), page["hasNextPage"]) for page in pages] == [(20, True), (5, False)]
    loans = pages[0]["items"] + pages[1]["items"]
    assert [datetime.fromisoformat(loan["loanedAt"]) for loan in loans] == loan_times[::-1]


async def test_year_filter_uses_library_time(library, member, api):
    new_year_in_seoul = datetime(2025, 12, 31, 15, 0, tzinfo=UTC)
    loan_times = [new_year_in_seoul - timedelta(seconds=1), new_year_in_seoul]
    await library.add_past_loans(await library.add_item(), member, loan_times)

    page = await api.get_history(year=2026)

    assert page["totalCount"] == 1
    assert datetime.fromisoformat(page["items"][0]["loanedAt"]) == new_year_in_seoul


async def test_years_ignore_year_filter(library, member, api):
    loan_times = [datetime(year, 6, 1, tzinfo=UTC) for year in (2023, 2026)]
    await library.add_past_loans(await library.add_item(), member, loan_times)

    assert (await api.get_history(year=2023))["years"] == [2026, 2023]


async def test_history_omits_open_loans_and_other_members(library, member, api):
    await library.add_lent_item(member=member)
    other_member = await library.add_member()
    await library.add_past_loans(await library.add_item(), other_member, build_loan_times(1))
    await api.list_loans()

    assert (await api.get_history())["items"] == []


async def test_returned_loan_moves_to_history(library, member, api):
    item = await library.add_lent_item("Cosmos", member)
    await api.list_loans()

    await library.return_copy(item)

    assert await api.list_loans() == []
    assert [loan["itemTitle"] for loan in (await api.get_history())["items"]] == ["Cosmos"]


@pytest.mark.parametrize("params", [{"page": 0}, {"page": 1001}, {"year": 10**12}])
async def test_history_rejects_out_of_range_parameter(api, params):
    assert (await api.send_request("GET", "/me/history", params=params)).status_code == 422
