import pytest

from dawam.features.auth.codes import hash_code
from tests.support.accounts import (
    NEW_PASSWORD,
    PASSWORD,
    add_password,
    add_second_factor,
    get_email,
    sign_in,
)


@pytest.fixture
def teacher(school):
    return add_password(school.teacher)


def change_password(user, current_password=PASSWORD):
    body = {"current_password": current_password, "new_password": NEW_PASSWORD}
    return user.put("/me/password", body)


def regenerate_codes(user, current_password=PASSWORD):
    return user.post("/me/recovery-codes", {"current_password": current_password})


def test_changed_password_signs_in(client, teacher):
    change_password(teacher)

    assert sign_in(client, get_email(teacher), NEW_PASSWORD).status_code == 200


def test_change_ends_only_other_sessions(factory, teacher):
    other_phone = factory.sign_in(teacher.member)

    change_password(teacher)

    assert [phone.get("/me").status_code for phone in (teacher, other_phone)] == [200, 401]


def test_change_needs_current_password(teacher):
    assert change_password(teacher, "wrong").json()["code"] == "wrong_password"


def test_guessing_current_password_is_limited(teacher):
    for _ in range(10):
        change_password(teacher, "wrong")

    assert change_password(teacher).json()["code"] == "too_many_attempts"


def test_new_recovery_codes_replace_old_ones(factory, school):
    deputy = add_second_factor(school.add_user("deputy"))

    codes = regenerate_codes(deputy).json()["recovery_codes"]

    sql = "SELECT unnest(recovery_code_hashes) FROM credential WHERE staff_id = :id"
    assert factory.run_sql(sql, id=deputy.id) == [(hash_code(code),) for code in codes]


def test_security_counts_remaining_recovery_codes(school):
    deputy = add_second_factor(school.add_user("deputy"))

    assert deputy.get("/me/security").json() == {"mfa_enrolled": True, "recovery_code_count": 1}


def test_recovery_codes_need_current_password(school):
    deputy = add_second_factor(school.add_user("deputy"))

    assert regenerate_codes(deputy, "wrong").json()["code"] == "wrong_password"


def test_recovery_codes_need_second_factor(teacher):
    assert regenerate_codes(teacher).status_code == 403
