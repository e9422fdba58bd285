"""Koha as the `LibrarySystem`.

Koha lets the service account renew or cancel for any patron. The ids passed here come from rows
that `get_account` has just returned for the member, which is the ownership check.
"""

import asyncio
from contextlib import suppress
from datetime import date

import httpx

from carrel.core.clock import Clock
from carrel.core.settings import Settings
from carrel.library_system.errors import (
    LibrarySystemRefusalError,
    MemberNotFoundError,
    PasswordExpiredError,
    UnconfirmedWriteError,
    translate_failures,
)
from carrel.library_system.koha import refusals
from carrel.library_system.koha.api import KohaApi
from carrel.library_system.koha.mapping import map_checkout, map_hold, map_patron, map_status
from carrel.library_system.koha.replies import (
    Checkout,
    Hold,
    Item,
    Patron,
    PatronKey,
    RenewalPolicy,
    parse_error,
)
from carrel.library_system.protocol import (
    CALL_TIMEOUT_SECONDS,
    AccountSnapshot,
    HoldPlacement,
    LoanRecord,
    MemberProfile,
    Renewal,
)

# Shorter than a write's limit, so that the stored copy still reaches the app in time.
READ_TIMEOUT_SECONDS = 5.0
POLICY_TIMEOUT_SECONDS = 2.0
POLICY_CONCURRENCY = 4
MAX_HISTORY_LOANS = 500
HOLD_REFUSAL_STATUSES = (httpx.codes.BAD_REQUEST, httpx.codes.FORBIDDEN, httpx.codes.CONFLICT)


