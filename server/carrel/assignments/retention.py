"""Removes members from old assignments."""

from datetime import datetime, timedelta

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.models.assignment import SeatAssignment


async def anonymize_assignments(session: AsyncSession, now: datetime, retention_days: int) -> None:
    """Clear the member, device and note of assignments that ended `retention_days` ago."""
    await session.exec(
        update(SeatAssignment)
        .where(
            col(SeatAssignment.ended_at) <= now - timedelta(days=retention_days),
            col(SeatAssignment.member_id).is_not(None),
        )
        .values(member_id=None, reporting_device_id=None, staff_note=None)
    )
