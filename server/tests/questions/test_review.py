import pytest

from montsaya.account.tasks import purge_account
from montsaya.auth.models import Role
from montsaya.questions import queries
from tests.concurrency import run_concurrently
from tests.questions.helpers import (
    create_drafted_question,
    create_question,
    get_question,
    post_review,
)
from tests.responses import get_error
from tests.tasks import run_task


@pytest.fixture
def drafted_id(app, user):
    return create_drafted_question(app, user)


def list_queue_ids(editor):
    return [item["id"] for item in editor.client.get("/review").json["items"]]


def test_queue_lists_open_questions_oldest_first(app, user, editor):
    first_id = create_drafted_question(app, user)
    post_review(editor, create_question(user), "reject", version=1, reason="Not about baking.")
    last_id = create_question(user)

    assert list_queue_ids(editor) == [first_id, last_id]


def test_editor_receives_nothing_that_identifies_the_asker(user, editor, drafted_id):
    text = editor.client.get("/review").text + editor.client.get(f"/review/{drafted_id}").text

    assert drafted_id in text
    assert user.phone[3:] not in text
    assert str(user.id) not in text


def test_approval_publishes_the_draft_as_ai_assisted(user, editor, drafted_id):
    post_review(editor, drafted_id, "approve", version=2)

    answer = get_question(user, drafted_id)["answer"]
    assert (answer["body"], answer["aiAssisted"]) == ("The oven door was opened too early.", True)


def test_edit_does_not_publish(user, editor, drafted_id):
    post_review(editor, drafted_id, "edit", version=2, body="Use less sugar.")

    question = get_question(user, drafted_id)
    assert (question["status"], question.get("answer")) == ("in_review", None)


def test_edited_draft_stays_ai_assisted(user, editor, drafted_id):
    post_review(editor, drafted_id, "edit", version=2, body="Use less sugar.")
    post_review(editor, drafted_id, "approve", version=3)

    answer = get_question(user, drafted_id)["answer"]
    assert (answer["body"], answer["aiAssisted"]) == ("Use less sugar.", True)


def test_direct_answer_is_not_ai_assisted(user, editor):
    question_id = create_question(user)

    post_review(editor, question_id, "approve", version=1, body="Use less sugar.")

    answer = get_question(user, question_id)["answer"]
    assert (answer["body"], answer["aiAssisted"]) == ("Use less sugar.", False)


def test_approval_without_draft_or_body_is_refused(user, editor):
    response = post_review(editor, create_question(user), "approve", version=1)

    assert get_error(response) == (422, "validation_failed")


def test_rejection_gives_the_reason_and_not_the_draft(user, editor, drafted_id):
    post_review(editor, drafted_id, "reject", version=2, reason="Not about baking.")

    question = get_question(user, drafted_id)
    assert (question["rejectionReason"], question.get("answer")) == ("Not about baking.", None)


def test_rejection_needs_a_reason(editor, drafted_id):
    response = post_review(editor, drafted_id, "reject", version=2, reason="  ")

    assert get_error(response) == (422, "validation_failed")


def test_approval_of_a_draft_that_changed_is_refused(editor, drafted_id):
    post_review(editor, drafted_id, "edit", version=2, body="Use less sugar.")

    response = post_review(editor, drafted_id, "approve", version=2)

    assert get_error(response) == (409, "stale_version")


def test_decided_question_cannot_change(editor, drafted_id):
    post_review(editor, drafted_id, "approve", version=2)

    response = post_review(editor, drafted_id, "edit", version=3, body="Use less sugar.")

    assert get_error(response) == (409, "already_reviewed")


def test_one_of_six_concurrent_editors_succeeds(sign_in, drafted_id):
    actions = [(sign_in(role=Role.EDITOR), name) for name in ("approve", "edit", "reject") * 2]

    def post_next_action():
        editor, action = actions.pop()
        return post_review(editor, drafted_id, action, version=2, body="A", reason="B").status_code

    assert sorted(run_concurrently(post_next_action, 6)) == [200, 409, 409, 409, 409, 409]


def test_decision_notifies_the_asker(user, editor, drafted_id, monkeypatch):
    events = []
    monkeypatch.setattr(queries, "notify_user", lambda *event: events.append(event))

    post_review(editor, drafted_id, "approve", version=2)

    assert events == [(user.id, "questions_changed")]


def test_deleted_account_leaves_the_queue_before_its_purge(user, editor, drafted_id):
    user.client.delete("/account")

    assert list_queue_ids(editor) == []


def test_answer_outlives_the_account_of_its_editor(app, user, editor, drafted_id):
    post_review(editor, drafted_id, "approve", version=2)

    editor.client.delete("/account")
    run_task(app, purge_account, str(editor.id))

    assert get_question(user, drafted_id)["answer"]["body"] == "The oven door was opened too early."
