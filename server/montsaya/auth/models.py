import uuid
from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from montsaya.clock import get_now
from montsaya.database import Base


class Role(StrEnum):
    USER = "user"
    EDITOR = "editor"


class Language(StrEnum):
    BURMESE = "my"
    ENGLISH = "en"


class User(Base):
    __tablename__ = "users"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    # E.164. Account deletion sets it to NULL, which releases the number.
    phone: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.USER)
    language: Mapped[Language] = mapped_column(default=Language.BURMESE)
    disclaimer_accepted_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    deleted_at: Mapped[datetime | None]
    purged_at: Mapped[datetime | None]


class UserSession(Base):
    """One device's sign-in: a family of refresh tokens. Deleting the row revokes them all."""

    __tablename__ = "user_sessions"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # The refresh token that was exchanged last. Only it and its direct successors are valid.
    last_used_token_id: Mapped[uuid.UUID] = mapped_column(default=uuid.uuid4)
    last_used_at: Mapped[datetime] = mapped_column(default=get_now, index=True)


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    phone: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class SignInQuota(Base):
    """What one phone number has used on `local_date`, whether or not it has an account."""

    __tablename__ = "sign_in_quotas"

    phone: Mapped[str] = mapped_column(primary_key=True)
    local_date: Mapped[date]
    sent_code_count: Mapped[int] = mapped_column(default=0)
    wrong_attempt_count: Mapped[int] = mapped_column(default=0)
    resend_at: Mapped[datetime]
