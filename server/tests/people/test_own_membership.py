import pytest

from floorspot.organisations.models import Role


@pytest.fixture
def update_membership(client, viewer_headers):
    return lambda **body: client.patch("/me/membership", json=body, headers=viewer_headers)


def test_omitted_fields_keep_their_value(update_membership):
    update_membership(shareLocation=True, phone="030 1234")

    membership = update_membership(displayName="  Nora   Berg ").json()

    assert membership["displayName"] == "Nora Berg"
    assert membership["team"] == "Legal"
    assert membership["phone"] == "030 1234"
    assert membership["shareLocation"] is True


def test_a_new_name_is_searchable(update_membership, search_names):
    update_membership(displayName="Ana Díaz")

    assert search_names(q="diaz") == ["Ana Díaz"]


@pytest.mark.parametrize(
    ("phone", "expected_phone"),
    [
        (" +49 (0)30 123/45-67 ", "+49 (0)30 123/45-67"),
        ("\u202a+1 (415) 555\u20110100\u202c", "+1 (415) 555-0100"),
        ("０３０\u00a0１２", "030 12"),
        (" ", None),
        (None, None),
    ],
)
def test_accepts_a_phone_number_as_typed_or_pasted(update_membership, phone, expected_phone):
    update_membership(phone="11")

    assert update_membership(phone=phone).json()["phone"] == expected_phone


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("displayName", " ", "required"),
        ("displayName", None, "invalid"),
        ("displayName", "a" * 101, "too_long"),
        ("phone", "ask me", "invalid_phone"),
        ("shareLocation", None, "invalid"),
    ],
)
def test_an_invalid_field_is_named(update_membership, field, value, expected_code):
    assert update_membership(**{field: value}).json()["fields"] == {field: expected_code}


def test_the_role_cannot_be_changed(factory, viewer, update_membership):
    update_membership(role="admin")

    assert factory.reload(viewer).role == Role.EMPLOYEE


def test_sets_the_home_zone(factory, floor, update_membership):
    zone = factory.create_zone(floor, name="Design")

    assert update_membership(homeZoneId=str(zone.id)).json()["homeZone"]["name"] == "Design"


def test_clears_the_home_zone(factory, floor, viewer, update_membership):
    factory.save(viewer, home_zone_id=factory.create_zone(floor).id)

    assert update_membership(homeZoneId=None).json()["homeZone"] is None


def test_a_zone_of_another_organisation_is_not_found(factory, update_membership):
    building = factory.create_building(factory.create_organisation())
    zone = factory.create_zone(factory.create_floor(building))

    assert update_membership(homeZoneId=str(zone.id)).status_code == 404


def test_a_zone_of_a_deleted_floor_is_not_found(factory, clock, building, update_membership):
    zone = factory.create_zone(factory.create_floor(building, deleted_at=clock.now()))

    assert update_membership(homeZoneId=str(zone.id)).status_code == 404


def test_a_sharing_change_is_published_to_the_organisation(
    viewer, update_membership, event_recorder
):
    update_membership(shareLocation=True)

    [envelope] = event_recorder.read_envelopes()
    assert envelope.message == '{"type":"people"}'
    assert (envelope.org_id, envelope.user_id) == (viewer.org_id, None)


def test_a_home_zone_change_is_published_to_the_member_only(
    factory, floor, viewer, update_membership, event_recorder
):
    update_membership(homeZoneId=str(factory.create_zone(floor).id))

    [envelope] = event_recorder.read_envelopes()
    assert envelope.user_id == viewer.user_id


def test_an_unchanged_value_publishes_nothing(update_membership, event_recorder):
    update_membership(team="Legal")

    assert event_recorder.read_events() == []
