"""The production entry: the application with its real services."""

from fastapi import FastAPI

from floorspot.clock import SystemClock
from floorspot.mail import SmtpMailer
from floorspot.main import create_app
from floorspot.notifications.push import WebSocketPushGateway
from floorspot.settings import ProductionSettings, load_settings


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    return create_app(settings, SmtpMailer(settings), WebSocketPushGateway(), SystemClock())
