from datetime import timedelta

from tests.support.factory import TODAY
from tests.support.visits import complete_visit, schedule_visit

NEXT_MONDAY = TODAY + timedelta(weeks=1)


def get_teacher_status(principal):
    (teacher,) = principal.get("/visits/coverage").json()["teachers"]
    return teacher["done_count"], teacher["next_visit_on"]


def test_visit_copies_the_timetabled_lesson(school, principal):
    visit = schedule_visit(principal, school.teacher).json()

    assert (visit["subject"], visit["school_class"]["grade"]) == ("رياضيات", 7)
    assert visit["is_lesson_unavailable"] is False


def test_free_period_is_refused(school, principal):
    response = schedule_visit(principal, school.teacher, period_index=4)

    assert response.json()["code"] == "visit_lesson_unavailable"


def test_lesson_of_an_absent_teacher_is_refused(school, principal):
    school.add_cover(school.add_user("teacher"))

    assert schedule_visit(principal, school.teacher).json()["code"] == "visit_lesson_unavailable"


def test_retry_creates_no_second_visit(school, principal, visit_id):
    assert schedule_visit(principal, school.teacher, id=visit_id).status_code == 201
    assert len(principal.run_sql("SELECT id FROM visit")) == 1


def test_lesson_takes_one_visit(school, visit_id):
    response = schedule_visit(school.add_user("staff_affairs_deputy"), school.teacher)

    assert response.json()["code"] == "visit_already_scheduled"


def test_visitor_takes_one_visit_in_a_period(school, principal, visit_id):
    colleague = school.add_user("teacher")
    school.add_lesson(colleague, school.other_class)

    assert schedule_visit(principal, colleague).json()["code"] == "visitor_busy"


def test_rescheduling_keeps_the_notes(principal, visit_id):
    principal.patch(f"/visits/{visit_id}", {"strengths": "تمهيد"})

    principal.put(f"/visits/{visit_id}/lesson", {"date": NEXT_MONDAY, "period_index": 3})

    visit = principal.get(f"/visits/{visit_id}").json()
    assert (visit["date"], visit["strengths"]) == ("2027-01-18", "تمهيد")


def test_later_holiday_flags_the_visit(school, principal):
    schedule_visit(principal, school.teacher, date=NEXT_MONDAY)

    school.add_holiday(NEXT_MONDAY)

    (visit,) = principal.get("/visits?state=scheduled").json()["items"]
    assert visit["is_lesson_unavailable"] is True


def test_later_absence_flags_the_visit(school, principal, visit_id):
    school.add_cover(school.add_user("teacher"))

    assert principal.get(f"/visits/{visit_id}").json()["is_lesson_unavailable"] is True


def test_scheduled_visit_does_not_count_as_coverage(principal, visit_id):
    assert get_teacher_status(principal) == (0, "2027-01-11")


def test_completed_visit_counts_as_coverage(principal, visit_id):
    complete_visit(principal, visit_id)

    assert get_teacher_status(principal) == (1, None)


def test_coverage_ignores_visits_before_the_term(school, factory, principal):
    visit = schedule_visit(principal, school.teacher, date=TODAY - timedelta(weeks=1)).json()
    complete_visit(principal, visit["id"])

    factory.update(school.term, starts_on=TODAY)

    assert get_teacher_status(principal) == (0, None)


def test_deleted_visit_is_gone(principal, visit_id):
    principal.delete(f"/visits/{visit_id}")

    assert principal.get(f"/visits/{visit_id}").status_code == 404
