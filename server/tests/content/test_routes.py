import gzip
import json

import pytest

from tests.content.samples import get_ids, get_record, post_record, put_record

COLLECTION_PATHS = [
    "/ingredients",
    "/standards",
    "/preservatives",
    "/shelf-life-rules",
    "/guide",
    "/chapters",
    "/suppliers",
]


@pytest.mark.parametrize("path", COLLECTION_PATHS)
def test_collection_requires_token(client, path):
    assert client.get(path).status_code == 401


@pytest.mark.parametrize("path", COLLECTION_PATHS)
def test_collection_returns_304_for_etag_of_compressed_response(seeded_content, user, path):
    etag = user.client.get(path, headers={"Accept-Encoding": "gzip"}).headers["ETag"]

    response = user.client.get(path, headers={"Accept-Encoding": "gzip", "If-None-Match": etag})

    assert (response.status_code, response.data) == (304, b"")


def test_editor_change_invalidates_etag(seeded_content, user, editor):
    etag = user.client.get("/standards").headers["ETag"]
    entry = get_record(editor, "/editor/standards", "gb-200-07-01")
    put_record(editor, "standards", entry, maxUseGPerKg=0.5)

    response = user.client.get("/standards", headers={"If-None-Match": etag})

    assert response.json[0]["maxUseGPerKg"] == 0.5


def test_ingredients_are_compressed(seeded_content, user):
    response = user.client.get("/ingredients", headers={"Accept-Encoding": "gzip"})

    assert len(response.data) < 10_000
    assert json.loads(gzip.decompress(response.data))[0]["nameMy"] == "ပေါင်မုန့်ဂျုံ"


def test_everyday_ingredients_come_first(seeded_content, user):
    ingredient_ids = get_ids(user.client.get("/ingredients"))

    assert ingredient_ids[:5] == ["bread_flour", "water", "white_sugar", "salt", "instant_yeast"]


def test_shelf_life_rule_has_camel_case_bands(seeded_content, user):
    rule = get_record(user, "/shelf-life-rules", "bread_dough-ambient")

    assert rule["awFactorTable"] == [{"maxAw": 0.92, "factor": 1.2}, {"maxAw": 1, "factor": 1}]


def test_chapter_list_has_figures_and_no_text(user, editor):
    post_record(editor, "chapters", bodyMy="က" * 1000)

    [summary] = user.client.get("/chapters").json

    assert (summary["readingMinutes"], summary["downloadBytes"]) == (2, 3000)
    assert "bodyMy" not in summary


def test_archived_chapter_returns_404(user, editor):
    chapter_id = post_record(editor, "chapters").json["id"]
    editor.client.post(f"/editor/chapters/{chapter_id}/archive")

    assert user.client.get(f"/chapters/{chapter_id}").status_code == 404


@pytest.mark.parametrize("path", ["/chapters/absent", "/chapters/a%00b", "/images/absent"])
def test_unknown_id_returns_404(user, path):
    assert user.client.get(path).json["code"] == "not_found"


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("city=&category=", ["A", "B", "C"]),
        ("city=yangon", ["A", "B"]),
        ("category=dairy", ["B", "C"]),
        ("city=Yangon&category=dairy", ["B"]),
        ("city=%25", []),
        ("category=toys", []),
    ],
)
def test_suppliers_are_filtered(user, editor, query, expected_names):
    post_record(editor, "suppliers", name="A", city="Yangon", categories=["flour"])
    post_record(editor, "suppliers", name="B", city="Yangon", categories=["flour", "dairy"])
    post_record(editor, "suppliers", name="C", city="Mandalay", categories=["dairy"])

    suppliers = user.client.get(f"/suppliers?{query}").json

    assert [supplier["name"] for supplier in suppliers] == expected_names
