"""Each run has its own database, built by the migrations, and its own Redis prefix."""

import itertools
import uuid
from dataclasses import dataclass, replace
from datetime import UTC, datetime

import flask_migrate
import pytest
import time_machine
from flask.testing import FlaskClient
from sqlalchemy import NullPool, create_engine

from dev import storage
from dev.settings import DevelopmentSettings
from montsaya.app import create_app
from montsaya.auth.models import Role
from montsaya.auth.sessions import start_session
from montsaya.auth.users import get_or_create_user
from montsaya.extensions import db
from tests.auth.helpers import create_authorized_client
from tests.fakes import FixedAnswerDrafter, RecordingCodeSender


@dataclass(frozen=True)
class SignedInUser:
    id: uuid.UUID
    phone: str
    access_token: str
    refresh_token: str
    # Sends the access token with every request.
    client: FlaskClient

    def connect_to(self, app):
        """Return the same session with a client of `app`."""
        return replace(self, client=create_authorized_client(app, self.access_token))


@pytest.fixture(scope="session")
def settings():
    run_name = f"montsaya_test_{uuid.uuid4().hex[:12]}"
    database_url = storage.replace_database_name(DevelopmentSettings().database_url, run_name)
    settings = DevelopmentSettings(database_url=database_url, redis_prefix=run_name)
    storage.create_database_if_absent(settings.database_url)
    try:
        with create_app(settings, RecordingCodeSender(), None).app_context():
            flask_migrate.upgrade()
            db.engine.dispose()
        yield settings
    finally:
        storage.drop_database(settings.database_url)


@pytest.fixture
def code_sender():
    return RecordingCodeSender()


@pytest.fixture
def answer_drafter():
    return FixedAnswerDrafter()


@pytest.fixture
def make_app(settings, code_sender, answer_drafter):
    """Return a function that creates an app with some settings overridden."""
    apps = []

    def create_test_app(**overrides):
        apps.append(create_app(settings.model_copy(update=overrides), code_sender, answer_drafter))
        return apps[-1]

    yield create_test_app
    for app in apps:
        app.extensions["celery"].close()
        with app.app_context():
            db.engine.dispose()
    delete_all_rows(settings)
    storage.delete_redis_keys(settings)


def delete_all_rows(settings):
    with create_engine(settings.database_url, poolclass=NullPool).begin() as connection:
        for table in reversed(db.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def app(make_app):
    return make_app()


@pytest.fixture
def client(app):
    """A client without a token."""
    return app.test_client()


@pytest.fixture
def sign_in(app):
    """Return a function that starts a session; the same phone twice gives a second device."""
    phones = (f"+9597900{number:05d}" for number in itertools.count())

    def sign_in_user(phone=None, role=Role.USER):
        with app.app_context():
            user = get_or_create_user(phone or next(phones))
            user.role = role
            tokens = start_session(user)
        client = create_authorized_client(app, tokens.access_token)
        return SignedInUser(user.id, user.phone, tokens.access_token, tokens.refresh_token, client)

    return sign_in_user


@pytest.fixture
def user(sign_in):
    return sign_in()


@pytest.fixture
def editor(sign_in):
    return sign_in(role=Role.EDITOR)


@pytest.fixture
def clock():
    """Freeze time at 09:30 in Yangon; `clock.shift(seconds)` moves it. List it before `user`."""
    with time_machine.travel(datetime(2026, 3, 2, 3, 0, tzinfo=UTC), tick=False) as traveller:
        yield traveller
