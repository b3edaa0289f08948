import gzip

import pytest

from montsaya.caching import revalidate_by_etag

CONTENT = {"text": "မုန့်" * 500}


@pytest.fixture
def app(app):
    app.add_url_rule("/document", "document", revalidate_by_etag(lambda: CONTENT))
    return app


def test_personal_data_is_not_cached(user):
    assert user.client.get("/profile").headers["Cache-Control"] == "no-store"


def test_etag_of_a_compressed_response_gives_304(client):
    etag = client.get("/document", headers={"Accept-Encoding": "gzip"}).headers["ETag"]

    assert client.get("/document", headers={"If-None-Match": etag}).status_code == 304


def test_stale_etag_gives_the_content(client):
    assert client.get("/document", headers={"If-None-Match": 'W/"stale"'}).json == CONTENT


def test_burmese_is_sent_as_compressed_utf_8(client):
    response = client.get("/document", headers={"Accept-Encoding": "gzip"})

    assert "မုန့်".encode() in gzip.decompress(response.data)
