"""Session tokens: signed JWTs that name a revocable `AuthSessionRow`."""

import time
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from floorspot.auth.models import AuthSessionRow
from floorspot.errors import UnauthenticatedError

ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 10_000


def encode_token(auth_session: AuthSessionRow, secret_key: SecretStr) -> str:
    claims = {"sid": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, _load_key(secret_key), ALGORITHM)


def decode_token(token: str, secret_key: SecretStr) -> UUID:
    """Return the session id of a correctly signed, unexpired `token`."""
    auth_session_id, expiry_timestamp = _verify_token(token, secret_key)
    if time.time() >= expiry_timestamp:
        raise UnauthenticatedError
    return auth_session_id


@lru_cache(VERIFIED_TOKEN_CACHE_SIZE)
def _verify_token(token: str, secret_key: SecretStr) -> tuple[UUID, int]:
    """Return the session id and the expiry. Only valid tokens are cached, and they can expire."""
    try:
        claims = jwt.decode(
            token, _load_key(secret_key), [ALGORITHM], options={"require": ["exp", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    return UUID(claims["sid"]), claims["exp"]


@cache
def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
