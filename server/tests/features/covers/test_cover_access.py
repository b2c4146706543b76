import psycopg
import pytest

from tests.support.covers import CoverDesk, build_choice
from tests.support.factory import TODAY
from tests.support.school import list_other_profiles

MANAGERS = ["principal", "staff_affairs_deputy"]
LEADERS = [*MANAGERS, "deputy", "student_affairs_deputy"]

INSERT_ABSENCE = """
    INSERT INTO teacher_absence (school_id, staff_id, starts_on, ends_on) VALUES (%s, %s, %s, %s)
"""
REOPEN_COVERS = "UPDATE cover_assignment SET state = 'open', cover_teacher_id = NULL RETURNING id"


@pytest.fixture(autouse=True)
def cover(desk, colleague):
    return desk.assign(colleague)


def list_write_statuses(desk, profile, cover):
    other_desk = CoverDesk(desk.school)
    other_desk.user = desk.school.add_user(profile)
    absence_id = desk.get_plan()["absences"][0]["id"]
    responses = [
        other_desk.mark_absent(desk.school.teacher),
        other_desk.confirm(build_choice(cover, state="open")),
        other_desk.set_limit(3),
        other_desk.user.delete(f"/teacher-absences/{absence_id}"),
    ]
    return [response.status_code for response in responses]


def count_readable_rows(user):
    absences = user.run_sql("SELECT id FROM teacher_absence")
    return len(absences), len(user.run_sql("SELECT id FROM cover_assignment"))


@pytest.mark.parametrize("profile", MANAGERS)
def test_manager_changes_absences_covers_and_the_limit(desk, cover, profile):
    assert list_write_statuses(desk, profile, cover) == [204] * 4


@pytest.mark.parametrize("profile", list_other_profiles(*MANAGERS))
def test_others_cannot_change_absences_covers_or_the_limit(desk, cover, profile):
    assert list_write_statuses(desk, profile, cover) == [403] * 4


@pytest.mark.parametrize("profile", list_other_profiles(*MANAGERS))
def test_policies_refuse_others_writes(school, profile):
    user = school.add_user(profile)

    assert user.run_sql(REOPEN_COVERS) == []
    assert user.run_sql("DELETE FROM teacher_absence RETURNING id") == []
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        user.run_sql(INSERT_ABSENCE, school.id, user.id, TODAY, TODAY)


@pytest.mark.parametrize("profile", LEADERS)
def test_leader_reads_the_day_and_the_fairness_view(school, profile):
    user = school.add_user(profile)

    assert len(user.get("/covers").json()["covers"]) == 1
    assert user.get("/covers/fairness").json()["teachers"][0]["term_count"] == 1


@pytest.mark.parametrize("profile", list_other_profiles(*LEADERS))
def test_others_read_no_colleagues_absence_or_cover(school, profile):
    user = school.add_user(profile)

    assert [user.get(path).status_code for path in ("/covers", "/covers/fairness")] == [403, 403]
    assert count_readable_rows(user) == (0, 0)


def test_absent_teacher_reads_their_own_absence_and_cover(school):
    assert count_readable_rows(school.teacher) == (1, 1)


def test_another_schools_principal_reads_and_changes_nothing(other_school):
    principal = other_school.add_user("principal")

    assert count_readable_rows(principal) == (0, 0)
    assert principal.run_sql(REOPEN_COVERS) == []


def test_assignee_acknowledges(desk, colleague, cover):
    colleague.post(f"/covers/{cover['id']}/acknowledge")

    assert desk.list_states() == ["acknowledged"]


def test_leader_cannot_acknowledge_for_the_assignee(desk, cover):
    assert desk.user.post(f"/covers/{cover['id']}/acknowledge").json()["code"] == "cover_withdrawn"
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        desk.user.run_sql("UPDATE cover_assignment SET state = 'acknowledged'")


def test_assignee_cannot_hand_the_cover_back_in_sql(colleague):
    assert colleague.run_sql(REOPEN_COVERS) == []


@pytest.mark.parametrize(
    "sql", ["UPDATE cover_assignment SET period_index = 7", "DELETE FROM cover_assignment"]
)
def test_assignee_cannot_move_or_delete_the_cover_in_sql(colleague, sql):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        colleague.run_sql(sql)
