"""The outcome of an import. It is a Pydantic model, so that a job can store it as JSON."""

from typing import Literal

from pydantic import BaseModel

MAX_LISTED_ISSUES = 1000


class ImportIssue(BaseModel):
    message: str
    # The CSV row as a spreadsheet numbers it, or the MARC record counted from 1.
    position: int | None = None
    column: str | None = None


class ImportCounts(BaseModel):
    created: int = 0
    updated: int = 0
    unchanged: int = 0

    @property
    def total(self) -> int:
        return self.created + self.updated + self.unchanged

    def add(self, *, total: int, created: int, updated: int) -> None:
        self.created += created
        self.updated += updated
        self.unchanged += total - created - updated


class ImportResult(BaseModel):
    position_label: Literal["row", "record"] = "row"
    # By what is counted: "records" and "copies", or the import's kind.
    counts: dict[str, ImportCounts] = {}
    # The lists stop at MAX_LISTED_ISSUES; the counts do not.
    errors: list[ImportIssue] = []
    error_count: int = 0
    warnings: list[ImportIssue] = []
    warning_count: int = 0
    # False after a dry run, and for a CSV file with errors.
    is_saved: bool = False

    def get_counts(self, name: str) -> ImportCounts:
        return self.counts.setdefault(name, ImportCounts())

    def add_error(
        self, message: str, position: int | None = None, column: str | None = None
    ) -> None:
        self.error_count += 1
        if self.error_count <= MAX_LISTED_ISSUES:
            self.errors.append(ImportIssue(message=message, position=position, column=column))

    def add_warning(self, message: str, position: int | None = None) -> None:
        self.warning_count += 1
        if self.warning_count <= MAX_LISTED_ISSUES:
            self.warnings.append(ImportIssue(message=message, position=position))
