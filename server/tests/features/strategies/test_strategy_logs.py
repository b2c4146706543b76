from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.factory import TODAY
from tests.support.school import list_other_profiles
from tests.support.timetable import LAST_MONDAY, NEXT_MONDAY

READERS = ("principal", "staff_affairs_deputy")


def post_log(school, user, **fields):
    body = {"id": uuid4(), "lesson_id": school.lesson.id, "date": TODAY, "strategy": "النمذجة"}
    return user.post("/strategy-logs", body | fields)


def list_logs(user, query=""):
    return user.get(f"/strategy-logs?{query}").json()["items"]


@pytest.fixture
def log_id(school):
    log_id = uuid4()
    post_log(school, school.teacher, id=log_id, notes="مجموعات").raise_for_status()
    return log_id


@pytest.mark.usefixtures("log_id")
def test_entry_takes_the_class_subject_and_period_of_its_lesson(school):
    [log] = list_logs(school.teacher)

    assert (log["school_class"]["grade"], log["subject"], log["period_index"]) == (7, "رياضيات", 3)


def test_retried_create_adds_one_entry(school, log_id):
    post_log(school, school.teacher, id=log_id).raise_for_status()

    assert len(list_logs(school.teacher)) == 1


@pytest.mark.parametrize(
    ("day", "expected"),
    [(TODAY - timedelta(days=1), "no_lesson"), (NEXT_MONDAY, "lesson_not_started")],
)
def test_entry_needs_a_lesson_today_or_earlier(school, day, expected):
    assert post_log(school, school.teacher, date=day).json()["code"] == expected


def test_holiday_has_no_lesson_to_log(school):
    school.add_holiday(LAST_MONDAY)

    assert post_log(school, school.teacher, date=LAST_MONDAY).json()["code"] == "no_lesson"


def test_lesson_of_another_teacher_cannot_be_logged(school, principal):
    assert post_log(school, principal).json()["code"] == "no_lesson"


@pytest.mark.usefixtures("log_id")
def test_entry_outlasts_its_lesson(factory, school, principal):
    factory.run_sql("DELETE FROM lesson WHERE id = :id", id=school.lesson.id)

    assert [log["subject"] for log in list_logs(principal)] == ["رياضيات"]


def test_teacher_edits_own_entry(school, log_id):
    school.teacher.put(f"/strategy-logs/{log_id}", {"strategy": "الاستقصاء"})

    assert [log["strategy"] for log in list_logs(school.teacher)] == ["الاستقصاء"]


def test_teacher_deletes_own_entry(school, log_id):
    school.teacher.delete(f"/strategy-logs/{log_id}")

    assert list_logs(school.teacher) == []


@pytest.mark.usefixtures("log_id")
@pytest.mark.parametrize("profile", READERS)
def test_leader_reads_one_teachers_log(school, profile):
    leader = school.add_user(profile)

    assert len(list_logs(leader, f"teacher_id={school.teacher.id}")) == 1
    assert list_logs(leader, f"teacher_id={leader.id}") == []


@pytest.mark.usefixtures("log_id")
@pytest.mark.parametrize("profile", list_other_profiles(*READERS))
def test_other_staff_read_no_entry(school, profile):
    user = school.add_user(profile)

    assert list_logs(user) == []
    assert user.run_sql("SELECT id FROM strategy_log") == []


def test_leader_cannot_change_an_entry(principal, log_id):
    assert principal.put(f"/strategy-logs/{log_id}", {"strategy": "x"}).status_code == 404
    assert principal.delete(f"/strategy-logs/{log_id}").status_code == 404


def test_usage_counts_this_terms_entries_most_used_first(school):
    for strategy in ("الاستقصاء", "النمذجة", "النمذجة"):
        post_log(school, school.teacher, strategy=strategy)

    assert school.teacher.get("/strategy-logs/usage").json() == [
        {"strategy": "النمذجة", "use_count": 2},
        {"strategy": "الاستقصاء", "use_count": 1},
    ]
