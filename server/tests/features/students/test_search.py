import pytest

from tests.support.attendance import change_enrolment


def search_names(user, path="/students", **parameters):
    return [item["full_name"] for item in user.get(path, params=parameters).json()["items"]]


def test_acceptance_07_teacher_gets_no_students_of_another_class_over_http(school):
    assert search_names(school.teacher, class_id=school.other_class.id) == []
    assert school.teacher.get(f"/students/{school.other_student.id}").status_code == 404


def test_acceptance_07_teacher_gets_no_students_of_another_class_in_sql(school):
    rows = school.teacher.run_sql("SELECT full_name FROM student ORDER BY full_name")

    assert rows == [("أحمد علي",), ("بدر فهد",), ("تركي سعد",)]


def test_teacher_lists_own_class(school):
    assert len(search_names(school.teacher, class_id=school.school_class.id)) == 3


def test_class_filter_lists_one_class(school, counsellor):
    assert search_names(counsellor, class_id=school.other_class.id) == ["ماجد سعيد"]


def test_other_schools_students_are_not_listed(counsellor, other_school):
    assert search_names(counsellor, class_id=other_school.school_class.id) == []


@pytest.mark.parametrize("search", ["اسامه", "يحيي", "عبدالله", "عبد الله", "يَحْيى أسا", "١٠٠٥"])
def test_search_ignores_spelling_variants(school, counsellor, search):
    school.add_student("أسامة عبد الله يحيى")

    assert search_names(counsellor, search=search) == ["أسامة عبد الله يحيى"]


def test_first_name_matches_come_first(school, counsellor):
    school.add_student("علي ناصر")

    assert search_names(counsellor, search="علي") == ["علي ناصر", "أحمد علي"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "' OR true --"])
def test_search_text_is_literal(counsellor, search):
    assert search_names(counsellor, search=search) == []


def test_withdrawn_students_are_listed_apart(school, counsellor):
    change_enrolment(school.add_user("principal"), school.students[0], None)

    assert search_names(counsellor, is_withdrawn=True) == ["أحمد علي"]
    assert "أحمد علي" not in search_names(counsellor)


def test_activity_leader_reads_only_names_and_classes(school):
    user = school.add_user("activities")

    items = user.get("/student-names?search=ماجد").json()["items"]

    assert [sorted(item) for item in items] == [["full_name", "id", "school_class"]]
    assert search_names(user, "/student-names", search="1004") == []
    assert search_names(user) == []


def test_teacher_cannot_list_the_schools_names(school):
    assert school.teacher.get("/student-names").status_code == 403
