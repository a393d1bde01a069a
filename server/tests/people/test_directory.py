import pytest


@pytest.fixture
def create_members(factory, organisation):
    def create(*names, **columns):
        return [factory.create_member(organisation, display_name=name, **columns) for name in names]

    return create


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Ana Díaz", "diaz"),
        ("Ana Díaz", "DÍ"),
        ("Ana Díaz", "di\u0301az"),
        ("Ana Diaz", "díaz"),
        ("Ana Díaz", "  diaz   ana "),
        ("Ana Díaz", "Díaz, Ana"),
        ("Ana Díaz", "design ana"),
        ("Jean Luc Moreau", "jean-luc"),
        ("Jean-Luc Moreau", "jean luc"),
        ("Siobhán O’Brien", "o'brien"),
        ("Seán O'Brien", "obrien"),
        ("Seán O'Brien", "O‘Brien"),
        ("Seán O'Brien", "O´Brien"),
        ("Seán O'Brien", "S. O'Brien"),
        ("Seán O'Brien", "Sean."),
        ("Anne\u2011Marie Roth", "Anne–Marie"),
        ("Jörg Müller", "mueller"),
        ("Jörg Müller", "muller"),
        ("Jörg Müller", "Jörg MUELLER"),
        ("Jörg Weiß", "WEISS"),
        ("Søren Łukasz", "soren lukasz"),
        ("İpek Yılmaz", "ipek YILMAZ"),
        ("Nguyễn Đức", "nguyen duc"),
        ("Ольга Ёлкина", "ЕЛКИНА ольга"),
        ("Νίκος Παππάς", "ΝΙΚΟΣ"),
        ("山田太郎", "太郎"),
        ("김민준", "민"),
        ("مُحَمَّد علي", "محمد"),
    ],
)
def test_finds_a_name_however_it_is_typed(create_members, search_names, name, query):
    create_members(name, team="Design")

    assert search_names(q=query) == [name]


def test_finds_members_by_team(create_members, search_names):
    create_members("Ana", team="Qualitätssicherung")
    create_members("Ben", team="Finance")

    assert search_names(q="qualitat") == ["Ana"]


def test_every_word_must_match(create_members, search_names):
    create_members("Ana Díaz", "Ana Berg")

    assert search_names(q="ana berg") == ["Ana Berg"]


@pytest.mark.parametrize("character", ["%", "_", "\\", "/"])
def test_sql_characters_match_only_themselves(create_members, search_names, character):
    create_members("Ana", f"Ben {character}")

    assert search_names(q=character) == [f"Ben {character}"]


def test_a_member_without_a_name_is_found_by_address(create_members, search_names):
    create_members("", email="new.starter@example.com")

    assert search_names(q="starter") == [""]


def test_sorts_by_name_ignoring_case_and_accents(create_members, search_names):
    create_members("ben", "Émile", "Fay", "Ana")

    assert search_names() == ["Ana", "ben", "Émile", "Fay", "Zzz Viewer"]


def test_matches_at_the_start_of_a_word_come_first(create_members, search_names):
    create_members("Alan Roy", "Tom Anders")

    assert search_names(q="an") == ["Tom Anders", "Alan Roy"]


@pytest.mark.parametrize("query", ["", "an"])
def test_pages_list_each_match_once(client, viewer_headers, create_members, query):
    create_members("Alan", "Anna", "Anna", "Anna", "Ivan")

    def get_page(**params):
        return client.get("/people", params={"q": query, **params}, headers=viewer_headers).json()

    first_page = get_page(limit=2)
    second_page = get_page(limit=2, cursor=first_page["nextCursor"])
    last_page = get_page(limit=2, cursor=second_page["nextCursor"])

    assert first_page["items"] + second_page["items"] + last_page["items"] == get_page()["items"]
    assert last_page["nextCursor"] is None


def test_my_team_matches_the_whole_team_name_in_any_case(create_members, search_names):
    create_members("Ana", team="legal")
    create_members("Ben", team="Legal Operations")

    assert search_names(filter="myTeam") == ["Ana", "Zzz Viewer"]


def test_my_team_is_empty_without_a_team(factory, viewer, create_members, search_names):
    factory.save(viewer, team="")
    create_members("Ana", team="")

    assert search_names(filter="myTeam") == []


def test_omits_removed_members(clock, create_members, search_names):
    create_members("Ana", deleted_at=clock.now())

    assert search_names(q="ana") == []


def test_omits_other_organisations(factory, search_names):
    factory.create_member(factory.create_organisation(), display_name="Ana")

    assert search_names(q="ana") == []


@pytest.mark.parametrize(("field", "value"), [("q", "a\0"), ("cursor", "x"), ("filter", "x")])
def test_an_invalid_parameter_is_named(client, viewer_headers, field, value):
    response = client.get("/people", params={field: value}, headers=viewer_headers)

    assert response.json()["fields"] == {field: "invalid"}


def test_returns_one_person_with_contact_fields(client, viewer_headers, create_members):
    [ana] = create_members("Ana", team="Design", phone="+49 30 1234", email="ana@example.com")

    assert client.get(f"/people/{ana.id}", headers=viewer_headers).json() == {
        "id": str(ana.id),
        "displayName": "Ana",
        "team": "Design",
        "phone": "+49 30 1234",
        "email": "ana@example.com",
        "desk": None,
    }


def test_a_person_of_another_organisation_is_not_found(client, factory, viewer_headers):
    outsider = factory.create_member(factory.create_organisation())

    assert client.get(f"/people/{outsider.id}", headers=viewer_headers).status_code == 404
