"""The operator's command line. It connects as the schema owner, at MIGRATION_DATABASE_URL."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

import typer
from pydantic import ValidationError
from sqlmodel import Session

from dawam.core.database import create_owner_engine
from dawam.core.enums import Language
from dawam.core.migration import upgrade_database
from dawam.core.settings import EncryptionSettings, OwnerSettings
from dawam.features.accounts.mail import build_activation_link
from dawam.features.mail.service import save_smtp_relay
from dawam.features.operator import service
from dawam.features.operator.errors import OperatorError
from dawam.features.operator.schemas import AccountReset, NewSchool, OperatorCode
from dawam.gateways.clock import Clock, SystemClock
from dawam.gateways.mail import SmtpSecurity, SmtpSettings

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)

RequiredText = Annotated[str, typer.Option()]


class Subscription(StrEnum):
    ACTIVE = auto()
    INACTIVE = auto()


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Commit on exit. A refusal or an invalid value ends the command with a short message."""
    try:
        engine = create_owner_engine(OwnerSettings().migration_database_url)
        with Session(engine) as session, session.begin():
            yield session
    except OperatorError as error:
        sys.exit(str(error))
    except ValidationError as error:
        # The rejected input is left out: it may be a secret.
        sys.exit("\n".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))


def print_code(issued: OperatorCode) -> None:
    typer.echo(f"Email: {issued.email}")
    typer.echo(f"Code: {issued.code}")
    typer.echo(f"Link: {build_activation_link(issued.email, issued.code)}")
    typer.echo(f"Expires: {issued.expires_at.astimezone(UTC):%Y-%m-%d %H:%M} UTC")


def read_smtp_password() -> str:
    if sys.stdin.isatty():
        return str(typer.prompt("SMTP password", hide_input=True))
    password = sys.stdin.readline().rstrip("\r\n")
    if not password:
        raise OperatorError("--username needs a password on standard input.")
    return password


@cli.callback()
def describe_cli() -> None:
    """Operate a Dawam server."""


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the latest schema."""
    upgrade_database(OwnerSettings().migration_database_url)


@cli.command()
def create_school(
    context: typer.Context,
    name: RequiredText,
    principal_name: RequiredText,
    principal_email: RequiredText,
    timezone: str = "Asia/Riyadh",
    language: Language = Language.AR,
) -> None:
    """Create a school, its academic year and its first principal, and print their code."""
    with open_transaction() as session:
        request = NewSchool(
            name=name,
            timezone=timezone,
            language=language,
            principal_name=principal_name,
            principal_email=principal_email,
        )
        # The dev entry point passes its own clock.
        clock: Clock = context.obj or SystemClock()
        today = clock.get_now().astimezone(request.timezone).date()
        school_id, issued = service.create_school(session, EncryptionSettings(), request, today)
    typer.echo(f"School: {school_id}")
    print_code(issued)


@cli.command()
def list_schools() -> None:
    """Print one tab-separated line per school."""
    with open_transaction() as session:
        schools = service.list_schools(session)
    typer.echo("id\tsubscription\tsmtp_relay\tprincipals\tname")
    for school in schools:
        subscription = Subscription.ACTIVE if school.subscription_active else Subscription.INACTIVE
        relay = "set" if school.has_relay else "none"
        principals = ",".join(school.principal_emails)
        typer.echo(f"{school.id}\t{subscription}\t{relay}\t{principals}\t{school.name}")


@cli.command()
def set_subscription(school_id: UUID, subscription: Subscription) -> None:
    """Start or end a school's subscription. Ending it deletes no data."""
    with open_transaction() as session:
        school = service.get_school(session, school_id)
        school.subscription_active = subscription is Subscription.ACTIVE
    typer.echo(f"The subscription of school {school_id} is {subscription}.")


@cli.command()
def set_smtp_relay(
    school_id: UUID,
    host: RequiredText,
    sender_address: RequiredText,
    port: int = 587,
    security: SmtpSecurity = SmtpSecurity.STARTTLS,
    username: str | None = None,
) -> None:
    """Set a school's SMTP relay. The password is read from a prompt or from standard input."""
    with open_transaction() as session:
        relay = SmtpSettings(
            host=host,
            port=port,
            security=security,
            username=username,
            password=read_smtp_password() if username else None,
            sender_address=sender_address,
            sender_name=service.get_school(session, school_id).name,
        )
        save_smtp_relay(session, EncryptionSettings().encryption_key, school_id, relay)
    typer.echo(f"School {school_id} now sends mail through {host}:{port}.")


@cli.command()
def reset_account(
    email: str,
    new_email: Annotated[str | None, typer.Option(help="Replace the account's email.")] = None,
    mfa: Annotated[bool, typer.Option("--mfa", help="Also remove the second factor.")] = False,
) -> None:
    """Revoke a principal's or a counsellor's password, and print a code that sets a new one."""
    with open_transaction() as session:
        request = AccountReset(email=email, new_email=new_email, includes_mfa=mfa)
        issued = service.reset_account(session, EncryptionSettings(), request)
    print_code(issued)
