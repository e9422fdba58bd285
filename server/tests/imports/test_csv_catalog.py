import pytest

from carrel.imports.catalog_batch import BATCH_SIZE
from carrel.models.catalog import CatalogItem, Copy
from tests.factories.catalog import create_copy, create_item


async def test_rows_with_one_record_id_are_its_copies(import_content, read_columns):
    await import_content(
        "catalog",
        "record_id,title,authors,year,subjects,barcode,location\n"
        '1,SICP,"Abelson, H.; Sussman, G.",1996,Lisp|Programming,B1,Main\n'
        "2,Online only,,,,,\n"
        "1,SICP,,,,,Annex\n"
        "1,SICP,,,,,Annex\n",
    )

    assert await read_columns(CatalogItem.authors, CatalogItem.year, CatalogItem.subjects) == [
        (["Abelson, H.", "Sussman, G."], 1996, ["Lisp", "Programming"]),
        ([], None, []),
    ]
    assert await read_columns(Copy.barcode) == ["B1", "1#1", "1#2"]


async def test_rounded_isbn_is_an_error(import_content):
    [error] = (await import_content("catalog", "record_id,title,isbn\n1,A,9.78E+12\n")).errors

    assert (error.position, error.column) == (2, "isbn")
    assert error.message.startswith('"9.78E+12" is not an ISBN')


@pytest.mark.parametrize(("row", "column"), [("1,Other,B2", "title"), ("2,Other,B1", "barcode")])
async def test_row_that_contradicts_an_earlier_one_is_an_error(import_content, row, column):
    result = await import_content("catalog", f"record_id,title,barcode\n1,A,B1\n{row}\n")

    assert [(error.position, error.column) for error in result.errors] == [(3, column)]


async def test_error_after_the_first_batch_imports_nothing(import_content, read_columns):
    rows = [f"{index},Title\n" for index in range(BATCH_SIZE * 2 + 1)]

    await import_content("catalog", "record_id,title\n" + "".join(rows) + "last,\n")

    assert await read_columns(CatalogItem.title) == []


async def test_blank_cells_keep_the_stored_values(session, import_content, read_columns):
    item = await create_item(session, "Old", authors=["Okasaki"], original_title="純粋")
    copy = await create_copy(session, item, location="Annex")

    await import_content("catalog", f"record_id,title,barcode\n{item.record_id},New,{copy.barcode}")

    assert await read_columns(
        CatalogItem.title, CatalogItem.authors, CatalogItem.original_title
    ) == [("New", ["Okasaki"], "純粋")]
    assert await read_columns(Copy.location) == ["Annex"]
