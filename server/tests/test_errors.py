import pytest

from tests.responses import get_error


def post_body(client, body):
    return client.post("/auth/code", data=body, content_type="application/json")


def test_unknown_path_has_the_error_shape(client):
    response = client.get("/missing")

    assert get_error(response) == (404, "not_found")
    assert list(response.json) == ["code", "message"]


def test_wrong_method_lists_the_allowed_ones(client):
    response = client.get("/auth/code")

    assert get_error(response) == (405, "method_not_allowed")
    assert "POST" in response.allow


def test_missing_field_is_named_in_camel_case(client):
    response = client.post("/auth/refresh", json={})

    assert get_error(response) == (422, "validation_failed")
    assert response.json["details"] == {
        "json": {"refreshToken": ["Missing data for required field."]}
    }


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\xfe", b"[" * 100_000, b"9" * 5000],
    ids=["truncated", "not UTF-8", "deep nesting", "long integer"],
)
def test_malformed_json_is_a_400(client, body):
    assert get_error(post_body(client, body)) == (400, "validation_failed")


@pytest.mark.parametrize("body", [b"", b"null", b"[]", b'"text"'])
def test_body_that_is_not_an_object_is_a_422(client, body):
    assert get_error(post_body(client, body)) == (422, "validation_failed")


def test_body_over_2_mb_is_a_413(client):
    response = post_body(client, b" " * (2 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "payload_too_large")


def test_unhandled_exception_reveals_nothing(app):
    app.add_url_rule("/failure", "failure", lambda: 1 / 0)

    response = app.test_client().get("/failure")

    assert get_error(response) == (500, "internal_error")
    assert "division" not in response.text
