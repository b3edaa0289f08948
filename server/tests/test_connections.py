"""Requests share pooled connections, on which a GET runs in autocommit mode."""

from sqlalchemy import NullPool, create_engine, text, update

from montsaya.auth.models import User
from montsaya.extensions import db

TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND pid <> pg_backend_pid()"
)


def test_connection_of_a_get_request_is_transactional_again(app, user):
    user.client.get("/profile")

    with app.app_context():
        db.session.execute(update(User).values(display_name="Uncommitted"))
        db.session.rollback()

    assert user.client.get("/profile").json["displayName"] is None


def test_first_request_after_lost_connections_succeeds(settings, user):
    user.client.get("/profile")

    with create_engine(settings.database_url, poolclass=NullPool).connect() as connection:
        connection.execute(TERMINATE_OTHER_CONNECTIONS)

    assert user.client.get("/profile").status_code == 200
