from uuid import uuid4

from tests.support.factory import TODAY

SUBJECT = "رياضيات"


def post_assessment(school, user, **fields):
    """Create a quiz out of 10 for `school.school_class`, held today."""
    body = {
        "id": uuid4(),
        "class_id": school.school_class.id,
        "subject": SUBJECT,
        "kind": "quiz",
        "title": "الكسور",
        "max_score": 10,
        "date": TODAY,
    }
    return user.post("/assessments", body | fields)


def add_assessment(school, **fields):
    """Create an assessment as `school.teacher` and return its id."""
    return post_assessment(school, school.teacher, **fields).raise_for_status().json()["id"]


def save_score(user, assessment_id, student, value):
    return user.put("/scores", {"assessment_id": assessment_id, "scores": {student.id: value}})


def get_gradebook(school, user, **params):
    course = {"class_id": str(school.school_class.id), "subject": SUBJECT}
    return user.get("/assessments", params=course | params)


def list_scores(school):
    """Return the first assessment's score for each of `school.students`; None is blank."""
    scores = get_gradebook(school, school.teacher).json()["assessments"][0]["scores"]
    return [scores.get(str(student.id)) for student in school.students]
