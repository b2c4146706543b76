import pytest

from tests.support.attendance import LAST_MONDAY, mark_lesson, send_excuse, send_late_arrival
from tests.support.factory import TODAY


@pytest.fixture
def deputy(school):
    school.add_lesson(school.teacher, period_index=1)
    school.add_lesson(school.teacher, period_index=6)
    return school.add_user("student_affairs_deputy")


def get_trends(school, user):
    return user.get(f"/students/{school.students[0].id}/trends").json()


def test_attendance_is_reported_by_week(school, deputy):
    mark_lesson(school, school.students[0], LAST_MONDAY, 1, attendance="absent")
    mark_lesson(school, school.students[0], LAST_MONDAY, 3, attendance="late")
    mark_lesson(school, school.students[0], attendance="present")

    weeks = get_trends(school, deputy)["weeks"]

    assert [(week["starts_on"], week["attendance_percent"]) for week in weeks[-3:]] == [
        ("2026-12-27", None),
        ("2027-01-03", 50),
        ("2027-01-10", 100),
    ]


def test_ratings_are_counted_by_sign(school, deputy):
    mark_lesson(school, school.students[0], participation=1, behaviour=-1)

    week = get_trends(school, deputy)["weeks"][-1]

    assert (week["positive_participation_count"], week["negative_behaviour_count"]) == (1, 1)


def test_recent_exceptions_leave_out_lessons_still_to_come(school, deputy):
    send_excuse(deputy, school.students[0], TODAY)

    assert get_trends(school, deputy)["recent_exceptions"] == [
        {"date": "2027-01-11", "attendance": "excused", "origin": "excuse", "period_indexes": [3]}
    ]


@pytest.mark.parametrize(
    ("second_attendance", "expected"), [("absent", 1), ("present", 0), ("late", 0), ("excused", 0)]
)
def test_unexcused_day_needs_every_recorded_lesson_absent(
    school, deputy, second_attendance, expected
):
    mark_lesson(school, school.students[0], LAST_MONDAY, 1, attendance="absent")
    mark_lesson(school, school.students[0], LAST_MONDAY, 3, attendance=second_attendance)

    assert get_trends(school, deputy)["unexcused_day_count"] == expected


def test_late_arrival_on_an_unrecorded_lesson_ends_an_unexcused_day(school, deputy):
    mark_lesson(school, school.students[0], period_index=1, attendance="absent")

    send_late_arrival(deputy, school.students[0])

    assert get_trends(school, deputy)["unexcused_day_count"] == 0


def test_teacher_sees_only_own_lessons(school):
    colleague = school.add_user("teacher")
    school.add_lesson(colleague, period_index=1)
    mark_lesson(school, school.students[0], attendance="absent")

    trends = get_trends(school, colleague)

    assert (trends["totals"]["absent_count"], trends["unexcused_day_count"]) == (0, None)


def test_teacher_gets_no_trends_of_another_class(school):
    assert school.teacher.get(f"/students/{school.other_student.id}/trends").status_code == 404
