import pytest


@pytest.fixture
def viewer(factory, organisation):
    return factory.create_member(organisation, display_name="Zzz Viewer", team="Legal")


@pytest.fixture
def viewer_headers(factory, viewer):
    return factory.create_headers(viewer)


@pytest.fixture
def search_names(client, viewer_headers):
    def search(**params):
        response = client.get("/people", params=params, headers=viewer_headers)
        assert response.status_code == 200, response.text
        return [person["displayName"] for person in response.json()["items"]]

    return search
