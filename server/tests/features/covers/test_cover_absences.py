from datetime import timedelta

import pytest

from tests.support.covers import list_cover_notifications
from tests.support.factory import TODAY, at_time

NEXT_MONDAY = TODAY + timedelta(weeks=1)


def list_periods(desk):
    return [cover["period_index"] for cover in desk.list_covers()]


def test_absence_opens_a_cover_on_each_of_its_days(school, desk):
    desk.mark_absent(school.teacher, ends_on=NEXT_MONDAY)

    assert (desk.list_states(), desk.list_states(NEXT_MONDAY)) == (["open"], ["open"])


def test_two_partial_absences_on_one_day_both_count(school, desk):
    for period_index in (4, 5, 6):
        school.add_lesson(school.teacher, period_index=period_index)

    desk.mark_absent(school.teacher, periods=(1, 3))
    desk.mark_absent(school.teacher, periods=(5, 6))

    assert list_periods(desk) == [3, 5, 6]


def test_repeated_request_records_one_absence(school, desk):
    desk.mark_absent(school.teacher)
    desk.mark_absent(school.teacher)

    assert len(desk.get_plan()["absences"]) == 1


def test_cancelling_one_of_two_overlapping_absences_keeps_the_cover(school, desk, colleague):
    desk.assign(colleague)
    [first] = desk.get_plan()["absences"]
    desk.mark_absent(school.teacher, ends_on=NEXT_MONDAY)

    desk.user.delete(f"/teacher-absences/{first['id']}")

    assert desk.list_states() == ["assigned"]


@pytest.mark.parametrize(
    "fields",
    [
        {"ends_on": TODAY - timedelta(days=1)},
        {"ends_on": TODAY + timedelta(days=366)},
        {"periods": (5, 4)},
        {"periods": (5, None)},
    ],
)
def test_invalid_range_is_refused(school, desk, fields):
    assert desk.mark_absent(school.teacher, **fields).status_code == 422


def test_another_schools_teacher_cannot_be_marked_absent(desk, other_school):
    assert desk.mark_absent(other_school.teacher).status_code == 404


def test_cancellation_removes_the_cover_and_tells_its_teacher(desk, colleague):
    desk.assign(colleague)

    desk.cancel_absence()

    assert desk.list_covers() == []
    assert list_cover_notifications(colleague) == ["cover_assigned", "cover_cancelled"]


def test_cancellation_from_a_date_keeps_the_earlier_days(school, desk):
    desk.mark_absent(school.teacher, ends_on=NEXT_MONDAY)

    desk.cancel_absence(**{"from": str(NEXT_MONDAY)})

    assert (desk.list_states(), desk.list_states(NEXT_MONDAY)) == (["open"], [])


def test_cancellation_keeps_a_cover_that_was_given(desk, colleague, clock):
    desk.assign(colleague)
    clock.now = at_time(9, 15)

    desk.cancel_absence()

    assert colleague.get("/covers/inbox").json()["term_count"] == 1


def test_joint_lesson_needs_one_cover(school, desk):
    school.add_lesson(school.teacher, school.other_class)

    desk.mark_absent(school.teacher)

    [cover] = desk.list_covers()
    assert [lesson["school_class"]["grade"] for lesson in cover["lessons"]] == [7, 8]


def test_lesson_with_a_present_co_teacher_needs_no_cover(school, desk, colleague):
    school.add_lesson(colleague)

    desk.mark_absent(school.teacher)

    assert desk.list_states() == ["not_needed"]


def test_two_absent_co_teachers_need_one_cover(school, desk, colleague):
    school.add_lesson(colleague)
    desk.mark_absent(school.teacher)

    desk.mark_absent(colleague)

    assert sorted(desk.list_states()) == ["not_needed", "open"]


def test_joint_lesson_needs_a_cover_if_one_class_has_no_co_teacher(school, desk, colleague):
    school.add_lesson(colleague)
    school.add_lesson(school.teacher, school.other_class)

    desk.mark_absent(school.teacher)

    assert desk.list_states() == ["open"]


def test_absent_teachers_timetable_marks_the_lesson(school, desk):
    desk.mark_absent(school.teacher)

    assert school.teacher.get("/timetable").json()["lessons"][0]["cover"]["state"] == "open"