class KohaLibrarySystem:
    def __init__(self, api: KohaApi, settings: Settings, clock: Clock) -> None:
        self._api = api
        self._settings = settings
        self._time_zone = settings.library_time_zone
        self._clock = clock

    async def verify_credentials(self, library_id: str, password: str) -> MemberProfile | None:
        async with translate_failures(CALL_TIMEOUT_SECONDS):
            response = await self._api.send_request(
                "POST",
                "/auth/password/validation",
                body={"identifier": library_id, "password": password},
            )
            # A 401 or 403 here is about the service account, not the member.
            if response.status_code == httpx.codes.BAD_REQUEST:
                error_text = parse_error(response).error
                if error_text == "Validation failed":
                    return None
                if error_text == "Password expired":
                    raise PasswordExpiredError
            key = PatronKey.model_validate_json(response.raise_for_status().content)
            return self._map_patron(await self._get_patron(key.patron_id))

    async def get_member(self, library_id: str) -> MemberProfile:
        async with translate_failures(CALL_TIMEOUT_SECONDS):
            # The userid is the library ID only of a patron who has no card number.
            for query in (
                {"me.cardnumber": library_id},
                {"me.userid": library_id, "me.cardnumber": None},
            ):
                if patrons := await self._api.list_rows("/patrons", Patron, query):
                    return self._map_patron(patrons[0])
            raise MemberNotFoundError

    async def get_account(self, member_external_id: str) -> AccountSnapshot:
        patron_id = int(member_external_id)
        query = {"me.patron_id": patron_id}
        today = self._get_today()
        async with translate_failures(READ_TIMEOUT_SECONDS):
            patron = await self._get_patron(patron_id)
            holds = await self._api.list_rows(
                "/holds", Hold, query, embed="biblio,cancellation_requested"
            )
            checkouts = await self._api.list_rows("/checkouts", Checkout, query)
            loans = await self._build_loans(
                [row for row in checkouts if row.patron_id == patron_id]
            )
        return AccountSnapshot(
            status=map_status(patron, today),
            loans=loans,
            holds=[
                map_hold(hold, self._time_zone, today)
                for hold in holds
                if hold.patron_id == patron_id and not hold.cancellation_requested
            ],
        )

    async def get_loan_history(self, member_external_id: str) -> list[LoanRecord]:
        patron_id = int(member_external_id)
        async with translate_failures(READ_TIMEOUT_SECONDS):
            checkouts = await self._api.list_rows(
                "/checkouts",
                Checkout,
                {"me.patron_id": patron_id},
                params={
                    "checked_in": "true",
                    "_order_by": "-me.checkout_id",
                    "_per_page": MAX_HISTORY_LOANS,
                },
            )
        return [
            map_checkout(checkout, self._time_zone)
            for checkout in checkouts
            if checkout.patron_id == patron_id and checkout.checkin_date
        ]

    async def renew_loan(self, loan_external_id: str | None, proposal: Renewal) -> Renewal:
        path = f"/checkouts/{parse_koha_id(loan_external_id)}/renewal"
        async with translate_failures(CALL_TIMEOUT_SECONDS, UnconfirmedWriteError):
            response = await self._api.send_request("POST", path)
            if response.status_code in (httpx.codes.FORBIDDEN, httpx.codes.NOT_FOUND):
                raise refusals.build_refusal(
                    response, refusals.RENEWAL_REFUSALS, refusals.OTHER_RENEWAL_REFUSAL
                )
            checkout = Checkout.model_validate_json(response.raise_for_status().content)
        loan = map_checkout(checkout, self._time_zone)
        return Renewal(due_date=loan.due_date, renew_count=loan.renew_count)

    async def create_hold(self, member_external_id: str | None, record_id: str) -> HoldPlacement:
        patron_id = parse_koha_id(member_external_id)
        biblio_id = parse_koha_id(record_id)
        async with translate_failures(CALL_TIMEOUT_SECONDS, UnconfirmedWriteError):
            pickup_library_id = (
                self._settings.koha_pickup_library_id
                or (await self._get_patron(patron_id)).library_id
            )
            response = await self._api.send_request(
                "POST",
                "/holds",
                body={
                    "patron_id": patron_id,
                    "biblio_id": biblio_id,
                    "pickup_library_id": pickup_library_id,
                },
            )
            if response.status_code in HOLD_REFUSAL_STATUSES:
                raise refusals.build_refusal(
                    response, refusals.HOLD_REFUSALS, refusals.OTHER_HOLD_REFUSAL
                )
            hold = Hold.model_validate_json(response.raise_for_status().content)
        return HoldPlacement(external_id=str(hold.hold_id), queue_position=hold.priority or 1)

    async def cancel_hold(self, hold_external_id: str | None) -> None:
        path = f"/holds/{parse_koha_id(hold_external_id)}"
        async with translate_failures(CALL_TIMEOUT_SECONDS, UnconfirmedWriteError):
            # For a ready hold, the header asks staff to take the copy off the hold shelf.
            response = await self._api.send_request(
                "DELETE", path, headers={"x-koha-override": "cancellation-request-flow"}
            )
            if response.status_code != httpx.codes.NOT_FOUND:
                response.raise_for_status()

    async def aclose(self) -> None:
        await self._api.aclose()

    async def _build_loans(self, checkouts: list[Checkout]) -> list[LoanRecord]:
        if not checkouts:
            return []
        # The mirror lacks the titles of hidden records, such as interlibrary loans.
        item_query = {"me.item_id": {"-in": [row.item_id for row in checkouts if row.item_id]}}
        items = await self._api.list_rows("/items", Item, item_query, embed="biblio")
        titles: dict[int | None, str | None] = {item.item_id: item.title for item in items}
        policies = await self._fetch_policies(sorted(checkouts, key=lambda row: row.due_date))
        return [
            map_checkout(
                row, self._time_zone, titles.get(row.item_id), policies.get(row.checkout_id)
            )
            for row in checkouts
        ]

    async def _fetch_policies(self, checkouts: list[Checkout]) -> dict[int, RenewalPolicy]:
        """Return the policies that arrive in time. Each costs a request, and can end in a 500."""
        policies = {}
        slots = asyncio.Semaphore(POLICY_CONCURRENCY)

        async def fetch_policy(checkout_id: int) -> None:
            path = f"/checkouts/{checkout_id}/allows_renewal"
            async with slots:
                with suppress(httpx.HTTPError):
                    policies[checkout_id] = await self._api.get_row(path, RenewalPolicy)

        with suppress(TimeoutError):
            async with asyncio.timeout(POLICY_TIMEOUT_SECONDS):
                await asyncio.gather(*(fetch_policy(row.checkout_id) for row in checkouts))
        return policies

    async def _get_patron(self, patron_id: int) -> Patron:
        return await self._api.get_row(f"/patrons/{patron_id}", Patron)

    def _map_patron(self, patron: Patron) -> MemberProfile:
        return map_patron(patron, self._settings.koha_member_types, self._get_today())

    def _get_today(self) -> date:
        return self._clock.now().astimezone(self._time_zone).date()


def parse_koha_id(external_id: str | None) -> int:
    """Refuse a row that did not come from Koha, such as one stored under another backend."""
    if external_id is None or not external_id.isdecimal():
        raise LibrarySystemRefusalError(
            "not_in_library_system", "The library system has no record of this. Ask at the desk"
        )
    return int(external_id)
