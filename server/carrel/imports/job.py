"""The state that the steps of one import share."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.imports.options import ImportOptions
from carrel.imports.result import ImportResult
from carrel.imports.source import Source

# Receives the fraction of the file that has been read, from 0 to 1.
ProgressCallback = Callable[[float], Awaitable[None]]


@dataclass(frozen=True)
class ImportJob:
    session: AsyncSession
    source: Source
    options: ImportOptions
    result: ImportResult
    now: datetime
    time_zone: ZoneInfo
    on_progress: ProgressCallback | None

    @property
    def today(self) -> date:
        return self.now.astimezone(self.time_zone).date()

    async def report_progress(self) -> None:
        if self.on_progress:
            await self.on_progress(self.source.get_progress())

    async def end_transaction(self) -> None:
        if self.options.dry_run:
            await self.session.rollback()
        else:
            await self.session.commit()
            self.result.is_saved = True
