import uuid

import pytest

from tests.auth.helpers import PHONE, post_code


@pytest.fixture
def get_previous_state(client, code_sender):
    def verify_code(previous_user_id):
        post_code(client)
        body = {"phone": PHONE, "code": code_sender.last_code, "language": "my"}
        if previous_user_id:
            body["previousUserId"] = str(previous_user_id)
        return client.post("/auth/verify", json=body).json["previousAccountState"]

    return verify_code


def test_id_that_the_database_lacks_is_lost(get_previous_state):
    assert get_previous_state(uuid.uuid4()) == "lost"


def test_id_of_a_deleted_account_is_deleted(sign_in, get_previous_state):
    user = sign_in(PHONE)
    user.client.delete("/account")

    assert get_previous_state(user.id) == "deleted"


def test_id_of_an_active_account_has_no_state(sign_in, get_previous_state):
    assert get_previous_state(sign_in(PHONE).id) is None


def test_sign_in_without_a_previous_id_has_no_state(get_previous_state):
    assert get_previous_state(None) is None
