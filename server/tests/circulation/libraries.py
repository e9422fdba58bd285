"""What staff and other members do to a library, with the same interface for both backends."""

from datetime import date, timedelta

from sqlmodel import col, select, update

from carrel.circulation.service import check_in_copy
from carrel.core.enums import MemberStatus
from carrel.mirror.service import sync_catalog
from carrel.models.account_sync import AccountSync
from carrel.models.catalog import CatalogItem, Copy, CopyStatus
from tests.factories.catalog import create_copy, create_item
from tests.factories.circulation import create_hold, create_loan
from tests.factories.members import create_member

DEFAULT_TITLE = "Purely Functional Data Structures"
DEFAULT_DUE_DATE = date(2027, 3, 5)


class Library:
    def __init__(self, context, session):
        self.context = context
        self.session = session

    async def add_lent_item(self, title=DEFAULT_TITLE, member=None, **loan_values):
        """Add an item whose only copy is lent to `member`, or to a new member."""
        item = await self.add_item(title)
        await self.lend_copy(item, member or await self.add_member(), **loan_values)
        return item


class StandaloneLibrary(Library):
    async def add_member(self, **overrides):
        return await create_member(self.session, **overrides)

    async def suspend_member(self, member):
        member.status = MemberStatus.SUSPENDED
        await self.session.commit()

    async def add_item(self, title=DEFAULT_TITLE, *, copy_count=1, is_reference=False):
        item = await create_item(self.session, title)
        status = CopyStatus.UNAVAILABLE if is_reference else CopyStatus.AVAILABLE
        for _ in range(copy_count):
            await create_copy(self.session, item, status=status)
        await self.session.commit()
        return item

    async def lend_copy(self, item, member, due_date=DEFAULT_DUE_DATE, renew_count=0):
        copy = await self._find_copy(item, CopyStatus.AVAILABLE, CopyStatus.ON_HOLD)
        await create_loan(self.session, member, copy, due_date=due_date, renew_count=renew_count)

    async def add_past_loans(self, item, member, loan_times):
        copy = await self._find_copy(item, CopyStatus.AVAILABLE)
        for loaned_at in loan_times:
            returned_at = loaned_at + timedelta(days=7)
            await create_loan(
                self.session, member, copy, loaned_at=loaned_at, returned_at=returned_at
            )

    async def return_copy(self, item):
        copy = await self._find_copy(item, CopyStatus.ON_LOAN)
        time_zone = self.context.settings.library_time_zone
        await check_in_copy(self.session, copy.barcode, self.context.clock.now(), time_zone)
        await self.session.commit()

    async def add_hold(self, item, member=None):
        await create_hold(self.session, item, member)

    async def _find_copy(self, item, *statuses):
        statement = select(Copy).where(Copy.item_id == item.id, col(Copy.status).in_(statuses))
        return (await self.session.exec(statement.order_by(col(Copy.id)))).first()


class KohaLibrary(Library):
    """Changes the fake Koha, then runs the mirror and expires the stored accounts."""

    def __init__(self, context, session, koha, catalog):
        super().__init__(context, session)
        self.koha = koha
        self.catalog = catalog

    def get_patron(self, member):
        return self.koha.patrons[int(member.external_id)]

    def get_biblio(self, item):
        return self.koha.biblios[int(item.record_id)]

    async def add_member(self, **overrides):
        patron = self.koha.add_patron()
        keys = {"library_id": patron["cardnumber"], "external_id": str(patron["patron_id"])}
        return await create_member(self.session, **keys | overrides)

    async def suspend_member(self, member):
        self.get_patron(member)["restricted"] = True
        await self.publish_changes()

    async def add_item(self, title=DEFAULT_TITLE, *, copy_count=1, is_reference=False):
        biblio = self.koha.add_biblio(title)
        for _ in range(copy_count):
            self.koha.add_item(biblio, effective_not_for_loan_status=int(is_reference))
        await self.publish_changes()
        statement = select(CatalogItem).where(CatalogItem.record_id == str(biblio["biblio_id"]))
        return (await self.session.exec(statement)).one()

    async def lend_copy(self, item, member, due_date=DEFAULT_DUE_DATE, renew_count=0):
        copy = self._find_copy(item, is_lent=False)
        self.koha.check_out(copy, self.get_patron(member), due_date, renewals_count=renew_count)
        await self.publish_changes()

    async def add_past_loans(self, item, member, loan_times):
        copy = self._find_copy(item, is_lent=False)
        for loaned_at in loan_times:
            patron = self.get_patron(member)
            checkout = self.koha.check_out(copy, patron, loaned_at.date(), checkout_date=loaned_at)
            self.koha.check_in(checkout)

    async def return_copy(self, item):
        item_id = self._find_copy(item, is_lent=True)["item_id"]
        (checkout,) = (row for row in self.koha.checkouts.values() if row["item_id"] == item_id)
        self.koha.check_in(checkout)
        await self.publish_changes()

    async def add_hold(self, item, member=None):
        patron = self.get_patron(member) if member else self.koha.add_patron()
        self.koha.add_hold(self.get_biblio(item), patron)
        await self.publish_changes()

    async def publish_changes(self):
        await sync_catalog(self.context, self.catalog)
        await self.session.exec(update(AccountSync).values(expires_at=self.context.clock.now()))
        await self.session.commit()

    def _find_copy(self, item, *, is_lent):
        return next(
            row
            for row in self.koha.items.values()
            if str(row["biblio_id"]) == item.record_id and bool(row["checked_out_date"]) == is_lent
        )
