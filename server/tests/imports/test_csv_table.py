from datetime import time

import pytest

from carrel.imports.csv.kinds import build_csv_template
from carrel.imports.options import ImportKind
from carrel.models.room import Room

HEADER = "name,opens_at,closes_at\n"
CLEAN_FILE = HEADER + "Café,09:00,22:00\n"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_FILE, id="clean"),
        pytest.param(CLEAN_FILE.replace(",", ";"), id="semicolons"),
        pytest.param(CLEAN_FILE.replace(",", "\t"), id="tabs"),
        pytest.param("sep=;\n" + CLEAN_FILE.replace(",", ";"), id="separator line"),
        pytest.param("\ufeff" + CLEAN_FILE.replace("name", '"name"'), id="BOM"),
        pytest.param(CLEAN_FILE.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(CLEAN_FILE.replace("\n", "\r"), id="CR"),
        pytest.param(CLEAN_FILE.replace("é", "e\u0301"), id="decomposed accent"),
        pytest.param(" Name , Opens At ,CLOSES-AT\n Café , 9:00 , 22:00\n", id="case and spaces"),
        pytest.param("closes_at,name,opens_at\n22:00,Café,09:00", id="column order"),
        pytest.param(f"\n{HEADER}\n,,\nCafé,09:00,22:00,,\n\n", id="blank rows"),
        pytest.param("Rooms, spring 2027\n\n" + CLEAN_FILE, id="title above the header"),
        pytest.param(CLEAN_FILE * 2, id="repeated header and row"),
        pytest.param(HEADER + "Café,9:00 AM,10:00 p.m.\n", id="12-hour clock"),
    ],
)
async def test_file_as_people_save_it_reads_like_a_clean_one(import_content, read_columns, content):
    await import_content("rooms", content)

    assert await read_columns(Room.name, Room.opens_at, Room.closes_at) == [
        ("Café", time(9), time(22))
    ]


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
async def test_other_encoding_is_refused_unless_named(import_content, read_columns, encoding):
    refused = await import_content("rooms", CLEAN_FILE.encode(encoding))
    await import_content("rooms", CLEAN_FILE.encode(encoding), encoding=encoding)

    assert "encoding is not utf-8" in refused.errors[0].message
    assert await read_columns(Room.name) == ["Café"]


@pytest.mark.parametrize(
    ("content", "expected_position", "expected_cause"),
    [
        ("Café,09:00,22:00\n", None, "No header row"),
        ("name,opens_at\nCafé,09:00\n", 1, "lacks closes_at"),
        ("name,name,opens_at,closes_at\n", 1, "name more than once"),
        (HEADER, None, "no rows"),
        (HEADER + "Hall, 2F,09:00,22:00\n", 2, "more cells than the header"),
        (HEADER + '"Hall,09:00,22:00\nCafé,09:00,22:00\n', 2, "unclosed quote"),
        (CLEAN_FILE + "CAFÉ,10:00,22:00\n", 3, "Row 2 has the same name"),
    ],
)
async def test_broken_file_names_the_row_and_cause(
    import_content, content, expected_position, expected_cause
):
    [error] = (await import_content("rooms", content)).errors

    assert error.position == expected_position
    assert expected_cause in error.message


async def test_file_with_errors_imports_nothing_and_lists_each(import_content, read_columns):
    content = "Rooms\n" + CLEAN_FILE + "\nHall,nine,25:00\n,09:00,22:00\n"

    result = await import_content("rooms", content)

    assert [(error.position, error.column) for error in result.errors] == [
        (5, "opens_at"),
        (5, "closes_at"),
        (6, "name"),
    ]
    assert (result.is_saved, await read_columns(Room.name)) == (False, [])


async def test_unknown_column_gives_a_warning(import_content):
    result = await import_content("rooms", "name,opens_at,closes_at,floor\nCafé,9:00,22:00,2\n")

    assert result.is_saved
    assert '"floor"' in result.warnings[0].message


async def test_dry_run_counts_and_saves_nothing(import_content, read_columns):
    result = await import_content("rooms", CLEAN_FILE, dry_run=True)

    assert (result.counts["rooms"].created, await read_columns(Room.name)) == (1, [])


async def test_templates_import_and_change_nothing_the_second_time(import_content):
    first_results = [await import_content(kind, build_csv_template(kind)) for kind in ImportKind]
    second_results = [await import_content(kind, build_csv_template(kind)) for kind in ImportKind]

    assert [result.errors for result in first_results] == [[]] * len(ImportKind)
    for result in second_results:
        assert all(counts.unchanged == counts.total > 0 for counts in result.counts.values())
