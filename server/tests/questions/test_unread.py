import pytest

from tests.questions.helpers import create_question, get_question, post_review


def get_unread_count(user):
    return user.client.get("/questions/unread").json["unreadCount"]


@pytest.fixture
def answered_id(user, editor):
    question_id = create_question(user)
    post_review(editor, question_id, "approve", version=1, body="Bake it longer.")
    return question_id


@pytest.mark.parametrize(("action", "expected_count"), [("approve", 1), ("reject", 1), ("edit", 0)])
def test_only_a_decision_counts_as_unread(user, editor, action, expected_count):
    post_review(editor, create_question(user), action, version=1, body="Text", reason="Text")

    assert get_unread_count(user) == expected_count


def test_fetching_an_answer_leaves_it_unread(user, answered_id):
    get_question(user, answered_id)

    assert get_question(user, answered_id)["isUnread"] is True


def test_read_answer_no_longer_counts(user, answered_id):
    user.client.post(f"/questions/{answered_id}/read")

    assert get_unread_count(user) == 0


def test_count_is_per_user(editor, answered_id):
    assert get_unread_count(editor) == 0


def test_only_the_asker_marks_an_answer_read(editor, answered_id):
    assert editor.client.post(f"/questions/{answered_id}/read").status_code == 404
