"""Session tokens: signed JWTs that name a revocable `AuthSessionRow`."""

from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from floorspot.auth.models import AuthSessionRow
from floorspot.errors import UnauthenticatedError

ALGORITHM = "HS256"


def encode_token(auth_session: AuthSessionRow, secret_key: SecretStr) -> str:
    claims = {"sid": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, _load_key(secret_key), ALGORITHM)


def decode_token(token: str, secret_key: SecretStr) -> UUID:
    """Return the session id of a correctly signed, unexpired `token`."""
    try:
        claims = jwt.decode(
            token, _load_key(secret_key), [ALGORITHM], options={"require": ["exp", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    return UUID(claims["sid"])


@cache
def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
