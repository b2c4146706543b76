from datetime import date
from uuid import uuid4

from dawam.features.calendar.models import AcademicYear
from tests.support.factory import TODAY

PLAN_READERS = ["principal", "deputy", "staff_affairs_deputy", "student_affairs_deputy", "plan"]
PLAN_WRITERS = ["principal", "plan"]


def add_previous_year(school):
    dates = {"starts_on": date(2025, 8, 24), "ends_on": date(2026, 6, 25)}
    return school.factory.add(AcademicYear(school_id=school.id, name="1447", **dates))


class PlanClient:
    """Reads and edits `school`'s plan through the API, as a new user of `profile`."""

    def __init__(self, school, profile="principal"):
        self.school = school
        self.user = school.add_user(profile)

    def get_plan(self, year=None):
        params = {"year_id": str(year.id)} if year else {}
        return self.user.get("/plan", params=params).raise_for_status().json()

    def get_indicator(self, indicator_id):
        return self.user.get(f"/indicators/{indicator_id}").raise_for_status().json()

    def save_goal(self, goal_id, title="رفع التحصيل", year=None):
        body = {"academic_year_id": (year or self.school.year).id, "title": title}
        return self.user.put(f"/plan/goals/{goal_id}", body)

    def add_goal(self, **fields):
        goal_id = uuid4()
        self.save_goal(goal_id, **fields).raise_for_status()
        return goal_id

    def save_indicator(self, indicator_id, goal_id, **fields):
        defaults = {"name": "الإتقان", "source": "manual", "direction": "higher", "target": 80}
        body = defaults | {"goal_id": goal_id, "unit": "", "owner_id": None} | fields
        return self.user.put(f"/indicators/{indicator_id}", body)

    def add_indicator(self, goal_id=None, value=None, **fields):
        indicator_id = uuid4()
        self.save_indicator(indicator_id, goal_id or self.add_goal(), **fields).raise_for_status()
        if value is not None:
            self.save_value(indicator_id, value).raise_for_status()
        return indicator_id

    def save_value(self, indicator_id, value, measured_on=TODAY, value_id=None):
        body = {"measured_on": measured_on, "period": "", "value": value}
        return self.user.put(f"/indicators/{indicator_id}/values/{value_id or uuid4()}", body)

    def copy_goals(self):
        return self.user.post("/plan/copy", {"academic_year_id": self.school.year.id})


class EvaluationClient:
    """Reads and edits `school`'s self-evaluation through the API, as a new user of `profile`."""

    def __init__(self, school, profile="principal"):
        self.school = school
        self.user = school.add_user(profile)

    def get_evaluation(self, year=None):
        params = {"year_id": str(year.id)} if year else {}
        return self.user.get("/self-evaluations", params=params).raise_for_status().json()

    def list_standards(self, year=None):
        domains = self.get_evaluation(year)["domains"]
        return [standard for domain in domains for standard in domain["standards"]]

    def list_criteria(self, year=None):
        return [item for standard in self.list_standards(year) for item in standard["criteria"]]

    def get_criterion_path(self, criterion, year=None):
        return f"/self-evaluations/{(year or self.school.year).id}/criteria/{criterion['id']}"

    def rate(self, criterion, year=None, **fields):
        return self.user.patch(self.get_criterion_path(criterion, year), fields)

    def attach_photo(self, criterion, key):
        return self.user.put(f"{self.get_criterion_path(criterion)}/photos/{key}")

    def save_item(self, parent=None, item_id=None, title="بند جديد"):
        body = {"parent_id": parent and parent["id"], "title": title, "english_title": ""}
        return self.user.put(f"/self-evaluations/framework/{item_id or uuid4()}", body)

    def remove_item(self, item):
        return self.user.delete(f"/self-evaluations/framework/{item['id']}")
