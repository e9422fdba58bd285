from datetime import date

from carrel.core.enums import MemberStatus
from dev.demo.members import ACTIVE_LOGIN
from tests.admin.staff_client import get_rows, get_text
from tests.factories.catalog import create_copy, create_item
from tests.factories.circulation import create_hold, create_loan
from tests.factories.members import create_member


async def create_held_copy(session):
    item = await create_item(session)
    copy = await create_copy(session, item)
    await create_hold(session, item, await create_member(session, name="Sofia Rossi"))
    return copy


async def test_card_of_a_member_who_never_signed_in_is_looked_up(staff):
    response = await staff.post("/check-out", library_id=ACTIVE_LOGIN.library_id)

    assert f"Check out to {ACTIVE_LOGIN.name}" in get_text(response)


async def test_card_scan_sees_a_new_suspension(staff, session, library_system_state):
    await create_member(session, library_id=ACTIVE_LOGIN.library_id)
    library_system_state.status_overrides[ACTIVE_LOGIN.library_id] = MemberStatus.SUSPENDED

    response = await staff.post("/check-out", library_id=ACTIVE_LOGIN.library_id)

    assert "Suspended" in get_text(response)


async def test_stored_member_can_borrow_while_the_library_system_is_down(
    staff, session, library_system_state
):
    member = await create_member(session, library_id=ACTIVE_LOGIN.library_id)
    library_system_state.is_down = True

    response = await staff.post("/check-out", library_id=member.library_id)

    assert response.url.path == f"/admin/check-out/{member.id}"


async def test_unknown_card_is_refused(staff):
    response = await staff.post("/check-out", library_id="404")

    assert "No member found with the library ID 404" in get_text(response)


async def test_scanning_another_card_changes_the_borrower(staff, session):
    member, next_member = await create_member(session), await create_member(session)

    response = await staff.post(f"/check-out/{member.id}", barcode=next_member.library_id)

    assert response.url.path == f"/admin/check-out/{next_member.id}"


async def test_scanning_the_card_of_a_new_member_changes_the_borrower(staff, session):
    member = await create_member(session)

    response = await staff.post(f"/check-out/{member.id}", barcode=ACTIVE_LOGIN.library_id)

    assert f"Check out to {ACTIVE_LOGIN.name}" in get_text(response)


async def test_check_out_names_an_unknown_barcode(staff, session):
    member = await create_member(session)

    response = await staff.post(f"/check-out/{member.id}", barcode="B404")

    assert "No copy has the barcode B404" in get_text(response)


async def test_enter_alone_ends_the_check_out(staff, session):
    member = await create_member(session)

    response = await staff.post(f"/check-out/{member.id}", barcode="")

    assert response.url.path == "/admin/check-out"


async def test_copy_held_for_another_member_is_refused(staff, session):
    copy, member = await create_held_copy(session), await create_member(session)

    text = get_text(await staff.post(f"/check-out/{member.id}", barcode=copy.barcode))

    assert "on the hold shelf for Sofia Rossi" in text
    assert "Lend it anyway" in text
    assert "No loans" in text


async def test_overriding_a_hold_is_logged(staff, session):
    copy, member = await create_held_copy(session), await create_member(session)

    await staff.post(f"/check-out/{member.id}", barcode=copy.barcode, override_hold="y")

    (entry,) = get_rows(await staff.get("/log-entry/list"))
    assert "overriding a hold" in entry
    assert member.library_id in entry


async def test_check_in_says_how_late_the_copy_is(staff, session):
    copy = await create_copy(session)
    await create_loan(session, copy=copy, due_date=date(2027, 2, 26))

    text = get_text(await staff.post("/check-in", barcode=f" {copy.barcode} "))

    assert "Back to the shelves Returned 3 days late" in text


async def test_check_in_names_an_unknown_barcode(staff):
    response = await staff.post("/check-in", barcode="B404")

    assert "No copy has the barcode B404" in get_text(response)


async def test_long_title_leaves_the_cookie_within_the_browser_limit(staff, session):
    copy = await create_copy(session, await create_item(session, "𠮷野" * 500))
    data = {"csrf_token": staff.csrf_token, "barcode": copy.barcode}

    response = await staff.client.post("/admin/check-in", data=data)

    assert len(response.headers["set-cookie"]) < 4096
