from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette_compress import CompressMiddleware

from floorspot.clock import Clock
from floorspot.context import AppContext, create_context
from floorspot.error_handlers import ErrorResponse, add_error_handlers
from floorspot.jobs import create_scheduler
from floorspot.mail import Mailer
from floorspot.middleware import PayloadTooLargeMiddleware, ResponseHeadersMiddleware
from floorspot.notifications.push import PushGateway
from floorspot.routes import ROUTERS
from floorspot.settings import Settings

MAX_BODY_BYTES = 1024 * 1024
"""The default limit. Upload routes pass their own `max_body_size`."""


def create_api() -> FastAPI:
    """Return the routes without their runtime services, which suffices for the OpenAPI file."""
    app = FastAPI(
        title="Floorspot",
        version="1.0.0",
        lifespan=_run_background_services,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        docs=None,
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(
    settings: Settings, mailer: Mailer, push_gateway: PushGateway, clock: Clock
) -> FastAPI:
    app = create_api()
    app.state.context = create_context(settings, mailer, push_gateway, clock)
    # Each middleware wraps those added before it.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(PayloadTooLargeMiddleware)
    app.add_middleware(CompressMiddleware, minimum_size=1024, zstd_level=1, brotli_quality=2)
    app.add_middleware(ResponseHeadersMiddleware, clock=clock)
    return app


@asynccontextmanager
async def _run_background_services(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with AsyncExitStack() as stack:
        stack.push_async_callback(context.engine.dispose)
        await stack.enter_async_context(context.event_hub.run())
        if context.settings.run_jobs:
            scheduler = create_scheduler(context)
            scheduler.start()
            stack.callback(scheduler.shutdown)
        yield
