"""Invented names, combined from common first and family names."""

from collections.abc import Iterator
from random import Random

FIRST_NAMES = (  # noqa: SIM905
    "إبراهيم أحمد أنس بدر بندر تركي ثامر حسن حمد راكان ريان زياد سالم سامي سعود سلطان سلمان صالح "
    "طلال عادل عبدالإله عبدالرحمن عبدالعزيز عبدالله عمر علي فارس فهد فيصل ماجد مازن محمد مشعل "
    "منصور مهند ناصر نايف نواف هشام وليد ياسر يزيد يوسف"
).split()
FAMILY_NAMES = (  # noqa: SIM905
    "الأحمدي البقمي الثبيتي الجهني الحارثي الحربي الخالدي الدوسري الرشيدي الزهراني السبيعي السلمي "
    "الشمري الشهراني الشهري العتيبي العسيري العمري العنزي الغامدي القحطاني القرني المالكي المطيري"
).split()


def generate_names(random: Random, first_name_count: int) -> Iterator[str]:
    """Yield distinct names of `first_name_count` first names and a family name."""
    used_names = set()
    while True:
        first_names = random.sample(FIRST_NAMES, first_name_count)
        name = " ".join([*first_names, random.choice(FAMILY_NAMES)])
        if name not in used_names:
            used_names.add(name)
            yield name
