from uuid import uuid4

from tests.support.factory import TODAY
from tests.support.visits import complete_visit, schedule_visit


def get_january(user):
    return user.get("/calendar-events?from=2027-01-01&to=2027-01-31").json()


def save_event(user, starts_on, ends_on):
    body = {"kind": "exam", "title": "اختبارات", "starts_on": starts_on, "ends_on": ends_on}
    return user.put(f"/calendar-events/{uuid4()}", body)


def save_activity(user, date, activity_id=None, **fields):
    body = {"kind": "trip", "title": "رحلة", "date": date}
    return user.put(f"/activities/{activity_id or uuid4()}", body | fields)


def list_activity_dates(user, query=""):
    return [item["date"] for item in user.get(f"/activities{query}").json()["items"]]


def test_agenda_has_events_that_overlap_the_range(school, principal):
    save_event(principal, "2026-12-28", "2027-01-01")
    save_event(principal, "2027-02-01", "2027-02-02")

    assert [event["ends_on"] for event in get_january(school.teacher)["events"]] == ["2027-01-01"]


def test_agenda_has_activities_and_holidays(school, principal):
    save_activity(principal, "2027-01-31", supervisor_id=school.teacher.id)
    school.add_holiday(TODAY)

    agenda = get_january(school.teacher)

    assert agenda["activities"][0]["supervisor"]["full_name"] == "خالد العتيبي"
    assert agenda["holidays"][0]["starts_on"] == "2027-01-11"


def test_scheduled_visit_is_only_on_the_visitors_agenda(school, principal):
    schedule_visit(principal, school.teacher)
    users = [principal, school.add_user("staff_affairs_deputy"), school.teacher]

    assert [len(get_january(user)["visits"]) for user in users] == [1, 0, 0]


def test_completed_visit_is_on_the_teachers_agenda(school, principal):
    complete_visit(principal, schedule_visit(principal, school.teacher).json()["id"])

    assert len(get_january(school.teacher)["visits"]) == 1


def test_event_that_ends_before_it_starts_is_refused(principal):
    assert save_event(principal, "2027-01-12", "2027-01-11").status_code == 422


def test_activities_split_at_today_with_the_nearest_first(principal):
    for date in ("2027-01-20", "2027-01-03", "2027-01-11", "2027-01-10"):
        save_activity(principal, date)

    assert list_activity_dates(principal) == ["2027-01-11", "2027-01-20"]
    assert list_activity_dates(principal, "?is_past=true") == ["2027-01-10", "2027-01-03"]


def test_second_save_replaces_the_activity(principal):
    activity_id = uuid4()
    save_activity(principal, "2027-01-20", activity_id)

    save_activity(principal, "2027-01-21", activity_id)

    assert list_activity_dates(principal) == ["2027-01-21"]
