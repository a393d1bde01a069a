from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.clock import AdjustableClock
from dev.mail import ConsoleMailer
from dev.router import router
from floorspot.main import create_app
from floorspot.notifications.push import WebSocketPushGateway
from floorspot.settings import Settings

# Fixed, so that a restart signs nobody out.
SECRET_KEY = "floorspot-development-key-not-for-production"

# The browser preview, opened on this computer or at its address in a private network.
PREVIEW_ORIGIN_PATTERN = (
    r"http://(localhost|\[::1\]|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})"
    r"(:\d+)?"
)


def create_dev_app(database_url: str, run_jobs: bool = True) -> FastAPI:
    settings = Settings(
        database_url=database_url, database_pool_size=5, secret_key=SECRET_KEY, run_jobs=run_jobs
    )
    app = create_app(settings, ConsoleMailer(), WebSocketPushGateway(), AdjustableClock())
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "X-Server-Time"],
    )
    return app
