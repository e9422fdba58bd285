"""Stores what the library system says about a member."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.library_system.protocol import MemberProfile
from carrel.models.member import Member


def apply_profile(member: Member, profile: MemberProfile) -> None:
    member.library_id = profile.library_id
    member.external_id = profile.external_id
    member.name = profile.name
    member.email = profile.email
    member.type = profile.type
    member.status = profile.status
    member.max_renewals = profile.max_renewals


async def get_or_create_member(session: AsyncSession, library_id: str) -> Member:
    """Return the member with `library_id`. A new one is named by that ID until they sign in."""
    values = Member(library_id=library_id, name=library_id).model_dump(exclude={"id"})
    await session.exec(insert(Member).values(values).on_conflict_do_nothing())
    return (await session.exec(select(Member).where(Member.library_id == library_id))).one()


async def save_member(session: AsyncSession, profile: MemberProfile) -> Member:
    member = None
    if profile.external_id is not None:
        await release_library_id(session, profile.library_id, profile.external_id)
        # A replacement card changes library_id and keeps external_id.
        query = select(Member).where(col(Member.external_id) == profile.external_id)
        member = (await session.exec(query)).first()
    member = member or await get_or_create_member(session, profile.library_id)
    apply_profile(member, profile)
    await session.flush()
    return member


async def release_library_id(session: AsyncSession, library_id: str, external_id: str) -> None:
    """Take `library_id` from its previous owner, whose next sign-in stores their new one."""
    await session.exec(
        update(Member)
        .where(col(Member.library_id) == library_id, col(Member.external_id) != external_id)
        .values(library_id=func.concat("reassigned-", Member.id))
    )
