"""The test logins, and the other members who occupy seats and borrow copies."""

from dataclasses import dataclass

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.core.enums import MemberStatus, MemberType
from carrel.models.member import Member

DEMO_PASSWORD = "carrel-demo"
BACKGROUND_ID_PREFIX = "2025"
BACKGROUND_MEMBER_COUNT = 300


@dataclass(frozen=True)
class DemoLogin:
    key: str
    description: str
    library_id: str
    name: str
    type: MemberType = MemberType.STUDENT
    status: MemberStatus = MemberStatus.ACTIVE


ACTIVE_LOGIN = DemoLogin("active", "Loans, holds and history", "20270142", "Mina Park")
NEW_LOGIN = DemoLogin("new", "New member", "00270001", "Noah Adeyemi")
FIVE_HOLDS_LOGIN = DemoLogin(
    "fiveHolds", "Five holds", "20190305", "Sofia Rossi", type=MemberType.FACULTY
)
SUSPENDED_LOGIN = DemoLogin(
    "suspended", "Suspended", "20240777", "Daniel Kim", status=MemberStatus.SUSPENDED
)
DEMO_LOGINS = [ACTIVE_LOGIN, NEW_LOGIN, FIVE_HOLDS_LOGIN, SUSPENDED_LOGIN]


async def seed_members(session: AsyncSession) -> None:
    for login in DEMO_LOGINS:
        session.add(
            Member(
                library_id=login.library_id, name=login.name, type=login.type, status=login.status
            )
        )
    for number in range(1, BACKGROUND_MEMBER_COUNT + 1):
        session.add(
            Member(library_id=f"{BACKGROUND_ID_PREFIX}{number:04}", name=f"Reader {number}")
        )
    await session.flush()


async def get_login_member(session: AsyncSession, login: DemoLogin) -> Member:
    return (await session.exec(select(Member).where(Member.library_id == login.library_id))).one()


async def get_background_member_ids(session: AsyncSession) -> list[int]:
    query = select(Member.id).where(col(Member.library_id).startswith(BACKGROUND_ID_PREFIX))
    return list(await session.exec(query.order_by(col(Member.id))))
