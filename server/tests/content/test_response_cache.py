from sqlalchemy import update

from montsaya.content.models import GuidePage
from montsaya.extensions import db
from tests.content.samples import get_ids, post_record, put_record


def test_edit_through_another_process_replaces_the_cached_body(make_app, user, editor):
    page = post_record(editor, "guide").json
    other_client = user.connect_to(make_app()).client
    other_client.get("/guide")

    put_record(editor, "guide", page, titleEn="Changed")

    assert other_client.get("/guide").json[0]["titleEn"] == "Changed"


def test_direct_update_replaces_the_cached_body(app, user, editor):
    post_record(editor, "guide")
    user.client.get("/guide")

    with app.app_context():
        db.session.execute(update(GuidePage).values(title_en="Changed"))
        db.session.commit()

    assert user.client.get("/guide").json[0]["titleEn"] == "Changed"


def test_first_record_replaces_the_cached_empty_list(user, editor):
    user.client.get("/guide")

    page = post_record(editor, "guide").json

    assert get_ids(user.client.get("/guide")) == [page["id"]]


def test_archived_chapter_is_not_served_from_the_cache(user, editor):
    path = f"/chapters/{post_record(editor, 'chapters').json['id']}"
    user.client.get(path)

    editor.client.post(f"/editor{path}/archive")

    assert user.client.get(path).status_code == 404


def test_cached_body_still_needs_a_token(client, user):
    user.client.get("/guide")

    assert client.get("/guide").status_code == 401
