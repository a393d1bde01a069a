import json

import pytest

from tests.support.bookings import format_local_range


@pytest.fixture
def sharing_member(create_client):
    return create_client(display_name="Cem", share_location=True)


def summarize_events(event_recorder):
    events = event_recorder.read_events("booking")
    return [(event["resourceId"], format_local_range(event), event["isBusy"]) for event in events]


def test_creation_tells_the_organisation_the_interval_and_no_holder(ann, desk, event_recorder):
    booking = ann.create_booking(desk, "09:00", "10:00")

    assert event_recorder.read_events("booking") == [
        {
            "type": "booking",
            "floorId": str(desk.floor_id),
            "resourceId": str(desk.id),
            "start": booking["start"],
            "end": booking["end"],
            "isBusy": True,
            "colleague": None,
        }
    ]


def test_only_the_holder_is_told_to_refetch_bookings(ann, desk, event_recorder):
    ann.create_booking(desk, "09:00", "10:00")

    recipients = {
        json.loads(envelope.message)["type"]: (envelope.org_id, envelope.user_id)
        for envelope in event_recorder.read_envelopes()
    }

    assert recipients == {
        "booking": (desk.org_id, None),
        "myBookings": (desk.org_id, ann.member.user_id),
    }


def test_sharing_member_is_named_at_a_desk(sharing_member, desk, event_recorder):
    sharing_member.create_booking(desk, "09:00", "10:00")

    [event] = event_recorder.read_events("booking")
    assert event["colleague"] == {
        "membershipId": str(sharing_member.member.id),
        "displayName": "Cem",
    }


def test_sharing_member_without_a_name_is_named_by_address(create_client, desk, event_recorder):
    member = create_client(email="cem@example.com", display_name="", share_location=True)
    member.create_booking(desk, "09:00", "10:00")

    [event] = event_recorder.read_events("booking")
    assert event["colleague"]["displayName"] == "cem@example.com"


def test_sharing_member_is_not_named_in_a_room(sharing_member, room, event_recorder):
    sharing_member.create_booking(room, "09:00", "10:00")

    assert [event["colleague"] for event in event_recorder.read_events("booking")] == [None]


def test_check_in_is_not_told_to_the_organisation(ann, desk, event_recorder):
    booking = ann.create_booking(desk, "08:15", "10:00")
    event_recorder.read_events()

    ann.check_in(booking)

    assert event_recorder.read_events() == [{"type": "myBookings"}]


def test_extend_switch_and_release_publish_their_intervals(ann, desk, other_desk, event_recorder):
    booking = ann.create_booking(desk, "09:00", "10:00")
    event_recorder.read_events()

    ann.extend(booking)
    ann.release(ann.switch(booking, other_desk).json())

    assert summarize_events(event_recorder) == [
        (str(desk.id), "09:00-10:30", True),
        (str(desk.id), "09:00-10:30", False),
        (str(other_desk.id), "09:00-10:30", True),
        (str(other_desk.id), "09:00-10:30", False),
    ]


def test_overdue_interval_is_freed_before_its_successor_is_published(
    ann, bob, desk, set_time, event_recorder
):
    ann.create_booking(desk, "09:00", "10:00")
    set_time("09:16")
    event_recorder.read_events()

    bob.create_booking(desk, None, "11:00")

    assert summarize_events(event_recorder) == [
        (str(desk.id), "09:00-10:00", False),
        (str(desk.id), "09:15-11:00", True),
    ]
