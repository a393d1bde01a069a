import json

import pytest

from dev.databases import replace_database_name
from dev.server_process import find_free_port
from floorspot.cli import main
from floorspot.organisations.models import MembershipRow, OrganisationRow, Role

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///unused",
    "SECRET_KEY": "s" * 32,
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SENDER": "app@example.com",
}


@pytest.fixture
def production_environment(monkeypatch):
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def create_organisation(timezone="Europe/Berlin", admin_email="Ann@Example.com"):
    options = ["--name=Northwind", f"--timezone={timezone}", f"--admin-email={admin_email}"]
    main(["create-organisation", *options])


def test_create_organisation_adds_its_admin(factory, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    create_organisation(timezone="america/new york")

    [organisation] = factory.list_rows(OrganisationRow)
    [admin] = factory.list_rows(MembershipRow)
    assert (organisation.name, organisation.timezone) == ("Northwind", "America/New_York")
    assert (admin.email, admin.role) == ("ann@example.com", Role.ADMIN)


@pytest.mark.parametrize(
    ("arguments", "option"),
    [({"timezone": "Berlin"}, "--timezone"), ({"admin_email": "ann"}, "--admin-email")],
)
def test_create_organisation_names_the_invalid_option(arguments, option):
    with pytest.raises(SystemExit, match=option):
        create_organisation(**arguments)


@pytest.mark.parametrize("name", PRODUCTION_ENVIRONMENT)
def test_serve_names_the_missing_setting(production_environment, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        main(["serve"])


def test_serve_refuses_a_short_secret_without_printing_it(production_environment, monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(SystemExit, match="SECRET_KEY") as exit_info:
        main(["serve"])

    assert "hunter2" not in str(exit_info.value)


def test_unreachable_database_gives_one_line(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/floorspot")

    with pytest.raises(SystemExit, match=r"\A.*DATABASE_URL.*\Z"):
        main(["migrate"])


def test_serve_refuses_an_unmigrated_database(production_environment, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", replace_database_name(database_url, "postgres"))

    with pytest.raises(SystemExit, match="cli migrate"):
        main(["serve"])


def test_export_openapi_needs_no_settings(tmp_path, monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)
    output_path = tmp_path / "openapi.json"

    main(["export-openapi", f"--output={output_path}"])

    assert "/auth/code" in json.loads(output_path.read_text())["paths"]
