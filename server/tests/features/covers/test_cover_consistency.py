from datetime import timedelta

import pytest

from tests.support.covers import list_cover_notifications
from tests.support.factory import NOW, TODAY

NEXT_MONDAY = TODAY + timedelta(weeks=1)
END_LESSON = "UPDATE lesson SET ends_on = '2027-01-12' WHERE id = '{id}'"


@pytest.fixture(autouse=True)
def cover(desk, colleague):
    return desk.assign(colleague, NEXT_MONDAY)


def build_lesson_insert(school, teacher, school_class, period_index=3):
    return f"""
        INSERT INTO lesson (
            school_id, class_id, teacher_id, weekday, period_index, subject, starts_on
        ) VALUES (
            '{school.id}', '{school_class.id}', '{teacher.id}', 1, {period_index}, 'علوم',
            '2027-01-13'
        )
    """


def add_holiday(school, desk):
    desk.user.run_sql(
        "INSERT INTO holiday (school_id, name, starts_on, ends_on) VALUES (%s, 'إجازة', %s, %s)",
        *(school.id, NEXT_MONDAY, NEXT_MONDAY),
    )


def test_cover_reopens_when_its_teacher_becomes_absent(desk, colleague):
    desk.mark_absent(colleague, day=NEXT_MONDAY)

    assert desk.list_states(NEXT_MONDAY) == ["open"]
    assert list_cover_notifications(colleague) == ["cover_assigned", "cover_cancelled"]


def test_cover_stays_when_its_teacher_is_absent_in_other_periods(desk, colleague):
    desk.mark_absent(colleague, day=NEXT_MONDAY, periods=(4, 7))

    assert desk.list_states(NEXT_MONDAY) == ["assigned"]


def test_cover_reopens_when_its_teacher_is_disabled(factory, desk, colleague):
    factory.run_sql(
        """UPDATE staff_member SET active = false
        WHERE id = :id AND set_config('app.now', :now, true) IS NOT NULL""",
        id=colleague.id,
        now=NOW.isoformat(),
    )

    assert desk.list_states(NEXT_MONDAY) == ["open"]


def test_cover_reopens_when_its_teacher_gets_a_lesson_then(school, desk, colleague):
    desk.user.run_sql(build_lesson_insert(school, colleague, school.other_class))

    assert desk.list_states(NEXT_MONDAY) == ["open"]


def test_new_lesson_of_the_absent_teacher_opens_a_cover(school, desk):
    desk.user.run_sql(build_lesson_insert(school, school.teacher, school.other_class, 5))

    assert desk.list_states(NEXT_MONDAY) == ["assigned", "open"]


def test_removed_lesson_withdraws_its_cover(school, desk, colleague):
    desk.user.run_sql(END_LESSON.format(id=school.lesson.id))

    assert colleague.get("/covers/inbox").json()["covers"] == []


def test_lesson_replaced_in_one_transaction_keeps_its_cover(school, desk):
    replacement = build_lesson_insert(school, school.teacher, school.school_class)

    desk.user.run_sql(f"{END_LESSON.format(id=school.lesson.id)}; {replacement}")

    assert desk.list_states(NEXT_MONDAY) == ["assigned"]


def test_new_co_teacher_makes_the_cover_unnecessary(school, desk):
    desk.user.run_sql(build_lesson_insert(school, desk.add_teacher(), school.school_class))

    assert desk.list_states(NEXT_MONDAY) == ["not_needed"]


def test_holiday_withdraws_the_cover_and_tells_its_teacher(school, desk, colleague):
    add_holiday(school, desk)

    assert colleague.get("/covers/inbox").json()["term_count"] == 0
    assert list_cover_notifications(colleague) == ["cover_assigned", "cover_cancelled"]


def test_removed_holiday_opens_the_cover_again(school, desk):
    add_holiday(school, desk)

    desk.user.run_sql("DELETE FROM holiday")

    assert desk.list_states(NEXT_MONDAY) == ["open"]


def test_day_that_stops_being_a_school_day_loses_its_covers(desk, colleague):
    desk.user.run_sql("UPDATE school SET weekdays = '{0,2,3,4}'")

    assert colleague.run_sql("SELECT id FROM cover_assignment") == []
