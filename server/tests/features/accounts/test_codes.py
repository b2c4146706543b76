from urllib.parse import quote

import pytest

from tests.support.accounts import (
    NEW_PASSWORD,
    activate_account,
    add_password,
    add_second_factor,
    get_email,
    read_mailed_code,
    reset_password,
    sign_in,
)
from tests.support.factory import generate_email
from tests.support.outbox import add_smtp_relay, deliver_mail


@pytest.fixture
def email(factory, school):
    add_smtp_relay(factory, school.id)
    return get_email(school.teacher)


@pytest.fixture
def code(school, email):
    return reset_password(school.add_user("principal"), school.teacher).json()["code"]


def request_code(client, email):
    return client.post("/auth/forgot-password", json={"email": email})


def test_invitation_code_sets_password(client, email, code):
    activate_account(client, email, code)

    assert sign_in(client, email, NEW_PASSWORD).json()["status"] == "authenticated"


def test_invitation_mail_links_to_app(factory, email, code):
    expected_link = f"dawam://activate?email={quote(email)}&code={code}"

    assert expected_link in deliver_mail(factory, email)[0].text


def test_mail_is_in_account_language(factory, client, school, email):
    school.teacher.patch("/me", {"language": "en"})

    request_code(client, email)

    assert deliver_mail(factory, email)[0].subject == "Your Dawam password code"


def test_code_is_not_stored_in_clear(factory, code):
    rows = factory.run_sql(
        "SELECT CAST(payload AS text) FROM outbox_job UNION SELECT code_hash FROM account_code"
    )

    assert code not in str(rows)


def test_code_accepts_any_case_spacing_and_digits(client, email, code):
    typed_code = code.lower().translate(str.maketrans("23456789-", "٢٣٤٥٦٧٨٩ "))

    assert activate_account(client, email.upper(), typed_code).status_code == 204


def test_code_works_once(client, email, code):
    activate_account(client, email, code)

    assert activate_account(client, email, code).json()["code"] == "invalid_account_code"


def test_expired_code_is_refused(factory, client, school, email, code):
    factory.run_sql("UPDATE account_code SET expires_at = now() WHERE school_id = :s", s=school.id)

    assert activate_account(client, email, code).json()["code"] == "invalid_account_code"


def test_code_opens_no_other_account(client, school, code):
    assert activate_account(client, get_email(school.add_user("teacher")), code).status_code == 422


def test_short_password_leaves_code_usable(client, email, code):
    refused = activate_account(client, email, code, "short")

    assert refused.json()["code"] == "invalid_request"
    assert activate_account(client, email, code).status_code == 204


def test_code_guessing_is_limited(client, email, code):
    for _ in range(10):
        activate_account(client, email, "AAAA-AAAA-AAAA")

    assert activate_account(client, email, code).json()["code"] == "too_many_attempts"


def test_forgotten_password_response_hides_whether_account_exists(client, email):
    responses = [request_code(client, email), request_code(client, generate_email())]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


def test_forgotten_password_is_limited(client):
    email = generate_email()

    statuses = [request_code(client, email).status_code for _ in range(11)]

    assert statuses == [204] * 10 + [429]


def test_forgotten_password_request_keeps_password(client, school, email):
    add_password(school.teacher)

    request_code(client, email)

    assert sign_in(client, email).status_code == 200


def test_forgotten_password_request_keeps_invitation(client, email, code):
    request_code(client, email)

    assert activate_account(client, email, code).status_code == 204


def test_disabled_account_is_mailed_no_code(factory, client, school, email):
    factory.update(school.teacher.member, active=False)

    request_code(client, email)

    assert deliver_mail(factory, email) == []


def test_new_password_ends_sessions(factory, client, school, email):
    request_code(client, email)

    activate_account(client, email, read_mailed_code(factory, email))

    assert school.teacher.get("/me").status_code == 401


@pytest.mark.usefixtures("email")
def test_new_password_keeps_second_factor(factory, client, school):
    leader_email = get_email(add_second_factor(school.add_user("principal")))
    request_code(client, leader_email)

    activate_account(client, leader_email, read_mailed_code(factory, leader_email))

    assert sign_in(client, leader_email, NEW_PASSWORD).json()["status"] == "mfa_required"
