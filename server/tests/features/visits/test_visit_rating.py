from datetime import timedelta

import pytest

from tests.support.factory import TODAY
from tests.support.outbox import list_notifications
from tests.support.visits import ALL_RATINGS, complete_visit, schedule_visit

ITEM = {"id": "safety", "title": "السلامة", "english_title": ""}
SECTIONS = [{"id": "lab", "title": "المختبر", "english_title": "Lab", "items": [ITEM]}]


def test_edits_merge_with_stored_values(principal, visit_id):
    principal.patch(f"/visits/{visit_id}", {"ratings": {"opening": 4}, "strengths": "تمهيد "})

    visit = principal.patch(f"/visits/{visit_id}", {"ratings": {"time": 2}}).json()

    assert (visit["ratings"], visit["strengths"]) == ({"opening": 4, "time": 2}, "تمهيد ")


@pytest.mark.parametrize("rating", [0, 5, "good"])
def test_rating_outside_the_scale_is_refused(principal, visit_id, rating):
    assert principal.patch(f"/visits/{visit_id}", {"ratings": {"time": rating}}).status_code == 422


def test_averages_leave_out_items_not_observed(principal, visit_id):
    ratings = {"preparation": 4, "objectives": 3, "strategy": "not_observed", "time": 2}

    visit = principal.patch(f"/visits/{visit_id}", {"ratings": ratings}).json()

    expected = {"planning": 3.5, "delivery": None, "management": 2, "assessment": None}
    assert (visit["average_rating"], visit["section_averages"]) == (3, expected)


@pytest.mark.parametrize("ratings", [{"time": 4}, dict.fromkeys(ALL_RATINGS, "not_observed")])
def test_completion_needs_every_item_and_one_rating(principal, visit_id, ratings):
    assert complete_visit(principal, visit_id, ratings).json()["code"] == "visit_incomplete"


def test_future_visit_cannot_be_completed(school, principal):
    visit = schedule_visit(principal, school.teacher, date=TODAY + timedelta(weeks=1)).json()

    assert complete_visit(principal, visit["id"]).json()["code"] == "visit_in_future"


def test_repeated_completion_notifies_the_teacher_once(school, principal, visit_id):
    complete_visit(principal, visit_id)

    assert principal.post(f"/visits/{visit_id}/complete").status_code == 204
    assert [row.kind for row in list_notifications(school.teacher)] == ["visit_completed"]


def test_completed_visit_refuses_edits(principal, visit_id):
    complete_visit(principal, visit_id)

    response = principal.patch(f"/visits/{visit_id}", {"strengths": "x"})

    assert response.json()["code"] == "visit_already_completed"


def test_completed_visit_keeps_its_rubric(principal, visit_id):
    complete_visit(principal, visit_id)

    principal.put("/visits/rubric", {"sections": SECTIONS})

    assert principal.get("/visits/rubric").json() == {"sections": SECTIONS}
    assert principal.get(f"/visits/{visit_id}").json()["rubric"][0]["id"] == "planning"


def test_started_visit_keeps_its_rubric(principal, visit_id):
    principal.patch(f"/visits/{visit_id}", {"ratings": {"time": 4}})

    principal.put("/visits/rubric", {"sections": SECTIONS})

    assert principal.get(f"/visits/{visit_id}").json()["rubric"][0]["id"] == "planning"


def test_unrated_visit_takes_the_edited_rubric(principal, visit_id):
    principal.put("/visits/rubric", {"sections": SECTIONS})

    assert principal.get(f"/visits/{visit_id}").json()["rubric"] == SECTIONS


def test_rating_of_a_removed_item_does_not_block_the_notes(principal, visit_id):
    principal.put("/visits/rubric", {"sections": SECTIONS})

    visit = principal.patch(f"/visits/{visit_id}", {"ratings": {"time": 4}, "strengths": "x"})

    assert (visit.json()["ratings"], visit.json()["strengths"]) == ({}, "x")


def test_rubric_with_a_repeated_id_is_refused(principal):
    assert principal.put("/visits/rubric", {"sections": SECTIONS * 2}).status_code == 422
