"""The fake's REST API, as an httpx transport."""

import asyncio
import json
import re
from datetime import datetime
from urllib.parse import parse_qsl
from uuid import uuid4

import httpx

from tests.fakes.koha.marc import build_marcxml
from tests.fakes.koha.query import SqlError, search_rows
from tests.fakes.koha.state import PASSWORD, KohaState

CLIENT_ID = "carrel"
CLIENT_SECRET = "koha-client-secret"
CATALOGUE = {"catalogue": "1"}
CIRCULATE = {"circulate": "circulate_remaining_permissions"}
LIST_HOLDS = {"reserveforothers": "place_holds"}
LIST_PATRONS = {"borrowers": "list_borrowers"}
# Route, handler, required permission, allowed embeds.
ROUTES = [
    (r"POST /auth/password/validation", "validate_password", {"borrowers": "1"}, ()),
    (r"GET /patrons", "list_patrons", LIST_PATRONS, ()),
    (r"GET /patrons/(\d+)", "get_patron", LIST_PATRONS, ()),
    (r"GET /checkouts", "list_checkouts", CIRCULATE, ("issuer", "renewals")),
    (r"GET /checkouts/(\d+)/allows_renewal", "check_renewal", CIRCULATE, ()),
    (r"POST /checkouts/(\d+)/renewal", "renew_checkout", CIRCULATE, ()),
    (r"GET /holds", "query_holds", LIST_HOLDS, ("biblio", "cancellation_requested")),
    (r"POST /holds", "place_hold", {"reserveforothers": "1"}, ()),
    (r"DELETE /holds/(\d+)", "cancel_hold", LIST_HOLDS, ()),
    (r"GET /biblios", "list_biblios", CATALOGUE, ()),
    (r"GET /deleted/biblios", "list_deleted_biblios", CATALOGUE, ()),
    (r"GET /biblios/(\d+)/items", "list_items", CATALOGUE, ("+strings", "transfer")),
    (r"GET /items", "list_items", CATALOGUE, ("+strings", "biblio")),
    (r"GET /public/items", "list_public_items", None, ("+strings", "biblio")),
    (r"GET /libraries/(\w+)", "get_library", CATALOGUE, ()),
]


def build_reply(status_code, body):
    content = json.dumps(body, default=datetime.isoformat)
    headers = {"Content-Type": "application/json; charset=utf8"}
    return httpx.Response(status_code, content=content, headers=headers)


def build_error(status_code, text):
    return build_reply(status_code, {"error": text})


def serialize_row(row):
    return {key: value for key, value in row.items() if not key.startswith("_")}


def get_embeds(request):
    return set(filter(None, request.headers.get("x-koha-embed", "").split(",")))


