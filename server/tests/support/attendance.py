from datetime import timedelta
from uuid import uuid4

from tests.support.factory import TODAY, at_time

LAST_MONDAY, NEXT_MONDAY = TODAY - timedelta(weeks=1), TODAY + timedelta(weeks=1)


def mark_lesson(school, student, day=TODAY, period_index=3, **fields):
    """Have the teacher mark `student` at the end of `day`, and put the clock back."""
    clock = school.factory.clock
    now, clock.now = clock.now, min(clock.now, at_time(14, day=day))
    sheet_id = school.get_sheet_id(day, period_index)
    school.mark_student(school.teacher, student, sheet_id, **fields).raise_for_status()
    clock.now = now


def read_entry(school, user, student, day=TODAY, period_index=3, school_class=None):
    """Return the student's attendance on that sheet, and its origin if it is an admin entry."""
    sheet = user.get(f"/sheets/{school.get_sheet_id(day, period_index, school_class)}/entries")
    entry = next(item for item in sheet.json()["entries"] if item["student_id"] == str(student.id))
    return entry["attendance"], entry["admin"] and entry["admin"]["origin"]


def send_excuse(user, student, starts_on, ends_on=None, **fields):
    body = {"id": uuid4(), "student_ids": [student.id], "reason": "إجازة مرضية"}
    dates = {"starts_on": starts_on, "ends_on": ends_on or starts_on}
    return user.post("/excuses", body | dates | fields)


def send_late_arrival(user, student, **fields):
    return user.post("/late-arrivals", {"id": uuid4(), "student_id": student.id} | fields)


def change_enrolment(user, student, school_class, from_date=TODAY):
    body = {"class_id": school_class and school_class.id, "from_date": from_date}
    return user.put(f"/students/{student.id}/enrolment", body)
