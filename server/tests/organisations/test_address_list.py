import pytest

from floorspot.organisations.address_list import parse_address_list


def parse_addresses(text):
    return [entry.address for entry in parse_address_list(text)]


@pytest.mark.parametrize(
    "text",
    [
        "ann@example.com,bo@example.com",
        "ann@example.com; bo@example.com;",
        "ann@example.com bo@example.com",
        "ann@example.com\u00a0bo@example.com",
        "ann@example.com\tbo@example.com",
        "\ufeffann@example.com\r\n\r\nbo@example.com\u200b\r\n",
        '"ann@example.com"\n"bo@example.com"\n""',
        '"ann@example.com, bo@example.com"',
        "'ann@example.com'; 'bo@example.com'",
        "To: ann@example.com\nCc: bo@example.com.",
        "- ann@example.com\n2. bo@example.com",
        "mailto:ann@example.com, <mailto:bo@example.com>",
        "Ann <ann@example.com> Bo <bo@example.com>",
        "ann@example.com, Bo <bo@example.com>",
        "ann@example.com <bo@example.com>",
        "\"ann@example.com\" <ann@example.com>; 'bo@example.com' <bo@example.com>",
        "Ann Lee\tann@example.com\tDesign\nBo Kim\tbo@example.com\tSales",
    ],
)
def test_finds_both_addresses(text):
    assert parse_addresses(text) == ["ann@example.com", "bo@example.com"]


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Ann Lee <ann@example.com>", "Ann Lee"),
        ('"Lee, Ann" <ann@example.com>', "Lee, Ann"),
        ("Lee, Ann <ann@example.com>", "Lee, Ann"),
        ("“Ann  Díaz”<ann@example.com>", "Ann Díaz"),
        ("Ann Lee [mailto:ann@example.com]", "Ann Lee"),
        ("ann@example.com (Ann Lee)", "Ann Lee"),
        ("ann@example.com <ann@example.com>", ""),
    ],
)
def test_reads_the_name_beside_an_address(text, expected_name):
    [entry] = parse_address_list(text)

    assert (entry.name, entry.address) == (expected_name, "ann@example.com")


def test_comma_after_a_named_address_is_not_part_of_the_next_name():
    entries = parse_address_list("Ann <ann@example.com>, Bo <bo@example.com>")

    assert [entry.name for entry in entries] == ["Ann", "Bo"]


def test_keeps_an_apostrophe_inside_an_address():
    assert parse_addresses("o'brien@example.com") == ["o'brien@example.com"]


@pytest.mark.parametrize("malformed", ["bo.example.com", "bo kim@example.com", "bo@"])
def test_keeps_a_malformed_entry_whole(malformed):
    assert parse_addresses(f"ann@example.com, {malformed}") == ["ann@example.com", malformed]


def test_blank_text_has_no_entries():
    assert parse_address_list(" \n;,\t\n") == []
