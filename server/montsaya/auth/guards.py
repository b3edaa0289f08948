"""View decorators. They go directly below the route, so that they run before body parsing."""

from functools import wraps
from typing import Any, cast

from flask import g, request

from montsaya.api import Blueprint, View
from montsaya.auth.models import Role, User
from montsaya.auth.sessions import Identity, authenticate
from montsaya.errors import ApiError
from montsaya.extensions import db


def get_identity() -> Identity:
    return cast(Identity, g.identity)


def load_current_user() -> User:
    return db.session.get_one(User, get_identity().user_id)


def use_autocommit() -> None:
    """Run this request's statements without a transaction. Only for requests that write nothing.

    Under READ COMMITTED each statement has its own snapshot anyway. A transaction would add two
    round trips, and its ROLLBACK would make psycopg discard the connection's prepared statements.
    """
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def require_user(view: View) -> View:
    @Blueprint.doc(security=[{"accessToken": []}], responses={401: "UNAUTHORIZED"})
    @wraps(view)
    def guarded_view(*args: Any, **kwargs: Any) -> Any:
        authorization = request.authorization
        if authorization is None or authorization.type != "bearer" or not authorization.token:
            raise ApiError(401, "unauthorized", "The Authorization header has no bearer token.")
        if request.method == "GET":
            use_autocommit()
        g.identity = authenticate(authorization.token)
        return view(*args, **kwargs)

    return cast(View, guarded_view)


def require_editor(view: View) -> View:
    @Blueprint.doc(responses={403: "FORBIDDEN"})
    @wraps(view)
    def guarded_view(*args: Any, **kwargs: Any) -> Any:
        if get_identity().role != Role.EDITOR:
            raise ApiError(403, "forbidden", "The route requires the editor role.")
        return view(*args, **kwargs)

    return require_user(guarded_view)
