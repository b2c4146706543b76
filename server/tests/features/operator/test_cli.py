from datetime import date
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from dawam.cli import cli
from dawam.core.enums import Language
from dawam.core.security import decrypt_secret
from dawam.features.operator.service import add_default_year
from dawam.features.schools.models import School
from dev.database import build_database_url
from tests.support.accounts import (
    NEW_PASSWORD,
    activate_account,
    add_second_factor,
    get_email,
    sign_in,
)
from tests.support.factory import generate_email

RELAY_OPTIONS = ["--host", "smtp.school.example", "--sender-address", "dawam@school.example"]


@pytest.fixture
def run_cli(database_name, settings):
    environment = {
        "MIGRATION_DATABASE_URL": build_database_url(database_name),
        "ENCRYPTION_KEY": settings.encryption_key.get_secret_value(),
    }

    def invoke_cli(*arguments, stdin=None):
        return CliRunner().invoke(cli, list(map(str, arguments)), stdin, environment)

    return invoke_cli


def parse_output(result):
    return dict(line.split(": ") for line in result.output.splitlines())


def create_school(run_cli, email, *options):
    names = ["--name", "متوسطة الفجر", "--principal-name", "سعيد الغامدي"]
    return run_cli("create-school", *names, "--principal-email", email, *options)


def test_first_principal_activates_and_must_enrol(run_cli, client):
    email = generate_email()

    activate_account(client, email, parse_output(create_school(run_cli, email))["Code"])

    assert sign_in(client, email, NEW_PASSWORD).json()["status"] == "mfa_enrolment_required"


def test_first_principal_holds_student_affairs(run_cli, factory):
    school_id = parse_output(create_school(run_cli, generate_email()))["School"]

    rows = factory.run_sql("SELECT kind FROM assignment WHERE school_id = :id", id=school_id)

    assert rows == [("student_affairs",)]


@pytest.mark.parametrize("today", [date(2027, 1, 15), date(2027, 7, 31), date(2027, 8, 1)])
def test_default_terms_include_today(factory, today):
    school = factory.add(School(name="متوسطة الفجر"))

    add_default_year(factory.session, school.id, today, Language.AR)

    factory.session.commit()
    sql = "SELECT id FROM term WHERE school_id = :id AND :today BETWEEN starts_on AND ends_on"
    assert len(factory.run_sql(sql, id=school.id, today=today)) == 1


def test_used_email_is_refused(run_cli, school):
    result = create_school(run_cli, get_email(school.teacher))

    assert (result.exit_code, "already has the email" in result.output) == (1, True)


def test_unknown_timezone_is_named(run_cli):
    result = create_school(run_cli, generate_email(), "--timezone", "Riyadh")

    assert result.output.startswith("timezone: ")


def test_list_shows_school(run_cli, school):
    email = get_email(school.add_user("principal"))

    lines = run_cli("list-schools").output.splitlines()

    assert f"{school.id}\tactive\tnone\t{email}\tمتوسطة الاختبار" in lines


def test_ended_subscription_blocks_next_request(run_cli, school):
    run_cli("set-subscription", school.id, "inactive")

    assert school.teacher.get("/me").json()["code"] == "subscription_inactive"


def test_unknown_school_is_refused(run_cli):
    assert "No school has the id" in run_cli("set-subscription", uuid4(), "active").output


def test_relay_password_is_read_from_stdin_and_encrypted(run_cli, factory, settings, school):
    run_cli("set-smtp-relay", school.id, *RELAY_OPTIONS, "--username", "dawam", stdin="pa ss\n")

    [relay] = factory.run_sql("SELECT * FROM smtp_relay WHERE school_id = :id", id=school.id)

    assert '"password":"pa ss"' in decrypt_secret(settings, relay.encrypted_settings)


def test_reset_with_mfa_lets_principal_enrol_again(run_cli, client, school):
    email = get_email(add_second_factor(school.add_user("principal")))

    activate_account(client, email, parse_output(run_cli("reset-account", email, "--mfa"))["Code"])

    assert sign_in(client, email, NEW_PASSWORD).json()["status"] == "mfa_enrolment_required"


def test_reset_replaces_counsellor_email(run_cli, client, school):
    email, new_email = get_email(school.add_user("counsellor")), generate_email()

    output = parse_output(run_cli("reset-account", email, "--new-email", new_email))

    assert activate_account(client, new_email, output["Code"]).status_code == 204


def test_reset_refuses_teacher(run_cli, school):
    assert "whom the principal resets" in run_cli("reset-account", get_email(school.teacher)).output
