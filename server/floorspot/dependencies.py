from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.context import AppContext
from floorspot.mail import Mailer


def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def _open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = get_context(connection)
    if connection.scope["method"] == "GET":
        async with context.read_session_factory() as session:
            yield session
    else:
        async with context.session_factory() as session:
            yield session
            await session.commit()


async def _get_now(connection: HTTPConnection) -> datetime:
    return get_context(connection).clock.now()


async def _get_mailer(connection: HTTPConnection) -> Mailer:
    return get_context(connection).mailer


SessionDep = Annotated[AsyncSession, Depends(_open_session, scope="function")]
"""Commits after the handler returns and before the response is sent; rolls back on an error.

A GET has no transaction, so its handler must neither write nor lock rows.
"""

Now = Annotated[datetime, Depends(_get_now)]
MailerDep = Annotated[Mailer, Depends(_get_mailer)]
