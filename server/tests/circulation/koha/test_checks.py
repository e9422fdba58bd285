import pytest

from carrel.library_system.checks import check_library_system


async def get_failures(settings, koha=None):
    results = await check_library_system(settings, koha)
    return {result.name: result.failure for result in results if result.failure}


@pytest.mark.parametrize("extra_settings", [{"koha_pickup_library_id": "MAIN"}])
async def test_correct_setup_passes(settings, koha):
    koha.add_patron()

    assert await get_failures(settings, koha) == {}


async def test_missing_permission_is_named(settings, koha):
    koha.denied_permissions.append({"reserveforothers": "1"})

    assert await get_failures(settings, koha) == {
        "Place holds": 'POST /holds needs the permission {"reserveforothers": "1"}'
    }


async def test_disabled_oauth_is_named(settings, koha):
    koha.is_oauth_enabled = False

    (failure,) = (await get_failures(settings, koha)).values()

    assert "RESTOAuth2ClientCredentials" in failure


async def test_disabled_public_api_is_named(settings, koha):
    koha.is_public_api_enabled = False

    (failure,) = (await get_failures(settings, koha)).values()

    assert "RESTPublicAPI" in failure


async def test_redacted_patrons_name_the_permission(settings, koha):
    koha.add_patron(category_id=None)

    (failure,) = (await get_failures(settings, koha)).values()

    assert "view_borrower_infos_from_any_libraries" in failure


@pytest.mark.parametrize(
    "extra_settings", [{"koha_client_secret": "wrong"}, {"koha_pickup_library_id": "NOWHERE"}]
)
async def test_wrong_setting_is_named(settings, koha, extra_settings):
    (setting_name,) = extra_settings

    (failure,) = (await get_failures(settings, koha)).values()

    assert setting_name.upper() in failure


@pytest.mark.parametrize("backend", ["standalone"])
@pytest.mark.parametrize("is_down", [False, True])
async def test_standalone_check_fails_only_during_outage(settings, library_system_state, is_down):
    library_system_state.is_down = is_down

    assert bool(await get_failures(settings)) is is_down
