import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, false
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from montsaya.database import Base

MIN_QUESTION_LENGTH = 10
MAX_QUESTION_LENGTH = 1000
MAX_ANSWER_LENGTH = 8000
MAX_REASON_LENGTH = 500


class QuestionTopic(StrEnum):
    INGREDIENTS = "ingredients"
    RECIPES = "recipes"
    TECHNIQUES = "techniques"
    PRODUCTION_PROBLEMS = "production_problems"


class QuestionStatus(StrEnum):
    SUBMITTED = "submitted"
    DRAFTING = "drafting"
    IN_REVIEW = "in_review"
    ANSWERED = "answered"
    REJECTED = "rejected"


OPEN_STATUSES = (QuestionStatus.SUBMITTED, QuestionStatus.DRAFTING, QuestionStatus.IN_REVIEW)


class QuestionPhoto(Base):
    __tablename__ = "question_photos"

    question_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("questions.id", ondelete="CASCADE"), primary_key=True
    )
    jpeg_data: Mapped[bytes] = mapped_column(deferred=True)


class Answer(Base):
    """A draft until `published_at` is set."""

    __tablename__ = "answers"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    question_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("questions.id", ondelete="CASCADE"), unique=True
    )
    body: Mapped[str]
    ai_assisted: Mapped[bool]
    # The chapter_id, section_id and title of each eBook section that was given to the drafter.
    related_sections: Mapped[list[dict[str, str | None]]] = mapped_column(JSONB, default=list)
    created_at: Mapped[datetime]
    reviewed_by: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    published_at: Mapped[datetime | None]


class Question(Base):
    __tablename__ = "questions"
    __table_args__ = (Index(None, "owner_id", "created_at"), Index(None, "status", "created_at"))

    # The app generates it, so that a repeated request creates one question.
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    topic: Mapped[QuestionTopic]
    text: Mapped[str]
    status: Mapped[QuestionStatus] = mapped_column(default=QuestionStatus.SUBMITTED)
    created_at: Mapped[datetime]
    # Rises with each change to what an editor reviews: a new draft, an edit or a decision.
    version: Mapped[int] = mapped_column(default=1)
    draft_attempt_count: Mapped[int] = mapped_column(default=0)
    # While `drafting`, this is when the running attempt counts as lost.
    next_draft_at: Mapped[datetime]
    last_digest_at: Mapped[datetime | None]
    decided_at: Mapped[datetime | None]
    rejection_reason: Mapped[str | None]
    # True from an editor's decision until the asker opens it.
    is_unread: Mapped[bool] = mapped_column(server_default=false())

    photo: Mapped[QuestionPhoto | None] = relationship(lazy="selectin")
    answer: Mapped[Answer | None] = relationship(lazy="selectin")

    @property
    def published_answer(self) -> Answer | None:
        return self.answer if self.status == QuestionStatus.ANSWERED else None

    @property
    def photo_url(self) -> str | None:
        return f"/questions/{self.id}/photo" if self.photo else None
