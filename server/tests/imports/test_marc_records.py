import pytest

from carrel.imports.marc.holdings import parse_copy_field
from carrel.imports.result import ImportCounts
from carrel.models.catalog import CatalogItem, Copy, CopyStatus
from carrel.models.hold import Hold
from tests.factories.catalog import create_copy, create_item
from tests.factories.circulation import create_hold, create_loan
from tests.factories.marc import build_marc_record, build_titled_record, encode_marc21


@pytest.fixture
def import_records(import_content):
    async def encode_and_import(*records, **options):
        return await import_content("catalog", encode_marc21(*records), **options)

    return encode_and_import


async def test_imported_record_is_found_in_its_original_script(import_records, client):
    await import_records(build_titled_record("1", "Charyo kujo /", "880 $6245-01$a자료구조"))

    items = (await client.get("/catalog", params={"q": "구조"})).json()["items"]

    assert [(item["title"], item["originalTitle"]) for item in items] == [
        ("Charyo kujo", "자료구조")
    ]


async def test_importing_the_same_file_twice_changes_nothing(import_records):
    records = [
        build_titled_record("1", "Barcoded", "852 $bMain$pB1"),
        build_titled_record("1", "Same id", "852 $bMain"),
        build_marc_record("245 $aNo id", "852 $bMain"),
    ]
    await import_records(*records)

    result = await import_records(*records)

    assert result.counts == dict.fromkeys(("records", "copies"), ImportCounts(unchanged=3))


async def test_records_that_share_an_isbn_stay_separate(import_records, read_columns):
    isbn = "020 $a0806513284"
    await import_records(build_titled_record("1", "A", isbn), build_titled_record("2", "A", isbn))

    assert await read_columns(CatalogItem.record_id) == ["1", "2"]


async def test_record_without_an_id_imports_once(import_records, read_columns):
    record = build_marc_record("245 $aNo id")
    await import_records(record, record, build_marc_record("245 $aAnother"))

    assert await read_columns(CatalogItem.title) == ["No id", "Another"]


async def test_titles_that_share_an_id_both_import_with_a_warning(import_records, read_columns):
    result = await import_records(build_titled_record("1", "A"), build_titled_record("1", "B"))

    assert await read_columns(CatalogItem.title) == ["A", "B"]
    assert (result.warnings[0].position, "same id" in result.warnings[0].message) == (2, True)


async def test_holdings_record_is_skipped(import_records, read_columns):
    holdings = build_marc_record("001 h1", "852 $bMain", leader="00000ny  a22000003n 4500")

    result = await import_records(holdings)

    assert (result.errors, await read_columns(CatalogItem.title)) == ([], [])


async def test_record_marked_as_deleted_is_withdrawn(import_records, read_columns):
    await import_records(build_titled_record("1", "A"))

    await import_records(build_marc_record("001 1", leader="00000dam a2200000 a 4500"))

    assert await read_columns(CatalogItem.is_withdrawn) == [True]


async def test_copies_of_a_restored_record_are_available(import_records, read_columns):
    record = build_titled_record("1", "A", "852 $pB1")
    await import_records(record)
    await import_records(build_marc_record("001 1", leader="00000dam a2200000 a 4500"))

    await import_records(record)

    assert await read_columns(Copy.status, Copy.is_withdrawn) == [("available", False)]


async def test_koha_export_gives_the_record_id_and_copies(import_records, read_columns):
    await import_records(
        build_titled_record(
            "ocm42",
            "A",
            "952 $00$10$bCPL$cGEN$oQA76 .K6$pB1",
            "952 $11$pB2",
            "952 $7-1$pB3",
            "952 $01$pB4",
            "999 $c17$d17",
        )
    )

    assert await read_columns(CatalogItem.record_id, CatalogItem.call_number) == [
        ("17", "QA76 .K6")
    ]
    assert await read_columns(Copy.barcode, Copy.location, Copy.status) == [
        ("B1", "CPL, GEN", "available"),
        ("B2", "", "missing"),
        ("B3", "", "unavailable"),
    ]


async def test_local_952_is_not_a_copy(import_records, read_columns):
    await import_records(build_titled_record("u1", "A", "952 $cnote", "852 $bMAIN$cstacks"))

    assert await read_columns(Copy.barcode, Copy.location) == [("u1#1", "MAIN, stacks")]


async def test_copy_field_option_names_another_item_field(import_records, read_columns):
    record = build_titled_record("u1", "A", "999 $aPN241$c1$iX01$lSTACKS")

    await import_records(record, copy_field=parse_copy_field("999:i:l:a"))

    assert await read_columns(CatalogItem.record_id, CatalogItem.call_number) == [("u1", "PN241")]
    assert await read_columns(Copy.barcode, Copy.location) == [("X01", "STACKS")]


async def test_barcode_on_two_records_stays_with_the_first(import_records, read_columns):
    result = await import_records(
        build_titled_record("1", "A", "852 $bMain$pB1"),
        build_titled_record("2", "B", "852 $bAnnex$pB1"),
    )

    assert await read_columns(Copy.location) == ["Main"]
    assert [warning.position for warning in result.warnings] == [2]


async def test_new_copy_readies_a_waiting_hold(session, import_records, read_columns):
    item = await create_item(session)
    await create_loan(session, copy=await create_copy(session, item))
    await create_hold(session, item)

    await import_records(build_titled_record(item.record_id, item.title, "852 $pNEW"))

    assert await read_columns(Hold.status) == ["ready"]
    assert await read_columns(Copy.status) == [CopyStatus.ON_LOAN, CopyStatus.ON_HOLD]


async def test_dry_run_counts_and_saves_nothing(import_records, read_columns):
    result = await import_records(build_titled_record("1", "A", "852 $pB1"), dry_run=True)

    assert (result.counts["copies"].created, result.is_saved) == (1, False)
    assert await read_columns(CatalogItem.title) == []
