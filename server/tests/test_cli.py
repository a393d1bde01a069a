import json
from unittest.mock import Mock

import pytest
from psycopg.errors import InsufficientPrivilege
from sqlalchemy.exc import ProgrammingError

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


@pytest.fixture
def database_environment(factory, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)


def add_admin(organisation="northwind", email="Bo@Example.com"):
    main(["add-admin", f"--organisation={organisation}", f"--email={email}"])


def create_organisation(timezone="Europe/Berlin", admin_email="Ann@Example.com"):
    options = ["--name=Northwind", f"--timezone={timezone}", f"--admin-email={admin_email}"]
    main(["create-organisation", *options])


def test_create_organisation_adds_its_admin(database_environment, factory):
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


def test_create_organisation_refuses_a_duplicate_name(database_environment, factory):
    factory.create_organisation(name="NORTHWIND")

    with pytest.raises(SystemExit, match="add-admin"):
        create_organisation()

    assert len(factory.list_rows(OrganisationRow)) == 1


def test_add_admin_adds_a_member(database_environment, factory, organisation):
    add_admin()

    [admin] = factory.list_rows(MembershipRow)
    assert (admin.email, admin.role) == ("bo@example.com", Role.ADMIN)


def test_add_admin_promotes_a_member(database_environment, factory, employee):
    add_admin(email=employee.email)

    assert factory.reload(employee).role == Role.ADMIN


@pytest.mark.parametrize(
    ("arguments", "option"),
    [({"organisation": "Southwind"}, "--organisation"), ({"email": "bo"}, "--email")],
)
def test_add_admin_names_the_invalid_option(database_environment, organisation, arguments, option):
    with pytest.raises(SystemExit, match=option):
        add_admin(**arguments)


def test_add_admin_lists_organisations_with_the_same_name(database_environment, factory, admin):
    factory.create_organisation()

    with pytest.raises(SystemExit, match=f"{admin.org_id}.*{admin.email}"):
        add_admin()


def test_add_admin_accepts_an_organisation_id(database_environment, factory, organisation):
    factory.create_organisation()

    add_admin(organisation.id)

    assert [row.org_id for row in factory.list_rows(MembershipRow)] == [organisation.id]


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


def test_missing_privilege_gives_one_line(production_environment, monkeypatch):
    refusal = InsufficientPrivilege("permission denied for table alembic_version\nLINE 1: SELECT")
    error = ProgrammingError("SELECT", None, refusal)
    monkeypatch.setattr("floorspot.cli.is_schema_current", Mock(side_effect=error))

    with pytest.raises(SystemExit, match=r"\A.*DATABASE_URL.*permission denied.*\Z"):
        main(["serve"])


def test_serve_refuses_an_unmigrated_database(production_environment, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", replace_database_name(database_url, "postgres"))

    with pytest.raises(SystemExit, match="cli migrate"):
        main(["serve"])


def test_export_openapi_needs_no_settings(tmp_path, monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)
    output_path = tmp_path / "openapi.json"

    main(["export-openapi", f"--output={output_path}"])

    assert "/auth/code" in json.loads(output_path.read_text())["paths"]
