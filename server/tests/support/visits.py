from uuid import uuid4

from dawam.features.visits.default_rubric import DEFAULT_RUBRIC
from tests.support.factory import TODAY

ALL_RATINGS = dict.fromkeys(DEFAULT_RUBRIC.item_ids, 3)


def schedule_visit(visitor, teacher, **fields):
    body = {"id": uuid4(), "teacher_id": teacher.id, "date": TODAY, "period_index": 3}
    return visitor.post("/visits", body | fields)


def complete_visit(visitor, visit_id, ratings=ALL_RATINGS):
    visitor.patch(f"/visits/{visit_id}", {"ratings": ratings})
    return visitor.post(f"/visits/{visit_id}/complete")
