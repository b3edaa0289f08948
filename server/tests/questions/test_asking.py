import uuid
from collections import Counter
from datetime import UTC, datetime

import pytest

from montsaya.questions import queries
from tests.concurrency import run_concurrently
from tests.questions.helpers import (
    create_drafted_question,
    create_question,
    get_question,
    get_remaining_count,
    post_photo,
    post_question,
)
from tests.responses import get_error


def exhaust_daily_limit(user):
    return [create_question(user) for _ in range(5)]


def test_new_question_is_submitted(user):
    response = post_question(user)

    assert (response.status_code, response.json["status"]) == (201, "submitted")


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [
        ("က" * 9, 422),
        ("က" * 10, 201),
        ("🍞" * 1000, 201),
        ("က" * 1001, 422),
        ("   short    ", 422),
        ("ten letters\x00", 422),
    ],
    ids=["9", "10", "1000 emoji", "1001", "padded", "NUL"],
)
def test_text_takes_10_to_1000_code_points(user, text, expected_status):
    assert post_question(user, text=text).status_code == expected_status


def test_40_concurrent_questions_admit_exactly_5(user):
    statuses = run_concurrently(lambda: post_question(user).status_code, 40)

    assert Counter(statuses) == {201: 5, 429: 35}


def test_sixth_question_waits_until_midnight_in_yangon(clock, user):
    exhaust_daily_limit(user)

    response = post_question(user)

    assert get_error(response) == (429, "question_limit_reached")
    assert response.headers["Retry-After"] == "52200"


@pytest.mark.parametrize(("delay_seconds", "expected_status"), [(59, 429), (60, 201)])
def test_count_resets_at_midnight_in_yangon(clock, sign_in, delay_seconds, expected_status):
    clock.move_to(datetime(2026, 3, 2, 17, 29, tzinfo=UTC))
    user = sign_in()
    exhaust_daily_limit(user)

    clock.shift(delay_seconds)

    assert post_question(user).status_code == expected_status


def test_invalid_requests_do_not_count(user):
    post_question(user, text="short")
    post_question(user, topic="weather")
    post_photo(user, b"not an image")

    assert get_remaining_count(user) == 5


def test_limit_is_per_user(user, sign_in):
    exhaust_daily_limit(user)

    assert get_remaining_count(sign_in()) == 5


def test_concurrent_repeats_of_one_id_create_one_question(user):
    question_id = str(uuid.uuid4())

    statuses = run_concurrently(lambda: post_question(user, id=question_id).status_code, 8)

    assert (set(statuses), get_remaining_count(user)) == ({201}, 4)


def test_repeat_of_the_fifth_question_succeeds(user):
    assert post_question(user, id=exhaust_daily_limit(user)[-1]).status_code == 201


def test_id_of_another_user_is_refused(user, sign_in):
    response = post_question(sign_in(), id=create_question(user))

    assert get_error(response) == (409, "duplicate_id")


def test_question_of_another_user_returns_404(user, sign_in):
    question_id = create_question(user)

    assert sign_in().client.get(f"/questions/{question_id}").status_code == 404


def test_list_omits_the_questions_of_other_users(user, sign_in):
    create_question(user)

    assert sign_in().client.get("/questions").json["items"] == []


def test_asker_never_receives_the_draft(app, user):
    question = get_question(user, create_drafted_question(app, user))

    assert (question["status"], question.get("answer")) == ("in_review", None)


def test_list_pages_newest_first(clock, user, monkeypatch):
    monkeypatch.setattr(queries, "PAGE_SIZE", 2)
    for number in (1, 2, 3):
        create_question(user, text=f"Question number {number}")
        clock.shift(1)

    first_page = user.client.get("/questions").json
    last_page = user.client.get("/questions", query_string={"cursor": first_page["nextCursor"]})

    texts = [item["text"] for item in first_page["items"] + last_page.json["items"]]
    assert texts == ["Question number 3", "Question number 2", "Question number 1"]
    assert last_page.json["nextCursor"] is None


@pytest.mark.parametrize("question_count", [0, 2, 3])
def test_first_page_counts_every_question(user, monkeypatch, question_count):
    monkeypatch.setattr(queries, "PAGE_SIZE", 2)
    for _ in range(question_count):
        create_question(user)

    assert user.client.get("/questions").json["totalCount"] == question_count


def test_last_page_counts_every_question(user, monkeypatch):
    monkeypatch.setattr(queries, "PAGE_SIZE", 3)
    exhaust_daily_limit(user)
    cursor = user.client.get("/questions").json["nextCursor"]

    assert user.client.get("/questions", query_string={"cursor": cursor}).json["totalCount"] == 5


@pytest.mark.parametrize(
    "created_at", ["0001-01-01T00:00+23:59", "9999-12-31T23:59-23:59", "2026-01-01"]
)
def test_cursor_with_an_extreme_time_is_a_position(user, created_at):
    cursor = f"{created_at}_{uuid.uuid4()}"

    assert user.client.get("/questions", query_string={"cursor": cursor}).status_code == 200


def test_malformed_cursor_is_refused(user):
    assert get_error(user.client.get("/questions?cursor=x")) == (422, "validation_failed")
