"""Every router, in matching order: a fixed path must precede a `{parameter}` that matches it."""

from floorspot import health

ROUTERS = [
    health.router,
]
