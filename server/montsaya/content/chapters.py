"""A chapter's images, and the figures that the app shows before it downloads the chapter."""

import hashlib
from collections.abc import Sequence
from dataclasses import asdict
from typing import Any

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from montsaya.content import markdown
from montsaya.content.models import Chapter, ChapterImage
from montsaya.errors import ApiError
from montsaya.extensions import db
from montsaya.images import EncodedImage


def store_image(image: EncodedImage) -> ChapterImage:
    """Add `image` unless the same bytes are already stored. The caller commits."""
    image_id = hashlib.sha256(image.data).hexdigest()[:32]
    values = {"id": image_id, "byte_count": len(image.data), **asdict(image)}
    db.session.execute(insert(ChapterImage).values(values).on_conflict_do_nothing())
    return db.session.get_one(ChapterImage, image_id)


def load_images(image_ids: Sequence[str]) -> dict[str, ChapterImage]:
    images = db.session.scalars(select(ChapterImage).where(ChapterImage.id.in_(image_ids)))
    return {image.id: image for image in images}


def check_images_exist(values: dict[str, Any]) -> None:
    """Refuse a body with an image that a device could not download."""
    targets = markdown.find_image_targets(values["body_my"])
    stored_paths = {image.path for image in load_images(markdown.get_image_ids(targets)).values()}
    unknown_targets = [target for target in targets if target not in stored_paths]
    if unknown_targets:
        message = "bodyMy refers to an image that was not uploaded."
        raise ApiError(422, "unknown_image", message, {"targets": unknown_targets})


def describe_chapter(chapter: Chapter) -> dict[str, Any]:
    image_ids = markdown.get_image_ids(markdown.find_image_targets(chapter.body_my))
    images_by_id = load_images(image_ids)
    images = [images_by_id[image_id] for image_id in image_ids]
    return {
        "id": chapter.id,
        "order": chapter.order,
        "version": chapter.version,
        "title_my": chapter.title_my,
        "title_en": chapter.title_en,
        "icon": chapter.icon,
        "body_my": chapter.body_my,
        "images": images,
        "reading_minutes": markdown.estimate_reading_minutes(chapter.body_my),
        "download_bytes": len(chapter.body_my.encode()) + sum(image.byte_count for image in images),
    }
