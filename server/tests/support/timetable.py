from datetime import timedelta

from tests.support.factory import TODAY

LAST_MONDAY = TODAY - timedelta(weeks=1)
NEXT_MONDAY = TODAY + timedelta(weeks=1)


def build_slot_address(school, **fields):
    """Address the slot of `school.lesson`, from today."""
    address = {"class_id": school.school_class.id, "weekday": 1, "period_index": 3}
    return address | {"from_date": TODAY} | fields


def save_slot(school, user, *teachers, **fields):
    lesson = {"subject": "علوم", "teacher_ids": [teacher.id for teacher in teachers]}
    return user.put("/timetable/slot", build_slot_address(school, **lesson | fields))


def list_lesson_keys(user, day):
    """Return the (period, grade, subject) of each of the user's lessons on `day`."""
    lessons = user.get(f"/timetable?from={day}&to={day}").json()["lessons"]
    return sorted(
        (lesson["period_index"], lesson["school_class"]["grade"], lesson["subject"])
        for lesson in lessons
    )


def record_absence(school, user, day):
    """As administration, mark one student absent in period 3 of `day` and submit the sheet."""
    sheet_id = school.get_sheet_id(day)
    school.mark_student(user, school.students[0], sheet_id, attendance="absent")
    user.post(f"/sheets/{sheet_id}/submit").raise_for_status()


def read_history(school, user, day):
    """Return the sheet of period 3 on `day` and that day's dashboard totals."""
    sheet = user.get(f"/sheets/{school.get_sheet_id(day)}/entries").json()
    [totals] = [item for item in user.get("/dashboard").json()["days"] if item["date"] == str(day)]
    return {key: value for key, value in sheet.items() if key != "editable_until"}, totals
