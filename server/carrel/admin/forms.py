"""The forms. They convert text to values; the services check the rules."""

from collections.abc import Iterable
from datetime import time

from wtforms import (
    BooleanField,
    DateField,
    FieldList,
    Form,
    FormField,
    IntegerField,
    SelectField,
    SelectMultipleField,
    StringField,
    TimeField,
)
from wtforms.validators import UUID, InputRequired, Length, NumberRange, Optional, ValidationError

from carrel.admin.formatting import FEATURE_LABELS
from carrel.assignments.staff import MAX_NOTE_LENGTH
from carrel.imports.marc.holdings import parse_copy_field
from carrel.imports.options import DEFAULT_ENCODING, DateOrder, ImportKind, ImportOptions
from carrel.models.room import BeaconZone, DailyHours, Room, SeatFeature
from carrel.rooms.beacons import MAX_BEACON_NUMBER
from carrel.rooms.room_editing import MAX_ROOM_NAME_LENGTH
from carrel.rooms.seat_editing import MAX_LABEL_LENGTH, MAX_POSITION

MAX_CODE_LENGTH = 64
REQUIRED = InputRequired("Fill this in")
POSITION_VALIDATORS = [REQUIRED, NumberRange(1, MAX_POSITION)]
BEACON_NUMBER_VALIDATORS = [REQUIRED, NumberRange(0, MAX_BEACON_NUMBER)]
FEATURE_CHOICES = list(FEATURE_LABELS.items())
ENCODING_CHOICES = [
    (DEFAULT_ENCODING, "UTF-8"),
    ("utf-16", "UTF-16 (Unicode text)"),
    ("cp1252", "Western European (Windows)"),
    ("mac-roman", "Western European (Mac)"),
    ("cp1250", "Central European (Windows)"),
    ("cp1251", "Cyrillic (Windows)"),
    ("cp949", "Korean (Windows)"),
    ("cp932", "Japanese (Windows)"),
    ("gb18030", "Simplified Chinese"),
    ("cp950", "Traditional Chinese"),
]


def strip_text(text: object) -> str:
    return str(text or "").strip()


def build_code_field(label: str) -> StringField:
    """A field for a library ID or a barcode, typed or scanned."""
    return StringField(label, [REQUIRED, Length(1, MAX_CODE_LENGTH)], filters=[strip_text])


def build_room_choices(rooms: Iterable[Room], empty_label: str) -> list[tuple[int, str]]:
    """The value 0 stands for no room."""
    return [(0, empty_label), *((room.id, room.name) for room in rooms)]


class LibraryIdForm(Form):
    library_id = build_code_field("Library ID")


class BarcodeForm(Form):
    barcode = build_code_field("Barcode")
    override_hold = BooleanField()


class ReleaseForm(Form):
    note = StringField(
        "Reason", [REQUIRED, Length(max=MAX_NOTE_LENGTH)], description="The member sees this."
    )


class RoomForm(Form):
    name = StringField("Name", [REQUIRED, Length(max=MAX_ROOM_NAME_LENGTH)])
    opens_at = TimeField("Opens", [REQUIRED], default=time(9))
    closes_at = TimeField("Closes", [REQUIRED], default=time(22))


class SeatBlockForm(Form):
    """The fields are those of `SeatBlock`."""

    row_count = IntegerField("Rows", POSITION_VALIDATORS, default=4)
    column_count = IntegerField("Seats per row", POSITION_VALIDATORS, default=6)
    first_row = IntegerField("Start at row", POSITION_VALIDATORS)
    first_column = IntegerField("Start at column", POSITION_VALIDATORS, default=1)
    label_prefix = StringField("Label prefix", [Length(max=MAX_LABEL_LENGTH)], default="A-")
    first_number = IntegerField("First number", [REQUIRED, NumberRange(0, 99_999)])
    features = SelectMultipleField("Features", choices=FEATURE_CHOICES, coerce=SeatFeature)


class DayHoursForm(Form):
    mode = SelectField(
        "Hours", choices=[("usual", "Usual hours"), ("other", "Other hours"), ("closed", "Closed")]
    )
    opens_at = TimeField("Opens", [Optional()])
    closes_at = TimeField("Closes", [Optional()])

    def validate_mode(self, field: SelectField) -> None:
        if field.data == "other" and None in (self.opens_at.data, self.closes_at.data):
            raise ValidationError("Give both times")

    def get_hours(self) -> DailyHours | None:
        """Return None unless the mode is "other"."""
        opens_at, closes_at = self.opens_at.data, self.closes_at.data
        if self.mode.data != "other" or opens_at is None or closes_at is None:
            return None
        return DailyHours(opens_at, closes_at)


class WeekdayHoursForm(Form):
    days = FieldList(FormField(DayHoursForm), min_entries=7, max_entries=7)


class DatedHoursForm(DayHoursForm):
    first_day = DateField("First day", [REQUIRED])
    last_day = DateField("Last day (optional)", [Optional()])
    mode = SelectField("Hours", choices=[("closed", "Closed"), ("other", "Other hours")])


class DayForm(Form):
    day = DateField("Day", [REQUIRED])


class BeaconForm(Form):
    uuid = StringField(
        "UUID",
        [REQUIRED, UUID("A UUID has 32 digits and letters from a to f")],
        filters=[strip_text],
    )
    major = IntegerField("Major", BEACON_NUMBER_VALIDATORS)
    minor = IntegerField("Minor", BEACON_NUMBER_VALIDATORS)
    zone = SelectField(
        "Zone",
        choices=[(BeaconZone.ROOM, "Reading room"), (BeaconZone.ENTRANCE, "Entrance")],
        coerce=BeaconZone,
    )
    room_id = SelectField("Room", coerce=int)


class ImportOptionsForm(Form):
    encoding = SelectField("CSV encoding", choices=ENCODING_CHOICES, default=DEFAULT_ENCODING)
    date_order = SelectField(
        "Dates such as 03/04/2027",
        choices=[
            ("", "Ask me if unclear"),
            (DateOrder.DAY_FIRST, "Day first (3 April)"),
            (DateOrder.MONTH_FIRST, "Month first (March 4)"),
        ],
        default="",
    )
    copy_field = StringField(
        "MARC copy field",
        [Optional()],
        description="Tag, then the subfields of barcode, location and call number. "
        "Leave empty for 952 (Koha) or 852.",
        render_kw={"placeholder": "999:i:l:a"},
    )

    def validate_copy_field(self, field: StringField) -> None:
        try:
            parse_copy_field(field.data or "")
        except ValueError as error:
            raise ValidationError(str(error)) from error

    def build_options(self, *, dry_run: bool) -> ImportOptions:
        copy_field = strip_text(self.copy_field.data)
        return ImportOptions(
            dry_run=dry_run,
            encoding=self.encoding.data,
            date_order=DateOrder(self.date_order.data) if self.date_order.data else None,
            copy_field=parse_copy_field(copy_field) if copy_field else None,
        )


class UploadForm(ImportOptionsForm):
    kind = SelectField(
        "What the file holds",
        choices=[(kind, kind.capitalize()) for kind in ImportKind],
        default=ImportKind.CATALOG,
    )
