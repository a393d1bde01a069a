"""Database faults that affect only a server started with `PGAPPNAME=APPLICATION_NAME`."""

from contextlib import contextmanager

from dev.databases import connect_to_cluster, get_database_name

APPLICATION_NAME = "floorspot_outage_test"


def drop_server_connections(database_url):
    with connect_to_cluster(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = %s AND application_name = %s",
            [get_database_name(database_url), APPLICATION_NAME],
        )


@contextmanager
def suspend_database(database_url):
    """Drop the server's connections and refuse new ones."""
    name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            drop_server_connections(database_url)
            yield
        finally:
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
