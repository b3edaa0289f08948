"""HTTP caching: responses are not stored unless the view opts in."""

from functools import wraps
from typing import Any, cast

from flask import Response, make_response, request

from montsaya.api import Blueprint, View


def revalidate_by_etag(view: View) -> View:
    """Add an ETag if absent, and answer 304 to a matching If-None-Match. Goes above `response`."""

    @Blueprint.doc(responses={304: {"description": "If-None-Match matches the ETag."}})
    @wraps(view)
    def conditional_view(*args: Any, **kwargs: Any) -> Any:
        response = make_response(view(*args, **kwargs))
        # A weak tag stays the same under every content encoding.
        response.add_etag(weak=True)
        response.headers["Cache-Control"] = "private, no-cache"
        return response.make_conditional(request)

    return cast(View, conditional_view)


def add_default_headers(response: Response) -> Response:
    # A phone's HTTP cache would otherwise keep a user's data on disk after sign-out.
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
