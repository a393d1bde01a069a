from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from pydantic import SecretStr

from floorspot.auth.models import AuthSessionRow
from floorspot.auth.tokens import decode_token, encode_token
from floorspot.errors import UnauthenticatedError

SECRET_KEY = SecretStr("a" * 32)


@pytest.fixture
def auth_session():
    return AuthSessionRow(user_id=uuid4(), expires_at=datetime.now(UTC) + timedelta(days=1))


@pytest.fixture
def verified_token(auth_session):
    token = encode_token(auth_session, SECRET_KEY)
    assert decode_token(token, SECRET_KEY) == auth_session.id
    return token


def test_verified_token_is_refused_after_its_expiry(auth_session, verified_token, monkeypatch):
    monkeypatch.setattr("time.time", auth_session.expires_at.timestamp)

    with pytest.raises(UnauthenticatedError):
        decode_token(verified_token, SECRET_KEY)


def test_verified_token_is_refused_with_another_key(verified_token):
    with pytest.raises(UnauthenticatedError):
        decode_token(verified_token, SecretStr("b" * 32))
