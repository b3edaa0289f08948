import pytest
from sqlalchemy import func, select

from montsaya.account.tasks import purge_account, purge_deleted_accounts
from montsaya.auth.models import User
from montsaya.extensions import db
from montsaya.sync.models import SyncCounter, SyncRecord
from tests.network import open_refusing_port
from tests.sync.helpers import build_new_recipes, pull_page, push_changes
from tests.workers import run_worker, wait_until


@pytest.fixture
def deleted_user(user):
    push_changes(user, build_new_recipes(3))
    assert user.client.delete("/account").status_code == 204
    return user


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def wait_for_purge_by_worker(app):
    def is_purged():
        with app.app_context():
            return count_rows(SyncRecord) == 0

    assert not is_purged()
    with open_refusing_port() as port, run_worker(app, f"http://127.0.0.1:{port}"):
        wait_until(is_purged)


def test_another_device_gets_account_deleted(sign_in, user):
    other_device = sign_in(user.phone)

    user.client.delete("/account")

    response = other_device.client.get("/sync/pull")
    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


def test_new_sign_in_with_the_same_phone_starts_empty(sign_in, deleted_user):
    assert pull_page(sign_in(deleted_user.phone))["recipes"] == []


def test_deletion_enqueues_the_purge(user, monkeypatch):
    enqueued = []
    monkeypatch.setattr("montsaya.account.routes.enqueue", lambda *args: enqueued.append(args))

    user.client.delete("/account")

    assert enqueued == [(purge_account, str(user.id))]


def test_purge_removes_the_users_rows(app, deleted_user):
    with app.app_context():
        purge_account.run(str(deleted_user.id))

        assert (count_rows(SyncRecord), count_rows(SyncCounter)) == (0, 0)


def test_worker_purges_the_account(app, deleted_user):
    wait_for_purge_by_worker(app)


def test_worker_runs_the_scheduled_purge_after_a_lost_task(app, user, monkeypatch):
    monkeypatch.setattr("montsaya.account.routes.enqueue", lambda *args: None)
    push_changes(user, build_new_recipes(3))
    user.client.delete("/account")
    celery = app.extensions["celery"]

    celery.send_task(celery.conf.beat_schedule[purge_deleted_accounts.name]["task"])

    wait_for_purge_by_worker(app)


def test_refresh_after_the_purge_gets_account_deleted(app, client, deleted_user):
    with app.app_context():
        purge_account.run(str(deleted_user.id))

    response = client.post("/auth/refresh", json={"refreshToken": deleted_user.refresh_token})

    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


def test_purge_ignores_an_account_that_was_not_deleted(app, user):
    push_changes(user, build_new_recipes(3))

    with app.app_context():
        purge_account.run(str(user.id))

        assert count_rows(SyncRecord) == 3


def test_periodic_purge_replaces_a_lost_task(app, sign_in, deleted_user):
    push_changes(sign_in(), build_new_recipes(1))

    with app.app_context():
        purge_deleted_accounts.run()

        assert count_rows(SyncRecord) == 1


def test_periodic_purge_removes_a_row_written_after_the_first_purge(app, deleted_user):
    with app.app_context():
        purge_account.run(str(deleted_user.id))
        db.session.add(SyncCounter(user_id=deleted_user.id, version=1))
        db.session.commit()

        purge_deleted_accounts.run()

        assert count_rows(SyncCounter) == 0


def test_every_reference_to_a_user_yields_to_the_purge():
    blocking_keys = [
        key
        for table in db.metadata.tables.values()
        for key in table.foreign_keys
        if key.column.table is User.__table__ and key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert blocking_keys == []
