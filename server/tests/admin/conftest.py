import os
import shutil
from urllib.parse import urlsplit

import pytest
from jinja2 import FileSystemBytecodeCache
from playwright.async_api import async_playwright, expect

from dev.demo.staff import STAFF_PASSWORD, STAFF_USERNAME, seed_staff
from dev.serving import serve_app
from dev.settings import build_dev_environment
from tests.admin.staff_client import StaffClient

BROWSER_TIMEOUT_MS = 30_000


@pytest.fixture
def settings(settings, tmp_path):
    return settings.model_copy(update={"upload_directory": tmp_path / "uploads"})


@pytest.fixture(scope="session")
def bytecode_cache(tmp_path_factory):
    return FileSystemBytecodeCache(tmp_path_factory.mktemp("templates"))


@pytest.fixture
def app(app, bytecode_cache):
    """Each test has a new app, which would otherwise compile every template again."""
    app.state.back_office_templates.env.bytecode_cache = bytecode_cache
    return app


@pytest.fixture
def environment(database_name, settings):
    """The variables that give a command or a worker the test's database, queue and files."""
    return build_dev_environment(database_name) | {
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
        "LIBRARY_SYSTEM_URL": str(settings.library_system_url),
    }


@pytest.fixture
async def account(session):
    await seed_staff(session)
    await session.commit()


@pytest.fixture
def visitor(client, account):
    return StaffClient(client)


@pytest.fixture
async def staff(visitor):
    await visitor.sign_in()
    return visitor


@pytest.fixture(scope="module")
async def browser():
    executable_path = os.environ.get("CHROMIUM_PATH") or shutil.which("chromium")
    assert executable_path, "Put chromium on PATH or set CHROMIUM_PATH"
    expect.set_options(timeout=BROWSER_TIMEOUT_MS)
    async with async_playwright() as playwright:
        browser = await playwright.chromium.launch(
            executable_path=executable_path, args=["--disable-background-networking"]
        )
        yield browser
        await browser.close()


@pytest.fixture
async def page(app, account, browser):
    """A signed-in page. A script error, a policy violation or an outside request fails the test."""
    problems = []

    def check_message(message):
        if "Content Security Policy" in message.text:
            problems.append(message.text)

    def check_response(response):
        if response.status == 404 or urlsplit(response.url).hostname != "127.0.0.1":
            problems.append(response.url)

    async with (
        serve_app(app) as base_url,
        await browser.new_context(base_url=base_url) as browser_context,
    ):
        page = await browser_context.new_page()
        page.on("pageerror", problems.append)
        page.on("console", check_message)
        page.on("response", check_response)
        await page.goto("/admin")
        await page.get_by_label("Username").fill(STAFF_USERNAME)
        await page.get_by_label("Password").fill(STAFF_PASSWORD)
        await page.get_by_role("button", name="Sign in").click()
        await expect(page.get_by_role("heading", name="Overview")).to_be_visible()
        yield page
    assert problems == []
