from datetime import datetime

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.bookings.expiry import JOB_BATCH_SIZE, select_for_update
from floorspot.bookings.models import BookingRow
from floorspot.bookings.predicates import IS_HOLDING
from floorspot.bookings.publishing import notify_holder
from floorspot.notifications.models import NotificationKind


async def send_reminders(session: AsyncSession, now: datetime) -> None:
    """Remind holders of bookings that are due and have not started.

    A booking is locked and marked in the transaction that stores its reminder, so concurrent
    workers send it once.
    """
    is_due = (
        IS_HOLDING
        & ~col(BookingRow.is_reminder_sent)
        & (col(BookingRow.reminder_at) <= now)
        & (col(BookingRow.start) > now)
    )
    statement = select_for_update(is_due, skip_locked=True).limit(JOB_BATCH_SIZE)
    while batch := (await session.exec(statement)).all():
        for booking, resource_name in batch:
            booking.is_reminder_sent = True
            kind = NotificationKind.BOOKING_REMINDER
            await notify_holder(session, booking, kind, resource_name, now)
        await session.commit()
