from uuid import uuid4

import pytest

from tests.support.attendance import LAST_MONDAY
from tests.support.factory import TODAY
from tests.support.reports import DATES
from tests.support.school import PROFILES

LEADERS = ("principal", "deputy", "staff_affairs_deputy", "student_affairs_deputy")


def get_covers(user, **params):
    return user.get("/reports/covers", params=DATES | params)


def get_strategies(user, teacher, **params):
    return user.get("/reports/strategies", params=DATES | {"teacher_id": str(teacher.id)} | params)


def add_strategy_log(school, day=TODAY):
    body = {"id": uuid4(), "lesson_id": school.lesson.id, "date": day, "strategy": "النمذجة"}
    school.teacher.post("/strategy-logs", body).raise_for_status()


def test_cover_totals_list_every_teacher_by_load(school, principal):
    substitute = school.add_user("teacher", "فهد")
    school.add_user("teacher", "يوسف")
    school.add_cover(substitute, LAST_MONDAY)
    cover = school.add_cover(substitute)
    substitute.post(f"/covers/{cover.id}/acknowledge").raise_for_status()

    teachers = get_covers(principal).json()["teachers"]

    expected = [("فهد", 2, 1, 0), ("خالد العتيبي", 0, 0, 2), ("يوسف", 0, 0, 0)]
    assert [tuple(teacher.values()) for teacher in teachers] == expected


def test_covers_of_today_equal_the_dashboard(school, principal):
    substitute = school.add_user("teacher")
    school.add_cover(substitute, LAST_MONDAY)
    school.add_cover(substitute)

    teachers = get_covers(principal, **{"from": str(TODAY)}).json()["teachers"]

    filled_count = principal.get("/dashboard").json()["covers"]["filled_count"]
    assert sum(teacher["taken_count"] for teacher in teachers) == filled_count == 1


@pytest.mark.parametrize("profile", PROFILES)
def test_only_leaders_read_cover_totals(school, profile):
    expected = 200 if profile in LEADERS else 403

    assert get_covers(school.add_user(profile)).status_code == expected


def test_teacher_reads_own_strategy_log_within_the_range(school):
    add_strategy_log(school, LAST_MONDAY)
    add_strategy_log(school)

    entries = get_strategies(school.teacher, school.teacher, to=str(LAST_MONDAY)).json()

    assert [entry["date"] for entry in entries] == [str(LAST_MONDAY)]


@pytest.mark.parametrize("profile", PROFILES)
def test_only_staff_affairs_read_a_colleague_strategy_log(school, profile):
    expected = 200 if profile in ("principal", "staff_affairs_deputy") else 403

    assert get_strategies(school.add_user(profile), school.teacher).status_code == expected


def test_other_school_sees_no_cover_or_strategy(school, other_school):
    add_strategy_log(school)
    school.add_cover(school.add_user("teacher"))
    outsider = other_school.add_user("principal")

    assert get_covers(outsider).json()["covers"] == []
    assert get_strategies(outsider, school.teacher).json() == []
