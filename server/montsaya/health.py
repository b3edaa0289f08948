from marshmallow import fields
from sqlalchemy import select

from montsaya.api import Blueprint
from montsaya.extensions import db
from montsaya.schemas import CamelCaseSchema

blueprint = Blueprint("health", __name__)


class HealthSchema(CamelCaseSchema):
    status = fields.String(required=True)


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 if PostgreSQL responds, else 503. Requests are served without Redis."""
    db.session.execute(select(1))
    return {"status": "ok"}
