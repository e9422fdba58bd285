"""Staff workflows in Chromium."""

import pytest
from playwright.async_api import expect

from carrel.admin.upload_runner import run_upload
from dev.demo.members import ACTIVE_LOGIN, NEW_LOGIN
from tests.factories.catalog import create_copy, create_item
from tests.factories.members import create_member
from tests.factories.rooms import BEACON_UUID, create_assignment, create_seat


async def scan_code(page, code):
    """Type into whatever has the focus and press Enter, as a barcode scanner does."""
    await expect(page.locator("input:focus")).to_be_visible()
    async with page.expect_navigation():
        await page.keyboard.type(f"{code}\n")


async def open_menu_page(page, name):
    async with page.expect_navigation():
        await page.get_by_role("navigation").get_by_role("link", name=name).click()


async def test_empty_database_becomes_a_bookable_room(page, client, session, build_auth_headers):
    await page.get_by_role("link", name="Add a reading room").click()
    await page.get_by_label("Name", exact=True).fill("North Reading Room")
    await page.get_by_label("Opens").fill("08:30")
    await page.get_by_role("button", name="Add room").click()
    await page.get_by_label("Rows", exact=True).fill("2")
    await page.get_by_label("Seats per row").fill("3")
    await page.get_by_role("button", name="Add seats").click()
    await expect(page.get_by_role("heading", name="6 seats")).to_be_visible()
    await open_menu_page(page, "Beacons")
    await page.get_by_label("UUID").fill(str(BEACON_UUID).upper())
    await page.get_by_label("Major").fill("1")
    await page.get_by_label("Minor").fill("0")
    await page.get_by_label("Room", exact=True).select_option(label="North Reading Room")
    await page.get_by_role("button", name="Save beacon").click()
    await expect(page.get_by_text("Never used")).to_be_visible()
    await open_menu_page(page, "Rooms")
    await page.get_by_role("link", name="North Reading Room").click()
    await expect(page.get_by_role("link", name="Seat A-1, free")).to_be_visible()

    headers = build_auth_headers(await create_member(session, name="Mina Park"))
    (room,) = (await client.get("/rooms", headers=headers)).json()
    seats = (await client.get(f"/rooms/{room['id']}/seats", headers=headers)).json()
    body = {"seatId": seats[0]["id"], "beaconKey": f"{BEACON_UUID}:1:0"}
    response = await client.post("/assignments", json=body, headers=headers)

    assert response.is_success
    await expect(page.get_by_role("link", name="Seat A-1, in use, Mina Park")).to_be_visible()


async def test_scanner_lends_returns_and_readies_a_hold(page, client, session, build_auth_headers):
    item = await create_item(session, "Human Acts")
    copy = await create_copy(session, item)
    waiting_member = await create_member(
        session, library_id=NEW_LOGIN.library_id, name=NEW_LOGIN.name
    )
    headers = build_auth_headers(waiting_member)

    await open_menu_page(page, "Check out")
    await scan_code(page, ACTIVE_LOGIN.library_id)
    await scan_code(page, copy.barcode)
    await expect(page.get_by_role("status")).to_contain_text("Checked out, due Mon 15 Mar")
    await client.post("/holds", json={"itemId": str(item.id)}, headers=headers)
    await open_menu_page(page, "Check in")
    await scan_code(page, copy.barcode)

    await expect(page.get_by_role("status")).to_contain_text(f"Hold shelf for {NEW_LOGIN.name}")
    await open_menu_page(page, "Hold shelf")
    await expect(page.get_by_role("row", name=NEW_LOGIN.name)).to_contain_text("Human Acts")
    (hold,) = (await client.get("/me/holds", headers=headers)).json()
    assert hold["status"] == "ready"


async def test_live_update_keeps_a_half_typed_reason(page, session, clock):
    seat = await create_seat(session, label="A-1")
    await create_assignment(session, clock.now(), seat)
    await page.goto(f"/admin/rooms/{seat.room_id}")
    await page.get_by_role("link", name="Seat A-1").click()
    await page.get_by_label("Reason").fill("Left unatt")

    await create_seat(session, label="A-2", room_id=seat.room_id)
    await expect(page.get_by_role("link", name="Seat A-2")).to_be_visible()

    await expect(page.get_by_label("Reason")).to_have_value("Left unatt")
    await expect(page.get_by_label("Reason")).to_be_focused()


async def test_live_page_warns_while_the_server_is_unreachable(page):
    await page.context.set_offline(True)
    await expect(page.get_by_text("The server isn't answering")).to_be_visible()

    await page.context.set_offline(False)

    await expect(page.get_by_text("The server isn't answering")).to_be_hidden()


async def test_live_page_goes_to_sign_in_when_the_session_ends(page):
    await page.context.clear_cookies()

    await expect(page.get_by_role("heading", name="Staff sign-in")).to_be_visible()


@pytest.mark.parametrize(("answer", "seat_count"), [("Cancel", 1), ("Delete seats", 0)])
async def test_deletion_waits_for_confirmation(page, session, answer, seat_count):
    seat = await create_seat(session)
    await page.goto(f"/admin/rooms/{seat.room_id}/seats")
    await page.get_by_label("Select all").check()
    await page.get_by_role("button", name="Delete", exact=True).click()

    await page.get_by_role("dialog").get_by_role("button", name=answer).click()

    await expect(page.get_by_role("dialog")).to_be_hidden()
    await expect(page.get_by_role("checkbox", name=seat.label)).to_have_count(seat_count)


async def test_upload_page_shows_the_preview_when_the_worker_finishes(page, context):
    content = b"name,opens_at,closes_at\nNorth,09:00,22:00\n"
    await page.goto("/admin/imports?kind=rooms")
    await page.get_by_label("File", exact=True).set_input_files(
        {"name": "rooms.csv", "mimeType": "text/csv", "buffer": content}
    )
    await page.get_by_role("button", name="Upload and preview").click()
    await expect(page.get_by_text("Waiting to start")).to_be_visible()

    await run_upload(context, 1)

    await expect(page.get_by_role("button", name="Import this file")).to_be_visible()


@pytest.mark.parametrize("settings_overrides", [{"max_upload_megabytes": 1}])
async def test_oversized_file_is_refused_before_it_is_sent(page):
    await page.goto("/admin/imports")

    await page.get_by_label("File", exact=True).set_input_files(
        {"name": "catalog.mrc", "mimeType": "application/marc", "buffer": bytes(1_000_001)}
    )

    await expect(page.get_by_text("This file is larger than 1 MB")).to_be_visible()
