from uuid import uuid4

import pytest

from tests.support.exams import (
    build_question,
    get_exam,
    post_exam,
    print_exam,
    put_questions,
    save_result,
)
from tests.support.factory import TODAY
from tests.support.grades import SUBJECT, add_assessment, list_scores, save_score

EMPTY_TEXTS = {"text": "", "options": [""] * 4}


def change_first_key(exam):
    first, *others = exam["questions"]
    return [first | {"correct": 3}, *others]


@pytest.fixture
def graded_exam(school, exam):
    """Two students scored 7, and the teacher then changed the second's score to 9."""
    for student in school.students[:2]:
        save_result(school.teacher, exam, student)
    save_score(school.teacher, exam["assessment_id"], school.students[1], 9)
    return exam


def test_exam_creates_its_assessment(school):
    course = {"class_id": school.school_class.id, "subject": SUBJECT}
    fields = {"id": uuid4(), "kind": "quiz", "title": "النسبة", "max_score": 5, "date": TODAY}

    exam = post_exam(school.teacher, course | fields).json()

    assert (exam["title"], exam["max_score"], len(exam["students"])) == ("النسبة", 5, 3)


def test_retried_create_stores_the_later_questions(school, exam):
    response = post_exam(school.teacher, exam["assessment_id"], [2], id=exam["id"])

    assert len(response.json()["questions"]) == 1


def test_assessment_takes_one_exam(school, exam):
    assert post_exam(school.teacher, exam["assessment_id"]).json()["code"] == "exam_exists"


def test_homework_takes_no_exam(school):
    homework_id = add_assessment(school, kind="homework", due_on=TODAY)

    assert post_exam(school.teacher, homework_id).status_code == 422


@pytest.mark.parametrize(
    "questions",
    [
        [],
        [build_question(0) for _ in range(101)],
        [build_question(4)],
        [build_question(0, **EMPTY_TEXTS)],
        [build_question(0, options=["1", "2", "3"])],
        [build_question(0, options=["1", "2", "3", "x" * 201])],
        [build_question(0)] * 2,
    ],
)
def test_invalid_questions_are_refused(school, exam, questions):
    assert put_questions(school.teacher, exam, questions).status_code == 422


def test_key_only_exam_needs_no_texts(school, exam):
    questions = [build_question(1, **EMPTY_TEXTS) for _ in range(100)]

    assert put_questions(school.teacher, exam, questions, is_key_only=True).status_code == 200


def test_corrected_key_reports_its_effect_and_changes_nothing(school, graded_exam):
    response = put_questions(school.teacher, graded_exam, change_first_key(graded_exam))

    assert response.json()["details"] == {"changed_count": 2, "edited_count": 1}
    assert get_exam(school.teacher, graded_exam)["questions"] == graded_exam["questions"]
    assert list_scores(school) == [7, 9, None]


def test_regrade_keeps_a_manually_edited_score(school, graded_exam):
    questions = change_first_key(graded_exam)

    exam = put_questions(school.teacher, graded_exam, questions, confirmed_effect="regrade").json()

    assert [student["result"]["score"] for student in exam["students"][:2]] == [6, 6]
    assert list_scores(school) == [6, 9, None]


def test_rewording_keeps_sheets_and_results(school, graded_exam):
    questions = [question | {"text": "نص جديد"} for question in graded_exam["questions"]]

    exam = put_questions(school.teacher, graded_exam, questions).json()

    assert exam["exam_number"] == graded_exam["exam_number"]
    assert list_scores(school) == [7, 9, None]


def test_reordering_a_printed_exam_needs_confirmation(school, exam):
    print_exam(school.teacher, exam)

    response = put_questions(school.teacher, exam, exam["questions"][::-1])

    assert response.json()["code"] == "sheet_reset_unconfirmed"


def test_confirmed_regrade_does_not_confirm_a_reset(school, graded_exam):
    questions = graded_exam["questions"][1:]

    response = put_questions(school.teacher, graded_exam, questions, confirmed_effect="regrade")

    assert response.json()["details"] == {"result_count": 2}
    assert list_scores(school) == [7, 9, None]


def test_sheet_reset_invalidates_sheets_and_results(school, graded_exam):
    questions = graded_exam["questions"][::-1]

    put_questions(school.teacher, graded_exam, questions, confirmed_effect="sheet_reset")

    assert list_scores(school) == [None, 9, None]
    assert save_result(school.teacher, graded_exam, school.students[0]).status_code == 409


def test_deleting_the_exam_keeps_the_gradebook(school, graded_exam):
    school.teacher.delete(f"/exams/{graded_exam['id']}")

    assert school.teacher.get("/exams").json()["items"] == []
    assert list_scores(school) == [7, 9, None]
