from uuid import uuid4

from tests.support.factory import TODAY

INCIDENT_FIELDS = {"category": "fighting", "severity": 3, "date": TODAY, "time": "08:35"}


def send_incident(user, student, **fields):
    body = {"id": uuid4(), "student_id": student.id} | INCIDENT_FIELDS
    return user.post("/incidents", body | fields)


def add_incident(user, student, **fields):
    """Report an incident and return its path."""
    return f"/incidents/{send_incident(user, student, **fields).raise_for_status().json()['id']}"


def send_case(user, student, **fields):
    body = {"id": uuid4(), "student_id": student.id, "topic": "تأخر دراسي", "follow_up_on": None}
    return user.post("/counselling-cases", body | fields)


def add_case(user, student, **fields):
    """Open a case and return its path."""
    case = send_case(user, student, **fields).raise_for_status().json()
    return f"/counselling-cases/{case['id']}"


def send_note(user, case_path, **fields):
    body = {"id": uuid4(), "date": TODAY, "text": "جلسة فردية", "follow_up_on": None}
    return user.post(f"{case_path}/notes", body | fields)


def add_note(user, case_path, **fields):
    """Add a follow-up note and return its path."""
    note_id = uuid4()
    send_note(user, case_path, id=note_id, **fields).raise_for_status()
    return f"/case-notes/{note_id}"
