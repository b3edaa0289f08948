"""Starting, refreshing, checking and revoking sessions."""

import uuid
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import bindparam, delete, select, update

from montsaya.auth.models import Role, User, UserSession
from montsaya.auth.signals import session_revoked
from montsaya.auth.tokens import TokenPair, decode_access_token, decode_refresh_token, issue_tokens
from montsaya.clock import get_now
from montsaya.errors import ApiError
from montsaya.extensions import db

# Every request runs it, and building a statement takes as long as executing this one.
SELECT_SESSION_ROLE = (
    select(User.role)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"), User.deleted_at.is_(None))
)


@dataclass(frozen=True)
class Identity:
    user_id: uuid.UUID
    # The stored role, because the token's role claim can be 15 minutes old.
    role: Role
    session_id: uuid.UUID
    expires_at: datetime


def start_session(user: User) -> TokenPair:
    session = UserSession(user_id=user.id)
    db.session.add(session)
    db.session.commit()
    return issue_tokens(user, session)


def authenticate(access_token: str) -> Identity:
    """Check the token against the database, so that a revocation applies at once."""
    claims = decode_access_token(access_token)
    role = db.session.connection().scalar(SELECT_SESSION_ROLE, {"session_id": claims.session_id})
    if role is None:
        raise create_revoked_error(claims.user_id)
    return Identity(claims.user_id, role, claims.session_id, claims.expires_at)


def refresh_session(refresh_token: str) -> TokenPair:
    """Exchange a refresh token for a new pair.

    The token that was exchanged last stays valid until one of its successors is used, because
    the response may have been lost. Any other reuse means that the token was copied.
    """
    claims = decode_refresh_token(refresh_token)
    session = db.session.scalar(
        update(UserSession)
        .where(
            UserSession.id == claims.session_id,
            UserSession.last_used_token_id.in_([claims.parent_token_id, claims.token_id]),
        )
        .values(last_used_token_id=claims.token_id, last_used_at=get_now())
        .returning(UserSession)
    )
    user = db.session.get(User, claims.user_id)
    if session is None or user is None or user.deleted_at is not None:
        revoke_session(claims.user_id, claims.session_id)
        raise create_revoked_error(claims.user_id)
    db.session.commit()
    return issue_tokens(user, session)


def end_session(refresh_token: str) -> None:
    """Sign out. An invalid or expired token has no session to end, which is not an error."""
    try:
        claims = decode_refresh_token(refresh_token)
    except ApiError:
        return
    revoke_session(claims.user_id, claims.session_id)


def revoke_session(user_id: uuid.UUID, session_id: uuid.UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    db.session.commit()
    session_revoked.send(user_id=user_id, session_id=session_id)


def create_revoked_error(user_id: uuid.UUID) -> ApiError:
    # A missing row is not a deletion: after a database restore the app must keep its recipes.
    if db.session.scalar(select(User.deleted_at).where(User.id == user_id)) is not None:
        return ApiError(401, "account_deleted", "The account was deleted.")
    return ApiError(401, "unauthorized", "The session was revoked.")
