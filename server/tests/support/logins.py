import secrets

import pyotp

from dawam.core.security import encrypt_secret, password_hasher
from dawam.features.auth.models import Credential
from dawam.features.schools.models import StaffDetail


class Login:
    """Gives `user` a password, and a second factor if `has_mfa`, and signs in with them."""

    def __init__(self, user, has_mfa=False):
        factory = user.factory
        self.client = factory.client
        self.user = user
        self.password = secrets.token_urlsafe(12)
        self.totp = pyotp.TOTP(pyotp.random_base32())
        detail = factory.update(factory.session.get_one(StaffDetail, user.id), mfa_enrolled=has_mfa)
        self.email = detail.email
        encrypted_secret = encrypt_secret(factory.settings, self.totp.secret)
        factory.add(
            Credential(
                school_id=user.member.school_id,
                staff_id=user.id,
                password_hash=password_hasher.hash(self.password),
                encrypted_mfa_secret=encrypted_secret if has_mfa else None,
            )
        )

    def sign_in(self, **overrides):
        body = {"email": self.email, "password": self.password, **overrides}
        return self.client.post("/auth/sign-in", json=body)

    def verify_code(self, code, headers=None):
        headers = headers or build_headers(self.sign_in())
        return self.client.post("/auth/mfa/verify", json={"code": code}, headers=headers)


def build_headers(token_response):
    return {"Authorization": f"Bearer {token_response.json()['access_token']}"}
