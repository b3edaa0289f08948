"""Creates and removes the databases and Redis keys of development and test runs."""

from redis import Redis
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from montsaya.settings import Settings

MAINTENANCE_DATABASE = "postgres"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_database_if_absent(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": make_url(database_url).database}) is None:
            name = quote_database_name(connection, database_url)
            connection.exec_driver_sql(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        name = quote_database_name(connection, database_url)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_prefix}:*", count=1000):
            redis.delete(key)


def connect_to_server(database_url: str) -> Connection:
    engine = create_engine(
        replace_database_name(database_url, MAINTENANCE_DATABASE),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    )
    return engine.connect()


def quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(make_url(database_url).database or "")
