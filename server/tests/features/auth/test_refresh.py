from datetime import timedelta

import pytest

from dawam.core import security
from tests.support.logins import Login, build_headers


@pytest.fixture
def signed_in(school):
    return Login(school.teacher).sign_in()


def refresh_tokens(client, token_response):
    body = {"refresh_token": token_response.json()["refresh_token"]}
    return client.post("/auth/refresh", json=body)


def end_grace_period(factory):
    factory.run_sql("UPDATE refresh_token SET used_at = used_at - interval '3 minutes'")


def test_refresh_returns_a_working_access_token(client, signed_in):
    response = refresh_tokens(client, signed_in)

    assert client.get("/me", headers=build_headers(response)).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(client, signed_in):
    refresh_tokens(client, signed_in)

    assert refresh_tokens(client, signed_in).status_code == 200


def test_reused_refresh_token_ends_the_session(client, factory, signed_in):
    refreshed = refresh_tokens(client, signed_in)
    end_grace_period(factory)

    reused = refresh_tokens(client, signed_in)

    assert reused.status_code == 401
    assert client.get("/me", headers=build_headers(refreshed)).status_code == 401


def test_sign_out_revokes_both_tokens(client, signed_in):
    client.post("/auth/sign-out", json={"refresh_token": signed_in.json()["refresh_token"]})

    assert client.get("/me", headers=build_headers(signed_in)).status_code == 401
    assert refresh_tokens(client, signed_in).status_code == 401


def test_expired_access_token_is_refused(school, monkeypatch):
    monkeypatch.setattr(security, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=-1))

    assert school.add_user("teacher").get("/me").json()["code"] == "unauthenticated"


def test_promotion_to_leader_ends_a_session_without_mfa(client, factory, school, signed_in):
    factory.update(school.teacher.member, role="deputy")

    assert client.get("/me", headers=build_headers(signed_in)).status_code == 401
    assert refresh_tokens(client, signed_in).status_code == 401
