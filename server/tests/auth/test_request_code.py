from collections import Counter

from sqlalchemy import select

from montsaya.auth.models import SignInCode
from montsaya.extensions import db
from tests.auth.helpers import PHONE, post_code, post_verify
from tests.concurrency import run_concurrently
from tests.responses import get_error


def request_codes(client, clock, code_count):
    for _ in range(code_count):
        post_code(client)
        clock.shift(60)


def test_response_gives_the_timers_and_not_the_code(client):
    assert post_code(client).json == {"resendAfterSeconds": 60, "expiresInSeconds": 300}


def test_code_goes_to_the_normalized_number_in_the_chosen_language(client, code_sender):
    post_code(client, "၀၉ ၇၉၁ ၂၃၄၅၆၇", language="en")

    [sent] = code_sender.sent_codes
    assert (sent.phone, len(sent.code), sent.language) == ("+959791234567", 6, "en")


def test_landline_is_refused(client, code_sender):
    assert get_error(post_code(client, "012123456")) == (422, "invalid_phone")
    assert code_sender.sent_codes == []


def test_known_and_unknown_numbers_get_the_same_response(client, user):
    assert post_code(client, user.phone).json == post_code(client, PHONE).json


def test_code_is_stored_as_a_hash(app, client, code_sender):
    post_code(client)

    with app.app_context():
        code_hash = db.session.scalars(select(SignInCode.code_hash)).one()
    assert len(code_hash) == 64
    assert code_sender.last_code not in code_hash


def test_resend_within_60_seconds_states_the_remaining_time(clock, client):
    post_code(client)
    clock.shift(45)

    response = post_code(client)

    assert get_error(response) == (429, "resend_too_soon")
    assert response.headers["Retry-After"] == "15"


def test_resend_is_allowed_after_60_seconds(clock, client):
    post_code(client)
    clock.shift(60)

    assert post_code(client).status_code == 200


def test_spellings_of_a_number_share_the_resend_interval(client):
    post_code(client, "09791234567")

    assert get_error(post_code(client, "+95 9 791 234567")) == (429, "resend_too_soon")


def test_second_device_gets_a_code_right_after_a_sign_in(client, code_sender):
    post_code(client)
    post_verify(client, code_sender.last_code)

    assert post_code(client).status_code == 200


def test_20_concurrent_requests_send_one_code(app, code_sender):
    responses = run_concurrently(lambda: post_code(app.test_client()), 20)

    assert Counter(response.status_code for response in responses) == {200: 1, 429: 19}
    assert len(code_sender.sent_codes) == 1


def test_eleventh_code_waits_for_midnight_in_yangon(clock, client):
    request_codes(client, clock, 10)

    response = post_code(client)

    assert get_error(response) == (429, "daily_limit_reached")
    assert response.headers["Retry-After"] == "51600"


def test_daily_limit_resets_at_midnight_in_yangon(clock, client):
    request_codes(client, clock, 10)
    clock.shift(51600)

    assert post_code(client).status_code == 200


def test_gateway_outage_is_reported(client, code_sender):
    code_sender.is_available = False

    assert get_error(post_code(client)) == (503, "sms_unavailable")


def test_gateway_outage_uses_no_quota(client, code_sender):
    code_sender.is_available = False
    for _ in range(10):
        post_code(client)
    code_sender.is_available = True

    assert post_code(client).status_code == 200
