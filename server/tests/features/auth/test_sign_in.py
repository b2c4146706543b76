import pytest

from tests.support.logins import Login, build_headers


@pytest.fixture
def login(school):
    return Login(school.teacher)


def test_teacher_signs_in_with_a_password_alone(client, login):
    response = login.sign_in()

    assert client.get("/me", headers=build_headers(response)).json()["full_name"] == "خالد العتيبي"


def test_email_ignores_case_and_surrounding_spaces(login):
    assert login.sign_in(email=f" {login.email.upper()} ").json()["status"] == "authenticated"


def test_wrong_password_and_unknown_email_get_the_same_answer(login):
    wrong_password = login.sign_in(password="wrong")
    unknown_email = login.sign_in(email="nobody@school.example")

    assert wrong_password.json()["code"] == "invalid_credentials"
    assert unknown_email.json() == wrong_password.json()


def test_disabled_account_is_named_after_a_correct_password(factory, login):
    factory.update(login.user.member, active=False)

    assert login.sign_in().json()["code"] == "account_disabled"


def test_disabled_account_is_not_revealed_by_a_wrong_password(factory, login):
    factory.update(login.user.member, active=False)

    assert login.sign_in(password="wrong").json()["code"] == "invalid_credentials"


def test_inactive_subscription_blocks_sign_in(factory, school, login):
    factory.update(school.record, subscription_active=False)

    assert login.sign_in().json()["code"] == "subscription_inactive"


def test_ten_wrong_passwords_block_the_right_one(login):
    for _ in range(10):
        login.sign_in(password="wrong")

    assert login.sign_in().json()["code"] == "too_many_attempts"


def test_guessing_one_account_does_not_block_a_colleague(school, login):
    for _ in range(11):
        login.sign_in(password="wrong")

    assert Login(school.add_user("teacher")).sign_in().status_code == 200


def test_disabling_takes_effect_on_the_next_request(factory, school):
    factory.update(school.teacher.member, active=False)

    assert school.teacher.get("/me").json()["code"] == "account_disabled"


def test_ended_subscription_takes_effect_on_the_next_request(factory, school):
    factory.update(school.record, subscription_active=False)

    assert school.teacher.get("/me").json()["code"] == "subscription_inactive"
