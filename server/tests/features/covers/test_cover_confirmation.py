from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.covers import CoverDesk, build_choice, list_cover_notifications
from tests.support.factory import TODAY
from tests.support.live import connect_live


def test_confirmed_cover_is_in_the_inbox_with_its_lesson(desk, colleague):
    desk.assign(colleague)

    [cover] = colleague.get("/covers/inbox").json()["covers"]

    assert (cover["period_index"], cover["absent_teacher"]["full_name"]) == (3, "خالد العتيبي")
    assert cover["lessons"][0]["sheet_id"] == desk.school.sheet_id


def test_confirmed_cover_reaches_a_connected_app(school, desk, colleague):
    desk.mark_absent(school.teacher)
    choice = build_choice(desk.list_covers()[0], colleague)

    with connect_live(colleague) as websocket:
        desk.confirm(choice)

        topics = set()
        while "covers" not in topics:
            topics.update(websocket.receive_json()["topics"])
    assert "timetable" in topics


def test_repeated_confirmation_notifies_once(school, desk, colleague):
    desk.mark_absent(school.teacher)
    choice = build_choice(desk.list_covers()[0], colleague)
    desk.confirm(choice)

    assert desk.confirm(choice).status_code == 204
    assert list_cover_notifications(colleague) == ["cover_assigned"]


def test_reassignment_notifies_both_teachers(desk, colleague):
    replacement = desk.add_teacher()
    cover = desk.assign(colleague)

    desk.confirm(build_choice(cover, replacement))

    assert list_cover_notifications(colleague) == ["cover_assigned", "cover_cancelled"]
    assert list_cover_notifications(replacement) == ["cover_assigned"]


def test_reassignment_needs_a_new_acknowledgement(desk, colleague):
    cover = desk.assign(colleague)
    colleague.post(f"/covers/{cover['id']}/acknowledge")

    desk.confirm(build_choice(cover, desk.add_teacher()))

    assert desk.list_states() == ["assigned"]


def test_two_teachers_can_swap_covers_of_one_period(school, desk, colleague):
    other_absent, other = desk.add_teacher(), desk.add_teacher("ياسر")
    school.add_lesson(other_absent, school.other_class)
    desk.mark_absent(school.teacher, other_absent)
    desk.confirm(*map(build_choice, desk.list_covers(), [colleague, other]))

    desk.confirm(*map(build_choice, desk.list_covers(), [other, colleague]))

    names = [cover["teacher"]["full_name"] for cover in desk.list_covers()]
    assert names == ["ياسر", "فيصل الجهني"]


def test_cover_can_be_marked_as_not_needed(desk, colleague):
    desk.confirm(build_choice(desk.assign(colleague), state="not_needed"))

    assert desk.list_states() == ["not_needed"]


def test_recording_a_past_cover_notifies_nobody(desk, colleague):
    desk.assign(colleague, TODAY - timedelta(weeks=1))

    assert list_cover_notifications(colleague) == []


def test_one_ineligible_choice_refuses_the_whole_confirmation(school, desk, colleague):
    school.add_lesson(school.teacher, period_index=4)
    desk.mark_absent(school.teacher)
    desk.set_limit(1)

    response = desk.confirm(*(build_choice(cover, colleague) for cover in desk.list_covers()))

    assert response.json()["details"] == {"teacher_name": "فيصل الجهني", "reason": "at_limit"}
    assert desk.list_states() == ["open", "open"]


def test_choice_made_before_another_leaders_confirmation_is_refused(school, desk, colleague):
    desk.mark_absent(school.teacher)
    stale_choice = build_choice(desk.list_covers()[0], desk.add_teacher())
    desk.assign(colleague)

    assert desk.confirm(stale_choice).json()["code"] == "cover_changed"


def test_another_schools_teacher_cannot_be_chosen(school, desk, other_school):
    desk.mark_absent(school.teacher)

    response = desk.confirm(build_choice(desk.list_covers()[0], other_school.teacher))

    assert response.status_code == 404


@pytest.mark.parametrize("attempt", range(5))
def test_two_leaders_confirming_at_once_cannot_exceed_the_limit(school, desk, colleague, attempt):
    school.add_lesson(school.teacher, period_index=4)
    desk.mark_absent(school.teacher)
    desk.set_limit(1)
    choices = [build_choice(cover, colleague) for cover in desk.list_covers()]

    with ThreadPoolExecutor() as pool:
        responses = list(pool.map(CoverDesk.confirm, [desk, CoverDesk(school)], choices))

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert colleague.get("/covers/inbox").json()["week_count"] == 1
