"""Occupancy by weekday and hour, as a chart and as CSV."""

import calendar
from collections.abc import Iterator, Mapping, Sequence

from sqladmin import BaseView, expose
from starlette.requests import Request
from starlette.responses import Response

from carrel.admin.csv_export import Cell, build_csv_response, format_csv
from carrel.admin.staff_request import open_staff_request
from carrel.models.room import DailyOccupancy, Room
from carrel.rooms import occupancy
from carrel.rooms.queries import load_rooms

CSV_HEADER = ["room", "weekday", "hour", "occupancy_percent", "days_counted"]


class ReportsView(BaseView):
    name = "Reports"
    icon = "chart-bar"
    category = "Seats"

    @expose("/reports")
    async def show_occupancy(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            room_id = staff.get_query_id("room")
            shares = await occupancy.get_weekly_occupancy(staff.session, staff.today, room_id)
            cells = [
                (share, weekday, hour)
                for weekday, hourly_shares in shares.items()
                for hour, share in enumerate(hourly_shares)
                if share
            ]
            used_hours = [hour for _, _, hour in cells]
            return await staff.render(
                "reports.html",
                rooms=await load_rooms(staff.session),
                room_id=room_id,
                shares=shares,
                hours=range(min(used_hours, default=0), max(used_hours, default=0) + 1),
                peak=max(cells, default=None),
                week_count=occupancy.HISTORY_DURATION.days // 7,
            )

    @expose("/reports/occupancy.csv")
    async def export_occupancy(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            summaries = await occupancy.load_summaries_by_weekday(
                staff.session, staff.today, staff.get_query_id("room"), range(7)
            )
            rows = build_csv_rows(await load_rooms(staff.session), summaries)
            return build_csv_response(format_csv(rows), f"occupancy-{staff.today}.csv")


def build_csv_rows(
    rooms: Sequence[Room], summaries: Mapping[int, Sequence[DailyOccupancy]]
) -> Iterator[Sequence[Cell]]:
    yield CSV_HEADER
    for room in rooms:
        for weekday in sorted(summaries):
            days = [summary for summary in summaries[weekday] if summary.room_id == room.id]
            shares = occupancy.calculate_hourly_shares(days) if days else []
            for hour, share in enumerate(shares):
                yield [room.name, calendar.day_name[weekday], hour, round(share * 100), len(days)]
