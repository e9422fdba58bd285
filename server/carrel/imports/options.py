"""What the caller of an import chooses."""

from dataclasses import dataclass
from enum import StrEnum

from carrel.imports.marc.holdings import CopyField

DEFAULT_ENCODING = "utf-8"


class ImportKind(StrEnum):
    CATALOG = "catalog"
    ROOMS = "rooms"
    SEATS = "seats"
    BEACONS = "beacons"
    LOANS = "loans"


class DateOrder(StrEnum):
    DAY_FIRST = "day-first"
    MONTH_FIRST = "month-first"


@dataclass(frozen=True, kw_only=True)
class ImportOptions:
    # Validate and count, then roll back.
    dry_run: bool = False
    # Of a CSV file. MARC records state their own.
    encoding: str = DEFAULT_ENCODING
    # Without it, a date that can be read both ways is an error.
    date_order: DateOrder | None = None
    # Without it, copies come from Koha's 952 or the standard 852.
    copy_field: CopyField | None = None
