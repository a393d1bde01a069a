"""Periodic jobs. Every worker runs them, so a job claims its rows by conditional update."""

import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.jobs import prune_credentials
from floorspot.bookings.expiry import expire_bookings
from floorspot.context import AppContext
from floorspot.database import CONNECTION_ERRORS
from floorspot.files.pruning import prune_unused_files
from floorspot.idempotency.service import prune_idempotency_keys
from floorspot.notifications.reminders import send_reminders

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    function: Callable[[AsyncSession, datetime], Awaitable[object]]
    interval: timedelta


JOBS = [
    Job(expire_bookings, timedelta(seconds=5)),
    Job(send_reminders, timedelta(seconds=5)),
    Job(prune_credentials, timedelta(minutes=10)),
    Job(prune_unused_files, timedelta(hours=1)),
    Job(prune_idempotency_keys, timedelta(minutes=10)),
]


async def run_job(context: AppContext, job: Job) -> None:
    try:
        async with context.session_factory() as session:
            await job.function(session, context.clock.now())
            await session.commit()
    except CONNECTION_ERRORS:
        logger.warning("Job %s postponed: the database is unavailable.", job.function.__name__)


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in JOBS:
        scheduler.add_job(
            run_job,
            "interval",
            args=(context, job),
            name=job.function.__name__,
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )
    return scheduler
