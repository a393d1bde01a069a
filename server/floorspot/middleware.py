from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from floorspot.clock import Clock


class ServerTimeMiddleware:
    """Adds `X-Server-Time`, with which the app corrects a wrong phone clock."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self._app = app
        self._clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_time(message: Message) -> None:
            if message["type"] == "http.response.start":
                server_time = self._clock.now().isoformat(timespec="milliseconds")
                MutableHeaders(scope=message).append("X-Server-Time", server_time)
            await send(message)

        await self._app(scope, receive, send_with_time)
