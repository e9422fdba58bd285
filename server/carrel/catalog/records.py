"""Records and copies as a source (a file or the library system) describes them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from carrel.models.catalog import CopyStatus

# Between the parts of a subject: "Korea — History".
SUBDIVISION_SEPARATOR = " — "


@dataclass(slots=True)
class CatalogRecord:
    record_id: str
    title: str
    authors: Sequence[str] = ()
    year: int | None = None
    # Without hyphens. The first is shown; all are searchable.
    isbns: Sequence[str] = ()
    call_number: str = ""
    subjects: Sequence[str] = ()
    edition: str | None = None
    publisher: str | None = None
    original_title: str | None = None
    original_authors: Sequence[str] = ()
    # Searchable but not shown: uniform and variant titles, original-script subjects.
    other_titles: Sequence[str] = ()
    other_subjects: Sequence[str] = ()


@dataclass(slots=True)
class CopyRecord:
    """The key is `external_id` if set, otherwise `barcode`. One of the two is required."""

    record_id: str
    barcode: str | None = None
    external_id: str | None = None
    location: str = ""
    status: CopyStatus = CopyStatus.AVAILABLE
    due_date: date | None = None
