import pytest

from tests.sync.helpers import (
    EARLIER,
    LATER,
    build_change,
    build_price,
    build_recipe,
    list_names,
    pull_page,
    push_change,
    push_changes,
    push_edit,
)


def test_every_content_field_survives_a_round_trip(user):
    line = {"id": "a", "customName": "ဂျုံ", "weightG": 0.03, "isFlour": False, "priceKey": "ref:x"}
    content = build_recipe(
        "<b>A & B</b>",
        lines=[{**line, "waterPct": 14, "groverE": 0.8, "ph": 6.1}],
        storageType="chilled",
        storageTempC=4,
        packaging="sealed",
        bakingLossPct=12,
        preservativeId="sorbic_acid",
        preservativePpm=999.9,
        method=" Mix.\nBake. ",
        packagingCostPerPieceMmk=50,
        otherCostsPerBatchMmk=1000,
        sellingPricePerPieceMmk=800,
    )

    push_change(user, build_change(content))

    assert pull_page(user)["recipes"][0]["revisions"][0]["content"] == content


def test_edit_of_the_current_version_wins_whatever_its_clock(user, original):
    record = push_edit(user, original, "Edited", updated_at="2001-01-01T00:00:00Z")

    assert list_names(record) == ["Edited"]


def test_repeated_push_changes_nothing(user, original):
    change = build_change(build_recipe("Edited"), base=original)

    assert push_change(user, change) == push_change(user, change)


def test_edit_after_a_lost_response_does_not_conflict(user, original):
    unacknowledged = build_change(build_recipe("First"), base=original)
    push_change(user, unacknowledged)

    assert list_names(push_edit(user, unacknowledged, "Second")) == ["Second"]


def test_change_that_arrives_after_its_successor_is_ignored(user, original):
    delayed = build_change(build_recipe("First"), base=original)
    push_edit(user, delayed, "Second")

    assert list_names(push_change(user, delayed)) == ["Second"]


def test_concurrent_edits_conflict_with_the_later_one_current(user, original):
    push_edit(user, original, "Later", LATER)

    record = push_edit(user, original, "Earlier", EARLIER)

    assert (record["syncState"], list_names(record)) == ("conflict", ["Later", "Earlier"])


def test_three_concurrent_edits_are_all_kept(user, original):
    push_edit(user, original, "A")
    push_edit(user, original, "B")

    assert list_names(push_edit(user, original, "C")) == ["A", "B", "C"]


def test_concurrent_edits_with_equal_content_do_not_conflict(user, original):
    push_edit(user, original, "Same", EARLIER)

    assert list_names(push_edit(user, original, "Same", LATER)) == ["Same"]


def test_edit_against_delete_is_a_conflict(user, original):
    push_edit(user, original, None, LATER)

    assert list_names(push_edit(user, original, "Edited")) == [None, "Edited"]


def test_edit_of_a_conflict_keeps_the_other_version(user, original):
    push_edit(user, original, "A")
    conflict = push_edit(user, original, "B")

    assert list_names(push_edit(user, conflict, "A edited")) == ["A edited", "B"]


def test_resolution_keeps_a_version_that_it_had_not_seen(user, original):
    push_edit(user, original, "A")
    conflict = push_edit(user, original, "B")
    resolution = build_change(build_recipe("Chosen"), base=conflict, updated_at=LATER)
    resolution["replacedIds"].append(resolution["revisions"].pop()["id"])
    push_edit(user, original, "Unseen")

    assert list_names(push_change(user, resolution)) == ["Chosen", "Unseen"]


def test_future_timestamp_is_clamped_to_server_time(clock, user):
    record = push_change(user, build_change(build_recipe(), updated_at="2099-01-01T00:00:00Z"))

    assert record["revisions"][0]["updatedAt"] == "2026-03-02T03:00:00.000Z"


def test_concurrent_prices_keep_only_the_last_write(user):
    push_change(user, build_change(build_price(900), key="ref:salt", updated_at=LATER), "prices")

    record = push_change(user, build_change(build_price(500), key="ref:salt"), "prices")

    assert [revision["content"]["packPriceMmk"] for revision in record["revisions"]] == [900]


def test_price_under_another_key_is_rejected(user):
    [result] = push_changes(user, [build_change(build_price(500), key="ref:sugar")], "prices")

    assert result["error"]["code"] == "invalid_record"


@pytest.mark.parametrize(
    "invalid_change",
    [
        None,
        "text",
        {},
        build_change(build_recipe("")),
        build_change(build_recipe("x" * 81)),
        build_change(build_recipe("nul\x00")),
        build_change(build_recipe(yieldCount=1.5)),
        build_change(build_recipe(bakingLossPct=100)),
        build_change(build_recipe(unknownField=1)),
        build_change(build_recipe(lines=build_recipe()["lines"] * 201)),
        build_change(build_recipe(lines=[{"id": "a", "weightG": 1, "isFlour": True}])),
        build_change(build_recipe(), updated_at="yesterday"),
    ],
)
def test_invalid_change_does_not_block_the_next(user, invalid_change):
    rejected, accepted = push_changes(user, [invalid_change, build_change(build_recipe())])

    assert rejected["error"]["code"] == "invalid_record"
    assert list_names(accepted["record"]) == ["Milk bread"]


def test_user_cannot_read_another_users_record(sign_in, original):
    assert pull_page(sign_in())["recipes"] == []


def test_user_cannot_overwrite_another_users_record(sign_in, user, original):
    change = {**build_change(build_recipe("Other"), base=original), "ownerId": str(user.id)}

    assert list_names(push_change(sign_in(), change)) == ["Other"]
    assert pull_page(user)["recipes"] == [original]


@pytest.mark.parametrize(("method", "path"), [("POST", "/sync/push"), ("GET", "/sync/pull")])
def test_sync_requires_a_token(client, method, path):
    assert client.open(path, method=method, json={}).status_code == 401
