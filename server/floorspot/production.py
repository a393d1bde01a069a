"""The production entry: the application with its real services."""

import gc

from fastapi import FastAPI

from floorspot.clock import SystemClock
from floorspot.mail import SmtpMailer
from floorspot.main import create_app
from floorspot.notifications.push import WebSocketPushGateway
from floorspot.settings import ProductionSettings, load_settings


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    app = create_app(settings, SmtpMailer(settings), WebSocketPushGateway(), SystemClock())
    # Modules, routes and schemas are never freed. Scanning them would stall every request.
    gc.collect()
    gc.freeze()
    return app
