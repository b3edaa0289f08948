"""The queries and changes that every content collection shares."""

from collections.abc import Sequence
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.exc import IntegrityError

from montsaya.clock import get_now
from montsaya.content.models import ContentRecord
from montsaya.errors import ApiError
from montsaya.extensions import db

Record = TypeVar("Record", bound=ContentRecord)


def list_records(model: type[Record], *conditions: ColumnElement[bool]) -> Sequence[Record]:
    return db.session.scalars(
        select(model).where(*conditions).order_by(model.order, model.id)
    ).all()


def list_active_records(model: type[Record], *conditions: ColumnElement[bool]) -> Sequence[Record]:
    return list_records(model, model.archived_at.is_(None), *conditions)


def lock_record(model: type[Record], record_id: str) -> Record:
    record = db.session.get(model, record_id, with_for_update=True)
    if record is None:
        raise ApiError(404, "not_found", f"{model.__name__} {record_id!r} does not exist.")
    return record


def apply_values(record: ContentRecord, values: dict[str, Any]) -> bool:
    """Set `values` on `record`. If any differed, raise its version and return True."""
    changes = {name: value for name, value in values.items() if getattr(record, name) != value}
    for name, value in changes.items():
        setattr(record, name, value)
    if changes:
        record.version += 1
    return bool(changes)


def create_record(model: type[Record], record_id: str, values: dict[str, Any]) -> Record:
    """A repeat after a lost response updates the record that the first request created."""
    if db.session.scalar(select(model.id).where(model.id == record_id)):
        return update_record(model, record_id, 1, values)
    last_order = db.session.scalar(select(func.max(model.order))) or 0
    record = model(**values, id=record_id, order=last_order + 1, edited_at=get_now())
    db.session.add(record)
    commit_unless_duplicate()
    return record


def update_record(
    model: type[Record], record_id: str, base_version: int, values: dict[str, Any]
) -> Record:
    """Refuse `values` if the record changed after `base_version`.

    A request that changes nothing succeeds at any version, so a repeat after a lost response does.
    """
    record = lock_record(model, record_id)
    current_version = record.version
    if apply_values(record, values):
        if base_version != current_version:
            db.session.rollback()
            message = f"The edit is based on version {base_version}, not on {current_version}."
            raise ApiError(409, "stale_version", message, {"currentVersion": current_version})
        record.edited_at = get_now()
    commit_unless_duplicate()
    return record


def set_archived(model: type[Record], record_id: str, *, is_archived: bool) -> Record:
    record = lock_record(model, record_id)
    record.archived_at = get_now() if is_archived else None
    commit_unless_duplicate()
    return record


def reorder_records(model: type[Record], record_ids: list[str]) -> Sequence[Record]:
    """Put the active records in the order of `record_ids`, which must name each of them once."""
    records = db.session.scalars(
        select(model).where(model.archived_at.is_(None)).order_by(model.id).with_for_update()
    ).all()
    if sorted(record_ids) != sorted(record.id for record in records):
        raise ApiError(409, "stale_order", "ids must name every active record exactly once.")
    for record in records:
        record.order = record_ids.index(record.id) + 1
    db.session.commit()
    return list_records(model)


def commit_unless_duplicate() -> None:
    try:
        db.session.commit()
    except IntegrityError as error:
        db.session.rollback()
        raise ApiError(409, "duplicate_record", "An active record has the same key.") from error
