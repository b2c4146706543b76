"""A leader must not come to hold a counsellor's login, nor a deputy a higher one."""

import psycopg
import pytest

from tests.support.accounts import (
    NEW_PASSWORD,
    activate_account,
    add_password,
    get_email,
    read_mailed_code,
    reset_password,
    sign_in,
    update_staff,
)
from tests.support.factory import generate_email
from tests.support.outbox import add_smtp_relay


@pytest.fixture
def counsellor(school):
    return add_password(school.add_user("counsellor"))


def test_counsellor_invitation_code_is_not_shown(principal):
    body = {"full_name": "عماد الشهري", "role": "counsellor", "email": generate_email()}

    assert principal.post("/staff", body).json()["issued_code"]["code"] is None


def test_counsellor_reset_code_is_not_shown(principal, counsellor):
    assert reset_password(principal, counsellor).json()["code"] is None


def test_counsellor_reset_code_arrives_by_mail(factory, client, school, principal, counsellor):
    add_smtp_relay(factory, school.id)
    email = get_email(counsellor)

    reset_password(principal, counsellor)

    assert activate_account(client, email, read_mailed_code(factory, email)).status_code == 204


def test_demoted_counsellor_reset_code_is_not_shown(principal, counsellor):
    update_staff(principal, counsellor, role="teacher")

    assert reset_password(principal, counsellor).json()["code"] is None


@pytest.mark.parametrize("new_email", ["leader@school.example", None])
def test_demoted_counsellor_email_is_locked(principal, counsellor, new_email):
    update_staff(principal, counsellor, role="teacher")

    response = update_staff(principal, counsellor, role="teacher", email=new_email)

    assert response.json()["code"] == "counsellor_email_locked"


def test_counsellor_email_is_locked_in_sql(principal, counsellor):
    sql = "UPDATE staff_detail SET email = 'leader@school.example' WHERE staff_id = %s"

    with pytest.raises(psycopg.Error, match="counsellor_email_locked"):
        principal.run_sql(sql, counsellor.id)


@pytest.mark.parametrize(
    "change",
    [{"role": "counsellor"}, {"role": "principal"}, {"assignments": [{"kind": "student_affairs"}]}],
)
def test_promotion_voids_code_that_deputy_saw(client, school, principal, change):
    code = reset_password(school.add_user("staff_affairs_deputy"), school.teacher).json()["code"]

    update_staff(principal, school.teacher, **change)

    assert activate_account(client, get_email(school.teacher), code).status_code == 422


def test_promotion_to_counsellor_voids_password_that_leader_chose(client, school, principal):
    email = get_email(school.teacher)
    activate_account(client, email, reset_password(principal, school.teacher).json()["code"])

    response = update_staff(principal, school.teacher, role="counsellor")

    assert response.json()["issued_code"]["code"] is None
    assert sign_in(client, email, NEW_PASSWORD).status_code == 401
