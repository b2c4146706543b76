from datetime import timedelta

import pytest

from dawam.features.imports import students_plan
from dawam.features.students.errors import EnrolmentInPastError
from tests.support.factory import NOW, TODAY
from tests.support.import_files import (
    STUDENT_HEADER,
    build_csv,
    commit_file,
    get_nonzero_counts,
    preview_file,
)

LIST_ROSTER = """
    SELECT student_no, full_name, grade, section FROM student
    JOIN enrolment ON student_id = student.id JOIN school_class ON school_class.id = class_id
    WHERE app.includes_date(starts_on, ends_on, %s) ORDER BY student_no
"""
STORED_ROSTER = [
    ("1001", "أحمد علي", 7, "أ"),
    ("1002", "بدر فهد", 7, "أ"),
    ("1003", "تركي سعد", 7, "أ"),
    ("1004", "ماجد سعيد", 8, "ب"),
]
# One student of each status: 1004 is missing.
FILE_ROWS = [
    ("1001", "أحمد علي", 7, "أ"),
    ("1002", "بدر فهد الحربي", 7, "أ"),
    ("1003", "تركي سعد", 8, "ب"),
    ("2001", "نايف عمر", 9, "1"),
]


def build_file(*rows):
    return build_csv([STUDENT_HEADER, *rows])


@pytest.fixture
def deputy(school):
    return school.add_user("student_affairs_deputy")


def test_preview_gives_each_student_a_status(deputy):
    preview = preview_file(deputy, "students", build_file(*FILE_ROWS))

    assert {change["student_no"]: change["status"] for change in preview["changes"]} == {
        "1001": "unchanged",
        "1002": "changed",
        "1003": "moved",
        "1004": "missing",
        "2001": "new",
    }


def test_preview_writes_nothing(deputy):
    preview_file(deputy, "students", build_file(*FILE_ROWS))

    assert deputy.run_sql(LIST_ROSTER, TODAY) == STORED_ROSTER


def test_commit_applies_the_file_and_keeps_missing_students(deputy):
    commit_file(deputy, "students", build_file(*FILE_ROWS))

    assert deputy.run_sql(LIST_ROSTER, TODAY) == [*FILE_ROWS[:3], STORED_ROSTER[3], FILE_ROWS[3]]


def test_missing_students_are_withdrawn_on_request(deputy):
    commit_file(deputy, "students", build_file(*FILE_ROWS), withdraw_missing=True)

    assert deputy.run_sql(LIST_ROSTER, TODAY) == FILE_ROWS


def test_yesterdays_classes_are_unchanged(deputy):
    commit_file(deputy, "students", build_file(FILE_ROWS[2]), withdraw_missing=True)

    assert deputy.run_sql(LIST_ROSTER, TODAY - timedelta(days=1)) == STORED_ROSTER


def test_withdrawal_is_refused_while_rows_are_skipped(deputy):
    content = build_file(FILE_ROWS[0], ("", "بدر فهد", 7, "أ"))

    response = commit_file(deputy, "students", content, withdraw_missing=True)

    assert response.json()["code"] == "import_withdrawal_refused"


def test_student_of_a_skipped_row_is_not_missing(deputy):
    preview = preview_file(deputy, "students", build_file(*STORED_ROSTER[:3], ("1004", "", 8, "ب")))

    assert get_nonzero_counts(preview) == {"unchanged": 3}


def test_importing_again_changes_nothing(deputy):
    content = build_file(*((*row, "0501234567") for row in FILE_ROWS))
    commit_file(deputy, "students", content, withdraw_missing=True)

    preview = preview_file(deputy, "students", content)

    assert (get_nonzero_counts(preview), preview["has_changes"]) == ({"unchanged": 4}, False)


def test_withdrawn_student_is_readmitted_under_the_same_record(deputy, clock):
    commit_file(deputy, "students", build_file(*STORED_ROSTER[:3]), withdraw_missing=True)
    clock.now = NOW + timedelta(days=1)

    commit_file(deputy, "students", build_file(*STORED_ROSTER))

    assert deputy.run_sql(LIST_ROSTER, TODAY + timedelta(days=1)) == STORED_ROSTER


def test_section_spelling_matches_the_stored_class(deputy):
    preview = preview_file(deputy, "students", build_file(("1001", "أحمد علي", 7, "ا")))

    assert preview["new_class_count"] == 0


def test_preview_shows_the_grade_code_mapping(deputy):
    content = build_file(("1", "سعد", "0725", 1), ("2", "فهد", "2211", 1))

    assert preview_file(deputy, "students", content)["grades"] == [
        {"label": "0725", "grade": 7, "row_count": 1},
        {"label": "2211", "grade": None, "row_count": 1},
    ]


def test_grade_correction_is_remembered_for_the_next_import(deputy):
    content = build_file(("1", "سعد", "2211", "1"))
    commit_file(deputy, "students", content, grades={"2211": 11})

    [change, *_] = preview_file(deputy, "students", content)["changes"]

    assert (change["status"], change["school_class"]["grade"]) == ("unchanged", 11)


def test_principal_without_student_affairs_imports_phones(school, deputy):
    commit_file(school.add_user("principal"), "students", build_file((*FILE_ROWS[0], "0501234567")))

    assert deputy.run_sql("SELECT phone FROM guardian_contact") == [("+966501234567",)]


def test_failure_in_the_last_step_writes_nothing(deputy, monkeypatch):
    async def fail_withdrawal(*_arguments):
        raise EnrolmentInPastError

    monkeypatch.setattr(students_plan, "withdraw_students", fail_withdrawal)

    commit_file(deputy, "students", build_file(*FILE_ROWS))

    assert deputy.run_sql(LIST_ROSTER, TODAY) == STORED_ROSTER
