from itertools import count

from carrel.models.member import Member

library_ids = count(30000001)


async def create_member(session, **overrides):
    defaults = {"library_id": str(next(library_ids)), "name": "Test Member"}
    member = Member(**(defaults | overrides))
    session.add(member)
    await session.commit()
    return member
