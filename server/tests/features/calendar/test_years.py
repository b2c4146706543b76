from uuid import uuid4

import psycopg
import pytest

from tests.support.factory import TODAY
from tests.support.school import YEAR_END, YEAR_START, list_other_profiles
from tests.support.timetable import LAST_MONDAY, NEXT_MONDAY, list_lesson_keys, record_absence

EDITORS = ["principal", "staff_affairs_deputy"]


def build_range(starts_on, ends_on, **fields):
    return {"name": "فترة", "starts_on": starts_on, "ends_on": ends_on} | fields


def save_terms(school, user, *date_ranges):
    """Replace the terms of the school's year. The first keeps the stored term's id."""
    term_ids = [school.term.id, uuid4()]
    terms = [
        build_range(*dates, id=term_id)
        for term_id, dates in zip(term_ids, date_ranges, strict=False)
    ]
    body = build_range(YEAR_START, YEAR_END, terms=terms)
    return user.put(f"/academic-years/{school.year.id}", body)


def save_holiday(user, day, holiday_id=None):
    return user.put(f"/holidays/{holiday_id or uuid4()}", build_range(day, day))


@pytest.mark.parametrize("profile", EDITORS)
def test_editor_splits_the_year_and_staff_see_the_current_term(school, profile):
    editor = school.add_user(profile)

    save_terms(school, editor, (YEAR_START, "2027-01-07"), ("2027-01-10", YEAR_END))

    [year] = school.teacher.get("/academic-years").json()
    assert [term["is_current"] for term in year["terms"]] == [False, True]


@pytest.mark.parametrize("profile", list_other_profiles(*EDITORS))
def test_other_staff_cannot_edit_the_calendar(school, profile):
    user = school.add_user(profile)

    responses = [
        save_terms(school, user, (YEAR_START, YEAR_END)),
        user.delete(f"/academic-years/{school.year.id}"),
        save_holiday(user, NEXT_MONDAY),
        user.delete(f"/holidays/{school.add_holiday(NEXT_MONDAY).id}"),
        user.delete(f"/bell-schedules/{school.bell_schedule.id}"),
        user.put("/school/settings", {"name": "س", "timezone": "UTC", "weekdays": [0]}),
    ]

    assert [response.status_code for response in responses] == [403] * 6


def test_teacher_cannot_add_a_holiday_in_sql(school):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        school.teacher.run_sql(
            "INSERT INTO holiday VALUES (DEFAULT, %s, 'x', %s, %s)", school.id, TODAY, TODAY
        )


def test_another_schools_holiday_cannot_be_overwritten(other_school, principal):
    holiday = other_school.add_holiday(NEXT_MONDAY)

    assert save_holiday(principal, TODAY, holiday.id).status_code == 403


@pytest.mark.parametrize(
    ("date_ranges", "expected"),
    [
        ([(YEAR_START, "2027-07-01")], "term_outside_year"),
        ([(YEAR_START, "2027-01-10"), ("2027-01-10", YEAR_END)], "term_overlap"),
        ([(YEAR_END, YEAR_START)], "invalid_request"),
    ],
)
def test_invalid_terms_are_refused(school, principal, date_ranges, expected):
    assert save_terms(school, principal, *date_ranges).json()["code"] == expected


def test_overlapping_year_is_refused(principal):
    dates = (YEAR_END, "2028-06-01")
    body = build_range(*dates, terms=[build_range(*dates, id=uuid4())])

    assert principal.put(f"/academic-years/{uuid4()}", body).json()["code"] == "year_overlap"


def test_recorded_date_cannot_leave_the_terms(school, principal):
    record_absence(school, principal, LAST_MONDAY)

    response = save_terms(school, principal, (TODAY, YEAR_END))

    assert response.json()["code"] == "date_has_attendance"


def test_recorded_date_can_move_to_another_term(school, principal):
    record_absence(school, principal, LAST_MONDAY)

    response = save_terms(school, principal, (TODAY, YEAR_END), (YEAR_START, "2027-01-10"))

    assert response.status_code == 204


def test_year_with_recorded_sheets_cannot_be_deleted(school, principal):
    record_absence(school, principal, LAST_MONDAY)

    response = principal.delete(f"/academic-years/{school.year.id}")

    assert response.json()["code"] == "date_has_attendance"


def test_unused_year_is_deleted(school, principal):
    principal.delete(f"/academic-years/{school.year.id}")

    assert principal.get("/academic-years").json() == []


def test_holiday_has_no_lessons(school, principal):
    save_holiday(principal, NEXT_MONDAY)

    assert list_lesson_keys(school.teacher, NEXT_MONDAY) == []


def test_deleting_a_holiday_restores_its_lessons(school, principal):
    principal.delete(f"/holidays/{school.add_holiday(NEXT_MONDAY).id}")

    assert list_lesson_keys(school.teacher, NEXT_MONDAY) == [(3, 7, "رياضيات")]


def test_saving_a_holiday_again_edits_it(principal):
    holiday_id = uuid4()
    save_holiday(principal, TODAY, holiday_id)

    save_holiday(principal, NEXT_MONDAY, holiday_id)

    assert [item["starts_on"] for item in principal.get("/holidays").json()] == ["2027-01-18"]


def test_recorded_date_cannot_become_a_holiday(school, principal):
    record_absence(school, principal, LAST_MONDAY)

    assert save_holiday(principal, LAST_MONDAY).json()["code"] == "date_has_attendance"
