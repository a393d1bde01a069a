from uuid import uuid4

import pytest

from floorspot.metadata import metadata
from floorspot.notifications.models import NotificationKind, NotificationRow
from tests.support.times import parse_local_time


@pytest.fixture
def create_office(factory, clock):
    """Return a function that fills a new organisation and returns its caller and its ids by name.

    The caller of every office is the same user, so only the organisation separates their data.
    """

    def create(role):
        organisation = factory.create_organisation()
        caller = factory.create_member(organisation, "caller@example.com", role=role)
        building = factory.create_building(organisation)
        floor = factory.create_floor(building)
        desk = factory.create_desk(floor)
        # In a second building, because a booking would refuse the deletion of the first.
        booked_floor = factory.create_floor(factory.create_building(organisation))
        booking = factory.create_booking(
            caller, factory.create_desk(booked_floor), clock.now(), parse_local_time("10:00")
        )
        notification = NotificationRow(
            org_id=organisation.id,
            user_id=caller.user_id,
            kind=NotificationKind.RESOURCE_DELETED,
            values={"resourceName": desk.name},
            resource_id=desk.id,
            created_at=clock.now(),
        )
        return caller, {
            "org_id": organisation.id,
            "new_id": uuid4(),
            "membership_id": factory.create_member(organisation).id,
            "building_id": building.id,
            "floor_id": floor.id,
            "file_id": floor.plan_file_id,
            "zone_id": factory.create_zone(floor).id,
            "resource_id": desk.id,
            "room_id": factory.create_room(floor).id,
            "booking_id": booking.id,
            "fault_id": factory.create_fault(caller, desk).id,
            "notification_id": factory.save(notification).id,
        }

    return create


@pytest.fixture
def dump_rows(engine):
    """Return a function that reads every row that belongs to an organisation."""
    selects = [
        f"SELECT {table.name}::text FROM {table.name} WHERE org_id = %(org_id)s"
        for table in metadata.sorted_tables
        if "org_id" in table.columns
    ]
    selects.append("SELECT organisations::text FROM organisations WHERE id = %(org_id)s")

    def dump(org_id):
        with engine.connect() as connection:
            return set(connection.exec_driver_sql(" UNION ".join(selects), {"org_id": org_id}))

    return dump
