"""Removes members from old back-office records, as `anonymize_assignments` does for seats."""

from datetime import datetime, timedelta

from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.admin.uploads import delete_expired_files
from carrel.core.settings import Settings
from carrel.models.staff import StaffAction, Upload


async def apply_retention(session: AsyncSession, settings: Settings, now: datetime) -> None:
    cutoff = now - timedelta(days=settings.assignment_retention_days)
    await session.exec(
        update(StaffAction)
        .where(col(StaffAction.created_at) <= cutoff, col(StaffAction.member_id).is_not(None))
        .values(member_id=None, note=None)
    )
    await delete_expired_files(session, settings, now)
    # The errors of a loans file can quote library IDs.
    await session.exec(
        delete(Upload).where(col(Upload.queued_at) <= cutoff, col(Upload.storage_key).is_(None))
    )
