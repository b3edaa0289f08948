import uuid
from enum import StrEnum
from typing import Any, TypedDict

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from montsaya.database import Base


class RecordKind(StrEnum):
    RECIPE = "recipe"
    PRICE = "price"


class Revision(TypedDict):
    """The result of one save on one device, stored in the form that the API returns."""

    id: str
    # ISO 8601 in UTC with milliseconds, so that string order is time order.
    updatedAt: str
    # None is a tombstone.
    content: dict[str, Any] | None


class SyncRecord(Base):
    """One recipe with its lines, or one price."""

    __tablename__ = "sync_records"
    __table_args__ = (UniqueConstraint("user_id", "version"),)

    # Part of the primary key, so that two users who send the same key have separate records.
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[RecordKind] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    # The value of the user's SyncCounter when the revisions last changed.
    version: Mapped[int] = mapped_column(BigInteger)
    # The current revision first. More than one is a conflict.
    revisions: Mapped[list[Revision]] = mapped_column(JSONB)
    # Ids of superseded revisions, oldest first.
    replaced_ids: Mapped[list[str]] = mapped_column(JSONB)
    is_deleted: Mapped[bool]
    # The size of `revisions` as JSON, which bounds a page without reading them.
    byte_count: Mapped[int]


class SyncCounter(Base):
    """A push holds this row's lock until it commits, so a user's versions commit in order."""

    __tablename__ = "sync_counters"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    version: Mapped[int] = mapped_column(BigInteger)


class SyncEpoch(Base):
    """Holds at most one row, which `flask sync new-epoch` replaces."""

    __tablename__ = "sync_epochs"

    id: Mapped[str] = mapped_column(primary_key=True)
