import uuid

import pytest

from tests.concurrency import run_concurrently
from tests.content.samples import BODIES, get_ids, get_record, post_record, put_record
from tests.responses import get_error

RECORD_ID = "7d4a1c52-0b6e-4f0a-9a53-2f6c8e1d9b70"


@pytest.mark.parametrize("collection", BODIES)
def test_created_record_holds_submitted_values(editor, collection):
    post_record(editor, collection)

    [record] = editor.client.get(f"/editor/{collection}").json

    assert {name: record[name] for name in BODIES[collection]} == BODIES[collection]


@pytest.mark.parametrize("collection", [name for name in BODIES if name != "ingredients"])
def test_archived_record_is_listed_for_editors_only(user, editor, collection):
    record_id = post_record(editor, collection).json["id"]

    editor.client.post(f"/editor/{collection}/{record_id}/archive")

    assert user.client.get(f"/{collection}").json == []
    assert get_ids(editor.client.get(f"/editor/{collection}")) == [record_id]


def test_archived_ingredient_still_reaches_users(user, editor):
    record_id = post_record(editor, "ingredients").json["id"]

    editor.client.post(f"/editor/ingredients/{record_id}/archive")

    assert get_record(user, "/ingredients", record_id)["archivedAt"] is not None


def test_restored_record_reaches_users_again(user, editor):
    record_id = post_record(editor, "suppliers").json["id"]
    editor.client.post(f"/editor/suppliers/{record_id}/archive")

    editor.client.post(f"/editor/suppliers/{record_id}/restore")

    assert get_ids(user.client.get("/suppliers")) == [record_id]


@pytest.mark.parametrize("collection", BODIES)
def test_repeated_create_stores_one_record(editor, collection):
    post_record(editor, collection, id=RECORD_ID)

    response = post_record(editor, collection, id=RECORD_ID)

    assert response.status_code == 201
    assert get_ids(editor.client.get(f"/editor/{collection}")) == [RECORD_ID]


def test_concurrent_repeats_of_a_create_store_one_record(editor):
    run_concurrently(lambda: post_record(editor, "suppliers", id=RECORD_ID), 10)

    assert get_ids(editor.client.get("/editor/suppliers")) == [RECORD_ID]


def test_repeated_create_stores_corrected_values(editor):
    post_record(editor, "chapters", id=RECORD_ID, titleEn="Wheet")

    post_record(editor, "chapters", id=RECORD_ID, titleEn="Wheat")

    assert get_record(editor, "/chapters", RECORD_ID)["titleEn"] == "Wheat"


def test_repeated_create_does_not_overwrite_a_later_update(editor):
    chapter = post_record(editor, "chapters", id=RECORD_ID).json
    put_record(editor, "chapters", chapter, titleEn="Wheat")

    response = post_record(editor, "chapters", id=RECORD_ID)

    assert get_error(response) == (409, "stale_version")


def test_update_raises_version(editor):
    chapter = post_record(editor, "chapters").json

    updated_chapter = put_record(editor, "chapters", chapter, titleEn="Wheat").json

    assert (updated_chapter["titleEn"], updated_chapter["version"]) == ("Wheat", 2)


def test_stale_update_is_refused_and_changes_nothing(editor):
    chapter = post_record(editor, "chapters").json
    put_record(editor, "chapters", chapter, titleEn="First")

    response = put_record(editor, "chapters", chapter, titleEn="Second")

    assert get_error(response) == (409, "stale_version")
    assert get_record(editor, "/chapters", chapter["id"])["titleEn"] == "First"


def test_repeated_update_succeeds_without_new_version(editor):
    chapter = post_record(editor, "chapters").json
    put_record(editor, "chapters", chapter, titleEn="Wheat")

    response = put_record(editor, "chapters", chapter, titleEn="Wheat")

    assert (response.status_code, response.json["version"]) == (200, 2)


def test_one_of_ten_concurrent_updates_succeeds(editor):
    chapter = post_record(editor, "chapters").json

    statuses = run_concurrently(
        lambda: put_record(editor, "chapters", chapter, titleEn=uuid.uuid4().hex).status_code, 10
    )

    assert sorted(statuses) == [200] + [409] * 9


def test_update_of_unknown_record_returns_404(editor):
    record = {**BODIES["guide"], "id": "absent", "version": 1}

    assert put_record(editor, "guide", record).status_code == 404


@pytest.mark.parametrize(
    ("collection", "overrides", "expected_field"),
    [
        ("ingredients", {"waterPct": 101}, "waterPct"),
        ("ingredients", {"nameMy": "  "}, "nameMy"),
        ("ingredients", {"aliases": ["a\x00"]}, "aliases"),
        ("standards", {"maxUseGPerKg": None}, "maxUseGPerKg"),
        ("standards", {"status": "gmp"}, "maxUseGPerKg"),
        ("shelf-life-rules", {"awFactorTable": [{"maxAw": 0.9, "factor": 1}]}, "awFactorTable"),
        ("shelf-life-rules", {"awFactorTable": [{"maxAw": 1, "factor": 1}] * 2}, "awFactorTable"),
        ("shelf-life-rules", {"awFactorTable": []}, "awFactorTable"),
        ("suppliers", {"contact": "call us"}, "contact"),
        ("suppliers", {"categories": []}, "categories"),
        ("suppliers", {"categories": ["flour", "flour"]}, "categories"),
        ("chapters", {"bodyMy": "က" * 100_001}, "bodyMy"),
    ],
)
def test_invalid_value_is_refused_by_field_name(editor, collection, overrides, expected_field):
    response = post_record(editor, collection, **overrides)

    assert (response.status_code, list(response.json["details"]["json"])) == (422, [expected_field])


@pytest.mark.parametrize(
    ("typed_contact", "expected_contact"),
    [("၀၉ ၇၉၀ ၀၀၀ ၀၀၀", "+959790000000"), ("01-212345", "+951212345")],
)
def test_supplier_contact_is_stored_in_e164(editor, typed_contact, expected_contact):
    response = post_record(editor, "suppliers", contact=typed_contact)

    assert response.json["contact"] == expected_contact


def test_second_rule_for_same_product_and_storage_is_refused(editor):
    post_record(editor, "shelf-life-rules")

    response = post_record(editor, "shelf-life-rules", baseDays=3)

    assert get_error(response) == (409, "duplicate_record")


def test_archived_rule_cannot_be_restored_beside_its_replacement(editor):
    rule_id = post_record(editor, "shelf-life-rules").json["id"]
    editor.client.post(f"/editor/shelf-life-rules/{rule_id}/archive")
    post_record(editor, "shelf-life-rules")

    response = editor.client.post(f"/editor/shelf-life-rules/{rule_id}/restore")

    assert response.json["code"] == "duplicate_record"


def test_reorder_changes_order_and_no_version(user, editor):
    first_id, second_id = (post_record(editor, "chapters").json["id"] for _ in range(2))

    editor.client.put("/editor/chapters/order", json={"ids": [second_id, first_id]})

    chapters = user.client.get("/chapters").json
    assert [(row["id"], row["version"]) for row in chapters] == [(second_id, 1), (first_id, 1)]


def test_reorder_that_omits_chapter_is_refused(editor):
    first_id, _ = (post_record(editor, "chapters").json["id"] for _ in range(2))

    response = editor.client.put("/editor/chapters/order", json={"ids": [first_id]})

    assert get_error(response) == (409, "stale_order")
