from dataclasses import dataclass
from typing import Protocol, cast

from flask import current_app

from montsaya.questions.models import QuestionTopic
from montsaya.questions.sections import BookSection


class AnswerDrafterError(Exception):
    """No usable draft was produced. The text quotes neither the question nor the draft."""


@dataclass(frozen=True)
class DraftRequest:
    topic: QuestionTopic
    text: str
    photo_jpeg: bytes | None
    # The most relevant comes first.
    sections: list[BookSection]


class AnswerDrafter(Protocol):
    def draft_answer(self, request: DraftRequest) -> str:
        """Return a plain-text answer, or raise `AnswerDrafterError`."""


def get_answer_drafter() -> AnswerDrafter | None:
    """Return None in a deployment where editors write every answer."""
    return cast(AnswerDrafter | None, current_app.extensions["answer_drafter"])
