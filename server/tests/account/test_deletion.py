import pytest

from montsaya.account.tasks import purge_account, purge_deleted_accounts
from montsaya.auth.models import User
from montsaya.extensions import db
from montsaya.sync.models import SyncCounter, SyncRecord
from tests.auth.helpers import post_refresh
from tests.network import open_refusing_port
from tests.responses import get_error
from tests.rows import count_rows
from tests.sync.helpers import build_new_recipes, pull_page, push_changes
from tests.tasks import run_task
from tests.workers import run_worker, wait_until


@pytest.fixture
def deleted_user(user):
    push_changes(user, build_new_recipes(3))
    assert user.client.delete("/account").status_code == 204
    return user


def wait_for_purge_by_worker(app):
    def is_purged():
        return count_rows(app, SyncRecord) == 0

    assert not is_purged()
    with open_refusing_port() as port, run_worker(app, f"http://127.0.0.1:{port}"):
        wait_until(is_purged)


def test_another_device_gets_account_deleted(sign_in, user):
    other_device = sign_in(user.phone)

    user.client.delete("/account")

    response = other_device.client.get("/sync/pull")
    assert get_error(response) == (401, "account_deleted")


def test_new_sign_in_with_the_same_phone_starts_empty(sign_in, deleted_user):
    assert pull_page(sign_in(deleted_user.phone))["recipes"] == []


def test_deletion_enqueues_the_purge(user, monkeypatch):
    enqueued = []
    monkeypatch.setattr("montsaya.account.routes.enqueue", lambda *args: enqueued.append(args))

    user.client.delete("/account")

    assert enqueued == [(purge_account, str(user.id))]


def test_purge_removes_the_users_rows(app, deleted_user):
    run_task(app, purge_account, str(deleted_user.id))

    assert (count_rows(app, SyncRecord), count_rows(app, SyncCounter)) == (0, 0)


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
    run_task(app, purge_account, str(deleted_user.id))

    response = post_refresh(client, deleted_user.refresh_token)

    assert get_error(response) == (401, "account_deleted")


def test_purge_ignores_an_account_that_was_not_deleted(app, user):
    push_changes(user, build_new_recipes(3))

    run_task(app, purge_account, str(user.id))

    assert count_rows(app, SyncRecord) == 3


def test_periodic_purge_replaces_a_lost_task(app, sign_in, deleted_user):
    push_changes(sign_in(), build_new_recipes(1))

    run_task(app, purge_deleted_accounts)

    assert count_rows(app, SyncRecord) == 1


def test_periodic_purge_removes_a_row_written_after_the_first_purge(app, deleted_user):
    run_task(app, purge_account, str(deleted_user.id))
    with app.app_context():
        db.session.add(SyncCounter(user_id=deleted_user.id, version=1))
        db.session.commit()

    run_task(app, purge_deleted_accounts)

    assert count_rows(app, SyncCounter) == 0


def test_no_foreign_key_blocks_the_purge():
    blocking_keys = [
        key
        for table in db.metadata.tables.values()
        for key in table.foreign_keys
        if key.column.table is User.__table__ and key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert blocking_keys == []
