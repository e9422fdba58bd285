from datetime import date
from typing import Annotated

from fastapi import Depends

from carrel.core.dependencies import NowDep, SettingsDep


async def get_today(now: NowDep, settings: SettingsDep) -> date:
    return now.astimezone(settings.library_time_zone).date()


# The date in LIBRARY_TIME_ZONE.
TodayDep = Annotated[date, Depends(get_today)]
