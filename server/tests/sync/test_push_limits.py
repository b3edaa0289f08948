from montsaya.sync import push
from montsaya.sync.models import RecordKind
from tests.sync.helpers import (
    build_change,
    build_new_recipes,
    build_price,
    build_recipe,
    list_names,
    push_change,
    push_changes,
    push_edit,
)


def list_error_codes(results):
    return [result.get("error", {}).get("code") for result in results]


def test_push_of_201_changes_is_refused(user):
    response = user.client.post("/sync/push", json={"recipes": [{}] * 100, "prices": [{}] * 101})

    assert response.status_code == 422


def test_recipe_past_the_limit_is_rejected(user, monkeypatch):
    monkeypatch.setitem(push.RECORD_LIMITS, RecordKind.RECIPE, 2)

    results = push_changes(user, build_new_recipes(3))

    assert list_error_codes(results) == [None, None, "recipe_limit"]


def test_price_past_the_limit_is_rejected(user, monkeypatch):
    monkeypatch.setitem(push.RECORD_LIMITS, RecordKind.PRICE, 0)

    [result] = push_changes(user, [build_change(build_price(500), key="ref:salt")], "prices")

    assert result["error"]["code"] == "price_limit"


def test_deleted_recipe_does_not_count_towards_the_limit(user, original, monkeypatch):
    monkeypatch.setitem(push.RECORD_LIMITS, RecordKind.RECIPE, 1)
    push_edit(user, original, None)

    assert list_names(push_change(user, build_change(build_recipe(), key="new"))) == ["Milk bread"]


def test_tombstones_count_towards_the_row_limit(user, monkeypatch):
    monkeypatch.setattr(push, "ROW_LIMIT", 2)

    results = push_changes(user, [build_change(None, key=key) for key in "abc"])

    assert list_error_codes(results) == [None, None, "row_limit"]


def test_edit_is_accepted_at_the_row_limit(user, original, monkeypatch):
    monkeypatch.setattr(push, "ROW_LIMIT", 1)

    record = push_change(user, build_change(build_recipe("Edited"), base=original))

    assert list_names(record) == ["Edited"]
