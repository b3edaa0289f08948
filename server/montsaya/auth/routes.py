from dataclasses import asdict
from typing import Any

from montsaya.api import Blueprint
from montsaya.auth import codes, schemas, sessions
from montsaya.auth.tokens import TokenPair
from montsaya.auth.users import get_or_create_user, get_previous_account_state
from montsaya.extensions import limiter

blueprint = Blueprint("auth", __name__)

# Flood guards per address and route. A carrier puts many users behind one address, so the limits
# that protect an account are those per phone number in codes.py.
CODE_FLOOD_LIMIT = "120/minute;1200/hour"
TOKEN_FLOOD_LIMIT = "600/minute"


@blueprint.post("/auth/code")
@limiter.limit(CODE_FLOOD_LIMIT)
@blueprint.arguments(schemas.CodeRequestSchema)
@blueprint.response(200, schemas.CodeResponseSchema)
def request_code(body: dict[str, Any]) -> dict[str, int]:
    """Send a sign-in code by SMS."""
    codes.send_code(body["phone"], body["language"])
    return {
        "resend_after_seconds": codes.RESEND_INTERVAL.seconds,
        "expires_in_seconds": codes.CODE_LIFETIME.seconds,
    }


@blueprint.post("/auth/verify")
@limiter.limit(TOKEN_FLOOD_LIMIT)
@blueprint.arguments(schemas.VerifyRequestSchema)
@blueprint.response(200, schemas.VerifyResponseSchema)
def verify_code(body: dict[str, Any]) -> dict[str, Any]:
    """Exchange a code for tokens. A first sign-in creates the profile."""
    codes.consume_code(body["phone"], body["code"])
    user = get_or_create_user(body["phone"], body["language"])
    return {
        **asdict(sessions.start_session(user)),
        "profile": user,
        "previous_account_state": get_previous_account_state(body.get("previous_user_id")),
    }


@blueprint.post("/auth/refresh")
@limiter.limit(TOKEN_FLOOD_LIMIT)
@blueprint.arguments(schemas.RefreshTokenRequestSchema)
@blueprint.response(200, schemas.TokenPairSchema)
def refresh_tokens(body: dict[str, str]) -> TokenPair:
    """Exchange a refresh token for a new pair of tokens."""
    return sessions.refresh_session(body["refresh_token"])


@blueprint.post("/auth/sign-out")
@limiter.limit(TOKEN_FLOOD_LIMIT)
@blueprint.arguments(schemas.RefreshTokenRequestSchema)
@blueprint.response(204)
def sign_out(body: dict[str, str]) -> None:
    """Revoke this device's tokens."""
    sessions.end_session(body["refresh_token"])
