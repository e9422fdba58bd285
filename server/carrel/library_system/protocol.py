"""The interface to the library system, and the values that cross it."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Protocol

from carrel.core.enums import DEFAULT_MAX_RENEWALS, MemberStatus, MemberType

# Limit for one `LibrarySystem` call, however many requests it makes. The app waits 10 s.
CALL_TIMEOUT_SECONDS = 8.0


@dataclass(frozen=True, kw_only=True)
class MemberProfile:
    library_id: str
    name: str
    type: MemberType
    status: MemberStatus
    max_renewals: int = DEFAULT_MAX_RENEWALS
    email: str | None = None
    # Set only by a library system that owns the member's loans and holds.
    external_id: str | None = None


@dataclass(frozen=True, kw_only=True)
class LoanRecord:
    external_id: str
    copy_external_id: str | None
    title: str | None
    loaned_at: datetime
    due_date: date
    renew_count: int
    renewed_at: datetime | None
    returned_at: datetime | None
    max_renewals: int | None = None
    is_reserved: bool = False


@dataclass(frozen=True, kw_only=True)
class HoldRecord:
    external_id: str
    record_id: str
    title: str | None
    placed_at: datetime
    is_ready: bool
    queue_position: int | None
    pickup_by: date | None


@dataclass(frozen=True, kw_only=True)
class AccountSnapshot:
    """A member's status, open loans and active holds as the library system has them."""

    status: MemberStatus
    loans: list[LoanRecord]
    holds: list[HoldRecord]


@dataclass(frozen=True, kw_only=True)
class Renewal:
    due_date: date
    renew_count: int


@dataclass(frozen=True, kw_only=True)
class HoldPlacement:
    """The library system's id and queue position for a new hold. None: Carrel runs the queue."""

    external_id: str | None = None
    queue_position: int | None = None


class LibrarySystem(Protocol):
    """Every call raises `LibrarySystemUnavailableError` on an outage or an unexpected reply.

    The write calls raise `LibrarySystemRefusalError` when the library system's own rules refuse.
    """

    async def verify_credentials(self, library_id: str, password: str) -> MemberProfile | None:
        """Return the member's profile, or None if the credentials are wrong."""

    async def get_member(self, library_id: str) -> MemberProfile:
        """Raise `MemberNotFoundError` if the library system is sure that the member is gone."""

    async def get_account(self, member_external_id: str) -> AccountSnapshot | None:
        """Return None if the library system holds no circulation data."""

    async def get_loan_history(self, member_external_id: str) -> list[LoanRecord] | None:
        """Return the returned loans, or None if the library system holds no circulation data."""

    async def renew_loan(self, loan_external_id: str | None, proposal: Renewal) -> Renewal:
        """Return the renewal that the library system granted, which may differ from `proposal`."""

    async def create_hold(
        self, member_external_id: str | None, record_id: str
    ) -> HoldPlacement: ...

    async def cancel_hold(self, hold_external_id: str | None) -> None: ...

    async def aclose(self) -> None: ...
