import sys
from pathlib import Path

import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, inspect, text

from dev.databases import create_temporary_database
from floorspot.database import create_alembic_config, parse_database_url

ROWS_AT_0001 = Path(__file__).with_name("rows_at_0001.sql").read_text(encoding="utf-8")
MIGRATED_COLUMNS = {"has_signed_in", "sort_name", "search_text", "search_name"}


def read_tables(engine):
    with engine.connect() as connection:
        return {
            name: connection.execute(text(f"SELECT * FROM {name} ORDER BY 1")).mappings().all()
            for name in inspect(connection).get_table_names()
            if name != "alembic_version"
        }


def omit_migrated_columns(rows):
    return [{name: row[name] for name in row.keys() - MIGRATED_COLUMNS} for row in rows]


@pytest.fixture(scope="module")
def snapshots():
    """The tables at revision 0001, after the upgrade from it, and after a full downgrade."""
    with create_temporary_database("floorspot_test", revision="0001") as database_url:
        config = create_alembic_config(database_url)
        engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
        with engine.begin() as connection:
            connection.exec_driver_sql(ROWS_AT_0001)
        original = read_tables(engine)
        command.upgrade(config, "head")
        upgraded = read_tables(engine)
        command.downgrade(config, "base")
        return {"original": original, "upgraded": upgraded, "downgraded": read_tables(engine)}


def test_migrations_match_the_models(database_url, capsys):
    config = create_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations" in capsys.readouterr().out


def test_upgrade_keeps_every_other_value(snapshots):
    for name, rows in snapshots["original"].items():
        assert omit_migrated_columns(snapshots["upgraded"][name]) == omit_migrated_columns(rows)


def test_upgrade_moves_the_sign_in_to_the_membership(snapshots):
    values = {row["email"]: row["has_signed_in"] for row in snapshots["upgraded"]["memberships"]}

    assert values == {"sean@example.com": True, "jörg@example.com": False}


def test_upgrade_rebuilds_the_search_columns_of_members(snapshots):
    rows = snapshots["upgraded"]["memberships"]

    assert {row["sort_name"]: row["search_text"].split() for row in rows} == {
        "sean obrien": ["sean", "obrien", "r&d"],
        "jorg muller": ["jorg", "muller", "joerg", "mueller"],
    }


def test_upgrade_rebuilds_the_search_name_of_resources(snapshots):
    assert [row["search_name"] for row in snapshots["upgraded"]["resources"]] == ["captains cabin"]


def test_downgrade_drops_every_table(snapshots):
    assert snapshots["downgraded"] == {}
