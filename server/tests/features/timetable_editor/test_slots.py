from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.factory import TODAY
from tests.support.outbox import list_notifications
from tests.support.school import list_other_profiles
from tests.support.timetable import NEXT_MONDAY, build_slot_address, list_lesson_keys, save_slot

EDITORS = ["principal", "staff_affairs_deputy"]


@pytest.mark.parametrize("profile", EDITORS)
def test_editor_adds_a_lesson(school, profile):
    save_slot(school, school.add_user(profile), school.teacher, period_index=5)

    assert list_lesson_keys(school.teacher, TODAY) == [(3, 7, "رياضيات"), (5, 7, "علوم")]


@pytest.mark.parametrize("profile", list_other_profiles(*EDITORS))
def test_other_staff_cannot_use_the_editor(school, profile):
    user = school.add_user(profile)
    reassignment = {"old_teacher_id": school.teacher.id, "new_teacher_id": user.id}

    responses = [
        user.get("/timetable/week"),
        save_slot(school, user, user, period_index=5),
        user.post("/timetable/slot/clear", build_slot_address(school)),
        user.post("/timetable/reassign", reassignment | {"from_date": TODAY}),
    ]

    assert [response.status_code for response in responses] == [403] * 4


def test_teacher_of_another_school_is_refused(school, other_school, principal):
    response = save_slot(school, principal, other_school.teacher, period_index=5)

    assert response.status_code == 422


def test_change_applies_from_its_date(school, principal):
    later_monday = NEXT_MONDAY + timedelta(weeks=1)

    save_slot(school, principal, school.teacher, from_date=later_monday)

    assert list_lesson_keys(school.teacher, NEXT_MONDAY) == [(3, 7, "رياضيات")]
    assert list_lesson_keys(school.teacher, later_monday) == [(3, 7, "علوم")]


def test_earlier_change_replaces_a_scheduled_one(school, principal):
    later_monday = NEXT_MONDAY + timedelta(weeks=1)
    save_slot(school, principal, school.teacher, from_date=later_monday)

    save_slot(school, principal, school.teacher, from_date=NEXT_MONDAY, subject="لغتي")

    assert list_lesson_keys(school.teacher, later_monday) == [(3, 7, "لغتي")]


def test_saving_again_changes_nothing(school, principal):
    save_slot(school, principal, school.teacher)

    response = save_slot(school, principal, school.teacher)

    assert response.json() == {"added_count": 0, "removed_count": 0, "is_deferred": False}


def test_clearing_a_slot_ends_its_lesson(school, principal):
    principal.post("/timetable/slot/clear", build_slot_address(school))

    assert list_lesson_keys(school.teacher, NEXT_MONDAY) == []


def test_co_teachers_share_a_slot(school, principal, new_teacher):
    save_slot(school, principal, school.teacher, new_teacher, subject="رياضيات")

    assert list_lesson_keys(school.teacher, NEXT_MONDAY) == [(3, 7, "رياضيات")]
    assert list_lesson_keys(new_teacher, NEXT_MONDAY) == [(3, 7, "رياضيات")]


def test_busy_teacher_is_a_clash(school, principal):
    response = save_slot(school, principal, school.teacher, class_id=school.other_class.id)

    assert response.json()["code"] == "teacher_clash"


def test_confirmed_clash_becomes_a_joint_lesson(school, principal):
    save_slot(school, principal, school.teacher, class_id=school.other_class.id, is_joint=True)

    assert list_lesson_keys(school.teacher, NEXT_MONDAY) == [(3, 7, "رياضيات"), (3, 8, "علوم")]


def test_occupied_class_is_a_clash(school, principal, new_teacher):
    assert save_slot(school, principal, new_teacher).json()["code"] == "class_clash"


def test_concurrent_saves_cannot_double_book_a_teacher(school, principal, new_teacher):
    def save_lesson(school_class):
        return save_slot(school, principal, new_teacher, class_id=school_class.id, period_index=5)

    with ThreadPoolExecutor() as executor:
        responses = executor.map(save_lesson, [school.school_class, school.other_class])

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_disabled_teacher_takes_no_lesson(school, principal, new_teacher):
    school.factory.update(new_teacher.member, active=False)

    response = save_slot(school, principal, new_teacher, period_index=5)

    assert response.json()["code"] == "lesson_teacher_disabled"


def test_archived_class_takes_no_lesson(school, principal, new_teacher):
    school.factory.update(school.other_class, archived=True)

    response = save_slot(school, principal, new_teacher, class_id=school.other_class.id)

    assert response.json()["code"] == "lesson_class_archived"


def test_week_shows_the_successor_of_a_started_lesson(school, principal):
    save_slot(school, principal, school.teacher)

    lessons = principal.get("/timetable/week").json()["lessons"]

    assert [lesson["subject"] for lesson in lessons] == ["علوم"]


def test_week_names_the_next_scheduled_change(school, principal):
    save_slot(school, principal, school.teacher, from_date=NEXT_MONDAY)

    assert principal.get("/timetable/week").json()["next_change_on"] == "2027-01-18"


def test_old_and_new_teachers_are_notified(school, principal, new_teacher):
    save_slot(school, principal, new_teacher, replaces_lesson=True)

    counts = [len(list_notifications(user)) for user in (school.teacher, new_teacher, principal)]
    assert counts == [1, 1, 0]


def test_consecutive_edits_notify_a_teacher_once(school, principal):
    save_slot(school, principal, school.teacher, period_index=5)

    save_slot(school, principal, school.teacher, period_index=6)

    assert len(list_notifications(school.teacher)) == 1
