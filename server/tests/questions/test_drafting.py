from concurrent.futures import ThreadPoolExecutor

import pytest

from montsaya.questions import tasks
from montsaya.questions.tasks import draft_answer, retry_drafts
from tests.concurrency import run_concurrently
from tests.images import create_image
from tests.questions.helpers import (
    create_drafted_question,
    create_question,
    get_question,
    post_photo,
    post_review,
)
from tests.tasks import run_task


@pytest.fixture
def run_retries(app, monkeypatch):
    """Return a function that runs the periodic task, then every task that it queued."""
    queued_calls = []
    monkeypatch.setattr(tasks, "enqueue", lambda *call: queued_calls.append(call))

    def run_retry_tasks():
        run_task(app, retry_drafts)
        while queued_calls:
            run_task(app, *queued_calls.pop())

    return run_retry_tasks


def call_in_other_thread(function):
    """A request in the task's own thread would share the task's database session."""
    with ThreadPoolExecutor(1) as executor:
        return executor.submit(function).result()


def test_status_is_drafting_while_the_model_runs(app, user, answer_drafter):
    question_id = create_question(user)
    seen_questions = []
    answer_drafter.on_request = lambda: seen_questions.append(
        call_in_other_thread(lambda: get_question(user, question_id))
    )

    run_task(app, draft_answer, question_id)

    assert seen_questions[0]["status"] == "drafting"


def test_draft_is_grounded_on_the_book(app, user, editor, answer_drafter):
    app.test_cli_runner().invoke(args=["seed"])

    question_id = create_drafted_question(app, user)

    section = editor.client.get(f"/review/{question_id}").json["answer"]["relatedSections"][0]
    assert (section["chapterId"], section["sectionId"]) == ("common-problems", "cakes")
    assert answer_drafter.requests[0].sections[0].id == "cakes"


def test_drafter_receives_the_stored_photo(app, user, answer_drafter):
    question = post_photo(user, create_image((40, 30))).json

    run_task(app, draft_answer, question["id"])

    assert answer_drafter.requests[0].photo_jpeg == user.client.get(question["photoUrl"]).data


def test_duplicate_tasks_call_the_model_once(app, user, answer_drafter):
    question_id = create_question(user)

    run_concurrently(lambda: run_task(app, draft_answer, question_id), 4)

    assert len(answer_drafter.requests) == 1


def test_failed_draft_leaves_the_question_submitted(app, user, answer_drafter):
    answer_drafter.is_available = False

    assert get_question(user, create_drafted_question(app, user))["status"] == "submitted"


def test_failed_draft_is_retried_after_a_minute(clock, app, user, answer_drafter, run_retries):
    answer_drafter.is_available = False
    question_id = create_drafted_question(app, user)
    answer_drafter.is_available = True

    clock.shift(60)
    run_retries()

    assert get_question(user, question_id)["status"] == "in_review"


def test_retries_back_off(clock, app, user, answer_drafter, run_retries):
    answer_drafter.is_available = False
    create_drafted_question(app, user)
    attempt_counts = []

    for _ in range(8):
        clock.shift(60)
        run_retries()
        attempt_counts.append(len(answer_drafter.requests))

    assert attempt_counts == [2, 2, 3, 3, 3, 3, 3, 4]


def test_failed_attempt_does_not_make_an_editors_answer_stale(app, user, editor, answer_drafter):
    answer_drafter.is_available = False
    question_id = create_drafted_question(app, user)

    response = post_review(editor, question_id, "approve", version=1, body="Less sugar.")

    assert response.status_code == 200


def test_late_draft_does_not_replace_an_editors_answer(app, user, editor, answer_drafter):
    question_id = create_question(user)
    answer_drafter.on_request = lambda: call_in_other_thread(
        lambda: post_review(editor, question_id, "approve", version=1, body="Less sugar.")
    )

    run_task(app, draft_answer, question_id)

    assert get_question(user, question_id)["answer"]["body"] == "Less sugar."


def test_question_of_a_deleted_account_is_not_sent_to_the_model(app, user, answer_drafter):
    question_id = create_question(user)
    user.client.delete("/account")

    run_task(app, draft_answer, question_id)

    assert answer_drafter.requests == []


@pytest.mark.parametrize("answer_drafter", [None])
def test_question_stays_submitted_without_a_drafter(app, user, run_retries):
    question_id = create_drafted_question(app, user)

    run_retries()

    assert get_question(user, question_id)["status"] == "submitted"
