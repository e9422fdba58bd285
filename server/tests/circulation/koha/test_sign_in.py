import pytest

from tests.circulation.member_api import get_refusal
from tests.fakes.koha.state import PASSWORD

pytestmark = pytest.mark.usefixtures("library")
SERVICE_DOWN = (503, "library_system_unavailable")


@pytest.fixture
def sign_in(client):
    return lambda identifier, password=PASSWORD: client.post(
        "/auth/login", json={"libraryId": identifier, "password": password}
    )


@pytest.mark.parametrize("extra_settings", [{"koha_member_types": {"PROF": "faculty"}}])
async def test_sign_in_by_userid_maps_patron(koha, sign_in):
    koha.add_patron(cardnumber="00042", userid="mpark", preferred_name="Min", category_id="PROF")

    member = (await sign_in("mpark")).json()["member"]

    assert (member["libraryId"], member["name"], member["type"]) == ("00042", "Min Park", "faculty")


async def test_wrong_password_is_401(koha, sign_in):
    response = await sign_in(koha.add_patron()["cardnumber"], "wrong")

    assert get_refusal(response) == (401, "wrong_credentials")


async def test_expired_password_has_its_own_message(koha, sign_in):
    patron = koha.add_patron(_password_error="Password expired")

    assert get_refusal(await sign_in(patron["cardnumber"])) == (401, "password_expired")


@pytest.mark.parametrize(
    "patron_values", [{"restricted": True}, {"expired": True}, {"expiry_date": "2027-02-28"}]
)
async def test_restricted_or_expired_patron_is_suspended(koha, sign_in, patron_values):
    response = await sign_in(koha.add_patron(**patron_values)["cardnumber"])

    assert get_refusal(response) == (403, "member_suspended")


async def test_card_is_valid_on_its_expiry_date(koha, sign_in):
    response = await sign_in(koha.add_patron(expiry_date="2027-03-01")["cardnumber"])

    assert response.status_code == 200


async def test_redacted_patron_is_service_down(koha, sign_in):
    response = await sign_in(koha.add_patron(restricted=None)["cardnumber"])

    assert get_refusal(response) == SERVICE_DOWN


@pytest.mark.parametrize(
    ("status_code", "body"),
    [
        (401, {"error": "Authentication failure."}),
        (403, {"error": "Authorization failure.", "required_permissions": {"borrowers": "1"}}),
        (400, [{"path": "/query/x", "message": "Malformed query string"}]),
        (400, {"errors": [{"path": "/body", "message": "Missing property."}]}),
        (503, {"error": "Under maintenance"}),
    ],
)
async def test_service_failure_is_never_wrong_password(koha, sign_in, status_code, body):
    koha.set_reply("POST /auth/password/validation", status_code, body)

    assert get_refusal(await sign_in(koha.add_patron()["cardnumber"])) == SERVICE_DOWN


async def test_service_token_is_reused(koha, sign_in):
    for _ in range(2):
        await sign_in(koha.add_patron()["cardnumber"])

    assert koha.count_requests("POST /oauth/token") == 1


async def test_expired_service_token_is_replaced(koha, sign_in):
    card_number = koha.add_patron()["cardnumber"]
    await sign_in(card_number)
    koha.tokens.clear()

    assert (await sign_in(card_number)).status_code == 200


async def test_throttle_keeps_guesses_from_koha(koha, sign_in):
    card_number = koha.add_patron()["cardnumber"]

    for _ in range(10):
        await sign_in(card_number, "wrong")

    assert koha.count_requests("POST /auth/password/validation") == 4


@pytest.mark.parametrize("card_number", ["12", None])
async def test_token_refresh_reads_exactly_the_members_patron(koha, client, sign_in, card_number):
    patron = koha.add_patron(cardnumber=card_number, userid="mpark")
    koha.add_patron(cardnumber="112", userid="mpark2")
    tokens = (await sign_in("mpark")).json()
    patron["restricted"] = True

    response = await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})

    assert response.json()["member"] == tokens["member"] | {"status": "suspended"}


async def test_deleted_patron_cannot_refresh_token(koha, client, sign_in):
    tokens = (await sign_in(koha.add_patron()["cardnumber"])).json()
    koha.patrons.clear()

    response = await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})

    assert get_refusal(response) == (401, "member_not_found")


@pytest.fixture
def reassign_card(koha):
    """Return a function that gives a patron a new card, and their old one to a new patron."""

    def move_card_number(patron):
        next_patron = koha.add_patron(cardnumber=patron["cardnumber"], firstname="Noah")
        patron["cardnumber"] = "replacement"
        return next_patron

    return move_card_number


async def test_refresh_never_switches_to_next_owner_of_card(koha, client, sign_in, reassign_card):
    patron = koha.add_patron()
    tokens = (await sign_in(patron["cardnumber"])).json()
    reassign_card(patron)

    response = await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})

    assert response.status_code == 401


async def test_next_owner_of_card_is_a_new_member(koha, sign_in, reassign_card):
    patron = koha.add_patron()
    member = (await sign_in(patron["cardnumber"])).json()["member"]

    response = await sign_in(reassign_card(patron)["cardnumber"])

    assert response.json()["member"]["id"] != member["id"]


async def test_patrons_who_swap_cards_keep_their_members(koha, sign_in):
    patrons = [koha.add_patron(cardnumber=card_number) for card_number in ("1", "2")]
    member_ids = [(await sign_in(card_number)).json()["member"]["id"] for card_number in ("1", "2")]
    patrons[0]["cardnumber"], patrons[1]["cardnumber"] = "2", "1"

    responses = [await sign_in(card_number) for card_number in ("2", "1")]

    assert [response.json()["member"]["id"] for response in responses] == member_ids
