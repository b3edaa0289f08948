"""The views return finished JSON: revisions are stored in wire form and need no second dump."""

from typing import Any

from flask import Response, jsonify

from montsaya.api import Blueprint
from montsaya.auth.guards import get_identity, require_user
from montsaya.sync import schemas
from montsaya.sync.pull import pull_changes
from montsaya.sync.push import push_changes

blueprint = Blueprint("sync", __name__)


@blueprint.post("/sync/push")
@require_user
@blueprint.arguments(schemas.PushRequestSchema)
@blueprint.response(200, schemas.PushResponseSchema)
def push_records(changes: dict[str, Any]) -> Response:
    """Apply changes. Each has a result at its own index: the merged record, or an error."""
    return jsonify(push_changes(get_identity().user_id, changes))


@blueprint.get("/sync/pull")
@require_user
@blueprint.arguments(schemas.PullQuerySchema, location="query")
@blueprint.response(200, schemas.PullResponseSchema)
def pull_records(query: dict[str, str]) -> Response:
    """Return one page of the records that changed after `since`."""
    return jsonify(pull_changes(get_identity().user_id, query.get("since")))
