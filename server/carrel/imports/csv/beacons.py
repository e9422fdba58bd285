"""Beacons as CSV."""

from typing import Annotated, ClassVar
from uuid import UUID

from pydantic import BeforeValidator, Field
from sqlmodel import select

from carrel.imports.csv.cells import Integer
from carrel.imports.csv.rooms import describe_unknown_room, load_rooms_by_name
from carrel.imports.csv.rows import Row, read_unique_rows
from carrel.imports.job import ImportJob
from carrel.models.room import Beacon, BeaconZone
from carrel.rooms.beacons import MAX_BEACON_NUMBER, save_beacon

BeaconNumber = Annotated[Integer, Field(le=MAX_BEACON_NUMBER)]


class BeaconRow(Row):
    uuid: UUID
    major: BeaconNumber
    minor: BeaconNumber
    zone: Annotated[BeaconZone, BeforeValidator(str.casefold)]
    room: str | None = None

    examples: ClassVar = [
        ["5f0c7a52-91d4-4b6e-8a3f-2c1de47b9a60", "1", "1", "entrance", ""],
        ["5f0c7a52-91d4-4b6e-8a3f-2c1de47b9a60", "2", "1", "room", "Main Reading Room"],
    ]


async def import_beacons(job: ImportJob) -> None:
    rows = read_unique_rows(
        job, BeaconRow, lambda row: (row.uuid, row.major, row.minor), "uuid, major and minor"
    )
    rooms = await load_rooms_by_name(job.session)
    beacons = {
        (beacon.uuid, beacon.major, beacon.minor): beacon
        for beacon in await job.session.exec(select(Beacon))
    }
    counts = job.result.get_counts("beacons")
    for row_number, row in rows.items():
        beacon = beacons.get((row.uuid, row.major, row.minor))
        room_id = beacon.room_id if beacon and row.zone is beacon.zone else None
        if row.room:
            if row.room.casefold() not in rooms:
                job.result.add_error(describe_unknown_room(row.room), row_number, "room")
                continue
            room_id = rooms[row.room.casefold()].id
        if beacon and (beacon.zone, beacon.room_id) == (row.zone, room_id):
            counts.unchanged += 1
            continue
        await save_beacon(job.session, row.uuid, row.major, row.minor, row.zone, room_id)
        counts.add(total=1, created=beacon is None, updated=beacon is not None)
