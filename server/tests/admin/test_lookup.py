from datetime import date

from carrel.models.catalog import CopyStatus
from tests.admin.staff_client import get_rows, get_text
from tests.factories.catalog import create_copy, create_item
from tests.factories.circulation import TODAY, create_hold, create_loan
from tests.factories.members import create_member
from tests.factories.rooms import create_assignment, create_seat


async def test_members_are_found_by_part_of_a_name(staff, session):
    await create_member(session, name="Mina Park")
    await create_member(session, name="Noah Adeyemi")

    (row,) = get_rows(await staff.get("/member/list", search=" park "))

    assert "Mina Park" in row


async def test_search_treats_a_percent_sign_as_text(staff, session):
    await create_member(session)

    assert "Nothing matches" in get_text(await staff.get("/member/list", search="%"))


async def test_pages_of_namesakes_do_not_overlap(staff, session):
    for _ in range(30):
        await create_member(session)

    pages = [get_rows(await staff.get("/member/list", page=page)) for page in (1, 2)]

    assert [len(rows) for rows in pages] == [25, 5]
    assert not set(pages[0]) & set(pages[1])


async def test_member_page_shows_loans_holds_and_seat(staff, session, clock):
    member = await create_member(session)
    await create_loan(session, member, await create_copy(session, barcode="B77"))
    await create_hold(session, await create_item(session, "Human Acts"), member)
    await create_assignment(session, clock.now(), await create_seat(session, label="A-14"), member)

    text = get_text(await staff.get(f"/member/{member.id}"))

    for expected in ("B77", "Due Fri 5 Mar", "Human Acts", "1st in line", "Seat A-14"):
        assert expected in text


async def test_barcode_opens_the_title_with_its_borrower_and_queue(staff, session):
    item = await create_item(session)
    copy = await create_copy(session, item)
    await create_loan(session, await create_member(session, name="Mina Park"), copy)
    await create_hold(session, item, await create_member(session, name="Sofia Rossi"))

    response = await staff.get("/catalog", search=copy.barcode)

    assert "Mina Park" in get_rows(response)[0]
    assert "Sofia Rossi" in get_text(response)


async def test_titles_are_found_by_word(staff, session):
    await create_copy(session, await create_item(session, "Human Acts"))

    (row,) = get_rows(await staff.get("/catalog", search="human"))

    assert "Human Acts 1 of 1 available" in row


async def test_copy_can_be_marked_missing(staff, session):
    copy = await create_copy(session)

    await staff.post(f"/catalog/{copy.item_id}/copy-status", barcode=copy.barcode, change="missing")

    await session.refresh(copy)
    assert copy.status == CopyStatus.MISSING


async def test_overdue_filter_leaves_out_a_loan_due_today(staff, session):
    await create_loan(session, due_date=TODAY)
    await create_loan(session, due_date=date(2027, 2, 28))

    (row,) = get_rows(await staff.get("/open-loan/list", overdue=1))

    assert "1 day overdue" in row


async def test_hold_shelf_leaves_out_waiting_holds(staff, session):
    item = await create_item(session)
    await create_copy(session, item)
    await create_hold(session, item, await create_member(session, name="Mina Park"))
    await create_hold(session, item, await create_member(session, name="Sofia Rossi"))

    (row,) = get_rows(await staff.get("/ready-hold/list"))

    assert "Mina Park" in row
