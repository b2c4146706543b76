from datetime import timedelta

import pytest

from dawam.features.outbox.cleanups import delete_expired_records
from dawam.features.outbox.jobs import PermanentJobError
from dawam.features.reports import jobs
from dawam.features.reports.attendance import build_attendance_report
from dawam.features.reports.schemas import AttendanceReportRequest
from tests.support.attendance import mark_lesson
from tests.support.factory import TODAY
from tests.support.outbox import call_service, list_jobs, run_jobs
from tests.support.reports import LONG_START, request_attendance, start_job


def test_short_range_needs_no_job(school, principal):
    status = request_attendance(principal).json()

    assert (status["state"], list_jobs(school)) == ("done", [])


def test_long_range_waits_for_the_worker(principal):
    status = principal.get(start_job(principal)).json()

    assert (status["state"], status["progress"], status["report"]) == ("pending", 0, None)


def test_worker_counts_each_batch_once(school, principal):
    for week_count in range(5):
        mark_lesson(
            school, school.students[0], TODAY - timedelta(weeks=week_count), attendance="absent"
        )
    path = start_job(principal)

    run_jobs(school.factory)

    totals = principal.get(path).json()["report"]["totals"]
    assert (totals["present_count"], totals["absent_count"]) == (10, 5)


def test_progress_is_saved_after_each_batch(principal):
    saved_values = []

    async def save_progress(progress):
        saved_values.append(progress)

    request = AttendanceReportRequest(from_date=LONG_START, to_date=TODAY)
    call_service(principal, build_attendance_report, request, save_progress)

    assert saved_values == [0.2, 0.4, 0.6, 0.8, 1]


def test_failure_is_reported(school, principal, monkeypatch):
    async def fail_build(*_arguments):
        raise PermanentJobError

    monkeypatch.setattr(jobs, "build_attendance_report", fail_build)
    path = start_job(principal)

    run_jobs(school.factory)

    assert principal.get(path).json()["state"] == "failed"


def test_later_request_replaces_the_earlier_job(school, principal):
    first_path, second_path = start_job(principal), start_job(principal)

    run_jobs(school.factory)

    assert principal.get(first_path).status_code == 404
    assert principal.get(second_path).json()["state"] == "done"


@pytest.mark.parametrize("school_name", ["school", "other_school"])
def test_only_the_requester_reads_the_job(request, school, principal, school_name):
    path = start_job(principal)
    run_jobs(school.factory)
    colleague = request.getfixturevalue(school_name).add_user("principal")

    assert colleague.get(path).status_code == 404
    assert colleague.run_sql("SELECT id FROM report_job") == []


def test_requester_who_loses_the_permission_loses_the_result(school):
    user = school.add_user("student_affairs")
    path = start_job(user)
    run_jobs(school.factory)

    school.factory.run_sql("DELETE FROM assignment WHERE staff_id = :id", id=user.id)

    assert user.get(path).status_code == 404


@pytest.mark.parametrize(("minute_count", "expected"), [(59, 200), (61, 404)])
def test_cleanup_deletes_a_result_after_an_hour(client, clock, principal, minute_count, expected):
    path = start_job(principal)
    run_jobs(principal.factory)
    clock.now += timedelta(minutes=minute_count)

    client.portal.call(delete_expired_records, client.app.state.resources)

    assert principal.get(path).status_code == expected
