from uuid import uuid4

import pytest

from tests.support.exams import ANSWER_KEY, add_exam, get_exam, get_result_path, save_result
from tests.support.factory import TODAY
from tests.support.grades import list_scores, save_score
from tests.support.media import upload_file


def attach_image(school, exam):
    image_key = upload_file(school.teacher)
    path = f"{get_result_path(exam, school.students[0])}/image"
    school.teacher.put(path, {"image_key": image_key}).raise_for_status()
    return image_key


def test_acceptance_10_confirmed_answers_reach_the_gradebook(school, exam):
    result = save_result(school.teacher, exam, school.students[0]).json()

    assert (result["score"], result["confirmed"]) == (7, True)
    assert list_scores(school) == [7, None, None]


@pytest.mark.parametrize(
    ("answers", "expected"), [([0, 0, 0], 5), ([0, 0, 1], 3.33), ([None, None, None], 0)]
)
def test_score_is_scaled_to_max_score(school, answers, expected):
    exam = add_exam(school, [0, 0, 0], max_score=5)

    save_result(school.teacher, exam, school.students[0], answers)

    assert list_scores(school)[0] == expected


def test_new_max_score_rescales_graded_sheets(school, exam):
    save_result(school.teacher, exam, school.students[0])
    body = {"kind": "quiz", "title": "الكسور", "max_score": 20, "date": TODAY}

    school.teacher.put(f"/assessments/{exam['assessment_id']}", body)

    assert list_scores(school)[0] == 14


def test_replay_keeps_a_later_gradebook_edit(school, exam):
    student, scan_id = school.students[0], uuid4()
    save_result(school.teacher, exam, student, scan_id=scan_id)
    save_score(school.teacher, exam["assessment_id"], student, 9)

    response = save_result(school.teacher, exam, student, scan_id=scan_id)

    assert response.json()["score"] == 7
    assert list_scores(school)[0] == 9


def test_new_scan_replaces_the_score_and_drops_the_old_image(school, exam):
    save_result(school.teacher, exam, school.students[0])
    attach_image(school, exam)

    result = save_result(school.teacher, exam, school.students[0], ANSWER_KEY).json()

    assert (result["image_key"], list_scores(school)[0]) == (None, 10)


def test_correction_keeps_the_image(school, exam):
    scan_id = save_result(school.teacher, exam, school.students[0]).json()["scan_id"]
    image_key = attach_image(school, exam)

    response = save_result(school.teacher, exam, school.students[0], ANSWER_KEY, scan_id=scan_id)

    assert response.json()["image_key"] == image_key


@pytest.mark.parametrize(("profile", "expected"), [("principal", 200), ("teacher", 404)])
def test_image_is_read_by_the_readers_of_the_exam(school, exam, profile, expected):
    save_result(school.teacher, exam, school.students[0])
    image_key = attach_image(school, exam)

    assert school.add_user(profile).get(f"/media/{image_key}").status_code == expected


@pytest.mark.parametrize("fields", [{"exam_number": 0}, {"answers": [0]}])
def test_outdated_sheet_is_refused(school, exam, fields):
    response = save_result(school.teacher, exam, school.students[0], **fields)

    assert response.json()["code"] == "sheet_outdated"


def test_student_of_another_class_gets_no_result(school, exam):
    response = save_result(school.teacher, exam, school.other_student)

    assert response.json()["code"] == "student_not_enrolled"
    assert school.teacher.run_sql("SELECT exam_id FROM omr_result") == []


def test_deleting_a_result_clears_only_its_score(school, exam):
    for student in school.students[:2]:
        save_result(school.teacher, exam, student)

    school.teacher.delete(get_result_path(exam, school.students[0]))

    assert list_scores(school) == [None, 7, None]
    assert get_exam(school.teacher, exam)["students"][0]["result"] is None


def test_list_counts_graded_students(school, exam):
    save_result(school.teacher, exam, school.students[0])

    [item] = school.teacher.get("/exams").json()["items"]

    assert (item["question_count"], item["graded_count"], item["student_count"]) == (10, 1, 3)


def test_analysis_counts_options_and_bands(school):
    exam = add_exam(school, [0, 1])
    for student, answers in zip(school.students, [[0, 1], [0, 3], [2, None]], strict=True):
        save_result(school.teacher, exam, student, answers)

    analysis = school.teacher.get(f"/exams/{exam['id']}/analysis").json()

    assert analysis["mean_score"] == 5
    assert [band["result_count"] for band in analysis["bands"]] == [1, 0, 1, 0, 1]
    assert analysis["questions"] == [
        {"correct_share": 2 / 3, "option_counts": [2, 0, 1, 0], "unanswered_count": 0},
        {"correct_share": 1 / 3, "option_counts": [0, 1, 0, 1], "unanswered_count": 1},
    ]


def test_analysis_without_results_has_no_mean(school, exam):
    assert school.teacher.get(f"/exams/{exam['id']}/analysis").json()["mean_score"] is None
