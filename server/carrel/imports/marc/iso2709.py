"""Parses one binary MARC 21 record. Only the requested fields are decoded."""

import re

from pymarc import marc8_to_unicode

from carrel.imports.errors import InvalidRecordError
from carrel.imports.marc.fields import Field, MarcRecord

LEADER_LENGTH = 24
# The tag, then the field's length and its offset from the base address.
DIRECTORY_ENTRY_PATTERN = re.compile(b"(...)(....)(.....)", re.DOTALL)
FIELD_TERMINATOR = 0x1E
ESCAPE = b"\x1b"
# What Latin-1 text looks like when read as MARC-8: an unassigned byte, or é as a caron on a
# character that never has one.
INVALID_MARC8_PATTERN = re.compile(
    rb"[\xaf\xbb\xbe\xbf\xc9-\xdf\xfc\xfd\xff]|\xe9[ ,.\x1e\x1fbfmpqvx]"
)


def parse_marc21(data: bytes, tags: set[bytes]) -> MarcRecord:
    try:
        return MarcRecord(data[:LEADER_LENGTH].decode("latin-1"), parse_fields(data, tags))
    except (ValueError, IndexError) as error:
        raise InvalidRecordError("The record is damaged or incomplete") from error


def parse_fields(data: bytes, tags: set[bytes]) -> dict[str, list[Field]]:
    record_length, base_address = int(data[:5]), int(data[12:17])
    if record_length != len(data):
        raise ValueError(f"record_length={record_length}, but the record has {len(data)} bytes")
    content = data[base_address:]
    decode = bytes.decode if has_utf8_encoding(content, data[9:10]) else decode_marc8
    fields: dict[str, list[Field]] = {}
    for tag, length, offset in DIRECTORY_ENTRY_PATTERN.findall(data, LEADER_LENGTH, base_address):
        if tag in tags:
            start = int(offset)
            end = start + int(length) - 1
            if content[end] != FIELD_TERMINATOR:
                raise ValueError(f"the field at offset={start} has no terminator")
            field_data, *subfields = decode(content[start:end]).split("\x1f")
            field = Field(field_data, [(text[0], text[1:]) for text in subfields if text])
            fields.setdefault(tag.decode(), []).append(field)
    return fields


def decode_marc8(field: bytes) -> str:
    """An escape sequence applies up to the end of its subfield."""
    return "\x1f".join(
        marc8_to_unicode(subfield, hide_utf8_warnings=True) for subfield in field.split(b"\x1f")
    )


def has_utf8_encoding(data: bytes, encoding_flag: bytes) -> bool:
    """Choose between UTF-8 and MARC-8 by the bytes, because Leader/09 is often wrong."""
    if data.isascii():
        return ESCAPE not in data
    try:
        data.decode()
    except UnicodeDecodeError as error:
        if encoding_flag == b"a":
            raise InvalidRecordError("The leader says UTF-8, but the text is not UTF-8") from error
        if ESCAPE not in data and INVALID_MARC8_PATTERN.search(data):
            raise InvalidRecordError("The text is neither MARC-8 nor UTF-8") from error
        return False
    return True
