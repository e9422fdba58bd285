from pymarc import Field, Indicators, Record, Subfield, record_to_xml


def build_marcxml(biblios):
    """Like Koha's, the records have their id in 999 $c, an unrelated 001, and no copies."""
    records = b"".join(record_to_xml(build_record(biblio)) for biblio in biblios)
    return b'<collection xmlns="http://www.loc.gov/MARC21/slim">' + records + b"</collection>"


def build_record(biblio):
    values = [
        ("245", "a", biblio["title"]),
        ("650", "a", biblio["_subject"]),
        ("942", "n", "1" if biblio["_is_suppressed"] else "0"),
        ("999", "c", str(biblio["biblio_id"])),
    ]
    record = Record()
    record.add_field(Field("001", data="ocm00000001"))
    for tag, code, value in values:
        if value:
            record.add_field(Field(tag, Indicators(" ", "0"), [Subfield(code, value)]))
    return record
