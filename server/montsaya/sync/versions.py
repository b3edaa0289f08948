"""Cursors and record versions, both of the form `<epoch>.<counter>`.

A restored database reuses counter values, so a counter has meaning only within its epoch.
"""

import secrets

from sqlalchemy import delete, func, select

from montsaya.extensions import db
from montsaya.sync.models import SyncEpoch

INITIAL_EPOCH = "0"
VERSION_PATTERN = r"^[0-9a-f]{1,32}\.[0-9]{1,18}$"
CURRENT_EPOCH = func.coalesce(select(SyncEpoch.id).scalar_subquery(), INITIAL_EPOCH)


def start_new_epoch() -> str:
    # Random, because an incremented value would repeat when one backup is restored twice.
    epoch = secrets.token_hex(6)
    db.session.execute(delete(SyncEpoch))
    db.session.add(SyncEpoch(id=epoch))
    db.session.commit()
    return epoch


def format_version(epoch: str, counter: int) -> str:
    return f"{epoch}.{counter}"


def parse_counter(version: str | None, epoch: str) -> int:
    """Return the counter of `version`, or 0 when it is absent or belongs to another epoch."""
    version_epoch, _, counter = (version or "").partition(".")
    return int(counter) if version_epoch == epoch else 0
