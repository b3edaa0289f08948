import uuid

from celery import shared_task

from montsaya.background import enqueue
from montsaya.questions import digest, drafting
from montsaya.questions.drafter import get_answer_drafter


@shared_task
def draft_answer(question_id: str) -> None:
    """Does nothing unless the question is `submitted` and due, so it may be queued twice."""
    if drafter := get_answer_drafter():
        drafting.run_draft_attempt(uuid.UUID(question_id), drafter)


@shared_task
def retry_drafts() -> None:
    """Queue the questions whose attempt failed, was lost or was never queued."""
    drafting.release_lost_attempts()
    if get_answer_drafter():
        for question_id in drafting.list_due_question_ids():
            enqueue(draft_answer, str(question_id))


@shared_task
def send_review_digest() -> None:
    digest.send_digest_if_due()
