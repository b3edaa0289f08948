import uuid

EARLIER = "2026-01-01T08:00:00.000Z"
LATER = "2026-01-01T09:00:00.000Z"


def build_recipe(name="Milk bread", **fields):
    line = {"id": "line-1", "customName": "Flour", "weightG": 1000, "isFlour": True}
    return {"name": name, "productType": "bread_dough", "yieldCount": 10, "lines": [line], **fields}


def build_price(pack_price_mmk, ingredient_key="ref:salt"):
    pack = {"packG": 1000, "packAmount": 1, "packUnit": "kg"}
    return {"ingredientKey": ingredient_key, "packPriceMmk": pack_price_mmk, **pack}


def build_change(content, *, key="recipe-1", base=None, updated_at=EARLIER):
    """Return the change that a device queues after saving `content` over the record `base`."""
    revision = {"id": str(uuid.uuid4()), "updatedAt": updated_at, "content": content}
    if base is None:
        return {"key": key, "baseVersion": None, "revisions": [revision], "replacedIds": []}
    edited, *others = base["revisions"]
    return {
        "key": base["key"],
        "baseVersion": base.get("version", base.get("baseVersion")),
        "revisions": [revision, *others],
        "replacedIds": [*base["replacedIds"], edited["id"]],
    }


def push_changes(user, changes, collection="recipes"):
    response = user.client.post("/sync/push", json={collection: changes})
    assert response.status_code == 200, response.json
    return response.json[collection]


def push_change(user, change, collection="recipes"):
    """Return the merged record."""
    return push_changes(user, [change], collection)[0]["record"]


def push_edit(user, base, name, updated_at=EARLIER):
    """Save the recipe `name` over `base`; None deletes it."""
    content = name and build_recipe(name)
    return push_change(user, build_change(content, base=base, updated_at=updated_at))


def pull_page(user, since=None):
    response = user.client.get("/sync/pull", query_string={"since": since})
    assert response.status_code == 200, response.json
    return response.json


def list_names(record):
    """Return the recipe name of each revision, and None for a tombstone."""
    return [(revision["content"] or {}).get("name") for revision in record["revisions"]]


def build_new_recipes(count, key_prefix="recipe", **fields):
    content = build_recipe(**fields)
    return [build_change(content, key=f"{key_prefix}-{index}") for index in range(count)]