class FakeKoha(KohaState, httpx.AsyncBaseTransport):
    def __init__(self, clock, time_zone):
        super().__init__(clock, time_zone)
        self.requests = []
        self.tokens = set()
        self.denied_permissions = []
        self.is_down = False
        self.is_oauth_enabled = True
        self.is_public_api_enabled = True
        self.can_filter_deletions = True
        # By "METHOD /path" pattern: an async function of the request and its normal handler.
        self.interceptors = {}

    def count_requests(self, pattern):
        return sum(bool(re.fullmatch(pattern, route)) for route in self.requests)

    def set_reply(self, pattern, status_code, body):
        async def reply(request, handle_request):
            return build_reply(status_code, body)

        self.interceptors[pattern] = reply

    async def handle_async_request(self, request):
        # Let parallel callers interleave, as they would on a network.
        await asyncio.sleep(0)
        if self.is_down:
            raise httpx.ConnectError("connection refused")
        route = f"{request.method} {request.url.path.removeprefix('/api/v1')}"
        self.requests.append(route)
        for pattern, interceptor in self.interceptors.items():
            if re.fullmatch(pattern, route):
                return await interceptor(request, lambda: self.dispatch(route, request))
        return self.dispatch(route, request)

    def dispatch(self, route, request):
        if route == "POST /oauth/token":
            return self.issue_token(dict(parse_qsl(request.content.decode())))
        if request.headers["Authorization"].removeprefix("Bearer ") not in self.tokens:
            return build_error(401, "Authentication failure.")
        for pattern, handler_name, permission, embeds in ROUTES:
            if not (match := re.fullmatch(pattern, route)):
                continue
            if permission in self.denied_permissions:
                body = {"error": "Authorization failure.", "required_permissions": permission}
                return build_reply(403, body)
            if not get_embeds(request) <= set(embeds):
                return build_reply(400, [{"path": "/x-koha-embed", "message": "Not in enum list"}])
            try:
                return getattr(self, handler_name)(request, *match.groups())
            except SqlError:
                return build_reply(500, {"error": "Error", "error_code": "internal_server_error"})
        return build_reply(404, {"errors": [{"path": "/", "message": "Not found."}]})

    def issue_token(self, form):
        if not self.is_oauth_enabled:
            return build_error(400, "Unimplemented grant type")
        if (form["client_id"], form["client_secret"]) != (CLIENT_ID, CLIENT_SECRET):
            return build_error(403, "unauthorized_client")
        self.tokens.add(token := uuid4().hex)
        return build_reply(200, {"access_token": token, "token_type": "Bearer", "expires_in": 3600})

    def validate_password(self, request):
        """Restricted and expired patrons pass."""
        body = json.loads(request.content)
        for patron in self.patrons.values():
            is_named = body["identifier"] in (patron["cardnumber"], patron["userid"])
            if is_named and body["password"] == PASSWORD:
                if patron["_password_error"]:
                    return build_error(400, patron["_password_error"])
                return build_reply(201, {"patron_id": patron["patron_id"]})
        return build_error(400, "Validation failed")

    def list_patrons(self, request):
        return self.list_rows(self.patrons.values(), request)

    def get_patron(self, request, patron_id):
        if patron := self.patrons.get(int(patron_id)):
            return build_reply(200, serialize_row(patron))
        return build_error(404, "Patron not found")

    def list_checkouts(self, request):
        table = self.old_checkouts if "checked_in" in request.url.params else self.checkouts
        return self.list_rows(table.values(), request)

    def check_renewal(self, request, checkout_id):
        error = self.find_renewal_refusal(self.checkouts[int(checkout_id)])
        body = {"allows_renewal": error is None, "max_renewals": self.max_renewals, "error": error}
        return build_reply(200, body)

    def renew_checkout(self, request, checkout_id):
        """The owner is not checked."""
        checkout = self.checkouts.get(int(checkout_id))
        if checkout is None:
            return build_error(404, "Checkout not found")
        if error := self.find_renewal_refusal(checkout):
            return build_error(403, f"Renewal not authorized ({error})")
        checkout["renewals_count"] += 1
        checkout["last_renewed_date"] = self.get_now()
        self.set_due_date(checkout, self.get_now().date() + self.renewal_period)
        return build_reply(201, serialize_row(checkout))

    def query_holds(self, request):
        embedders = {
            "biblio": lambda hold: serialize_row(self.biblios[hold["biblio_id"]]),
            "cancellation_requested": lambda hold: hold["_cancellation_requested"],
        }
        return self.list_rows(self.holds.values(), request, embedders)

    def place_hold(self, request):
        """A copy on the shelf is no obstacle, and there is no limit by default."""
        body = json.loads(request.content)
        if body.get("biblio_id") not in self.biblios:
            return build_reply(400, "Biblio not found.")
        if body["pickup_library_id"] not in ("MAIN", "SCIENCE"):
            return build_error(400, "The supplied pickup location is not valid")
        if any(row["patron_id"] == body["patron_id"] for row in self.list_holds(body["biblio_id"])):
            return build_error(403, "Hold cannot be placed. Reason: tooManyHoldsForThisRecord")
        hold = self.add_hold(
            self.biblios[body["biblio_id"]],
            self.patrons[body["patron_id"]],
            pickup_library_id=body["pickup_library_id"],
        )
        return build_reply(201, serialize_row(hold))

    def cancel_hold(self, request, hold_id):
        """The owner is not checked."""
        hold = self.holds.get(int(hold_id))
        if hold is None:
            return build_error(404, "Hold not found")
        is_request = request.headers.get("x-koha-override") == "cancellation-request-flow"
        if is_request and hold["status"] == "W":
            hold["_cancellation_requested"] = True
            return httpx.Response(202)
        self.remove_hold(hold)
        return httpx.Response(204)

    def list_biblios(self, request):
        params = request.url.params
        is_json = request.headers["Accept"] == "application/json"
        if not is_json and request.headers["Accept"] != "application/marcxml+xml":
            return build_reply(406, ["application/json", "application/marcxml+xml"])
        if "me." in params.get("_order_by", "") or (is_json and "metadata." in params.get("q", "")):
            raise SqlError
        biblios = search_rows(self.biblios.values(), params, has_joins=True)
        if is_json:
            return build_reply(200, [serialize_row(biblio) for biblio in biblios])
        if any(biblio["_is_corrupt"] for biblio in biblios):
            raise SqlError
        return httpx.Response(200, content=build_marcxml(biblios))

    def list_deleted_biblios(self, request):
        if not self.can_filter_deletions and "deleted_on" in request.url.params.get("q", ""):
            raise SqlError
        return self.list_rows(self.deleted_biblios.values(), request)

    def list_items(self, request, biblio_id=None):
        items = [row for row in self.items.values() if biblio_id in (None, str(row["biblio_id"]))]
        return self.list_item_rows(items, request)

    def list_public_items(self, request):
        if not self.is_public_api_enabled:
            return build_error(403, "Configuration prevents the usage of this endpoint")
        items = [row for row in self.items.values() if not row["_is_hidden"]]
        return self.list_item_rows(items, request)

    def get_library(self, request, library_id):
        if library_id not in ("MAIN", "SCIENCE"):
            return build_error(404, "Library not found")
        return build_reply(200, {"library_id": library_id, "pickup_location": True})

    def list_item_rows(self, items, request):
        embedders = {
            "biblio": lambda item: serialize_row(self.biblios[item["biblio_id"]]),
            "transfer": lambda item: item["_transfer"],
            "+strings": lambda item: {
                "holding_library_id": {"str": f"{item['holding_library_id'].title()} Library"},
                "location": {"str": item["location"].title()},
            },
        }
        return self.list_rows(items, request, embedders)

    def list_rows(self, rows, request, embedders=None):
        body = [
            serialize_row(row)
            | {name.replace("+", "_"): embedders[name](row) for name in get_embeds(request)}
            for row in search_rows(rows, request.url.params)
        ]
        return build_reply(200, body)
