"""Converts Koha's replies to the values of the `LibrarySystem` protocol."""

from collections.abc import Mapping
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from carrel.core.enums import MemberStatus, MemberType
from carrel.library_system.koha.replies import Checkout, Hold, Patron, RenewalPolicy
from carrel.library_system.protocol import HoldRecord, LoanRecord, MemberProfile

READY_HOLD_STATUS = "W"
RESERVED_CODES = ("on_reserve", "recalled", "booked")


def map_status(patron: Patron, today: date) -> MemberStatus:
    # Koha 24.05 has no `expired` field.
    is_expired = patron.expired or (patron.expiry_date is not None and patron.expiry_date < today)
    return MemberStatus.SUSPENDED if patron.restricted or is_expired else MemberStatus.ACTIVE


def map_patron(
    patron: Patron, member_types: Mapping[str, MemberType], today: date
) -> MemberProfile:
    library_id = patron.cardnumber or patron.userid or str(patron.patron_id)
    name_parts = (patron.preferred_name or patron.firstname, patron.surname)
    return MemberProfile(
        library_id=library_id,
        name=" ".join(filter(None, name_parts)) or library_id,
        type=member_types.get(patron.category_id, MemberType.STUDENT),
        status=map_status(patron, today),
        email=patron.email or patron.secondary_email or None,
        external_id=str(patron.patron_id),
    )


def map_checkout(
    checkout: Checkout,
    time_zone: ZoneInfo,
    title: str | None = None,
    policy: RenewalPolicy | None = None,
) -> LoanRecord:
    return LoanRecord(
        external_id=str(checkout.checkout_id),
        copy_external_id=str(checkout.item_id) if checkout.item_id else None,
        title=title,
        loaned_at=checkout.checkout_date,
        # Loans fall due at 23:59 local time, which can be the next day in UTC.
        due_date=checkout.due_date.astimezone(time_zone).date(),
        renew_count=checkout.renewals_count or 0,
        renewed_at=checkout.last_renewed_date,
        returned_at=checkout.checkin_date,
        max_renewals=parse_max_renewals(policy) if policy else None,
        is_reserved=policy is not None and policy.error in RESERVED_CODES,
    )


def parse_max_renewals(policy: RenewalPolicy) -> int:
    """Koha treats a blank rule as zero."""
    rule_value = str(policy.max_renewals)
    return int(rule_value) if rule_value.isdecimal() else 0


def map_hold(hold: Hold, time_zone: ZoneInfo, today: date) -> HoldRecord:
    is_ready = hold.status == READY_HOLD_STATUS
    return HoldRecord(
        external_id=str(hold.hold_id),
        record_id=str(hold.biblio_id),
        title=hold.title,
        placed_at=datetime.combine(hold.hold_date or today, time.min, time_zone),
        is_ready=is_ready,
        # A hold whose copy is on its way has priority 0.
        queue_position=None if is_ready else hold.priority or 1,
        # Until the hold is ready, `expiration_date` means "not needed after".
        pickup_by=hold.expiration_date if is_ready else None,
    )
