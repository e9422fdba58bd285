"""Validates the rows of a CSV file against a model whose fields are its columns."""

from collections.abc import Callable, Hashable, Iterator
from itertools import islice
from typing import ClassVar, TypeVar

from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

from carrel.imports.csv.table import read_table
from carrel.imports.errors import InvalidFileError
from carrel.imports.job import ImportJob

# Applies to the kinds that are held in memory, which are all but the catalog.
MAX_ROW_COUNT = 100_000
MAX_QUOTED_LENGTH = 60


class Row(BaseModel):
    # The cells of the template's example rows, in field order.
    examples: ClassVar[list[list[str]]]


RowT = TypeVar("RowT", bound=Row)


def read_rows(job: ImportJob, row_class: type[RowT]) -> Iterator[tuple[int, RowT]]:
    """Yield each valid row with its number, and add the others' errors to the result."""
    fields = row_class.model_fields
    required_columns = [name for name, field in fields.items() if field.is_required()]
    for row_number, cells in read_table(job, fields, required_columns):
        try:
            yield row_number, row_class.model_validate(cells, context=job)
        except ValidationError as error:
            for detail in error.errors():
                job.result.add_error(describe_error(detail), row_number, str(detail["loc"][0]))


def read_unique_rows(
    job: ImportJob, row_class: type[RowT], get_key: Callable[[RowT], Hashable], key_name: str
) -> dict[int, RowT]:
    """Return the valid rows by number. A repeated row is dropped; a repeated key is an error."""
    entries = list(islice(read_rows(job, row_class), MAX_ROW_COUNT + 1))
    if len(entries) > MAX_ROW_COUNT:
        raise InvalidFileError(f"The file has more than {MAX_ROW_COUNT:,} rows. Split it")
    rows: dict[int, RowT] = {}
    row_numbers: dict[Hashable, int] = {}
    for row_number, row in entries:
        first_row_number = row_numbers.setdefault(get_key(row), row_number)
        if rows.setdefault(first_row_number, row) != row:
            job.result.add_error(f"Row {first_row_number} has the same {key_name}", row_number)
    return rows


def describe_error(detail: ErrorDetails) -> str:
    if detail["type"] == "missing":
        return "A value is required"
    value = str(detail["input"])
    if len(value) > MAX_QUOTED_LENGTH:
        value = value[:MAX_QUOTED_LENGTH] + "…"
    if detail["type"] == "value_error":
        return f'"{value}" {detail["ctx"]["error"]}'
    return f'"{value}": {detail["msg"]}'
