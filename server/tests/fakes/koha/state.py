"""The fake's tables, and what staff do to them."""

from datetime import datetime, time, timedelta
from itertools import count

PASSWORD = "koha-password"


class KohaState:
    def __init__(self, clock, time_zone):
        self.clock = clock
        self.time_zone = time_zone
        self.patrons = {}
        self.biblios = {}
        self.deleted_biblios = {}
        self.items = {}
        self.checkouts = {}
        self.old_checkouts = {}
        self.holds = {}
        self.renewal_period = timedelta(days=14)
        self.max_renewals = 1
        self._ids = count(1)

    def get_now(self):
        return self.clock.now().astimezone(self.time_zone)

    def add_patron(self, **overrides):
        patron_id = overrides.get("patron_id") or next(self._ids)
        self.patrons[patron_id] = {
            "patron_id": patron_id,
            "cardnumber": f"00{patron_id:06}",
            "userid": f"user{patron_id}",
            "firstname": "Mina",
            "surname": "Park",
            "email": None,
            "category_id": "ST",
            "library_id": "MAIN",
            "restricted": False,
            "expiry_date": "2099-12-31",
            "_password_error": None,
        } | overrides
        return self.patrons[patron_id]

    def add_biblio(self, title="Purely Functional Data Structures", **overrides):
        biblio_id = next(self._ids)
        self.biblios[biblio_id] = {
            "biblio_id": biblio_id,
            "title": title,
            "timestamp": self.get_now(),
            "metadata.timestamp": self.get_now(),
            "_subject": None,
            "_is_suppressed": False,
            "_is_corrupt": False,
        } | overrides
        return self.biblios[biblio_id]

    def edit_marc(self, biblio, **changes):
        """An edit outside the mapped columns moves only the MARC row's timestamp."""
        biblio.update(changes | {"metadata.timestamp": self.get_now()})

    def delete_biblio(self, biblio):
        biblio_id = biblio["biblio_id"]
        del self.biblios[biblio_id]
        self.items = {key: row for key, row in self.items.items() if row["biblio_id"] != biblio_id}
        self.deleted_biblios[biblio_id] = {"biblio_id": biblio_id, "deleted_on": self.get_now()}

    def add_item(self, biblio, **overrides):
        item_id = next(self._ids)
        self.items[item_id] = {
            "item_id": item_id,
            "biblio_id": biblio["biblio_id"],
            "external_id": f"3999{item_id:06}",
            "callnumber": "QA76.9 .O35",
            "location": "STACKS",
            "home_library_id": "MAIN",
            "holding_library_id": "MAIN",
            "checked_out_date": None,
            "withdrawn": 0,
            "lost_status": 0,
            "damaged_status": 0,
            "not_for_loan_status": 0,
            "effective_not_for_loan_status": 0,
            "restricted_status": None,
            "timestamp": self.get_now(),
            "_is_hidden": False,
            "_transfer": None,
        } | overrides
        return self.items[item_id]

    def edit_item(self, item, **changes):
        item.update(changes | {"timestamp": self.get_now()})

    def check_out(self, item, patron, due_date, **overrides):
        checkout_id = next(self._ids)
        checkout = self.checkouts[checkout_id] = {
            "checkout_id": checkout_id,
            "patron_id": patron["patron_id"],
            "item_id": item["item_id"],
            "checkout_date": self.get_now() - timedelta(days=10),
            "checkin_date": None,
            "last_renewed_date": None,
            "renewals_count": 0,
            "_refusal": None,
        } | overrides
        self.set_due_date(checkout, due_date)
        for hold in self.list_holds(item["biblio_id"]):
            if hold["patron_id"] == patron["patron_id"]:
                self.remove_hold(hold)
        return checkout

    def set_due_date(self, checkout, due_date):
        checkout["due_date"] = datetime.combine(due_date, time(23, 59), self.time_zone)
        self.edit_item(self.items[checkout["item_id"]], checked_out_date=due_date.isoformat())

    def check_in(self, checkout):
        """Return the copy, and put it on the hold shelf for the first queued hold."""
        del self.checkouts[checkout["checkout_id"]]
        self.old_checkouts[checkout["checkout_id"]] = checkout | {"checkin_date": self.get_now()}
        item = self.items[checkout["item_id"]]
        self.edit_item(item, checked_out_date=None)
        if queue := self.list_queued_holds(item["biblio_id"]):
            pickup_by = self.get_now().date() + timedelta(days=3)
            queue[0].update(
                status="W", priority=0, item_id=item["item_id"], expiration_date=str(pickup_by)
            )
            self._renumber_queue(item["biblio_id"])

    def add_hold(self, biblio, patron, **overrides):
        hold_id = next(self._ids)
        self.holds[hold_id] = {
            "hold_id": hold_id,
            "patron_id": patron["patron_id"],
            "biblio_id": biblio["biblio_id"],
            "item_id": None,
            "hold_date": str(self.get_now().date()),
            "priority": len(self.list_queued_holds(biblio["biblio_id"])) + 1,
            "status": None,
            "expiration_date": None,
            "pickup_library_id": "MAIN",
            "_cancellation_requested": False,
        } | overrides
        return self.holds[hold_id]

    def remove_hold(self, hold):
        del self.holds[hold["hold_id"]]
        self._renumber_queue(hold["biblio_id"])

    def list_holds(self, biblio_id):
        return [hold for hold in self.holds.values() if hold["biblio_id"] == biblio_id]

    def list_queued_holds(self, biblio_id):
        return [hold for hold in self.list_holds(biblio_id) if hold["status"] is None]

    def find_renewal_refusal(self, checkout):
        """With default preferences, Koha renews overdue loans and those of restricted patrons."""
        if checkout["_refusal"]:
            return checkout["_refusal"]
        if checkout["renewals_count"] >= int(self.max_renewals or 0):
            return "too_many"
        if self.list_queued_holds(self.items[checkout["item_id"]]["biblio_id"]):
            return "on_reserve"
        return None

    def _renumber_queue(self, biblio_id):
        for priority, hold in enumerate(self.list_queued_holds(biblio_id), start=1):
            hold["priority"] = priority
