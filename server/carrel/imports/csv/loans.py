"""Current and past loans as CSV."""

from datetime import date, datetime
from typing import Annotated, ClassVar

from pydantic import Field, ValidationInfo, field_validator

from carrel.circulation.loan_import import ImportedLoan, store_imported_loans
from carrel.imports.csv.cells import Identifier, Integer
from carrel.imports.csv.dates import CalendarDate, Instant
from carrel.imports.csv.rows import Row, read_unique_rows
from carrel.imports.job import ImportJob

MAX_RENEW_COUNT = 999


class LoanRow(Row):
    library_id: Identifier
    barcode: Identifier
    loaned_at: Instant
    due_date: CalendarDate
    renew_count: Annotated[Integer, Field(le=MAX_RENEW_COUNT)] = 0
    returned_at: Instant | None = None

    examples: ClassVar = [["20240117", "C0001", "2026-11-16 14:30", "2026-11-30", "0", ""]]

    @field_validator("due_date", "returned_at")
    @classmethod
    def check_order(cls, value: date, info: ValidationInfo[ImportJob]) -> date:
        """Compare days, because a return is often recorded without its time."""
        time_zone = info.context.time_zone
        day = value.astimezone(time_zone).date() if isinstance(value, datetime) else value
        loaned_at = info.data.get("loaned_at")
        if loaned_at and day < loaned_at.astimezone(time_zone).date():
            raise ValueError("is before loaned_at")
        return value


async def import_loans(job: ImportJob) -> None:
    rows = read_unique_rows(
        job, LoanRow, lambda row: (row.barcode, row.loaned_at), "barcode and loaned_at"
    )
    loans = [ImportedLoan(**row.model_dump()) for row in rows.values()]
    stored = await store_imported_loans(job.session, loans, job.today)
    row_numbers = list(rows)
    for error in stored.errors:
        job.result.add_error(error.message, row_numbers[error.row_index], error.column)
    job.result.get_counts("loans").add(
        total=len(loans), created=stored.created_count, updated=stored.updated_count
    )
