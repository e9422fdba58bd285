import pytest


@pytest.fixture
def search(client):
    async def get_results(query, **parameters):
        response = await client.get("/catalog", params={"q": query, **parameters})
        assert response.status_code == 200
        return response.json()

    return get_results


@pytest.fixture
def search_titles(search):
    async def get_titles(query, **parameters):
        return [item["title"] for item in (await search(query, **parameters))["items"]]

    return get_titles
