"""Every profile against every route. A response or a write is judged by the rows it touches."""

import re

import pytest

from tests.isolation.catalog import hash_tables, map_ids_to_tables
from tests.isolation.permissions import (
    API_READERS,
    API_WRITERS,
    READERS,
    SIDE_EFFECT_TABLES,
    WRITERS,
)
from tests.isolation.requests import DOCUMENT, OPERATIONS, RequestBuilder
from tests.support.logins import Login, build_headers
from tests.support.school import PROFILES

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def call_every_route(world, user, **overrides):
    """Return each route's response, with the text of the request that it answers."""
    builder = RequestBuilder(world)
    requests = [
        (method, template, *builder.build_request(template, operation))
        for method, template, operation in OPERATIONS
    ]
    return {
        f"{method} {template}": (
            f"{path} {options}",
            user.send_request(method, path, **options, **overrides),
        )
        for method, template, path, options in requests
    }


def observe_routes(world, user):
    """Return the (route, table) pairs whose ids were disclosed, and the tables that changed."""
    tables_by_id = map_ids_to_tables(world, user)
    digests = hash_tables(world, user)
    disclosures = {
        (route, tables_by_id[record_id])
        for route, (request_text, response) in call_every_route(world, user).items()
        for record_id in UUID_PATTERN.findall(response.content.decode(errors="ignore"))
        if record_id in tables_by_id and (response.is_success or record_id not in request_text)
    }
    return disclosures, {table for table, _ in hash_tables(world, user) - digests}


def list_tables(profile, *rules):
    return {table for rule in rules for table, profiles in rule.items() if profile in profiles}


@pytest.mark.parametrize("profile", PROFILES)
def test_member_touches_only_the_permitted_tables(world, profile):
    readable_tables = list_tables(profile, READERS, API_READERS)
    writable_tables = list_tables(profile, WRITERS, API_WRITERS) | SIDE_EFFECT_TABLES

    disclosures, changed_tables = observe_routes(world, world.add_member(profile))

    assert {item for item in disclosures if item[1] not in readable_tables} == set()
    assert changed_tables - writable_tables == set()


@pytest.mark.parametrize("profile", PROFILES)
def test_other_school_touches_no_table(shared_world, profile):
    assert observe_routes(shared_world, shared_world.add_outsider(profile)) == (set(), set())


def test_probe_detects_permitted_reads_and_writes(world):
    disclosures, changed_tables = observe_routes(world, world.add_member("counsellor"))

    assert ("GET /counselling-cases", "counselling_case") in disclosures
    assert {"incident", "case_note", "exit_permit"} <= changed_tables


def test_generated_requests_pass_validation(world):
    responses = call_every_route(world, world.add_member("principal"))

    invalid_routes = {
        route: response.json()["details"]["fields"]
        for route, (_, response) in responses.items()
        if response.status_code == 422 and "fields" in response.json()["details"]
    }
    assert invalid_routes == {}


@pytest.mark.parametrize("profile", ["teacher", "counsellor"])
def test_other_school_cannot_download_a_file(shared_world, profile):
    key = RequestBuilder(shared_world).find_value("key")

    assert shared_world.add_outsider(profile).get(f"/media/{key}").status_code == 404


def test_mfa_pending_token_opens_no_route(shared_world):
    principal = shared_world.add_member("principal")
    headers = build_headers(Login(principal, has_mfa=True).sign_in())

    responses = call_every_route(shared_world, principal, headers=headers)

    assert {response.status_code for _, response in responses.values()} == {401}


def test_only_sign_in_and_health_routes_need_no_token():
    open_paths = {
        path
        for path, operations in DOCUMENT["paths"].items()
        if any("security" not in operation for operation in operations.values())
    }

    assert open_paths == {
        *("/auth/sign-in", "/auth/refresh", "/auth/sign-out"),
        *("/auth/activate", "/auth/forgot-password", "/health", "/ready"),
    }
