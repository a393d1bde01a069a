import pytest
from psycopg.conninfo import conninfo_to_dict

from floorspot.database import format_libpq_url, parse_database_url


@pytest.mark.parametrize(
    ("database_url", "name", "expected"),
    [
        ("postgresql://app:two%20words@db/floorspot", "password", "two words"),
        ("postgresql://app:a%2Bb%3F%40@db/floorspot", "password", "a+b?@"),
        ("postgresql://db/floorspot?options=-c%20jit%3Doff", "options", "-c jit=off"),
        ("postgresql://db/floorspot?password=a%2Bb", "password", "a+b"),
    ],
)
def test_libpq_reads_percent_encoded_values(database_url, name, expected):
    libpq_url = format_libpq_url(parse_database_url(database_url))

    assert conninfo_to_dict(libpq_url)[name] == expected
