"""Logins for the account tests."""

import re

from dawam.core.security import password_hasher
from dawam.features.auth.models import Credential
from tests.support.outbox import deliver_mail

PASSWORD = "first password"
NEW_PASSWORD = "second password"
PASSWORD_HASH = password_hasher.hash(PASSWORD)


def get_email(user):
    sql = "SELECT email FROM staff_detail WHERE staff_id = :id"
    return user.factory.run_sql(sql, id=user.id)[0].email


def add_password(user):
    user.factory.add(
        Credential(school_id=user.member.school_id, staff_id=user.id, password_hash=PASSWORD_HASH)
    )
    return user


def add_second_factor(user):
    user.factory.run_sql(
        """WITH enrolled AS (UPDATE staff_detail SET mfa_enrolled = true WHERE staff_id = :id)
        UPDATE credential SET encrypted_mfa_secret = 'secret', recovery_code_hashes = '{old}'
        WHERE staff_id = :id""",
        id=add_password(user).id,
    )
    return user


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": email, "password": password})


def activate_account(client, email, code, password=NEW_PASSWORD):
    return client.post("/auth/activate", json={"email": email, "code": code, "password": password})


def read_mailed_code(factory, email):
    return re.search(r"\w{4}-\w{4}-\w{4}", deliver_mail(factory, email)[-1].text).group()


def update_staff(leader, user, **changes):
    """Save `user` as `leader`, with no assignments unless `changes` has them."""
    body = {"full_name": user.member.full_name, "role": user.member.role, "email": get_email(user)}
    return leader.put(f"/staff/{user.id}", body | changes)


def reset_password(leader, user):
    return leader.post(f"/staff/{user.id}/reset-password")
