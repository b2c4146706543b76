import pyotp
import pytest

from tests.support.logins import Login, build_headers


@pytest.fixture
def new_leader(school):
    return Login(school.add_user("principal"))


@pytest.fixture
def enrolled_leader(school):
    return Login(school.add_user("deputy"), has_mfa=True)


def enrol_leader(login):
    headers = build_headers(login.sign_in())
    secret = login.client.post("/auth/mfa/enrol", headers=headers).json()["secret"]
    return login.verify_code(pyotp.TOTP(secret).now(), headers)


def test_leader_without_mfa_must_enrol(new_leader):
    body = new_leader.sign_in().json()

    assert (body["status"], body["refresh_token"]) == ("mfa_enrolment_required", None)


def test_password_alone_opens_no_data_route(client, enrolled_leader):
    headers = build_headers(enrolled_leader.sign_in())

    assert client.get("/dashboard", headers=headers).status_code == 401


def test_enrolment_signs_in_and_returns_recovery_codes(client, new_leader):
    response = enrol_leader(new_leader)

    assert len(response.json()["recovery_codes"]) == 8
    assert client.get("/dashboard", headers=build_headers(response)).status_code == 200


def test_password_alone_cannot_replace_the_second_factor(client, enrolled_leader):
    headers = build_headers(enrolled_leader.sign_in())

    assert client.post("/auth/mfa/enrol", headers=headers).status_code == 403


def test_code_in_arabic_indic_digits_is_accepted(enrolled_leader):
    code = enrolled_leader.totp.now().translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    assert enrolled_leader.verify_code(code).status_code == 200


def test_totp_code_works_once(enrolled_leader):
    code = enrolled_leader.totp.now()

    responses = [enrolled_leader.verify_code(code) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 422]


def test_recovery_code_works_once(new_leader):
    code = enrol_leader(new_leader).json()["recovery_codes"][0]

    responses = [new_leader.verify_code(code.lower()) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 422]


def test_signing_in_again_does_not_reset_the_limit_on_wrong_codes(enrolled_leader):
    for _ in range(10):
        enrolled_leader.verify_code("wrong")

    response = enrolled_leader.verify_code(enrolled_leader.totp.now())

    assert response.json()["code"] == "too_many_attempts"


def test_secret_is_encrypted_at_rest(client, factory, new_leader):
    headers = build_headers(new_leader.sign_in())

    secret = client.post("/auth/mfa/enrol", headers=headers).json()["secret"]

    [(stored_secret,)] = factory.run_sql(
        "SELECT max(pending_mfa_secret) FROM auth_session WHERE staff_id = :id",
        id=new_leader.user.id,
    )
    assert secret not in stored_secret
