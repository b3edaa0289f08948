"""`flask editor grant|revoke|list`."""

import click
from flask.cli import AppGroup
from sqlalchemy import select

from montsaya.auth.models import Role, User
from montsaya.auth.phone_numbers import normalize_phone_number
from montsaya.auth.users import set_role
from montsaya.extensions import db

editor_commands = AppGroup("editor", help="Manage the editor role.")


@editor_commands.command("grant")
@click.argument("phone")
def grant_editor(phone: str) -> None:
    """Give the editor role to the account of PHONE."""
    user = find_user(phone)
    set_role(user, Role.EDITOR)
    click.echo(f"{user.phone} is an editor.")


@editor_commands.command("revoke")
@click.argument("phone")
def revoke_editor(phone: str) -> None:
    """Take the editor role from the account of PHONE."""
    user = find_user(phone)
    set_role(user, Role.USER)
    click.echo(f"{user.phone} is not an editor.")


@editor_commands.command("list")
def list_editors() -> None:
    """Print the phone number of every editor."""
    statement = select(User.phone).where(User.role == Role.EDITOR, User.deleted_at.is_(None))
    for phone in db.session.scalars(statement.order_by(User.phone)):
        click.echo(phone)


def find_user(phone_text: str) -> User:
    phone = normalize_phone_number(phone_text)
    if phone is None:
        raise click.ClickException(f"{phone_text!r} is not a Myanmar mobile number.")
    user = db.session.scalar(select(User).where(User.phone == phone))
    if user is None:
        raise click.ClickException(f"{phone} has no account; it must sign in once first.")
    return user
