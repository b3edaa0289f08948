from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import event

from montsaya.extensions import db
from montsaya.sync.pull import build_page_statement
from tests.sync.helpers import (
    build_change,
    build_new_recipes,
    build_recipe,
    list_names,
    pull_page,
    push_change,
    push_changes,
)


def list_keys(page):
    return [record["key"] for record in page["recipes"]]


def count_pull_statements(app, user, since=None):
    statements = []
    with app.app_context():
        event.listen(db.engine, "before_cursor_execute", lambda *args: statements.append(args[2]))
    pull_page(user, since)
    return len(statements)


def test_pull_returns_only_changes_after_the_cursor(user):
    push_change(user, build_change(build_recipe(), key="old"))
    cursor = pull_page(user)["cursor"]
    push_change(user, build_change(build_recipe(), key="new"))

    assert list_keys(pull_page(user, cursor)) == ["new"]


def test_empty_pull_keeps_the_cursor(user):
    push_change(user, build_change(build_recipe()))

    expected = {"recipes": [], "prices": [], "cursor": "0.1", "remainingCount": 0}
    assert pull_page(user, "0.1") == expected


def test_pull_returns_a_tombstone(user):
    record = push_change(user, build_change(build_recipe()))
    push_change(user, build_change(None, base=record))

    assert list_names(pull_page(user, record["version"])["recipes"][0]) == [None]


def test_pages_are_bounded_by_count(user):
    for key_prefix in "abc":
        push_changes(user, build_new_recipes(200, key_prefix))

    first_page = pull_page(user)
    last_page = pull_page(user, first_page["cursor"])

    assert (len(first_page["recipes"]), first_page["remainingCount"]) == (500, 100)
    assert (len(last_page["recipes"]), last_page["remainingCount"]) == (100, 0)


def test_pages_are_bounded_by_size(user):
    push_changes(user, build_new_recipes(30, method="မ" * 5000))

    page = pull_page(user)

    assert (len(page["recipes"]), page["remainingCount"]) == (18, 12)


def test_malformed_cursor_is_refused(user):
    assert user.client.get("/sync/pull?since=2026-01-01").status_code == 422


def test_statement_count_does_not_grow_with_recipes(app, sign_in):
    small_account, large_account = sign_in(), sign_in()
    push_changes(small_account, build_new_recipes(1))
    push_changes(large_account, build_new_recipes(200))

    assert count_pull_statements(app, small_account) == 3
    assert count_pull_statements(app, large_account) == 3


def list_loop_counts(plan):
    children = plan.get("Plans", [])
    return [plan["Actual Loops"], *(count for node in children for count in list_loop_counts(node))]


def test_page_statement_runs_no_step_once_per_record(app, user):
    push_changes(user, build_new_recipes(200))

    with app.app_context():
        statement = build_page_statement().compile(db.engine)
        parameters = statement.construct_params({"user_id": user.id, "since_counter": 0})
        result = db.session.connection().exec_driver_sql(
            f"EXPLAIN (ANALYZE, FORMAT JSON) {statement}", parameters
        )
        [explanation] = result.scalar_one()

    assert max(list_loop_counts(explanation["Plan"])) == 1


def test_pull_without_changes_reads_no_record(app, user):
    record = push_change(user, build_change(build_recipe()))

    assert count_pull_statements(app, user, record["version"]) == 2


def test_concurrent_pushes_never_make_a_pull_skip_a_record(sign_in, user):
    def push_batches(device_number):
        device = sign_in(user.phone)
        for batch_number in range(10):
            # Batches of unequal size would commit out of order without the counter's lock.
            key_prefix = f"{device_number}-{batch_number}"
            push_changes(device, build_new_recipes(1 + device_number * 5, key_prefix))

    pulled_keys, cursor, is_complete = [], None, False
    with ThreadPoolExecutor(4) as executor:
        pushes = [executor.submit(push_batches, device_number) for device_number in range(4)]
        while not is_complete:
            is_complete = all(push.done() for push in pushes)
            page = pull_page(user, cursor)
            pulled_keys += list_keys(page)
            cursor = page["cursor"]

    assert [push.exception() for push in pushes] == [None] * 4
    assert len(set(pulled_keys)) == len(pulled_keys) == 340


def test_new_epoch_restarts_the_pull(app, user):
    push_change(user, build_change(build_recipe()))
    cursor = pull_page(user)["cursor"]

    app.test_cli_runner().invoke(args=["sync", "new-epoch"])

    assert list_keys(pull_page(user, cursor)) == ["recipe-1"]


def test_base_version_of_an_earlier_epoch_is_not_current(app, user):
    stored = push_change(user, build_change(build_recipe("Stored")))
    app.test_cli_runner().invoke(args=["sync", "new-epoch"])
    unrelated = {**build_change(build_recipe("Unrelated")), "baseVersion": stored["version"]}

    assert list_names(push_change(user, unrelated)) == ["Stored", "Unrelated"]
