import httpx
import pytest
from sqlmodel import func, select

from carrel.models.catalog import Copy
from dev.demo.staff import seed_staff
from dev.processes import start_api, start_module, wait_until
from tests.admin.staff_client import StaffClient, get_text
from tests.faults.load import run_load

pytestmark = pytest.mark.faults

COPY_COUNT = 30_000
WORKER_ARGUMENTS = ["celery", "--quiet", "--app", "carrel.worker", "worker", "--concurrency", "1"]
CATALOG_CSV = "record_id,title,barcode\n" + "".join(
    f"imported-{number},Title {number},{number}\n" for number in range(1, COPY_COUNT + 1)
)


async def wait_for_text(staff, expected):
    async def has_text():
        return expected in get_text(await staff.get("/imports/1"))

    await wait_until(has_text, timeout_seconds=120)


async def count_copies(context):
    async with context.session_factory() as session:
        return (await session.exec(select(func.count()).select_from(Copy))).one()


async def test_import_completes_once_after_its_worker_is_killed(context, environment, beacon_key):
    async with context.session_factory.begin() as session:
        await seed_staff(session)
    async with (
        start_api(environment) as (base_url, _),
        httpx.AsyncClient(base_url=base_url) as client,
        run_load(context, [base_url], beacon_key) as load,
    ):
        staff = StaffClient(client)
        await staff.sign_in()
        with start_module(WORKER_ARGUMENTS, environment):
            await staff.upload("catalog", CATALOG_CSV)
            await wait_for_text(staff, "Import this file")
            await staff.post("/imports/1/run", mode="import")
            await wait_for_text(staff, "Importing")
        await wait_for_text(staff, "The worker stopped")
        await staff.post("/imports/1/run", mode="import")
        with start_module(WORKER_ARGUMENTS, environment):
            await wait_for_text(staff, "Imported")

    assert await count_copies(context) == COPY_COUNT
    await load.assert_consistent({200, 409})
