"""A valid request body for each editable collection, and helpers for the editor routes."""

import base64

CHAPTER = {"titleMy": "ဂျုံ", "titleEn": "Flour", "icon": "wheat", "bodyMy": "## ဂလူတင် {#gluten}"}

GUIDE_PAGE = {"titleMy": "စတင်ရန်", "bodyMy": "စာ", "titleEn": "Start", "bodyEn": "Text"}

INGREDIENT = {
    "nameMy": "ဖရုံသီး",
    "nameEn": "Pumpkin",
    "aliases": ["squash"],
    "category": "other",
    "role": None,
    "waterPct": 91.6,
    "groverE": 0.5,
    "ph": None,
    "source": "Pack label",
    "phSource": None,
    "note": None,
}

STANDARD = {
    "standard": "GB 2760",
    "sourceVersion": "2024",
    "source": "Table A.1",
    "additive": "Nisin",
    "insNumbers": ["234"],
    "functionalClass": "preservative",
    "foodCategoryCode": "07.01",
    "foodCategory": "Bread",
    "foodCategoryMy": "ပေါင်မုန့်",
    "status": "limit",
    "maxUseGPerKg": 0.3,
    "basis": None,
    "basisMy": None,
    "note": None,
    "noteMy": None,
}

SHELF_LIFE_RULE = {
    "productType": "cookie",
    "storageType": "ambient",
    "baseDays": 14,
    "awFactorTable": [{"maxAw": 0.87, "factor": 1}, {"maxAw": 1, "factor": 0.5}],
    "phFactor": 1,
    "preservativeFactor": 1,
}

SUPPLIER = {
    "name": "Example Flour",
    "city": "Yangon",
    "address": None,
    "categories": ["flour", "additives"],
    "products": "Bread flour",
    "contact": "+959790000000",
}

BODIES = {
    "chapters": CHAPTER,
    "guide": GUIDE_PAGE,
    "ingredients": INGREDIENT,
    "standards": STANDARD,
    "shelf-life-rules": SHELF_LIFE_RULE,
    "suppliers": SUPPLIER,
}


def post_record(editor, collection, **overrides):
    return editor.client.post(f"/editor/{collection}", json={**BODIES[collection], **overrides})


def put_record(editor, collection, record, **changes):
    return editor.client.put(f"/editor/{collection}/{record['id']}", json={**record, **changes})


def upload_image(editor, data):
    return editor.client.post("/editor/images", json={"data": base64.b64encode(data).decode()})


def get_record(user, path, record_id):
    return next(record for record in user.client.get(path).json if record["id"] == record_id)


def get_ids(response):
    return [record["id"] for record in response.json]
