import click
from flask.cli import AppGroup

from montsaya.sync.versions import start_new_epoch

sync_commands = AppGroup("sync", help="Maintain device synchronization.")


@sync_commands.command("new-epoch")
def create_epoch() -> None:
    """Make every device send back what this database lacks.

    Run it after restoring a backup and before starting the API.
    """
    click.echo(f"The sync epoch is now {start_new_epoch()}.")
