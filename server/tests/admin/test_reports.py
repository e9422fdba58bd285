import csv
from datetime import date

import pytest

from carrel.admin.csv_export import escape_cell
from carrel.models.room import DailyOccupancy
from tests.admin.staff_client import get_text
from tests.factories.rooms import create_room, save_row

TUESDAY = date(2027, 2, 23)


async def create_history(session, occupied_count, **room_fields):
    """Create a room of 4 seats, of which `occupied_count` were in use on a Tuesday at 14:30."""
    room = await create_room(session, **room_fields)
    counts = [occupied_count if hour == 14 else 0 for hour in range(24)]
    summary = DailyOccupancy(room_id=room.id, day=TUESDAY, seat_count=4, occupied_counts=counts)
    await save_row(session, summary)
    return room


async def download_rows(staff):
    response = await staff.get("/reports/occupancy.csv")
    return list(csv.reader(response.content.decode("utf-8-sig").splitlines()))


async def test_chart_without_history_says_when_it_starts(staff):
    assert "Nothing to chart yet" in get_text(await staff.get("/reports"))


async def test_chart_averages_all_rooms(staff, session):
    await create_history(session, 3)
    await create_history(session, 1)

    assert "Busiest on Tuesdays at 14:00 50%" in get_text(await staff.get("/reports"))


async def test_chart_can_show_one_room(staff, session):
    room = await create_history(session, 3)
    await create_history(session, 1)

    assert "at 14:00 75%" in get_text(await staff.get("/reports", room=room.id))


async def test_export_has_a_row_per_room_weekday_and_hour(staff, session):
    await create_history(session, 3, name="열람실")

    rows = await download_rows(staff)

    assert len(rows) == 1 + 24
    assert ["열람실", "Tuesday", "14", "75", "1"] in rows


async def test_exported_room_name_is_never_a_formula(staff, session):
    await create_history(session, 3, name="=1+1")

    assert (await download_rows(staff))[1][0] == "'=1+1"


@pytest.mark.parametrize("text", ["=1", "+1", "-1", "@A1", "\t=1", "\r=1", " =1", "＝1"])
def test_escape_cell_disarms_each_formula_prefix(text):
    assert escape_cell(text) == f"'{text}"
