"""Access and refresh tokens. Both are JWTs; the audience claim tells them apart."""

import uuid
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any

import jwt
from pydantic import SecretStr

from montsaya.auth.models import User, UserSession
from montsaya.clock import get_now
from montsaya.errors import ApiError
from montsaya.settings import get_settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=180)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


@dataclass(frozen=True)
class AccessClaims:
    user_id: uuid.UUID
    session_id: uuid.UUID
    expires_at: datetime


@dataclass(frozen=True)
class RefreshClaims:
    user_id: uuid.UUID
    session_id: uuid.UUID
    token_id: uuid.UUID
    # The token that was exchanged for this one.
    parent_token_id: uuid.UUID


def issue_tokens(user: User, session: UserSession) -> TokenPair:
    subject = {"sub": str(user.id), "sid": str(session.id)}
    lineage = {"jti": str(uuid.uuid4()), "parent": str(session.last_used_token_id)}
    return TokenPair(
        access_token=encode_token("access", ACCESS_TOKEN_LIFETIME, {**subject, "role": user.role}),
        refresh_token=encode_token("refresh", REFRESH_TOKEN_LIFETIME, {**subject, **lineage}),
    )


def decode_access_token(token: str) -> AccessClaims:
    claims = decode_token("access", token)
    return AccessClaims(
        user_id=uuid.UUID(claims["sub"]),
        session_id=uuid.UUID(claims["sid"]),
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )


def decode_refresh_token(token: str) -> RefreshClaims:
    claims = decode_token("refresh", token)
    return RefreshClaims(
        user_id=uuid.UUID(claims["sub"]),
        session_id=uuid.UUID(claims["sid"]),
        token_id=uuid.UUID(claims["jti"]),
        parent_token_id=uuid.UUID(claims["parent"]),
    )


def encode_token(audience: str, lifetime: timedelta, claims: dict[str, str]) -> str:
    payload = {**claims, "aud": audience, "exp": get_now() + lifetime}
    return jwt.encode(payload, load_key(get_settings().secret_key), ALGORITHM)


def decode_token(audience: str, token: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            token, load_key(get_settings().secret_key), [ALGORITHM], audience=audience
        )
    except (jwt.InvalidTokenError, UnicodeEncodeError) as error:
        message = f"The {audience} token is invalid or expired."
        raise ApiError(401, "unauthorized", message) from error


@cache
def load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
