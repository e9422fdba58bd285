from dataclasses import replace
from datetime import UTC, date, datetime

import pytest
from sqlmodel import select

from carrel.circulation.loan_import import ImportedLoan, store_imported_loans
from carrel.models.catalog import CopyStatus
from carrel.models.loan import Loan
from carrel.models.member import Member
from tests.factories.catalog import create_copy
from tests.factories.circulation import LOANED_AT, TODAY, create_loan

RETURNED_AT = datetime(2027, 2, 25, tzinfo=UTC)


@pytest.fixture
async def copy(session):
    return await create_copy(session)


@pytest.fixture
def row(member, copy):
    return ImportedLoan(
        library_id=member.library_id,
        barcode=copy.barcode,
        loaned_at=LOANED_AT,
        due_date=date(2027, 3, 5),
    )


async def test_import_marks_copy_on_loan(session, copy, row):
    await store_imported_loans(session, [row], TODAY)

    assert (copy.status, copy.due_date) == (CopyStatus.ON_LOAN, row.due_date)


async def test_second_import_changes_nothing(session, row):
    await store_imported_loans(session, [row], TODAY)

    result = await store_imported_loans(session, [row], TODAY)

    assert (result.created_count, result.updated_count, result.unchanged_count) == (0, 0, 1)


async def test_import_creates_member_who_has_not_signed_in(session, row):
    await store_imported_loans(session, [replace(row, library_id="00990001")], TODAY)

    assert (await session.exec(select(Member.library_id).join(Loan))).one() == "00990001"


async def test_import_keeps_later_renewal(session, member, copy, row):
    loan = await create_loan(session, member, copy, due_date=date(2027, 3, 15), renew_count=1)

    await store_imported_loans(session, [row], TODAY)

    assert (loan.due_date, loan.renew_count) == (date(2027, 3, 15), 1)


async def test_import_keeps_later_return(session, member, copy, row):
    loan = await create_loan(session, member, copy, returned_at=RETURNED_AT)

    await store_imported_loans(session, [row], TODAY)

    assert (loan.returned_at, copy.status) == (RETURNED_AT, CopyStatus.AVAILABLE)


async def test_import_accepts_new_loan_listed_before_return(session, member, copy, row):
    await create_loan(session, member, copy)
    rows = [replace(row, loaned_at=RETURNED_AT), replace(row, returned_at=RETURNED_AT)]

    result = await store_imported_loans(session, rows, TODAY)

    assert (result.created_count, result.updated_count, result.errors) == (1, 1, [])


@pytest.mark.parametrize(
    ("changes", "column"),
    [
        ({"barcode": "unknown"}, "barcode"),
        ({"loaned_at": RETURNED_AT}, "barcode"),
        ({"library_id": "00990001"}, "library_id"),
    ],
)
async def test_import_reports_conflicting_row(session, row, changes, column):
    result = await store_imported_loans(session, [row, replace(row, **changes)], TODAY)

    assert [(error.row_index, error.column) for error in result.errors] == [(1, column)]
