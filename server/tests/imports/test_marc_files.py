import gzip
import re

import pytest

from carrel.imports.catalog_batch import BATCH_SIZE
from carrel.models.catalog import CatalogItem
from tests.factories.marc import (
    build_titled_record,
    encode_marc21,
    encode_marcxml,
    encode_raw_title,
)

RECORDS = [build_titled_record(title, title) for title in ("First", "Second", "Third")]
MARC21 = encode_marc21(*RECORDS)
MARCXML = encode_marcxml(*RECORDS)
FIRST, SECOND, THIRD = (encode_marc21(record) for record in RECORDS)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(MARC21, id="MARC 21"),
        pytest.param(MARC21.replace(b"\x1d", b"\x1d\r\n"), id="newlines between records"),
        pytest.param(MARC21.replace(b" 4500", b" 45\x920"), id="stray byte in the leader"),
        pytest.param(gzip.compress(MARC21), id="gzip"),
        pytest.param(MARCXML, id="MARCXML"),
        pytest.param(b"\xef\xbb\xbf" + MARCXML, id="MARCXML with a BOM"),
        pytest.param(re.sub(b"(</?)", rb"\1marc:", MARCXML), id="MARCXML with a prefix"),
        pytest.param(
            MARCXML.replace(b"<record>", b"<record><header/><metadata><record>").replace(
                b"</record>", b"</record></metadata></record>"
            ),
            id="OAI-PMH envelope",
        ),
    ],
)
async def test_import_reads_each_format(import_content, read_columns, content):
    result = await import_content("catalog", content)

    assert result.errors == []
    assert await read_columns(CatalogItem.title) == ["First", "Second", "Third"]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(FIRST + SECOND[:30] + b"\x1d" + THIRD, id="truncated"),
        pytest.param(FIRST + b"ABCDE" + SECOND[5:] + THIRD, id="bad length"),
        pytest.param(FIRST + SECOND.replace(b"245", b"246") + THIRD, id="no title"),
        pytest.param(MARCXML.replace(b"Second", b"R & D"), id="XML syntax error"),
    ],
)
async def test_malformed_record_is_reported_and_the_rest_import(
    import_content, read_columns, content
):
    result = await import_content("catalog", content)

    assert (result.position_label, [error.position for error in result.errors]) == ("record", [2])
    assert await read_columns(CatalogItem.title) == ["First", "Third"]


@pytest.mark.parametrize("content", [MARC21[:-20], MARCXML[:-40]], ids=["MARC 21", "MARCXML"])
async def test_record_cut_off_by_the_end_of_the_file_is_reported(import_content, content):
    result = await import_content("catalog", content)

    assert [error.position for error in result.errors] == [3]


@pytest.mark.parametrize(
    ("title_bytes", "encoding_flag", "expected_title"),
    [
        pytest.param(b"Fr\xe8uhwirth", b" ", "Frühwirth", id="MARC-8"),
        pytest.param("Frühwirth".encode(), b" ", "Frühwirth", id="UTF-8 labeled MARC-8"),
        pytest.param(b"\x1b(NMIR\x1b(B", b"a", "мир", id="MARC-8 Cyrillic labeled UTF-8"),
    ],
)
async def test_text_is_decoded_by_its_actual_encoding(
    import_content, read_columns, title_bytes, encoding_flag, expected_title
):
    await import_content("catalog", encode_raw_title(title_bytes, encoding_flag))

    assert await read_columns(CatalogItem.title) == [expected_title]


@pytest.mark.parametrize(
    ("title_bytes", "encoding_flag"),
    [
        pytest.param(b"Fr\xe8uhwirth", b"a", id="MARC-8 labeled UTF-8"),
        pytest.param("Frühwirth".encode("latin-1"), b" ", id="Latin-1 umlaut labeled MARC-8"),
        pytest.param("Café noir".encode("latin-1"), b" ", id="Latin-1 acute labeled MARC-8"),
    ],
)
async def test_text_in_an_uncertain_encoding_is_reported(
    import_content, read_columns, title_bytes, encoding_flag
):
    result = await import_content("catalog", encode_raw_title(title_bytes, encoding_flag))

    assert "UTF-8" in result.errors[0].message
    assert await read_columns(CatalogItem.title) == []


async def test_missing_record_terminator_is_reported(import_content):
    result = await import_content("catalog", FIRST + SECOND[:-1] + THIRD)

    assert [error.position for error in result.errors] == [2]


async def test_xml_entity_is_not_resolved(import_content, read_columns, tmp_path):
    (tmp_path / "secret").write_text("secret")
    doctype = f'<!DOCTYPE collection [<!ENTITY file SYSTEM "{tmp_path}/secret">]>'.encode()

    await import_content("catalog", doctype + MARCXML.replace(b"First", b"&file;"))

    assert await read_columns(CatalogItem.title) == ["Second", "Third"]


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"", "empty"),
        (b"<html><body/></html>", "no MARC records"),
        (b"PK\x03\x04", "workbook"),
        (gzip.compress(MARC21)[:-10], "gzip"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
async def test_unreadable_file_names_the_cause(import_content, content, expected_cause):
    result = await import_content("catalog", content)

    assert expected_cause in result.errors[0].message


async def test_large_file_reports_progress_for_each_batch(import_content):
    note = "500 $a" + "x" * 1000
    records = [build_titled_record(index, "Title", note) for index in range(BATCH_SIZE * 3)]
    fractions = []

    async def record_progress(fraction):
        fractions.append(fraction)

    result = await import_content("catalog", encode_marc21(*records), record_progress)

    assert result.counts["records"].created == BATCH_SIZE * 3
    assert fractions == sorted(fractions)
    assert fractions[0] < fractions[-1] == 1
