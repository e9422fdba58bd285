from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Follows real time at an offset, or stands still once frozen."""

    def __init__(self) -> None:
        self._offset = timedelta()
        self._frozen_at: datetime | None = None

    def now(self) -> datetime:
        return (self._frozen_at or datetime.now(UTC)) + self._offset

    def set_time(self, instant: datetime, *, frozen: bool = True) -> None:
        self._frozen_at = instant.astimezone(UTC) if frozen else None
        self._offset = timedelta() if frozen else instant - datetime.now(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self._offset += duration
