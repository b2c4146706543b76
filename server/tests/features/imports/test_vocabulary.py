from uuid import uuid4

import pytest

from dawam.features.imports.matching import match_teachers
from dawam.features.imports.parsing import vocabulary
from dawam.features.imports.schemas import TeacherCandidate


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        *(("0130", 1), ("630", 6), ("725", 7), ("0933", 9), ("1314", 10), ("1516", 12)),
        *(("الثاني المتوسط", 8), ("أول ثانوي", 10), ("الصف السادس الابتدائي", 6)),
        *(("الثاني الثانوي - المسار العام", 11), ("الحادي عشر", 11), ("Grade 9", 9)),
        *(("1114", None), ("الرابع المتوسط", None), ("KG2", None), ("0", None), ("7.5", None)),
    ],
)
def test_grade_is_read(text, expected):
    assert vocabulary.parse_grade(text) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        *(("107", (10, "7")), ("2/3", (11, "3")), ("7-A", (7, "A")), ("8ب", (8, "ب"))),
        *(("ثاني متوسط هـ", (8, "هـ")), ("Grade 9 B", (9, "B")), ("1102", (11, "2"))),
        *(("الموهوبون", None), ("Grade 9", None), ("11", None)),
    ],
)
def test_class_name_is_split_in_a_secondary_school(name, expected):
    assert vocabulary.parse_class_name(name, first_grade=10) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("الاحد", 0), ("الإثنين", 1), ("يوم الأربعاء", 3), ("THU", 4), ("1", None)],
)
def test_weekday_is_read(text, expected):
    assert vocabulary.parse_weekday(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("7", 7), ("الحصة الثالثة", 3), ("الاولى", 1), ("P2 (07:45)", 2), ("13", None), ("0", None)],
)
def test_period_is_read(text, expected):
    assert vocabulary.parse_period_index(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("معلمة", "teacher"), ("الموجه الطلابي", "counsellor"), ("Deputy", "deputy"), ("حارس", None)],
)
def test_role_is_read(text, expected):
    assert vocabulary.parse_role(text) == expected


def match_names(names, staff_names):
    candidates = [TeacherCandidate(id=uuid4(), full_name=name) for name in staff_names]
    matches = match_teachers(names, candidates, {})
    return [(matches[name].staff_name, matches[name].is_guess) for name in names]


def test_teacher_matches_despite_spelling_and_title():
    assert match_names(["أ. عبد الله بن احمد"], ["عبدالله أحمد"]) == [("عبدالله أحمد", False)]


def test_short_name_of_one_member_is_a_guess():
    assert match_names(["سعد الحربي"], ["سعد علي الحربي", "فهد سعد الحربي"]) == [
        ("سعد علي الحربي", True)
    ]


def test_short_name_of_two_members_matches_neither():
    assert match_names(["سعد"], ["سعد علي", "سعد فهد"]) == [(None, False)]


def test_member_is_not_guessed_for_a_second_name():
    assert match_names(["سعد علي", "سعد"], ["سعد علي"]) == [("سعد علي", False), (None, False)]
