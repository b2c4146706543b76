from datetime import timedelta

from tests.support.factory import TODAY
from tests.support.timetable import NEXT_MONDAY, list_lesson_keys, save_slot


def reassign_lessons(school, user, new_teacher, **fields):
    body = {"old_teacher_id": school.teacher.id, "new_teacher_id": new_teacher.id}
    return user.post("/timetable/reassign", body | {"from_date": TODAY} | fields)


def test_every_lesson_of_a_disabled_teacher_moves(school, principal, new_teacher):
    school.add_lesson(school.teacher, school.other_class, period_index=5)
    school.factory.update(school.teacher.member, active=False)

    reassign_lessons(school, principal, new_teacher)

    assert list_lesson_keys(new_teacher, NEXT_MONDAY) == [(3, 7, "رياضيات"), (5, 8, "رياضيات")]


def test_started_lesson_stays_with_its_teacher_today(school, principal, new_teacher):
    school.add_lesson(school.teacher, period_index=5)

    reassign_lessons(school, principal, new_teacher)

    assert list_lesson_keys(school.teacher, TODAY) == [(3, 7, "رياضيات")]
    assert list_lesson_keys(new_teacher, TODAY) == [(5, 7, "رياضيات")]


def test_clash_refuses_the_whole_reassignment(school, principal, new_teacher):
    school.add_lesson(new_teacher, school.other_class)

    error = reassign_lessons(school, principal, new_teacher).json()

    assert (error["code"], error["details"]) == ("reassignment_clash", {"count": 1})


def test_skipped_clash_stays_with_the_old_teacher(school, principal, new_teacher):
    school.add_lesson(new_teacher, school.other_class)
    school.add_lesson(school.teacher, period_index=5)

    reassign_lessons(school, principal, new_teacher, skips_clashes=True)

    assert list_lesson_keys(school.teacher, NEXT_MONDAY) == [(3, 7, "رياضيات")]


def test_co_teacher_keeps_the_shared_lesson_once(school, principal, new_teacher):
    school.add_lesson(new_teacher)

    reassign_lessons(school, principal, new_teacher)

    assert list_lesson_keys(school.teacher, NEXT_MONDAY) == []
    assert list_lesson_keys(new_teacher, NEXT_MONDAY) == [(3, 7, "رياضيات")]


def test_scheduled_change_survives(school, principal, new_teacher):
    later_monday = NEXT_MONDAY + timedelta(weeks=1)
    save_slot(school, principal, school.teacher, from_date=later_monday)

    reassign_lessons(school, principal, new_teacher)

    assert list_lesson_keys(new_teacher, NEXT_MONDAY) == [(3, 7, "رياضيات")]
    assert list_lesson_keys(new_teacher, later_monday) == [(3, 7, "علوم")]


def test_teacher_cannot_succeed_themselves(school, principal):
    assert reassign_lessons(school, principal, school.teacher).status_code == 422
