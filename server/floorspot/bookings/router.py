from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from floorspot.auth.dependencies import CurrentMember
from floorspot.bookings import actions, creation, listing, panic
from floorspot.bookings.schemas import (
    Booking,
    BookingCreate,
    BookingScope,
    DeskSwitch,
    PanicBookingCreate,
)
from floorspot.dependencies import Now, SessionDep
from floorspot.idempotency.service import IdempotencyDep
from floorspot.pagination import DEFAULT_LIMIT, Cursor, Limit, Page

router = APIRouter(prefix="/bookings", tags=["bookings"])


@router.get("")
async def list_bookings(
    session: SessionDep,
    member: CurrentMember,
    now: Now,
    mine: Annotated[int, Query(ge=1, le=1, description="Only own bookings can be listed.")] = 1,
    scope: BookingScope | None = None,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_LIMIT,
) -> Page[Booking]:
    """Upcoming bookings come soonest first. Past bookings, and both together, newest first."""
    return await listing.list_bookings(session, member, scope, cursor, limit, now)


@router.post("", status_code=201)
async def create_booking(
    body: BookingCreate,
    session: SessionDep,
    member: CurrentMember,
    now: Now,
    idempotency: IdempotencyDep,
) -> Booking:
    return await idempotency.run_once(
        Booking, lambda: creation.create_booking(session, member, body, now)
    )


@router.post("/panic", status_code=201)
async def create_panic_booking(
    body: PanicBookingCreate,
    session: SessionDep,
    member: CurrentMember,
    now: Now,
    idempotency: IdempotencyDep,
) -> Booking:
    """Book the nearest free room of the current building for 30 minutes from now."""
    return await idempotency.run_once(
        Booking, lambda: panic.create_panic_booking(session, member, body.floor_id, now)
    )


@router.post("/{booking_id}/checkin")
async def check_in_booking(
    booking_id: UUID,
    session: SessionDep,
    member: CurrentMember,
    now: Now,
    idempotency: IdempotencyDep,
) -> Booking:
    return await idempotency.run_once(
        Booking, lambda: actions.check_in_booking(session, member, booking_id, now)
    )


@router.post("/{booking_id}/release")
async def release_booking(
    booking_id: UUID,
    session: SessionDep,
    member: CurrentMember,
    now: Now,
    idempotency: IdempotencyDep,
) -> Booking:
    return await idempotency.run_once(
        Booking, lambda: actions.release_booking(session, member, booking_id, now)
    )


@router.post("/{booking_id}/extend")
async def extend_booking(
    booking_id: UUID,
    session: SessionDep,
    member: CurrentMember,
    now: Now,
    idempotency: IdempotencyDep,
) -> Booking:
    """Move the end 30 minutes later."""
    return await idempotency.run_once(
        Booking, lambda: actions.extend_booking(session, member, booking_id, now)
    )


@router.post("/{booking_id}/switch")
async def switch_desk(
    booking_id: UUID,
    body: DeskSwitch,
    session: SessionDep,
    member: CurrentMember,
    now: Now,
    idempotency: IdempotencyDep,
) -> Booking:
    """Release the booking and return a new one for its remaining time, or change nothing."""
    return await idempotency.run_once(
        Booking, lambda: actions.switch_desk(session, member, booking_id, body.resource_id, now)
    )
