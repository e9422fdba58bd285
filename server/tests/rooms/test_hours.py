from datetime import UTC, date, time
from zoneinfo import ZoneInfo

from carrel.models.room import DailyHours, Room
from carrel.rooms.hours import OpeningState, calculate_opening_state
from tests.factories.seat_client import SEOUL, parse_time

MONDAY = date(2027, 3, 1)
TUESDAY = date(2027, 3, 2)


def get_state(now_text, opens_at=9, closes_at=22, time_zone=SEOUL, **overrides):
    room = Room(name="Room", opens_at=time(opens_at), closes_at=time(closes_at), **overrides)
    return calculate_opening_state(room, parse_time(now_text, time_zone).astimezone(UTC), time_zone)


def test_room_is_open_from_opening_time():
    assert get_state("09:00") == OpeningState(True, next_closing_at=parse_time("22:00"))


def test_room_is_closed_from_closing_time():
    expected_opening = parse_time("2027-03-02 09:00")

    assert get_state("22:00") == OpeningState(False, next_opening_at=expected_opening)


def test_equal_times_mean_no_closing():
    assert get_state("23:59", 0, 0) == OpeningState(True)


def test_weekday_hours_override_default():
    state = get_state("10:00", weekday_hours={0: DailyHours(time(10), time(17))})

    assert state.next_closing_at == parse_time("17:00")


def test_next_opening_skips_closed_weekdays():
    state = get_state("10:00", weekday_hours={0: None, 1: None})

    assert state.next_opening_at == parse_time("2027-03-03 09:00")


def test_dated_hours_override_weekday_hours():
    exam_hours = {MONDAY: DailyHours(time(7), time(1))}

    state = get_state("07:00", weekday_hours={0: None}, dated_hours=exam_hours)

    assert state.next_closing_at == parse_time("2027-03-02 01:00")


def test_overnight_hours_run_into_closed_date():
    state = get_state("2027-03-02 01:00", 8, 2, dated_hours={TUESDAY: None})

    assert state.next_closing_at == parse_time("2027-03-02 02:00")


def test_all_day_room_closes_before_closed_date():
    state = get_state("23:00", 0, 0, dated_hours={TUESDAY: None})

    assert state.next_closing_at == parse_time("2027-03-02 00:00")


def test_adjacent_periods_join():
    state = get_state("23:00", 9, 0, dated_hours={TUESDAY: DailyHours(time(0), time(6))})

    assert state.next_closing_at == parse_time("2027-03-02 06:00")


def test_room_that_never_opens_has_no_next_opening():
    assert get_state("10:00", weekday_hours=dict.fromkeys(range(7))) == OpeningState(False)


def test_opening_time_stays_local_across_dst_transition():
    state = get_state("2027-03-27 23:00", time_zone=ZoneInfo("Europe/Berlin"))

    assert state.next_opening_at == parse_time("2027-03-28 07:00", UTC)
