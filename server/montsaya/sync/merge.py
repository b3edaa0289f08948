"""Merges a device's copy of a record into the stored one. No I/O."""

from dataclasses import dataclass

from montsaya.sync.models import RecordKind, Revision

# An evicted id can cause an extra conflict, never a loss.
STORED_REPLACED_ID_COUNT = 500


@dataclass(frozen=True)
class History:
    revisions: list[Revision]
    replaced_ids: list[str]


def merge_histories(
    kind: RecordKind, stored: History, pushed: History, *, is_base_current: bool
) -> History:
    """Keep every revision that neither side has superseded.

    With `is_base_current` the device had seen all of `stored`, so its order and its omissions
    stand whatever the timestamps say.
    """
    revisions_by_id = {revision["id"]: revision for revision in stored.revisions}
    for revision in pushed.revisions:
        revisions_by_id.setdefault(revision["id"], revision)
    replaced_ids = dict.fromkeys(stored.replaced_ids + pushed.replaced_ids)

    if is_base_current:
        survivors = drop_duplicates([revisions_by_id[key] for key in list_ids(pushed.revisions)])
    else:
        candidates = [value for key, value in revisions_by_id.items() if key not in replaced_ids]
        # Across a restore, each side can have discarded the other's revision in favour of its own.
        survivors = drop_duplicates(candidates or list(revisions_by_id.values()))
        if survivors != stored.revisions:
            survivors.sort(key=lambda revision: revision["updatedAt"], reverse=True)
    if kind == RecordKind.PRICE:
        survivors = survivors[:1]

    surviving_ids = set(list_ids(survivors))
    known_ids = replaced_ids | dict.fromkeys(revisions_by_id)
    superseded_ids = [key for key in known_ids if key not in surviving_ids]
    return History(survivors, superseded_ids[-STORED_REPLACED_ID_COUNT:])


def list_ids(revisions: list[Revision]) -> list[str]:
    return [revision["id"] for revision in revisions]


def drop_duplicates(revisions: list[Revision]) -> list[Revision]:
    """Keep the first of the revisions that have equal content."""
    distinct: list[Revision] = []
    for revision in revisions:
        if all(revision["content"] != other["content"] for other in distinct):
            distinct.append(revision)
    return distinct
