"""Every router, in matching order: a fixed path must precede a `{parameter}` that matches it."""

from floorspot import health
from floorspot.auth.router import router as auth_router
from floorspot.faults.router import router as faults_router
from floorspot.notifications.router import router as notifications_router
from floorspot.people.router import router as people_router
from floorspot.realtime.router import router as realtime_router

ROUTERS = [
    health.router,
    auth_router,
    faults_router,
    notifications_router,
    realtime_router,
    people_router,
]
