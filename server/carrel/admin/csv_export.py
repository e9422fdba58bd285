"""CSV downloads that are safe to open in a spreadsheet."""

import codecs
import csv
from collections.abc import Iterable, Sequence
from io import StringIO

from starlette.responses import Response

# Spreadsheets evaluate a cell that starts with one of these, in their full-width forms too.
FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠")

Cell = str | int | float


def escape_cell(cell: Cell) -> Cell:
    is_formula = isinstance(cell, str) and cell.lstrip().startswith(FORMULA_PREFIXES)
    return f"'{cell}" if is_formula else cell


def format_csv(rows: Iterable[Sequence[Cell]]) -> str:
    output = StringIO()
    # Quoting all text keeps `a;=1` in one cell where the list separator is a semicolon.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows([escape_cell(cell) for cell in row] for row in rows)
    return output.getvalue()


def build_csv_response(text: str, file_name: str) -> Response:
    # Excel reads a CSV file as UTF-8 only if it has the byte order mark.
    return Response(
        codecs.BOM_UTF8 + text.encode(),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
