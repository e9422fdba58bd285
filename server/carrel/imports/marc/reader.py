"""Streams MARC 21 and MARCXML files.

A file is cut into records before it is parsed, so that a malformed record does not affect the
ones after it. pymarc's own readers stop at the first wrong length or XML syntax error.
"""

import re
from collections.abc import Iterable, Iterator
from io import BufferedIOBase

from lxml import etree
from pymarc import Field, Indicators, Leader, Record, Subfield

from carrel.imports.errors import InvalidFileError, InvalidRecordError
from carrel.imports.marc.fields import MarcRecord
from carrel.imports.marc.iso2709 import LEADER_LENGTH, parse_marc21

BLOCK_BYTES = 256 * 1024
MAX_RECORD_BYTES = 10 * 1024 * 1024

RECORD_TERMINATOR_PATTERN = re.compile(b"\x1d")

XML_ENCODING_PATTERN = re.compile(rb"""<\?xml[^>]*encoding=["']([\w.-]+)""")
XML_RECORD_START_PATTERN = re.compile(rb"<([\w.-]+:)?record(?:\s[^>]*)?>")
XML_RECORD_END_PATTERN = re.compile(rb"</(?:[\w.-]+:)?record\s*>")


def read_marc21(
    file: BufferedIOBase, tags: Iterable[str]
) -> Iterator[MarcRecord | InvalidRecordError]:
    """Yield each record with only the fields in `tags`, or the error that it has."""
    encoded_tags = {tag.encode() for tag in tags}
    for chunk in split_stream(file, RECORD_TERMINATOR_PATTERN):
        # Some systems write a newline between records, or pad the file.
        if data := chunk.lstrip(b"\r\n \x00\x1a"):
            try:
                yield parse_marc21(data + b"\x1d", encoded_tags)
            except InvalidRecordError as error:
                yield error


def read_marcxml(file: BufferedIOBase) -> Iterator[Record | InvalidRecordError]:
    """Yield each record, or the error that it has."""
    parser = None
    for chunk in split_stream(file, XML_RECORD_END_PATTERN):
        parser = parser or create_xml_parser(chunk)
        # An envelope such as OAI-PMH has its own record element around the MARC one.
        if starts := list(XML_RECORD_START_PATTERN.finditer(chunk)):
            try:
                yield parse_marcxml(chunk[starts[-1].end() :], starts[-1][1], parser)
            except InvalidRecordError as error:
                yield error


def split_stream(file: BufferedIOBase, separator: re.Pattern[bytes]) -> Iterator[bytes]:
    remainder = b""
    while block := file.read(BLOCK_BYTES):
        *chunks, remainder = separator.split(remainder + block)
        yield from chunks
        if len(remainder) > MAX_RECORD_BYTES:
            raise InvalidFileError("A record is larger than 10 MB")
    yield remainder


def create_xml_parser(prolog: bytes) -> etree.XMLParser:
    declaration = XML_ENCODING_PATTERN.search(prolog)
    encoding = declaration[1].decode() if declaration else "utf-8"
    try:
        return etree.XMLParser(encoding=encoding, resolve_entities=False, remove_comments=True)
    except LookupError as error:
        raise InvalidFileError(f"The XML encoding {encoding} is not supported") from error


def parse_marcxml(content: bytes, prefix: bytes | None, parser: etree.XMLParser) -> Record:
    """Parse the content of a record element whose tags have the namespace prefix `prefix`."""
    if prefix:
        content = content.replace(b"<" + prefix, b"<").replace(b"</" + prefix, b"</")
    try:
        root = etree.fromstring(b"<record>" + content + b"</record>", parser)
    except etree.XMLSyntaxError as error:
        cause = error.error_log[-1].message
        raise InvalidRecordError(f"The record is not well-formed XML: {cause}") from error

    record = Record()
    for element in root.iterchildren("{*}leader"):
        record.leader = Leader((element.text or "").ljust(LEADER_LENGTH)[:LEADER_LENGTH])
    for element in root.iterchildren("{*}controlfield"):
        record.fields.append(Field(element.get("tag", ""), data=element.text or ""))
    for element in root.iterchildren("{*}datafield"):
        indicators = Indicators(element.get("ind1", " "), element.get("ind2", " "))
        subfields = [Subfield(child.get("code", ""), child.text or "") for child in element]
        record.fields.append(Field(element.get("tag", ""), indicators, subfields))
    return record
