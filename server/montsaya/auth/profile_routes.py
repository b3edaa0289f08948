from typing import Any

from montsaya.api import Blueprint
from montsaya.auth import schemas
from montsaya.auth.guards import load_current_user, require_user
from montsaya.auth.models import User
from montsaya.clock import get_now
from montsaya.extensions import db

blueprint = Blueprint("profile", __name__)


@blueprint.get("/profile")
@require_user
@blueprint.response(200, schemas.ProfileSchema)
def get_profile() -> User:
    """Return the signed-in user's profile."""
    return load_current_user()


@blueprint.patch("/profile")
@require_user
@blueprint.arguments(schemas.ProfileUpdateSchema)
@blueprint.response(200, schemas.ProfileSchema)
def update_profile(changes: dict[str, Any]) -> User:
    """Change the given fields. The disclaimer keeps the time of its first acceptance."""
    user = load_current_user()
    if "language" in changes:
        user.language = changes["language"]
    if "display_name" in changes:
        user.display_name = changes["display_name"] or None
    if "disclaimer_accepted" in changes and user.disclaimer_accepted_at is None:
        user.disclaimer_accepted_at = get_now()
    db.session.commit()
    return user
