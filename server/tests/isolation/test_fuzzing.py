"""Schemathesis draws valid and invalid requests from the OpenAPI file; none may cause a 5xx."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, settings

from dawam.features.schools.models import Assignment
from dev.openapi import OPENAPI_PATH

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5"))

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
schema.config.phases.coverage.enabled = False


@pytest.fixture(scope="module")
def user(shared_world):
    """A principal with student affairs, who passes the most permission checks."""
    principal = shared_world.add_member("principal")
    shared_world.factory.add(
        Assignment(school_id=shared_world.school_id, staff_id=principal.id, kind="student_affairs")
    )
    return principal


@schema.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_request_causes_no_server_error(case, user):
    headers = {"Authorization": f"Bearer {user.token}"}
    request = case.as_transport_kwargs(base_url="http://testserver", headers=headers)
    request.pop("cookies", None)
    if isinstance(request.get("data"), bytes | str):
        request["content"] = request.pop("data")

    response = user.factory.client.request(**request)

    assert response.status_code < 500
