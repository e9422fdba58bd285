"""The five kinds of CSV file."""

import csv
from collections.abc import Awaitable, Callable
from io import StringIO
from typing import NamedTuple

from carrel.imports.csv.beacons import BeaconRow, import_beacons
from carrel.imports.csv.catalog import CatalogRow, import_catalog
from carrel.imports.csv.loans import LoanRow, import_loans
from carrel.imports.csv.rooms import RoomRow, import_rooms
from carrel.imports.csv.rows import Row
from carrel.imports.csv.seats import SeatRow, import_seats
from carrel.imports.job import ImportJob
from carrel.imports.options import ImportKind


class CsvKind(NamedTuple):
    row_class: type[Row]
    import_rows: Callable[[ImportJob], Awaitable[None]]


CSV_KINDS = {
    ImportKind.CATALOG: CsvKind(CatalogRow, import_catalog),
    ImportKind.ROOMS: CsvKind(RoomRow, import_rooms),
    ImportKind.SEATS: CsvKind(SeatRow, import_seats),
    ImportKind.BEACONS: CsvKind(BeaconRow, import_beacons),
    ImportKind.LOANS: CsvKind(LoanRow, import_loans),
}


def build_csv_template(kind: ImportKind) -> str:
    """Return the header and example rows of `kind`."""
    row_class = CSV_KINDS[kind].row_class
    output = StringIO()
    csv.writer(output).writerows([row_class.model_fields, *row_class.examples])
    return output.getvalue()
