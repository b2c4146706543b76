from uuid import uuid4

from tests.support.grades import add_assessment

ANSWER_KEY = [0, 1, 2, 3, 0, 1, 2, 3, 0, 1]
SEVEN_CORRECT = [0, 1, 2, 3, 0, 1, 2, 0, None, 2]


def build_question(correct, **fields):
    question = {"id": uuid4(), "text": "سؤال", "options": ["1", "2", "3", "4"], "correct": correct}
    return question | fields


def post_exam(user, assessment, answer_key=ANSWER_KEY, **fields):
    questions = [build_question(correct) for correct in answer_key]
    body = {"id": uuid4(), "assessment": assessment, "is_key_only": False, "questions": questions}
    return user.post("/exams", body | fields)


def add_exam(school, answer_key=ANSWER_KEY, **assessment_fields):
    assessment_id = add_assessment(school, **assessment_fields)
    return post_exam(school.teacher, assessment_id, answer_key).raise_for_status().json()


def get_exam(user, exam):
    return user.get(f"/exams/{exam['id']}").json()


def put_questions(user, exam, questions, **fields):
    body = {"is_key_only": False, "questions": questions}
    return user.put(f"/exams/{exam['id']}", body | fields)


def print_exam(user, exam):
    return user.post(f"/exams/{exam['id']}/printings")


def get_result_path(exam, student):
    return f"/exams/{exam['id']}/results/{student.id}"


def save_result(user, exam, student, answers=SEVEN_CORRECT, **fields):
    body = {"scan_id": uuid4(), "exam_number": exam["exam_number"], "answers": answers}
    return user.put(get_result_path(exam, student), body | fields)
