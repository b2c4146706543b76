from dawam.features.schools.models import StaffDetail
from tests.support.factory import TODAY


class CoverDesk:
    """A staff affairs deputy who distributes `school`'s covers through the API."""

    def __init__(self, school):
        self.school = school
        self.user = school.add_user("staff_affairs_deputy", "سلمان القرني")

    def add_teacher(self, full_name="سالم الحربي", is_exempt=False):
        teacher = self.school.add_user("teacher", full_name)
        factory = self.school.factory
        factory.update(factory.session.get_one(StaffDetail, teacher.id), cover_exempt=is_exempt)
        return teacher

    def mark_absent(self, *teachers, day=TODAY, ends_on=None, periods=(None, None)):
        absence = {
            "staff_ids": [teacher.id for teacher in teachers],
            "starts_on": day,
            "ends_on": ends_on or day,
            "first_period_index": periods[0],
            "last_period_index": periods[1],
        }
        return self.user.post("/teacher-absences", absence)

    def cancel_absence(self, day=TODAY, **query):
        absence = self.get_plan(day)["absences"][0]
        return self.user.delete(f"/teacher-absences/{absence['id']}", params=query)

    def set_limit(self, weekly_limit):
        return self.user.put("/covers/weekly-limit", {"weekly_limit": weekly_limit})

    def get_plan(self, day=TODAY):
        return self.user.get("/covers", params={"date": str(day)}).raise_for_status().json()

    def list_covers(self, day=TODAY):
        return self.get_plan(day)["covers"]

    def list_states(self, day=TODAY):
        return [cover["state"] for cover in self.list_covers(day)]

    def confirm(self, *choices, day=TODAY):
        return self.user.post("/covers/confirm", {"date": day, "choices": choices})

    def assign(self, teacher, day=TODAY):
        """Mark the school's teacher absent and give their first cover to `teacher`."""
        self.mark_absent(self.school.teacher, day=day)
        cover = self.list_covers(day)[0]
        self.confirm(build_choice(cover, teacher), day=day).raise_for_status()
        return self.list_covers(day)[0]


def build_choice(cover, teacher=None, state="assigned"):
    return {
        "cover_id": cover["id"],
        "state": state,
        "teacher_id": teacher and teacher.id,
        "previous_teacher_id": cover["teacher"] and cover["teacher"]["id"],
    }


def list_proposed_names(covers):
    teachers = [cover["proposal"]["teacher"] for cover in covers]
    return [teacher and teacher["full_name"] for teacher in teachers]


def list_cover_notifications(user):
    rows = user.run_sql("SELECT kind FROM notification WHERE kind LIKE 'cover%' ORDER BY kind")
    return [row.kind for row in rows]
