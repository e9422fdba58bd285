from datetime import UTC, date, datetime

import pytest

from carrel.imports.options import DateOrder
from carrel.models.catalog import Copy
from carrel.models.loan import Loan
from carrel.models.member import Member
from tests.factories.catalog import create_copy


@pytest.fixture
async def import_loan(session, import_content):
    await create_copy(session, barcode="B1")

    async def import_row(loaned_at="2027-02-20 10:00", due="2027-03-06", rest="", **options):
        header = "library_id,barcode,loaned_at,due_date,renew_count,returned_at\n"
        return await import_content(
            "loans", f'{header}007,B1,"{loaned_at}","{due}",{rest}', **options
        )

    return import_row


async def test_loan_lends_the_copy_to_a_member_who_has_not_signed_in(import_loan, read_columns):
    await import_loan()

    assert await read_columns(Member.library_id) == ["007"]
    assert await read_columns(Copy.status, Copy.due_date) == [("onLoan", date(2027, 3, 6))]


@pytest.mark.parametrize(
    "cell",
    [
        "2027-02-20 14:30",
        "2027-02-20T05:30:00Z",
        "2027-02-20T14:30:00+09:00",
        "2027/2/20 2:30 PM",
        "2027.02.20 14:30",
        "20/02/2027 14:30",
        "2/20/27 14:30",
        "20 Feb 2027 14:30",
        "20-Feb-27 14:30",
        "Saturday, February 20, 2027 2:30 PM",
    ],
)
async def test_time_is_read_in_the_library_time_zone(import_loan, read_columns, cell):
    await import_loan(loaned_at=cell)

    assert await read_columns(Loan.loaned_at) == [datetime(2027, 2, 20, 5, 30, tzinfo=UTC)]


async def test_ambiguous_date_names_the_cause(import_loan):
    [error] = (await import_loan(due="03/04/2027")).errors

    assert (error.position, error.column) == (2, "due_date")
    assert "day or the month first" in error.message


@pytest.mark.parametrize(
    ("date_order", "expected"),
    [(DateOrder.DAY_FIRST, date(2027, 4, 3)), (DateOrder.MONTH_FIRST, date(2027, 3, 4))],
)
async def test_date_order_resolves_an_ambiguous_date(
    import_loan, read_columns, date_order, expected
):
    await import_loan(due="03/04/2027", date_order=date_order)

    assert await read_columns(Loan.due_date) == [expected]


@pytest.mark.parametrize(
    "cell",
    [
        "46450",
        "March 2027",
        "6 March",
        "2027-02-30",
        "2027-25-03",
        "2027-03-06 10:00 CST",
        "2027-01-01",
    ],
)
async def test_incomplete_or_impossible_due_date_is_an_error(import_loan, cell):
    assert [error.column for error in (await import_loan(due=cell)).errors] == ["due_date"]


async def test_older_file_does_not_roll_back_a_renewal(import_loan, read_columns):
    await import_loan(due="2027-03-15", rest="1")

    await import_loan(due="2027-03-06", rest="0")

    assert await read_columns(Loan.due_date, Loan.renew_count) == [(date(2027, 3, 15), 1)]


async def test_older_file_does_not_roll_back_a_return(import_loan, read_columns):
    await import_loan(rest="0,2027-02-25 09:00")

    await import_loan()

    assert await read_columns(Loan.returned_at) == [datetime(2027, 2, 25, tzinfo=UTC)]
    assert await read_columns(Copy.status) == ["available"]


async def test_unknown_barcode_is_reported_by_row(import_content, read_columns):
    result = await import_content(
        "loans", "library_id,barcode,loaned_at,due_date\n\n007,B9,2027-02-20,2027-03-06\n"
    )

    assert [(error.position, error.column) for error in result.errors] == [(3, "barcode")]
    assert await read_columns(Member.library_id) == []
