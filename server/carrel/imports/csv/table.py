"""Reads a CSV file as spreadsheets and people save it."""

import codecs
import csv
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from io import TextIOWrapper
from itertools import chain, islice

from carrel.imports.errors import InvalidFileError
from carrel.imports.job import ImportJob
from carrel.imports.text import clean_text

DELIMITERS = ",;\t|"
MAX_HEADER_ROW = 30
MAX_LINE_LENGTH = 1_000_000


@dataclass(frozen=True)
class Header:
    line_index: int
    delimiter: str
    labels: list[str]
    # The column that each label names, or None.
    columns: list[str | None]

    @property
    def known_columns(self) -> list[str]:
        return [column for column in self.columns if column]


def read_table(
    job: ImportJob, columns: Collection[str], required_columns: Collection[str]
) -> Iterator[tuple[int, dict[str, str]]]:
    """Yield the number and the non-blank cells, by column, of each non-blank row."""
    lines = read_lines(job)
    first_lines = list(islice(lines, MAX_HEADER_ROW))
    header = find_header(first_lines, columns)
    check_header(job, header, required_columns)

    row_number = header.line_index + 1
    rows = csv.reader(
        chain(first_lines[row_number:], lines),
        delimiter=header.delimiter,
        skipinitialspace=True,
        strict=True,
    )
    try:
        for row in rows:
            row_number += 1
            cells = [clean_text(cell) for cell in row]
            if not any(cells) or cells == header.labels:
                continue
            if any(cells[len(header.labels) :]):
                message = (
                    "The row has more cells than the header. "
                    f'Put quotes around a value that contains "{header.delimiter}"'
                )
                job.result.add_error(message, row_number)
                continue
            pairs = zip(header.columns, cells, strict=False)
            yield row_number, {column: cell for column, cell in pairs if column and cell}
    except csv.Error as error:
        message = f"The row has a stray or unclosed quote ({error})"
        raise InvalidFileError(message, row_number + 1) from error


def read_lines(job: ImportJob) -> Iterator[str]:
    encoding = job.options.encoding
    try:
        # A text file's encoding cannot be known from its bytes, so it is never guessed.
        file = TextIOWrapper(job.source.stream, encoding, newline="")
    except LookupError as error:
        raise InvalidFileError(f'"{encoding}" is not a known encoding') from error
    try:
        while line := file.readline(MAX_LINE_LENGTH):
            yield line.removeprefix(codecs.BOM_UTF8.decode())
    except UnicodeError as error:
        raise InvalidFileError(
            f"The file's encoding is not {encoding}. Save it as CSV UTF-8, "
            "or choose its encoding (such as cp1252, cp949 or utf-16)"
        ) from error
    finally:
        # The source closes the stream.
        if not file.closed:
            file.detach()


def normalize_label(label: str) -> str:
    """Make `Opens At`, `opensAt` and `opens_at` equal."""
    return "".join(filter(str.isalnum, label)).casefold()


def find_header(lines: list[str], columns: Collection[str]) -> Header:
    """Return the line and delimiter that name the most columns."""
    columns_by_label = {normalize_label(column): column for column in columns}
    best_header = Header(0, DELIMITERS[0], [], [])
    for line_index, line in enumerate(lines):
        for delimiter in DELIMITERS:
            row = next(
                csv.reader(
                    [line[: csv.field_size_limit()]], delimiter=delimiter, skipinitialspace=True
                )
            )
            labels = [clean_text(cell) for cell in row]
            named_columns = [columns_by_label.get(normalize_label(label)) for label in labels]
            header = Header(line_index, delimiter, labels, named_columns)
            if len(header.known_columns) > len(best_header.known_columns):
                best_header = header
    return best_header


def check_header(job: ImportJob, header: Header, required_columns: Collection[str]) -> None:
    known_columns = header.known_columns
    if not known_columns:
        raise InvalidFileError(f"No header row names the columns {', '.join(required_columns)}")
    row_number = header.line_index + 1
    if missing_columns := [column for column in required_columns if column not in known_columns]:
        raise InvalidFileError(f"The header lacks {', '.join(missing_columns)}", row_number)
    for label, column in zip(header.labels, header.columns, strict=True):
        if column and known_columns.count(column) > 1:
            raise InvalidFileError(f"The header has {column} more than once", row_number)
        if label and not column:
            job.result.add_warning(f'The column "{label}" is not known and is ignored', row_number)
