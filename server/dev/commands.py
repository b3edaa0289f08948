"""The `flask dev` commands."""

import json

import click
import flask_migrate
from flask.cli import AppGroup
from redis import Redis, RedisError
from sqlalchemy.exc import DBAPIError

from dev import storage
from dev.sample_suppliers import add_sample_suppliers
from montsaya.auth.models import Role, User
from montsaya.auth.sessions import start_session
from montsaya.auth.users import get_or_create_user
from montsaya.background import REDIS_TIMEOUTS
from montsaya.content.seed import seed_command
from montsaya.extensions import db
from montsaya.settings import get_settings

# The development server prints codes and sends no SMS, so nobody is reached at these numbers.
TEST_LOGINS = {"+959250000001": Role.USER, "+959250000002": Role.EDITOR}

dev_commands = AppGroup("dev", help="Manage the development database.")


@dev_commands.command("prepare")
@click.pass_context
def prepare_database(context: click.Context) -> None:
    """Create the database if it is absent, migrate it, seed it and add the test logins."""
    check_redis()
    create_database()
    flask_migrate.upgrade()
    context.invoke(seed_command)
    add_sample_suppliers()
    for phone, role in TEST_LOGINS.items():
        get_or_create_user(phone).role = role
        click.echo(f"Test login ({role}): {phone.replace('+95', '0')}")
    db.session.commit()


@dev_commands.command("sessions")
@click.argument("account_count", type=int)
@click.argument("device_count", type=int)
def create_sessions(account_count: int, device_count: int) -> None:
    """Create accounts that have no phone number, and print their devices' tokens as JSON."""
    users = [User() for _ in range(account_count)]
    db.session.add_all(users)
    db.session.commit()
    accounts = [[start_session(user) for _ in range(device_count)] for user in users]
    click.echo(json.dumps(accounts, default=vars))


@dev_commands.command("destroy")
@click.confirmation_option(prompt="Drop the database that DATABASE_URL names?")
def destroy_database() -> None:
    """Drop the database and delete the Redis keys."""
    storage.drop_database(get_settings().database_url)
    storage.delete_redis_keys(get_settings())


def check_redis() -> None:
    try:
        with Redis.from_url(get_settings().redis_url, **REDIS_TIMEOUTS) as redis:
            redis.ping()
    except RedisError as error:
        raise click.ClickException(f"Start Redis or correct REDIS_URL: {error}") from error


def create_database() -> None:
    database_url = get_settings().database_url
    try:
        storage.create_database_if_absent(database_url)
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        raise click.ClickException(f"Start PostgreSQL or correct DATABASE_URL: {reason}") from error
