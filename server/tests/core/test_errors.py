ONE_MEGABYTE = 1024 * 1024


def test_unknown_route_has_the_error_shape(client):
    assert client.get("/missing").json() == {
        "code": "not_found",
        "message": "Not Found",
        "details": {},
    }


def test_validation_error_names_the_field_without_its_value(client):
    response = client.post("/auth/sign-in", json={"email": "a", "password": "secret" * 50})

    assert list(response.json()["details"]["fields"]) == ["body.password"]
    assert "secret" not in response.text


def test_body_over_the_limit_is_refused(client):
    response = client.post("/auth/sign-in", content=b" " * (ONE_MEGABYTE + 1))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_streamed_body_over_the_limit_is_refused(client):
    response = client.post("/auth/sign-in", content=iter([b" " * ONE_MEGABYTE] * 2))

    assert response.status_code == 413


def test_request_without_a_token_is_unauthenticated(client):
    assert client.get("/me").json()["code"] == "unauthenticated"
