"""Gives a request that repeats an `Idempotency-Key` the result of the first."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Header, Request
from sqlmodel import bindparam, col, delete, select, text, update
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.dependencies import CurrentMember
from floorspot.dependencies import Now, SessionDep
from floorspot.idempotency.models import IdempotencyKeyRow
from floorspot.schemas import Schema

DEFAULT_RETENTION = timedelta(days=1)

ResponseT = TypeVar("ResponseT", bound=Schema)

_HAS_PRIMARY_KEY = (
    (col(IdempotencyKeyRow.membership_id) == bindparam("member_id"))
    & (col(IdempotencyKeyRow.path) == bindparam("route"))
    & (col(IdempotencyKeyRow.key) == bindparam("given_key"))
)
# Text, because SQLAlchemy compiles `postgresql.insert()` anew for every execution.
_INSERT_KEY = text(
    "INSERT INTO idempotency_keys (membership_id, path, key, expires_at) "
    "VALUES (:member_id, :route, :given_key, :expires_at) ON CONFLICT DO NOTHING RETURNING key"
)
_SELECT_RESPONSE = select(IdempotencyKeyRow.response_json).where(_HAS_PRIMARY_KEY)
_STORE_RESPONSE = update(IdempotencyKeyRow).where(_HAS_PRIMARY_KEY)


@dataclass(frozen=True)
class Idempotency:
    session: AsyncSession
    membership_id: UUID
    path: str
    key: str | None
    now: datetime

    async def run_once(
        self,
        response_type: type[ResponseT],
        operation: Callable[[], Awaitable[ResponseT]],
        retention: timedelta | None = DEFAULT_RETENTION,
    ) -> ResponseT:
        """Return the stored response for this key, or run `operation` and store its response.

        The key is written in the same transaction as the operation: a concurrent duplicate waits
        for it, and a failure frees it. `operation` must therefore neither commit nor roll back,
        except to a savepoint. With `retention=None` the key never expires.
        """
        if self.key is None:
            return await operation()

        connection = await self.session.connection()
        expires_at = self.now + retention if retention else None
        primary_key = {"member_id": self.membership_id, "route": self.path, "given_key": self.key}
        if await connection.scalar(_INSERT_KEY, {**primary_key, "expires_at": expires_at}) is None:
            stored = await connection.execute(_SELECT_RESPONSE, primary_key)
            return response_type.model_validate_json(stored.scalar_one() or "")

        response = await operation()
        await connection.execute(
            _STORE_RESPONSE, {**primary_key, "response_json": response.model_dump_json()}
        )
        return response


async def _get_idempotency(
    request: Request,
    session: SessionDep,
    member: CurrentMember,
    now: Now,
    key: Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[ -~]{1,200}$")] = None,
) -> Idempotency:
    return Idempotency(session, member.id, request.scope["path"], key, now)


IdempotencyDep = Annotated[Idempotency, Depends(_get_idempotency)]


async def prune_idempotency_keys(session: AsyncSession, now: datetime) -> None:
    await session.exec(delete(IdempotencyKeyRow).where(col(IdempotencyKeyRow.expires_at) < now))
