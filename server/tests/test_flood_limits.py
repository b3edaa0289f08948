from tests.responses import get_error

REQUESTS_PER_MINUTE = 120


def post_code_from(app, forwarded_address):
    return app.test_client().post(
        "/auth/code", json={}, headers={"X-Forwarded-For": forwarded_address}
    )


def exhaust_limit(app, forwarded_address):
    for _ in range(REQUESTS_PER_MINUTE):
        post_code_from(app, forwarded_address)


def test_flood_gets_429_with_retry_after(app):
    exhaust_limit(app, "192.0.2.1")

    response = post_code_from(app, "192.0.2.1")

    assert get_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_forwarded_address_is_ignored_by_default(app):
    exhaust_limit(app, "192.0.2.1")

    assert post_code_from(app, "192.0.2.2").status_code == 429


def test_clients_behind_a_trusted_proxy_have_separate_limits(make_app):
    app = make_app(trusted_proxy_count=1)
    exhaust_limit(app, "192.0.2.1")

    assert post_code_from(app, "192.0.2.2").status_code == 422
