import pytest

from tests.content.samples import post_record, upload_image
from tests.images import create_image


def test_uploaded_image_is_served_as_immutable(client, editor):
    path = upload_image(editor, create_image((40, 30))).json["path"]

    response = client.get(path)

    assert response.mimetype == "image/jpeg"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_repeated_upload_returns_same_id(editor):
    first_image, second_image = (upload_image(editor, create_image((40, 30))) for _ in range(2))

    assert first_image.json["id"] == second_image.json["id"]


def test_upload_accepts_body_above_json_limit(editor):
    padded_image = create_image((40, 30)) + bytes(5_000_000)

    assert upload_image(editor, padded_image).status_code == 201


def test_upload_refuses_invalid_base64(editor):
    response = editor.client.post("/editor/images", json={"data": "ဓာတ်ပုံ"})

    assert response.json["details"] == {"json": {"data": ["Not valid base64."]}}


def test_chapter_lists_its_images(user, editor):
    image = upload_image(editor, create_image((2560, 1280))).json
    chapter_id = post_record(editor, "chapters", bodyMy=f"![ပုံ]({image['path']})").json["id"]

    [listed_image] = user.client.get(f"/chapters/{chapter_id}").json["images"]

    assert (listed_image["width"], listed_image["height"]) == (1280, 640)


@pytest.mark.parametrize("target", ["/images/absent", "https://example.com/a.png"])
def test_chapter_with_image_that_was_not_uploaded_is_refused(editor, target):
    response = post_record(editor, "chapters", bodyMy=f"![ပုံ]({target})")

    assert (response.json["code"], response.json["details"]) == (
        "unknown_image",
        {"targets": [target]},
    )
