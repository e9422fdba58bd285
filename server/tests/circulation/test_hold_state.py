async def test_guest_can_place_hold_on_fully_lent_item(library, build_api):
    item = await library.add_lent_item()

    assert (await build_api(None).get_hold_state(item))["state"] == "canPlace"


async def test_would_be_position_is_given_only_for_local_queue(backend, library, api):
    item = await library.add_lent_item()
    await library.add_hold(item)
    expected = {"standalone": (2, "You'd be 2nd in line"), "koha": (None, None)}

    state = await api.get_hold_state(item)

    assert (state["queuePosition"], state["statusLine"]) == expected[backend]


async def test_button_stays_at_five_holds(library, member, api):
    for _ in range(5):
        await library.add_hold(await library.add_lent_item(), member)

    assert (await api.get_hold_state(await library.add_lent_item()))["state"] == "canPlace"


async def test_available_copy_needs_no_status_line(library, api):
    state = await api.get_hold_state(await library.add_item())

    assert (state["state"], state["statusLine"]) == ("copyAvailable", None)


async def test_status_line_names_own_loan(library, member, api):
    state = await api.get_hold_state(await library.add_lent_item(member=member))

    assert state["state"] == "onLoan"
    assert state["statusLine"] == "You have this on loan, due Fri 5 Mar"


async def test_status_line_names_own_position(library, member, api):
    item = await library.add_lent_item()
    await library.add_hold(item, member)

    assert await api.get_hold_state(item) == {
        "state": "onHold",
        "queuePosition": 1,
        "statusLine": "You're 1st in line",
    }


async def test_status_line_names_pickup_date(library, member, api):
    item = await library.add_lent_item()
    await library.add_hold(item, member)
    await library.return_copy(item)

    state = await api.get_hold_state(item)

    assert state["statusLine"] == "Your hold is ready. Pick up by Thu 4 Mar"


async def test_status_line_names_suspension(library, member, api):
    item = await library.add_lent_item()
    await library.suspend_member(member)

    state = await api.get_hold_state(item)

    assert state["state"] == "suspended"
    assert "suspended" in state["statusLine"]


async def test_item_without_copies_is_not_holdable(library, api):
    state = await api.get_hold_state(await library.add_item(copy_count=0))

    assert state["state"] == "notHoldable"
    assert state["statusLine"] == "No copy of this item can be borrowed"
