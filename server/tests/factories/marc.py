from pymarc import Field, Indicators, Record, Subfield, record_to_xml

BOOK_LEADER = "00000nam a2200000 a 4500"


def build_marc_field(line):
    """Build a field from `001 value` or `245 $aTitle /$cAuthor.`."""
    tag, content = line.split(" ", 1)
    if not content.startswith("$"):
        return Field(tag, data=content)
    subfields = [Subfield(part[0], part[1:]) for part in content.split("$")[1:]]
    return Field(tag, Indicators(" ", " "), subfields)


def build_marc_record(*lines, leader=BOOK_LEADER):
    return Record(fields=[build_marc_field(line) for line in lines], leader=leader)


def build_titled_record(record_id, title, *lines):
    return build_marc_record(f"001 {record_id}", f"245 $a{title}", *lines)


def encode_marc21(*records):
    return b"".join(record.as_marc() for record in records)


def encode_marcxml(*records):
    body = b"\n".join(record_to_xml(record) for record in records)
    return b'<collection xmlns="http://www.loc.gov/MARC21/slim">' + body + b"</collection>"


def encode_raw_title(title_bytes, encoding_flag):
    """Return a record whose title is exactly `title_bytes` and whose Leader/09 is given."""
    placeholder = "?" * len(title_bytes)
    data = encode_marc21(build_titled_record("1", placeholder))
    return (data[:9] + encoding_flag + data[10:]).replace(placeholder.encode(), title_bytes)
