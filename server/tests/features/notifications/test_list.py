from datetime import timedelta

from dawam.features.outbox.cleanups import delete_expired_records
from tests.support.notifications import add_notification


def list_items(user):
    return user.get("/notifications").json()["items"]


def get_unread_count(user):
    return user.get("/me").json()["unread_notification_count"]


def backdate_notifications(school, age):
    school.factory.run_sql(
        "UPDATE notification SET created_at = :at WHERE school_id = :id",
        at=school.factory.clock.now - age,
        id=school.id,
    )


def test_list_is_newest_first(school):
    add_notification(school.teacher, "older")
    backdate_notifications(school, timedelta(days=100))
    add_notification(school.teacher, "newer")

    assert [item["kind"] for item in list_items(school.teacher)] == ["newer", "older"]


def test_principal_cannot_read_a_teachers_notifications(school):
    principal = school.add_user("principal")
    add_notification(school.teacher)

    assert list_items(principal) == []
    assert principal.run_sql("SELECT id FROM notification") == []


def test_reading_one_lowers_the_unread_count(school):
    add_notification(school.teacher)
    add_notification(school.teacher)
    first_id = list_items(school.teacher)[0]["id"]

    response = school.teacher.post(f"/notifications/{first_id}/read")

    assert response.json()["read_at"] == "2027-01-11T05:40:00Z"
    assert get_unread_count(school.teacher) == 1


def test_reading_all_affects_only_the_caller(school):
    principal = school.add_user("principal")
    add_notification(principal)
    add_notification(school.teacher)

    principal.post("/notifications/read")

    assert (get_unread_count(principal), get_unread_count(school.teacher)) == (0, 1)


def test_user_cannot_mark_a_colleagues_notification(school):
    add_notification(school.teacher)
    [item] = list_items(school.teacher)

    response = school.add_user("principal").post(f"/notifications/{item['id']}/read")

    assert response.status_code == 404


def test_api_has_no_route_that_creates_a_notification(school):
    body = {"staff_id": school.add_user("teacher").id, "kind": "timetable_changed"}

    assert school.teacher.post("/notifications", body).status_code == 405


def test_cleanup_deletes_only_notifications_older_than_180_days(client, school):
    add_notification(school.teacher, "old")
    backdate_notifications(school, timedelta(days=181))
    add_notification(school.teacher, "recent")

    client.portal.call(delete_expired_records, client.app.state.resources)

    assert [item["kind"] for item in list_items(school.teacher)] == ["recent"]
