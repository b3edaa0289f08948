from datetime import timedelta

import jwt
import pytest

from montsaya.auth.models import User
from montsaya.auth.signals import session_revoked
from montsaya.clock import get_now
from montsaya.extensions import db
from tests.auth.helpers import get_profile, post_refresh
from tests.concurrency import run_concurrently
from tests.responses import get_error


def rotate_token(client, refresh_token):
    return post_refresh(client, refresh_token).json["refreshToken"]


def post_sign_out(client, refresh_token):
    return client.post("/auth/sign-out", json={"refreshToken": refresh_token})


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_access_token_names_the_user_and_role(editor):
    claims = read_claims(editor.access_token)

    assert (claims["sub"], claims["role"]) == (str(editor.id), "editor")


@pytest.mark.parametrize(("seconds", "expected_status"), [(899, 200), (900, 401)])
def test_access_token_lasts_15_minutes(clock, user, seconds, expected_status):
    clock.shift(seconds)

    assert user.client.get("/profile").status_code == expected_status


def test_refresh_token_is_not_an_access_token(client, user):
    assert get_error(get_profile(client, user.refresh_token)) == (401, "unauthorized")


def test_access_token_is_not_a_refresh_token(client, user):
    assert get_error(post_refresh(client, user.access_token)) == (401, "unauthorized")


def test_token_signed_with_another_key_is_refused(client, user):
    token = jwt.encode(read_claims(user.access_token), jwt.Key.load("x" * 32, "HS256"), "HS256")

    assert get_error(get_profile(client, token)) == (401, "unauthorized")


def test_refresh_returns_a_working_access_token(clock, client, user):
    clock.shift(timedelta(hours=1))

    access_token = post_refresh(client, user.refresh_token).json["accessToken"]

    assert get_profile(client, access_token).status_code == 200


def test_refresh_token_expires_after_180_days(clock, client, user):
    clock.shift(timedelta(days=180))

    assert get_error(post_refresh(client, user.refresh_token)) == (401, "unauthorized")


def test_each_refresh_extends_the_session(clock, client, user):
    clock.shift(timedelta(days=179))
    successor = rotate_token(client, user.refresh_token)
    clock.shift(timedelta(days=179))

    assert post_refresh(client, successor).status_code == 200


def test_refresh_can_be_repeated_when_its_response_was_lost(client, user):
    rotate_token(client, user.refresh_token)

    successor = rotate_token(client, user.refresh_token)

    assert post_refresh(client, successor).status_code == 200


def test_late_duplicate_of_a_refresh_does_not_invalidate_the_successor(client, user):
    successor = rotate_token(client, user.refresh_token)

    rotate_token(client, user.refresh_token)

    assert post_refresh(client, successor).status_code == 200


def test_concurrent_refreshes_all_succeed(app, user):
    responses = run_concurrently(lambda: post_refresh(app.test_client(), user.refresh_token), 10)

    assert {response.status_code for response in responses} == {200}


def test_reuse_after_the_successor_was_used_revokes_the_family(client, user):
    latest_token = rotate_token(client, rotate_token(client, user.refresh_token))

    assert post_refresh(client, user.refresh_token).status_code == 401
    assert post_refresh(client, latest_token).status_code == 401


def test_use_of_two_successors_of_one_token_revokes_the_family(client, user):
    first_successor = rotate_token(client, user.refresh_token)
    second_successor = rotate_token(client, user.refresh_token)
    latest_token = rotate_token(client, first_successor)

    assert post_refresh(client, second_successor).status_code == 401
    assert post_refresh(client, latest_token).status_code == 401


def test_sign_out_revokes_both_tokens_at_once(client, user):
    assert post_sign_out(client, user.refresh_token).status_code == 204

    assert user.client.get("/profile").status_code == 401
    assert post_refresh(client, user.refresh_token).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(client, sign_in, user):
    second_device = sign_in(user.phone)

    post_sign_out(client, user.refresh_token)

    assert second_device.client.get("/profile").status_code == 200


def test_sign_out_with_an_invalid_token_succeeds(client):
    assert post_sign_out(client, "not a token").status_code == 204


def test_sign_out_sends_the_session_revoked_signal(client, user):
    user_ids = []

    with session_revoked.connected_to(lambda _, user_id, session_id: user_ids.append(user_id)):
        post_sign_out(client, user.refresh_token)

    assert user_ids == [user.id]


def test_tokens_of_a_deleted_account_answer_account_deleted(app, client, user):
    with app.app_context():
        db.session.get(User, user.id).deleted_at = get_now()
        db.session.commit()

    assert get_error(user.client.get("/profile")) == (401, "account_deleted")
    assert get_error(post_refresh(client, user.refresh_token)) == (401, "account_deleted")


def test_account_missing_after_a_restore_is_not_reported_as_deleted(app, client, user):
    with app.app_context():
        db.session.delete(db.session.get(User, user.id))
        db.session.commit()

    assert get_error(post_refresh(client, user.refresh_token)) == (401, "unauthorized")
