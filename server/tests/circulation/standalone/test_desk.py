import asyncio
from datetime import date

import pytest

from carrel.circulation.errors import (
    BorrowerSuspendedError,
    CopyHeldError,
    CopyNotForLoanError,
    CopyNotFoundError,
    CopyOnLoanError,
    MirroredCopyError,
)
from carrel.circulation.service import check_in_copy, check_out_copy, set_copy_status
from carrel.core.enums import MemberStatus
from carrel.models.catalog import CopyStatus
from carrel.models.hold import HoldStatus
from carrel.models.loan import Loan
from tests.factories.catalog import create_copy, create_item
from tests.factories.circulation import TODAY, create_hold, create_loan
from tests.factories.members import create_member


@pytest.fixture
async def item(session):
    return await create_item(session)


@pytest.fixture
async def copy(session, item):
    return await create_copy(session, item)


@pytest.fixture
def check_out(session, clock, time_zone):
    return lambda copy, member, **options: check_out_copy(
        session, copy.barcode, member, clock.now(), time_zone, **options
    )


@pytest.fixture
def check_in(session, clock, time_zone):
    return lambda copy: check_in_copy(session, copy.barcode, clock.now(), time_zone)


async def test_check_out_lends_for_14_days(check_out, copy, member):
    loan = await check_out(copy, member)

    assert loan.due_date == date(2027, 3, 15)
    assert (copy.status, copy.due_date) == (CopyStatus.ON_LOAN, loan.due_date)


async def test_check_out_rejects_unknown_barcode(session, member, clock, time_zone):
    with pytest.raises(CopyNotFoundError):
        await check_out_copy(session, "unknown", member, clock.now(), time_zone)


async def test_check_out_rejects_suspended_member(session, check_out, copy):
    with pytest.raises(BorrowerSuspendedError):
        await check_out(copy, await create_member(session, status=MemberStatus.SUSPENDED))


@pytest.mark.parametrize(
    ("copy_values", "error_class"),
    [
        ({"status": CopyStatus.UNAVAILABLE}, CopyNotForLoanError),
        ({"external_id": "17"}, MirroredCopyError),
    ],
)
async def test_check_out_rejects_copy_that_does_not_circulate_here(
    session, check_out, member, copy_values, error_class
):
    with pytest.raises(error_class):
        await check_out(await create_copy(session, **copy_values), member)


@pytest.mark.usefixtures("idle_connections")
async def test_parallel_check_outs_lend_copy_once(context, session, copy, clock, time_zone):
    members = [await create_member(session) for _ in range(2)]

    async def check_out_on_own_connection(member):
        async with context.session_factory.begin() as own_session:
            return await check_out_copy(own_session, copy.barcode, member, clock.now(), time_zone)

    results = await asyncio.gather(
        *map(check_out_on_own_connection, members), return_exceptions=True
    )

    assert {type(result) for result in results} == {Loan, CopyOnLoanError}


async def test_check_out_rejects_copy_held_for_another_member(
    session, check_out, item, copy, member
):
    await create_hold(session, item, await create_member(session, name="Noah Adeyemi"))

    with pytest.raises(CopyHeldError, match="Noah Adeyemi"):
        await check_out(copy, member)


async def test_check_out_fulfills_ready_hold(session, check_out, item, copy, member):
    hold = await create_hold(session, item, member)

    await check_out(copy, member)

    assert hold.status == HoldStatus.FULFILLED


async def test_lending_another_copy_passes_held_copy_on(session, check_out, item, copy, member):
    own_hold = await create_hold(session, item, member)
    next_hold = await create_hold(session, item)
    found_copy = await create_copy(session, item, status=CopyStatus.MISSING)

    await check_out(found_copy, member)

    assert own_hold.status == HoldStatus.FULFILLED
    assert (next_hold.status, next_hold.copy_id) == (HoldStatus.READY, copy.id)


async def test_overridden_hold_waits_again_at_old_position(
    session, check_out, item, copy, member, api
):
    await create_hold(session, item, member)
    await create_hold(session, item)

    await check_out(copy, await create_member(session), override_hold=True)
    await session.commit()

    hold = await api.get_only_hold()
    assert (hold["status"], hold["queuePosition"], hold["pickupBy"]) == ("waiting", 1, None)


async def test_check_in_shelves_copy(session, check_in, copy, clock):
    await create_loan(session, copy=copy)

    result = await check_in(copy)

    assert (result.loan.returned_at, result.ready_hold) == (clock.now(), None)
    assert (copy.status, copy.due_date) == (CopyStatus.AVAILABLE, None)


async def test_check_in_names_member_of_oldest_hold(session, check_in, item, copy, member):
    await create_loan(session, copy=copy)
    await create_hold(session, item, member)
    await create_hold(session, item)

    result = await check_in(copy)

    assert result.ready_hold.member.id == member.id
    assert copy.status == CopyStatus.ON_HOLD


async def test_second_check_in_repeats_destination(session, check_in, item, copy):
    await create_loan(session, copy=copy)
    hold = await create_hold(session, item)
    await check_in(copy)

    result = await check_in(copy)

    assert (result.loan, result.ready_hold.hold.id) == (None, hold.id)


async def test_check_in_restores_missing_copy(session, check_in):
    copy = await create_copy(session, status=CopyStatus.MISSING)

    await check_in(copy)

    assert copy.status == CopyStatus.AVAILABLE


async def test_check_in_leaves_reference_copy_unavailable(session, check_in):
    copy = await create_copy(session, status=CopyStatus.UNAVAILABLE)

    await check_in(copy)

    assert copy.status == CopyStatus.UNAVAILABLE


async def test_ready_hold_waits_again_when_its_copy_goes_missing(session, item, copy):
    hold = await create_hold(session, item)

    await set_copy_status(session, copy.barcode, CopyStatus.MISSING, TODAY)

    assert (hold.status, hold.copy_id) == (HoldStatus.WAITING, None)


async def test_copy_put_back_in_circulation_keeps_its_open_loan(session, copy):
    loan = await create_loan(session, copy=copy)
    await set_copy_status(session, copy.barcode, CopyStatus.MISSING, TODAY)

    await set_copy_status(session, copy.barcode, CopyStatus.AVAILABLE, TODAY)

    assert (copy.status, copy.due_date) == (CopyStatus.ON_LOAN, loan.due_date)
