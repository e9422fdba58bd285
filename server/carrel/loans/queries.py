"""Reads a member's open and past loans."""

from datetime import date
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Integer
from sqlmodel import col, extract, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.core.schemas import ErrorResponse
from carrel.loans import rules
from carrel.loans.schemas import HistoryPage, LoanResponse, PastLoanResponse
from carrel.models.hold import Hold, HoldStatus, is_hold_local
from carrel.models.loan import Loan, is_loan_open
from carrel.models.member import Member

HISTORY_PAGE_SIZE = 20


def is_reserved_by_others() -> ColumnElement[bool]:
    waiting_holds = select(Hold.id).where(
        Hold.item_id == Loan.item_id,
        Hold.member_id != Loan.member_id,
        Hold.status == HoldStatus.WAITING,
        # Another member's mirrored hold can be out of date; the loan's own flag covers it.
        is_hold_local(),
    )
    return col(Loan.is_reserved_externally) | waiting_holds.exists()


async def list_open_loans(
    session: AsyncSession, member: Member, today: date, time_zone: ZoneInfo
) -> list[LoanResponse]:
    rows = await session.exec(
        select(Loan, is_reserved_by_others())
        .where(Loan.member_id == member.id, is_loan_open())
        .order_by(col(Loan.due_date), col(Loan.id))
    )
    return [
        build_loan_response(loan, member, today, time_zone, is_reserved=is_reserved)
        for loan, is_reserved in rows
    ]


def build_loan_response(
    loan: Loan, member: Member, today: date, time_zone: ZoneInfo, *, is_reserved: bool
) -> LoanResponse:
    refusal = rules.find_renewal_refusal(loan, member, today, time_zone, is_reserved=is_reserved)
    return LoanResponse(
        **loan.model_dump(exclude={"max_renewals"}),
        max_renewals=rules.get_max_renewals(loan, member),
        reserved_by_others=is_reserved,
        is_overdue=rules.is_overdue(loan, today),
        can_extend=refusal is None,
        extend_refusal=ErrorResponse.model_validate(refusal) if refusal else None,
        extendable_from=rules.calculate_extendable_from(loan, time_zone),
    )


async def get_history_page(
    session: AsyncSession, member_id: int, year: int | None, page: int, time_zone: ZoneInfo
) -> HistoryPage:
    """Return past loans, newest first. A loan belongs to the year in which it began."""
    is_past_loan = (col(Loan.member_id) == member_id) & ~is_loan_open()
    loan_year = extract("year", func.timezone(time_zone.key, Loan.loaned_at)).cast(Integer)
    year_rows = await session.exec(
        select(loan_year.label("year"), func.count()).where(is_past_loan).group_by("year")
    )
    counts_by_year = dict(year_rows.all())

    statement = select(Loan).where(is_past_loan)
    total_count = sum(counts_by_year.values())
    if year is not None:
        statement = statement.where(loan_year == year)
        total_count = counts_by_year.get(year, 0)
    loans = await session.exec(
        statement.order_by(col(Loan.loaned_at).desc(), col(Loan.id).desc())
        .offset((page - 1) * HISTORY_PAGE_SIZE)
        .limit(HISTORY_PAGE_SIZE)
    )
    return HistoryPage(
        items=[PastLoanResponse.model_validate(loan) for loan in loans],
        page=page,
        total_count=total_count,
        has_next_page=page * HISTORY_PAGE_SIZE < total_count,
        years=sorted(counts_by_year, reverse=True),
    )
