from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from montsaya.extensions import db


def test_migrations_build_the_schema_of_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), db.metadata)

    assert differences == []
