import psycopg
import pytest


def test_gate_member_has_only_the_gate_permission(school):
    assert school.add_user("gate").get("/me").json()["permissions"] == ["scan_gate"]


def test_language_is_saved(school):
    school.teacher.patch("/me", {"language": "en"})

    assert school.teacher.get("/me").json()["language"] == "en"


def test_colleagues_are_listed_in_arabic_order(school):
    school.add_user("teacher", "يوسف")
    school.add_user("teacher", "إبراهيم")

    colleagues = school.teacher.get("/colleagues").json()["items"]

    assert [item["full_name"] for item in colleagues] == ["إبراهيم", "خالد العتيبي", "يوسف"]


def test_page_names_the_next_offset(school):
    school.add_user("teacher")

    pages = [school.teacher.get(f"/colleagues?limit=1&offset={offset}") for offset in (0, 1)]

    assert [page.json()["next_offset"] for page in pages] == [1, None]


def test_teacher_reads_only_their_own_details(school):
    school.add_user("principal")

    assert school.teacher.run_sql("SELECT staff_id FROM staff_detail") == [(school.teacher.id,)]


def test_principal_cannot_change_the_subscription(school):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        school.add_user("principal").run_sql("UPDATE school SET subscription_active = true")
