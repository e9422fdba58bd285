"""The demo catalog: real titles from catalog.csv, with invented copies."""

import csv
from datetime import datetime
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.catalog.records import CatalogRecord, CopyRecord
from carrel.catalog.upsert import upsert_copies, upsert_records
from carrel.core.settings import Settings

CATALOG_PATH = Path(__file__).with_name("catalog.csv")


def split_values(cell: str) -> list[str]:
    return cell.split("|") if cell else []


async def seed_catalog(session: AsyncSession, now: datetime, settings: Settings) -> None:
    """Row 7 becomes the record `demo-007`, with the barcodes 30000701, 30000702 and so on."""
    records = []
    copies = []
    with CATALOG_PATH.open(encoding="utf-8", newline="") as file:
        for row_number, row in enumerate(csv.DictReader(file), start=1):
            record = CatalogRecord(
                record_id=f"demo-{row_number:03}",
                title=row["title"],
                authors=split_values(row["authors"]),
                year=int(row["year"]),
                isbns=split_values(row["isbn"]),
                call_number=row["call_number"],
                subjects=split_values(row["subjects"]),
            )
            records.append(record)
            copies += [
                CopyRecord(
                    record.record_id, f"3{row_number:05}{copy_number:02}", location=row["location"]
                )
                for copy_number in range(1, int(row["copy_count"]) + 1)
            ]
    await upsert_records(session, records)
    await upsert_copies(session, copies)
