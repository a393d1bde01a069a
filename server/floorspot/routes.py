"""Every router, in matching order: a fixed path must precede a `{parameter}` that matches it."""

from floorspot import health
from floorspot.auth.router import router as auth_router
from floorspot.availability.router import router as availability_router
from floorspot.bookings.router import router as bookings_router
from floorspot.faults.router import router as faults_router
from floorspot.files.router import router as files_router
from floorspot.floors.admin_router import router as floors_admin_router
from floorspot.floors.router import router as floors_router
from floorspot.notifications.router import router as notifications_router
from floorspot.organisations.router import router as organisations_router
from floorspot.people.router import router as people_router
from floorspot.realtime.router import router as realtime_router
from floorspot.resources.admin_router import router as resources_admin_router
from floorspot.resources.router import router as resources_router

ROUTERS = [
    health.router,
    auth_router,
    availability_router,
    bookings_router,
    faults_router,
    files_router,
    floors_router,
    floors_admin_router,
    notifications_router,
    organisations_router,
    realtime_router,
    resources_router,
    resources_admin_router,
    people_router,
]
