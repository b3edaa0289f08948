"""Keeps each process from serializing the same content for every device that revalidates it."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from typing import Any

from flask import Response, current_app, make_response, request
from sqlalchemy import Text, func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from werkzeug.http import generate_etag

from montsaya.api import View
from montsaya.content.models import ContentRecord
from montsaya.extensions import db


@dataclass(frozen=True)
class CachedBody:
    table_state: str | None
    json: bytes
    etag: str


def cache_until_changed(model: type[ContentRecord]) -> Callable[[View], View]:
    """Reuse a view's JSON until a row of `model` changes. Goes above `response`.

    The body must depend only on the request's path and on that table.
    """
    # PostgreSQL sets a row's xmin to the id of the transaction that last wrote it.
    transaction_ids = aggregate_order_by(literal_column("xmin").cast(Text), model.id)
    select_table_state = select(func.array_agg(transaction_ids).cast(Text))

    def decorate(view: View) -> View:
        @wraps(view)
        def cached_view(*args: Any, **kwargs: Any) -> Response:
            bodies_by_path = current_app.extensions.setdefault("content_bodies", {})
            # Read before the rows, so that a body is never older than the state stored with it.
            table_state = db.session.connection().scalar(select_table_state)
            body = bodies_by_path.get(request.path)
            if body is None or body.table_state != table_state:
                json = make_response(view(*args, **kwargs)).get_data()
                body = CachedBody(table_state, json, generate_etag(json))
                bodies_by_path[request.path] = body
            response = Response(body.json, mimetype="application/json")
            response.set_etag(body.etag, weak=True)
            return response

        return cached_view

    return decorate
