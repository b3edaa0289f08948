"""Each directory holds one release's database, and what that release's API answered from it.

The files never change: a failure here means that an upgrade would damage a deployed database.
"""

import json
import uuid
from io import BytesIO
from pathlib import Path

import flask_migrate
import pytest
from PIL import Image

from dev import storage
from montsaya.extensions import db
from tests.auth.helpers import create_authorized_client, post_refresh
from tests.responses import get_error
from tests.rows import count_rows
from tests.sync.helpers import build_change, build_recipe, list_names

RELEASE_DIRECTORIES = sorted(path.parent for path in Path(__file__).parent.glob("*/database.sql"))

# The stored codes and tokens are valid at the time of `clock`.
pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture(params=RELEASE_DIRECTORIES, ids=lambda directory: directory.name)
def release_directory(request):
    return request.param


@pytest.fixture
def expected(release_directory):
    return json.loads((release_directory / "expected.json").read_bytes())


@pytest.fixture
def app(make_app, settings, release_directory):
    """An app on the release's database, migrated to the current schema."""
    name = f"montsaya_test_{uuid.uuid4().hex[:12]}"
    database_url = storage.replace_database_name(settings.database_url, name)
    storage.create_database_if_absent(database_url)
    try:
        app = make_app(database_url=database_url)
        with app.app_context():
            with db.engine.begin() as connection:
                dump = (release_directory / "database.sql").read_bytes()
                connection.connection.driver_connection.execute(dump)
            flask_migrate.upgrade()
        yield app
    finally:
        storage.drop_database(database_url)


def resume_session(app, session):
    access_token = post_refresh(app.test_client(), session["refreshToken"]).json["accessToken"]
    return create_authorized_client(app, access_token)


def drop_added_keys(actual, expected):
    """Return `actual` without the object keys that later releases added."""
    if isinstance(actual, dict) and isinstance(expected, dict):
        return {
            key: drop_added_keys(actual[key], expected[key]) for key in expected if key in actual
        }
    if isinstance(actual, list) and isinstance(expected, list) and len(actual) == len(expected):
        return list(map(drop_added_keys, actual, expected))
    return actual


@pytest.mark.parametrize("release_directory", RELEASE_DIRECTORIES[-1:], ids=["latest"])
def test_latest_database_has_a_row_in_every_table(app):
    tables = db.metadata.sorted_tables

    empty_table_names = [table.name for table in tables if count_rows(app, table) == 0]

    assert empty_table_names == []


@pytest.mark.parametrize("role", ["baker", "editor"])
def test_stored_session_reads_the_same_data(app, expected, role):
    session = expected["sessions"][role]
    client = resume_session(app, session)

    responses = {path: client.get(path).json for path in session["responses"]}

    assert drop_added_keys(responses, session["responses"]) == session["responses"]


def test_stored_images_decode(app, expected):
    client = resume_session(app, expected["sessions"]["baker"])

    images = [Image.open(BytesIO(client.get(path).data)) for path in expected["imagePaths"]]

    assert [image.convert("RGB").size for image in images] == [(2, 2), (2, 2)]


def test_stored_recipe_accepts_an_edit(app, expected):
    session = expected["sessions"]["baker"]
    change = build_change(
        build_recipe("New"), base=session["responses"]["/sync/pull"]["recipes"][0]
    )

    response = resume_session(app, session).post("/sync/push", json={"recipes": [change]})

    assert list_names(response.json["recipes"][0]["record"]) == ["New"]


def test_stored_code_signs_in(client, expected):
    assert client.post("/auth/verify", json=expected["pendingSignIn"]).status_code == 200


def test_deleted_account_stays_deleted(client, expected):
    response = post_refresh(client, expected["deletedAccountRefreshToken"])

    assert get_error(response) == (401, "account_deleted")
