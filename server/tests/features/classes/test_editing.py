import pytest

from tests.support.school import list_other_profiles

EDITORS = ["principal", "staff_affairs_deputy", "student_affairs_deputy", "student_affairs"]


def list_class_names(user):
    return [f"{item['grade']}{item['section']}" for item in user.get("/classes").json()["items"]]


@pytest.mark.parametrize("profile", EDITORS)
def test_editor_adds_the_missing_grades_and_sections(school, profile):
    editor = school.add_user(profile)

    editor.post("/classes", {"grades": [7, 8], "sections": ["أ", "ب"]})

    assert list_class_names(editor) == ["7أ", "7ب", "8أ", "8ب"]


@pytest.mark.parametrize("profile", list_other_profiles(*EDITORS))
def test_other_staff_cannot_edit_classes(school, profile):
    user = school.add_user(profile)
    path = f"/classes/{school.school_class.id}"

    responses = [
        user.post("/classes", {"grades": [9], "sections": ["أ"]}),
        user.put(path, {"grade": 9, "section": "أ"}),
        user.post(f"{path}/archive"),
    ]

    assert [response.status_code for response in responses] == [403] * 3


def test_class_is_renamed(school, principal):
    principal.put(f"/classes/{school.school_class.id}", {"grade": 7, "section": "ج"})

    assert list_class_names(principal) == ["7ج", "8ب"]


def test_class_cannot_take_the_name_of_another(school, principal):
    response = principal.put(f"/classes/{school.school_class.id}", {"grade": 8, "section": "ب"})

    assert response.json()["code"] == "class_name_taken"


def test_class_with_only_past_lessons_is_archived(school, principal):
    school_class = school.add_class(9, "أ")
    school.add_lesson(school.teacher, school_class, period_index=1, ends_on="2026-12-31")

    principal.post(f"/classes/{school_class.id}/archive")

    assert list_class_names(principal) == ["7أ", "8ب"]


def test_class_with_students_cannot_be_archived(school, principal):
    response = principal.post(f"/classes/{school.other_class.id}/archive")

    assert response.json()["code"] == "class_not_empty"


def test_class_with_lessons_cannot_be_archived(school, principal):
    school_class = school.add_class(9, "أ")
    school.add_lesson(school.teacher, school_class, period_index=1)

    response = principal.post(f"/classes/{school_class.id}/archive")

    assert response.json()["code"] == "class_not_empty"
