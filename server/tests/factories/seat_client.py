"""Calls the seat routes as one member. Test directories expose it as `create_seat_client`."""

from datetime import datetime
from zoneinfo import ZoneInfo

SEOUL = ZoneInfo("Asia/Seoul")


def parse_time(text, time_zone=SEOUL):
    """Parse "20:00" as that time on the clock's first day, or "2027-03-02 01:00" as given."""
    text = text if " " in text else f"2027-03-01 {text}"
    return datetime.fromisoformat(text).replace(tzinfo=time_zone)


def format_time(instant_text, time_zone=SEOUL):
    return instant_text and f"{datetime.fromisoformat(instant_text).astimezone(time_zone):%H:%M}"


def get_refusal(response):
    return response.status_code, response.json()["code"]


class SeatClient:
    def __init__(self, client, member, beacon_key, build_auth_headers):
        self.member = member
        self.assignment_id = None
        self._client = client
        self._proof = {"beaconKey": beacon_key, "deviceId": "phone"}
        self._build_auth_headers = build_auth_headers

    async def get(self, path, headers=None):
        headers = self._build_auth_headers(self.member) | (headers or {})
        return await self._client.get(path, headers=headers)

    async def post(self, path, body):
        headers = self._build_auth_headers(self.member)
        return await self._client.post(path, json=body, headers=headers)

    async def book_seat(self, seat, **overrides):
        body = self._proof | {"seatId": str(seat.id)} | overrides
        response = await self.post("/assignments", body)
        if response.is_success:
            self.assignment_id = response.json()["id"]
        return response

    async def post_action(self, action, **overrides):
        """Post to a route of the last booked assignment. Routes ignore fields they do not take."""
        return await self.post(
            f"/assignments/{self.assignment_id}/{action}", self._proof | overrides
        )

    async def move_to_seat(self, seat, **overrides):
        return await self.post_action("move", seatId=str(seat.id), **overrides)

    async def report_presence(self, in_library, last_beacon_at, **overrides):
        response = await self.post_action(
            "presence", inLibrary=in_library, lastBeaconAt=last_beacon_at.isoformat(), **overrides
        )
        return response.raise_for_status().json()

    async def get_assignment(self):
        return (await self.get(f"/assignments/{self.assignment_id}")).raise_for_status().json()

    async def get_seat(self, seat):
        grid = (await self.get(f"/rooms/{seat.room_id}/seats")).raise_for_status().json()
        return next(entry for entry in grid if entry["id"] == str(seat.id))
