from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from floorspot.clock import Clock
from floorspot.error_handlers import render_error
from floorspot.errors import PayloadTooLargeError


class ResponseHeadersMiddleware:
    """Adds `X-Server-Time`, which corrects a wrong phone clock, and a default `Cache-Control`."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self._app = app
        self._clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                server_time = self._clock.now().isoformat(timespec="milliseconds")
                headers = MutableHeaders(scope=message)
                headers.append("X-Server-Time", server_time)
                # Signing out cannot clear the HTTP cache of the phone's operating system.
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        await self._app(scope, receive, send_with_headers)


class PayloadTooLargeMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses the error handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if _is_plain_text_413(message):
                is_replaced = True
                await render_error(PayloadTooLargeError())(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_or_replace)


def _is_plain_text_413(message: Message) -> bool:
    if message.get("status") != PayloadTooLargeError.status_code:
        return False
    return Headers(scope=message)["Content-Type"].startswith("text/plain")
