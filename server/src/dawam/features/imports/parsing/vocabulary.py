"""Reads grades, class names, weekdays, periods and roles as schools write them."""

import re
from datetime import time

from dawam.core.enums import Role
from dawam.features.imports.parsing.text import build_key, index_words, split_words, strip_article

ORDINALS = index_words(
    {
        1: "أول أولى حادي حادية first",
        2: "ثاني ثانية second",
        3: "ثالث ثالثة third",
        4: "رابع رابعة fourth",
        5: "خامس خامسة fifth",
        6: "سادس سادسة sixth",
        7: "سابع سابعة seventh",
        8: "ثامن ثامنة eighth",
        9: "تاسع تاسعة ninth",
        10: "عاشر عاشرة tenth",
        11: "eleventh",
        12: "twelfth",
    }
)
TEEN_WORDS = index_words({10: "عشر عشرة"})
# The words of each stage, by its first grade.
STAGES = index_words(
    {
        1: "ابتدائي ابتدائية primary elementary",
        7: "متوسط متوسطة intermediate middle",
        10: "ثانوي ثانوية secondary",
    }
)
STAGE_LENGTHS = {1: 6, 7: 3, 10: 3}
FILLER_WORDS = index_words({0: "صف فصل شعبة سنة حصة grade year class period hour st nd rd th"})
# The first two digits of Noor's four-digit grade codes.
NOOR_GRADES = {grade: grade for grade in range(1, 10)} | {13: 10, 14: 11, 15: 12}
WEEKDAYS = index_words(
    {
        0: "الأحد sunday sun",
        1: "الاثنين الاتنين monday mon",
        2: "الثلاثاء الثلاثا tuesday tue tues",
        3: "الأربعاء الأربعا wednesday wed",
        4: "الخميس thursday thu thur thurs",
        5: "الجمعة friday fri",
        6: "السبت saturday sat",
    }
)
ROLE_NAMES = {
    Role.TEACHER: "معلم|معلمة|مدرس|مدرسة|teacher",
    Role.DEPUTY: "وكيل|وكيلة|وكيل المدرسة|وكيلة المدرسة|deputy|deputy principal|vice principal",
    Role.PRINCIPAL: "مدير|مديرة|مدير المدرسة|مديرة المدرسة|قائد المدرسة|principal",
    Role.COUNSELLOR: (
        "موجه|موجهة|موجه طلابي|موجهة طلابية|مرشد|مرشدة|مرشد طلابي|مرشدة طلابية|counsellor|counselor"
    ),
}
START_TIME = re.compile(r"\b([01]?\d|2[0-3])[:.h]([0-5]\d)")
EARLIEST_SCHOOL_HOUR = 6


def list_terms(text: str) -> list[str]:
    """Return the words of `text` without articles and filler words such as "الصف"."""
    return [word for word in map(strip_article, split_words(text)) if word not in FILLER_WORDS]


def parse_ordinal(terms: list[str]) -> int | None:
    """Return the one number from 1 to 12 among `terms`, in digits or in words."""
    numbers = [
        int(term) if term.isdecimal() else ORDINALS[term]
        for term in terms
        if term.isdecimal() or term in ORDINALS
    ]
    if len(numbers) != 1:
        return None
    number = numbers[0] + sum(TEEN_WORDS.get(term, 0) for term in terms)
    return number if 1 <= number <= 12 else None


def parse_grade(text: str, first_grade: int = 1) -> int | None:
    """Read "8", "0825" or "الثاني المتوسط". A bare 1 to 3 counts from `first_grade`."""
    if re.fullmatch(r"\d{3,4}", text):
        return NOOR_GRADES.get(int(text) // 100)
    terms = list_terms(text)
    year = parse_ordinal(terms)
    if year is None or re.match(r"(?i)kg|-|.*(روض|تمهيد)", text):
        return None
    stage = next((STAGES[term] for term in terms if term in STAGES), None)
    if stage is None:
        return first_grade + year - 1 if year <= 3 else year
    return stage + year - 1 if year <= STAGE_LENGTHS[stage] else None


def parse_class_name(name: str, first_grade: int = 1) -> tuple[int, str] | None:
    """Split "7-A", "2/3", "ثاني متوسط ب" or "203" into a grade and a section."""
    if match := re.fullmatch(r"(\d{1,2})(\d\d)", name):
        grade_text, section = match[1], str(int(match[2]))
    elif match := re.fullmatch(r"(.+?)(?:[\s/\\_.(-]+|(?<=\d)(?=\D))(\w{1,2})\)?", name):
        grade_text, section = match.groups()
    else:
        return None
    grade = parse_grade(grade_text, first_grade)
    return None if grade is None else (grade, section)


def parse_weekday(text: str) -> int | None:
    terms = [term for term in list_terms(text) if term != "يوم"]
    return WEEKDAYS.get(terms[0]) if len(terms) == 1 else None


def parse_start_time(text: str) -> time | None:
    """Return the first clock time in `text`. An hour before dawn is an afternoon hour."""
    match = START_TIME.search(text)
    if match is None:
        return None
    hour = int(match[1])
    return time(hour + 12 if hour < EARLIEST_SCHOOL_HOUR else hour, int(match[2]))


def parse_period_index(text: str) -> int | None:
    """Read "3", "الحصة الثالثة" or "P3 (08:30)"."""
    return None if text.startswith("-") else parse_ordinal(list_terms(START_TIME.sub("", text)))


def parse_role(text: str) -> Role | None:
    key = build_key(" ".join(list_terms(text)))
    for role, names in ROLE_NAMES.items():
        if key in ("".join(list_terms(name)) for name in names.split("|")):
            return role
    return None
