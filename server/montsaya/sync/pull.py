import uuid
from functools import cache
from typing import Any

from sqlalchemy import Select, and_, bindparam, func, select

from montsaya.extensions import db
from montsaya.sync.models import SyncCounter, SyncRecord
from montsaya.sync.serialization import COLLECTION_NAMES, serialize_record
from montsaya.sync.versions import CURRENT_EPOCH, format_version, parse_counter

PAGE_RECORD_COUNT = 500
# Compressed, a page of this size downloads within the app's timeout on a 2G connection.
PAGE_BYTE_COUNT = 256 * 1024
# The aggregate yields a row for a user who has no counter yet.
SELECT_EPOCH_AND_COUNTER = select(
    CURRENT_EPOCH, func.coalesce(func.max(SyncCounter.version), 0)
).where(SyncCounter.user_id == bindparam("user_id"))


def pull_changes(user_id: uuid.UUID, since: str | None) -> dict[str, Any]:
    """Return the next page of records that changed after the cursor `since`."""
    parameters = {"user_id": user_id}
    epoch, counter = db.session.connection().execute(SELECT_EPOCH_AND_COUNTER, parameters).one()
    since_counter = parse_counter(since, epoch)
    has_changes = counter > since_counter
    records, changed_count = select_page(user_id, since_counter) if has_changes else ([], 0)
    collections = {
        name: [serialize_record(record, epoch) for record in records if record.kind == kind]
        for kind, name in COLLECTION_NAMES.items()
    }
    return {
        **collections,
        "cursor": format_version(epoch, records[-1].version if records else since_counter),
        "remainingCount": changed_count - len(records),
    }


def select_page(user_id: uuid.UUID, since_counter: int) -> tuple[list[SyncRecord], int]:
    """Return the page and the number of all changed records, from one statement's snapshot."""
    parameters = {"user_id": user_id, "since_counter": since_counter}
    rows = db.session.execute(build_page_statement(), parameters).all()
    return [record for record, _ in rows], rows[0].changed_count if rows else 0


# Building the statement takes longer than executing it for a few changes.
@cache
def build_page_statement() -> Select[SyncRecord, int]:
    is_changed = and_(
        SyncRecord.user_id == bindparam("user_id"), SyncRecord.version > bindparam("since_counter")
    )
    running_bytes = func.sum(SyncRecord.byte_count).over(order_by=SyncRecord.version)
    candidates = (
        select(SyncRecord.version, (running_bytes - SyncRecord.byte_count).label("preceding_bytes"))
        .where(is_changed)
        .order_by(SyncRecord.version)
        .limit(PAGE_RECORD_COUNT)
        .subquery()
    )
    # Uncorrelated subqueries run once under any plan. A join to `candidates` would run it once per
    # record whenever the planner expects few records, as it does in a prepared statement.
    last_version = (
        select(func.max(candidates.c.version))
        .where(candidates.c.preceding_bytes < PAGE_BYTE_COUNT)
        .scalar_subquery()
    )
    changed_count = select(func.count()).where(is_changed).correlate(None).scalar_subquery()
    return (
        select(SyncRecord, changed_count.label("changed_count"))
        .where(is_changed, SyncRecord.version <= last_version)
        .order_by(SyncRecord.version)
    )
