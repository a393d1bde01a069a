"""One-time sign-in codes. Their lifetime follows the database's clock, which all hosts share."""

import hmac
import secrets
import unicodedata
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy import ColumnElement
from sqlmodel import col, delete, func, insert, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.models import SignInCodeRow
from floorspot.errors import DomainError, RateLimitedError

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5
RATE_LIMIT_WINDOW = timedelta(minutes=15)
MAX_UNUSED_CODES_PER_EMAIL = 5
MAX_UNUSED_CODES_PER_CLIENT_IP = 500


class InvalidCodeError(DomainError):
    code = "invalid_code"
    message = "The code is wrong, expired, superseded or already used."


async def create_code(
    session: AsyncSession, email: str, client_ip: str, secret_key: SecretStr
) -> str:
    """Store and return a code that supersedes the earlier ones for `email`."""
    # Serialises requests for one address, so that concurrent ones cannot pass its limit.
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))
    await _check_rate_limit(session, col(SignInCodeRow.email) == email, MAX_UNUSED_CODES_PER_EMAIL)
    await _check_rate_limit(
        session, col(SignInCodeRow.client_ip) == client_ip, MAX_UNUSED_CODES_PER_CLIENT_IP
    )
    code = "".join(secrets.choice("0123456789") for _ in range(CODE_LENGTH))
    await session.exec(
        insert(SignInCodeRow).values(
            email=email,
            client_ip=client_ip,
            code_hash=_hash_code(email, code, secret_key),
            created_at=func.clock_timestamp(),
        )
    )
    return code


async def discard_code(session: AsyncSession, email: str, code: str, secret_key: SecretStr) -> None:
    """Delete an undelivered code, so that it neither supersedes another nor counts as a request."""
    await session.exec(
        delete(SignInCodeRow).where(
            col(SignInCodeRow.email) == email,
            col(SignInCodeRow.code_hash) == _hash_code(email, code, secret_key),
            # A code that was guessed at keeps counting, or an SMTP outage would lift the limit.
            col(SignInCodeRow.attempt_count) == 0,
        )
    )


async def redeem_code(session: AsyncSession, email: str, code: str, secret_key: SecretStr) -> bool:
    """Count an attempt at the newest code for `email` and return whether `code` matched it."""
    newest_code_id = (
        select(SignInCodeRow.id)
        .where(SignInCodeRow.email == email)
        .order_by(col(SignInCodeRow.created_at).desc())
        .limit(1)
        .scalar_subquery()
    )
    is_match = col(SignInCodeRow.code_hash) == _hash_code(email, _clean_code(code), secret_key)
    result = await session.exec(
        update(SignInCodeRow)
        .where(
            col(SignInCodeRow.id) == newest_code_id,
            ~col(SignInCodeRow.is_used),
            col(SignInCodeRow.attempt_count) < MAX_ATTEMPTS,
            col(SignInCodeRow.created_at) > func.now() - CODE_LIFETIME,
        )
        .values(attempt_count=SignInCodeRow.attempt_count + 1, is_used=is_match)
        .returning(col(SignInCodeRow.is_used))
    )
    return bool(result.scalar())


async def delete_expired_codes(session: AsyncSession) -> None:
    await session.exec(
        delete(SignInCodeRow).where(col(SignInCodeRow.created_at) < func.now() - RATE_LIMIT_WINDOW)
    )


async def _check_rate_limit(
    session: AsyncSession, condition: ColumnElement[bool], limit: int
) -> None:
    result = await session.exec(
        select(func.count()).where(
            condition,
            ~col(SignInCodeRow.is_used),
            col(SignInCodeRow.created_at) > func.now() - RATE_LIMIT_WINDOW,
        )
    )
    if result.one() >= limit:
        window_seconds = int(RATE_LIMIT_WINDOW.total_seconds())
        raise RateLimitedError(
            f"At most {limit} unused codes may be requested in {window_seconds} seconds.",
            retry_after_seconds=window_seconds,
        )


def _clean_code(code: str) -> str:
    """Drop the spaces, dashes and invisible characters that pasted text carries."""
    return "".join(char for char in unicodedata.normalize("NFKC", code) if char.isalnum())


def _hash_code(email: str, code: str, secret_key: SecretStr) -> str:
    key = secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{email} {code}".encode(), "sha256").hex()
