"""Creates bookings."""

from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.bookings import lifecycle
from floorspot.bookings.errors import ResourceNotBookableError, ResourceOutOfServiceError
from floorspot.bookings.intervals import Interval
from floorspot.bookings.listing import build_booking
from floorspot.bookings.locking import lock_and_expire_bookings, lock_member, lock_resources
from floorspot.bookings.models import BookingRow, BookingSource
from floorspot.bookings.publishing import publish_busy_interval
from floorspot.bookings.schemas import Booking, BookingCreate
from floorspot.bookings.storage import insert_booking
from floorspot.bookings.time_rules import resolve_interval, validate_duration, validate_start
from floorspot.errors import NotFoundError
from floorspot.resources.models import ResourceStatus
from floorspot.resources.schemas import LocatedResource


async def create_booking(
    session: AsyncSession, member: Member, request: BookingCreate, now: datetime
) -> Booking:
    interval = resolve_interval(request.start, request.end, now)
    validate_start(interval.start, member, now)
    validate_duration(interval.duration)
    member = await lock_member(session, member)
    resources = await lock_resources(session, member.org_id, [request.resource_id])
    await lock_and_expire_bookings(session, member.id, [request.resource_id], now)
    return await add_booking(session, member, resources[request.resource_id], interval, now)


async def add_booking(
    session: AsyncSession,
    member: Member,
    resource: LocatedResource,
    interval: Interval,
    now: datetime,
    *,
    source: BookingSource = BookingSource.NORMAL,
    is_checked_in: bool = False,
) -> Booking:
    """Store and publish a booking. The caller has locked `member` and `resource`."""
    require_bookable(resource)
    booking = BookingRow(
        org_id=member.org_id,
        floor_id=resource.floor_id,
        resource_id=resource.id,
        resource_type=resource.type,
        membership_id=member.id,
        user_id=member.user_id,
        start=interval.start,
        end=interval.end,
        state=lifecycle.get_initial_state(interval.start, now, is_checked_in=is_checked_in),
        source=source,
        check_in_deadline=interval.start + timedelta(minutes=member.auto_release_minutes),
        reminder_at=lifecycle.get_reminder_time(interval.start, now),
        created_at=now,
    )
    await insert_booking(session, booking, now)
    await publish_busy_interval(session, booking, member)
    return build_booking(booking, resource, now)


def require_bookable(resource: LocatedResource) -> None:
    if resource.is_deleted:
        raise NotFoundError(f"Resource {resource.id} does not exist.")
    if not resource.bookable:
        raise ResourceNotBookableError
    if resource.status == ResourceStatus.OUT_OF_SERVICE:
        raise ResourceOutOfServiceError
