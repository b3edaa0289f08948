from datetime import timedelta

from montsaya.auth.models import SignInCode, SignInQuota, UserSession
from montsaya.auth.tasks import delete_expired_sign_in_data
from tests.auth.helpers import post_code
from tests.rows import count_rows


def count_rows_after_cleanup(app):
    delete_expired_sign_in_data()
    return {model: count_rows(app, model) for model in (SignInCode, SignInQuota, UserSession)}


def test_cleanup_keeps_what_is_still_valid(clock, app, client, user):
    post_code(client)

    assert count_rows_after_cleanup(app) == {SignInCode: 1, SignInQuota: 1, UserSession: 1}


def test_cleanup_keeps_the_quota_until_the_day_ends(clock, app, client, user):
    post_code(client)
    clock.shift(timedelta(hours=14))

    assert count_rows_after_cleanup(app) == {SignInCode: 0, SignInQuota: 1, UserSession: 1}


def test_cleanup_deletes_everything_after_180_days(clock, app, client, user):
    post_code(client)
    clock.shift(timedelta(days=180))

    assert count_rows_after_cleanup(app) == {SignInCode: 0, SignInQuota: 0, UserSession: 0}
