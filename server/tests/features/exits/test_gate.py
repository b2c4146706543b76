from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.attendance import read_entry
from tests.support.exits import send_permit, use_permit
from tests.support.factory import NOW, TODAY, at_time
from tests.support.notifications import deliver_pushes, register_device
from tests.support.outbox import list_notifications

SCAN_COUNT = 50


def look_up(user, permit):
    return user.get(f"/exit/{permit['token']}").json()


def count_exit_notifications(user):
    return sum(item.kind == "exit_recorded" for item in list_notifications(user))


def test_lookup_does_not_use_the_permit(gate, permit):
    assert [look_up(gate, permit)["verdict"] for _ in range(2)] == ["valid", "valid"]


def test_second_scan_is_told_when_the_student_left(gate, permit, clock):
    use_permit(gate, permit)
    clock.now = at_time(9)

    error = use_permit(gate, permit).json()

    assert error["code"] == "permit_already_used"
    assert datetime.fromisoformat(error["details"]["used_at"]) == NOW


def test_retry_reports_the_original_success_even_after_expiry(gate, permit, clock):
    key = uuid4()
    original = use_permit(gate, permit, key)
    clock.now = at_time(11)

    retry = use_permit(gate, permit, key)

    assert (retry.status_code, retry.json()) == (200, original.json())


def test_concurrent_scans_record_exactly_one_exit(school, counsellor, gate, permit):
    with ThreadPoolExecutor(SCAN_COUNT) as executor:
        responses = list(executor.map(lambda _: use_permit(gate, permit), range(SCAN_COUNT)))

    codes = Counter(response.json().get("code") for response in responses)
    assert codes == {None: 1, "permit_already_used": SCAN_COUNT - 1}
    assert len(counsellor.run_sql("SELECT id FROM admin_mark")) == 1
    assert count_exit_notifications(school.teacher) == 1


@pytest.mark.parametrize(
    ("now", "verdict"), [(at_time(8, 29), "not_yet_valid"), (at_time(10), "expired")]
)
def test_permit_outside_its_window_is_refused(gate, permit, clock, now, verdict):
    clock.now = now

    assert look_up(gate, permit)["verdict"] == verdict
    assert use_permit(gate, permit).json()["code"] == f"permit_{verdict}"


def test_revoked_permit_is_refused(counsellor, gate, permit):
    counsellor.post(f"/exit-permits/{permit['id']}/revoke")

    assert use_permit(gate, permit).json()["code"] == "permit_revoked"


@pytest.mark.parametrize("token", ["0" * 32, "menu", "%00"])
def test_unknown_token_is_not_recognised(gate, token):
    assert look_up(gate, {"token": token})["code"] == "permit_not_recognised"


def test_other_schools_permit_is_not_recognised(other_school, gate, permit):
    stranger = other_school.add_user("gate")

    errors = [
        look_up(stranger, permit),
        use_permit(stranger, permit).json(),
        stranger.post(f"/gate/permits/{permit['id']}/use", {"idempotency_key": uuid4()}).json(),
    ]

    assert {error["code"] for error in errors} == {"permit_not_recognised"}
    assert look_up(gate, permit)["verdict"] == "valid"


def test_list_holds_todays_unused_permits(school, counsellor, gate, permit):
    send_permit(counsellor, school.other_student, date=TODAY + timedelta(days=1))
    send_permit(school.teacher, school.students[1])
    use_permit(gate, send_permit(counsellor, school.students[2]).json())

    assert [item["id"] for item in gate.get("/gate/permits").json()] == [permit["id"]]


def test_listed_permit_is_used_without_its_token(gate, permit):
    gate.post(f"/gate/permits/{permit['id']}/use", {"idempotency_key": uuid4()})

    assert look_up(gate, permit)["verdict"] == "used"


def test_exit_excuses_the_current_and_later_lessons(school, gate, student, permit):
    school.add_lesson(school.teacher, period_index=2)
    school.add_lesson(school.teacher, period_index=4)

    use_permit(gate, permit)

    assert [read_entry(school, school.teacher, student, period_index=i) for i in (2, 3, 4)] == [
        ("present", None),
        ("excused", "exit"),
        ("excused", "exit"),
    ]


def test_exit_after_the_last_lesson_excuses_nothing(school, gate, student, permit, clock):
    clock.now = at_time(9, 30)

    use_permit(gate, permit).raise_for_status()

    assert read_entry(school, school.teacher, student) == ("present", None)


def test_exit_notifies_the_cover_teacher_instead_of_the_absent_one(school, gate, permit):
    cover_teacher = school.add_user("teacher")
    school.add_cover(cover_teacher)

    use_permit(gate, permit)

    assert [count_exit_notifications(user) for user in (cover_teacher, school.teacher)] == [1, 0]


def test_push_does_not_name_the_student(school, gate, student, permit):
    register_device(school.teacher)
    use_permit(gate, permit)

    [push] = deliver_pushes(school.teacher)

    assert student.full_name not in str(push)
