import sys

from alembic import command
from sqlalchemy import NullPool, create_engine, inspect

from dev.databases import create_temporary_database
from floorspot.database import create_alembic_config, parse_database_url


def test_migrations_match_the_models(database_url, capsys):
    config = create_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations" in capsys.readouterr().out


def test_downgrade_drops_every_table():
    with create_temporary_database("floorspot_test") as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
