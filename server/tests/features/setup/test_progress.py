from datetime import date

import pytest

from tests.support.factory import at_time
from tests.support.school import list_other_profiles

LEADERS = ["principal", "deputy", "staff_affairs_deputy", "student_affairs_deputy"]


@pytest.mark.usefixtures("other_school")
def test_progress_counts_the_leaders_own_school(principal):
    assert principal.get("/setup").json() == {
        "term_count": 1,
        "is_today_in_term": True,
        "period_count": 7,
        "class_count": 2,
        "student_count": 4,
        "staff_count": 1,
        "timetabled_class_count": 1,
    }


def test_summer_is_outside_every_term(principal, clock):
    clock.now = at_time(8, day=date(2027, 7, 15))

    assert principal.get("/setup").json()["is_today_in_term"] is False


@pytest.mark.parametrize("profile", list_other_profiles(*LEADERS))
def test_other_staff_cannot_read_the_progress(school, profile):
    assert school.add_user(profile).get("/setup").status_code == 403
