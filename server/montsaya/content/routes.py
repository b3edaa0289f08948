"""What every signed-in user reads."""

from collections.abc import Sequence
from typing import Any

from flask import Response
from sqlalchemy import any_, func, literal

from montsaya.api import BINARY_SCHEMA, Blueprint
from montsaya.auth.guards import require_user
from montsaya.caching import revalidate_by_etag
from montsaya.content import models, schemas
from montsaya.content.chapters import describe_chapter
from montsaya.content.records import list_active_records, list_records
from montsaya.content.response_cache import cache_until_changed
from montsaya.errors import ApiError
from montsaya.extensions import db

blueprint = Blueprint("content", __name__)

IMAGE_CACHE_CONTROL = "public, max-age=31536000, immutable"


@blueprint.get("/ingredients")
@require_user
@revalidate_by_etag
@cache_until_changed(models.Ingredient)
@blueprint.response(200, schemas.IngredientSchema(many=True))
def list_ingredients() -> Sequence[models.Ingredient]:
    """List the ingredients, everyday ones first. Archived ones stay, for the recipes using them."""
    return list_records(models.Ingredient)


@blueprint.get("/standards")
@require_user
@revalidate_by_etag
@cache_until_changed(models.StandardEntry)
@blueprint.response(200, schemas.StandardEntrySchema(many=True))
def list_standards() -> Sequence[models.StandardEntry]:
    """List the additive limits of every standard."""
    return list_active_records(models.StandardEntry)


@blueprint.get("/preservatives")
@require_user
@revalidate_by_etag
@cache_until_changed(models.Preservative)
@blueprint.response(200, schemas.PreservativeSchema(many=True))
def list_preservatives() -> Sequence[models.Preservative]:
    """List the preservatives that the dose calculator offers."""
    return list_active_records(models.Preservative)


@blueprint.get("/shelf-life-rules")
@require_user
@revalidate_by_etag
@cache_until_changed(models.ShelfLifeRule)
@blueprint.response(200, schemas.ShelfLifeRuleSchema(many=True))
def list_shelf_life_rules() -> Sequence[models.ShelfLifeRule]:
    """List the rules, at most one for each product type and storage type."""
    return list_active_records(models.ShelfLifeRule)


@blueprint.get("/guide")
@require_user
@revalidate_by_etag
@cache_until_changed(models.GuidePage)
@blueprint.response(200, schemas.GuidePageSchema(many=True))
def list_guide_pages() -> Sequence[models.GuidePage]:
    """List the pages of the user guide, each in both languages."""
    return list_active_records(models.GuidePage)


@blueprint.get("/chapters")
@require_user
@revalidate_by_etag
@cache_until_changed(models.Chapter)
@blueprint.response(200, schemas.ChapterSummarySchema(many=True))
def list_chapters() -> list[dict[str, Any]]:
    """List the chapters in reading order, without their text."""
    return [describe_chapter(chapter) for chapter in list_active_records(models.Chapter)]


@blueprint.get("/chapters/<content_id:chapter_id>")
@require_user
@revalidate_by_etag
@cache_until_changed(models.Chapter)
@blueprint.response(200, schemas.ChapterSchema)
def get_chapter(chapter_id: str) -> dict[str, Any]:
    """Return a chapter's Markdown and the images that it refers to."""
    chapter = db.session.get(models.Chapter, chapter_id)
    if chapter is None or chapter.archived_at is not None:
        raise ApiError(404, "not_found", f"Chapter {chapter_id!r} does not exist.")
    return describe_chapter(chapter)


@blueprint.get("/images/<content_id:image_id>")
@blueprint.response(200, BINARY_SCHEMA, content_type="image/*")
def get_image(image_id: str) -> Response:
    """Return a chapter image. It needs no token, so that image views and proxies can fetch it."""
    image = db.session.get(models.ChapterImage, image_id)
    if image is None:
        raise ApiError(404, "not_found", f"Image {image_id!r} does not exist.")
    headers = {"Cache-Control": IMAGE_CACHE_CONTROL}
    return Response(image.data, mimetype=image.media_type, headers=headers)


@blueprint.get("/suppliers")
@require_user
@revalidate_by_etag
@blueprint.arguments(schemas.SupplierFilterSchema, location="query")
@blueprint.response(200, schemas.SupplierSchema(many=True))
def list_suppliers(filters: dict[str, str]) -> Sequence[models.Supplier]:
    """List the suppliers. An empty filter matches all, and `city` ignores case."""
    conditions = []
    if city := filters.get("city"):
        conditions.append(func.lower(models.Supplier.city) == func.lower(city))
    if category := filters.get("category"):
        conditions.append(literal(category) == any_(models.Supplier.categories))
    return list_active_records(models.Supplier, *conditions)
