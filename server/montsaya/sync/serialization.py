"""Converts between request values, stored rows and response JSON."""

from datetime import UTC, datetime
from typing import Any

from montsaya.clock import get_now
from montsaya.sync.content_schemas import PriceContentSchema, RecipeContentSchema
from montsaya.sync.models import RecordKind, Revision, SyncRecord
from montsaya.sync.versions import format_version

# The request and response property that holds each kind.
COLLECTION_NAMES = {RecordKind.RECIPE: "recipes", RecordKind.PRICE: "prices"}
CONTENT_SCHEMAS = {RecordKind.RECIPE: RecipeContentSchema(), RecordKind.PRICE: PriceContentSchema()}
UNIX_EPOCH = datetime.fromtimestamp(0, UTC)

# A device uses these ids to supersede the older revision in a restored backup.
RETURNED_REPLACED_ID_COUNT = 20


def create_revision(kind: RecordKind, pushed: dict[str, Any]) -> Revision:
    """Clamp the timestamp, so that a clock set in the future wins no later conflict."""
    updated_at = max(UNIX_EPOCH, min(pushed["updated_at"], get_now())).astimezone(UTC)
    content = pushed["content"]
    return Revision(
        id=pushed["id"],
        updatedAt=updated_at.isoformat(timespec="milliseconds").replace("+00:00", "Z"),
        content=None if content is None else CONTENT_SCHEMAS[kind].dump(content),
    )


def serialize_record(record: SyncRecord, epoch: str) -> dict[str, Any]:
    return {
        "key": record.key,
        "version": format_version(epoch, record.version),
        "syncState": "conflict" if len(record.revisions) > 1 else "synced",
        "revisions": record.revisions,
        "replacedIds": record.replaced_ids[-RETURNED_REPLACED_ID_COUNT:],
    }
