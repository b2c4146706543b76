from uuid import uuid4

from tests.support.factory import TODAY


def send_permit(user, student, **fields):
    """Issue or request a permit that is valid from 08:30 to 10:00 today."""
    body = {"id": uuid4(), "student_id": student.id, "reason": "موعد طبي", "collector": "والده"}
    window = {"date": TODAY, "from_time": "08:30", "until_time": "10:00"}
    return user.post("/exit-permits", body | window | fields)


def use_permit(user, permit, idempotency_key=None):
    return user.post(
        f"/exit/{permit['token']}/use", {"idempotency_key": idempotency_key or uuid4()}
    )


def send_pass(school, user, student, **fields):
    body = {"id": uuid4(), "sheet_id": school.sheet_id, "student_id": student.id}
    return user.post("/classroom-passes", body | {"destination": "clinic"} | fields)


def list_passes(school, user):
    return user.get(f"/classroom-passes?sheet_id={school.sheet_id}").json()
