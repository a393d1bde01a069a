"""The exclusion constraints, tested in SQL because `alembic check` does not compare them."""

from uuid import uuid4

import psycopg
import pytest

from floorspot.bookings.models import DESK_OVERLAP_CONSTRAINT, RESOURCE_OVERLAP_CONSTRAINT
from tests.support.times import parse_local_time

INSERT_SQL = """
    INSERT INTO bookings (
        id, org_id, floor_id, resource_id, resource_type, membership_id, user_id,
        start, "end", state, source, check_in_deadline, is_reminder_sent, created_at
    )
    SELECT %(id)s, r.org_id, r.floor_id, r.id, r.type, m.id, m.user_id,
           %(start)s, %(end)s, %(state)s, 'normal', %(end)s, false, now()
    FROM resources r, memberships m WHERE r.id = %(resource_id)s AND m.id = %(membership_id)s
"""


@pytest.fixture
def insert_booking(database_url):
    """Return a function that inserts a row and returns the violated constraint's name, if any."""
    with psycopg.connect(database_url, autocommit=True) as connection:

        def insert(member, resource, start, end, state="booked"):
            parameters = {
                "id": uuid4(),
                "membership_id": member.id,
                "resource_id": resource.id,
                "start": parse_local_time(start),
                "end": parse_local_time(end),
                "state": state,
            }
            try:
                assert connection.execute(INSERT_SQL, parameters).rowcount == 1
            except psycopg.errors.ExclusionViolation as error:
                return error.diag.constraint_name
            return None

        yield insert


IS_HOLDING_BY_STATE = {
    "booked": True,
    "checkedIn": True,
    "released": False,
    "autoReleased": False,
    "completed": False,
}


@pytest.mark.parametrize(("state", "is_holding"), IS_HOLDING_BY_STATE.items())
def test_resource_constraint(insert_booking, employee, admin, room, state, is_holding):
    insert_booking(employee, room, "09:00", "10:00", state)

    violated = insert_booking(admin, room, "09:45", "11:00")

    assert violated == (RESOURCE_OVERLAP_CONSTRAINT if is_holding else None)


@pytest.mark.parametrize(("state", "is_holding"), IS_HOLDING_BY_STATE.items())
def test_desk_constraint(insert_booking, employee, desk, other_desk, state, is_holding):
    insert_booking(employee, desk, "09:00", "10:00", state)

    violated = insert_booking(employee, other_desk, "09:45", "11:00")

    assert violated == (DESK_OVERLAP_CONSTRAINT if is_holding else None)


def test_both_constraints_treat_intervals_as_half_open(insert_booking, employee, desk):
    insert_booking(employee, desk, "09:00", "10:00")

    assert insert_booking(employee, desk, "10:00", "11:00") is None


def test_desk_constraint_ignores_rooms(factory, insert_booking, employee, floor, desk, room):
    insert_booking(employee, desk, "09:00", "10:00")
    insert_booking(employee, room, "09:00", "10:00")

    assert insert_booking(employee, factory.create_room(floor), "09:00", "10:00") is None
