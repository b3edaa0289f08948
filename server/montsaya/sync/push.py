import json
import uuid
from dataclasses import dataclass
from typing import Any

from marshmallow import ValidationError
from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from montsaya.extensions import db
from montsaya.live_updates import notify_user
from montsaya.sync.merge import History, merge_histories
from montsaya.sync.models import RecordKind, SyncCounter, SyncRecord
from montsaya.sync.serialization import COLLECTION_NAMES, create_revision, serialize_record
from montsaya.sync.versions import CURRENT_EPOCH, parse_counter

RECORD_LIMITS = {RecordKind.RECIPE: 10_000, RecordKind.PRICE: 5_000}
# Tombstones are never pruned, because a device that was offline would bring the record back.
# This bound on an account's rows of one kind, tombstones included, is far above real use.
ROW_LIMIT = 100_000

LOCK_COUNTER = (
    insert(SyncCounter)
    .values(user_id=bindparam("owner_id"), version=0)
    # DO UPDATE locks and returns an existing row; DO NOTHING would do neither.
    .on_conflict_do_update(
        index_elements=[SyncCounter.user_id], set_={"version": SyncCounter.version}
    )
    .returning(SyncCounter, CURRENT_EPOCH)
    # The parameters are bound values, not rows for an ORM bulk insert.
    .execution_options(dml_strategy="orm")
)
SELECT_RECORDS = select(SyncRecord).where(
    SyncRecord.user_id == bindparam("user_id"),
    SyncRecord.kind == bindparam("kind"),
    SyncRecord.key.in_(bindparam("keys")),
)

Change = dict[str, Any]
Result = dict[str, Any]


def push_changes(
    user_id: uuid.UUID, changes: dict[str, list[Change | ValidationError]]
) -> dict[str, list[Result]]:
    """Apply `changes` in one transaction, and return one result per change in the same order."""
    counter, epoch = db.session.execute(LOCK_COUNTER, {"owner_id": user_id}).one()
    initial_version = counter.version
    results = {
        name: apply_changes(kind, changes.get(name, []), counter, epoch)
        for kind, name in COLLECTION_NAMES.items()
    }
    db.session.commit()
    if counter.version != initial_version:
        notify_user(user_id, "records_changed")
    return results


def apply_changes(
    kind: RecordKind, changes: list[Change | ValidationError], counter: SyncCounter, epoch: str
) -> list[Result]:
    if not changes:
        return []
    keys = [change["key"] for change in changes if not isinstance(change, ValidationError)]
    parameters = {"user_id": counter.user_id, "kind": kind, "keys": keys}
    records = db.session.scalars(SELECT_RECORDS, parameters)
    writer = RecordWriter(kind, counter, epoch, {record.key: record for record in records})
    return [writer.apply_change(change) for change in changes]


@dataclass
class RecordWriter:
    """Applies one push's changes of one kind. The caller holds the lock on `counter`."""

    kind: RecordKind
    counter: SyncCounter
    epoch: str
    records_by_key: dict[str, SyncRecord]
    # Counted on the first creation, because an edit does not need them.
    live_count: int | None = None
    row_count: int | None = None

    def apply_change(self, change: Change | ValidationError) -> Result:
        if isinstance(change, ValidationError):
            message = "The change has invalid fields."
            details = change.messages
            return {"error": {"code": "invalid_record", "message": message, "details": details}}

        record = self.records_by_key.get(change["key"])
        merged = self.merge_change(record, change)
        is_deleted = all(revision["content"] is None for revision in merged.revisions)
        was_deleted = record is None or record.is_deleted
        if was_deleted and not is_deleted and self.count_live_records() >= RECORD_LIMITS[self.kind]:
            message = f"An account holds at most {RECORD_LIMITS[self.kind]} {self.kind} records."
            return {"error": {"code": f"{self.kind}_limit", "message": message}}
        if record is None and self.count_rows() >= ROW_LIMIT:
            message = f"An account holds at most {ROW_LIMIT} {self.kind} records and tombstones."
            return {"error": {"code": "row_limit", "message": message}}
        if self.live_count is not None:
            self.live_count += was_deleted - is_deleted

        record = record or self.add_record(change["key"])
        record.replaced_ids = merged.replaced_ids
        if merged.revisions != record.revisions:
            self.counter.version += 1
            record.version = self.counter.version
            record.revisions = merged.revisions
            record.is_deleted = is_deleted
            record.byte_count = len(json.dumps(merged.revisions, ensure_ascii=False).encode())
        return {"record": serialize_record(record, self.epoch)}

    def merge_change(self, record: SyncRecord | None, change: Change) -> History:
        revisions = [create_revision(self.kind, revision) for revision in change["revisions"]]
        pushed = History(revisions, change["replaced_ids"])
        if record is None:
            return merge_histories(self.kind, History([], []), pushed, is_base_current=True)
        stored = History(record.revisions, record.replaced_ids)
        is_base_current = parse_counter(change["base_version"], self.epoch) == record.version
        return merge_histories(self.kind, stored, pushed, is_base_current=is_base_current)

    def add_record(self, key: str) -> SyncRecord:
        self.row_count = self.count_rows() + 1
        record = SyncRecord(user_id=self.counter.user_id, kind=self.kind, key=key, revisions=[])
        db.session.add(record)
        self.records_by_key[key] = record
        return record

    def count_live_records(self) -> int:
        if self.live_count is None:
            self.live_count = self.select_count(~SyncRecord.is_deleted)
        return self.live_count

    def count_rows(self) -> int:
        if self.row_count is None:
            self.row_count = self.select_count()
        return self.row_count

    def select_count(self, *conditions: ColumnElement[bool]) -> int:
        statement = select(func.count()).where(
            SyncRecord.user_id == self.counter.user_id, SyncRecord.kind == self.kind, *conditions
        )
        return db.session.scalars(statement).one()
