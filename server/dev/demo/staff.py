"""The back office's test login."""

from functools import cache

from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.admin import accounts

STAFF_USERNAME = "librarian"
STAFF_PASSWORD = "carrel-demo-staff"


@cache
def get_staff_password_hash() -> str:
    """Cached, because argon2 is slow and each app test reseeds."""
    return accounts.hash_password(STAFF_PASSWORD)


async def seed_staff(session: AsyncSession) -> None:
    if await accounts.find_account(session, STAFF_USERNAME) is None:
        await accounts.create_account(session, STAFF_USERNAME, get_staff_password_hash())
