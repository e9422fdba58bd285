import pytest
from sqlmodel import select

from carrel.models.catalog import CatalogItem
from dev.demo.catalog import seed_catalog
from dev.demo.circulation import FULLY_LENT_TITLE, seed_circulation
from dev.demo.members import ACTIVE_LOGIN, FIVE_HOLDS_LOGIN, get_login_member, seed_members
from tests.circulation.member_api import get_refusal


@pytest.fixture(autouse=True)
async def demo_data(session, clock, settings):
    await seed_members(session)
    await seed_catalog(session, clock.now(), settings)
    await seed_circulation(session, clock.now(), settings)
    await session.commit()


@pytest.fixture
async def member(session):
    return await get_login_member(session, ACTIVE_LOGIN)


@pytest.fixture
async def fully_lent_item(session):
    items = await session.exec(select(CatalogItem).where(CatalogItem.title == FULLY_LENT_TITLE))
    return items.one()


async def test_active_member_has_loan_in_every_state(api):
    codes = [(loan["extendRefusal"] or {}).get("code") for loan in await api.list_loans()]

    assert codes == ["loan_overdue", None, "reserved_by_others", "max_renewals_reached"]


async def test_active_member_has_ready_and_waiting_hold(api):
    holds = [(hold["status"], hold["queuePosition"]) for hold in await api.list_holds()]

    assert holds == [("ready", None), ("waiting", 5)]


async def test_active_member_has_three_years_of_history(api):
    assert len((await api.get_history())["years"]) >= 3


async def test_active_member_would_be_second_for_fully_lent_item(api, fully_lent_item):
    assert (await api.get_hold_state(fully_lent_item))["statusLine"] == "You'd be 2nd in line"


async def test_five_holds_member_is_at_limit(session, build_api, fully_lent_item):
    api = build_api(await get_login_member(session, FIVE_HOLDS_LOGIN))

    assert get_refusal(await api.place_hold(fully_lent_item)) == (409, "hold_limit_reached")


async def test_seeding_again_replaces_loans(session, api, clock, settings):
    await seed_circulation(session, clock.now(), settings)
    await session.commit()

    assert len(await api.list_loans()) == 4
