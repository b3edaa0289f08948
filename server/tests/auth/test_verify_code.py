from collections import Counter

import pytest
from sqlalchemy import select

from montsaya.auth.models import SignInCode, SignInQuota
from montsaya.extensions import db
from tests.auth.helpers import (
    PHONE,
    get_profile,
    get_wrong_code,
    post_code,
    post_verify,
    post_wrong_codes,
)
from tests.concurrency import run_concurrently
from tests.responses import get_error


@pytest.fixture
def code(clock, client, code_sender):
    post_code(client)
    return code_sender.last_code


def exhaust_daily_attempts(client, clock, code_sender):
    """Make 30 wrong attempts, and leave the last code with 3 of its 5 used."""
    for _ in range(10):
        clock.shift(300)
        post_code(client)
        response = post_wrong_codes(client, code_sender, 3)
    return response


def test_first_sign_in_creates_the_profile(client, code):
    profile = post_verify(client, code, language="en").json["profile"]

    assert (profile["phone"], profile["role"], profile["language"]) == (PHONE, "user", "en")


def test_later_sign_in_returns_the_same_profile(client, sign_in, code):
    user = sign_in(PHONE)

    assert post_verify(client, code).json["profile"]["id"] == str(user.id)


def test_access_token_authorizes_requests(client, code):
    access_token = post_verify(client, code).json["accessToken"]

    assert get_profile(client, access_token).status_code == 200


def test_code_in_myanmar_digits_is_accepted(client, code):
    myanmar_code = code.translate(str.maketrans("0123456789", "၀၁၂၃၄၅၆၇၈၉"))

    assert post_verify(client, myanmar_code).status_code == 200


def test_incomplete_code_uses_no_attempt(client, code_sender, code):
    assert get_error(post_verify(client, "123")) == (422, "validation_failed")
    assert post_wrong_codes(client, code_sender, 1).json["details"] == {"attemptsLeft": 4}


def test_code_works_once(client, code):
    post_verify(client, code)

    assert get_error(post_verify(client, code)) == (400, "code_expired")


def test_code_works_once_under_concurrency(app, code):
    responses = run_concurrently(lambda: post_verify(app.test_client(), code), 10)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 9}


def test_code_does_not_work_for_another_phone(client, code):
    assert get_error(post_verify(client, code, phone="09250123456")) == (400, "code_expired")


@pytest.mark.parametrize(("seconds", "expected_status"), [(299, 200), (300, 400)])
def test_code_lasts_5_minutes(clock, client, code, seconds, expected_status):
    clock.shift(seconds)

    assert post_verify(client, code).status_code == expected_status


def test_first_code_is_accepted_after_a_resend(clock, client, code):
    clock.shift(61)
    post_code(client)
    clock.shift(29)

    assert post_verify(client, code).status_code == 200


def test_wrong_code_states_the_attempts_left(client, code_sender, code):
    response = post_wrong_codes(client, code_sender, 2)

    assert get_error(response) == (400, "code_incorrect")
    assert response.json["details"] == {"attemptsLeft": 3}


def test_fifth_attempt_can_succeed(client, code_sender, code):
    post_wrong_codes(client, code_sender, 4)

    assert post_verify(client, code).status_code == 200


def test_fifth_wrong_code_locks_until_60_seconds_after_the_send(clock, client, code_sender, code):
    clock.shift(20)

    response = post_wrong_codes(client, code_sender, 5)

    assert get_error(response) == (429, "code_locked")
    assert response.headers["Retry-After"] == "40"


def test_locked_code_refuses_the_correct_digits(client, code_sender, code):
    post_wrong_codes(client, code_sender, 5)

    assert get_error(post_verify(client, code)) == (429, "code_locked")


def test_new_code_works_after_a_lock(clock, client, code_sender, code):
    post_wrong_codes(client, code_sender, 5)
    clock.shift(60)
    post_code(client)

    assert post_verify(client, code_sender.last_code).status_code == 200


def test_wrong_attempt_counts_against_every_live_code(clock, client, code_sender, code):
    post_wrong_codes(client, code_sender, 3)
    clock.shift(60)
    post_code(client)
    post_wrong_codes(client, code_sender, 2)

    response = post_verify(client, code)

    assert get_error(response) == (400, "code_incorrect")
    assert response.json["details"] == {"attemptsLeft": 2}


def test_40_concurrent_wrong_codes_consume_exactly_5_attempts(app, code_sender, code):
    wrong_code = get_wrong_code(code_sender)

    responses = run_concurrently(lambda: post_verify(app.test_client(), wrong_code), 40)

    assert Counter(map(get_error, responses)) == {
        (400, "code_incorrect"): 4,
        (429, "code_locked"): 36,
    }
    with app.app_context():
        assert db.session.scalars(select(SignInCode.attempt_count)).one() == 5
        assert db.session.scalars(select(SignInQuota.wrong_attempt_count)).one() == 5


def test_30th_wrong_attempt_reaches_the_daily_limit(clock, client, code_sender):
    response = exhaust_daily_attempts(client, clock, code_sender)

    assert get_error(response) == (429, "daily_limit_reached")


def test_daily_limit_refuses_the_correct_code(clock, client, code_sender):
    exhaust_daily_attempts(client, clock, code_sender)

    assert get_error(post_verify(client, code_sender.last_code)) == (429, "daily_limit_reached")
