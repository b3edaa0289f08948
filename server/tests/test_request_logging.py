import logging

import pytest

from tests.auth.helpers import get_profile, post_code, post_verify


@pytest.fixture(autouse=True)
def capture_info_log(caplog):
    caplog.set_level(logging.INFO, logger="montsaya")


def test_log_names_the_route_status_and_user(user, caplog):
    user.client.get("/profile")

    assert caplog.messages[-1].startswith("GET '/profile' 200 ")
    assert caplog.messages[-1].endswith(f"user={user.id}")


def test_log_of_a_sign_in_holds_no_phone_code_or_token(client, code_sender, caplog):
    post_code(client, "09791234567")
    tokens = post_verify(client, code_sender.last_code).json
    get_profile(client, tokens["accessToken"])

    secrets = ["791234567", code_sender.last_code, tokens["accessToken"], tokens["refreshToken"]]
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_log_omits_the_query_string(client, caplog):
    client.get("/health?token=secret")

    assert "secret" not in caplog.text


def test_newline_in_a_path_stays_on_one_log_line(client, caplog):
    client.get("/a%0Ab")

    assert "\n" not in caplog.messages[-1]
