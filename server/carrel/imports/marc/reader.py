"""Streams MARC 21 and MARCXML files.

A file is cut into records before it is parsed, so that a malformed record does not affect the
ones after it. pymarc's own readers stop at the first wrong length or XML syntax error.
"""

import re
from collections.abc import Iterable, Iterator
from io import BufferedIOBase

from lxml import etree
from pymarc import Field, Indicators, Leader, Record, Subfield
from pymarc.exceptions import PymarcException, RecordLengthInvalid

from carrel.imports.errors import InvalidFileError, InvalidRecordError

BLOCK_BYTES = 256 * 1024
MAX_RECORD_BYTES = 10 * 1024 * 1024
LEADER_LENGTH = 24

RECORD_TERMINATOR_PATTERN = re.compile(b"\x1d")
DIRECTORY_ENTRY_PATTERN = re.compile(b".{12}", re.DOTALL)
ESCAPE = b"\x1b"
# What Latin-1 text looks like when read as MARC-8: an unassigned byte, or é as a caron on a
# character that never has one.
INVALID_MARC8_PATTERN = re.compile(
    rb"[\xaf\xbb\xbe\xbf\xc9-\xdf\xfc\xfd\xff]|\xe9[ ,.\x1e\x1fbfmpqvx]"
)

XML_ENCODING_PATTERN = re.compile(rb"""<\?xml[^>]*encoding=["']([\w.-]+)""")
XML_RECORD_START_PATTERN = re.compile(rb"<([\w.-]+:)?record(?:\s[^>]*)?>")
XML_RECORD_END_PATTERN = re.compile(rb"</(?:[\w.-]+:)?record\s*>")

ReadResult = Record | InvalidRecordError


def read_marc21(file: BufferedIOBase, tags: Iterable[str]) -> Iterator[ReadResult]:
    """Yield each record, or the error that it has. Decoding only `tags` halves the time."""
    encoded_tags = {tag.encode() for tag in tags}
    for chunk in split_stream(file, RECORD_TERMINATOR_PATTERN):
        # Some systems write a newline between records, or pad the file.
        if data := chunk.lstrip(b"\r\n \x00\x1a"):
            try:
                yield parse_marc21(data + b"\x1d", encoded_tags)
            except InvalidRecordError as error:
                yield error


def read_marcxml(file: BufferedIOBase) -> Iterator[ReadResult]:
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


def parse_marc21(data: bytes, tags: set[bytes]) -> Record:
    """Give pymarc a leader with the true encoding, and a directory that lists only `tags`."""
    try:
        length, base_address = int(data[:5]), int(data[12:17])
        if len(data) != length:
            raise RecordLengthInvalid
        entries = DIRECTORY_ENTRY_PATTERN.findall(data, LEADER_LENGTH, base_address - 1)
        directory = b"".join([entry for entry in entries if entry[:3] in tags])
        content = data[base_address - 1 :]
        leader = b"00000%b%b22%05d   4500" % (
            data[5:9],
            b"a" if has_utf8_encoding(content, data[9:10]) else b" ",
            LEADER_LENGTH + len(directory) + 1,
        )
        return Record(leader + directory + content, hide_utf8_warnings=True)
    except (PymarcException, ValueError, IndexError) as error:
        raise InvalidRecordError("The record is damaged or incomplete") from error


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
