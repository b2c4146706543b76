"""The operator's command line. It connects as the schema owner, at MIGRATION_DATABASE_URL."""

import typer

from dawam.core.migration import upgrade_database
from dawam.core.settings import OwnerSettings

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)


@cli.callback()
def describe_cli() -> None:
    """Operate a Dawam server."""


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the latest schema."""
    upgrade_database(OwnerSettings().migration_database_url)
