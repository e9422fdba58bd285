from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from carrel.library_system.koha.catalog import format_lower_bound


def test_lower_bound_covers_repeated_hour_when_clocks_go_back():
    # 02:50 in summer time, and 02:05 in winter time.
    since = datetime(2027, 10, 31, 0, 50, tzinfo=UTC)
    now = datetime(2027, 10, 31, 1, 5, tzinfo=UTC)

    assert format_lower_bound(since, now, ZoneInfo("Europe/Berlin")) == {
        ">=": "2027-10-31 01:50:00"
    }
