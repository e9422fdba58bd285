"""One run of the mirror: queue Koha's changes, apply them, then continue the full pass.

Each batch commits together with its progress, so the next run resumes after any failure.
"""

from datetime import timedelta

from sqlalchemy import ARRAY, Integer, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select, update

from carrel.core.context import AppContext
from carrel.library_system.errors import LibrarySystemUnavailableError
from carrel.library_system.koha.catalog import KohaCatalog, format_lower_bound
from carrel.mirror import changes
from carrel.mirror.batch import BatchReader, store_batch
from carrel.models.mirror import MIRROR_STATE_ID, MirrorState, QueuedRecord
from carrel.models.predicates import is_any_of

MIRROR_LOCK_KEY = (7002, 0)
BATCH_SIZE = 100
# Below the task's interval, so that the next run's changes are not kept waiting.
RUN_DURATION = timedelta(minutes=4)
# Covers a difference between the two servers' clocks, and Koha transactions in progress.
CHANGE_OVERLAP = timedelta(minutes=5)
# Koha does not list deleted copies, so only a full pass finds them all.
FULL_PASS_INTERVAL = timedelta(hours=24)


async def sync_catalog(context: AppContext, catalog: KohaCatalog) -> None:
    """Run the mirror unless another worker is running it, and store the outcome."""
    async with context.session_factory.begin() as lock_session:
        lock = await lock_session.exec(select(func.pg_try_advisory_xact_lock(*MIRROR_LOCK_KEY)))
        if not lock.one():
            return
        run = MirrorRun(context, catalog)
        await run.record_start()
        try:
            await run.execute()
        except LibrarySystemUnavailableError as error:
            await run.save_state(last_error=error.cause)
        except Exception as error:
            await run.save_state(last_error=f"{type(error).__name__}. See the worker's log")
            raise
        else:
            await run.save_state(last_error=None, last_success_at=context.clock.now())


class MirrorRun:
    def __init__(self, context: AppContext, catalog: KohaCatalog) -> None:
        self._context = context
        self._catalog = catalog
        self._started_at = context.clock.now()

    async def record_start(self) -> None:
        """Create the state at the first run, whose full pass covers all earlier changes."""
        async with self._context.session_factory.begin() as session:
            await session.exec(
                insert(MirrorState)
                .values(id=MIRROR_STATE_ID, changes_queued_until=self._started_at)
                .on_conflict_do_nothing()
            )
        await self.save_state(last_run_at=self._started_at)

    async def save_state(self, **values: object) -> None:
        async with self._context.session_factory.begin() as session:
            await session.exec(update(MirrorState).values(values))

    async def execute(self) -> None:
        async with self._context.session_factory() as session:
            state = await session.get_one(MirrorState, MIRROR_STATE_ID)
        held_items = await self._catalog.list_held_items()
        try:
            await self._queue_changes(state, held_items)
        finally:
            # A change feed that keeps failing must not stop the full pass too.
            await self._apply_queue(held_items)
            await self._continue_full_pass(state, held_items)

    async def _queue_changes(self, state: MirrorState, held_items: dict[int, int]) -> None:
        since = format_lower_bound(
            state.changes_queued_until - CHANGE_OVERLAP,
            self._started_at,
            self._context.settings.library_time_zone,
        )
        biblio_ids = await changes.list_edited_biblio_ids(self._catalog, since)
        biblio_ids |= await changes.list_biblio_ids_of_changed_items(self._catalog, since)
        deleted_ids = await changes.list_deleted_biblio_ids(self._catalog, since)
        async with self._context.session_factory.begin() as session:
            biblio_ids |= await changes.filter_mirrored_ids(session, deleted_ids)
            biblio_ids |= await changes.find_hold_shelf_changes(session, held_items)
            id_rows = select(func.unnest(literal(list(biblio_ids), ARRAY(Integer))))
            await session.exec(
                insert(QueuedRecord).from_select(["biblio_id"], id_rows).on_conflict_do_nothing()
            )
            await session.exec(update(MirrorState).values(changes_queued_until=self._started_at))

    async def _apply_queue(self, held_items: dict[int, int]) -> None:
        while self._has_time_left():
            async with self._context.session_factory() as session:
                next_ids = select(QueuedRecord.biblio_id).order_by(col(QueuedRecord.biblio_id))
                biblio_ids = set(await session.exec(next_ids.limit(BATCH_SIZE)))
            if not biblio_ids:
                return
            batch = await BatchReader(self._catalog, held_items, biblio_ids).read_batch(biblio_ids)
            async with self._context.session_factory.begin() as session:
                await store_batch(session, batch)
                await session.exec(
                    delete(QueuedRecord).where(is_any_of(col(QueuedRecord.biblio_id), biblio_ids))
                )

    async def _continue_full_pass(self, state: MirrorState, held_items: dict[int, int]) -> None:
        finished_at = state.full_pass_finished_at
        if finished_at and self._started_at < finished_at + FULL_PASS_INTERVAL:
            return
        cursor = state.full_pass_cursor or 0
        while self._has_time_left():
            biblio_ids = set(await self._catalog.list_biblio_ids({}, cursor, BATCH_SIZE))
            if not biblio_ids:
                finished_at = self._context.clock.now()
                await self.save_state(full_pass_cursor=None, full_pass_finished_at=finished_at)
                return
            async with self._context.session_factory() as session:
                transit_ids = await changes.filter_ids_with_unavailable_copy(session, biblio_ids)
            batch = await BatchReader(self._catalog, held_items, transit_ids).read_batch(biblio_ids)
            cursor = max(biblio_ids)
            async with self._context.session_factory.begin() as session:
                await store_batch(session, batch)
                await session.exec(update(MirrorState).values(full_pass_cursor=cursor))

    def _has_time_left(self) -> bool:
        return self._context.clock.now() < self._started_at + RUN_DURATION
