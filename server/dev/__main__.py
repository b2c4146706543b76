"""The server's dev entry point: `python -m dev --help`."""

import json
import os
from datetime import UTC, datetime, timedelta
from typing import Annotated

import typer
import uvicorn

from dawam.cli import cli as operator_cli
from dawam.core.migration import upgrade_database
from dawam.worker import run_worker
from dev.api import NAME_VARIABLE
from dev.database import (
    build_database_url,
    create_database,
    has_database,
    open_owner_session,
)
from dev.demo.seed import extend_demo_history, list_holiday_dates, seed_demo
from dev.demo_time import find_demo_time
from dev.environment import (
    Environment,
    copy_environment,
    delete_environment,
    get_state_path,
    load_environment,
    save_environment,
)

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)

NameOption = Annotated[str, typer.Option(help="The database and its directory in server/.dev/.")]
DEFAULT_NAME = "dawam_dev"


def create_environment(name: str, start_time: datetime | None) -> Environment:
    delete_environment(name)
    environment = Environment(name=name, database_url=create_database(name))
    now = start_time or find_demo_time(datetime.now(UTC))
    with open_owner_session(name) as session:
        seed_demo(session, environment, now)
        session.commit()
    environment.clock_offset = now - datetime.now(UTC)
    return environment


def resume_environment(name: str) -> Environment:
    environment = load_environment(name)
    upgrade_database(build_database_url(name))
    real_time = datetime.now(UTC)
    with open_owner_session(name) as session:
        now = find_demo_time(real_time + environment.clock_offset, list_holiday_dates(session))
        extend_demo_history(session, now)
        session.commit()
    environment.clock_offset = now - real_time
    return environment


@cli.command("prepare")
def prepare_environment(
    name: NameOption = DEFAULT_NAME,
    now: Annotated[
        datetime | None,
        typer.Option(parser=datetime.fromisoformat, help="Start a new database at this time."),
    ] = None,
    reset: Annotated[bool, typer.Option(help="Drop the database and seed it again.")] = False,
) -> None:
    """Create, migrate and seed the database, and print the demo clock's offset."""
    is_new = reset or not (has_database(name) and get_state_path(name).exists())
    environment = create_environment(name, now) if is_new else resume_environment(name)
    save_environment(environment)
    print(json.dumps({"clock_offset_ms": environment.clock_offset // timedelta(milliseconds=1)}))


@cli.command("copy")
def prepare_copy(
    name: NameOption,
    template: Annotated[str, typer.Option(help="A prepared database with no open connection.")],
    now: Annotated[
        datetime, typer.Option(parser=datetime.fromisoformat, help="Start the copy at this time.")
    ],
) -> None:
    """Copy a prepared database, which is faster than seeding another."""
    environment = copy_environment(template, name)
    environment.clock_offset = now - datetime.now(UTC)
    save_environment(environment)


@cli.command("api")
def serve_api(
    name: NameOption = DEFAULT_NAME, host: str = "127.0.0.1", port: int = 8000, workers: int = 1
) -> None:
    """Serve the API with fake gateways."""
    os.environ[NAME_VARIABLE] = name
    uvicorn.run(
        "dev.api:create_dev_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_level="warning",
    )


@cli.command("worker")
def serve_worker(name: NameOption = DEFAULT_NAME) -> None:
    """Run the worker with fake gateways, which print each mail and push."""
    environment = load_environment(name)
    run_worker(environment.settings, environment.gateways)


@cli.command("operator")
def run_operator_command(arguments: list[str], name: NameOption = DEFAULT_NAME) -> None:
    """Run the operator CLI on the dev database. Put its arguments after `--`."""
    environment = load_environment(name)
    os.environ["MIGRATION_DATABASE_URL"] = build_database_url(name)
    os.environ["ENCRYPTION_KEY"] = environment.secret
    operator_cli(arguments, prog_name="dawam", obj=environment.gateways.clock)


@cli.command("drop")
def drop_environment(name: NameOption = DEFAULT_NAME) -> None:
    """Drop the database and its state."""
    delete_environment(name)


if __name__ == "__main__":
    cli()
