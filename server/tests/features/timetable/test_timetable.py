from datetime import UTC, date, datetime, time, timedelta

from dawam.features.calendar.models import BellSchedule
from dev.demo.calendar import add_bell_schedule
from tests.support.factory import TODAY


def list_lessons(user, **parameters):
    return user.get("/timetable", params=parameters).json()["lessons"]


def test_lesson_has_its_date_time_and_sheet_id(school):
    [lesson] = list_lessons(school.teacher)

    assert (lesson["date"], lesson["starts_at"], lesson["sheet_id"]) == (
        "2027-01-11",
        "2027-01-11T05:30:00Z",
        school.sheet_id,
    )


def test_today_is_in_the_schools_timezone(school, clock):
    clock.now = datetime(2027, 1, 16, 21, 30, tzinfo=UTC)

    assert school.teacher.get("/timetable").json()["days"][0]["date"] == "2027-01-17"


def test_holiday_has_no_lessons(school):
    school.add_holiday(TODAY)

    timetable = school.teacher.get("/timetable").json()

    assert (timetable["days"][0]["holiday_name"], timetable["lessons"]) == ("إجازة", [])


def test_date_outside_every_term_has_no_lessons(school):
    assert list_lessons(school.teacher, **{"from": "2027-07-05"}) == []


def test_dated_bell_schedule_sets_the_time(factory, school):
    ramadan = BellSchedule(
        school_id=school.id, name="رمضان", starts_on=date(2027, 2, 8), ends_on=date(2027, 3, 8)
    )
    add_bell_schedule(factory.session, ramadan, time(9), 30)
    factory.session.commit()

    lessons = list_lessons(school.teacher, **{"from": "2027-02-01", "to": "2027-02-08"})

    assert [lesson["starts_at"] for lesson in lessons] == [
        "2027-02-01T05:30:00Z",
        "2027-02-08T07:00:00Z",
    ]


def test_sheet_state_follows_the_sheet(school):
    school.teacher.post(f"/sheets/{school.sheet_id}/submit")

    assert list_lessons(school.teacher)[0]["sheet_state"] == "submitted"


def test_cover_appears_on_its_date_only(school):
    cover_teacher = school.add_user("teacher")
    school.add_cover(cover_teacher)

    lessons = list_lessons(cover_teacher, to="2027-01-25", class_id=str(school.school_class.id))

    assert [lesson["date"] for lesson in lessons] == ["2027-01-11"]


def test_teacher_cannot_read_a_colleagues_timetable(school):
    assert list_lessons(school.add_user("teacher"), teacher_id=str(school.teacher.id)) == []


def test_counsellor_reads_a_teachers_timetable(school):
    assert len(list_lessons(school.add_user("counsellor"), teacher_id=str(school.teacher.id))) == 1


def test_overlong_range_is_refused(school):
    assert school.teacher.get("/timetable?from=2027-01-01&to=2028-01-01").status_code == 422


def test_timetabling_grants_the_class_and_no_other(school):
    classes = school.teacher.get("/classes").json()["items"]

    assert [(item["grade"], item["student_count"]) for item in classes] == [(7, 3)]


def test_teach_assignment_ends_with_the_last_lesson(factory, school):
    factory.update(school.lesson, ends_on=TODAY - timedelta(days=1))

    assert school.teacher.run_sql("SELECT * FROM student") == []
