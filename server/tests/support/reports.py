from datetime import timedelta

from tests.support.factory import TODAY

SHORT_START, LONG_START = TODAY - timedelta(13), TODAY - timedelta(60)
DATES = {"from": str(LONG_START), "to": str(TODAY)}
SHEET_READERS = (
    "principal",
    "deputy",
    "staff_affairs_deputy",
    "student_affairs_deputy",
    "counsellor",
    "student_affairs",
)


def request_attendance(user, from_date=SHORT_START, **fields):
    return user.post("/reports/attendance", {"from_date": from_date, "to_date": TODAY} | fields)


def start_job(user):
    """Request a long attendance report and return the path of its job."""
    return f"/reports/attendance/{request_attendance(user, LONG_START).json()['job_id']}"


def get_record(user, student, **params):
    return user.get(f"/reports/students/{student.id}", params=DATES | params)
