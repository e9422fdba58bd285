from datetime import date
from enum import StrEnum

from sqlalchemy import Column, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlmodel import Field

from carrel.models.base import Entity, build_enum_type


class CopyStatus(StrEnum):
    AVAILABLE = "available"
    ON_LOAN = "onLoan"
    ON_HOLD = "onHold"
    MISSING = "missing"
    # Reference only, damaged, in transit or withdrawn.
    UNAVAILABLE = "unavailable"


class CatalogItem(Entity, table=True):
    """A bibliographic record. Write it with `upsert_records`, which builds `search_vector`."""

    __tablename__ = "catalog_items"
    __table_args__ = (
        Index(
            "catalog_items_search_vector_idx",
            "search_vector",
            postgresql_using="gin",
            # In kB. Every search reads the pending list, which at the default 4 MB takes 30 ms.
            postgresql_with={"gin_pending_list_limit": 128},
        ),
        Index("catalog_items_newest_first_idx", text("year DESC NULLS LAST"), "id"),
    )

    # The record's key in the library system.
    record_id: str = Field(unique=True)
    title: str
    authors: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    # The title and authors in the original script, where the two fields above are romanized.
    original_title: str | None = None
    original_authors: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    year: int | None = None
    # The first is shown; all are searchable.
    isbns: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    call_number: str = ""
    subjects: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    edition: str | None = None
    publisher: str | None = None
    # Searchable but not shown: uniform and variant titles, original-script subjects.
    other_titles: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    other_subjects: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    search_vector: str = Field(sa_column=Column(TSVECTOR, nullable=False))
    # A deleted record keeps its row, because loans and holds refer to it.
    is_withdrawn: bool = False


class Copy(Entity, table=True):
    __tablename__ = "copies"

    item_id: int = Field(foreign_key="catalog_items.id", index=True)
    # The copy's key in the library system. Without one, the barcode is the key.
    external_id: str | None = Field(default=None, unique=True)
    barcode: str | None = Field(default=None, unique=True)
    location: str = ""
    status: CopyStatus = Field(
        default=CopyStatus.AVAILABLE, sa_column=Column(build_enum_type(CopyStatus), nullable=False)
    )
    due_date: date | None = None
    # A deleted copy keeps its row, with the status UNAVAILABLE, because loans refer to it.
    is_withdrawn: bool = False
