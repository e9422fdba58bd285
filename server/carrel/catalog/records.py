"""Records and copies as a source (a file or the library system) describes them."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from datetime import date

from carrel.models.catalog import CopyStatus

# Between the parts of a subject: "Korea — History".
SUBDIVISION_SEPARATOR = " — "


@dataclass
class CatalogRecord:
    """Each field is the column of `CatalogItem` with the same name."""

    record_id: str
    title: str
    authors: Sequence[str] = ()
    year: int | None = None
    # Without hyphens.
    isbns: Sequence[str] = ()
    call_number: str = ""
    subjects: Sequence[str] = ()
    edition: str | None = None
    publisher: str | None = None
    original_title: str | None = None
    original_authors: Sequence[str] = ()
    other_titles: Sequence[str] = ()
    other_subjects: Sequence[str] = ()


RECORD_FIELDS = tuple(field.name for field in fields(CatalogRecord))


@dataclass
class CopyRecord:
    """The key is `external_id` if set, otherwise `barcode`. One of the two is required."""

    record_id: str
    barcode: str | None = None
    external_id: str | None = None
    location: str = ""
    status: CopyStatus = CopyStatus.AVAILABLE
    due_date: date | None = None


def format_generated_barcode(record_id: str, copy_number: int) -> str:
    """Return the barcode of a copy that its source lists without one."""
    return f"{record_id}#{copy_number}"
