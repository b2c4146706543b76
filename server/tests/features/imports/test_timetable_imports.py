from datetime import timedelta

import pytest

from tests.support.factory import TODAY
from tests.support.import_files import (
    TIMETABLE_HEADER,
    build_csv,
    build_fet_timetable,
    commit_file,
    get_nonzero_counts,
    preview_file,
)

TOMORROW = TODAY + timedelta(days=1)
STORED_LESSON = ("الاثنين", 3, "7-أ", "رياضيات", "خالد العتيبي")
LIST_LESSONS = """
    SELECT grade, section, weekday, period_index, full_name FROM lesson
    JOIN school_class ON school_class.id = class_id
    JOIN staff_member ON staff_member.id = teacher_id
    WHERE app.includes_date(starts_on, ends_on, %s) ORDER BY grade, weekday, period_index
"""


def build_file(*rows):
    return build_csv([TIMETABLE_HEADER, *rows])


@pytest.fixture
def deputy(school):
    return school.add_user("staff_affairs_deputy")


def test_fet_export_of_a_whole_school_is_imported(deputy):
    commit_file(deputy, "timetable", build_fet_timetable(), first_grade=10)

    assert deputy.run_sql(
        """SELECT count(DISTINCT class_id) AS classes, count(DISTINCT teacher_id) AS teachers,
            count(*) AS lessons
        FROM lesson JOIN school_class ON school_class.id = class_id WHERE grade >= 10"""
    ) == [(19, 35, 665)]


def test_importing_the_fet_export_again_changes_nothing(deputy):
    commit_file(deputy, "timetable", build_fet_timetable(), first_grade=10)

    preview = preview_file(deputy, "timetable", build_fet_timetable())

    assert (get_nonzero_counts(preview), preview["has_changes"]) == ({"unchanged": 665}, False)


@pytest.mark.parametrize(
    ("row", "expected_counts"),
    [
        (STORED_LESSON, {"unchanged": 1}),
        ((*STORED_LESSON, "المختبر"), {"changed": 1}),
        (("الاثنين", 3, "7-أ", "رياضيات", "نايف"), {"changed": 1}),
        (("الأحد", 1, "7-أ", "رياضيات", "خالد العتيبي"), {"moved": 1}),
        (("الأحد", 1, "7-أ", "علوم", "نايف"), {"new": 1, "missing": 1}),
        (("الأحد", 1, "8-ب", "علوم", "نايف"), {"new": 1}),
    ],
)
def test_preview_compares_with_the_week_of_the_files_classes(deputy, row, expected_counts):
    assert get_nonzero_counts(preview_file(deputy, "timetable", build_file(row))) == expected_counts


def test_timetable_changes_only_from_the_chosen_date(deputy):
    content = build_file(("الأحد", 1, "7-أ", "علوم", "نايف"))

    commit_file(deputy, "timetable", content, starts_on=TOMORROW)

    assert deputy.run_sql(LIST_LESSONS, TODAY) == [(7, "أ", 1, 3, "خالد العتيبي")]
    assert deputy.run_sql(LIST_LESSONS, TOMORROW) == [(7, "أ", 0, 1, "نايف")]


def test_year_in_a_class_name_counts_from_the_schools_stage(deputy):
    preview = preview_file(deputy, "timetable", build_file(("الأحد", 1, "2/ب", "علوم", "نايف")))

    assert preview["classes"] == [
        {"name": "2/ب", "school_class": {"grade": 8, "section": "ب"}, "is_new": False}
    ]


def test_unreadable_class_name_refuses_the_commit(deputy):
    response = commit_file(
        deputy, "timetable", build_file(("الأحد", 1, "الموهوبون", "علوم", "نايف"))
    )

    assert response.json()["code"] == "import_mapping_unresolved"


def test_chosen_matches_are_applied_and_remembered(school, deputy):
    content = build_file(("الأحد", 1, "الموهوبون", "علوم", "أبو سعد"))
    classes = {"الموهوبون": {"grade": 8, "section": "ب"}}
    teachers = {"أبو سعد": school.teacher.id}
    commit_file(deputy, "timetable", content, classes=classes, teachers=teachers)

    [change] = preview_file(deputy, "timetable", content)["changes"]

    assert (change["status"], change["teacher_name"]) == ("unchanged", "خالد العتيبي")


def test_teacher_of_another_school_cannot_be_chosen(deputy, other_school):
    content = build_file(("الأحد", 1, "8-ب", "علوم", "نايف"))

    preview = preview_file(deputy, "timetable", content, teachers={"نايف": other_school.teacher.id})

    assert preview["teachers"][0]["staff_id"] is None


def test_preview_names_days_and_periods_without_bell_times(deputy):
    content = build_file(("السبت", 1, "8-ب", "علوم", "نايف"), ("الأحد", 8, "8-ب", "علوم", "نايف"))

    review = preview_file(deputy, "timetable", content)["timetable"]

    assert (review["unscheduled_weekdays"], review["unscheduled_period_indexes"]) == ([6], [8])


def test_preview_reports_a_teacher_who_is_in_another_class_then(deputy):
    content = build_file(("الاثنين", 3, "8-ب", "رياضيات", "خالد العتيبي"))

    [joint_lesson] = preview_file(deputy, "timetable", content)["timetable"]["joint_lessons"]

    assert [school_class["grade"] for school_class in joint_lesson["classes"]] == [8, 7]
