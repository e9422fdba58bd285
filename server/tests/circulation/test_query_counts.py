from datetime import UTC, datetime

import pytest

from tests.query_counter import count_statements


async def add_rows(library, member, row_count):
    for _ in range(row_count):
        await library.add_lent_item(member=member)
        await library.add_hold(await library.add_lent_item(), member)
        loan_times = [datetime(2026, 5, 1, tzinfo=UTC)]
        await library.add_past_loans(await library.add_item(), member, loan_times)


@pytest.mark.parametrize("path", ["/me/loans", "/me/holds", "/me/history"])
async def test_query_count_does_not_grow_with_rows(library, context, build_api, path):
    query_counts = []
    for row_count in (1, 3):
        member = await library.add_member()
        await add_rows(library, member, row_count)
        request = build_api(member).get_json(path)
        query_counts.append(await count_statements(context.engine, request))

    assert query_counts[0] == query_counts[1]
