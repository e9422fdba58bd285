from datetime import date
from typing import Annotated

from fastapi import Depends

from carrel.core.dependencies import NowDep, SessionDep, SettingsDep
from carrel.holds.queue import expire_holds


async def get_today(now: NowDep, settings: SettingsDep) -> date:
    return now.astimezone(settings.library_time_zone).date()


# The date in LIBRARY_TIME_ZONE.
TodayDep = Annotated[date, Depends(get_today)]


async def apply_pickup_deadlines(session: SessionDep, today: TodayDep) -> None:
    """Keep the copy statuses that a catalog route reads right while the worker is stopped."""
    await expire_holds(session, today)
