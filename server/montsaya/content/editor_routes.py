"""The editor's routes. Every collection gets the same ones from `register_collection`."""

import uuid
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

from montsaya.api import Blueprint, View
from montsaya.auth.guards import require_editor
from montsaya.caching import revalidate_by_etag
from montsaya.content import chapters, models, records, schemas
from montsaya.content.models import ChapterImage, ContentRecord
from montsaya.extensions import db
from montsaya.images import MAX_IMAGE_EDGE_PX, allow_image_body, process_image
from montsaya.schemas import CamelCaseSchema

blueprint = Blueprint("editor", __name__, url_prefix="/editor")


@dataclass(frozen=True)
class Collection:
    path: str
    model: type[ContentRecord]
    input_schema: type[CamelCaseSchema]
    record_schema: type[CamelCaseSchema]
    is_reorderable: bool = False
    # A check that needs the database; it raises ApiError.
    check_values: Callable[[dict[str, Any]], None] = lambda values: None


COLLECTIONS = [
    Collection(
        "chapters",
        models.Chapter,
        schemas.ChapterInputSchema,
        schemas.EditorChapterSchema,
        is_reorderable=True,
        check_values=chapters.check_images_exist,
    ),
    Collection(
        "guide",
        models.GuidePage,
        schemas.GuidePageInputSchema,
        schemas.GuidePageSchema,
        is_reorderable=True,
    ),
    Collection(
        "ingredients", models.Ingredient, schemas.IngredientInputSchema, schemas.IngredientSchema
    ),
    Collection(
        "standards",
        models.StandardEntry,
        schemas.StandardEntryInputSchema,
        schemas.StandardEntrySchema,
    ),
    Collection(
        "shelf-life-rules",
        models.ShelfLifeRule,
        schemas.ShelfLifeRuleInputSchema,
        schemas.ShelfLifeRuleSchema,
    ),
    Collection("suppliers", models.Supplier, schemas.SupplierInputSchema, schemas.SupplierSchema),
]


def register_collection(collection: Collection) -> None:
    model, record_schema = collection.model, collection.record_schema
    create_schema = type(
        f"{model.__name__}CreateSchema", (schemas.NewIdField, collection.input_schema), {}
    )
    update_schema = type(
        f"{model.__name__}UpdateSchema", (schemas.VersionField, collection.input_schema), {}
    )

    def add_route(method: str, rule: str) -> Callable[[View], View]:
        def register_view(view: View) -> View:
            # The name becomes the endpoint and the operationId, which must both be unique.
            view.__name__ += f"_in_{model.__tablename__}"
            blueprint.route(f"/{collection.path}{rule}", methods=[method])(require_editor(view))
            return view

        return register_view

    @add_route("GET", "")
    @revalidate_by_etag
    @blueprint.response(200, record_schema(many=True))
    def list_records() -> Sequence[ContentRecord]:
        """List every record, archived ones included."""
        return records.list_records(model)

    @add_route("POST", "")
    @blueprint.arguments(create_schema)
    @blueprint.response(201, record_schema)
    def create_record(values: dict[str, Any]) -> ContentRecord:
        """Add a record at the end. A repeated `id` is an update based on version 1."""
        record_id = str(values.pop("id", uuid.uuid4()))
        collection.check_values(values)
        return records.create_record(model, record_id, values)

    @add_route("PUT", "/<content_id:record_id>")
    @blueprint.arguments(update_schema)
    @blueprint.response(200, record_schema)
    def update_record(values: dict[str, Any], record_id: str) -> ContentRecord:
        """Replace the content, or answer 409 `stale_version` if it changed after `version`."""
        base_version = values.pop("version")
        collection.check_values(values)
        return records.update_record(model, record_id, base_version, values)

    @add_route("POST", "/<content_id:record_id>/archive")
    @blueprint.response(200, record_schema)
    def archive_record(record_id: str) -> ContentRecord:
        """Hide a record from users."""
        return records.set_archived(model, record_id, is_archived=True)

    @add_route("POST", "/<content_id:record_id>/restore")
    @blueprint.response(200, record_schema)
    def restore_record(record_id: str) -> ContentRecord:
        """Show an archived record to users again."""
        return records.set_archived(model, record_id, is_archived=False)

    if collection.is_reorderable:

        @add_route("PUT", "/order")
        @blueprint.arguments(schemas.RecordOrderSchema)
        @blueprint.response(200, record_schema(many=True))
        def reorder_records(body: dict[str, list[str]]) -> Sequence[ContentRecord]:
            """Set the order of the active records, and list every record."""
            return records.reorder_records(model, body["ids"])


for editable_collection in COLLECTIONS:
    register_collection(editable_collection)


@blueprint.post("/images")
@require_editor
@allow_image_body
@blueprint.arguments(schemas.ImageUploadSchema)
@blueprint.response(201, schemas.ChapterImageSchema)
def upload_image(body: dict[str, bytes]) -> ChapterImage:
    """Store an image for use in a chapter's Markdown."""
    image = chapters.store_image(process_image(body["data"], MAX_IMAGE_EDGE_PX))
    db.session.commit()
    return image
