"""View decorators. They go directly below the route, so that they run before body parsing."""

from collections.abc import Callable
from functools import wraps
from typing import Any, cast

from flask import g, request

from montsaya.api import Blueprint
from montsaya.auth.models import Role, User
from montsaya.auth.sessions import authenticate
from montsaya.errors import ApiError

View = Callable[..., Any]


def get_current_user() -> User:
    return cast(User, g.user)


def require_user(view: View) -> View:
    @Blueprint.doc(security=[{"accessToken": []}], responses={401: "UNAUTHORIZED"})
    @wraps(view)
    def guarded_view(*args: Any, **kwargs: Any) -> Any:
        authorization = request.authorization
        if authorization is None or authorization.type != "bearer" or not authorization.token:
            raise ApiError(401, "unauthorized", "The Authorization header has no bearer token.")
        g.user = authenticate(authorization.token).user
        g.user_id = g.user.id
        return view(*args, **kwargs)

    return cast(View, guarded_view)


def require_editor(view: View) -> View:
    @Blueprint.doc(responses={403: "FORBIDDEN"})
    @wraps(view)
    def guarded_view(*args: Any, **kwargs: Any) -> Any:
        # The token's role claim can be 15 minutes old, so the stored role decides.
        if get_current_user().role != Role.EDITOR:
            raise ApiError(403, "forbidden", "The route requires the editor role.")
        return view(*args, **kwargs)

    return require_user(guarded_view)
