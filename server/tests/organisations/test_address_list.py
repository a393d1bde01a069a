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
        "•ann@example.com\n–bo@example.com",
        "‚ann@example.com‘, «bo@example.com»",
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
        ("Ann Lee (ann@example.com)", "Ann Lee"),
        ("Lee, Ann (ann@example.com)", "Lee, Ann"),
        ("Ann Lee (ann@example.com) <ann@example.com>", "Ann Lee"),
        ("Ann Lee <ann@example.com<mailto:ann@example.com>>", "Ann Lee"),
        ("Dr. Lee, Ann <ann@example.com>", "Dr. Lee, Ann"),
        ("Lee, Ann M. <ann@example.com>", "Lee, Ann M."),
    ],
)
def test_reads_the_name_beside_an_address(text, expected_name):
    [entry] = parse_address_list(text)

    assert (entry.name, entry.address) == (expected_name, "ann@example.com")


@pytest.mark.parametrize("separator", [",", ", ", " , "])
def test_comma_after_a_named_address_is_not_part_of_the_next_name(separator):
    entries = parse_address_list(f"Ann <ann@example.com>{separator}Bo <bo@example.com>")

    assert [entry.name for entry in entries] == ["Ann", "Bo"]


@pytest.mark.parametrize("malformed", ["bo.example.com,", "Bo Kim;", "Bo (bo@example.com)"])
def test_malformed_entry_is_not_part_of_the_next_name(malformed):
    entries = parse_address_list(f"{malformed} <ann@example.com>")

    assert [(entry.name, entry.address) for entry in entries] == [
        ("", malformed.rstrip(",;")),
        ("", "ann@example.com"),
    ]


@pytest.mark.parametrize(
    ("row", "expected_name"),
    [
        ("Ann Lee\tann@example.com\tDesign", "Ann Lee"),
        ("Ann Lee;ann@example.com;Design", "Ann Lee"),
        ("Ann Lee,ann@example.com,Design", "Ann Lee"),
        ("Ann\tLee\tann@example.com\t\t030 1234", "Ann Lee"),
        ("Lee, Ann;ann@example.com", "Lee, Ann"),
        ('"Lee, Ann","ann@example.com","Design"', "Lee, Ann"),
        ("Design\tAnn Lee <ann@example.com>", "Ann Lee"),
    ],
)
def test_spreadsheet_row_is_one_named_entry(row, expected_name):
    [entry] = parse_address_list(row)

    assert (entry.name, entry.address) == (expected_name, "ann@example.com")


@pytest.mark.parametrize(
    "row",
    [
        pytest.param("Ann Lee\tann@example.com\tDesign\tboss@example.com", id="two addresses"),
        pytest.param("ann@example.com;Ann Lee;boss@example.com", id="two addresses, name between"),
        pytest.param("Ann Lee\t\tboss@example.com", id="empty address column"),
        pytest.param("Ann\tann.example.com\tboss@example.com", id="malformed address column"),
        pytest.param("Design\tAnn Lee\tann@example.com", id="unknown name column"),
        pytest.param("1042\tann@example.com", id="number as name"),
        pytest.param("ann,lee@example.com", id="comma typed for a dot"),
        pytest.param("Name;E-mail;Team", id="header"),
    ],
)
def test_unclear_row_is_one_entry_without_an_address(row):
    [entry] = parse_address_list(row)

    assert (entry.text, entry.address) == (row, "")


def test_text_after_a_leading_address_is_kept_to_be_reported():
    assert parse_addresses("ann@example.com, Bo Kim") == ["ann@example.com", "Bo Kim"]


def test_keeps_an_apostrophe_inside_an_address():
    assert parse_addresses("o'brien@example.com") == ["o'brien@example.com"]


@pytest.mark.parametrize("malformed", ["bo.example.com", "bo kim@example.com", "bo@"])
def test_keeps_a_malformed_entry_whole(malformed):
    assert parse_addresses(f"ann@example.com, {malformed}") == ["ann@example.com", malformed]


def test_blank_text_has_no_entries():
    assert parse_address_list(" \n;,\t\n") == []
