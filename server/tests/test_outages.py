import pytest

from montsaya.auth.tasks import delete_expired_sign_in_data
from montsaya.background import enqueue
from tests.auth.helpers import post_code, post_refresh, post_verify, post_wrong_codes
from tests.network import open_hanging_port, open_refusing_port
from tests.responses import get_error
from tests.sync.helpers import build_new_recipes


@pytest.fixture(params=[open_refusing_port, open_hanging_port], ids=["refusing", "hanging"])
def app_without_redis(request, make_app):
    with request.param() as port:
        yield make_app(redis_url=f"redis://127.0.0.1:{port}")


@pytest.fixture
def app_without_database(make_app):
    with open_refusing_port() as port:
        yield make_app(database_url=f"postgresql+psycopg://127.0.0.1:{port}/montsaya")


def test_sign_in_works_without_redis(app_without_redis, code_sender):
    client = app_without_redis.test_client()
    post_code(client)

    assert post_verify(client, code_sender.last_code).status_code == 200


def test_sync_works_without_redis(app_without_redis, user):
    client = user.connect_to(app_without_redis).client

    client.post("/sync/push", json={"recipes": build_new_recipes(1)})

    assert len(client.get("/sync/pull").json["recipes"]) == 1


def test_account_deletion_works_without_redis(app_without_redis, user):
    client = user.connect_to(app_without_redis).client

    assert client.delete("/account").status_code == 204


def test_code_locks_without_redis(app_without_redis, code_sender):
    client = app_without_redis.test_client()
    post_code(client)

    assert get_error(post_wrong_codes(client, code_sender, 5)) == (429, "code_locked")


def test_enqueue_logs_and_returns_without_redis(app_without_redis, caplog):
    with app_without_redis.app_context():
        enqueue(delete_expired_sign_in_data)

    assert "Could not enqueue montsaya.auth.tasks.delete_expired_sign_in_data" in caplog.text


def test_health_is_ok_without_redis(app_without_redis):
    assert app_without_redis.test_client().get("/health").json == {"status": "ok"}


def test_health_is_503_without_the_database(app_without_database):
    response = app_without_database.test_client().get("/health")

    assert get_error(response) == (503, "service_unavailable")


def test_database_outage_does_not_sign_users_out(user, app_without_database):
    response = post_refresh(app_without_database.test_client(), user.refresh_token)

    assert get_error(response) == (503, "service_unavailable")
