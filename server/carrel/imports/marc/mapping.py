"""Maps a MARC 21 bibliographic record to a `CatalogRecord`."""

import re
from collections.abc import Iterable

from pymarc import Field, Record

from carrel.catalog.lexemes import SUBTITLE_SEPARATOR
from carrel.catalog.records import SUBDIVISION_SEPARATOR, CatalogRecord
from carrel.imports.errors import InvalidRecordError
from carrel.imports.marc.fields import (
    FieldsByTag,
    format_first,
    format_parts,
    format_subfields,
    get_control_value,
    group_fields,
    list_fields,
)

AUTHOR_TAGS = ("100", "110", "111", "700", "710", "711")
SUBJECT_TAGS = ("600", "610", "611", "630", "648", "650", "651", "653")
OTHER_TITLE_TAGS = ("130", "240", "246", "490", "740")
CALL_NUMBER_TAGS = ("090", "099", "050", "092", "082", "086")
ORIGINAL_SCRIPT_TAG = "880"
UNLINKED = ""

TITLE_SEPARATORS = (
    {"a": "; ", "b": SUBTITLE_SEPARATOR} | dict.fromkeys("np", ". ") | dict.fromkeys("fgks", ", ")
)
SUBJECT_SEPARATORS = (
    dict.fromkeys("abcdt", ", ")
    | dict.fromkeys("np", ". ")
    | dict.fromkeys("vxyz", SUBDIVISION_SEPARATOR)
)
ISBN_PATTERN = re.compile(r"(?<![0-9])(?:97[89][0-9]{10}|[0-9]{9}[0-9X])(?![0-9])")
YEAR_PATTERN = re.compile(r"(?<![0-9])(?:1[0-9]|20)[0-9]{2}(?![0-9])")


def map_record(record: Record, record_id: str) -> CatalogRecord:
    """Raise `InvalidRecordError` if `record` has no title."""
    return map_fields(group_fields(record), record_id)


def map_fields(fields: FieldsByTag, record_id: str) -> CatalogRecord:
    originals = group_original_fields(fields)
    original_title = format_title(originals)
    title = format_title(fields) or original_title
    if not title:
        raise InvalidRecordError("The record has no title (field 245)")
    imprints = [field for field in list_fields(fields, "264") if field.indicator2 == "1"]
    imprints += list_fields(fields, "260", "264")
    other_titles = [
        *list_fields(fields, *OTHER_TITLE_TAGS),
        *list_fields(originals, *OTHER_TITLE_TAGS, UNLINKED),
    ]
    return CatalogRecord(
        record_id=record_id,
        title=title,
        authors=list_authors(fields),
        year=find_year(fields, imprints),
        isbns=list_isbns(fields),
        call_number=format_first(list_fields(fields, *CALL_NUMBER_TAGS), "ab"),
        subjects=list_subjects(fields),
        edition=format_first(list_fields(fields, "250"), "a") or None,
        publisher=format_first(imprints, "b") or None,
        original_title=original_title if original_title not in ("", title) else None,
        original_authors=list_authors(originals),
        other_titles=[format_subfields(field, "abnp") for field in other_titles],
        other_subjects=list_subjects(originals),
    )


def group_original_fields(fields: FieldsByTag) -> FieldsByTag:
    """Group the original-script fields by the tag that their subfield 6 links to."""
    originals: dict[str, list[Field]] = {}
    for field in list_fields(fields, ORIGINAL_SCRIPT_TAG):
        originals.setdefault((field.get("6") or UNLINKED)[:3], []).append(field)
    return originals


def format_title(fields: FieldsByTag) -> str:
    return format_parts(fields["245"][0], TITLE_SEPARATORS) if "245" in fields else ""


def list_authors(fields: FieldsByTag) -> list[str]:
    return list_unique(format_subfields(field, "ab") for field in list_fields(fields, *AUTHOR_TAGS))


def list_subjects(fields: FieldsByTag) -> list[str]:
    return list_unique(
        format_parts(field, SUBJECT_SEPARATORS) for field in list_fields(fields, *SUBJECT_TAGS)
    )


def list_isbns(fields: FieldsByTag) -> list[str]:
    """Check digits are not verified: a misprinted ISBN is still the one on the book."""
    values = [value for field in list_fields(fields, "020") for value in field.get_subfields("a")]
    return list_unique(ISBN_PATTERN.findall(" ".join(values).replace("-", "").upper()))


def find_year(fields: FieldsByTag, imprints: list[Field]) -> int | None:
    coded_year = get_control_value(fields, "008")[7:11]
    match = YEAR_PATTERN.match(coded_year) or YEAR_PATTERN.search(format_first(imprints, "c"))
    return int(match[0]) if match else None


def list_unique(values: Iterable[str]) -> list[str]:
    return list(dict.fromkeys(filter(None, values)))
