"""Keeps the demo office in use, through the same services as the API."""

import asyncio
import csv
import logging
from collections import Counter
from collections.abc import Sequence
from contextlib import suppress
from datetime import UTC, datetime, time, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo_office import PENDING_INVITATION_EMAILS, PEOPLE_PATH
from dev.demo_schedule import build_schedule
from dev.logins import EMPLOYEE_EMAIL, TEST_LOGINS
from dev.members import load_member
from floorspot.auth.identity import Member
from floorspot.bookings.actions import check_in_booking
from floorspot.bookings.creation import create_booking
from floorspot.bookings.intervals import Interval, floor_to_step, get_local_date
from floorspot.bookings.lifecycle import CHECK_IN_LEAD_TIME
from floorspot.bookings.models import BookingRow, BookingState
from floorspot.bookings.occupancy import load_busy_intervals
from floorspot.bookings.predicates import ACCEPTS_BOOKINGS, is_active
from floorspot.bookings.schemas import BookingCreate
from floorspot.context import AppContext
from floorspot.database import CONNECTION_ERRORS
from floorspot.errors import DomainError
from floorspot.organisations.models import MembershipRow
from floorspot.resources.models import ResourceRow, ResourceType

logger = logging.getLogger(__name__)

DAY_COUNT = 15
OFF_HOURS_LOOKAHEAD = timedelta(hours=12)
CLOCK_POLL_SECONDS = 0.5
# The employee login's meetings, as (days from today, local hour). It gets no desk.
PAST_MEETINGS = ((-6, 11), (-4, 15), (-3, 10), (-1, 14))
UPCOMING_MEETINGS = ((1, 10), (1, 15), (3, 11))
MEETING_DURATION = timedelta(hours=1)


class DemoOffice(NamedTuple):
    employee: Member | None
    colleagues: list[Member]
    resources: Sequence[ResourceRow]


async def maintain_demo_bookings(context: AppContext) -> None:
    """Top up whenever the clock enters another 15-minute step. Runs until it is cancelled."""
    completed_step = None
    while True:
        step = floor_to_step(context.clock.now())
        if step != completed_step:
            try:
                await top_up_demo_bookings(context)
                completed_step = step
            except CONNECTION_ERRORS:
                logger.warning("Demo bookings postponed: the database is unavailable.")
        await asyncio.sleep(CLOCK_POLL_SECONDS)


async def top_up_demo_bookings(context: AppContext, day_count: int = DAY_COUNT) -> None:
    """Check colleagues in, and add the scheduled bookings of `day_count` days that are missing."""
    now = context.clock.now()
    async with context.session_factory() as session:
        office = await _load_office(session)
    if not office.colleagues:
        return
    await _check_in_colleagues(context, office.colleagues, now)
    if office.employee:
        await _book_employee_meetings(context, office.employee, office.resources, now)
    for day_index in range(day_count):
        if floor_to_step(context.clock.now()) != floor_to_step(now):
            return
        await _book_day(context, office, day_index, now)


async def _load_office(session: AsyncSession) -> DemoOffice:
    """The demo office is the organisation that has most of the demo people."""
    people = csv.DictReader(PEOPLE_PATH.read_text(encoding="utf-8").splitlines())
    emails = {person["email"] for person in people} - set(PENDING_INVITATION_EMAILS)
    result = await session.exec(
        select(MembershipRow)
        .where(col(MembershipRow.email).in_(emails), col(MembershipRow.deleted_at).is_(None))
        .order_by(MembershipRow.email)
    )
    rows = result.all()
    member_counts = Counter(row.org_id for row in rows)
    org_id = max(member_counts, key=member_counts.get, default=None)
    members = [await load_member(session, row.id) for row in rows if row.org_id == org_id]
    resources = await session.exec(
        select(ResourceRow)
        .where(ResourceRow.org_id == org_id, ACCEPTS_BOOKINGS)
        .order_by(ResourceRow.name)
    )
    return DemoOffice(
        employee=next((member for member in members if member.email == EMPLOYEE_EMAIL), None),
        colleagues=[member for member in members if member.email not in TEST_LOGINS.values()],
        resources=resources.all(),
    )


async def _check_in_colleagues(
    context: AppContext, colleagues: Sequence[Member], now: datetime
) -> None:
    colleagues_by_id = {colleague.id: colleague for colleague in colleagues}
    statement = select(BookingRow.id, BookingRow.membership_id).where(
        col(BookingRow.membership_id).in_(colleagues_by_id),
        BookingRow.state == BookingState.BOOKED,
        BookingRow.start <= now + CHECK_IN_LEAD_TIME,
        is_active(now),
    )
    async with context.session_factory() as session:
        due_bookings = (await session.exec(statement)).all()
    for booking_id, membership_id in due_bookings:
        with suppress(DomainError):
            async with context.session_factory.begin() as session:
                await check_in_booking(session, colleagues_by_id[membership_id], booking_id, now)


async def _book_employee_meetings(
    context: AppContext, employee: Member, resources: Sequence[ResourceRow], now: datetime
) -> None:
    """Add a history once, and upcoming meetings whenever no booking in any state lies ahead."""
    async with context.session_factory() as session:
        result = await session.exec(
            select(BookingRow.start).where(BookingRow.membership_id == employee.id)
        )
        starts = result.all()
    if any(start > now for start in starts):
        return

    rooms = [room for room in resources if room.type == ResourceType.ROOM and room.capacity > 1]
    today = get_local_date(now, employee.timezone)
    meetings = UPCOMING_MEETINGS if starts else PAST_MEETINGS + UPCOMING_MEETINGS
    for index, (day_offset, hour) in enumerate(meetings):
        local_date = today + timedelta(days=day_offset)
        start = datetime.combine(local_date, time(hour), employee.timezone).astimezone(UTC)
        interval = Interval(start, start + MEETING_DURATION)
        for room in rooms[index:] + rooms[:index]:
            # A past meeting is booked as of its start, which checks it in.
            if await _try_booking(context, employee, room.id, interval, min(start, now)):
                break


async def _book_day(context: AppContext, office: DemoOffice, day_index: int, now: datetime) -> None:
    local_date = get_local_date(now, office.colleagues[0].timezone) + timedelta(days=day_index)
    schedule = [
        booking
        for booking in build_schedule(local_date, office.colleagues, office.resources)
        if booking.interval.end > now
        and (not booking.is_off_hours or booking.interval.start < now + OFF_HOURS_LOOKAHEAD)
    ]
    if not schedule:
        return
    window = Interval(schedule[0].interval.start, max(item.interval.end for item in schedule))
    async with context.session_factory() as session:
        resource_ids = {booking.resource_id for booking in schedule}
        busy = await load_busy_intervals(session, resource_ids, window, now)

    for member, resource_id, (start, end), _ in schedule:
        remaining = Interval(max(start, floor_to_step(now)), end)
        if not any(
            other.start < end and other.end > remaining.start for other in busy[resource_id]
        ):
            await _try_booking(context, member, resource_id, remaining, now)


async def _try_booking(
    context: AppContext, member: Member, resource_id: UUID, interval: Interval, now: datetime
) -> bool:
    """Return False if a rule refuses the booking, as when a tester holds the resource."""
    request = BookingCreate(resource_id=resource_id, start=interval.start, end=interval.end)
    try:
        async with context.session_factory.begin() as session:
            await create_booking(session, member, request, now)
    except DomainError:
        return False
    return True
