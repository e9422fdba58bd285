"""Finds the ready holds and the due or overdue loans that have not been mailed."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.models.account_sync import AccountSection, AccountSync
from carrel.models.hold import Hold, HoldStatus, is_pickup_missed
from carrel.models.loan import Loan, is_loan_open
from carrel.models.member import Member
from carrel.models.notice import NoticeKind, SentNotice

DUE_SOON_PERIOD = timedelta(days=3)
# An older copy of a library system's account could list a loan that has been returned.
MAX_ACCOUNT_AGE = timedelta(hours=2)
# Stands in for the pickup date, which a library system can leave unset.
NO_DEADLINE = date(9999, 1, 1)


@dataclass(frozen=True)
class Recipient:
    member_id: int
    name: str
    address: str


@dataclass(frozen=True)
class NoticeEvent:
    source_id: int
    event_date: date
    title: str


async def find_unsent_events(
    session: AsyncSession, kind: NoticeKind, today: date, now: datetime
) -> dict[Recipient, list[NoticeEvent]]:
    source = Hold if kind == NoticeKind.HOLD_READY else Loan
    event_date = func.coalesce(Hold.pickup_by if source is Hold else Loan.due_date, NO_DEADLINE)
    sent_notice = select(SentNotice).where(
        SentNotice.kind == kind,
        SentNotice.source_id == source.id,
        SentNotice.event_date == event_date,
    )
    recent_sync = select(AccountSync).where(
        AccountSync.member_id == source.member_id,
        AccountSync.section == AccountSection.CURRENT,
        col(AccountSync.synced_at) > now - MAX_ACCOUNT_AGE,
    )
    rows = await session.exec(
        select(Member, source.id, source.item_title, event_date)
        .join(source)
        .where(match_event(kind, today), ~sent_notice.exists(), col(Member.email).is_not(None))
        .where(col(source.external_id).is_(None) | recent_sync.exists())
        .order_by(event_date, col(source.id))
    )
    events = defaultdict(list)
    for member, source_id, title, day in rows:
        recipient = Recipient(member.id, member.name, str(member.email))
        events[recipient].append(NoticeEvent(source_id, day, title))
    return events


def match_event(kind: NoticeKind, today: date) -> ColumnElement[bool]:
    if kind == NoticeKind.HOLD_READY:
        return (col(Hold.status) == HoldStatus.READY) & ~is_pickup_missed(today)
    if kind == NoticeKind.OVERDUE:
        return is_loan_open() & (col(Loan.due_date) < today)
    return is_loan_open() & col(Loan.due_date).between(today, today + DUE_SOON_PERIOD)
